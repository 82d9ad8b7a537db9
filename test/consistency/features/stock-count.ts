import assert from 'node:assert/strict';
import {
  applyStockCount,
  discardStockCount,
  recordCountScan,
  setCountedQuantity,
  startStockCount,
} from '../../../src/core/counting';
import { getPack } from '../../../src/core/products';
import { getSignedQuantity } from '../../../src/core/stock';

/** Lets a count start on the fixture, which has one in progress. */
async function restartStockCount(context, categoryId) {
  await discardStockCount(context);
  await startStockCount(context, categoryId);
}

export const commands = {
  startStockCount: async ({ pickId, getBoolean }) => [
    getBoolean(0.3) ? restartStockCount : startStockCount,
    getBoolean(0.2) ? await pickId('categories') : null,
  ],
  setCountedQuantity: async ({ pickId, pickItem, pickDecimal, getBoolean }) => [
    setCountedQuantity,
    {
      productId: await pickId('products'),
      countedQty: getBoolean(0.8) ? pickDecimal(40, 3) : pickItem(['', '0']),
    },
  ],
  async recordCountScan({ pickRow, getBoolean }) {
    const product = await pickRow('products');
    return [recordCountScan, { productId: product.id, pack: getBoolean(0.5) ? getPack(product) : null }];
  },
  applyStockCount: ({ getBoolean }) => [applyStockCount, { allowNegativeStock: getBoolean(0.7) }],
  discardStockCount: () => [discardStockCount],
};

export const fixtureCommandNames = ['startStockCount', 'setCountedQuantity'];

export const invariants = {
  'a movement from a stock count is manual and no reversal': `
    select id from movements where isFromStockCount and (source <> 'manual' or reversedMovementId is not null)`,
};

export function assertTransition(previousState, state) {
  assertExpectedQuantities(previousState, state);
  assertCountMovements(previousState, state);
}

/** A line's `expectedQty` stays, or becomes the product's current stock. */
function assertExpectedQuantities(previousState, state) {
  for (const { productId, expectedQty } of state.stockCountLines) {
    const previousLine = previousState.stockCountLines.find((line) => line.productId === productId);
    if (expectedQty !== previousLine?.expectedQty)
      assert.equal(expectedQty, state.products.find(({ id }) => id === productId).stockQty);
  }
}

/** A count posts the differences of all the products that it covers at once, and then ends. */
function assertCountMovements({ movements, products, stockCounts, stockCountLines }, state) {
  const countMovements = state.movements
    .slice(movements.length)
    .filter(({ isFromStockCount }) => isFromStockCount);
  if (countMovements.length === 0) return;
  const [{ categoryId }] = stockCounts;
  const expectedDifferences = new Map();
  for (const { productId, countedQty, expectedQty } of stockCountLines) {
    const product = products.find(({ id }) => id === productId);
    const isCovered = !product.isArchived && (categoryId === null || categoryId === product.categoryId);
    if (isCovered && countedQty !== null && countedQty !== expectedQty)
      expectedDifferences.set(productId, countedQty - expectedQty);
  }
  assert.deepEqual(
    new Map(countMovements.map((movement) => [movement.productId, getSignedQuantity(movement)])),
    expectedDifferences,
  );
  assert.equal(state.stockCounts.length + state.stockCountLines.length, 0);
}
