import {
  AppError,
  ONE_UNIT,
  QUANTITY_SCALE,
  type Quantity,
  isAppError,
  parseQuantity,
  toDecimal,
  toDecimalText,
} from '../lib';
import { type LineQuantity, getOpenQuantity, listLineQuantities } from '../orders';
import type { FulfilmentAction, FulfilmentLine, QuantityTexts } from './model';

/** Returns the most that `action` can still take from `line`. */
export function getAvailableQuantity(line: FulfilmentLine, action: FulfilmentAction): Quantity {
  return action === 'delivery' ? getOpenQuantity(line) : line.deliveredQty - line.returnedQty;
}

export function toAvailableQuantityTexts(
  lines: readonly FulfilmentLine[],
  action: FulfilmentAction,
): QuantityTexts {
  return Object.fromEntries(
    lines.map((line) => [line.id, toDecimalText(getAvailableQuantity(line, action), QUANTITY_SCALE)]),
  );
}

/** Returns the non-zero quantities in the order of `lines`, and throws the first error. */
export function parseLineQuantities(
  lines: readonly FulfilmentLine[],
  action: FulfilmentAction,
  texts: QuantityTexts,
): LineQuantity<FulfilmentLine>[] {
  const lineIds = new Set(lines.map((line) => line.id));
  if (Object.keys(texts).some((lineId) => !lineIds.has(lineId))) throw new AppError('notFound', {});
  const quantities = listLineQuantities(lines, (line) => parseLineQuantity(line, action, texts[line.id]));
  if (quantities.length === 0) throw new AppError('quantitiesEmpty', {});
  return quantities;
}

/** Reads text that is being typed. With an `error`, the quantity is 0. */
export function readLineQuantity(
  line: FulfilmentLine,
  action: FulfilmentAction,
  text?: string,
): { qty: Quantity; error?: AppError } {
  try {
    return { qty: parseLineQuantity(line, action, text) };
  } catch (error) {
    if (!isAppError(error)) throw error;
    return { qty: 0, error };
  }
}

/** Adds `stepCount` units to `text`, or packs where the line is in packs, within what is available. */
export function stepLineQuantity(
  line: FulfilmentLine,
  action: FulfilmentAction,
  text: string,
  stepCount: number,
): string {
  const availableQty = getAvailableQuantity(line, action);
  const { qty, error } = readLineQuantity(line, action, text);
  const nextQty = isAppError(error, `${action}TooLarge`)
    ? availableQty
    : qty + stepCount * (line.packSize ?? ONE_UNIT);
  return toDecimalText(Math.max(0, Math.min(nextQty, availableQty)), QUANTITY_SCALE);
}

function parseLineQuantity(line: FulfilmentLine, action: FulfilmentAction, text = ''): Quantity {
  const qty = parseQuantity(text.trim() || '0');
  const availableQty = getAvailableQuantity(line, action);
  if (qty <= availableQty) return qty;
  throw new AppError(`${action}TooLarge`, {
    productName: line.productName,
    maxQuantity: toDecimal(availableQty, QUANTITY_SCALE).toNumber(),
    unit: line.unit,
  });
}
