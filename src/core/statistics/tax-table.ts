import { requireRow, sumBy } from '../lib';
import type { OrderFilter } from '../orders';
import { type OrderSum, getAmountAfterCredits, toCreditFilter, toOrderFilter } from './model';
import type { ReportOfType } from './report';
import type { ReportLocale, ReportRow, ReportTable } from './table-model';
import type { TaxRateSum } from './tax-summary';

interface TaxSection {
  note?: string;
  sums: TaxRateSum[];
  /** The documents behind the figures. Unset where those are a difference. */
  source?: { filter: OrderFilter; total: OrderSum };
}

/** One row per rate and their total. Where the period has credit notes, the same rows follow for those and after them. */
export function buildTaxTable(report: ReportOfType<'taxRate'>, locale: ReportLocale): ReportTable {
  const { labels } = locale;
  const rows = listSections(report, locale).flatMap((section) => buildSectionRows(section, locale));
  return {
    currency: report.scope.currency,
    labelTitle: labels.taxRate,
    columns: [
      { title: labels.orders, type: 'count', placement: 'exportOnly' },
      { title: labels.net, type: 'amount' },
      { title: labels.tax, type: 'amount' },
      { title: labels.gross, type: 'amount' },
    ],
    rowCount: rows.length - 1,
    getRow: (rowIndex) => requireRow(rows[rowIndex]),
    totalRow: rows.at(-1),
  };
}

function listSections(
  { scope, rows, total }: ReportOfType<'taxRate'>,
  { labels }: ReportLocale,
): TaxSection[] {
  const orderSection = { sums: rows, source: { filter: toOrderFilter(scope), total } };
  if (!total.credit) return [orderSection];
  const credits = rows.flatMap(({ credit }) =>
    credit ? { ...credit, amount: 0 - credit.amount, taxAmount: 0 - credit.taxAmount } : [],
  );
  const differences = rows.map((row) => ({
    ...row,
    amount: getAmountAfterCredits(row),
    taxAmount: row.taxAmount - (row.credit?.taxAmount ?? 0),
  }));
  return [
    orderSection,
    {
      note: labels.credited,
      sums: credits,
      source: { filter: toCreditFilter(toOrderFilter(scope)), total: total.credit },
    },
    { note: labels.afterCredits, sums: differences },
  ];
}

function buildSectionRows(
  { note, sums, source }: TaxSection,
  { labels, formatters }: ReportLocale,
): ReportRow[] {
  const netTotal = sumBy(sums, (sum) => sum.amount);
  const taxTotal = sumBy(sums, (sum) => sum.taxAmount);
  const rateRows = sums.map(({ taxPct, orderCount, amount, taxAmount }): ReportRow => {
    const label = formatters.formatPercent(taxPct);
    return {
      label,
      note,
      values: [source ? orderCount : null, amount, taxAmount, amount + taxAmount],
      links: source ? [{ filter: { ...source.filter, taxPct }, label: `${labels.tax} ${label}` }] : [],
    };
  });
  const totalRow: ReportRow = {
    label: labels.total,
    note,
    isTotal: true,
    values: [source?.total.orderCount ?? null, netTotal, taxTotal, netTotal + taxTotal],
    links: source ? [{ filter: source.filter }] : [],
  };
  return [...rateRows, totalRow];
}
