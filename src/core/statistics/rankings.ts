import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../database';
import type { Amount, Quantity } from '../lib';
import type { OrderSum, PartyGroup, ProductGroup, StatisticsScope } from './model';
import { selectLineAmount, selectLineSum, selectOrderSum } from './queries';
import { type SourceScope, filterDocuments, filterOrderLines, sumWithCredits } from './sources';

export type PartySum = PartyGroup & OrderSum;

export type ProductSum = ProductGroup & OrderSum;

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
  function sumGroups(source: SourceScope): Promise<PartySum[]> {
    const sums = filterDocuments(database, source)
      .select(['partyId', ...selectOrderSum(scope)])
      .$call((query) => rankGroups(query, 'partyId', source.rowLimit));
    return database
      .selectFrom(sums.as('sums'))
      .innerJoin('parties', 'parties.id', 'sums.partyId')
      .select(['id', 'name', 'company', 'orderCount', 'amount'])
      .orderBy('amount', 'desc')
      .orderBy('id')
      .execute();
  }
  return sumWithCredits({ ...scope, rowLimit }, { key: 'id', sumGroups });
}

/** Ranks products by amount. */
export function sumByProduct(
  database: Database,
  scope: StatisticsScope,
  rowLimit?: number,
): Promise<ProductSum[]> {
  function sumGroups(source: SourceScope): Promise<ProductSum[]> {
    const sums = filterOrderLines(database, source)
      .select(({ fn }) => ['productId', fn.sum<Quantity>('baseQty').as('qty'), ...selectLineSum(scope)])
      .$call((query) => rankGroups(query, 'productId', source.rowLimit));
    return database
      .selectFrom(sums.as('sums'))
      .innerJoin('products', 'products.id', 'sums.productId')
      .select(['id', 'name', 'sku', 'unit', 'qty', 'orderCount', 'amount'])
      .orderBy('amount', 'desc')
      .orderBy('id')
      .execute();
  }
  return sumWithCredits({ ...scope, rowLimit }, { key: 'id', emptyFigures: { qty: 0 }, sumGroups });
}

/** Ranks categories by amount. A line counts under its product's current category. */
export function sumByCategory(
  database: Database,
  scope: StatisticsScope,
  rowLimit?: number,
): Promise<CategorySum[]> {
  function sumGroups(source: SourceScope): Promise<CategorySum[]> {
    // Grouping by product first looks up a category once for each product instead of once for each line.
    const productSums = filterOrderLines(database, source)
      .select(['productId', sql`group_concat(orders.rowid)`.as('orderRowIds'), selectLineAmount(scope)])
      .groupBy('productId');
    const sums = database
      .selectFrom(productSums.as('productSums'))
      .crossJoin('products')
      .whereRef('products.id', '=', 'productId')
      .select([
        'categoryId',
        sql`'[' || group_concat(orderRowIds) || ']'`.as('orderRowIdsJson'),
        sql<Amount>`sum(amount)`.as('amount'),
      ])
      .$call((query) => rankGroups(query, 'categoryId', source.rowLimit));
    return database
      .selectFrom(sums.as('sums'))
      .leftJoin('categories', 'categories.id', 'sums.categoryId')
      .select([
        'id',
        'name',
        sql<number>`(select count(distinct value) from json_each(orderRowIdsJson))`.as('orderCount'),
        'amount',
      ])
      .orderBy('amount', 'desc')
      .orderBy('id')
      .execute();
  }
  return sumWithCredits({ ...scope, rowLimit }, { key: 'id', sumGroups });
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
