import { type SelectQueryBuilder, sql } from 'kysely';
import {
  type Database,
  type Page,
  type PageRequest,
  type Tables,
  countRows,
  matchesSearch,
  selectPage,
  selectValues,
} from '../database';
import { type Percent, indexBy, requireRow } from '../lib';
import { createBarcodeKey } from './barcodes';
import type { Product } from './model';

export interface ProductFilter {
  searchText?: string;
  categoryId?: string;
  hasAlert?: boolean;
  isArchived?: boolean;
}

export interface ProductUsage {
  orderLineCount: number;
  movementCount: number;
}

type ProductQuery<Row = object> = SelectQueryBuilder<Tables, 'products', Row>;

export function listProducts(
  database: Database,
  filter: ProductFilter,
  page?: PageRequest,
): Promise<Page<Product>> {
  const query = selectProductColumns(filterProducts(database, filter));
  return selectPage(query, { table: 'products', columns: ['searchKey', 'id'], direction: 'asc' }, page);
}

export function countProducts(database: Database, filter: ProductFilter): Promise<number> {
  return countRows(filterProducts(database, filter));
}

/** Counts the products, archived ones too, whose sale prices depend on the tax mode. */
export function countTaxedProducts(database: Database): Promise<number> {
  return countRows(database.selectFrom('products').where('taxPct', '>', 0));
}

/** Counts archived products too. */
export function countProductsAtTaxRate(database: Database, taxPct: Percent): Promise<number> {
  return countRows(database.selectFrom('products').where('taxPct', '=', taxPct));
}

export async function getProduct(database: Database, id: string): Promise<Product> {
  return requireRow(
    await selectProductColumns(database.selectFrom('products')).where('id', '=', id).executeTakeFirst(),
  );
}

export function getProducts(database: Database, ids: Iterable<string>): Promise<Product[]> {
  return selectProductColumns(database.selectFrom('products')).where('id', 'in', selectValues(ids)).execute();
}

export async function getProductsById(
  database: Database,
  ids: Iterable<string>,
): Promise<Map<string, Product>> {
  return indexBy(await getProducts(database, ids), (product) => product.id);
}

/** Matches a product's own barcode or its pack's. Also finds an archived product, which keeps both. */
export async function findProductByBarcode(database: Database, barcode: string): Promise<Product | null> {
  const key = createBarcodeKey(barcode);
  const product = await selectProductColumns(database.selectFrom('products'))
    .where((builder) => builder.or({ barcodeKey: key, packBarcodeKey: key }))
    .executeTakeFirst();
  return product ?? null;
}

export async function getProductUsage(database: Database, id: string): Promise<ProductUsage> {
  return {
    orderLineCount: await countRows(database.selectFrom('orderLines').where('productId', '=', id)),
    movementCount: await countRows(database.selectFrom('movements').where('productId', '=', id)),
  };
}

export function filterProducts(
  database: Database,
  { searchText, categoryId, hasAlert, isArchived = false }: ProductFilter,
): ProductQuery {
  let query = database
    .selectFrom('products')
    .where('isArchived', '=', isArchived)
    .where(matchesSearch('searchKey', searchText));
  if (categoryId) query = query.where('categoryId', '=', categoryId);
  if (hasAlert) query = query.where('alert', 'is not', null);
  return query;
}

function selectProductColumns(query: ProductQuery): ProductQuery<Product> {
  return query
    .selectAll()
    .select(
      sql<string | null>`(select name from categories where id = products.categoryId)`.as('categoryName'),
    );
}
