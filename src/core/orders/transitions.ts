import type { Updateable } from 'kysely';
import { type CommandContext, type Tables, countRows } from '../database';
import { AppError, createSearchKey } from '../lib';
import { issueDocumentNumber } from '../settings';
import { type MovementType, type NewMovement, type StockOptions, postMovements } from '../stock';
import { assertPartyRole } from './drafts';
import { type OrderKind, assertActionAllowed } from './model';
import { getOrder, getOrderSummary } from './queries';
import { storeOrderSnapshot } from './snapshots';

const MOVEMENT_TYPES: Record<OrderKind, MovementType> = { sale: 'output', purchase: 'input' };

/** Numbers the draft and freezes its party and company details. Returns the number. */
export async function confirmOrder(context: CommandContext, id: string): Promise<string> {
  const order = await getOrder(context.transaction, id);
  assertActionAllowed(order, 'confirm');
  if (order.lines.length === 0) throw new AppError('orderHasNoLines', {});
  await assertPartyRole(context.transaction, order);
  const number = await issueOrderNumber(context, order.kind);
  await storeOrderSnapshot(context, order);
  await updateOrder(context, id, {
    status: 'confirmed',
    number,
    searchKey: createSearchKey(number, order.notes),
  });
  return number;
}

/** Posts one movement for each line, stamped with the current time. */
export async function completeOrder(
  context: CommandContext,
  id: string,
  options?: StockOptions,
): Promise<void> {
  const order = await getOrder(context.transaction, id);
  assertActionAllowed(order, 'complete');
  const movements = order.lines.map((line): NewMovement => ({
    productId: line.productId,
    type: MOVEMENT_TYPES[order.kind],
    qty: line.qty,
    source: 'order',
    orderId: id,
    orderLineId: line.id,
  }));
  await postMovements(context, movements, options);
  await updateOrder(context, id, { status: 'completed' });
}

export async function cancelOrder(context: CommandContext, id: string): Promise<void> {
  assertActionAllowed(await getOrderSummary(context.transaction, id), 'cancel');
  await updateOrder(context, id, { status: 'cancelled' });
}

/** Records that the order was handed to the mail app; no platform reports the delivery itself. */
export async function markOrderSent(context: CommandContext, id: string): Promise<void> {
  await updateOrder(context, id, { sentAt: context.clock.getTime() });
}

/** Skips a number that an order already has, which happens when two series exchange prefixes. */
async function issueOrderNumber(context: CommandContext, kind: OrderKind): Promise<string> {
  let number: string;
  do number = await issueDocumentNumber(context, kind);
  while ((await countRows(context.transaction.selectFrom('orders').where('number', '=', number))) > 0);
  return number;
}

async function updateOrder(
  { transaction, clock }: CommandContext,
  id: string,
  changes: Updateable<Tables['orders']>,
): Promise<void> {
  await transaction
    .updateTable('orders')
    .set({ ...changes, updatedAt: clock.getTime() })
    .where('id', '=', id)
    .execute();
}
