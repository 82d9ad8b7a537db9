import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../database';
import type { Quantity } from '../lib';
import { filterOrders } from '../orders';
import { type OrderSum, type StatisticsScope, toOrderFilter } from './model';
import { filterOrderLines, selectLineSum, selectOrderSum } from './queries';

export interface PartySum extends OrderSum {
  id: string;
  name: string;
  company: string | null;
}

export interface ProductSum extends OrderSum {
  id: string;
  name: string;
  sku: string;
  unit: string;
  qty: Quantity;
}

/** `id` and `name` are null for the products without a category. */
export interface CategorySum extends OrderSum {
  id: string | null;
  name: string | null;
}

/** Ranks customers or suppliers by amount. */
export function sumByParty(
  database: Database,
  scope: StatisticsScope,
  rowLimit?: number,
): Promise<PartySum[]> {
  const sums = filterOrders(database, toOrderFilter(scope))
    .select(['partyId', ...selectOrderSum(scope)])
    .$call((query) => rankGroups(query, 'partyId', rowLimit));
  return database
    .selectFrom(sums.as('sums'))
    .innerJoin('parties', 'parties.id', 'sums.partyId')
    .select(['id', 'name', 'company', 'orderCount', 'amount'])
    .orderBy('amount', 'desc')
    .orderBy('id')
    .execute();
}

/** Ranks products by amount. */
export function sumByProduct(
  database: Database,
  scope: StatisticsScope,
  rowLimit?: number,
): Promise<ProductSum[]> {
  const sums = filterOrderLines(database, scope)
    .select(({ fn }) => ['productId', fn.sum<Quantity>('qty').as('qty'), ...selectLineSum(scope)])
    .$call((query) => rankGroups(query, 'productId', rowLimit));
  return database
    .selectFrom(sums.as('sums'))
    .innerJoin('products', 'products.id', 'sums.productId')
    .select(['id', 'name', 'sku', 'unit', 'qty', 'orderCount', 'amount'])
    .orderBy('amount', 'desc')
    .orderBy('id')
    .execute();
}

/** Ranks categories by amount. A line counts under its product's current category. */
export function sumByCategory(
  database: Database,
  scope: StatisticsScope,
  rowLimit?: number,
): Promise<CategorySum[]> {
  const sums = filterOrderLines(database, scope)
    .innerJoin('products', 'products.id', 'orderLines.productId')
    .select(['categoryId', ...selectLineSum(scope)])
    .$call((query) => rankGroups(query, 'categoryId', rowLimit));
  return database
    .selectFrom(sums.as('sums'))
    .leftJoin('categories', 'categories.id', 'sums.categoryId')
    .select(['id', 'name', 'orderCount', 'amount'])
    .orderBy('amount', 'desc')
    .orderBy('id')
    .execute();
}

/** Limits the groups before their names are joined. SQLite reads a negative limit as none. */
function rankGroups<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  column: keyof Row & string,
  rowLimit = -1,
): SelectQueryBuilder<Schema, Table, Row> {
  return query
    .groupBy(sql.ref(column))
    .orderBy(sql.ref('amount'), 'desc')
    .orderBy(sql.ref(column))
    .limit(sql.lit(rowLimit));
}
