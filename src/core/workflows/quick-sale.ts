import type { CommandContext } from '../database';
import { type OrderInput, confirmOrder, saveDraft } from '../orders';
import { ensureWalkInCustomer } from '../parties';
import { transferDeposit } from '../payments';
import type { StockOptions } from '../stock';
import { completeOrderAndSettle } from './settlement';

export interface ConfirmationOptions {
  /** The walk-in customer's name in the trader's language. */
  walkInName: string;
}

export interface IssuedOrder {
  orderId: string;
  number: string;
}

/**
 * Saves and confirms `input`. A sale without a customer is issued to the walk-in customer, and a revision takes
 * over the deposit of the order that it replaces.
 */
export async function confirmDraft(
  context: CommandContext,
  input: OrderInput,
  { walkInName }: ConfirmationOptions,
): Promise<IssuedOrder> {
  const isWalkInSale = input.kind === 'sale' && input.partyId === null;
  const partyId = isWalkInSale ? await ensureWalkInCustomer(context, walkInName) : input.partyId;
  const orderId = await saveDraft(context, { ...input, partyId });
  const number = await confirmOrder(context, orderId);
  await transferDeposit(context, orderId);
  return { orderId, number };
}

/** Saves, confirms and completes `input`. A `stockShortage` rolls all of it back, so no number is used. */
export async function completeDraft(
  context: CommandContext,
  input: OrderInput,
  options: ConfirmationOptions & StockOptions,
): Promise<IssuedOrder> {
  const issuedOrder = await confirmDraft(context, input, options);
  await completeOrderAndSettle(context, issuedOrder.orderId, options);
  return issuedOrder;
}
