import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import {
  type Database,
  type Page,
  type PageRequest,
  type Tables,
  containsTerm,
  countRows,
  selectPage,
  selectValues,
} from '../database';
import {
  type Amount,
  type CalendarDate,
  type DateRange,
  type Percent,
  requireRow,
  splitSearchTerms,
} from '../lib';
import type { Order, OrderKind, OrderStatus, OrderSummary } from './model';

export interface OrderFilter {
  kind?: OrderKind;
  statuses?: readonly OrderStatus[];
  dateRange?: DateRange;
  /** Orders with a credit note dated in this range. */
  creditDateRange?: DateRange;
  partyId?: string;
  currency?: string;
  /** Orders with a line of this product. */
  productId?: string;
  /** Orders with a line of this product that is not fully delivered. */
  undeliveredProductId?: string;
  /** Orders with a line in this category; null selects products without a category. */
  categoryId?: string | null;
  /** Orders with a line at this tax rate. */
  taxPct?: Percent;
  /** Matches the number, the notes, the party and the numbers of credit notes. */
  searchText?: string;
}

export interface CurrencyTotal {
  currency: string;
  orderCount: number;
  total: Amount;
}

type OrderQuery = SelectQueryBuilder<Tables, 'orders', object>;

/** Lists orders by date, newest first. */
export async function listOrders(
  database: Database,
  filter: OrderFilter,
  page: PageRequest = {},
): Promise<Page<OrderSummary>> {
  // Without a join, SQLite reads one page of the index for each status and kind, instead of sorting every match.
  const keys = filterOrders(database, narrowDateRange(filter, page)).select(['date', 'id']);
  const { rows, nextCursor } = await selectPage(
    keys,
    { table: 'orders', columns: ['date', 'id'], direction: 'desc' },
    page,
  );
  const ids = selectValues(rows.map(({ id }) => id));
  return {
    rows: await listSummaries(database, sql`where id in ${ids} order by date desc, id desc`),
    nextCursor,
  };
}

/** Lists the orders that changed last. */
export function listRecentOrders(database: Database, rowCount: number): Promise<OrderSummary[]> {
  return listSummaries(database, sql`order by updatedAt desc, id desc limit ${sql.lit(rowCount)}`);
}

export function countOrders(database: Database, filter: OrderFilter): Promise<number> {
  return countRows(filterOrders(database, filter));
}

/** Sums the matching orders, tax included, separately for each currency. */
export function sumOrders(database: Database, filter: OrderFilter): Promise<CurrencyTotal[]> {
  return filterOrders(database, filter)
    .select(({ fn }) => [
      'currency',
      fn.countAll<number>().as('orderCount'),
      fn.sum<Amount>('total').as('total'),
    ])
    .groupBy('currency')
    .execute();
}

export async function getOrderSummary(database: Database, id: string): Promise<OrderSummary> {
  return requireRow((await listSummaries(database, sql`where id = ${id}`))[0]);
}

export async function getOrder(database: Database, id: string): Promise<Order> {
  const summary = await getOrderSummary(database, id);
  const lines = await database
    .selectFrom('orderLines')
    .selectAll()
    .where('orderId', '=', id)
    .orderBy('lineIndex')
    .execute();
  return { ...summary, lines };
}

/** Starts a query on the orders that match `filter`. Lists, statistics and exports all build on it. */
export function filterOrders(database: Database, filter: OrderFilter): OrderQuery {
  const {
    kind,
    statuses,
    dateRange,
    creditDateRange,
    partyId,
    currency,
    productId,
    undeliveredProductId,
    categoryId,
    taxPct,
    searchText = '',
  } = filter;
  const lineOrderIds = database.selectFrom('orderLines').select('orderId');
  let query = database.selectFrom('orders');
  if (kind) query = query.where('orders.kind', '=', kind);
  // The status index reaches its date column only through its kind column.
  else if (statuses) query = query.where('orders.kind', 'in', ['sale', 'purchase']);
  // A party or a product selects fewer orders than a status, whose index the unary plus rules out.
  if (statuses)
    query = query.where(partyId || productId ? sql`+orders.status` : 'orders.status', 'in', statuses);
  if (dateRange)
    query = query.where('orders.date', '>=', dateRange.from).where('orders.date', '<=', dateRange.to);
  if (creditDateRange) {
    let creditedOrderIds = database
      .selectFrom('creditNotes')
      .select('orderId')
      .where('date', '>=', creditDateRange.from)
      .where('date', '<=', creditDateRange.to);
    if (kind) creditedOrderIds = creditedOrderIds.where('kind', '=', kind);
    query = query.where('orders.id', 'in', creditedOrderIds);
  }
  if (partyId) query = query.where('orders.partyId', '=', partyId);
  if (currency) query = query.where('orders.currency', '=', currency);
  if (productId) query = query.where('orders.id', 'in', lineOrderIds.where('productId', '=', productId));
  if (undeliveredProductId) {
    const orderIds = lineOrderIds.where('productId', '=', undeliveredProductId);
    query = query.where('orders.id', 'in', orderIds.whereRef('deliveredQty', '<', 'baseQty'));
  }
  if (categoryId !== undefined) {
    const productIds = database.selectFrom('products').select('id').where('categoryId', 'is', categoryId);
    query = query.where('orders.id', 'in', lineOrderIds.where('productId', 'in', productIds));
  }
  if (taxPct !== undefined) {
    query = query.where((builder) =>
      builder.exists(
        builder
          .selectFrom('orderLines')
          .select('orderId')
          .whereRef('orderId', '=', 'orders.id')
          .where('taxPct', '=', taxPct),
      ),
    );
  }
  for (const term of splitSearchTerms(searchText)) {
    const partyIds = database
      .selectFrom('parties')
      .select('id')
      .where(containsTerm('parties.searchKey', term));
    query = query.where((builder) =>
      builder.or([containsTerm('orders.searchKey', term), builder('orders.partyId', 'in', partyIds)]),
    );
  }
  return query;
}

/** Ends the date range at the cursor. SQLite seeks by only one upper bound, and could pick the looser one. */
function narrowDateRange(filter: OrderFilter, { cursor }: PageRequest): OrderFilter {
  if (!filter.dateRange || !cursor) return filter;
  return { ...filter, dateRange: { ...filter.dateRange, to: cursor[0] as CalendarDate } };
}

/** Plain SQL, because each order command reads a summary, and building this query costs more than running it. */
async function listSummaries(database: Database, clauses: RawBuilder<unknown>): Promise<OrderSummary[]> {
  const { rows } = await sql<OrderSummary>`
    select orders.*, unpaidAmount, dueDate, isPartPaid,
      (select name from parties where parties.id = orders.partyId) as partyName,
      status = 'confirmed' and exists (select 1 from deliveries where orderId = orders.id) as isPartlyDelivered
    from orders left join openItems on openItems.orderId = orders.id
    ${clauses}`.execute(database);
  return rows;
}
