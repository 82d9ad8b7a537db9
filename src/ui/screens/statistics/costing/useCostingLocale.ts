import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CostingLocale } from '../../../../core/statistics';
import { useReportLocale } from '../../../components/reports';

export function useCostingLocale(): CostingLocale {
  const { t } = useTranslation();
  const locale = useReportLocale();
  return useMemo(
    () => ({ ...locale, labels: { ...locale.labels, ...t('costing.table', { returnObjects: true }) } }),
    [locale, t],
  );
}
