import type { CommandContext, Database } from '../database';
import { type Party, getParty } from '../parties';
import { type Settings, getSettings } from '../settings';
import type { ContactDetails, Order, OrderSnapshot } from './model';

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
  orderId: string,
  orderParty: Party,
): Promise<void> {
  const { party, company, ...imageIds } = createSnapshot(await getSettings(transaction), orderParty);
  await transaction
    .insertInto('orderSnapshots')
    .values({ ...imageIds, orderId, partyJson: JSON.stringify(party), companyJson: JSON.stringify(company) })
    .execute();
}

export async function readCurrentDetails(database: Database, partyId: string | null): Promise<OrderSnapshot> {
  return createSnapshot(await getSettings(database), partyId ? await getParty(database, partyId) : null);
}

function createSnapshot(settings: Settings, party: Party | null): OrderSnapshot {
  return {
    party: party && { name: party.name, company: party.company, ...getContactDetails(party) },
    company: { companyName: settings.companyName, ...getContactDetails(settings) },
    logoId: settings.logoId,
    stampId: settings.stampId,
  };
}

function getContactDetails({ email, phone, address, taxId }: ContactDetails): ContactDetails {
  return { email, phone, address, taxId };
}
