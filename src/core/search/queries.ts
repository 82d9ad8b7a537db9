import type { Database, Page } from '../database';
import { splitSearchTerms } from '../lib';
import { type OrderSummary, listOrders } from '../orders';
import { type Party, listParties } from '../parties';
import { type Product, findProductByBarcode, listProducts } from '../products';

export const SEARCH_GROUP_SIZE = 4;

export interface SearchGroup<Row> {
  rows: Row[];
  /** Set where the entity's list, filtered by the same text, has further rows. */
  hasMore: boolean;
}

export interface SearchResults {
  products: SearchGroup<Product>;
  parties: SearchGroup<Party>;
  orders: SearchGroup<OrderSummary>;
}

/**
 * Returns the first matches of each list, or null where `searchText` is blank. Each list scans an index that holds
 * its search key in display order, reads only the matching rows from the table, and stops when its group is full.
 */
export async function searchEntities(database: Database, searchText: string): Promise<SearchResults | null> {
  if (splitSearchTerms(searchText).length === 0) return null;
  const page = { pageSize: SEARCH_GROUP_SIZE };
  const products = toSearchGroup(await listProducts(database, { searchText }, page));
  // The lookup also finds a GTIN that is stored with other zero padding.
  const barcodeProduct = await findProductByBarcode(database, searchText);
  if (barcodeProduct && !barcodeProduct.isArchived)
    products.rows = [barcodeProduct, ...products.rows.filter(({ id }) => id !== barcodeProduct.id)];
  return {
    products,
    parties: toSearchGroup(await listParties(database, { searchText }, page)),
    orders: toSearchGroup(await listOrders(database, { searchText }, page)),
  };
}

function toSearchGroup<Row>({ rows, nextCursor }: Page<Row>): SearchGroup<Row> {
  return { rows, hasMore: nextCursor !== null };
}
