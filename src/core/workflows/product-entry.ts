import { z } from 'zod';
import type { CommandContext } from '../database';
import { createOptionalField, parseInput, parseQuantity } from '../lib';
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
  const { openingStock: qty } = parseInput(productEntrySchema, input);
  const productId = await saveProduct(context, input);
  await valueUncostedStock(context, [productId]);
  if (qty)
    await postMovements(context, [{ productId, type: 'input', qty, note: openingNote, source: 'manual' }]);
  return productId;
}
