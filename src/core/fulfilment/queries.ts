import { sql } from 'kysely';
import { type Database, getRowById } from '../database';
import { type Quantity, indexBy } from '../lib';
import { getOrder } from '../orders';
import type { CreditNote, Delivery, OrderWithFulfilment } from './model';

/** Returns the order with its deliveries and credit notes, oldest first. */
export async function getOrderWithFulfilment(
  database: Database,
  orderId: string,
): Promise<OrderWithFulfilment> {
  const order = await getOrder(database, orderId);
  const credits = await database
    .selectFrom('creditNotes')
    .innerJoin('creditNoteLines', 'creditNoteId', 'creditNotes.id')
    .select([
      'orderLineId',
      sql<Quantity>`sum(qty)`.as('creditedQty'),
      sql<Quantity>`sum(iif(reason = 'return', qty, 0))`.as('returnedQty'),
    ])
    .where('orderId', '=', orderId)
    .groupBy('orderLineId')
    .execute();
  const creditsByLineId = indexBy(credits, (credit) => credit.orderLineId);
  return {
    ...order,
    lines: order.lines.map((line) => {
      const { creditedQty = 0, returnedQty = 0 } = creditsByLineId.get(line.id) ?? {};
      return { ...line, creditedQty, returnedQty };
    }),
    deliveries: await database
      .selectFrom('deliveries')
      .selectAll()
      .select(
        sql<number>`(select count(*) from deliveryLines where deliveryId = deliveries.id)`.as('lineCount'),
      )
      .where('orderId', '=', orderId)
      .orderBy('sequenceNumber')
      .execute(),
    creditNotes: await database
      .selectFrom('creditNotes')
      .selectAll()
      .where('orderId', '=', orderId)
      .orderBy('id')
      .execute(),
  };
}

export function getDelivery(database: Database, id: string): Promise<Delivery> {
  return getRowById(database, 'deliveries', id);
}

export function getCreditNote(database: Database, id: string): Promise<CreditNote> {
  return getRowById(database, 'creditNotes', id);
}
