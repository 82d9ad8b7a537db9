import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sumBy } from '../../../core/lib';
import { type ComparisonReport, type Report, calculateVariation } from '../../../core/statistics';
import { ReportHeadline } from '../../components/reports';
import { useFormatters } from '../../hooks';
import { CreditRows } from './CreditRows';
import { usePeriodFormatter } from './usePeriodFormatter';

export function TotalHeadline({ report }: { report: Exclude<Report, ComparisonReport> }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const formatPeriod = usePeriodFormatter();
  const { kind, currency, dateRange, isNet } = report.scope;
  const period = formatPeriod(dateRange);
  const isTaxSummary = report.type === 'taxRate';
  const { credit } = report.total;
  const amount = isTaxSummary ? sumBy(report.rows, (row) => row.taxAmount) : report.total.amount;
  const creditAmount =
    credit && (isTaxSummary ? sumBy(report.rows, (row) => row.credit?.taxAmount ?? 0) : credit.amount);
  return (
    <>
      <ReportHeadline
        label={t(
          isTaxSummary ? `statistics.headline.tax.${kind}` : `statistics.headline.${isNet ? 'net' : 'gross'}`,
          { period },
        )}
        value={formatAmount(amount, currency)}
        detail={t('orders.count', { count: report.total.orderCount })}
      />
      <CreditRows amount={amount} creditAmount={creditAmount} currency={currency} />
    </>
  );
}

export function ComparisonHeadline({ report }: { report: ComparisonReport }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { scope, current, previous, isUnfinished } = report;
  const period = isUnfinished ? t('statistics.yearSoFar', { year: current.year }) : current.year;
  return (
    <>
      <ReportHeadline
        label={t(`statistics.headline.${scope.isNet ? 'net' : 'gross'}`, { period })}
        value={formatAmount(current.amount, scope.currency)}
        variation={previous ? calculateVariation(current.amount, previous.amount) : undefined}
        detail={
          previous &&
          t(isUnfinished ? 'statistics.comparedWithSameDays' : 'statistics.comparedWith', {
            amount: formatAmount(previous.amount, scope.currency),
            year: previous.year,
          })
        }
      />
      <CreditRows amount={current.amount} creditAmount={current.credit?.amount} currency={scope.currency} />
    </>
  );
}
