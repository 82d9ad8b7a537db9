import { type SelectQueryBuilderWithLeftJoin, sql } from 'kysely';
import {
  type Database,
  type Store,
  type Tables,
  type Tuple,
  type TupleElement,
  selectTuples,
  selectValues,
} from '../../database';
import { type OrderFilter, filterOrders } from '../../orders';
import { BATCH_ROW_COUNT } from './table-source';

/**
 * Yields the tuples that `listTuples` has for the matching orders, in batches of whole orders. It evaluates `filter`
 * once, because some filters cost as much for one page as for all.
 */
export async function* iterateOrderBatches(
  store: Store,
  filter: OrderFilter,
  listTuples: typeof listOrderTuples,
  elements: readonly TupleElement[],
): AsyncGenerator<Tuple[]> {
  const orderIds: string[] = [];
  let batchLineCount = 0;
  for (const { id, lineCount } of await store.runQuery(listLineCounts, filter)) {
    orderIds.push(id);
    batchLineCount += lineCount;
    if (batchLineCount < BATCH_ROW_COUNT) continue;
    yield await store.runQuery(listTuples, orderIds.splice(0), elements);
    batchLineCount = 0;
  }
  yield await store.runQuery(listTuples, orderIds, elements);
}

/** `elements` can refer to `orders` and `parties`. */
export function listOrderTuples(
  database: Database,
  orderIds: string[],
  elements: readonly TupleElement[],
): Promise<Tuple[]> {
  return selectTuples(database, selectNewestFirst(database, orderIds), elements);
}

/** `elements` can refer to `orders`, `parties` and `orderLines`. */
export function listOrderLineTuples(
  database: Database,
  orderIds: string[],
  elements: readonly TupleElement[],
): Promise<Tuple[]> {
  const query = selectNewestFirst(database, orderIds)
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .orderBy('lineIndex');
  return selectTuples(database, query, elements);
}

export function summarizeExportedOrderLines(
  database: Database,
  filter: OrderFilter,
): Promise<{ rowCount: number; hasPacks: boolean; hasTaxInclusivePrices: boolean }> {
  return filterOrders(database, filter)
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select([
      sql<number>`count(*)`.as('rowCount'),
      sql<boolean>`count(packSize) > 0`.as('hasPacks'),
      sql<boolean>`max(isTaxInclusive)`.as('hasTaxInclusivePrices'),
    ])
    .executeTakeFirstOrThrow();
}

function listLineCounts(
  database: Database,
  filter: OrderFilter,
): Promise<{ id: string; lineCount: number }[]> {
  return filterOrders(database, filter)
    .select(['id', sql<number>`(select count(*) from orderLines where orderId = orders.id)`.as('lineCount')])
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

function selectNewestFirst(
  database: Database,
  orderIds: string[],
): SelectQueryBuilderWithLeftJoin<Tables, 'orders', object, 'parties'> {
  return database
    .selectFrom('orders')
    .leftJoin('parties', 'parties.id', 'orders.partyId')
    .where('orders.id', 'in', selectValues(orderIds))
    .orderBy('orders.date', 'desc')
    .orderBy('orders.id', 'desc');
}
