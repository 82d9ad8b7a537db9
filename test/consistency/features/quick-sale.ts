import assert from 'node:assert/strict';
import { getDraft } from '../../../src/core/orders';
import { ensureWalkInCustomer } from '../../../src/core/parties';
import { reviseOrderAndSettle, completeDraft, confirmDraft } from '../../../src/core/workflows';

const WALK_IN_NAMES = ['Walk-in customer', 'Client de passage'];

/** Picks a stored draft or an unsaved copy of it, with or without its party. */
async function pickArguments({ store, pickId, pickItem, getBoolean }) {
  const draft = await store.runQuery(getDraft, await pickId('orders', { status: 'draft' }));
  return [
    { ...draft, id: getBoolean(0.5) ? draft.id : undefined, partyId: pickItem([draft.partyId, null]) },
    { walkInName: pickItem(WALK_IN_NAMES), allowNegativeStock: getBoolean(0.7) },
  ];
}

export const commands = {
  confirmDraft: async (picker) => [confirmDraft, ...(await pickArguments(picker))],
  completeDraft: async (picker) => [completeDraft, ...(await pickArguments(picker))],
  ensureWalkInCustomer: ({ pickItem }) => [ensureWalkInCustomer, pickItem(WALK_IN_NAMES)],
  reviseOrder: async ({ pickId, getBoolean }) => [
    reviseOrderAndSettle,
    await pickId('orders', { status: 'confirmed' }),
    { allowDeliveryReversal: getBoolean(0.7), allowNegativeStock: true },
  ],
};

export const invariants = {
  'the walk-in customer has only sales': `
    select orders.id from orders join parties on parties.id = partyId where isWalkIn and orders.kind <> 'sale'`,
  'a revised order is numbered, cancelled and of the same kind as its revision': `
    select revision.id from orders revision join orders original on original.id = revision.revisedOrderId
    where original.status <> 'cancelled' or original.number is null or original.kind <> revision.kind`,
  'an order has at most one revision': `
    select revisedOrderId from orders where revisedOrderId is not null group by revisedOrderId having count(*) > 1`,
};

export function assertTransition(previousState, state) {
  for (const { id } of previousState.parties.filter((party) => party.isWalkIn)) {
    const party = state.parties.find((row) => row.id === id);
    assert.ok(
      party?.isWalkIn && WALK_IN_NAMES.includes(party.name),
      `walk-in customer ${id} was edited or deleted`,
    );
  }
}
