import { getCreditNote } from '../src/core/fulfilment';
import { getOrder } from '../src/core/orders';
import { recordDeliveryAndSettle, recordReturnAndSettle } from '../src/core/workflows';
import { TEST_DATE } from './core';

async function toQuantityTexts(store, orderId, quantities) {
  const { lines } = await store.runQuery(getOrder, orderId);
  return Object.fromEntries(quantities.map((quantity, lineIndex) => [lines[lineIndex].id, String(quantity)]));
}

/** `quantities` are in the order of the lines. */
export async function deliverLines(store, orderId, quantities, options = { allowNegativeStock: true }) {
  const input = { orderId, quantities: await toQuantityTexts(store, orderId, quantities), notes: '' };
  return store.runCommand(recordDeliveryAndSettle, input, options);
}

/** `quantities` are in the order of the lines. Returns the credit note. */
export async function returnLines(store, orderId, quantities, { allowNegativeStock, ...details } = {}) {
  const input = {
    orderId,
    date: TEST_DATE,
    notes: '',
    isRestocked: true,
    ...details,
    quantities: await toQuantityTexts(store, orderId, quantities),
  };
  return store.runQuery(
    getCreditNote,
    await store.runCommand(recordReturnAndSettle, input, { allowNegativeStock }),
  );
}
