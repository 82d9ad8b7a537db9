import { sql } from 'kysely';
import { type CommandContext, type NewTableRow, insertRows } from '../database';
import { assertStorable, sumBy } from '../lib';
import { calculateOpenItems } from './allocation';
import { type Account, type AccountKey, toAccountKey } from './model';

export type NewEntry = Omit<NewTableRow<'ledgerEntries'>, 'id' | 'accountId'>;

const ENTRY_DEFAULTS = {
  dueDate: null,
  orderId: null,
  creditNoteId: null,
  method: null,
  note: null,
  reversedEntryId: null,
};

/** The only writer of entries, balances and open items. An entry with an amount of 0 is left out. */
export async function postEntries(
  { transaction, generateId }: CommandContext,
  key: AccountKey,
  entries: readonly NewEntry[],
): Promise<Account> {
  const account = await transaction
    .insertInto('accounts')
    .values({ ...toAccountKey(key), id: generateId(), balance: sumBy(entries, (entry) => entry.amount) })
    .onConflict((conflict) => conflict.doUpdateSet({ balance: sql`balance + excluded.balance` }))
    .returningAll()
    .executeTakeFirstOrThrow();
  assertStorable(account.balance);
  const rows = entries
    .filter((entry) => entry.amount !== 0)
    .map((entry) => ({ ...ENTRY_DEFAULTS, ...entry, id: generateId(), accountId: account.id }));
  await insertRows(transaction, 'ledgerEntries', rows);
  const openItems = await calculateOpenItems(transaction, account, rows);
  await transaction.deleteFrom('openItems').where('accountId', '=', account.id).execute();
  await insertRows(transaction, 'openItems', openItems);
  return account;
}
