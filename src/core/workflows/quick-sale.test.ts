import {
  createOrderInput,
  createParty,
  createProduct,
  createTestStore,
  getStock,
  moveStock,
} from '../../../test/core';
import { importFile } from '../../../test/imports';
import { readSheetRecords } from '../../../test/spreadsheets';
import { countOrders, getOrder, getOrderSnapshot, saveDraft } from '../orders';
import {
  countParties,
  deleteParty,
  ensureWalkInCustomer,
  findWalkInCustomer,
  saveParty,
  setPartyArchived,
  toPartyInput,
} from '../parties';
import { exportEntity } from '../spreadsheets';
import { completeDraft, confirmDraft } from '.';

const OPTIONS = { walkInName: 'Walk-in customer' };

let store, productId;
beforeEach(async () => {
  store = await createTestStore();
  productId = await createProduct(store);
  await moveStock(store, productId, 5);
});

function createInput(qty, header = {}) {
  return createOrderInput({ lines: [{ productId, qty }], ...header });
}

describe('completeDraft', () => {
  test('issues every sale without a customer to one walk-in record', async () => {
    expect(await store.runQuery(findWalkInCustomer)).toBeNull();
    await store.runCommand(completeDraft, createInput('2'), OPTIONS);
    const { orderId } = await store.runCommand(completeDraft, createInput('1'), OPTIONS);
    const order = await store.runQuery(getOrder, orderId);
    expect(order).toMatchObject({
      status: 'completed',
      number: 'SO-00002',
      partyName: 'Walk-in customer',
      total: 1000,
    });
    expect(await store.runQuery(countOrders, { partyId: order.partyId })).toBe(2);
    expect(await getStock(store, productId)).toBe(2);
  });

  test('keeps a chosen customer', async () => {
    const partyId = await createParty(store);
    const { orderId } = await store.runCommand(completeDraft, createInput('1', { partyId }), OPTIONS);
    expect(await store.runQuery(getOrder, orderId)).toMatchObject({ partyId });
    expect(await store.runQuery(findWalkInCustomer)).toBeNull();
  });

  test('leaves the draft and uses no number on a shortage', async () => {
    const id = await store.runCommand(saveDraft, createInput('6'));
    const input = createInput('6', { id });
    await expect(store.runCommand(completeDraft, input, OPTIONS)).rejects.toThrow('stockShortage');
    expect(await store.runQuery(getOrder, id)).toMatchObject({
      status: 'draft',
      number: null,
      partyId: null,
    });
    expect(await store.runQuery(findWalkInCustomer)).toBeNull();
    expect(await store.runCommand(completeDraft, input, { ...OPTIONS, allowNegativeStock: true })).toEqual({
      orderId: id,
      number: 'SO-00001',
    });
    expect(await getStock(store, productId)).toBe(-1);
  });

  test('completes a stored draft once where it is called twice', async () => {
    const input = createInput('2', { id: await store.runCommand(saveDraft, createInput('1')) });
    const results = await Promise.allSettled(
      [input, input].map((call) => store.runCommand(completeDraft, call, OPTIONS)),
    );
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
    expect(await getStock(store, productId)).toBe(3);
  });

  test('refuses a purchase without a supplier', async () => {
    await expect(
      store.runCommand(completeDraft, createInput('1', { kind: 'purchase' }), OPTIONS),
    ).rejects.toThrow('supplierRequired');
  });
});

describe('the walk-in customer', () => {
  let walkInCustomer;
  beforeEach(async () => {
    await store.runCommand(ensureWalkInCustomer, OPTIONS.walkInName);
    walkInCustomer = await store.runQuery(findWalkInCustomer);
  });

  test('cannot be edited, archived or deleted', async () => {
    for (const call of [
      [saveParty, toPartyInput({ ...walkInCustomer, name: 'Ann' })],
      [setPartyArchived, walkInCustomer.id, true],
      [deleteParty, walkInCustomer.id],
    ])
      await expect(store.runCommand(...call)).rejects.toThrow('walkInReadOnly');
  });

  test.each([undefined, 0])(
    'is absent from the list and from the export with partIndex %s',
    async (partIndex) => {
      await createParty(store);
      expect(await store.runQuery(countParties, {})).toBe(1);
      const bytes = await exportEntity(store, { entity: 'customers', sheetName: 'List', partIndex });
      expect(readSheetRecords(bytes).map((record) => record.Name)).toEqual(['Corner Café']);
    },
  );

  test('is not matched by an imported row with its name', async () => {
    await importFile(store, 'Name,Phone\nWalk-in customer,555 0100', { entity: 'customers' });
    expect(await store.runQuery(findWalkInCustomer)).toEqual(walkInCustomer);
    expect(await store.runQuery(countParties, {})).toBe(1);
  });

  test('takes the name of another language, while issued documents keep theirs', async () => {
    const { orderId } = await store.runCommand(confirmDraft, createInput('1'), OPTIONS);
    expect(await store.runCommand(ensureWalkInCustomer, 'Client de passage')).toBe(walkInCustomer.id);
    expect(await store.runQuery(countOrders, { searchText: 'passage' })).toBe(1);
    const { party } = await store.runQuery(getOrderSnapshot, await store.runQuery(getOrder, orderId));
    expect(party.name).toBe('Walk-in customer');
  });
});
