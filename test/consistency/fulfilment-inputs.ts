import {
  getAvailableQuantity,
  getDefaultCreditDate,
  getOrderWithFulfilment,
} from '../../src/core/fulfilment';
import { toCalendarDate, toDecimalText } from '../../src/core/lib';

/** Takes none, a part or all of each line, and now and then too much. */
async function pickQuantities({ store, pickId, pickItem, getInteger, getBoolean }, status, action) {
  const orderId = await pickId('orders', { status });
  const { lines } = await store.runQuery(getOrderWithFulfilment, orderId);
  const entries = lines.map((line) => {
    const availableQty = getAvailableQuantity(line, action);
    const partialQty = getInteger(0, availableQty);
    const qty = getBoolean(0.03) ? availableQty + 1 : pickItem([0, partialQty, partialQty, availableQty]);
    return [line.id, toDecimalText(qty, 3)];
  });
  return { orderId, quantities: Object.fromEntries(entries), notes: '' };
}

export function pickDeliveryInput(picker) {
  return pickQuantities(picker, 'confirmed', 'delivery');
}

export async function pickReturnInput(picker) {
  const input = await pickQuantities(picker, 'completed', 'return');
  const order = await picker.store.runQuery(getOrderWithFulfilment, input.orderId);
  const today = toCalendarDate(picker.store.ports.clock.getTime());
  return {
    ...input,
    date: picker.getBoolean(0.8) ? getDefaultCreditDate(order, today) : picker.pickDate(),
    isRestocked: picker.getBoolean(0.7),
  };
}
