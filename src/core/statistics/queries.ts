import { type AliasedRawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../database';
import type { Amount } from '../lib';
import { type OrderKind, filterOrders } from '../orders';
import { type OrderSum, type StatisticsScope, toOrderFilter } from './model';

type SumColumns = [AliasedRawBuilder<number, 'orderCount'>, AliasedRawBuilder<Amount, 'amount'>];

/** Returns the columns of an `OrderSum` over a group of orders. */
export function selectOrderSum({ isNet }: Partial<StatisticsScope>): SumColumns {
  return [
    sql<number>`count(*)`.as('orderCount'),
    sql<Amount>`sum(${sql.ref(isNet ? 'orders.subtotal' : 'orders.total')})`.as('amount'),
  ];
}

/** Returns the columns of an `OrderSum` over a group of lines. An order counts once in each of its groups. */
export function selectLineSum({ isNet }: StatisticsScope): SumColumns {
  return [
    sql<number>`count(distinct orders.rowid)`.as('orderCount'),
    sql<Amount>`sum(${isNet ? sql`netShare` : sql`netShare + taxShare`})`.as('amount'),
  ];
}

export function filterOrderLines(
  database: Database,
  scope: StatisticsScope,
): SelectQueryBuilder<Tables, 'orders' | 'orderLines', object> {
  return filterOrders(database, toOrderFilter(scope)).innerJoin(
    'orderLines',
    'orderLines.orderId',
    'orders.id',
  );
}

/** Sums each currency separately, the most used first. */
export function sumByCurrency(
  database: Database,
  scope: Partial<StatisticsScope>,
): Promise<(OrderSum & { currency: string })[]> {
  return filterOrders(database, toOrderFilter(scope))
    .select(['currency', ...selectOrderSum(scope)])
    .groupBy('currency')
    .orderBy('orderCount', 'desc')
    .execute();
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
