import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../../core/lib';
import { useFormatters } from '../../hooks';

/** Returns a function that names a report's period. Without a range, the report covers all dates. */
export function usePeriodFormatter(): (dateRange: DateRange | undefined) => string {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  return (dateRange) => (dateRange ? formatDateRange(dateRange) : t('statistics.allDates'));
}
