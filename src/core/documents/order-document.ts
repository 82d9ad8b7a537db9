import { getImageUris } from '../attachments';
import type { Database } from '../database';
import type { Formatters } from '../lib';
import {
  type Order,
  type OrderLine,
  type OrderSnapshot,
  type OrderTotals,
  type Signature,
  calculateStoredTotals,
  findSignature,
  getOrder,
  getOrderSnapshot,
} from '../orders';
import { getParty } from '../parties';
import { formatPack, getPack } from '../products';
import { type TotalRow, renderBusinessDocument } from './business-document';
import type { DocumentOptions, PrintableDocument } from './model';
import { type TableColumn, createFigureColumn } from './table';

export interface OrderDocument extends Pick<OrderSnapshot, 'company' | 'party'> {
  order: Order;
  logoUri?: string;
  stampUri?: string;
  signature: Signature | null;
  /** The party's address of today, which may be newer than the printed one. */
  recipientEmail: string | null;
}

export interface OrderLabels extends Record<
  | 'title'
  | 'recipient'
  | 'date'
  | 'draft'
  | 'cancelled'
  | 'product'
  | 'quantity'
  | 'unitPrice'
  | 'discount'
  | 'tax'
  | 'amount'
  | 'rounding'
  | 'subtotal'
  | 'total',
  string
> {
  formatTaxRate: (rate: string, netAmount: string) => string;
}

export async function getOrderDocument(database: Database, orderId: string): Promise<OrderDocument> {
  const order = await getOrder(database, orderId);
  const { company, party, logoId, stampId } = await getOrderSnapshot(database, order);
  const imageUris = await getImageUris(database, [logoId, stampId], 'content');
  return {
    order,
    company,
    party,
    logoUri: imageUris[logoId ?? ''],
    stampUri: imageUris[stampId ?? ''],
    signature: await findSignature(database, orderId),
    recipientEmail: order.partyId && (await getParty(database, order.partyId)).email,
  };
}

export function renderOrderHtml(
  { order, party, ...content }: OrderDocument,
  labels: OrderLabels,
  options: DocumentOptions,
): PrintableDocument {
  const { formatters } = options;
  const totals = calculateStoredTotals(order);
  return renderBusinessDocument(
    {
      ...content,
      title: labels.title,
      number: order.number,
      status: order.status === 'draft' || order.status === 'cancelled' ? labels[order.status] : undefined,
      recipient: party && { ...party, label: labels.recipient },
      facts: [{ label: labels.date, value: formatters.formatDate(order.date) }],
      table: { columns: createColumns(order, totals, labels, formatters), rows: order.lines },
      totals: listTotals(order, totals, labels, formatters),
      notes: order.notes,
    },
    options,
  );
}

function createColumns(
  { lines, currency }: Order,
  totals: OrderTotals,
  labels: OrderLabels,
  formatters: Formatters,
): TableColumn<OrderLine>[] {
  const { formatAmount, formatCount, formatPercent, formatPrice, formatQuantity } = formatters;
  return [
    { label: '#', getTexts: (line) => [['muted', formatCount(line.lineIndex + 1)]] },
    {
      label: labels.product,
      isFlexible: true,
      getTexts: (line) => {
        const pack = getPack(line);
        return [
          ['body', line.productName],
          [
            'caption',
            pack ? `${line.productSku} · ${formatPack(pack, line.unit, formatters)}` : line.productSku,
          ],
        ];
      },
    },
    {
      label: labels.quantity,
      alignment: 'end',
      getTexts: (line) => [
        ['body', formatQuantity(line.qty, line.packName ?? line.unit)],
        ['caption', line.packName && formatQuantity(line.baseQty, line.unit)],
      ],
    },
    createFigureColumn(labels.unitPrice, (line) => formatPrice(line.unitPrice, currency)),
    {
      ...createFigureColumn(
        labels.discount,
        (line) => line.discountPct > 0 && formatPercent(line.discountPct),
      ),
      isHidden: lines.every((line) => line.discountPct === 0),
    },
    { ...createFigureColumn(labels.tax, (line) => formatPercent(line.taxPct)), isHidden: !hasTax(totals) },
    createFigureColumn(
      labels.amount,
      (line) => formatAmount(totals.lines[line.lineIndex]?.amount ?? 0, currency),
      'strong',
    ),
  ];
}

function listTotals(
  { currency }: Order,
  totals: OrderTotals,
  labels: OrderLabels,
  { formatAmount, formatPercent }: Formatters,
): TotalRow[] {
  function createRow(label: string, amount: number): TotalRow {
    return { label, value: formatAmount(amount, currency) };
  }

  const totalRow = { ...createRow(labels.total, totals.total), isEmphasized: true };
  const breakdownRows = [
    createRow(labels.subtotal, totals.subtotal),
    ...(hasTax(totals) ? totals.taxRates : []).map(({ taxPct, netAmount, taxAmount }) =>
      createRow(labels.formatTaxRate(formatPercent(taxPct), formatAmount(netAmount, currency)), taxAmount),
    ),
  ];
  // The figure that the lines add up to comes first.
  return [
    ...(totals.rounding === 0 ? [] : [createRow(labels.rounding, totals.rounding)]),
    ...(totals.isTaxInclusive ? [totalRow, ...breakdownRows] : [...breakdownRows, totalRow]),
  ];
}

function hasTax({ taxRates }: OrderTotals): boolean {
  return taxRates.some(({ taxPct }) => taxPct > 0);
}
