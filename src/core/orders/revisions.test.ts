import { createOrder, createProduct, createTestStore } from '../../../test/core';
import {
  confirmOrder,
  copyOrderToDraft,
  countOrders,
  deleteDraft,
  findSignature,
  getDraft,
  getOrder,
  listRevisionLinks,
  reviseOrder,
  saveDraft,
  signOrder,
} from '.';

let store, lines, orderId;
beforeEach(async () => {
  store = await createTestStore();
  lines = [{ productId: await createProduct(store), qty: '2', discountPct: '10', taxPct: '20' }];
  orderId = await createOrder(store, { status: 'confirmed', lines, notes: 'Before 10:00' });
});

test('cancels the order and creates a linked, unsigned draft with its contents', async () => {
  await store.runCommand(signOrder, orderId, { svgPath: 'M0 0L9 9', width: 9, height: 9 });
  const draftId = await store.runCommand(reviseOrder, orderId);
  const original = await store.runQuery(getOrder, orderId);
  expect(original).toMatchObject({ status: 'cancelled', number: 'SO-00001' });
  expect(await store.runQuery(getOrder, draftId)).toMatchObject({
    status: 'draft',
    number: null,
    revisedOrderId: orderId,
    partyId: original.partyId,
    notes: 'Before 10:00',
    total: 2160,
  });
  expect(await store.runQuery(findSignature, draftId)).toBeNull();
  expect(await store.runQuery(findSignature, orderId)).not.toBeNull();
});

test('keeps both links through editing, confirming and a second revision, and gives a copy none', async () => {
  const secondId = await store.runCommand(reviseOrder, orderId);
  await store.runCommand(saveDraft, await store.runQuery(getDraft, secondId));
  await store.runCommand(confirmOrder, secondId);
  const thirdId = await store.runCommand(reviseOrder, secondId);
  expect(await store.runQuery(listRevisionLinks, secondId)).toEqual([
    { id: orderId, number: 'SO-00001', status: 'cancelled', isReplacement: false },
    { id: thirdId, number: null, status: 'draft', isReplacement: true },
  ]);
  expect(await store.runQuery(listRevisionLinks, await store.runCommand(copyOrderToDraft, secondId))).toEqual(
    [],
  );
});

test('leaves the order cancelled where its revision is deleted', async () => {
  await store.runCommand(deleteDraft, await store.runCommand(reviseOrder, orderId));
  expect(await store.runQuery(listRevisionLinks, orderId)).toEqual([]);
  await expect(store.runCommand(reviseOrder, orderId)).rejects.toThrow('orderActionNotAllowed');
});

test.each(['draft', 'completed'])('refuses an order with status %s', async (status) => {
  await expect(store.runCommand(reviseOrder, await createOrder(store, { status, lines }))).rejects.toThrow(
    'orderActionNotAllowed',
  );
  expect(await store.runQuery(countOrders, {})).toBe(2);
});
