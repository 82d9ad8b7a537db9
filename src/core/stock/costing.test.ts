import { createProduct, createTestStore, moveStock } from '../../../test/core';
import {
  createLineOrder,
  getCosts,
  listRecordedMovements,
  reverseMovementAt,
  setPurchasePrice,
} from '../../../test/costing';
import { deliverLines, returnLines } from '../../../test/fulfilment';
import { cancelOrder } from '../orders';
import { calculateMovementCosting, createBalance, toCostRate } from './costing';

let store;
let productId;
beforeEach(async () => {
  store = await createTestStore();
  productId = await createProduct(store, { purchasePrice: '2' });
});

const createPurchase = (...args) => createLineOrder(store, 'purchase', productId, ...args);
const createSale = (...args) => createLineOrder(store, 'sale', productId, ...args);
const listMovementCosts = async () => (await listRecordedMovements(store)).map(({ cost }) => cost);

test('an output costs the moving average, and a later price edit changes nothing', async () => {
  await moveStock(store, productId, 10);
  await createPurchase(10, 3, { line: { taxPct: '20' } });
  await createSale(5, 4);
  await setPurchasePrice(store, productId, 9);
  expect(await listRecordedMovements(store)).toMatchObject([
    { unitCost: 20_000, cost: 2000, currency: 'EUR' },
    { unitCost: 30_000, cost: 3000 },
    { unitCost: 25_000, cost: 1250 },
  ]);
  expect(await getCosts(store, productId)).toEqual({ value: 3750, averageCost: 25_000 });
});

test('a discounted pack of 3 for 10.00, sold singly, costs 10.00 and leaves no value', async () => {
  await createPurchase(1, 12.5, { line: { pack: { name: 'Box', size: 3000 }, discountPct: '20' } });
  for (let saleIndex = 0; saleIndex < 3; saleIndex++) await createSale(1, 5);
  expect(await listMovementCosts()).toEqual([1000, 333, 334, 333]);
  expect(await getCosts(store, productId)).toEqual({ value: 0, averageCost: 33_333 });
});

test('the value stays within half a cent over 10,000 outputs that each cost less than that', () => {
  const rate = toCostRate(43, 'EUR');
  let balance = createBalance(10_000_000, rate);
  let maxError = 0;
  while (balance.qty > 0) {
    ({ balance } = calculateMovementCosting(balance, -1000, rate));
    maxError = Math.max(maxError, Math.abs(balance.value * 100 - (balance.qty / 1000) * 43));
  }
  expect(maxError).toBe(50);
});

test('an input onto zero or negative stock resets the average', async () => {
  await createSale(4, 5);
  expect(await getCosts(store, productId)).toEqual({ value: -800, averageCost: null });
  await createPurchase(10, 3);
  expect(await getCosts(store, productId)).toEqual({ value: 1800, averageCost: 30_000 });
  await createSale(6, 5);
  await createPurchase(1, 7);
  expect(await getCosts(store, productId)).toEqual({ value: 700, averageCost: 70_000 });
  expect(await listMovementCosts()).toEqual([800, 3000, 1800, 700]);
});

test('a reversal, a return and a cancelled delivery cost what the original did', async () => {
  await moveStock(store, productId, 10);
  const completedId = await createSale(2, 4);
  const confirmedId = await createSale(9, 4, { status: 'confirmed' });
  await deliverLines(store, confirmedId, [3]);
  await setPurchasePrice(store, productId, 9);
  await createPurchase(5, 6);
  await deliverLines(store, confirmedId, [1]);
  await returnLines(store, completedId, [2]);
  await store.runCommand(cancelOrder, confirmedId, { allowDeliveryReversal: true });
  await reverseMovementAt(store, 0);
  expect(await listMovementCosts()).toEqual([2000, 400, 600, 3000, 400, 400, 1000, 2000]);
  expect(await getCosts(store, productId)).toEqual({ value: 3000, averageCost: 60_000 });
});

test('the parts in which a purchase is received and returned sum to its net amount', async () => {
  const orderId = await createPurchase(3, 3.3333, { status: 'confirmed' });
  for (let partIndex = 0; partIndex < 3; partIndex++) await deliverLines(store, orderId, [1]);
  for (const qty of [1, 2]) await returnLines(store, orderId, [qty]);
  expect(await listMovementCosts()).toEqual([333, 334, 333, 333, 667]);
});

test('a purchase return that exceeds the stock value leaves the rest at its average', async () => {
  const orderId = await createPurchase(10, 10);
  await createPurchase(10, 1);
  await createSale(9, 12);
  await returnLines(store, orderId, [10]);
  expect((await listMovementCosts()).at(-1)).toBe(10_000);
  expect(await getCosts(store, productId)).toEqual({ value: 550, averageCost: 55_000 });
});

test('a reversed input at a wrong price leaves no average', async () => {
  await setPurchasePrice(store, productId, 200);
  await moveStock(store, productId, 10);
  await setPurchasePrice(store, productId, 2);
  await reverseMovementAt(store, 0);
  await createSale(1, 4);
  expect(await listMovementCosts()).toEqual([200_000, 200_000, 200]);
});

test.each([
  ['JPY', 5],
  ['TND', 4585],
])('7 at 0.655 %s are worth %i minor units', async (currencyCode, value) => {
  store = await createTestStore({ currencyCode, numberBinding: 'android' });
  productId = await createProduct(store, { purchasePrice: '0.655' });
  await moveStock(store, productId, 7);
  expect(await listRecordedMovements(store)).toMatchObject([{ unitCost: 6550, cost: value }]);
});

test('refuses a value past the stored limit', async () => {
  await setPurchasePrice(store, productId, 11);
  await expect(moveStock(store, productId, 999_999_999_999)).rejects.toThrow('numberTooLarge');
  expect(await listMovementCosts()).toEqual([]);
});
