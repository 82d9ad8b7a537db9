import {
  createOrder,
  createOrderInput,
  createParty,
  createProduct,
  createTestStore,
  getStock,
  moveStock,
} from '../../../test/core';
import { updateSettings } from '../settings';
import {
  cancelOrder,
  completeOrder,
  confirmOrder,
  countOrders,
  deleteDraft,
  getOrder,
  getOrderSnapshot,
  saveDraft,
  sumOrders,
} from '.';

let store;
let productId;
beforeEach(async () => {
  store = await createTestStore();
  productId = await createProduct(store);
});

test('numbers each kind on confirmation and moves stock on completion', async () => {
  const purchaseId = await createOrder(store, {
    kind: 'purchase',
    status: 'completed',
    lines: [{ productId, qty: '9' }],
  });
  const saleId = await createOrder(store, {
    lines: [{ productId, qty: '2', discountPct: '10', taxPct: '20' }],
  });
  expect(await store.runQuery(getOrder, saleId)).toMatchObject({
    number: null,
    subtotal: 1800,
    taxTotal: 360,
    total: 2160,
  });
  expect(await store.runCommand(confirmOrder, saleId)).toMatchObject({ number: 'SO-00001' });
  expect(await getStock(store, productId)).toBe(9);
  await store.runCommand(completeOrder, saleId);
  expect(await getStock(store, productId)).toBe(7);
  expect((await store.runQuery(getOrder, purchaseId)).number).toBe('PO-00001');
});

test('sums the lines of a product for the shortage warning', async () => {
  await moveStock(store, productId, 5);
  const line = { productId, qty: '3' };
  const orderId = await createOrder(store, { status: 'confirmed', lines: [line, line] });
  await expect(store.runCommand(completeOrder, orderId)).rejects.toMatchObject({
    parameters: { shortages: [{ availableQty: 5000, requestedQty: 6000 }] },
  });
  expect((await store.runQuery(getOrder, orderId)).status).toBe('confirmed');
});

test('applies two concurrent completions once', async () => {
  const orderId = await createOrder(store, { kind: 'purchase', status: 'confirmed', lines: [{ productId }] });
  await Promise.allSettled([
    store.runCommand(completeOrder, orderId),
    store.runCommand(completeOrder, orderId),
  ]);
  expect(await getStock(store, productId)).toBe(1);
});

test.each([
  ['draft', completeOrder],
  ['confirmed', confirmOrder],
  ['confirmed', deleteDraft],
  ['confirmed', (context, id) => saveDraft(context, createOrderInput({ id }))],
  ['completed', cancelOrder],
])('refuses an illegal action on a %s order', async (status, command) => {
  const orderId = await createOrder(store, { status, lines: [{ productId }] });
  await expect(store.runCommand(command, orderId)).rejects.toThrow('orderActionNotAllowed');
});

test('needs a line and a party in the right role', async () => {
  await expect(createOrder(store, { status: 'confirmed' })).rejects.toThrow('orderHasNoLines');
  await expect(
    createOrder(store, { kind: 'purchase', status: 'confirmed', partyId: null, lines: [{ productId }] }),
  ).rejects.toThrow('supplierRequired');
  await expect(
    createOrder(store, { partyId: await createParty(store, { kind: 'supplier' }) }),
  ).rejects.toThrow('customerRequired');
});

test('completes an order of 2,000 lines and refuses one more', async () => {
  const lines = Array(2000).fill({ productId });
  await createOrder(store, { status: 'completed', lines });
  expect(await getStock(store, productId)).toBe(-2000);
  await expect(createOrder(store, { lines: [...lines, { productId }] })).rejects.toThrow('tooManyOrderLines');
});

test('keeps the details and currency of an issued order', async () => {
  await store.runCommand(updateSettings, { companyName: 'Harbour Goods' });
  const orderId = await createOrder(store, { status: 'confirmed', lines: [{ productId }] });
  const order = await store.runQuery(getOrder, orderId);
  await store.runCommand(updateSettings, { companyName: 'Renamed', currency: 'JPY' });
  await createParty(store, { id: order.partyId, name: 'Renamed' });
  await createProduct(store, { id: productId, name: 'Renamed' });
  await createOrder(store, { lines: [{ productId }] });

  expect(await store.runQuery(getOrderSnapshot, order)).toMatchObject({
    party: { name: 'Corner Café' },
    company: { companyName: 'Harbour Goods' },
  });
  expect((await store.runQuery(getOrder, orderId)).lines[0].productName).toBe('Blue Mug');
  expect(await store.runQuery(sumOrders, {})).toMatchObject([
    { currency: 'EUR', total: 1000 },
    { currency: 'JPY', total: 10 },
  ]);
});

test('searches the number, the notes and the party together', async () => {
  await createOrder(store, { status: 'confirmed', notes: 'Side door', lines: [{ productId }] });
  await createOrder(store, {});
  expect(await store.runQuery(countOrders, { searchText: 'cafe' })).toBe(2);
  expect(await store.runQuery(countOrders, { searchText: 'door cafe 00001' })).toBe(1);
});
