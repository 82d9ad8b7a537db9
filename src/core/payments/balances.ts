import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import {
  type Database,
  type Page,
  type PageRequest,
  type Tables,
  matchesSearch,
  selectPage,
} from '../database';
import type { Amount, CalendarDate } from '../lib';
import { type OrderKind, PARTY_ROLES } from '../orders';
import { getParty, hasRole } from '../parties';
import { getSettings } from '../settings';
import { type Account, type AccountKey, toAccountKey } from './model';

export interface BalanceFilter {
  today: CalendarDate;
  kind?: OrderKind;
  isOverdue?: boolean;
  searchText?: string;
}

export interface Balance extends Omit<Account, 'id'> {
  partyName: string;
  /** The part of `balance` that is past its due date. */
  overdueAmount: Amount;
}

export interface BalanceTotal extends Pick<Balance, 'kind' | 'currency' | 'overdueAmount'> {
  /** The sum of the positive balances. One party's credit does not offset the debt of another. */
  owedAmount: Amount;
  creditAmount: Amount;
}

type AccountQuery<Row = object> = SelectQueryBuilder<Tables, 'accounts', Row>;

/** Lists the balances other than 0 by currency, largest first. */
export function listBalances(
  database: Database,
  filter: BalanceFilter,
  page?: PageRequest,
): Promise<Page<Account & Balance>> {
  const query = selectBalanceColumns(filterBalances(database, filter), filter.today);
  return selectPage(
    query,
    { table: 'accounts', columns: ['currency', 'balance', 'id'], direction: 'desc' },
    page,
  );
}

export function sumBalances(database: Database, filter: BalanceFilter): Promise<BalanceTotal[]> {
  return filterBalances(database, filter)
    .select([
      'kind',
      'currency',
      sql<Amount>`sum(max(balance, 0))`.as('owedAmount'),
      sql<Amount>`sum(max(-balance, 0))`.as('creditAmount'),
      sql<Amount>`sum(${selectOverdueAmount(filter.today)})`.as('overdueAmount'),
    ])
    .groupBy(['kind', 'currency'])
    .execute();
}

/** Returns a balance of 0 for an account without entries. */
export async function getBalance(database: Database, key: AccountKey, today: CalendarDate): Promise<Balance> {
  const balance = await selectBalanceColumns(database.selectFrom('accounts'), today)
    .where((builder) => builder.and(toAccountKey(key)))
    .executeTakeFirst();
  return (
    balance ?? {
      ...key,
      partyName: (await getParty(database, key.partyId)).name,
      balance: 0,
      overdueAmount: 0,
    }
  );
}

/** Lists the party's accounts, and for each of its roles one in the currency of the settings. */
export async function listPartyBalances(
  database: Database,
  partyId: string,
  today: CalendarDate,
): Promise<Balance[]> {
  const party = await getParty(database, partyId);
  const settings = await getSettings(database);
  const accounts = await database.selectFrom('accounts').selectAll().where('partyId', '=', partyId).execute();
  const keys = (['sale', 'purchase'] as const).flatMap((kind) => {
    const currencies = new Set(
      accounts.filter((account) => account.kind === kind).map(({ currency }) => currency),
    );
    if (hasRole(party.kind, PARTY_ROLES[kind]) && !party.isWalkIn) currencies.add(settings.currency);
    return [...currencies].map((currency) => ({ partyId, kind, currency }));
  });
  const balances: Balance[] = [];
  for (const key of keys) balances.push(await getBalance(database, key, today));
  return balances;
}

function filterBalances(
  database: Database,
  { today, kind, isOverdue, searchText }: BalanceFilter,
): AccountQuery {
  let query = database.selectFrom('accounts').where('balance', '<>', sql.lit(0));
  if (kind) query = query.where('kind', '=', kind);
  if (isOverdue) query = query.where(selectOverdueAmount(today), '>', 0);
  if (searchText) {
    const party = sql`select 1 from parties where id = accounts.partyId`;
    query = query.where(sql<boolean>`exists (${party} and ${matchesSearch('searchKey', searchText)})`);
  }
  return query;
}

function selectBalanceColumns(query: AccountQuery, today: CalendarDate): AccountQuery<Account & Balance> {
  return query
    .selectAll()
    .select([
      sql<string>`(select name from parties where id = accounts.partyId)`.as('partyName'),
      selectOverdueAmount(today).as('overdueAmount'),
    ]);
}

/** Deposits lower the balance without paying an open item, so the sum is limited to the balance. */
function selectOverdueAmount(today: CalendarDate): RawBuilder<Amount> {
  return sql<Amount>`min(max(balance, 0), (
    select coalesce(sum(unpaidAmount), 0) from openItems where accountId = accounts.id and dueDate < ${today}))`;
}
