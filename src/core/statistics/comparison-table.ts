import { type Amount, type Percent, requireRow } from '../lib';
import { sumYear } from './comparison';
import { calculateVariation, toOrderFilter } from './model';
import { type PeriodSum, containsDate } from './periods';
import type { ComparisonReport } from './report';
import type { ReportColumn, ReportLocale, ReportRow, ReportTable } from './table-model';

const MONTH_COUNT = 12;

export function buildComparisonTable(report: ComparisonReport, locale: ReportLocale): ReportTable {
  return report.unit === 'month' ? buildMonthTable(report, locale) : buildYearTable(report, locale);
}

/** One row per month. Each year after the first has its variation from the selected year before it. */
function buildMonthTable(
  { scope, request, years }: ComparisonReport,
  { labels, formatters }: ReportLocale,
): ReportTable {
  function buildRow(label: string, periods: PeriodSum[]): ReportRow {
    // A month that has not begun is empty, because 0 would read as a fall of 100%.
    const hasBegun = (period: PeriodSum): boolean =>
      period.orderCount > 0 || period.dateRange.from <= request.today;
    const amounts = periods.map((period) => (hasBegun(period) ? period.amount : null));
    return {
      label,
      note: periods.some(({ dateRange }) => containsDate(dateRange, request.today))
        ? labels.unfinished
        : null,
      values: amounts.flatMap((amount, index) =>
        index === 0 ? [amount] : [amount, compareAmounts(amount, amounts[index - 1])],
      ),
      links: periods
        .filter(hasBegun)
        .map(({ dateRange }) => ({ filter: toOrderFilter({ ...scope, dateRange }) })),
    };
  }

  const placement = years.length > 2 ? 'subline' : undefined;
  return {
    currency: scope.currency,
    labelTitle: labels.month,
    columns: years.flatMap(({ year }, index): ReportColumn[] => {
      const amountColumn: ReportColumn = { title: String(year), type: 'amount' };
      return index === 0
        ? [amountColumn]
        : [amountColumn, { title: labels.change, type: 'variation', placement }];
    }),
    rowCount: MONTH_COUNT,
    getRow(monthIndex) {
      const months = years.map((year) => requireRow(year.months[monthIndex]));
      return buildRow(
        formatters.formatDate(requireRow(months[0]).dateRange.from, { month: 'short' }),
        months,
      );
    },
    totalRow: buildRow(labels.total, years.map(sumYear)),
  };
}

function buildYearTable({ scope, request, years }: ComparisonReport, { labels }: ReportLocale): ReportTable {
  const sums = years.map(sumYear);
  return {
    currency: scope.currency,
    labelTitle: labels.year,
    columns: [
      { title: labels.orders, type: 'count' },
      { title: scope.isNet ? labels.net : labels.gross, type: 'amount' },
      { title: labels.change, type: 'variation' },
    ],
    rowCount: sums.length,
    getRow(yearIndex) {
      const { id, dateRange, orderCount, amount } = requireRow(sums[yearIndex]);
      return {
        label: id,
        note: containsDate(dateRange, request.today) ? labels.unfinished : null,
        values: [orderCount, amount, compareAmounts(amount, sums[yearIndex - 1]?.amount)],
        links: [{ filter: toOrderFilter({ ...scope, dateRange }) }],
      };
    },
  };
}

function compareAmounts(current: Amount | null, previous: Amount | null | undefined): Percent | null {
  return current === null ? null : calculateVariation(current, previous ?? 0);
}
