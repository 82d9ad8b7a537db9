import { type CommandContext, type Database, selectValues, upsertRows } from '../database';
import { AppError, createSearchKey, parseInput } from '../lib';
import { type PartyInput, type PartyValues, partySchema } from './model';
import { findPartyDeletionError, getParty } from './queries';
import { findWalkInCustomer } from './walk-in';

/** Creates the party, or updates it where `input.id` is set. Returns its ID. */
export async function saveParty(context: CommandContext, input: PartyInput): Promise<string> {
  const values = parseInput(partySchema, input);
  const id = values.id ? (await getParty(context.transaction, values.id)).id : context.generateId();
  await writeParties(context, [{ ...values, id }]);
  return id;
}

/** Creates or updates any number of validated parties with a constant number of statements. */
export async function writeParties(
  context: CommandContext,
  parties: readonly (PartyValues & { id: string })[],
): Promise<void> {
  const partyIds = parties.map((party) => party.id);
  await assertEditable(context.transaction, partyIds);
  const updatedAt = context.clock.getTime();
  const rows = parties.map((party) => {
    const phoneDigits = party.phone?.replace(/\D/g, '') ?? null;
    const searchKey = createSearchKey(
      party.name,
      party.company,
      party.email,
      party.phone,
      phoneDigits,
      party.taxId,
    );
    return { ...party, searchKey, updatedAt };
  });
  await upsertRows(context.transaction, 'parties', rows);
  await assertOpenOrderRoles(context, partyIds);
}

export async function setPartyArchived(
  { transaction, clock }: CommandContext,
  id: string,
  isArchived: boolean,
): Promise<void> {
  await assertEditable(transaction, [id]);
  await transaction
    .updateTable('parties')
    .set({ isArchived, updatedAt: clock.getTime() })
    .where('id', '=', id)
    .execute();
}

export async function deleteParty({ transaction }: CommandContext, id: string): Promise<void> {
  await assertEditable(transaction, [id]);
  const { name } = await getParty(transaction, id);
  const errorCode = await findPartyDeletionError(transaction, id);
  if (errorCode) throw new AppError(errorCode, { name });
  await transaction.deleteFrom('parties').where('id', '=', id).execute();
}

async function assertEditable(database: Database, partyIds: string[]): Promise<void> {
  const walkInCustomer = await findWalkInCustomer(database);
  if (walkInCustomer && partyIds.includes(walkInCustomer.id)) throw new AppError('walkInReadOnly', {});
}

/** Throws if one of `partyIds` lacks a role that one of its open orders needs. */
async function assertOpenOrderRoles({ transaction }: CommandContext, partyIds: string[]): Promise<void> {
  const conflict = await transaction
    .selectFrom('orders')
    .innerJoin('parties', 'parties.id', 'orders.partyId')
    .select(['parties.name', 'orders.kind'])
    .where('orders.status', 'in', ['draft', 'confirmed'])
    .where('parties.id', 'in', selectValues(partyIds))
    .where((builder) =>
      builder.or([
        builder.and({ 'orders.kind': 'sale', 'parties.kind': 'supplier' }),
        builder.and({ 'orders.kind': 'purchase', 'parties.kind': 'customer' }),
      ]),
    )
    .executeTakeFirst();
  if (!conflict) return;
  throw new AppError(
    conflict.kind === 'sale' ? 'customerRoleInUse' : 'supplierRoleInUse',
    { name: conflict.name },
    'kind',
  );
}
