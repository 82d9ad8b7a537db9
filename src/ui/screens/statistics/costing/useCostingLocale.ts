import { useTranslation } from 'react-i18next';
import type { CostingLocale } from '../../../../core/statistics';
import { useReportLocale } from '../../../components/reports';

export function useCostingLocale(): CostingLocale {
  const { t } = useTranslation();
  const locale = useReportLocale();
  return { ...locale, labels: { ...locale.labels, ...t('costing.table', { returnObjects: true }) } };
}
