import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { type Database, type Page, type PageRequest, type Tables, selectPage } from '../database';
import type { Instant, Quantity } from '../lib';
import { type ProductFilter, countProducts, filterProducts } from '../products';
import type { CountItem, CountStatus, StockCount, StockCountSummary } from './model';

export interface CountItemFilter {
  searchText?: string;
  status?: CountStatus;
  /** Products entered after this instant match any `status`, so that a row stays while it is typed in. */
  keepEnteredAfter?: Instant;
}

const RECENT_SCAN_COUNT = 30;
const DIFFERENCE_QTY = sql<Quantity>`coalesce(countedQty - expectedQty, 0)`;

const ITEM_COLUMNS = [
  'id',
  'name',
  'sku',
  'unit',
  'stockQty',
  'searchKey',
  'countedQty',
  'scanNumber',
  sql<Quantity>`iif(countedQty is null, stockQty, expectedQty)`.as('expectedQty'),
  DIFFERENCE_QTY.as('differenceQty'),
] as const;

const STATUS_CONDITIONS = {
  uncounted: sql<SqlBool>`countedQty is null`,
  counted: sql<SqlBool>`countedQty is not null`,
  different: sql<SqlBool>`countedQty <> stockCountLines.expectedQty`,
};

export function findStockCount(database: Database): Promise<StockCount | undefined> {
  return database
    .selectFrom('stockCounts')
    .leftJoin('categories', 'categories.id', 'stockCounts.categoryId')
    .selectAll('stockCounts')
    .select('categories.name as categoryName')
    .executeTakeFirst();
}

/** Returns null while no count is in progress. */
export async function findStockCountSummary(database: Database): Promise<StockCountSummary | null> {
  const stockCount = await findStockCount(database);
  if (!stockCount) return null;
  const lineCounts = await filterLines(database, stockCount)
    .select(({ fn }) => [
      fn.count<number>('countedQty').as('countedCount'),
      fn.countAll<number>().filterWhere(STATUS_CONDITIONS.different).as('differenceCount'),
    ])
    .executeTakeFirstOrThrow();
  return { ...stockCount, ...lineCounts, productCount: await countProducts(database, getScope(stockCount)) };
}

/** Lists the products that the count covers, by name. */
export async function listCountItems(
  database: Database,
  { searchText, status, keepEnteredAfter }: CountItemFilter,
  page?: PageRequest,
): Promise<Page<CountItem>> {
  let query = filterProducts(database, { ...getScope(await findStockCount(database)), searchText })
    .leftJoin('stockCountLines', 'productId', 'products.id')
    .select(ITEM_COLUMNS);
  if (status)
    query = query.where(
      sql<SqlBool>`(${STATUS_CONDITIONS[status]} or enteredAt > ${keepEnteredAfter ?? null})`,
    );
  return selectPage(query, { table: 'products', columns: ['searchKey', 'id'], direction: 'asc' }, page);
}

/** Lists the products that were scanned last, newest first. */
export async function listRecentScans(database: Database): Promise<CountItem[]> {
  const products = filterProducts(database, getScope(await findStockCount(database))).selectAll();
  // CROSS JOIN makes SQLite start from the index of scans, not from all products.
  return database
    .selectFrom('stockCountLines')
    .crossJoin(products.as('products'))
    .select(ITEM_COLUMNS)
    .whereRef('products.id', '=', 'productId')
    .where('scanNumber', 'is not', null)
    .orderBy('scanNumber', 'desc')
    .limit(sql.lit(RECENT_SCAN_COUNT))
    .execute();
}

export function listCountDifferences(
  database: Database,
  stockCount: StockCount,
): Promise<{ productId: string; differenceQty: Quantity }[]> {
  return filterLines(database, stockCount)
    .select(['productId', DIFFERENCE_QTY.as('differenceQty')])
    .where(STATUS_CONDITIONS.different)
    .execute();
}

function getScope(stockCount: StockCount | undefined): ProductFilter {
  return { categoryId: stockCount?.categoryId ?? undefined };
}

/** Leaves out the lines of products that were archived, or left the category, after they were counted. */
function filterLines(
  database: Database,
  { categoryId }: StockCount,
): SelectQueryBuilder<Tables, 'stockCountLines', object> {
  const lines = database.selectFrom('stockCountLines');
  // Each branch reads the smaller set of products.
  return categoryId
    ? lines.where('productId', 'in', filterProducts(database, { categoryId }).select('id'))
    : lines.where('productId', 'not in', filterProducts(database, { isArchived: true }).select('id'));
}
