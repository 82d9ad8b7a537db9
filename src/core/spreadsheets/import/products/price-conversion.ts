import { type AppError, PRICE_SCALE, isAppError, toDecimalText } from '../../../lib';
import { convertListPrice, productSchema } from '../../../products';
import { type PriceField, isStoredWithTax } from '../columns/tax-modes';
import type { FieldTexts } from '../model';
import type { ProductState } from './stored-products';

/**
 * Converts `fields` of `file` from the other tax mode, at the row's tax rate or else that of `stored`.
 * An invalid value is left for the schema to reject.
 */
export function convertFilePrices(
  file: FieldTexts,
  stored: FieldTexts,
  fields: readonly PriceField[],
  { currency, hasTaxInclusivePrices }: ProductState,
): FieldTexts | AppError {
  if (fields.length === 0) return file;
  const taxPct = productSchema.shape.taxPct.safeParse(file.taxPct || stored.taxPct).data;
  const values = { ...file };
  for (const field of fields) {
    const price = productSchema.shape[field].safeParse(file[field]).data;
    if (!price || !taxPct) continue;
    try {
      const convertedPrice = convertListPrice(
        price,
        taxPct,
        isStoredWithTax(field, hasTaxInclusivePrices),
        currency,
      );
      values[field] = toDecimalText(convertedPrice, PRICE_SCALE);
    } catch (error) {
      if (!isAppError(error)) throw error;
      return error.withField(field);
    }
  }
  return values;
}
