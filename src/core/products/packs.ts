import { z } from 'zod';
import type { TableRow } from '../database';
import {
  AppError,
  type Formatters,
  PRICE_SCALE,
  QUANTITY_SCALE,
  type Quantity,
  addErrorIssue,
  createOptionalField,
  parsePositiveQuantity,
  parsePrice,
  parseText,
  toDecimalText,
  isolateText,
} from '../lib';
import { createBarcodeKey, parseBarcode } from './barcodes';

export interface Pack {
  name: string;
  /** The base units in one pack. */
  size: Quantity;
}

/** A product that was picked or scanned. `pack` is set where its pack's barcode was scanned. */
export interface ProductChoice {
  productId: string;
  pack: Pack | null;
}

export const packSchema = z.object({
  packName: createOptionalField(parseText),
  packSize: createOptionalField(parsePositiveQuantity),
  packSalePrice: createOptionalField(parsePrice),
  packPurchasePrice: createOptionalField(parsePrice),
  packBarcode: createOptionalField(parseBarcode),
});

export type PackInput = z.input<typeof packSchema>;
export type PackValues = z.output<typeof packSchema>;

/** Returns the pack of a product or of an order line. */
export function getPack({ packName, packSize }: Pick<PackValues, 'packName' | 'packSize'>): Pack | null {
  return packName === null || packSize === null ? null : { name: packName, size: packSize };
}

/** Returns the product's pack where `barcode` is the pack's. */
export function findPackByBarcode(product: TableRow<'products'>, barcode: string): Pack | null {
  return product.packBarcodeKey === createBarcodeKey(barcode) ? getPack(product) : null;
}

/** Returns text such as `Case (24 pcs)`. */
export function formatPack(
  { name, size }: Pack,
  unit: string,
  { direction, formatQuantity }: Formatters,
): string {
  return `${isolateText(name, direction)} (${formatQuantity(size, unit)})`;
}

export function toPackValues(product: Partial<PackValues> = {}): PackValues {
  const {
    packName = null,
    packSize = null,
    packSalePrice = null,
    packPurchasePrice = null,
    packBarcode = null,
  } = product;
  return { packName, packSize, packSalePrice, packPurchasePrice, packBarcode };
}

export function toPackInput(product: Partial<PackValues> = {}): PackInput {
  return {
    packName: product.packName ?? '',
    packSize: toDecimalText(product.packSize ?? null, QUANTITY_SCALE),
    packSalePrice: toDecimalText(product.packSalePrice ?? null, PRICE_SCALE),
    packPurchasePrice: toDecimalText(product.packPurchasePrice ?? null, PRICE_SCALE),
    packBarcode: product.packBarcode ?? '',
  };
}

/** Requires the name and the size once any field of the pack is set. */
export function validatePack(values: PackValues, context: z.RefinementCtx): void {
  if (Object.values(toPackValues(values)).every((value) => value === null)) return;
  for (const field of ['packName', 'packSize'] as const)
    if (values[field] === null) addErrorIssue(context, new AppError('required', {}, field));
}
