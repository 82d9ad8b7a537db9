import type { Quantity } from '../lib';
import type { Product } from '../products';
import type { OpenQuantities } from './open-quantities';

export const LOW_PRODUCT_COLUMNS = [
  'id',
  'name',
  'unit',
  'stockQty',
  'minStock',
  'maxStock',
  'packSize',
] as const;

export interface LowProduct extends Pick<Product, (typeof LOW_PRODUCT_COLUMNS)[number]>, OpenQuantities {
  /** The preferred supplier, or else the last one bought from. */
  supplierId: string | null;
  supplierName: string | null;
  /** False where the last purchase was in base units and the pack has no purchase price of its own. */
  isBoughtInPacks: boolean;
}

export interface ReorderLine extends LowProduct {
  /** The quantity to order, in base units. */
  baseQty: Quantity;
}

/** One purchase order to make. */
export interface ReorderSuggestion extends Pick<LowProduct, 'supplierId' | 'supplierName'> {
  /** The draft that was made from this suggestion, until it is confirmed, cancelled or deleted. */
  draftId: string | null;
  /** By product name. There can be more than one order holds. */
  lines: ReorderLine[];
}

export interface ReorderPlan {
  /** By supplier name, with the products that have no supplier last. */
  suggestions: ReorderSuggestion[];
  /** The low products whose quantity to order is 0. */
  skippedProducts: LowProduct[];
}

/** Returns the base units that bring `product` to its maximum, or else to twice its minimum, rounded up to whole packs. */
export function calculateReorderQuantity(product: LowProduct): Quantity {
  const { stockQty, minStock, maxStock, committedQty, incomingQty, packSize, isBoughtInPacks } = product;
  const targetQty = maxStock ?? 2 * (minStock ?? 0);
  const missingQty = Math.max(0, targetQty - (stockQty - committedQty + incomingQty));
  return isBoughtInPacks && packSize ? Math.ceil(missingQty / packSize) * packSize : missingQty;
}
