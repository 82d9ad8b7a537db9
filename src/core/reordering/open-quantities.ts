import { type AliasableExpression, sql } from 'kysely';
import type { Database } from '../database';
import type { Quantity } from '../lib';

/** What confirmed orders have yet to move, in base units. */
export interface OpenQuantities {
  /** On sales. */
  committedQty: Quantity;
  /** On purchases. */
  incomingQty: Quantity;
}

export async function getOpenQuantities(database: Database, productId: string): Promise<OpenQuantities> {
  const quantities = await database
    .selectFrom(selectOpenQuantities(database).as('openQuantities'))
    .select(['committedQty', 'incomingQty'])
    .where('productId', '=', productId)
    .executeTakeFirst();
  return quantities ?? { committedQty: 0, incomingQty: 0 };
}

/** Has a row for each product on a confirmed order. */
export function selectOpenQuantities(
  database: Database,
): AliasableExpression<OpenQuantities & { productId: string }> {
  // A cross join makes SQLite start from the few confirmed orders instead of a product's whole history.
  return database
    .selectFrom('orders')
    .crossJoin('orderLines')
    .select([
      'orderLines.productId',
      sql<Quantity>`sum(iif(orders.kind = 'sale', baseQty - deliveredQty, 0))`.as('committedQty'),
      sql<Quantity>`sum(iif(orders.kind = 'purchase', baseQty - deliveredQty, 0))`.as('incomingQty'),
    ])
    .where('orders.status', '=', 'confirmed')
    .whereRef('orderLines.orderId', '=', 'orders.id')
    .groupBy('orderLines.productId');
}
