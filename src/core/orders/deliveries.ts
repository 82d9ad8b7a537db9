import { sql } from 'kysely';
import { type CommandContext, countRows, insertRows } from '../database';
import { type Quantity, toCalendarDate } from '../lib';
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

/** Moves the stock of `quantities` and adds them to their lines' `deliveredQty`. A negative quantity reverses both. */
export async function postDeliveredQuantities(
  context: CommandContext,
  kind: OrderKind,
  quantities: readonly LineQuantity[],
  options?: StockOptions,
): Promise<void> {
  const movements = quantities.map((quantity) => createOrderMovement(kind, quantity));
  await postMovements(context, movements, options);
  await sql`
    update orderLines set deliveredQty = deliveredQty + (difference.value ->> 1)
    from jsonb_each(${JSON.stringify(quantities.map(({ line, qty }) => [line.id, qty]))}) as difference
    where orderLines.id = difference.value ->> 0`.execute(context.transaction);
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
