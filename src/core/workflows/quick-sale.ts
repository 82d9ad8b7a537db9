import type { CommandContext } from '../database';
import { type NumberedOrder, type OrderInput, confirmOrder, saveDraft } from '../orders';
import { ensureWalkInCustomer } from '../parties';
import { transferDeposit } from '../payments';
import type { StockOptions } from '../stock';
import { completeLoadedOrderAndSettle } from './settlement';

export interface ConfirmationOptions {
  /** The walk-in customer's name in the trader's language. */
  walkInName: string;
}

export interface IssuedOrder {
  orderId: string;
  number: string;
}

export async function confirmDraft(
  context: CommandContext,
  input: OrderInput,
  options: ConfirmationOptions,
): Promise<IssuedOrder> {
  const order = await saveAndConfirmOrder(context, input, options);
  return { orderId: order.id, number: order.number };
}

/** Saves, confirms and completes `input`. A `stockShortage` rolls all of it back, so no number is used. */
export async function completeDraft(
  context: CommandContext,
  input: OrderInput,
  options: ConfirmationOptions & StockOptions,
): Promise<IssuedOrder> {
  const order = await saveAndConfirmOrder(context, input, options);
  await completeLoadedOrderAndSettle(context, order, options);
  return { orderId: order.id, number: order.number };
}

/**
 * A sale without a customer is issued to the walk-in customer, and a revision takes over the deposit of the order
 * that it replaces.
 */
async function saveAndConfirmOrder(
  context: CommandContext,
  input: OrderInput,
  { walkInName }: ConfirmationOptions,
): Promise<NumberedOrder> {
  const isWalkInSale = input.kind === 'sale' && input.partyId === null;
  const partyId = isWalkInSale ? await ensureWalkInCustomer(context, walkInName) : input.partyId;
  const order = await confirmOrder(context, await saveDraft(context, { ...input, partyId }));
  await transferDeposit(context, order);
  return order;
}
