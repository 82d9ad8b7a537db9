import { readState } from '../../../test/consistency/state';
import {
  createOrder,
  createParty,
  createProduct,
  createTestStore,
  getStock,
  moveStock,
} from '../../../test/core';
import { deliverLines, returnLines } from '../../../test/fulfilment';
import { sumBy, toDecimalText } from '../lib';
import { getOrder, listOrders } from '../orders';
import { updateSettings } from '../settings';
import { createRandom } from '../workflows/sample-data/random';
import { closeOrderShort, stepLineQuantity } from '.';

async function createShop(settings = {}) {
  const store = await createTestStore();
  await store.runCommand(updateSettings, { companyName: 'Harbour Goods', ...settings });
  const [productId, partyId] = [await createProduct(store), await createParty(store)];
  const createIssuedOrder = (lines, header = {}) =>
    createOrder(store, {
      status: 'completed',
      partyId,
      ...header,
      lines: lines.map((line) => ({ productId, ...line })),
    });
  return { store, productId, createIssuedOrder };
}

test.each([
  ['sale', 'CN', -1],
  ['purchase', 'PC', 1],
])(
  'a return on a %s credits the order’s price and moves stock back unless told not to',
  async (kind, prefix, sign) => {
    const { store, productId, createIssuedOrder } = await createShop();
    const orderId = await createIssuedOrder([{ qty: '5', discountPct: '10', taxPct: '20' }], { kind });
    expect(await returnLines(store, orderId, [2])).toMatchObject({
      number: `${prefix}-00001`,
      subtotal: 18_00,
      taxTotal: 3_60,
      total: 21_60,
    });
    expect(await getStock(store, productId)).toBe(sign * 3);
    await returnLines(store, orderId, [1], { isRestocked: false });
    expect(await getStock(store, productId)).toBe(sign * 3);
    expect((await store.runQuery(listOrders, { searchText: `${prefix}-00002` })).rows).toMatchObject([
      { id: orderId, total: 54_00 },
    ]);
  },
);

test('each of six tax-inclusive 9.99 items credits 9.99', async () => {
  const { store, createIssuedOrder } = await createShop({ hasTaxInclusivePrices: true });
  const orderId = await createIssuedOrder([
    { qty: '6', unitPrice: '9.99', taxPct: '20' },
    { qty: '0.5', unitPrice: '2.01', taxPct: '20' },
  ]);
  for (let itemIndex = 0; itemIndex < 6; itemIndex++) {
    const { total, taxTotal } = await returnLines(store, orderId, [1]);
    expect(total).toBe(9_99);
    expect([1_66, 1_67]).toContain(taxTotal);
  }
});

test('refuses more than was delivered, an early or future date and an open order, and changes nothing', async () => {
  const { store, createIssuedOrder } = await createShop();
  const orderId = await createIssuedOrder([{ qty: '100' }], { status: 'confirmed' });
  await deliverLines(store, orderId, [60]);
  await expect(returnLines(store, orderId, [1])).rejects.toThrow('orderActionNotAllowed');
  await store.runCommand(closeOrderShort, orderId);
  await returnLines(store, orderId, [10], { isRestocked: false });

  const state = await store.runQuery(readState);
  await expect(returnLines(store, orderId, [51])).rejects.toMatchObject({
    code: 'returnTooLarge',
    parameters: { maxQuantity: 50 },
  });
  await expect(returnLines(store, orderId, [0])).rejects.toThrow('quantitiesEmpty');
  await expect(returnLines(store, orderId, [1], { date: '2026-03-09' })).rejects.toMatchObject({
    code: 'creditNoteBeforeOrder',
    field: 'date',
  });
  await expect(returnLines(store, orderId, [1], { date: '2026-03-11' })).rejects.toMatchObject({
    code: 'dateInFuture',
    field: 'date',
  });
  expect(await store.runQuery(readState)).toEqual(state);
});

test('warns before a return to the supplier makes stock negative, and uses no number for it', async () => {
  const { store, productId, createIssuedOrder } = await createShop();
  const orderId = await createIssuedOrder([{ qty: '5' }], { kind: 'purchase' });
  await moveStock(store, productId, -4);
  await expect(returnLines(store, orderId, [2])).rejects.toThrow('stockShortage');
  expect((await returnLines(store, orderId, [2], { allowNegativeStock: true })).number).toBe('PC-00001');
  expect(await getStock(store, productId)).toBe(-1);
});

test.each([
  ['', 1, '24'],
  ['24', 1, '30'],
  ['5', -1, '0'],
  ['99', -1, '30'],
])('stepping "%s" by %i pack gives %s', (text, stepCount, expectedText) => {
  const line = { packSize: 24_000, deliveredQty: 48_000, returnedQty: 18_000 };
  expect(stepLineQuantity(line, 'return', text, stepCount)).toBe(expectedText);
});

test.each([
  ['EUR', false],
  ['EUR', true],
  ['JPY', true],
  ['TND', false],
])(
  'returning everything in random steps credits exactly the order’s totals (%s, tax included: %s)',
  async (currency, isTaxInclusive) => {
    const { store, createIssuedOrder } = await createShop({
      currency,
      hasTaxInclusivePrices: isTaxInclusive,
    });
    const { getInteger, pickItem } = createRandom(8);
    for (let orderIndex = 0; orderIndex < 10; orderIndex++) {
      const lines = Array.from({ length: getInteger(1, 5) }, () => ({
        qty: toDecimalText(getInteger(1, 9_000), 3),
        unitPrice: toDecimalText(getInteger(0, pickItem([300, 500_000])), 4),
        discountPct: pickItem(['', '12.5', '33.333']),
        taxPct: pickItem(['', '5.5', '20', '100']),
      }));
      const order = await store.runQuery(getOrder, await createIssuedOrder(lines));
      expect(order).toMatchObject({ currency, isTaxInclusive });

      const creditNotes = [];
      let remainders = order.lines.map((line) => line.baseQty);
      while (remainders.some(Boolean)) {
        const quantities = remainders.map((remainder) => Math.min(remainder, getInteger(1, 3_000)));
        creditNotes.push(
          await returnLines(
            store,
            order.id,
            quantities.map((qty) => toDecimalText(qty, 3)),
          ),
        );
        remainders = remainders.map((remainder, lineIndex) => remainder - quantities[lineIndex]);
      }
      for (const column of ['subtotal', 'taxTotal', 'total']) {
        expect(sumBy(creditNotes, (creditNote) => creditNote[column])).toBe(order[column]);
        expect(creditNotes.filter((creditNote) => creditNote[column] < 0)).toEqual([]);
      }
    }
  },
);
