import { z } from 'zod';
import { attachmentField } from '../attachments';
import type { TableRow } from '../database';
import {
  AppError,
  type NoParameters,
  PERCENT_SCALE,
  PRICE_SCALE,
  QUANTITY_SCALE,
  addErrorIssue,
  createOptionalField,
  createRequiredField,
  parsePercent,
  parsePrice,
  parseQuantity,
  parseText,
  toDecimalText,
} from '../lib';
import { parseBarcode } from './barcodes';
import { packSchema, toPackInput, validatePack } from './packs';

declare module '../lib/errors' {
  interface ErrorParameters {
    skuTaken: { name: string };
    barcodeTaken: { name: string };
    packBarcodeSameAsProduct: NoParameters;
    minStockAboveMax: NoParameters;
    productHasOrders: { name: string };
  }
}

export type Product = TableRow<'products'> & { categoryName: string | null };

export const productSchema = z
  .object({
    id: z.string().optional(),
    name: createRequiredField(parseText),
    /** Generated where empty. */
    sku: createOptionalField(parseText),
    barcode: createOptionalField(parseBarcode),
    categoryId: z.string().nullable(),
    unit: createOptionalField(parseText).transform((unit) => unit ?? ''),
    purchasePrice: createOptionalField(parsePrice).transform((price) => price ?? 0),
    salePrice: createOptionalField(parsePrice).transform((price) => price ?? 0),
    /** The default tax rate where empty. */
    taxPct: createOptionalField(parsePercent),
    minStock: createOptionalField(parseQuantity),
    maxStock: createOptionalField(parseQuantity),
    /** Keeps its stored value where omitted. */
    preferredSupplierId: z.string().nullable().exactOptional(),
    ...packSchema.shape,
    photo: attachmentField,
    datasheet: attachmentField,
  })
  .superRefine(validatePack)
  .superRefine(({ minStock, maxStock }, context) => {
    if (minStock !== null && maxStock !== null && minStock > maxStock) {
      addErrorIssue(context, new AppError('minStockAboveMax', {}, 'minStock'));
    }
  });

export type ProductInput = z.input<typeof productSchema>;
export type ProductValues = z.output<typeof productSchema>;

/** Returns the form values of a stored product, or of a new one where only some fields are known. */
export function toProductInput(product: Partial<Product>): ProductInput {
  return {
    id: product.id,
    name: product.name ?? '',
    sku: product.sku ?? '',
    barcode: product.barcode ?? '',
    categoryId: product.categoryId ?? null,
    unit: product.unit ?? '',
    purchasePrice: toDecimalText(product.purchasePrice ?? null, PRICE_SCALE),
    salePrice: toDecimalText(product.salePrice ?? null, PRICE_SCALE),
    taxPct: toDecimalText(product.taxPct ?? null, PERCENT_SCALE),
    minStock: toDecimalText(product.minStock ?? null, QUANTITY_SCALE),
    maxStock: toDecimalText(product.maxStock ?? null, QUANTITY_SCALE),
    preferredSupplierId: product.preferredSupplierId ?? null,
    ...toPackInput(product),
    photo: product.photoId ?? null,
    datasheet: product.datasheetId ?? null,
  };
}
