import type { Command } from '../database';
import { closeOrderShort, recordDelivery, recordReturn } from '../fulfilment';
import { cancelOrder, completeLoadedOrder, completeOrder, reviseOrder } from '../orders';
import { settlePendingDocuments } from '../payments';

/** Wraps a command that ends an order or issues a credit note. Unwrapped, it cannot commit where a balance changes. */
function addSettlement<Arguments extends unknown[], Result>(
  command: Command<Arguments, Result>,
): Command<Arguments, Result> {
  return async (context, ...args) => {
    const result = await command(context, ...args);
    await settlePendingDocuments(context);
    return result;
  };
}

export const completeOrderAndSettle = addSettlement(completeOrder);
export const completeLoadedOrderAndSettle = addSettlement(completeLoadedOrder);
export const cancelOrderAndSettle = addSettlement(cancelOrder);
export const reviseOrderAndSettle = addSettlement(reviseOrder);
export const recordDeliveryAndSettle = addSettlement(recordDelivery);
export const closeOrderShortAndSettle = addSettlement(closeOrderShort);
export const recordReturnAndSettle = addSettlement(recordReturn);
