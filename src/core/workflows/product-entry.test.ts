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
import { countProducts, toProductInput } from '../products';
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

async function expectCosts(productId, value, averageCost) {
  expect(await getCosts(store, productId)).toEqual({ value, averageCost });
  await store.runQuery(assertInvariants);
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
    await expectCosts(id, 20_000, 20_000);
    expect((await getValuation(store, { date: '2026-03-10' })).totalValue).toBe(0);
    expect((await getValuation(store, { date: '2026-03-11' })).totalValue).toBe(20_000);
  });

  test('takes an imported purchase price', async () => {
    await importFile(store, 'SKU,Cost\nMUG,2');
    await expectCosts(id, 20_000, 20_000);
  });

  test('takes the cost of the first purchase rather than lowering it', async () => {
    await createLineOrder(store, 'purchase', id, 10, 2);
    await expectCosts(id, 22_000, 20_000);
    await moveStock(store, id, 5);
    await expectCosts(id, 23_000, 20_000);
  });

  test('keeps its average where a movement without a cost is taken back', async () => {
    await moveStock(store, id, 50);
    const saleId = await createLineOrder(store, 'sale', id, 10, 5);
    await saveEntry({ id, purchasePrice: '2' });
    await reverseMovementAt(store, 1);
    await returnLines(store, saleId, [10]);
    await expectCosts(id, 20_000, 20_000);
  });
});

test('free goods on a purchase order lower the average', async () => {
  const id = await saveEntry({});
  await createLineOrder(store, 'purchase', id, 10, 0);
  await createLineOrder(store, 'purchase', id, 10, 2);
  await saveEntry({ id, purchasePrice: '2' });
  await expectCosts(id, 2000, 10_000);
});
