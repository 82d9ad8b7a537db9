import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Amount, type CalendarUnit, type DateRange, requireRow } from '../../../core/lib';
import { useFormatters } from '../../hooks';
import { BarChart } from './BarChart';

interface PeriodChartProps {
  periods: readonly { dateRange: DateRange; amount: Amount }[];
  unit: CalendarUnit;
  currency: string;
}

/** One bar for each of at least one day, month or year. */
export function PeriodChart({ periods, unit, currency }: PeriodChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const axisFormat = chooseAxisFormat(unit, periods.length);
  return (
    <BarChart
      label={t('statistics.chart')}
      currency={currency}
      series={[{ values: periods.map((period) => period.amount) }]}
      getAxisLabel={(index) => formatDate(requireRow(periods[index]).dateRange.from, axisFormat)}
      getTitle={(index) => formatDateRange(requireRow(periods[index]).dateRange)}
    />
  );
}

function chooseAxisFormat(unit: CalendarUnit, periodCount: number): Intl.DateTimeFormatOptions {
  if (unit === 'year') return { year: 'numeric' };
  if (unit === 'month' && periodCount <= 12) return { month: 'short' };
  if (unit === 'day' && periodCount <= 366) return { day: 'numeric', month: 'short' };
  return { month: 'short', year: 'numeric' };
}
