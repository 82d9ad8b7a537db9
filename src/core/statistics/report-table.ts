import { requireRow } from '../lib';
import type { OrderFilter } from '../orders';
import { buildComparisonTable } from './comparison-table';
import { createCreditColumns } from './credit-columns';
import {
  type GroupDescription,
  describeParties,
  describePeriods,
  describeProducts,
} from './group-descriptions';
import { type OrderSum, toCreditFilter, toOrderFilter } from './model';
import type { Report, ReportSummary } from './report';
import type { ReportColumn, ReportLocale, ReportTable } from './table-model';
import { buildTaxTable } from './tax-table';

export function buildReportTable(report: Report, locale: ReportLocale): ReportTable {
  const { labels } = locale;
  switch (report.type) {
    case 'comparison':
      return buildComparisonTable(report, locale);
    case 'taxRate':
      return buildTaxTable(report, locale);
    case 'period':
      return buildSumTable(report, locale, describePeriods(report.unit, report.request.today, locale));
    case 'party':
      return buildSumTable(report, locale, describeParties(report.scope.kind, locale));
    case 'product':
      return buildSumTable(report, locale, describeProducts(locale));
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
