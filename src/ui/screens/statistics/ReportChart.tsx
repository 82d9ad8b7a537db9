import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requireRow } from '../../../core/lib';
import { type ComparisonReport, type Report, type ReportOfType, sumYear } from '../../../core/statistics';
import { Text } from '../../components';
import { BarChart, PeriodChart, RankingChart } from '../../components/charts';
import { useFormatters } from '../../hooks';

const TOP_ENTRY_COUNT = 5;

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
  const { formatDate } = useFormatters();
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
      getAxisLabel={(monthIndex) => formatDate(getMonthStart(monthIndex), { month: 'narrow' })}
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
  const entries =
    report.type === 'taxRate'
      ? report.rows
          .map((row) => ({ label: formatPercent(row.taxPct), value: row.taxAmount }))
          .sort((a, b) => b.value - a.value)
          .slice(0, TOP_ENTRY_COUNT)
      : report.rows
          .slice(0, TOP_ENTRY_COUNT)
          .map((row) => ({ label: row.name ?? t('statistics.table.noCategory'), value: row.amount }));
  return (
    <>
      <RankingChart label={t('statistics.chart')} currency={report.scope.currency} entries={entries} />
      {report.rows.length > entries.length && (
        <Text variant="caption" color="neutral">
          {t('statistics.topEntries', { topCount: entries.length })}
        </Text>
      )}
    </>
  );
}
