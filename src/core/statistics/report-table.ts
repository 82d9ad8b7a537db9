import { getPeriodRange, requireRow, sumBy } from '../lib';
import type { OrderFilter } from '../orders';
import { buildComparisonTable } from './comparison-table';
import { type OrderSum, toOrderFilter } from './model';
import { type PeriodSum, containsDate } from './periods';
import type { Report, ReportOfType, ReportSummary } from './report';
import type { ReportColumn, ReportLocale, ReportRow, ReportTable } from './table-model';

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
  const scopeFilter = toOrderFilter(scope);
  return {
    currency: scope.currency,
    labelTitle,
    columns: [
      ...exportColumns.map((column): ReportColumn => ({ ...column, placement: 'exportOnly' })),
      { title: labels.orders, type: 'count' },
      { title: scope.isNet ? labels.net : labels.gross, type: 'amount' },
    ],
    rowCount: rows.length,
    getRow(rowIndex) {
      const sum = requireRow(rows[rowIndex]);
      const { values, filter, filterLabel, ...texts } = describeRow(sum);
      const link = { filter: { ...scopeFilter, ...filter }, label: filterLabel };
      return { ...texts, values: [...values, sum.orderCount, sum.amount], links: [link] };
    },
    totalRow: {
      label: labels.total,
      values: [...exportColumns.map(() => null), total.orderCount, total.amount],
      links: [{ filter: scopeFilter }],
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

function buildTaxTable(
  { scope, rows, total }: ReportOfType<'taxRate'>,
  { labels, formatters }: ReportLocale,
): ReportTable {
  const scopeFilter = toOrderFilter(scope);
  const netTotal = sumBy(rows, (row) => row.amount);
  const taxTotal = sumBy(rows, (row) => row.taxAmount);
  return {
    currency: scope.currency,
    labelTitle: labels.taxRate,
    columns: [
      { title: labels.orders, type: 'count', placement: 'exportOnly' },
      { title: labels.net, type: 'amount' },
      { title: labels.tax, type: 'amount' },
      { title: labels.gross, type: 'amount' },
    ],
    rowCount: rows.length,
    getRow(rowIndex) {
      const { taxPct, orderCount, amount, taxAmount } = requireRow(rows[rowIndex]);
      const label = formatters.formatPercent(taxPct);
      const link = { filter: { ...scopeFilter, taxPct }, label: `${labels.tax} ${label}` };
      return { label, values: [orderCount, amount, taxAmount, amount + taxAmount], links: [link] };
    },
    totalRow: {
      label: labels.total,
      values: [total.orderCount, netTotal, taxTotal, netTotal + taxTotal],
      links: [{ filter: scopeFilter }],
    },
  };
}
