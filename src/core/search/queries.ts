import type { Database, Page } from '../database';
import { splitSearchTerms } from '../lib';
import { type OrderSummary, listOrders } from '../orders';
import { type Party, listParties } from '../parties';
import { type Product, findProductByBarcode, listProducts } from '../products';

export const SEARCH_GROUP_SIZE = 4;

const GROUP_PAGE = { pageSize: SEARCH_GROUP_SIZE };

export interface SearchGroup<Row> {
  rows: Row[];
  /** Set where the entity's list, filtered by the same text, has further rows. */
  hasMore: boolean;
}

export interface RecordMatches {
  products: SearchGroup<Product>;
  parties: SearchGroup<Party>;
}

/**
 * Returns the first matching products and parties, or null where `searchText` is blank. Each list scans an index that
 * holds its search key in display order, reads only the matching rows from the table, and stops when its group is full.
 */
export async function searchRecords(database: Database, searchText: string): Promise<RecordMatches | null> {
  if (splitSearchTerms(searchText).length === 0) return null;
  const products = toSearchGroup(await listProducts(database, { searchText }, GROUP_PAGE));
  // The lookup also finds a GTIN that is stored with other zero padding.
  const barcodeProduct = await findProductByBarcode(database, searchText);
  if (barcodeProduct && !barcodeProduct.isArchived)
    products.rows = [barcodeProduct, ...products.rows.filter(({ id }) => id !== barcodeProduct.id)];
  return { products, parties: toSearchGroup(await listParties(database, { searchText }, GROUP_PAGE)) };
}

/** Like `searchRecords`, and separate because its scan grows with the history and would delay the other matches. */
export async function searchOrders(
  database: Database,
  searchText: string,
): Promise<SearchGroup<OrderSummary> | null> {
  if (splitSearchTerms(searchText).length === 0) return null;
  return toSearchGroup(await listOrders(database, { searchText }, GROUP_PAGE));
}

function toSearchGroup<Row>({ rows, nextCursor }: Page<Row>): SearchGroup<Row> {
  return { rows, hasMore: nextCursor !== null };
}
