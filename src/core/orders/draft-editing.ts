import type { Database } from '../database';
import {
  AppError,
  ONE_UNIT,
  PERCENT_SCALE,
  PRICE_SCALE,
  QUANTITY_SCALE,
  type Quantity,
  requireRow,
  toDecimalText,
} from '../lib';
import { type Pack, type Product, convertPrice, getListPrice, getPack, getProductsById } from '../products';
import { type Settings, getSettings } from '../settings';
import type { LastPrice } from './last-price';
import {
  MAX_ORDER_LINE_COUNT,
  type OrderInput,
  type OrderLineInput,
  assertActionAllowed,
  createOrderLineInput,
  getCurrentPricing,
  orderLineSchema,
  toBaseQuantity,
  toOrderLineInput,
} from './model';
import { getOrder } from './queries';
import type { OrderPricing } from './totals';

export interface DraftLine extends OrderLineInput {
  /** Identifies the line while it is edited; not stored. */
  id: string;
  product: Product;
}

/** An order as the editor holds it. Its figures are text, and may be invalid while they are typed. */
export interface Draft extends OrderInput, OrderPricing {
  /** Differs from `isTaxInclusive` where the setting has changed since the draft was created. */
  isListPriceTaxInclusive: boolean;
  lines: DraftLine[];
}

export function createEmptyDraft(
  settings: Settings,
  header: Pick<Draft, 'kind' | 'partyId' | 'date'>,
): Draft {
  const pricing = getCurrentPricing(settings, header.kind);
  return { ...header, ...pricing, isListPriceTaxInclusive: pricing.isTaxInclusive, notes: '', lines: [] };
}

/** True where `draft` has no line, party or note, so that deleting it loses nothing. */
export function isDraftEmpty({ lines, partyId, notes }: Draft): boolean {
  return lines.length === 0 && partyId === null && notes.trim() === '';
}

export async function getDraft(database: Database, id: string): Promise<Draft> {
  const order = await getOrder(database, id);
  assertActionAllowed(order, 'edit');
  const productIds = order.lines.map((line) => line.productId);
  const products = await getProductsById(database, productIds);
  const lines = order.lines.map((line) => ({
    ...toOrderLineInput(line, getPack(line)),
    id: line.id,
    product: requireRow(products.get(line.productId)),
  }));
  return {
    id,
    kind: order.kind,
    partyId: order.partyId,
    date: order.date,
    currency: order.currency,
    isTaxInclusive: order.isTaxInclusive,
    isListPriceTaxInclusive: getCurrentPricing(await getSettings(database), order.kind).isTaxInclusive,
    notes: order.notes ?? '',
    lines,
  };
}

/** Returns the line's quantity, or 0 while its text is invalid. */
export function getLineQuantity(line: OrderLineInput): Quantity {
  return orderLineSchema.shape.qty.safeParse(line.qty).data ?? 0;
}

/** Like `getLineQuantity`, in base units. */
export function getLineBaseQuantity(line: OrderLineInput): Quantity {
  const values = orderLineSchema.safeParse(line).data;
  return values ? toBaseQuantity(values.qty, values.pack) : 0;
}

/** Returns the last line that has the product in a pack of that size, or in base units where `pack` is null. */
export function findDraftLine(draft: Draft, productId: string, pack: Pack | null): DraftLine | undefined {
  return draft.lines.findLast((line) => line.productId === productId && line.pack?.size === pack?.size);
}

/** Adds one `pack` or base unit of `product`: to its last line where it has one, and otherwise as the new line `lineId`. */
export function addDraftProduct(
  draft: Draft,
  product: Product,
  lineId: string,
  pack: Pack | null = null,
): Draft {
  const existingLine = findDraftLine(draft, product.id, pack);
  if (existingLine) return stepDraftLine(draft, existingLine, 1);
  if (draft.lines.length >= MAX_ORDER_LINE_COUNT)
    throw new AppError('tooManyOrderLines', { maxLineCount: MAX_ORDER_LINE_COUNT });
  const unitPrice = getDraftPrice(draft, product, pack);
  return {
    ...draft,
    lines: [
      ...draft.lines,
      { ...createOrderLineInput(product, draft.kind), pack, unitPrice, id: lineId, product },
    ],
  };
}

/** Returns the list price of one `pack` or base unit as a line's text, in the draft's tax mode. */
export function getDraftPrice(draft: Draft, product: Product, pack: Pack | null): string {
  const listPrice = getListPrice(product, `${draft.kind}Price`, pack);
  return toDecimalText(
    convertPrice(listPrice, product.taxPct, draft.isListPriceTaxInclusive, draft.isTaxInclusive),
    PRICE_SCALE,
  );
}

/** Changes the quantity by `unitCount` whole units, and removes a line that has none left. */
export function stepDraftLine(draft: Draft, line: DraftLine, unitCount: number): Draft {
  const quantity = getLineQuantity(line) + unitCount * ONE_UNIT;
  if (quantity <= 0) return removeDraftLine(draft, line.id);
  return updateDraftLine(draft, line.id, { qty: toDecimalText(quantity, QUANTITY_SCALE) });
}

export function applyLastPrice(draft: Draft, lineId: string, { unitPrice, discountPct }: LastPrice): Draft {
  return updateDraftLine(draft, lineId, {
    unitPrice: toDecimalText(unitPrice, PRICE_SCALE),
    discountPct: toDecimalText(discountPct, PERCENT_SCALE),
  });
}

export function updateDraftLine(draft: Draft, lineId: string, changes: Partial<OrderLineInput>): Draft {
  return {
    ...draft,
    lines: draft.lines.map((line) => (line.id === lineId ? { ...line, ...changes } : line)),
  };
}

export function removeDraftLine(draft: Draft, lineId: string): Draft {
  return { ...draft, lines: draft.lines.filter((line) => line.id !== lineId) };
}

/** Gives each invalid line its quantity in `previous`, or else 1, so that the other changes can be stored. */
export function restoreInvalidQuantities(draft: Draft, previous: Draft): Draft {
  const lines = draft.lines.map((line) =>
    orderLineSchema.safeParse(line).success
      ? line
      : { ...line, qty: previous.lines.find(({ id }) => id === line.id)?.qty ?? '1' },
  );
  return { ...draft, lines };
}
