import type { CommandContext, Database } from '../database';
import { getSettings } from '../settings';
import type { Order, OrderSnapshot } from './model';

/** Returns the details stored at confirmation, or the current ones for an order never confirmed. */
export async function getOrderSnapshot(
  database: Database,
  order: Pick<Order, 'id' | 'partyId'>,
): Promise<OrderSnapshot> {
  const row = await database
    .selectFrom('orderSnapshots')
    .selectAll()
    .where('orderId', '=', order.id)
    .executeTakeFirst();
  if (!row) return readCurrentDetails(database, order.partyId);
  return {
    party: JSON.parse(row.partyJson) as OrderSnapshot['party'],
    company: JSON.parse(row.companyJson) as OrderSnapshot['company'],
    logoId: row.logoId,
    stampId: row.stampId,
  };
}

export async function storeOrderSnapshot(
  { transaction }: CommandContext,
  order: Pick<Order, 'id' | 'partyId'>,
): Promise<void> {
  const { party, company, logoId, stampId } = await readCurrentDetails(transaction, order.partyId);
  await transaction
    .insertInto('orderSnapshots')
    .values({
      orderId: order.id,
      partyJson: JSON.stringify(party),
      companyJson: JSON.stringify(company),
      logoId,
      stampId,
    })
    .execute();
}

export async function readCurrentDetails(database: Database, partyId: string | null): Promise<OrderSnapshot> {
  const { companyName, email, phone, address, taxId, logoId, stampId } = await getSettings(database);
  const party = await database
    .selectFrom('parties')
    .select(['name', 'company', 'email', 'phone', 'address', 'taxId'])
    .where('id', '=', partyId)
    .executeTakeFirst();
  return { party: party ?? null, company: { companyName, email, phone, address, taxId }, logoId, stampId };
}
