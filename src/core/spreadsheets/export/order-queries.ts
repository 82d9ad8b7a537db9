import { type SelectQueryBuilder, sql } from 'kysely';
import { type Database, type Store, type Tables, selectManyRows, selectValues } from '../../database';
import { type OrderFilter, type OrderLine, type OrderSummary, filterOrders } from '../../orders';
import type { Party } from '../../parties';
import { BATCH_ROW_COUNT } from './table-source';

const HEADER_COLUMNS = [
  'orders.id',
  'orders.number',
  'orders.kind',
  'orders.date',
  'orders.status',
  'orders.currency',
  'orders.isTaxInclusive',
  'parties.name as partyName',
] as const;
const LINE_COLUMNS = [
  'productSku',
  'productName',
  'qty',
  'unit',
  'packName',
  'packSize',
  'baseQty',
  'unitPrice',
  'discountPct',
  'taxPct',
  'netShare',
  'taxShare',
] as const;

export type ExportedOrderHeader = Pick<
  OrderSummary,
  'id' | 'number' | 'kind' | 'date' | 'status' | 'currency' | 'isTaxInclusive' | 'partyName'
>;
export type ExportedOrder = ExportedOrderHeader &
  Pick<OrderSummary, 'subtotal' | 'taxTotal' | 'total' | 'notes'> &
  Pick<Party, 'company' | 'taxId'>;
export type ExportedOrderLine = ExportedOrderHeader & Pick<OrderLine, (typeof LINE_COLUMNS)[number]>;

/**
 * Yields the rows that `listRows` has for the matching orders, in batches of whole orders. It evaluates `filter`
 * once, because some filters cost as much for one page as for all.
 */
export async function* iterateOrderBatches<Row>(
  store: Store,
  filter: OrderFilter,
  listRows: (database: Database, orderIds: string[]) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  const orderIds: string[] = [];
  let batchLineCount = 0;
  for (const { id, lineCount } of await store.runQuery(listLineCounts, filter)) {
    orderIds.push(id);
    batchLineCount += lineCount;
    if (batchLineCount < BATCH_ROW_COUNT) continue;
    yield await store.runQuery(listRows, orderIds.splice(0));
    batchLineCount = 0;
  }
  yield await store.runQuery(listRows, orderIds);
}

export function listExportedOrders(database: Database, orderIds: string[]): Promise<ExportedOrder[]> {
  const query = selectNewestFirst(database, orderIds)
    .leftJoin('parties', 'parties.id', 'orders.partyId')
    .select(HEADER_COLUMNS)
    .select(['subtotal', 'taxTotal', 'total', 'orders.notes', 'parties.company', 'parties.taxId']);
  return selectManyRows(database, query);
}

export function listExportedOrderLines(database: Database, orderIds: string[]): Promise<ExportedOrderLine[]> {
  const query = selectNewestFirst(database, orderIds)
    .leftJoin('parties', 'parties.id', 'orders.partyId')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select(HEADER_COLUMNS)
    .select(LINE_COLUMNS.map((column) => `orderLines.${column}` as const))
    .orderBy('lineIndex');
  return selectManyRows(database, query);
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
): SelectQueryBuilder<Tables, 'orders', object> {
  return database
    .selectFrom('orders')
    .where('orders.id', 'in', selectValues(orderIds))
    .orderBy('orders.date', 'desc')
    .orderBy('orders.id', 'desc');
}
