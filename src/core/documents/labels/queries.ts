import type { Database } from '../../database';
import { type ProductFilter, getProducts, listProducts } from '../../products';
import { type LabelProduct, MAX_LABEL_COUNT } from './model';

export type LabelSelection = { productId: string } | { filter: ProductFilter };

/** Lists the selected products by name. Returns null where they exceed `MAX_LABEL_COUNT`. */
export async function listLabelProducts(
  database: Database,
  selection: LabelSelection,
): Promise<LabelProduct[] | null> {
  if ('productId' in selection) return getProducts(database, [selection.productId]);
  const { rows, nextCursor } = await listProducts(database, selection.filter, { pageSize: MAX_LABEL_COUNT });
  return nextCursor ? null : rows;
}
