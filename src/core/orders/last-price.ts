import { type SqlBool, sql } from 'kysely';
import type { Database } from '../database';
import type { Quantity } from '../lib';
import { getParty } from '../parties';
import { convertPrice } from '../products';
import type { OrderKind } from './model';
import type { LineFigures, OrderPricing } from './totals';

export interface LastPriceRequest extends OrderPricing {
  kind: OrderKind;
  partyId: string;
  productId: string;
  packSize: Quantity | null;
}

export type LastPrice = Pick<LineFigures, 'unitPrice' | 'discountPct'>;

/**
 * Returns the price and discount on the party's latest issued order with the product, in the requested tax mode.
 * The walk-in customer is many people, and has none.
 */
export async function findLastPrice(
  database: Database,
  { kind, partyId, productId, packSize, currency, isTaxInclusive }: LastPriceRequest,
): Promise<LastPrice | null> {
  if ((await getParty(database, partyId)).isWalkIn) return null;
  // CROSS JOIN and the unary plus make SQLite read the party's orders newest first and stop at the first match.
  const line = await database
    .selectFrom('orders')
    .crossJoin('orderLines')
    .select(['unitPrice', 'discountPct', 'taxPct', 'isTaxInclusive'])
    .whereRef('orderLines.orderId', '=', 'orders.id')
    .where('partyId', '=', partyId)
    .where(sql<SqlBool>`+kind = ${kind} and +status in ('confirmed', 'completed')`)
    .where('currency', '=', currency)
    .where('productId', '=', productId)
    .where('packSize', 'is', packSize)
    .orderBy('date', 'desc')
    .orderBy('orders.id', 'desc')
    .orderBy('lineIndex')
    .limit(sql.lit(1))
    .executeTakeFirst();
  if (!line) return null;
  return {
    unitPrice: convertPrice(line.unitPrice, line.taxPct, line.isTaxInclusive, isTaxInclusive),
    discountPct: line.discountPct,
  };
}
