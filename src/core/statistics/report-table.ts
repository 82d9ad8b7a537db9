import { getPeriodRange, requireRow } from '../lib';
import type { OrderFilter } from '../orders';
import { buildComparisonTable } from './comparison-table';
import { createCreditColumns } from './credit-columns';
import { type OrderSum, toCreditFilter, toOrderFilter } from './model';
import { type PeriodSum, containsDate } from './periods';
import type { Report, ReportOfType, ReportSummary } from './report';
import type { ReportColumn, ReportLocale, ReportRow, ReportTable } from './table-model';
import { buildTaxTable } from './tax-table';

/** The part of a table that precedes its order count and amount. */
interface GroupDescription<Sum> {
  labelTitle: string;
  exportColumns: ReportColumn[];
  describeRow: (sum: Sum) => Omit<ReportRow, 'links'> & { filter: OrderFilter; filterLabel?: string };
}

export function buildReportTable(report: Report, locale: ReportLocale): ReportTable {
  const { labels, formatters } = locale;
  switch (report.type) {
    case 'comparison':
      return buildComparisonTable(report, locale);
    case 'taxRate':
      return buildTaxTable(report, locale);
    case 'period':
      return buildSumTable(report, locale, describePeriods(report, locale));
    case 'party':
      return buildSumTable(report, locale, {
        labelTitle: labels.party[report.scope.kind],
        exportColumns: [{ title: labels.company, type: 'text' }],
        describeRow: ({ id, name, company }) => ({
          label: name,
          detail: company,
          values: [company],
          filter: { partyId: id },
        }),
      });
    case 'product':
      return buildSumTable(report, locale, {
        labelTitle: labels.product,
        exportColumns: [
          { title: labels.sku, type: 'text' },
          { title: labels.quantity, type: 'quantity' },
          { title: labels.unit, type: 'text' },
        ],
        describeRow: ({ id, name, sku, qty, unit }) => ({
          label: name,
          detail: `${sku} · ${formatters.formatQuantity(qty, unit)}`,
          values: [sku, qty, unit],
          filter: { productId: id },
          filterLabel: name,
        }),
      });
    case 'category':
      return buildSumTable(report, locale, {
        labelTitle: labels.category,
        exportColumns: [],
        describeRow({ id, name }) {
          const label = name ?? labels.noCategory;
          return { label, values: [], filter: { categoryId: id }, filterLabel: label };
        },
      });
  }
}

function buildSumTable<Sum extends OrderSum>(
  { scope, rows, total }: ReportSummary & { rows: Sum[] },
  { labels }: ReportLocale,
  { labelTitle, exportColumns, describeRow }: GroupDescription<Sum>,
): ReportTable {
  const credits = createCreditColumns(total, labels);

  /** A group without orders of its own leads to the orders of its credit notes. */
  function createFilter({ orderCount, credit }: OrderSum, groupFilter?: OrderFilter): OrderFilter {
    const filter = { ...toOrderFilter(scope), ...groupFilter };
    return orderCount === 0 && credit ? toCreditFilter(filter) : filter;
  }

  return {
    currency: scope.currency,
    labelTitle,
    columns: [
      ...exportColumns.map((column): ReportColumn => ({ ...column, placement: 'exportOnly' })),
      { title: labels.orders, type: 'count' },
      { title: scope.isNet ? labels.net : labels.gross, type: 'amount' },
      ...credits.columns,
    ],
    rowCount: rows.length,
    getRow(rowIndex) {
      const sum = requireRow(rows[rowIndex]);
      const { values, filter, filterLabel, ...texts } = describeRow(sum);
      const link = { filter: createFilter(sum, filter), label: filterLabel };
      return {
        ...texts,
        values: [...values, sum.orderCount, sum.amount, ...credits.listValues(sum)],
        links: [link],
      };
    },
    totalRow: {
      label: labels.total,
      values: [
        ...exportColumns.map(() => null),
        total.orderCount,
        total.amount,
        ...credits.listValues(total),
      ],
      links: [{ filter: createFilter(total) }],
    },
  };
}

function describePeriods(
  { unit, request }: ReportOfType<'period'>,
  { labels, formatters }: ReportLocale,
): GroupDescription<PeriodSum> {
  return {
    labelTitle: labels[unit],
    exportColumns: [
      { title: labels.from, type: 'date' },
      { title: labels.to, type: 'date' },
    ],
    describeRow({ dateRange }) {
      const label = formatters.formatDateRange(getPeriodRange(dateRange.from, unit));
      const coveredDays = formatters.formatDateRange(dateRange);
      return {
        label,
        detail: coveredDays === label ? null : coveredDays,
        note: containsDate(dateRange, request.today) ? labels.unfinished : null,
        values: [dateRange.from, dateRange.to],
        filter: { dateRange },
      };
    },
  };
}
