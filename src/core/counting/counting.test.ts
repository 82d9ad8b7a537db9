import { createOrder, createProduct, createTestStore, getStock, moveStock } from '../../../test/core';
import {
  deleteCategory,
  deleteProduct,
  getProduct,
  saveCategory,
  saveProduct,
  setProductArchived,
  toProductInput,
} from '../products';
import { listMovements } from '../stock';
import {
  applyStockCount,
  discardStockCount,
  findStockCountSummary,
  listCountItems,
  listRecentScans,
  recordCountScan,
  setCountedQuantity,
  startStockCount,
} from '.';

let store, categoryId, mugId, plateId, toteId;

beforeEach(async () => {
  store = await createTestStore();
  categoryId = await store.runCommand(saveCategory, { name: 'Kitchen' });
  mugId = await createProduct(store, { name: 'Mug', categoryId });
  plateId = await createProduct(store, { name: 'Plate', categoryId });
  toteId = await createProduct(store, { name: 'Tote' });
  for (const productId of [mugId, plateId, toteId]) await moveStock(store, productId, 20);
});

function typeCount(productId, countedQty) {
  return store.runCommand(setCountedQuantity, { productId, countedQty });
}

function scanProduct(productId, pack = null) {
  return store.runCommand(recordCountScan, { productId, pack });
}

function sellProduct(productId, qty) {
  return createOrder(store, { status: 'completed', lines: [{ productId, qty }] });
}

async function listNames(filter) {
  return (await store.runQuery(listCountItems, filter)).rows.map(({ name }) => name);
}

describe('a count of everything', () => {
  beforeEach(() => store.runCommand(startStockCount, null));

  test.each([
    ['type 17, sell 4', -3, 13],
    ['sell 4, type 13', -3, 13],
    ['type 17, sell 4, scan', -2, 14],
    ['type 17, sell 4, type 12', -4, 12],
    ['type 17, sell 4, clear, sell 1, scan', -14, 1],
    ['scan, scan, pack 24', 6, 26],
    ['scan, type 17.5, scan', -1.5, 18.5],
    ['type 0', -20, 0],
  ])('stock 20, %s: applies %d and leaves %d', async (steps, expectedDifference, expectedStock) => {
    const actions = {
      type: (text) => typeCount(mugId, text),
      clear: () => typeCount(mugId, ''),
      sell: (text) => sellProduct(mugId, text),
      scan: () => scanProduct(mugId),
      pack: (text) => scanProduct(mugId, { name: 'Case', size: text * 1000 }),
    };
    for (const [action, text] of steps.split(', ').map((step) => step.split(' ')))
      await actions[action](text);
    const { rows } = await store.runQuery(listCountItems, { status: 'different' });
    expect(rows).toMatchObject([{ id: mugId, differenceQty: expectedDifference * 1000 }]);

    store.clock.time += 1;
    expect(await store.runCommand(applyStockCount)).toBe(1);
    expect(await getStock(store, mugId)).toBe(expectedStock);
    const [movement, ...earlierMovements] = (await store.runQuery(listMovements, {})).rows;
    expect(movement).toMatchObject({
      qty: Math.abs(expectedDifference) * 1000,
      source: 'manual',
      isFromStockCount: true,
    });
    expect(earlierMovements.filter(({ isFromStockCount }) => isFromStockCount)).toEqual([]);
  });

  test('matching, cleared and uncounted products get no movement, and a count applies once', async () => {
    await typeCount(mugId, '20');
    await typeCount(plateId, '3');
    await typeCount(plateId, ' ');
    expect(await store.runQuery(findStockCountSummary)).toMatchObject({
      productCount: 3,
      countedCount: 1,
      differenceCount: 0,
    });
    expect(await store.runCommand(applyStockCount)).toBe(0);
    expect((await store.runQuery(listMovements, {})).rows).toHaveLength(3);
    await expect(store.runCommand(applyStockCount)).rejects.toMatchObject({ code: 'notFound' });
  });

  test('a difference that makes stock negative needs consent, and applies nothing until then', async () => {
    await typeCount(mugId, '2');
    await typeCount(plateId, '25');
    await sellProduct(mugId, '4');
    await expect(store.runCommand(applyStockCount)).rejects.toMatchObject({ code: 'stockShortage' });
    expect(await getStock(store, plateId)).toBe(20);
    await store.runCommand(applyStockCount, { allowNegativeStock: true });
    expect([await getStock(store, mugId), await getStock(store, plateId)]).toEqual([-2, 25]);
  });

  test('survives a restart, blocks a second count, and can be discarded', async () => {
    await typeCount(mugId, '17');
    await expect(typeCount(mugId, '-1')).rejects.toMatchObject({ code: 'numberNegative' });
    await store.close();
    store = await createTestStore({ directory: store.directory });
    await expect(store.runCommand(startStockCount, categoryId)).rejects.toMatchObject({
      code: 'stockCountInProgress',
    });
    expect(await scanProduct(mugId)).toBe(18_000);

    await store.runCommand(discardStockCount);
    expect(await store.runQuery(findStockCountSummary)).toBeNull();
    expect(await getStock(store, mugId)).toBe(20);
    await store.runCommand(startStockCount, null);
    expect(await listNames({ status: 'counted' })).toEqual([]);
  });

  test('leaves out products that are deleted or archived', async () => {
    for (const productId of [mugId, plateId, toteId]) await typeCount(productId, '5');
    await store.runCommand(deleteProduct, mugId);
    await store.runCommand(setProductArchived, plateId, true);
    await expect(scanProduct(plateId)).rejects.toMatchObject({ code: 'archivedProductNotCountable' });
    expect(await store.runQuery(findStockCountSummary)).toMatchObject({
      productCount: 1,
      countedCount: 1,
      differenceCount: 1,
    });
    expect(await listNames({ status: 'different' })).toEqual(['Tote']);
    await store.runCommand(applyStockCount);
    expect([await getStock(store, plateId), await getStock(store, toteId)]).toEqual([20, 5]);
  });

  test('filters by status and text, and keeps the rows that were entered under the filter', async () => {
    await typeCount(mugId, '0');
    const keepEnteredAfter = store.clock.time++;
    await typeCount(plateId, '20');
    expect(await listNames({ status: 'counted' })).toEqual(['Mug', 'Plate']);
    expect(await listNames({ status: 'counted', searchText: 'pla' })).toEqual(['Plate']);
    expect(await listNames({ status: 'uncounted' })).toEqual(['Tote']);
    expect(await listNames({ status: 'uncounted', keepEnteredAfter })).toEqual(['Plate', 'Tote']);
  });

  test('lists scans with the last one first, and typing keeps that order', async () => {
    for (const productId of [toteId, mugId, toteId]) await scanProduct(productId);
    await typeCount(mugId, '');
    await typeCount(plateId, '4');
    expect(await store.runQuery(listRecentScans)).toMatchObject([
      { name: 'Tote', countedQty: 2000 },
      { name: 'Mug', countedQty: null },
    ]);
  });
});

describe('a count of one category', () => {
  beforeEach(() => store.runCommand(startStockCount, categoryId));

  test('covers only the products that are in it', async () => {
    await expect(scanProduct(toteId)).rejects.toMatchObject({
      code: 'productOutsideStockCount',
      parameters: { name: 'Tote', categoryName: 'Kitchen' },
    });
    await typeCount(mugId, '17');
    await typeCount(plateId, '17');
    await store.runCommand(saveProduct, {
      ...toProductInput(await store.runQuery(getProduct, plateId)),
      categoryId: null,
    });
    expect(await listNames({})).toEqual(['Mug']);
    expect(await store.runQuery(findStockCountSummary)).toMatchObject({ productCount: 1, countedCount: 1 });
    expect(await store.runCommand(applyStockCount)).toBe(1);
  });

  test('ends when the emptied category is deleted', async () => {
    await scanProduct(mugId);
    for (const productId of [mugId, plateId]) await store.runCommand(deleteProduct, productId);
    await store.runCommand(deleteCategory, categoryId);
    expect(await store.runQuery(findStockCountSummary)).toBeNull();
  });
});
