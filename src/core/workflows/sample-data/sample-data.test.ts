import { createOrder, createProduct, createTestStore, moveStock } from '../../../../test/core';
import { assertInvariants, readState } from '../../../../test/consistency/state';
import { countOrders, sumOrders } from '../../orders';
import { findProductByBarcode, listProducts } from '../../products';
import { getSettings, listNumberSeries, updateSettings } from '../../settings';
import { getDashboard } from '../../statistics';
import { listMovements } from '../../stock';
import { countAddedRecords, eraseAllData, getSampleDataStatus, loadSampleData, removeSampleData } from '..';

const SHORT_HISTORY = { monthCount: 0 };
const IMAGE = { fileName: 'a.png', mimeType: 'image/png', thumbnail: null, content: new Uint8Array([1]) };

async function sumSales(store, from, to) {
  const filter = { kind: 'sale', statuses: ['completed'], dateRange: { from, to } };
  return (await store.runQuery(sumOrders, filter))[0].total;
}

test('loads three growing, seasonal years that end at the current time', async () => {
  const store = await createTestStore();
  store.clock.time = new Date('2026-01-01T00:05').getTime();
  await store.runCommand(loadSampleData);
  await store.runQuery(assertInvariants);

  const yearTotals = await Promise.all(
    [2023, 2024, 2025].map((year) => sumSales(store, `${year}-01-01`, `${year}-12-31`)),
  );
  expect(yearTotals[1]).toBeGreaterThan(yearTotals[0] * 1.1);
  expect(yearTotals[2]).toBeGreaterThan(yearTotals[1] * 1.1);
  expect(await sumSales(store, '2024-12-01', '2024-12-31')).toBeGreaterThan(
    1.5 * (await sumSales(store, '2025-02-01', '2025-02-28')),
  );
  expect(await store.runQuery(countOrders, { statuses: ['cancelled'] })).toBeGreaterThan(0);
  expect(await store.runQuery(getDashboard, '2026-01-01')).toMatchObject({
    openOrderCount: 4,
    monthSales: [{ currency: 'EUR' }],
    monthPurchases: [{ currency: 'EUR' }],
  });
  expect((await store.runQuery(listMovements, {})).rows[0].date).toBe(store.clock.time);
  const { rows } = await store.runQuery(listProducts, { hasAlert: true });
  expect(new Set(rows.map(({ alert }) => alert))).toEqual(new Set(['low', 'over']));
});

test.each([
  ['EUR', 10],
  ['TND', 10],
  ['JPY', 1000],
])('prices the product with barcode 2000000000015 in %s at %d', async (currencyCode, price) => {
  const store = await createTestStore({ currencyCode });
  await store.runCommand(loadSampleData, SHORT_HISTORY);
  expect(await store.runQuery(findProductByBarcode, '2000000000015')).toMatchObject({
    name: 'Blue Mug',
    salePrice: price * 10_000,
  });
});

test('neither loads into nor removes from a database with real records', async () => {
  const store = await createTestStore();
  await createProduct(store);
  await expect(store.runCommand(loadSampleData)).rejects.toMatchObject({ code: 'sampleDataUnavailable' });
  await expect(store.runCommand(removeSampleData)).rejects.toMatchObject({ code: 'notFound' });
  expect(await store.runQuery(getSampleDataStatus)).toBe('unavailable');
});

test.each([
  ['a first launch', null],
  [
    'a company that is set up',
    { companyName: 'Own Shop', numberSeries: [{ name: 'sale', prefix: 'S', nextNumber: '700' }] },
  ],
])('counts added records, and removal returns to %s', async (_, settings) => {
  const store = await createTestStore();
  if (settings) await store.runCommand(updateSettings, { ...settings, logo: IMAGE });
  const expectedState = await store.runQuery(readState);
  await store.runCommand(loadSampleData, SHORT_HISTORY);
  expect((await store.runQuery(getSettings)).companyName).toBe(settings?.companyName ?? 'Harbour Goods');
  expect(await store.runQuery(countAddedRecords)).toBe(0);

  const productId = await createProduct(store, { photo: IMAGE });
  await moveStock(store, productId, 5);
  await createOrder(store, { status: 'completed', lines: [{ productId }] });
  expect(await store.runQuery(countAddedRecords)).toBe(4);
  await store.runCommand(removeSampleData);
  expect(await store.runQuery(readState)).toEqual(expectedState);
});

test('removal keeps the settings that were changed after loading', async () => {
  const store = await createTestStore();
  await store.runCommand(loadSampleData, SHORT_HISTORY);
  await store.runCommand(updateSettings, { companyName: 'Own Shop', currency: 'GBP', logo: IMAGE });
  await store.runCommand(removeSampleData);
  expect(await store.runQuery(getSettings)).toMatchObject({
    companyName: 'Own Shop',
    currency: 'GBP',
    logoId: expect.any(String),
    address: null,
    email: null,
  });
});

test('removal keeps a next number that was raised after loading', async () => {
  const store = await createTestStore();
  await store.runCommand(loadSampleData, SHORT_HISTORY);
  await store.runCommand(updateSettings, {
    numberSeries: [{ name: 'sale', prefix: 'S', nextNumber: '1500' }],
  });
  await store.runCommand(removeSampleData);
  expect((await store.runQuery(listNumberSeries)).slice(0, 2)).toMatchObject([
    { prefix: 'S', nextNumber: 1500, lastIssuedNumber: 0 },
    { prefix: 'PO-', nextNumber: 1, lastIssuedNumber: 0 },
  ]);
});

test('erasing all data returns to the first launch', async () => {
  const store = await createTestStore();
  const expectedState = await store.runQuery(readState);
  await store.runCommand(updateSettings, { companyName: 'Own Shop', logo: IMAGE });
  await store.runCommand(loadSampleData, SHORT_HISTORY);
  await store.runCommand(eraseAllData);
  expect(await store.runQuery(readState)).toEqual(expectedState);
});
