import { buildComparisonTable } from './comparison-table';
import { createCreditColumns } from './credit-columns';
import {
  type GroupDescription,
  describeParties,
  describePeriods,
  describeProducts,
} from './group-descriptions';
import { buildGroupTable } from './group-table';
import type { OrderSum } from './model';
import type { Report, ReportSummary } from './report';
import type { ReportLocale, ReportTable } from './table-model';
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
  report: ReportSummary & { rows: Sum[] },
  { labels }: ReportLocale,
  description: GroupDescription<Sum>,
): ReportTable {
  const credits = createCreditColumns(report.total, labels);
  return buildGroupTable<OrderSum, Sum>(report, description, {
    columns: [
      { title: labels.orders, type: 'count' },
      { title: report.scope.isNet ? labels.net : labels.gross, type: 'amount' },
      ...credits.columns,
    ],
    totalLabel: labels.total,
    listValues: (sum) => [sum.orderCount, sum.amount, ...credits.listValues(sum)],
    hasOnlyCredits: ({ orderCount, credit }) => orderCount === 0 && credit !== undefined,
  });
}
