import { createOrder, createParty, createProduct, createTestStore, moveStock } from '../../../test/core';
import { importFile } from '../../../test/imports';
import { recordDelivery } from '../fulfilment';
import {
  MAX_ORDER_LINE_COUNT,
  cancelOrder,
  confirmOrder,
  countOrders,
  deleteDraft,
  getDraft,
  getOrder,
  listOrders,
  saveDraft,
} from '../orders';
import { deleteParty, saveParty, setPartyArchived, toPartyInput } from '../parties';
import { getProduct, saveProduct, setProductArchived, toProductInput } from '../products';
import { findLastSupplier, getOpenQuantities, saveReorderDraft, suggestReorders } from '.';

const CASE = { name: 'Case', size: 24_000 };

let store;
let supplierId;

beforeEach(async () => {
  store = await createTestStore();
  supplierId = await createParty(store, { name: 'Atlas' });
});

function createLowProduct(input = {}) {
  return createProduct(store, { minStock: '10', maxStock: '30', preferredSupplierId: supplierId, ...input });
}

function createPurchase(productId, { qty = '1', pack = null, ...header } = {}) {
  return createOrder(store, {
    kind: 'purchase',
    status: 'completed',
    partyId: supplierId,
    ...header,
    lines: [{ productId, qty, pack }],
  });
}

async function updateProduct(productId, changes) {
  await store.runCommand(saveProduct, {
    ...toProductInput(await store.runQuery(getProduct, productId)),
    ...changes,
  });
}

async function editDraft(orderId, getChanges) {
  const draft = await store.runQuery(getDraft, orderId);
  await store.runCommand(saveDraft, { ...draft, ...getChanges(draft) });
}

/** Returns each suggestion as its supplier's name and the units to order by product name. */
async function listSuggestions() {
  const { suggestions } = await store.runQuery(suggestReorders);
  return suggestions.map(({ supplierName, lines }) => [
    supplierName,
    Object.fromEntries(lines.map(({ name, baseQty }) => [name, baseQty / 1000])),
  ]);
}

async function openSuggestion(id = supplierId) {
  const order = await store.runQuery(
    getOrder,
    await store.runCommand(saveReorderDraft, { supplierId: id, draftId: null }),
  );
  return {
    ...order,
    quantities: Object.fromEntries(
      order.lines.map(({ productName, baseQty }) => [productName, baseQty / 1000]),
    ),
  };
}

describe('open quantities', () => {
  test('count what confirmed orders have yet to move, in base units', async () => {
    const productId = await createProduct(store);
    expect(await store.runQuery(getOpenQuantities, productId)).toEqual({ committedQty: 0, incomingQty: 0 });
    await createOrder(store, {
      status: 'confirmed',
      lines: [
        { productId, qty: '2', pack: CASE },
        { productId, qty: '5' },
      ],
    });
    for (const status of ['draft', 'confirmed', 'completed'])
      await createPurchase(productId, { status, qty: '1.5' });
    await store.runCommand(cancelOrder, await createPurchase(productId, { status: 'confirmed' }));
    expect(await store.runQuery(getOpenQuantities, productId)).toEqual({
      committedQty: 53_000,
      incomingQty: 1_500,
    });
  });

  test('fall with each delivery, and a delivered line no longer lists its order', async () => {
    const productIds = [await createProduct(store), await createProduct(store)];
    const orderId = await createOrder(store, {
      kind: 'purchase',
      status: 'confirmed',
      lines: productIds.map((productId) => ({ productId, qty: '10' })),
    });
    const { lines } = await store.runQuery(getOrder, orderId);
    await store.runCommand(recordDelivery, {
      orderId,
      notes: '',
      quantities: { [lines[0].id]: '4', [lines[1].id]: '10' },
    });

    const results = [];
    for (const productId of productIds) {
      const { incomingQty } = await store.runQuery(getOpenQuantities, productId);
      const { rows } = await store.runQuery(listOrders, { undeliveredProductId: productId });
      results.push([incomingQty, rows.length]);
    }
    expect(results).toEqual([
      [6_000, 1],
      [0, 0],
    ]);
  });
});

describe('the suggested quantity', () => {
  test('is 16 for stock 4, min 10, max 30, committed 2 and incoming 12', async () => {
    const productId = await createLowProduct({ purchasePrice: '2.5', taxPct: '20' });
    await moveStock(store, productId, 4);
    await createOrder(store, { status: 'confirmed', lines: [{ productId, qty: '2' }] });
    await createPurchase(productId, { status: 'confirmed', qty: '12' });

    const order = await openSuggestion();
    expect(order).toMatchObject({
      kind: 'purchase',
      status: 'draft',
      partyId: supplierId,
      total: 4800,
      quantities: { 'Blue Mug': 16 },
    });

    await store.runCommand(confirmOrder, order.id);
    expect(await store.runQuery(suggestReorders)).toMatchObject({
      suggestions: [],
      skippedProducts: [{ id: productId, incomingQty: 28_000 }],
    });
  });

  test.each([
    { stock: 10, minStock: '10', maxStock: '', expected: [['Atlas', { 'Blue Mug': 10 }]] },
    { stock: 2.25, minStock: '5', maxStock: '', expected: [['Atlas', { 'Blue Mug': 7.75 }]] },
    { stock: -3, minStock: '0', maxStock: '', expected: [['Atlas', { 'Blue Mug': 3 }]] },
    { stock: 5, minStock: '5', maxStock: '5', expected: [] },
    { stock: 11, minStock: '10', maxStock: '30', expected: [] },
    { stock: -1, minStock: '', maxStock: '30', expected: [] },
  ])('for stock $stock, min $minStock and max $maxStock', async ({ stock, expected, ...limits }) => {
    await moveStock(store, await createLowProduct(limits), stock, { allowNegativeStock: true });
    expect(await listSuggestions()).toEqual(expected);
  });

  test('is rounded up to whole packs, unless the pack has no purchase price and base units were bought last', async () => {
    const productId = await createLowProduct({
      packName: 'Case',
      packSize: '24',
      purchasePrice: '1',
      packPurchasePrice: '20',
    });
    const { id, lines } = await openSuggestion();
    expect(lines).toMatchObject([{ packName: 'Case', qty: 2_000, baseQty: 48_000, unitPrice: 200_000 }]);

    await store.runCommand(deleteDraft, id);
    await updateProduct(productId, { packPurchasePrice: '' });
    expect(await listSuggestions()).toEqual([['Atlas', { 'Blue Mug': 48 }]]);
    await createPurchase(productId, { qty: '3' });
    expect((await openSuggestion()).lines).toMatchObject([
      { packName: null, qty: 27_000, unitPrice: 10_000 },
    ]);
  });

  test('is left out for an archived product', async () => {
    await store.runCommand(setProductArchived, await createLowProduct(), true);
    expect(await store.runQuery(suggestReorders)).toEqual({ suggestions: [], skippedProducts: [] });
  });
});

describe('the supplier', () => {
  test('is the preferred one, or else the last active one bought from', async () => {
    const productId = await createLowProduct();
    const [latestId, earlierId, unusedId] = await Promise.all(
      ['Latest', 'Earlier', 'Unused'].map((name) => createParty(store, { name })),
    );
    await createPurchase(productId, { partyId: latestId, date: '2026-02-01' });
    await createPurchase(productId, { partyId: earlierId, date: '2026-01-01' });
    await createPurchase(productId, { partyId: unusedId, status: 'draft' });
    await store.runCommand(
      cancelOrder,
      await createPurchase(productId, { partyId: unusedId, status: 'confirmed' }),
    );
    await createOrder(store, { status: 'completed', partyId: unusedId, lines: [{ productId }] });
    const getSupplierName = async () => (await listSuggestions())[0][0];

    expect(await getSupplierName()).toBe('Atlas');
    expect((await store.runQuery(findLastSupplier, productId)).name).toBe('Latest');
    await store.runCommand(setPartyArchived, supplierId, true);
    expect(await getSupplierName()).toBe('Latest');
    await store.runCommand(saveParty, toPartyInput({ id: latestId, name: 'Latest', kind: 'customer' }));
    expect(await getSupplierName()).toBe('Earlier');
    await store.runCommand(setPartyArchived, earlierId, true);
    expect(await getSupplierName()).toBeNull();
    await store.runCommand(deleteParty, supplierId);
    expect((await store.runQuery(getProduct, productId)).preferredSupplierId).toBeNull();
  });

  test('survives an import that updates the product', async () => {
    await createLowProduct({ sku: 'MUG' });
    await importFile(store, 'SKU,Name\nMUG,Red Mug');
    expect(await listSuggestions()).toEqual([['Atlas', { 'Red Mug': 30 }]]);
  });

  test('groups the products, and those without one come last and get a draft without a party', async () => {
    await createLowProduct({ name: 'Apron', preferredSupplierId: null });
    await createLowProduct({
      name: 'Bowl',
      preferredSupplierId: await createParty(store, { name: 'Zenith' }),
    });
    await createLowProduct({ name: 'Dish' });
    await createLowProduct({ name: 'Cup' });
    expect(await listSuggestions()).toEqual([
      ['Atlas', { Cup: 30, Dish: 30 }],
      ['Zenith', { Bowl: 30 }],
      [null, { Apron: 30 }],
    ]);
    expect(await openSuggestion(null)).toMatchObject({ partyId: null, lines: [{ productName: 'Apron' }] });
  });
});

describe('opening a suggestion again', () => {
  test('updates its draft and keeps every edit', async () => {
    const ids = {};
    for (const name of ['Edited', 'Removed', 'Repriced', 'Restocked'])
      ids[name] = await createLowProduct({ name });
    const addedId = await createProduct(store, { name: 'Added' });
    const { id } = await openSuggestion();
    await editDraft(id, ({ lines: [edited, , repriced, restocked] }) => ({
      notes: 'Urgent',
      lines: [
        { ...edited, qty: '50' },
        { ...repriced, unitPrice: '9' },
        restocked,
        { ...edited, productId: addedId },
      ],
    }));
    for (const name of ['Edited', 'Removed', 'Repriced']) await moveStock(store, ids[name], 5);
    await moveStock(store, ids.Restocked, 20);
    await createLowProduct({ name: 'New' });
    store.clock.time = new Date('2026-03-12T12:00').getTime();

    for (const order of [await openSuggestion(), await openSuggestion()]) {
      expect(order.quantities).toEqual({ Edited: 50, Repriced: 25, Added: 30, New: 30 });
      expect(order).toMatchObject({ id, notes: 'Urgent', date: '2026-03-12', total: 22_500 });
    }
    expect(await store.runQuery(countOrders, {})).toBe(1);
  });

  test('refills an emptied draft, and leaves a draft of the trader’s own alone', async () => {
    const ownDraft = await store.runQuery(
      getOrder,
      await createPurchase(await createLowProduct(), { status: 'draft' }),
    );
    const { id } = await openSuggestion();
    await editDraft(id, () => ({ lines: [] }));
    expect(await openSuggestion()).toMatchObject({ id, quantities: { 'Blue Mug': 30 } });
    expect(await store.runQuery(getOrder, ownDraft.id)).toEqual(ownDraft);
  });

  test('follows the supplier chosen on the draft, or later on the product', async () => {
    const productId = await createLowProduct({ name: 'Apron', preferredSupplierId: null });
    for (const name of ['Bowl', 'Cup']) await createLowProduct({ name, preferredSupplierId: null });
    const { id } = await openSuggestion(null);
    await editDraft(id, ({ lines }) => ({ partyId: supplierId, lines: lines.slice(0, 2) }));
    await updateProduct(productId, { preferredSupplierId: await createParty(store, { name: 'Zenith' }) });

    expect(await listSuggestions()).toEqual([
      ['Atlas', { Bowl: 30 }],
      ['Zenith', { Apron: 30 }],
      [null, { Cup: 30 }],
    ]);
    expect(await openSuggestion()).toMatchObject({ id, lines: [{ productName: 'Bowl' }] });
  });

  test('offers the products past the line limit once the first order is confirmed', async () => {
    const rows = Array.from({ length: MAX_ORDER_LINE_COUNT + 3 }, (_, index) => `B${index},Bolt,1`);
    await importFile(store, ['SKU,Name,MinStock', ...rows].join('\n'));
    const { id } = await openSuggestion(null);
    expect((await openSuggestion(null)).lines).toHaveLength(MAX_ORDER_LINE_COUNT);
    await editDraft(id, () => ({ partyId: supplierId }));
    await store.runCommand(confirmOrder, id);
    expect((await openSuggestion(null)).lines).toHaveLength(3);
  });
});
