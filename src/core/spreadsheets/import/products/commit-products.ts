import type { CommandContext } from '../../../database';
import {
  type ProgressReporter,
  QUANTITY_SCALE,
  type Quantity,
  createCaseKey,
  indexBy,
  parseDecimal,
} from '../../../lib';
import { type ProductWrite, insertCategories, writeProducts } from '../../../products';
import { type NewMovement, postMovements, splitSignedQuantity, valueUncostedStock } from '../../../stock';
import type { PlannedRow } from '../planning/model';
import type { ProductPlan } from './plan-products';

/** Returns the signed quantity of the movement that `row` records. */
export function getStockDifference({ record, changes: { stockQty } }: PlannedRow): Quantity {
  if (stockQty === undefined) return 0;
  return (
    parseDecimal(stockQty, QUANTITY_SCALE) - parseDecimal(record?.values.stockQty ?? '0', QUANTITY_SCALE)
  );
}

/** `fileSkus` includes those of skipped rows, which must not match a generated SKU once they are corrected. */
export async function commitProducts(
  context: CommandContext,
  { rows, state, newCategoryNames }: ProductPlan,
  fileSkus: readonly string[],
  reportProgress: ProgressReporter,
): Promise<void> {
  const newCategories = newCategoryNames.map((name) => ({ id: context.generateId(), name }));
  await insertCategories(context, newCategories);
  const categories = indexBy([...state.categories, ...newCategories], ({ name }) => createCaseKey(name));
  const storedProducts = indexBy(state.products, ({ id }) => id);

  const products: ProductWrite[] = [];
  const barcodeReleases: ProductWrite[] = [];
  const repricedIds: string[] = [];
  const movements: NewMovement[] = [];
  for (const row of rows) {
    const { photo, datasheet, id = context.generateId(), ...values } = row.parsed;
    const stored = storedProducts.get(id);
    const product = {
      id,
      photoId: stored?.photoId ?? null,
      datasheetId: stored?.datasheetId ?? null,
      ...values,
      categoryId: categories.get(createCaseKey(row.values.category ?? ''))?.id ?? null,
    };
    products.push(product);
    if (stored?.barcode && row.changes.barcode !== undefined)
      barcodeReleases.push({ ...product, barcode: null });
    if (stored && row.changes.purchasePrice !== undefined) repricedIds.push(id);
    const difference = getStockDifference(row);
    if (difference !== 0)
      movements.push({ productId: id, source: 'import', ...splitSignedQuantity(difference) });
  }

  await reportProgress(0.2);
  // SQLite checks uniqueness row by row, so a barcode must be free before another product takes it.
  await writeProducts(context, barcodeReleases);
  await writeProducts(context, products, fileSkus);
  await reportProgress(0.6);
  await valueUncostedStock(context, repricedIds);
  await postMovements(context, movements, { allowNegativeStock: true });
}
