import type { z } from 'zod';
import type { CommandContext } from '../database';
import {
  ONE_UNIT,
  PRICE_SCALE,
  type Price,
  type Quantity,
  createOptionalField,
  parseInput,
  parseQuantity,
  prorateInteger,
  toDecimalText,
} from '../lib';
import { productSchema, saveProduct } from '../products';
import { postMovements, valueUncostedStock } from '../stock';

export const productEntrySchema = productSchema.safeExtend({
  openingStock: createOptionalField(parseQuantity),
});

export type ProductEntryInput = z.input<typeof productEntrySchema>;

/**
 * Saves the product, values its stock where that had no cost, and records `input.openingStock` as a manual input
 * with `openingNote`. Returns the product's ID.
 */
export async function saveProductEntry(
  context: CommandContext,
  input: ProductEntryInput,
  openingNote: string,
): Promise<string> {
  const { openingStock: qty, packSize, ...prices } = parseInput(productEntrySchema, input);
  const productId = await saveProduct(context, {
    ...input,
    salePrice: resolveUnitPrice(prices.salePrice, prices.packSalePrice, packSize),
    purchasePrice: resolveUnitPrice(prices.purchasePrice, prices.packPurchasePrice, packSize),
  });
  await valueUncostedStock(context, [productId]);
  if (qty)
    await postMovements(context, [{ productId, type: 'input', qty, note: openingNote, source: 'manual' }]);
  return productId;
}

/** A unit without a price takes its share of `packPrice`, so that it is neither sold nor costed at 0. */
function resolveUnitPrice(unitPrice: Price, packPrice: Price | null, packSize: Quantity | null): string {
  const price =
    !unitPrice && packPrice && packSize ? prorateInteger(packPrice, ONE_UNIT, packSize) : unitPrice;
  return toDecimalText(price, PRICE_SCALE);
}
