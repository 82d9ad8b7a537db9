import { sql } from 'kysely';
import type { CommandContext, Database } from '../database';
import { createSearchKey } from '../lib';
import type { Party } from './model';

/** Returns the customer of sales without a chosen customer, or null before its first use. */
export async function findWalkInCustomer(database: Database): Promise<Party | null> {
  // A partial index is used only where the condition is a literal.
  const party = await database
    .selectFrom('parties')
    .selectAll()
    .where(sql<boolean>`isWalkIn = 1`)
    .executeTakeFirst();
  return party ?? null;
}

/** Creates the walk-in customer, or renames it where `name`, a text of the catalogue, differs. Returns its ID. */
export async function ensureWalkInCustomer(
  { transaction, clock, generateId }: CommandContext,
  name: string,
): Promise<string> {
  const party = await findWalkInCustomer(transaction);
  if (party?.name === name) return party.id;
  const id = party?.id ?? generateId();
  const changes = { name, searchKey: createSearchKey(name), updatedAt: clock.getTime() };
  await transaction
    .insertInto('parties')
    .values({ ...changes, id, kind: 'customer', isWalkIn: true })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();
  return id;
}
