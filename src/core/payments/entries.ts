import { type SelectQueryBuilder, sql } from 'kysely';
import {
  type Database,
  type Page,
  type PageRequest,
  type Tables,
  isInDateRange,
  selectPage,
} from '../database';
import { type Amount, type DateRange, requireRow } from '../lib';
import {
  type Account,
  type AccountKey,
  type LedgerEntry,
  MANUAL_ENTRY_TYPES,
  type PaymentMethod,
  toAccountKey,
} from './model';

export interface EntryFilter {
  account: AccountKey;
  dateRange?: DateRange;
}

type EntryQuery<Row = object> = SelectQueryBuilder<Tables, 'ledgerEntries', Row>;

/** An account exists from its first entry. */
export function findAccount(database: Database, key: AccountKey): Promise<Account | undefined> {
  return filterAccounts(database, key).selectAll().executeTakeFirst();
}

/** Lists an account's entries by date, newest first. */
export function listEntries(
  database: Database,
  filter: EntryFilter,
  page?: PageRequest,
): Promise<Page<LedgerEntry>> {
  const query = selectEntryColumns(filterEntries(database, filter));
  return selectPage(query, { table: 'ledgerEntries', columns: ['date', 'id'], direction: 'desc' }, page);
}

export function listOrderEntries(database: Database, orderId: string): Promise<LedgerEntry[]> {
  return selectEntryColumns(filterOrderEntries(database, orderId)).orderBy('date').orderBy('id').execute();
}

export async function getEntry(database: Database, id: string): Promise<LedgerEntry> {
  return requireRow(
    await selectEntryColumns(database.selectFrom('ledgerEntries')).where('id', '=', id).executeTakeFirst(),
  );
}

/** Returns the opening balance that has not been reversed. */
export async function findOpeningBalance(
  database: Database,
  accountId: string,
): Promise<LedgerEntry | undefined> {
  const entries = await selectEntryColumns(database.selectFrom('ledgerEntries'))
    .where('accountId', '=', accountId)
    .where('type', '=', sql.lit('openingBalance'))
    .execute();
  return entries.find((entry) => !entry.isReversed && entry.reversedEntryId === null);
}

/** Returns the method of the account's latest payment, or else cash. */
export async function getDefaultMethod(database: Database, account: AccountKey): Promise<PaymentMethod> {
  const entry = await filterEntries(database, { account })
    .select('method')
    .where('type', '=', 'payment')
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(1))
    .executeTakeFirst();
  return entry?.method ?? 'cash';
}

export async function sumEntries(query: EntryQuery): Promise<Amount> {
  const { total } = await query
    .select(sql<Amount>`coalesce(sum(amount), 0)`.as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

export function filterEntries(database: Database, { account, dateRange }: EntryFilter): EntryQuery {
  const query = database
    .selectFrom('ledgerEntries')
    .where('accountId', '=', filterAccounts(database, account).select('id'));
  return dateRange ? query.where(isInDateRange('date', dateRange)) : query;
}

export function filterOrderEntries(database: Database, orderId: string): EntryQuery {
  return database.selectFrom('ledgerEntries').where('orderId', '=', orderId);
}

export function filterManualEntries(database: Database): EntryQuery {
  return database.selectFrom('ledgerEntries').where('type', 'in', MANUAL_ENTRY_TYPES);
}

function filterAccounts(database: Database, key: AccountKey): SelectQueryBuilder<Tables, 'accounts', object> {
  return database.selectFrom('accounts').where((builder) => builder.and(toAccountKey(key)));
}

function selectEntryColumns(query: EntryQuery): EntryQuery<LedgerEntry> {
  return query
    .selectAll()
    .select([
      sql<string | null>`(select number from orders where id = ledgerEntries.orderId)`.as('orderNumber'),
      sql<string | null>`(select number from creditNotes where id = ledgerEntries.creditNoteId)`.as(
        'creditNoteNumber',
      ),
      sql<boolean>`exists (select 1 from ledgerEntries as reversals where reversals.reversedEntryId = ledgerEntries.id)`.as(
        'isReversed',
      ),
    ]);
}
