import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database';
import type { Amount, CalendarDate } from '../lib';
import type { PartyGroup, ProductGroup, StatisticsScope } from './model';
import { filterOrderLines } from './sources';

/** Both figures are after credit notes. */
export interface MarginSum {
  netSales: Amount;
  cost: Amount;
}

export interface DayMargin extends MarginSum {
  id: CalendarDate;
  zeroCostSales: Amount;
}

export type ProductMargin = ProductGroup & MarginSum;

export type PartyMargin = PartyGroup & MarginSum;

/** `hasOrders` is false where a group has only credit notes. */
export type MarginRow<Row> = Row & { hasOrders: boolean };

export interface MarginRanking<Row> {
  rows: MarginRow<Row>[];
  /** Also covers the rows past the limit. */
  total: MarginSum;
  /** The part of `total.netSales` whose lines cost nothing. */
  zeroCostSales: Amount;
}

/** What a credit note line put back into stock. Where that was costed in another currency, its share of the delivery. */
const RESTOCKED_COST = sql<Amount>`iif(isRestocked, coalesce(
  (select cost from movements
    where creditNoteId = orders.id and orderLineId = soldLines.id and movements.currency = orders.currency),
  cast(round(1.0 * soldLines.deliveredCost * orderLines.baseQty / soldLines.deliveredQty) as integer)
), 0)`;

/** Lists the days that have a sale or a credit note, in ascending order. */
export async function getMarginByDay(
  database: Database,
  scope: StatisticsScope,
): Promise<MarginRow<DayMargin>[]> {
  const query = sql<MarginRow<DayMargin>>`${selectMargins(database, scope, 'orders.date')} order by id`;
  return (await query.execute(database)).rows;
}

export function getMarginByProduct(
  database: Database,
  scope: StatisticsScope,
  rowLimit?: number,
): Promise<MarginRanking<ProductMargin>> {
  const margins = selectMargins(database, scope, 'orderLines.productId');
  return rankMargins(database, margins, 'products', ['name', 'sku', 'unit'], rowLimit);
}

export function getMarginByParty(
  database: Database,
  scope: StatisticsScope,
  rowLimit?: number,
): Promise<MarginRanking<PartyMargin>> {
  const margins = selectMargins(database, scope, 'orders.partyId');
  return rankMargins(database, margins, 'parties', ['name', 'company'], rowLimit);
}

/** Limits the groups before `columns` of `table` are joined. */
async function rankMargins<Row>(
  database: Database,
  margins: RawBuilder<unknown>,
  table: 'products' | 'parties',
  columns: readonly (keyof Row & string)[],
  rowLimit = -1,
): Promise<MarginRanking<Row>> {
  const { rows } = await sql<
    MarginRow<Row> & Record<'totalNetSales' | 'totalCost' | 'totalZeroCostSales', Amount>
  >`
    with margins as materialized (${margins})
    select ranking.*, total.*, ${sql.join(columns.map((column) => sql.ref(column)))}
    from (
      select sum(netSales) as totalNetSales, sum(cost) as totalCost, sum(zeroCostSales) as totalZeroCostSales
      from margins
    ) as total
    cross join (select * from margins order by netSales - cost desc, id limit ${sql.lit(rowLimit)}) as ranking
    join ${sql.table(table)} using (id)
    order by netSales - cost desc, id`.execute(database);
  const { totalNetSales = 0, totalCost = 0, totalZeroCostSales = 0 } = rows[0] ?? {};
  return { rows, total: { netSales: totalNetSales, cost: totalCost }, zeroCostSales: totalZeroCostSales };
}

/** An order counts on its date and a credit note on its own. Lines that were costed in another currency are left out. */
function selectMargins(
  database: Database,
  scope: StatisticsScope,
  groupColumn: 'orders.date' | 'orders.partyId' | 'orderLines.productId',
): RawBuilder<unknown> {
  const sales = filterOrderLines(database, scope)
    .where('deliveredCost', 'is not', null)
    .select([
      sql.ref(groupColumn).as('id'),
      sql`true`.as('hasOrders'),
      sql`sum(baseQty)`.as('qty'),
      sql`sum(netShare)`.as('netSales'),
      sql`sum(deliveredCost)`.as('cost'),
      sql`sum(iif(deliveredCost = 0, netShare, 0))`.as('zeroCostSales'),
    ])
    .groupBy(groupColumn);
  const credits = filterOrderLines(database, { ...scope, isCredit: true })
    .innerJoin('orderLines as soldLines', (join) =>
      join.on('soldLines.id', '=', sql.ref<string>('orderLines.orderLineId')),
    )
    .where('soldLines.deliveredCost', 'is not', null)
    .select([
      sql.ref(groupColumn).as('id'),
      sql`false`.as('hasOrders'),
      sql`-sum(orderLines.baseQty)`.as('qty'),
      sql`-sum(orderLines.netShare)`.as('netSales'),
      sql`-sum(${RESTOCKED_COST})`.as('cost'),
      sql`-sum(iif(soldLines.deliveredCost = 0, orderLines.netShare, 0))`.as('zeroCostSales'),
    ])
    .groupBy(groupColumn);
  return sql`
    select id, max(hasOrders) as hasOrders, sum(qty) as qty, sum(netSales) as netSales, sum(cost) as cost,
      sum(zeroCostSales) as zeroCostSales
    from ${sales.unionAll(credits)} group by id`;
}
