import { createTestStore, getStock, moveStock } from '../../../test/core';
import {
  createLineOrder,
  getCosts,
  getValuation,
  listRecordedMovements,
  reverseMovementAt,
} from '../../../test/costing';
import { assertInvariants } from '../../../test/consistency/state';
import { returnLines } from '../../../test/fulfilment';
import { importFile } from '../../../test/imports';
import { countProducts, getProduct, toProductInput } from '../products';
import { saveProductEntry } from '.';

const DAY_MS = 86_400_000;

let store;
beforeEach(async () => {
  store = await createTestStore();
});

const saveEntry = (input) =>
  store.runCommand(
    saveProductEntry,
    { ...toProductInput({ name: 'Mug', sku: 'MUG' }), openingStock: '', ...input },
    'Opening stock',
  );

async function getVerifiedCosts(productId) {
  await store.runQuery(assertInvariants);
  return getCosts(store, productId);
}

test('opening stock is one input at the purchase price', async () => {
  const id = await saveEntry({ purchasePrice: '2', openingStock: '12' });
  expect(await getStock(store, id)).toBe(12);
  expect(await listRecordedMovements(store)).toMatchObject([
    { type: 'input', source: 'manual', note: 'Opening stock', cost: 2400 },
  ]);
});

test.each(['', '0'])('an opening stock of "%s" records no movement', async (openingStock) => {
  await saveEntry({ openingStock });
  expect(await listRecordedMovements(store)).toEqual([]);
});

test('an invalid opening stock creates no product', async () => {
  await expect(saveEntry({ openingStock: '-1' })).rejects.toMatchObject({
    code: 'numberNegative',
    field: 'openingStock',
  });
  expect(await store.runQuery(countProducts, {})).toBe(0);
});

describe('stock that was entered without a purchase price', () => {
  let id;
  beforeEach(async () => {
    id = await saveEntry({ openingStock: '100' });
  });

  test('takes the first purchase price from that day on, and no later one', async () => {
    store.clock.time += DAY_MS;
    await saveEntry({ id, purchasePrice: '2' });
    await saveEntry({ id, purchasePrice: '9' });
    expect(await getVerifiedCosts(id)).toEqual({ value: 20_000, averageCost: 20_000 });
    expect((await getValuation(store, { date: '2026-03-10' })).totalValue).toBe(0);
    expect((await getValuation(store, { date: '2026-03-11' })).totalValue).toBe(20_000);
  });

  test('takes an imported purchase price', async () => {
    await importFile(store, 'SKU,Cost\nMUG,2');
    expect(await getVerifiedCosts(id)).toEqual({ value: 20_000, averageCost: 20_000 });
  });

  test('takes the cost of the first purchase rather than lowering it', async () => {
    await createLineOrder(store, 'purchase', id, 10, 2);
    expect(await getVerifiedCosts(id)).toEqual({ value: 22_000, averageCost: 20_000 });
    await moveStock(store, id, 5);
    expect(await getVerifiedCosts(id)).toEqual({ value: 23_000, averageCost: 20_000 });
  });

  test('keeps its average where a movement without a cost is taken back', async () => {
    await moveStock(store, id, 50);
    const saleId = await createLineOrder(store, 'sale', id, 10, 5);
    await saveEntry({ id, purchasePrice: '2' });
    await reverseMovementAt(store, 1);
    await returnLines(store, saleId, [10]);
    expect(await getVerifiedCosts(id)).toEqual({ value: 20_000, averageCost: 20_000 });
  });
});

test('free goods on a purchase order lower the average', async () => {
  const id = await saveEntry({});
  await createLineOrder(store, 'purchase', id, 10, 0);
  await createLineOrder(store, 'purchase', id, 10, 2);
  await saveEntry({ id, purchasePrice: '2' });
  expect(await getVerifiedCosts(id)).toEqual({ value: 2000, averageCost: 10_000 });
});

test("a unit without a price takes its share of the pack's", async () => {
  const id = await saveEntry({
    packName: 'Case',
    packSize: '24',
    packPurchasePrice: '10',
    packSalePrice: '30',
    salePrice: '1.5',
    openingStock: '48',
  });
  expect(await store.runQuery(getProduct, id)).toMatchObject({
    purchasePrice: 4167,
    salePrice: 15_000,
    stockValue: 2000,
  });
});
