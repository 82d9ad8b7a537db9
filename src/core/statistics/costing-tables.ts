import { requireRow } from '../lib';
import { toUnitCost } from '../stock';
import {
  type GroupDescription,
  describeParties,
  describePeriods,
  describeProducts,
} from './group-descriptions';
import { buildGroupTable } from './group-table';
import type { MarginRanking, MarginRow, MarginSum } from './margin-queries';
import { type MarginReport, calculateMarginPercent, getMargin } from './margins';
import type { StatisticsScope } from './model';
import type { ReportColumn, ReportLocale, ReportTable } from './table-model';
import type { StockValuation } from './valuation';

export type CostingLabels = Record<
  'netSales' | 'cost' | 'margin' | 'marginShare' | 'averageCost' | 'value' | 'archived',
  string
>;

export interface CostingLocale extends ReportLocale {
  labels: ReportLocale['labels'] & CostingLabels;
}

export function buildValuationTable(
  { currency, rows, totalValue }: StockValuation,
  { labels, formatters }: CostingLocale,
): ReportTable {
  const exportColumns: ReportColumn[] = [
    { title: labels.sku, type: 'text', placement: 'exportOnly' },
    { title: labels.category, type: 'text', placement: 'exportOnly' },
    { title: labels.quantity, type: 'quantity', placement: 'exportOnly' },
    { title: labels.unit, type: 'text', placement: 'exportOnly' },
    { title: labels.averageCost, type: 'price', placement: 'exportOnly' },
  ];
  return {
    currency,
    labelTitle: labels.product,
    columns: [...exportColumns, { title: labels.value, type: 'amount' }],
    rowCount: rows.length,
    getRow(rowIndex) {
      const row = requireRow(rows[rowIndex]);
      const { sku, qty, unit } = row;
      const averageCost = toUnitCost({ amount: row.averageCostAmount, qty: row.averageCostQty }, currency);
      return {
        label: row.name,
        detail: `${sku} · ${formatters.formatQuantity(qty, unit)} × ${formatters.formatPrice(averageCost, currency)}`,
        note: row.isArchived ? labels.archived : null,
        values: [sku, row.categoryName, qty, unit, averageCost, row.value],
        links: [],
        productId: row.id,
      };
    },
    totalRow: { label: labels.total, values: [...exportColumns.map(() => null), totalValue], links: [] },
  };
}

export function buildMarginTable(report: MarginReport, locale: CostingLocale): ReportTable {
  if (report.type === 'party') return buildMarginGroupTable(report, locale, describeParties('sale', locale));
  if (report.type === 'product') return buildMarginGroupTable(report, locale, describeProducts(locale));
  return buildMarginGroupTable(report, locale, describePeriods(report.unit, report.request.today, locale));
}

function buildMarginGroupTable<Row extends MarginSum>(
  report: MarginRanking<Row> & { scope: StatisticsScope },
  { labels }: CostingLocale,
  description: GroupDescription<NoInfer<Row>>,
): ReportTable {
  return buildGroupTable<MarginSum & { hasOrders?: boolean }, MarginRow<Row>>(report, description, {
    columns: [
      { title: labels.netSales, type: 'amount' },
      { title: labels.cost, type: 'amount', placement: 'subline' },
      { title: labels.margin, type: 'amount' },
      { title: labels.marginShare, type: 'percent', placement: 'subline' },
    ],
    totalLabel: labels.total,
    listValues: (sum) => [sum.netSales, sum.cost, getMargin(sum), calculateMarginPercent(sum)],
    hasOnlyCredits: (sum) => sum.hasOrders === false,
  });
}
