import assert from 'node:assert/strict';
import { recordMovement, reverseMovement } from '../../../src/core/stock';

export const commands = {
  recordMovement: async ({ pickId, pickItem, pickDecimal, pickDate, getBoolean }) => [
    recordMovement,
    {
      productId: await pickId('products'),
      type: pickItem(['input', 'output']),
      qty: pickDecimal(40, 3),
      date: pickDate(),
      note: '',
    },
    { allowNegativeStock: getBoolean(0.5) },
  ],
  reverseMovement: async ({ pickId, getBoolean }) => [
    reverseMovement,
    await pickId('movements', { source: 'manual' }),
    { allowNegativeStock: getBoolean(0.5) },
  ],
};

export const fixtureCommandNames = ['recordMovement'];

export const invariants = {
  'stock equals the sum of movements': `
    select id, stockQty from products
    where stockQty <> (select coalesce(sum(iif(type = 'input', qty, -qty)), 0) from movements where productId = products.id)`,
};

/** A movement never changes, and is deleted only with its product. */
export function assertTransition(previousState, state) {
  const productIds = new Set(state.products.map(({ id }) => id));
  const expectedMovements = previousState.movements.filter(({ productId }) => productIds.has(productId));
  assert.deepEqual(state.movements.slice(0, expectedMovements.length), expectedMovements);
}
