import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from '../database';
import type { Party } from '../parties';

/** True where the party `alias` can be ordered from. */
export function isActiveSupplier(alias: string): RawBuilder<boolean> {
  return sql`(${sql.id(alias)}.isArchived = 0 and ${sql.id(alias)}.kind <> 'customer')`;
}

/** Selects the ID of the product's line on its latest confirmed or completed purchase from an active supplier. */
export function selectLastPurchaseLineId(productId: string | Expression<string>): RawBuilder<string> {
  return sql`(
    select line.id from orderLines as line
    cross join orders as purchase on purchase.id = line.orderId
    cross join parties as seller on seller.id = purchase.partyId
    where line.productId = ${productId} and purchase.kind = 'purchase'
      and purchase.status in ('confirmed', 'completed') and ${isActiveSupplier('seller')}
    order by purchase.date desc, purchase.id desc, line.baseQty desc
    limit 1)`;
}

/** Returns the supplier that a product without a preferred one is reordered from. */
export async function findLastSupplier(
  database: Database,
  productId: string | undefined,
): Promise<Party | null> {
  if (!productId) return null;
  const supplier = await database
    .selectFrom('orderLines')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .innerJoin('parties', 'parties.id', 'orders.partyId')
    .selectAll('parties')
    .where('orderLines.id', '=', selectLastPurchaseLineId(productId))
    .executeTakeFirst();
  return supplier ?? null;
}
