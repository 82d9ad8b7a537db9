import { type Amount, type Percent, requireRow } from '../lib';
import { sumYear } from './comparison';
import { createCreditColumns } from './credit-columns';
import { addSums, calculateVariation, toOrderFilter } from './model';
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
  const creditsByYear = years.map((year) => createCreditColumns(sumYear(year), labels, 'adjustment'));

  function buildRow(label: string, periods: PeriodSum[]): ReportRow {
    // A month that has not begun is empty, because 0 would read as a fall of 100%.
    const hasBegun = (period: PeriodSum): boolean =>
      period.orderCount > 0 || period.credit !== undefined || period.dateRange.from <= request.today;
    const amounts = periods.map((period) => (hasBegun(period) ? period.amount : null));
    return {
      label,
      note: periods.some(({ dateRange }) => containsDate(dateRange, request.today))
        ? labels.unfinished
        : null,
      values: periods.flatMap((period, index) => {
        const amount = amounts[index] ?? null;
        const values = [
          amount,
          ...requireRow(creditsByYear[index]).listValues(hasBegun(period) ? period : null),
        ];
        return index === 0 ? values : [...values, compareAmounts(amount, amounts[index - 1])];
      }),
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
      const amountColumns: ReportColumn[] = [
        { title: String(year), type: 'amount' },
        ...requireRow(creditsByYear[index]).columns,
      ];
      return index === 0
        ? amountColumns
        : [...amountColumns, { title: labels.change, type: 'variation', placement }];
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
  const credits = createCreditColumns(addSums(sums), labels, 'adjustment');
  return {
    currency: scope.currency,
    labelTitle: labels.year,
    columns: [
      { title: labels.orders, type: 'count' },
      { title: scope.isNet ? labels.net : labels.gross, type: 'amount' },
      ...credits.columns,
      { title: labels.change, type: 'variation' },
    ],
    rowCount: sums.length,
    getRow(yearIndex) {
      const sum = requireRow(sums[yearIndex]);
      const { id, dateRange, orderCount, amount } = sum;
      return {
        label: id,
        note: containsDate(dateRange, request.today) ? labels.unfinished : null,
        values: [
          orderCount,
          amount,
          ...credits.listValues(sum),
          compareAmounts(amount, sums[yearIndex - 1]?.amount),
        ],
        links: [{ filter: toOrderFilter({ ...scope, dateRange }) }],
      };
    },
  };
}

function compareAmounts(current: Amount | null, previous: Amount | null | undefined): Percent | null {
  return current === null ? null : calculateVariation(current, previous ?? 0);
}
