import type { Database } from '../database';
import { type Amount, AppError } from '../lib';
import { type EntryFilter, filterEntries, listEntries, sumEntries } from './entries';
import type { LedgerEntry } from './model';

export const MAX_STATEMENT_ENTRY_COUNT = 2_000;

export interface StatementLine extends LedgerEntry {
  /** The balance after this entry. */
  balance: Amount;
}

export interface Statement extends EntryFilter {
  broughtForward: Amount;
  /** Oldest first. */
  lines: StatementLine[];
  closingBalance: Amount;
}

export async function getStatement(database: Database, filter: EntryFilter): Promise<Statement> {
  const { account, dateRange } = filter;
  const { rows, nextCursor } = await listEntries(database, filter, { pageSize: MAX_STATEMENT_ENTRY_COUNT });
  if (nextCursor) throw new AppError('statementTooLong', { maxEntryCount: MAX_STATEMENT_ENTRY_COUNT });
  const broughtForward = dateRange
    ? await sumEntries(filterEntries(database, { account }).where('date', '<', dateRange.from))
    : 0;
  let balance = broughtForward;
  const lines = rows.reverse().map((entry) => {
    balance += entry.amount;
    return { ...entry, balance };
  });
  return { ...filter, broughtForward, lines, closingBalance: balance };
}
