import { type AliasedRawBuilder, sql } from 'kysely';
import type { Database } from '../database';
import type { Amount } from '../lib';
import { type OrderKind, filterOrders } from '../orders';
import { type CurrencySum, type StatisticsScope, toOrderFilter } from './model';
import { filterDocuments, sumWithCredits } from './sources';

type SumColumns = [AliasedRawBuilder<number, 'orderCount'>, AliasedRawBuilder<Amount, 'amount'>];

/** Returns the columns of an `OrderSum` over a group of orders. */
export function selectOrderSum({ isNet }: Partial<StatisticsScope>): SumColumns {
  return [
    sql<number>`count(*)`.as('orderCount'),
    sql<Amount>`sum(${sql.ref(isNet ? 'orders.subtotal' : 'orders.total')})`.as('amount'),
  ];
}

/** Returns the columns of an `OrderSum` over a group of lines. An order counts once in each of its groups. */
export function selectLineSum(scope: StatisticsScope): SumColumns {
  return [sql<number>`count(distinct orders.rowid)`.as('orderCount'), selectLineAmount(scope)];
}

export function selectLineAmount({ isNet }: StatisticsScope): AliasedRawBuilder<Amount, 'amount'> {
  return sql<Amount>`sum(${isNet ? sql`netShare` : sql`netShare + taxShare`})`.as('amount');
}

/** Sums each currency separately, the most used first. */
export function sumByCurrency(database: Database, scope: Partial<StatisticsScope>): Promise<CurrencySum[]> {
  return sumWithCredits(scope, {
    key: 'currency',
    sumGroups: (source) =>
      filterDocuments(database, source)
        .select(['currency', ...selectOrderSum(scope)])
        .groupBy('currency')
        .orderBy('orderCount', 'desc')
        .execute(),
  });
}

/** Lists the years that have a completed order, in ascending order. */
export async function listOrderYears(database: Database, kind: OrderKind): Promise<number[]> {
  const days = filterOrders(database, toOrderFilter({ kind })).select('date').groupBy('date');
  const rows = await database
    .selectFrom(days.as('days'))
    .select(sql<number>`cast(substr(date, 1, 4) as integer)`.as('year'))
    .distinct()
    .orderBy('year')
    .execute();
  return rows.map((row) => row.year);
}
