import assert from 'node:assert/strict';
import { confirmOrder, deleteDraft, markOrderSent, saveDraft, signOrder } from '../../../src/core/orders';
import { cancelOrderAndSettle, completeOrderAndSettle } from '../../../src/core/workflows';

const NEXT_STATUSES = {
  draft: ['draft', 'confirmed', 'completed', 'cancelled', 'deleted'],
  confirmed: ['confirmed', 'completed', 'cancelled'],
  completed: ['completed'],
  cancelled: ['cancelled'],
};

async function pickOrderInput({ pickId, pickItem, pickDecimal, pickDate, getInteger }, { id, kind }) {
  const lines = [];
  for (let lineCount = getInteger(0, 5); lineCount > 0; lineCount--)
    lines.push({
      productId: await pickId('products'),
      qty: pickDecimal(9, 3),
      unitPrice: pickDecimal(50, 4),
      discountPct: pickItem(['', '12.5']),
      taxPct: pickItem(['', '5.5', '20']),
    });
  return { id, kind, partyId: await pickId('parties', { kind: 'both' }), date: pickDate(), notes: '', lines };
}

export const commands = {
  createDraft: async (picker) => [
    saveDraft,
    await pickOrderInput(picker, { kind: picker.pickItem(['sale', 'purchase']) }),
  ],
  updateDraft: async (picker) => [
    saveDraft,
    await pickOrderInput(picker, await picker.pickRow('orders', { status: 'draft' })),
  ],
  deleteDraft: async ({ pickId }) => [deleteDraft, await pickId('orders', { status: 'draft' })],
  confirmOrder: async ({ pickId }) => [confirmOrder, await pickId('orders', { status: 'draft' })],
  completeOrder: async ({ pickId, getBoolean }) => [
    completeOrderAndSettle,
    await pickId('orders', { status: 'confirmed' }),
    { allowNegativeStock: getBoolean(0.7) },
  ],
  cancelOrder: async ({ pickId, getBoolean }) => [
    cancelOrderAndSettle,
    await pickId('orders'),
    { allowDeliveryReversal: getBoolean(0.8), allowNegativeStock: getBoolean(0.7) },
  ],
  signOrder: async ({ pickId }) => [
    signOrder,
    await pickId('orders'),
    { svgPath: 'M0 0L9 9', width: 9, height: 9 },
  ],
  markOrderSent: async ({ pickId }) => [markOrderSent, await pickId('orders')],
};

export const fixtureCommandNames = [
  'createDraft',
  'createDraft',
  'createDraft',
  'confirmOrder',
  'confirmOrder',
  'completeOrder',
];

export const invariants = {
  'order numbers are unique':
    'select number from orders where number is not null group by number having count(*) > 1',
  'each counter covers the numbers that it issued': `
    select name from numberSeries where lastIssuedNumber < (select count(number) from orders where kind = name)`,
  "an order's totals equal the sums of its lines' shares": `
    select id from orders
    where (subtotal, taxTotal) <> (select total(netShare), total(taxShare) from orderLines where orderId = orders.id)`,
  'exactly the numbered orders have a snapshot': `
    select id from orders where (number is not null) <> (id in (select orderId from orderSnapshots))`,
};

export function assertTransition(previousState, state) {
  for (const { id, status, number, total } of previousState.orders) {
    const order = state.orders.find((row) => row.id === id) ?? { status: 'deleted' };
    assert.ok(
      NEXT_STATUSES[status].includes(order.status),
      `order ${id} went from ${status} to ${order.status}`,
    );
    if (status !== 'draft') assert.deepEqual([order.number, order.total], [number, total]);
  }
}
