import type { Database } from '../database';
import { AppError, QUANTITY_SCALE, type Quantity, indexBy, requireRow, toDecimalText } from '../lib';
import { type Product, getProducts } from '../products';
import {
  MAX_ORDER_LINE_COUNT,
  type OrderInput,
  type OrderLineInput,
  assertActionAllowed,
  createOrderLineInput,
  orderLineSchema,
  toOrderLineInput,
} from './model';
import { getOrder } from './queries';

export interface DraftLine extends OrderLineInput {
  /** Identifies the line while it is edited; not stored. */
  id: string;
  product: Product;
}

/** An order as the editor holds it. Its figures are text, and may be invalid while they are typed. */
export interface Draft extends OrderInput {
  currency: string;
  lines: DraftLine[];
}

export async function getDraft(database: Database, id: string): Promise<Draft> {
  const order = await getOrder(database, id);
  assertActionAllowed(order, 'edit');
  const products = indexBy(
    await getProducts(
      database,
      order.lines.map((line) => line.productId),
    ),
    (product) => product.id,
  );
  const lines = order.lines.map((line) => ({
    ...toOrderLineInput(line),
    id: line.id,
    product: requireRow(products.get(line.productId)),
  }));
  return {
    id,
    kind: order.kind,
    partyId: order.partyId,
    date: order.date,
    currency: order.currency,
    notes: order.notes ?? '',
    lines,
  };
}

/** Returns the line's quantity, or 0 while its text is invalid. */
export function getLineQuantity(line: OrderLineInput): Quantity {
  return orderLineSchema.shape.qty.safeParse(line.qty).data ?? 0;
}

/** Adds one unit of `product`: to its last line where it has one, and otherwise as the new line `lineId`. */
export function addDraftProduct(draft: Draft, product: Product, lineId: string): Draft {
  const existingLine = draft.lines.findLast((line) => line.productId === product.id);
  if (existingLine) return stepDraftLine(draft, existingLine, 1);
  if (draft.lines.length >= MAX_ORDER_LINE_COUNT)
    throw new AppError('tooManyOrderLines', { maxLineCount: MAX_ORDER_LINE_COUNT });
  return {
    ...draft,
    lines: [...draft.lines, { ...createOrderLineInput(product, draft.kind), id: lineId, product }],
  };
}

/** Changes the quantity by `unitCount` whole units, and removes a line that has none left. */
export function stepDraftLine(draft: Draft, line: DraftLine, unitCount: number): Draft {
  const quantity = getLineQuantity(line) + unitCount * 10 ** QUANTITY_SCALE;
  if (quantity <= 0) return removeDraftLine(draft, line.id);
  return updateDraftLine(draft, line.id, { qty: toDecimalText(quantity, QUANTITY_SCALE) });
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
