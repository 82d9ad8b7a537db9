import { type Amount, type Formatters, ONE_UNIT, markParagraph } from '../lib';
import type { LineQuantity, OrderSums } from '../orders';
import { formatPack, getPack } from '../products';
import type { StyledText } from './blocks';
import type { BusinessDocument, TotalRow } from './business-document';
import { type TableColumn, createFigureColumn } from './table';

export interface PricedRow extends LineQuantity {
  amount: Amount;
}

export interface PricedLines {
  rows: PricedRow[];
  sums: OrderSums;
  currency: string;
}

export interface LineTableLabels extends Record<
  'product' | 'quantity' | 'unitPrice' | 'discount' | 'tax' | 'amount' | 'rounding' | 'subtotal' | 'total',
  string
> {
  formatTaxRate: (rate: string, netAmount: string) => string;
}

/** Returns the table and the totals of an order or a credit note. */
export function createPricedTable(
  content: PricedLines,
  labels: LineTableLabels,
  formatters: Formatters,
): Pick<BusinessDocument<PricedRow>, 'table' | 'totals'> {
  return {
    table: { columns: createColumns(content, labels, formatters), rows: content.rows },
    totals: listTotals(content, labels, formatters),
  };
}

/** Returns the columns for the line's position in its order and for its product. */
export function createProductColumns(
  productLabel: string,
  formatters: Formatters,
): TableColumn<LineQuantity>[] {
  return [
    { label: '#', getTexts: ({ line }) => [['muted', formatters.formatCount(line.lineIndex + 1)]] },
    {
      label: productLabel,
      isFlexible: true,
      getTexts: ({ line }) => {
        const pack = getPack(line);
        return [
          ['body', line.productName],
          [
            'caption',
            pack
              ? markParagraph(
                  `${line.productSku} · ${formatPack(pack, line.unit, formatters)}`,
                  formatters.direction,
                )
              : line.productSku,
          ],
        ];
      },
    },
  ];
}

/** Gives a whole line, or a whole number of its packs, in packs above base units. Any other part is in base units. */
export function listQuantityTexts(
  { line, qty }: LineQuantity,
  { formatQuantity }: Formatters,
  style: StyledText[0] = 'body',
): StyledText[] {
  const pack = getPack(line);
  const baseText = formatQuantity(qty, line.unit);
  const isWholeLine = qty === line.baseQty;
  if (!pack || !(isWholeLine || qty % pack.size === 0)) return [[style, baseText]];
  const packQty = isWholeLine ? line.qty : (qty / pack.size) * ONE_UNIT;
  return [
    [style, formatQuantity(packQty, pack.name)],
    ['caption', baseText],
  ];
}

function createColumns(
  { rows, sums, currency }: PricedLines,
  labels: LineTableLabels,
  formatters: Formatters,
): TableColumn<PricedRow>[] {
  const { formatAmount, formatPercent, formatPrice } = formatters;
  return [
    ...createProductColumns(labels.product, formatters),
    { label: labels.quantity, alignment: 'end', getTexts: (row) => listQuantityTexts(row, formatters) },
    {
      label: labels.unitPrice,
      alignment: 'end',
      getTexts: ({ line, qty }) => [
        ['body', formatPrice(line.unitPrice, currency)],
        ['caption', qty !== line.baseQty && line.packName && `/ ${line.packName}`],
      ],
    },
    {
      ...createFigureColumn(
        labels.discount,
        ({ line }) => line.discountPct > 0 && formatPercent(line.discountPct),
      ),
      isHidden: rows.every(({ line }) => line.discountPct === 0),
    },
    { ...createFigureColumn(labels.tax, ({ line }) => formatPercent(line.taxPct)), isHidden: !hasTax(sums) },
    createFigureColumn(labels.amount, ({ amount }) => formatAmount(amount, currency), 'strong'),
  ];
}

function listTotals(
  { sums, currency }: PricedLines,
  labels: LineTableLabels,
  { formatAmount, formatPercent }: Formatters,
): TotalRow[] {
  function createRow(label: string, amount: number): TotalRow {
    return { label, value: formatAmount(amount, currency) };
  }

  const totalRow = { ...createRow(labels.total, sums.total), isEmphasized: true };
  const breakdownRows = [
    createRow(labels.subtotal, sums.subtotal),
    ...(hasTax(sums) ? sums.taxRates : []).map(({ taxPct, netAmount, taxAmount }) =>
      createRow(labels.formatTaxRate(formatPercent(taxPct), formatAmount(netAmount, currency)), taxAmount),
    ),
  ];
  // The figure that the lines add up to comes first.
  return [
    ...(sums.rounding === 0 ? [] : [createRow(labels.rounding, sums.rounding)]),
    ...(sums.isTaxInclusive ? [totalRow, ...breakdownRows] : [...breakdownRows, totalRow]),
  ];
}

function hasTax({ taxRates }: OrderSums): boolean {
  return taxRates.some(({ taxPct }) => taxPct > 0);
}
