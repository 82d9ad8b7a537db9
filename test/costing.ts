import { getProduct, saveProduct, toProductInput } from '../src/core/products';
import { getMarginReport, getStockValuation } from '../src/core/statistics';
import { getAverageCost, reverseMovement } from '../src/core/stock';
import { TEST_DATE, createOrder } from './core';

/** Creates an order of one line, completed unless `header` says otherwise. */
export function createLineOrder(store, kind, productId, qty, unitPrice, { line, ...header } = {}) {
  const lines = [{ productId, qty: String(qty), unitPrice: String(unitPrice), ...line }];
  return createOrder(store, { kind, status: 'completed', lines, ...header });
}

export async function setPurchasePrice(store, productId, purchasePrice) {
  const product = await store.runQuery(getProduct, productId);
  await store.runCommand(saveProduct, { ...toProductInput(product), purchasePrice: String(purchasePrice) });
}

/** In the order in which they were recorded. */
export function listRecordedMovements(store) {
  return store.runQuery((database) =>
    database.selectFrom('movements').selectAll().orderBy('rowid').execute(),
  );
}

export async function reverseMovementAt(store, index) {
  const { id } = (await listRecordedMovements(store)).at(index);
  await store.runCommand(reverseMovement, id, { allowNegativeStock: true });
}

export async function getCosts(store, productId) {
  const product = await store.runQuery(getProduct, productId);
  return { value: product.stockValue, averageCost: getAverageCost(product) };
}

export function getValuation(store, request) {
  return store.runQuery(getStockValuation, { currency: 'EUR', ...request });
}

export function getMargins(store, request) {
  return store.runQuery(getMarginReport, {
    currency: 'EUR',
    grouping: 'product',
    today: TEST_DATE,
    ...request,
  });
}
