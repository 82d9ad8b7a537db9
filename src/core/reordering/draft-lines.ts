import { QUANTITY_SCALE, type Quantity, groupBy, indexBy, sumBy, toDecimalText } from '../lib';
import {
  type Draft,
  MAX_ORDER_LINE_COUNT,
  type OrderLineInput,
  createOrderLineInput,
  getDraftPrice,
  getLineBaseQuantity,
} from '../orders';
import { type Product, getPack } from '../products';
import type { ReorderLine } from './model';

export type SuggestedLine = OrderLineInput & Pick<ReorderLine, 'supplierId' | 'baseQty'>;

interface MergeResult {
  draftLines: OrderLineInput[];
  /** The suggested lines to compare with next time: all but those for which the order had no room. */
  trackedLines: SuggestedLine[];
}

export function createSuggestedLine(
  draft: Draft,
  { supplierId, baseQty, isBoughtInPacks }: ReorderLine,
  product: Product,
): SuggestedLine {
  const pack = isBoughtInPacks ? getPack(product) : null;
  return {
    ...createOrderLineInput(product, draft.kind),
    pack,
    qty: pack ? String(baseQty / pack.size) : toDecimalText(baseQty, QUANTITY_SCALE),
    unitPrice: getDraftPrice(draft, product, pack),
    supplierId,
    baseQty,
  };
}

/**
 * A three-way merge. A line that still has its quantity from `previousQuantities` follows the suggestion.
 * Whatever the trader has added, changed or removed stays that way.
 */
export function mergeSuggestedLines(
  currentLines: readonly OrderLineInput[],
  previousQuantities: ReadonlyMap<string, Quantity>,
  suggestedLines: readonly SuggestedLine[],
): MergeResult {
  const currentByProduct = groupBy(currentLines, (line) => line.productId);
  const suggestedByProduct = indexBy(suggestedLines, (line) => line.productId);

  function isEdited(productId: string): boolean {
    const lines = currentByProduct.get(productId) ?? [];
    return lines.length !== 1 || sumBy(lines, getLineBaseQuantity) !== previousQuantities.get(productId);
  }

  function isKnown({ productId }: SuggestedLine): boolean {
    return currentByProduct.has(productId) || previousQuantities.has(productId);
  }

  const keptLines = currentLines.flatMap((line) => {
    const suggested = suggestedByProduct.get(line.productId);
    if (isEdited(line.productId)) return [line];
    if (!suggested) return [];
    return [suggested.pack?.size === line.pack?.size ? { ...line, qty: suggested.qty } : suggested];
  });
  const addedLines = suggestedLines
    .filter((line) => !isKnown(line))
    .slice(0, MAX_ORDER_LINE_COUNT - keptLines.length);
  const knownLines = suggestedLines
    .filter(isKnown)
    .map((line) =>
      isEdited(line.productId)
        ? { ...line, baseQty: previousQuantities.get(line.productId) ?? line.baseQty }
        : line,
    );
  return { draftLines: [...keptLines, ...addedLines], trackedLines: [...knownLines, ...addedLines] };
}
