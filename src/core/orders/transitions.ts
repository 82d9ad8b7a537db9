import type { Updateable } from 'kysely';
import type { CommandContext, Tables } from '../database';
import { AppError, createSearchKey } from '../lib';
import { issueDocumentNumber } from '../settings';
import type { StockOptions } from '../stock';
import { getOpenQuantity, listLineQuantities, postDeliveredQuantities, storeDelivery } from './deliveries';
import { requireOrderParty } from './drafts';
import {
  type NumberedOrder,
  type Order,
  type OrderStatus,
  type OrderSummary,
  assertActionAllowed,
} from './model';
import { getOrder } from './queries';
import { storeOrderSnapshot } from './snapshots';

export interface CancelOptions extends StockOptions {
  /** Set once the trader has agreed to reverse the order's deliveries. */
  allowDeliveryReversal?: boolean;
}

/** Numbers the draft and freezes its party and company details. Returns the confirmed order. */
export async function confirmOrder(context: CommandContext, id: string): Promise<NumberedOrder> {
  const order = await getOrder(context.transaction, id);
  assertActionAllowed(order, 'confirm');
  if (order.lines.length === 0) throw new AppError('orderHasNoLines', {});
  await storeOrderSnapshot(context, id, await requireOrderParty(context.transaction, order));
  const number = await issueDocumentNumber(context, order.kind);
  const changes = { status: 'confirmed', number, searchKey: createSearchKey(number, order.notes) } as const;
  await updateOrder(context, id, changes);
  return { ...order, ...changes };
}

export async function completeOrder(
  context: CommandContext,
  id: string,
  options?: StockOptions,
): Promise<void> {
  await completeLoadedOrder(context, await getOrder(context.transaction, id), options);
}

/**
 * Posts what is not yet delivered, stamped with the current time. After earlier deliveries, that is one more.
 * `order` must have been read in this transaction.
 */
export async function completeLoadedOrder(
  context: CommandContext,
  order: Order,
  options?: StockOptions,
): Promise<void> {
  assertActionAllowed(order, 'complete');
  const quantities = listLineQuantities(order.lines, getOpenQuantity);
  await postDeliveredQuantities(context, order, quantities, options);
  if (order.isPartlyDelivered) await storeDelivery(context, order.id, quantities);
  await setOrderStatus(context, order.id, 'completed');
}

/** Throws `orderPartlyDelivered` where it would reverse deliveries, unless allowed. */
export async function cancelOrder(
  context: CommandContext,
  id: string,
  options: CancelOptions = {},
): Promise<void> {
  const order = await getOrder(context.transaction, id);
  assertActionAllowed(order, 'cancel');
  if (order.isPartlyDelivered) {
    if (!options.allowDeliveryReversal) throw new AppError('orderPartlyDelivered', {});
    const quantities = listLineQuantities(order.lines, (line) => -line.deliveredQty);
    await postDeliveredQuantities(context, order, quantities, options);
  }
  await setOrderStatus(context, id, 'cancelled');
}

/** For a command that has checked the transition and posted its movements. */
export function setOrderStatus(context: CommandContext, id: string, status: OrderStatus): Promise<void> {
  return updateOrder(context, id, { status });
}

/** Makes a search for `text` find the order. */
export function addOrderSearchText(
  context: CommandContext,
  order: OrderSummary,
  text: string,
): Promise<void> {
  return updateOrder(context, order.id, { searchKey: createSearchKey(order.searchKey, text) });
}

/** Records that the order was handed to the mail app; no platform reports the delivery itself. */
export async function markOrderSent(context: CommandContext, id: string): Promise<void> {
  await updateOrder(context, id, { sentAt: context.clock.getTime() });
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
