import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type MarginReport, calculateMarginPercent, getMargin } from '../../../../core/statistics';
import { Notice } from '../../../components';
import { PeriodChart } from '../../../components/charts';
import { ReportHeadline } from '../../../components/reports';
import { useFormatters } from '../../../hooks';
import { SummaryCard, TopRowsChart } from '../report-parts';
import { usePeriodFormatter } from '../usePeriodFormatter';

type RankingRow = Exclude<MarginReport, { type: 'period' }>['rows'][number];

export function MarginCard({ report, isLoading }: { report: MarginReport; isLoading: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormatters();
  const formatPeriod = usePeriodFormatter();
  const {
    total,
    uncostedSales,
    zeroCostSales,
    scope: { currency, dateRange },
  } = report;
  const marginPercent = calculateMarginPercent(total);
  return (
    <SummaryCard isLoading={isLoading}>
      <ReportHeadline
        label={t('costing.margins.headline', { period: formatPeriod(dateRange) })}
        value={formatAmount(getMargin(total), currency)}
        detail={
          marginPercent === null
            ? null
            : t('costing.margins.shareOfSales', {
                percent: formatPercent(marginPercent),
                amount: formatAmount(total.netSales, currency),
              })
        }
      />
      {uncostedSales !== 0 && (
        <Notice
          tone="warning"
          text={t('costing.margins.uncostedSales', { amount: formatAmount(uncostedSales, currency) })}
        />
      )}
      {zeroCostSales > 0 && (
        <Notice
          tone="warning"
          text={t('costing.margins.zeroCostSales', { amount: formatAmount(zeroCostSales, currency) })}
        />
      )}
      {report.rows.length > 0 && <MarginChart report={report} />}
    </SummaryCard>
  );
}

function MarginChart({ report }: { report: MarginReport }): ReactNode {
  const { currency, dateRange } = report.scope;
  if (report.type !== 'period')
    return (
      <TopRowsChart<RankingRow>
        rows={report.rows}
        currency={currency}
        toEntry={(row) => ({ label: row.name, value: getMargin(row) })}
      />
    );
  const periods = report.rows.map((row) => ({ dateRange: row.dateRange, amount: getMargin(row) }));
  // A new key clears the chart's selection.
  return (
    <PeriodChart
      key={JSON.stringify([dateRange, report.unit])}
      periods={periods}
      unit={report.unit}
      currency={currency}
    />
  );
}
