import { sql } from 'kysely';
import type { Database } from '../database';
import { type Delivery, formatDeliveryNumber, getDelivery } from '../fulfilment';
import { type Formatters, type Quantity, indexBy } from '../lib';
import type { LineQuantity } from '../orders';
import { renderBusinessDocument } from './business-document';
import { createProductColumns, listQuantityTexts } from './line-table';
import type { DocumentOptions, PrintableDocument } from './model';
import { type OrderDocument, getOrderDocument } from './order-document';
import { type TableColumn, createFigureColumn } from './table';

interface DeliveryRow extends LineQuantity {
  /** What the deliveries before this one brought. */
  earlierQty: Quantity;
}

export interface DeliveryNoteDocument extends OrderDocument {
  delivery: Delivery;
  rows: DeliveryRow[];
}

export type DeliveryNoteLabels = Record<
  | 'title'
  | 'recipient'
  | 'date'
  | 'order'
  | 'cancelled'
  | 'product'
  | 'ordered'
  | 'earlier'
  | 'delivered'
  | 'outstanding',
  string
>;

/** Its rows are the lines of the delivery as of that delivery, so that a reprint equals the original. */
export async function getDeliveryNoteDocument(
  database: Database,
  deliveryId: string,
): Promise<DeliveryNoteDocument> {
  const delivery = await getDelivery(database, deliveryId);
  const document = await getOrderDocument(database, delivery.orderId);
  const sums = await database
    .selectFrom('deliveries')
    .innerJoin('deliveryLines', 'deliveryId', 'deliveries.id')
    .select([
      'orderLineId',
      sql<Quantity>`sum(iif(id = ${deliveryId}, qty, 0))`.as('qty'),
      sql<Quantity>`sum(iif(id = ${deliveryId}, 0, qty))`.as('earlierQty'),
    ])
    .where('orderId', '=', delivery.orderId)
    .where('sequenceNumber', '<=', delivery.sequenceNumber)
    .groupBy('orderLineId')
    .execute();
  const sumsByLineId = indexBy(sums, (sum) => sum.orderLineId);
  const rows = document.order.lines.flatMap((line) => {
    const sum = sumsByLineId.get(line.id);
    return sum?.qty ? { ...sum, line } : [];
  });
  return { ...document, delivery, rows };
}

/** A delivery note travels with the goods, so it shows no price. */
export function renderDeliveryNoteHtml(
  { delivery, rows, order, party, company, logoUri, stampUri }: DeliveryNoteDocument,
  labels: DeliveryNoteLabels,
  options: DocumentOptions,
): PrintableDocument {
  return renderBusinessDocument(
    {
      company,
      logoUri,
      stampUri,
      title: labels.title,
      number: formatDeliveryNumber(order, delivery),
      status: order.status === 'cancelled' ? labels.cancelled : undefined,
      recipient: party && { ...party, label: labels.recipient },
      facts: [
        { label: labels.date, value: options.formatters.formatDate(delivery.date) },
        { label: labels.order, value: order.number ?? '' },
      ],
      table: { columns: createColumns(rows, labels, options.formatters), rows },
      totals: [],
      notes: delivery.notes,
    },
    options,
  );
}

function createColumns(
  rows: DeliveryRow[],
  labels: DeliveryNoteLabels,
  formatters: Formatters,
): TableColumn<DeliveryRow>[] {
  function createQuantityColumn(
    label: string,
    getQuantity: (row: DeliveryRow) => Quantity,
  ): TableColumn<DeliveryRow> {
    return createFigureColumn(label, (row) => formatters.formatQuantity(getQuantity(row), row.line.unit));
  }

  return [
    ...createProductColumns(labels.product, formatters),
    createQuantityColumn(labels.ordered, ({ line }) => line.baseQty),
    {
      ...createQuantityColumn(labels.earlier, (row) => row.earlierQty),
      isHidden: rows.every((row) => row.earlierQty === 0),
    },
    {
      label: labels.delivered,
      alignment: 'end',
      getTexts: (row) => listQuantityTexts(row, formatters, 'strong'),
    },
    createQuantityColumn(labels.outstanding, ({ line, qty, earlierQty }) => line.baseQty - earlierQty - qty),
  ];
}
