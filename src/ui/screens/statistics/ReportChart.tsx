import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requireRow } from '../../../core/lib';
import { type ComparisonReport, type Report, type ReportOfType, sumYear } from '../../../core/statistics';
import { BarChart, PeriodChart } from '../../components/charts';
import { useFormatters } from '../../hooks';
import { TopRowsChart } from './report-parts';

export function ReportChart({ report }: { report: Report }): ReactNode {
  const { currency } = report.scope;
  if (report.type === 'period')
    return <PeriodChart periods={report.rows} unit={report.unit} currency={currency} />;
  if (report.type !== 'comparison') return <TopEntriesChart report={report} />;
  if (report.unit === 'month') return <MonthComparisonChart report={report} />;
  return <PeriodChart periods={report.years.map(sumYear)} unit="year" currency={currency} />;
}

function MonthComparisonChart({ report: { years, scope } }: { report: ComparisonReport }): ReactNode {
  const { t } = useTranslation();
  const { direction, formatDate } = useFormatters();
  // Arabic months are not recognizable from one letter.
  const monthStyle = direction === 'rtl' ? 'numeric' : 'narrow';
  const getMonthStart = (monthIndex: number): string =>
    requireRow(years[0]?.months[monthIndex]).dateRange.from;
  return (
    <BarChart
      label={t('statistics.chart')}
      currency={scope.currency}
      series={years.map(({ year, months }) => ({
        label: String(year),
        values: months.map((month) => month.amount),
      }))}
      getAxisLabel={(monthIndex) => formatDate(getMonthStart(monthIndex), { month: monthStyle })}
      getTitle={(monthIndex) => formatDate(getMonthStart(monthIndex), { month: 'long' })}
    />
  );
}

function TopEntriesChart({
  report,
}: {
  report: ReportOfType<'party' | 'product' | 'category' | 'taxRate'>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { currency } = report.scope;
  if (report.type === 'taxRate')
    return (
      <TopRowsChart
        rows={[...report.rows].sort((a, b) => b.taxAmount - a.taxAmount)}
        currency={currency}
        toEntry={(row) => ({ label: formatPercent(row.taxPct), value: row.taxAmount })}
      />
    );
  return (
    <TopRowsChart<(typeof report.rows)[number]>
      rows={report.rows}
      currency={currency}
      toEntry={(row) => ({ label: row.name ?? t('statistics.table.noCategory'), value: row.amount })}
    />
  );
}
