import { useTranslation } from 'react-i18next';
import type { ReportLocale } from '../../../core/statistics';
import { useFormatters } from '../../hooks';

export function useReportLocale(): ReportLocale {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return { formatters, labels: t('statistics.table', { returnObjects: true }) };
}
