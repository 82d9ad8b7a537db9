import { sql } from 'kysely';
import { type Database, type Page, type PageRequest, selectPage } from '../../database';
import type { CalendarDate } from '../../lib';
import { type OrderFilter, type OrderLine, type OrderSummary, filterOrders } from '../../orders';
import type { Party } from '../../parties';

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

export function listExportedOrders(
  database: Database,
  filter: OrderFilter,
  page: PageRequest,
): Promise<Page<ExportedOrder>> {
  const query = filterOrders(database, narrowDateRange(filter, page))
    .leftJoin('parties', 'parties.id', 'orders.partyId')
    .select(HEADER_COLUMNS)
    .select(['subtotal', 'taxTotal', 'total', 'orders.notes', 'parties.company', 'parties.taxId']);
  return selectPage(query, { table: 'orders', columns: ['date', 'id'], direction: 'desc' }, page);
}

/** Pages by line and not by order, so that long orders do not enlarge a page. */
export function listExportedOrderLines(
  database: Database,
  filter: OrderFilter,
  page: PageRequest,
): Promise<Page<ExportedOrderLine>> {
  const lines = filterOrders(database, narrowDateRange(filter, page))
    .leftJoin('parties', 'parties.id', 'orders.partyId')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select(HEADER_COLUMNS)
    .select(LINE_COLUMNS.map((column) => `orderLines.${column}` as const))
    // A keyset has one direction, but orders descend while their lines ascend.
    .select(sql<number>`-orderLines.lineIndex`.as('negatedLineIndex'));
  return selectPage(
    database.selectFrom(lines.as('lines')).selectAll(),
    { table: 'lines', columns: ['date', 'id', 'negatedLineIndex'], direction: 'desc' },
    page,
  );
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

/** Ends the date range at the cursor. SQLite seeks by only one upper bound, and could pick the looser one. */
function narrowDateRange(filter: OrderFilter, { cursor }: PageRequest): OrderFilter {
  if (!filter.dateRange || !cursor) return filter;
  return { ...filter, dateRange: { ...filter.dateRange, to: cursor[0] as CalendarDate } };
}
