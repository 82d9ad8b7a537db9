import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from '../database';
import type { CalendarDate } from '../lib';
import type { Party } from '../parties';

/** True where the party `alias` can be ordered from. */
export function isActiveSupplier(alias: string): RawBuilder<boolean> {
  return sql`(${sql.id(alias)}.isArchived = 0 and ${sql.id(alias)}.kind <> 'customer')`;
}

/** The confirmed and completed purchases from active suppliers. Its columns all come from one index. */
export const ISSUED_PURCHASES = sql<{ id: string; date: CalendarDate; partyId: string }>`(
  select orders.id, date, partyId from orders cross join parties as seller on seller.id = partyId
  where orders.kind = 'purchase' and status in ('confirmed', 'completed') and ${isActiveSupplier('seller')})`;

/** Selects the ID of the product's latest purchase. The query must define `purchases` as `ISSUED_PURCHASES`. */
export function selectLastPurchaseId(productId: string | Expression<string>): RawBuilder<string> {
  return sql`(
    select purchase.id from orderLines cross join purchases as purchase on purchase.id = orderId
    where productId = ${productId} order by purchase.date desc, purchase.id desc limit 1)`;
}

/** Returns the supplier that a product without a preferred one is reordered from. */
export async function findLastSupplier(
  database: Database,
  productId: string | undefined,
): Promise<Party | null> {
  if (!productId) return null;
  const supplier = await database
    .with(
      (cte) => cte('purchases').notMaterialized(),
      () => ISSUED_PURCHASES,
    )
    .selectFrom('purchases')
    .innerJoin('parties', 'parties.id', 'purchases.partyId')
    .selectAll('parties')
    .where('purchases.id', '=', selectLastPurchaseId(productId))
    .executeTakeFirst();
  return supplier ?? null;
}
