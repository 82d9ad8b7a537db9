import { readState } from '../../../test/consistency/state';
import { createOrder, createProduct, createTestStore, getStock, moveStock } from '../../../test/core';
import { deliverLines } from '../../../test/fulfilment';
import { cancelOrder, completeOrder, listOrders } from '../orders';
import { closeOrderShort, getCreditNote, getOrderWithFulfilment, recordDelivery } from '.';

async function createConfirmedOrder(kind = 'purchase') {
  const store = await createTestStore();
  const productId = await createProduct(store);
  const lines = [{ productId, qty: '100', unitPrice: '2.50', taxPct: '20' }];
  const orderId = await createOrder(store, { kind, status: 'confirmed', lines });
  return { store, productId, orderId, readOrder: () => store.runQuery(getOrderWithFulfilment, orderId) };
}

test.each([
  ['purchase', 1],
  ['sale', -1],
])('completing a %s with 60 of 100 delivered posts 40', async (kind, sign) => {
  const { store, productId, orderId, readOrder } = await createConfirmedOrder(kind);
  expect(await deliverLines(store, orderId, [60])).toMatchObject({ isOrderCompleted: false });
  expect(await getStock(store, productId)).toBe(sign * 60);
  expect((await store.runQuery(listOrders, {})).rows).toMatchObject([
    { status: 'confirmed', isPartlyDelivered: true },
  ]);

  await store.runCommand(completeOrder, orderId, { allowNegativeStock: true });
  expect(await getStock(store, productId)).toBe(sign * 100);
  expect(await readOrder()).toMatchObject({
    status: 'completed',
    isPartlyDelivered: false,
    deliveries: [{ sequenceNumber: 1 }, { sequenceNumber: 2, lineCount: 1 }],
  });
});

test('an order completed at once has no delivery', async () => {
  const { store, orderId, readOrder } = await createConfirmedOrder();
  await store.runCommand(completeOrder, orderId);
  expect(await readOrder()).toMatchObject({ deliveries: [], lines: [{ deliveredQty: 100_000 }] });
});

test('only the delivery that closes every line completes the order', async () => {
  const { store, productId } = await createConfirmedOrder();
  const orderId = await createOrder(store, {
    status: 'confirmed',
    lines: [
      { productId, qty: '1.5' },
      { productId, qty: '2' },
    ],
  });
  expect(await deliverLines(store, orderId, ['1,5', ''])).toMatchObject({ isOrderCompleted: false });
  expect(await deliverLines(store, orderId, [0, 2])).toMatchObject({ isOrderCompleted: true });
  await expect(deliverLines(store, orderId, [0, 1])).rejects.toThrow('orderActionNotAllowed');
});

test.each([
  [
    '40.001',
    { code: 'deliveryTooLarge', parameters: { productName: 'Blue Mug', maxQuantity: 40, unit: 'pcs' } },
  ],
  ['0', { code: 'quantitiesEmpty' }],
  [' ', { code: 'quantitiesEmpty' }],
  ['-1', { code: 'numberNegative' }],
  ['ten', { code: 'numberInvalid' }],
  ['0.0001', { code: 'tooManyDecimals' }],
])('refuses a delivery of "%s" and changes nothing', async (text, expectedError) => {
  const { store, orderId } = await createConfirmedOrder();
  await deliverLines(store, orderId, [60]);
  const state = await store.runQuery(readState);
  await expect(deliverLines(store, orderId, [text])).rejects.toMatchObject(expectedError);
  expect(await store.runQuery(readState)).toEqual(state);
});

test('refuses a line of another order', async () => {
  const { store, productId, readOrder } = await createConfirmedOrder();
  const orderId = await createOrder(store, { status: 'confirmed', lines: [{ productId }] });
  const quantities = { [(await readOrder()).lines[0].id]: '1' };
  await expect(store.runCommand(recordDelivery, { orderId, quantities, notes: '' })).rejects.toThrow(
    'notFound',
  );
});

test('warns before a delivery makes stock negative', async () => {
  const { store, orderId, readOrder } = await createConfirmedOrder('sale');
  await expect(deliverLines(store, orderId, [1], {})).rejects.toThrow('stockShortage');
  expect((await readOrder()).deliveries).toEqual([]);
});

test('cancelling reverses the deliveries, with consent to that and to negative stock', async () => {
  const { store, productId, orderId, readOrder } = await createConfirmedOrder();
  await deliverLines(store, orderId, [25]);
  await deliverLines(store, orderId, [35]);
  await moveStock(store, productId, -10);
  await expect(store.runCommand(cancelOrder, orderId)).rejects.toThrow('orderPartlyDelivered');
  await expect(store.runCommand(cancelOrder, orderId, { allowDeliveryReversal: true })).rejects.toThrow(
    'stockShortage',
  );
  expect(await getStock(store, productId)).toBe(50);

  await store.runCommand(cancelOrder, orderId, { allowDeliveryReversal: true, allowNegativeStock: true });
  expect(await getStock(store, productId)).toBe(-10);
  expect(await readOrder()).toMatchObject({ status: 'cancelled', lines: [{ deliveredQty: 0 }] });
});

test('closing short credits the remainder, moves nothing and keeps the order’s total', async () => {
  const { store, productId, orderId, readOrder } = await createConfirmedOrder();
  await expect(store.runCommand(closeOrderShort, orderId)).rejects.toThrow('orderNotDelivered');
  await deliverLines(store, orderId, [60]);
  const creditNoteId = await store.runCommand(closeOrderShort, orderId);
  expect(await store.runQuery(getCreditNote, creditNoteId)).toMatchObject({
    number: 'PC-00001',
    reason: 'shortfall',
    isRestocked: false,
    subtotal: 100_00,
    taxTotal: 20_00,
    total: 120_00,
  });
  expect(await readOrder()).toMatchObject({ status: 'completed', total: 300_00 });
  expect(await getStock(store, productId)).toBe(60);
  await expect(store.runCommand(closeOrderShort, orderId)).rejects.toThrow('orderActionNotAllowed');
});
