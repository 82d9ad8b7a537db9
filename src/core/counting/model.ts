import { z } from 'zod';
import type { TableRow } from '../database';
import { type NoParameters, type Quantity, createOptionalField, parseQuantity } from '../lib';
import type { Product } from '../products';

declare module '../lib/errors' {
  interface ErrorParameters {
    stockCountInProgress: NoParameters;
    productOutsideStockCount: { name: string; categoryName: string };
    archivedProductNotCountable: { name: string };
  }
}

export type CountStatus = 'uncounted' | 'counted' | 'different';

export interface StockCount extends TableRow<'stockCounts'> {
  categoryName: string | null;
}

export interface StockCountSummary extends StockCount {
  productCount: number;
  countedCount: number;
  differenceCount: number;
}

/** A product with its line. `countedQty` is null while it is uncounted. */
export interface CountItem extends Pick<Product, 'id' | 'name' | 'sku' | 'unit' | 'stockQty' | 'searchKey'> {
  countedQty: Quantity | null;
  /** The stock when the product was counted, and its current stock until then. */
  expectedQty: Quantity;
  /** What applying the count adds to the stock. */
  differenceQty: Quantity;
  scanNumber: number | null;
}

/** An empty `countedQty` makes the product uncounted; 0 is a count. */
export const countEntrySchema = z.object({
  productId: z.string(),
  countedQty: createOptionalField(parseQuantity),
});

export type CountEntryInput = z.input<typeof countEntrySchema>;
