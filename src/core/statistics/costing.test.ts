import { createParty, createProduct, createTestStore, moveStock } from '../../../test/core';
import { createLineOrder, getMargins, getValuation, setPurchasePrice } from '../../../test/costing';
import { deliverLines, returnLines } from '../../../test/fulfilment';
import { closeOrderShort } from '../fulfilment';
import { getStartOfDay } from '../lib';
import { completeOrder } from '../orders';
import { saveCategory, setProductArchived } from '../products';
import { updateSettings } from '../settings';
import { calculateMarginPercent, getMargin } from '.';

let store;
let productId;
beforeEach(async () => {
  store = await createTestStore();
  productId = await createProduct(store, { purchasePrice: '2' });
});

const createPurchase = (...args) => createLineOrder(store, 'purchase', productId, ...args);
const createSale = (...args) => createLineOrder(store, 'sale', productId, ...args);
const getTotalValue = async (date) => (await getValuation(store, { date })).totalValue;

test('10 bought at 2.00 and 10 at 3.00, and 5 sold at 4.00, give a value of 37.50 and a margin of 7.50', async () => {
  await createPurchase(10, 2);
  await createPurchase(10, 3);
  await createSale(5, 4, { line: { taxPct: '20' } });
  expect(await getTotalValue()).toBe(3750);
  for (const grouping of ['day', 'month', 'year', 'party', 'product']) {
    const { rows, total } = await getMargins(store, { grouping });
    expect([rows.map(getMargin), getMargin(total), calculateMarginPercent(total)]).toEqual([
      [750],
      750,
      37_500,
    ]);
  }
});

test('a valuation filters by category, includes archived and negative stock, and totals past its row limit', async () => {
  const categoryId = await store.runCommand(saveCategory, { name: 'Tea' });
  const archivedId = await createProduct(store, { name: 'Assam', purchasePrice: '5', categoryId });
  await moveStock(store, archivedId, 3);
  await store.runCommand(setProductArchived, archivedId, true);
  await moveStock(store, await createProduct(store, { name: 'Leaflet' }), 9);
  await moveStock(store, productId, -1, { allowNegativeStock: true });
  await createProduct(store, { name: 'Teapot', categoryId });
  for (const date of [undefined, '2026-03-10']) {
    expect(await getValuation(store, { date, rowLimit: 1 })).toMatchObject({
      rows: [{ name: 'Assam', categoryName: 'Tea', isArchived: true, qty: 3000, value: 1500 }],
      totalValue: 1300,
      productCount: 3,
      negativeStockCount: 1,
      zeroCostCount: 1,
    });
    expect(await getValuation(store, { date, categoryId })).toMatchObject({
      totalValue: 1500,
      productCount: 1,
    });
  }
});

test('a backdated input counts from its date and changes no recorded cost', async () => {
  await createSale(5, 4);
  await setPurchasePrice(store, productId, 3);
  await moveStock(store, productId, 10, { date: '2026-03-01' });
  expect(await Promise.all(['2026-02-28', '2026-03-01', '2026-03-10', undefined].map(getTotalValue))).toEqual(
    [0, 3000, 1500, 1500],
  );
  expect((await getMargins(store)).total.cost).toBe(1000);
});

test('a backdated output costs the current average, and gives past stock no negative value', async () => {
  await moveStock(store, productId, 10, { date: '2026-03-01' });
  await createPurchase(10, 3);
  await moveStock(store, productId, -2, { date: '2026-03-02' });
  await moveStock(store, productId, -7, { date: '2026-03-03' });
  expect(await Promise.all(['2026-03-02', '2026-03-03', '2026-03-10'].map(getTotalValue))).toEqual([
    1500, 0, 2750,
  ]);
});

test('a credit note counts in its own period, and only a restocked return takes its cost back', async () => {
  await createPurchase(20, 2);
  const orderId = await createSale(10, 5, { status: 'confirmed' });
  await deliverLines(store, orderId, [6]);
  await store.runCommand(closeOrderShort, orderId);
  await createPurchase(20, 9);
  store.clock.time = new Date('2026-06-02T12:00').getTime();
  await returnLines(store, orderId, [2], { date: '2026-04-02' });
  await returnLines(store, orderId, [1], { date: '2026-06-02', isRestocked: false });
  expect((await getMargins(store, { grouping: 'month' })).rows).toMatchObject([
    { id: '2026-03', netSales: 3000, cost: 1200, hasOrders: true },
    { id: '2026-04', netSales: -1000, cost: -400, hasOrders: false },
    { id: '2026-05', netSales: 0, cost: 0 },
    { id: '2026-06', netSales: -500, cost: 0 },
  ]);
  expect((await getMargins(store)).rows).toMatchObject([{ qty: 3000, netSales: 1500, cost: 800 }]);
});

test('a ranking is by margin, covers only completed sales in its range, and totals past its row limit', async () => {
  await createSale(10, 2.1, { partyId: await createParty(store, { name: 'Ann' }) });
  await createSale(1, 5, { partyId: await createParty(store, { name: 'Bob' }) });
  await createSale(1, 50, { date: '2026-02-28' });
  await deliverLines(store, await createSale(2, 50, { status: 'confirmed' }), [1]);
  const dateRange = { from: '2026-03-01', to: '2026-03-31' };
  expect(await getMargins(store, { grouping: 'party', dateRange, rowLimit: 1 })).toMatchObject({
    rows: [{ name: 'Bob', netSales: 500, cost: 200 }],
    total: { netSales: 2600, cost: 2200 },
    uncostedSales: 0,
  });
});

test('after a change of currency, stock restarts at its purchase price and no amount is added across currencies', async () => {
  await createPurchase(10, 2);
  const firstSaleId = await createSale(2, 4, { status: 'confirmed' });
  const secondSaleId = await createSale(1, 7, { status: 'confirmed' });
  const purchaseId = await createPurchase(4, 3, { status: 'confirmed' });
  await store.runCommand(updateSettings, { companyName: 'Harbour Goods', currency: 'JPY' });
  await setPurchasePrice(store, productId, 300);
  await store.runCommand(completeOrder, firstSaleId);
  const formerValuation = { currency: 'EUR', currencies: ['EUR'], totalValue: 1600 };
  expect(await getValuation(store, { currency: 'JPY' })).toMatchObject(formerValuation);

  store.clock.time = getStartOfDay('2026-03-11');
  await createSale(1, 500);
  for (const orderId of [secondSaleId, purchaseId]) await store.runCommand(completeOrder, orderId);
  await returnLines(store, firstSaleId, [1]);
  for (const date of [undefined, '2026-03-11'])
    expect(await getValuation(store, { date })).toMatchObject({ currencies: ['JPY'], totalValue: 11 * 300 });
  expect(await getValuation(store, { date: '2026-03-10' })).toMatchObject(formerValuation);
  expect(await getMargins(store)).toMatchObject({ total: { netSales: 400, cost: 200 }, uncostedSales: 700 });
  expect((await getMargins(store, { currency: 'JPY' })).total).toEqual({ netSales: 500, cost: 300 });
});

test('a margin report sums the sales that have no cost, after credit notes', async () => {
  await createSale(1, 4);
  await returnLines(store, await createLineOrder(store, 'sale', await createProduct(store), 3, 5), [1]);
  for (const grouping of ['month', 'party', 'product'])
    expect((await getMargins(store, { grouping, rowLimit: 1 })).zeroCostSales).toBe(1000);
});
