import { getImageUris } from '../attachments';
import type { Database } from '../database';
import {
  type Order,
  type OrderSnapshot,
  type Signature,
  calculateStoredTotals,
  findSignature,
  getOrder,
  getOrderSnapshot,
} from '../orders';
import { getParty } from '../parties';
import { renderBusinessDocument } from './business-document';
import { type LineTableLabels, createPricedTable } from './line-table';
import type { DocumentOptions, PrintableDocument } from './model';

export interface OrderDocument extends Pick<OrderSnapshot, 'company' | 'party'> {
  order: Order;
  logoUri?: string;
  stampUri?: string;
  signature: Signature | null;
  /** The party's address of today, which may be newer than the printed one. */
  recipientEmail: string | null;
}

export type OrderLabels = LineTableLabels &
  Record<'title' | 'recipient' | 'date' | 'draft' | 'cancelled', string>;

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
  const sums = calculateStoredTotals(order);
  const rows = order.lines.map((line) => ({
    line,
    qty: line.baseQty,
    amount: sums.lines[line.lineIndex]?.amount ?? 0,
  }));
  return renderBusinessDocument(
    {
      ...content,
      title: labels.title,
      number: order.number,
      status: order.status === 'draft' || order.status === 'cancelled' ? labels[order.status] : undefined,
      recipient: party && { ...party, label: labels.recipient },
      facts: [{ label: labels.date, value: formatters.formatDate(order.date) }],
      ...createPricedTable({ rows, sums, currency: order.currency }, labels, formatters),
      notes: order.notes,
    },
    options,
  );
}
