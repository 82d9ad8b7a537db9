import { type CommandContext, countRows, insertRows, updateRows } from '../database';
import { type Quantity, requireRow, toCalendarDate } from '../lib';
import { type NewMovement, type StockOptions, postMovements, splitSignedQuantity } from '../stock';
import type { Order, OrderKind, OrderLine } from './model';

/** A part of an order line, in base units. */
export interface LineQuantity<Line = OrderLine> {
  line: Line;
  qty: Quantity;
}

const STOCK_SIGNS: Record<OrderKind, number> = { sale: -1, purchase: 1 };

export function getOpenQuantity({ baseQty, deliveredQty }: OrderLine): Quantity {
  return baseQty - deliveredQty;
}

/** Leaves out the lines for which `getQuantity` returns 0. */
export function listLineQuantities<Line>(
  lines: readonly Line[],
  getQuantity: (line: Line) => Quantity,
): LineQuantity<Line>[] {
  return lines.map((line) => ({ line, qty: getQuantity(line) })).filter(({ qty }) => qty !== 0);
}

/** Returns the movement that delivers `qty`, or that moves it back where it is negative. */
export function createOrderMovement(kind: OrderKind, { line, qty }: LineQuantity): NewMovement {
  return {
    ...splitSignedQuantity(STOCK_SIGNS[kind] * qty),
    productId: line.productId,
    source: 'order',
    orderId: line.orderId,
    orderLineId: line.id,
  };
}

/**
 * Moves the stock of `quantities`, and adds each one and its cost to its line, so that a margin report needs no
 * movement of a delivery. A negative quantity reverses both. The lines must have been read in this transaction.
 */
export async function postDeliveredQuantities(
  context: CommandContext,
  order: Pick<Order, 'kind' | 'currency'>,
  quantities: readonly LineQuantity[],
  options?: StockOptions,
): Promise<void> {
  const newMovements = quantities.map((quantity) => createOrderMovement(order.kind, quantity));
  const movements = await postMovements(context, newMovements, options);
  const lines = quantities.map(({ line: { id, deliveredQty, deliveredCost }, qty }, index) => {
    const { currency, cost } = requireRow(movements[index]);
    const isCostedInOrderCurrency = deliveredCost !== null && currency === order.currency;
    return {
      id,
      deliveredQty: deliveredQty + qty,
      deliveredCost: isCostedInOrderCurrency ? deliveredCost + Math.sign(qty) * cost : null,
    };
  });
  await updateRows(context.transaction, 'orderLines', lines);
}

/** Stores what a delivery note prints, dated today. Returns the delivery's ID. */
export async function storeDelivery(
  { transaction, clock, generateId }: CommandContext,
  orderId: Order['id'],
  quantities: readonly LineQuantity[],
  notes: string | null = null,
): Promise<string> {
  const id = generateId();
  const previousCount = await countRows(transaction.selectFrom('deliveries').where('orderId', '=', orderId));
  const date = toCalendarDate(clock.getTime());
  await insertRows(transaction, 'deliveries', [
    { id, orderId, sequenceNumber: previousCount + 1, date, notes },
  ]);
  const lines = quantities.map(({ line, qty }) => ({ deliveryId: id, orderLineId: line.id, qty }));
  await insertRows(transaction, 'deliveryLines', lines);
  return id;
}
