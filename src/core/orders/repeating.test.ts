import { TEST_DATE, createOrder, createParty, createProduct, createTestStore } from '../../../test/core';
import { ensureWalkInCustomer, getParty, saveParty, toPartyInput } from '../parties';
import { updateSettings } from '../settings';
import { cancelOrder, copyOrderToDraft, findLastPrice, getOrder } from '.';

const CASE = { name: 'Case', size: 24_000 };

let store;
let partyId;
let productId;
beforeEach(async () => {
  store = await createTestStore();
  partyId = await createParty(store);
  productId = await createProduct(store);
});

function createSale(line, header = {}) {
  return createOrder(store, {
    status: 'completed',
    partyId,
    lines: [{ productId, taxPct: '20', ...line }],
    ...header,
  });
}

function changeSettings(changes) {
  return store.runCommand(updateSettings, { companyName: 'Shop', ...changes });
}

async function copyOrder(orderId) {
  return store.runQuery(getOrder, await store.runCommand(copyOrderToDraft, orderId));
}

function findPrice(request = {}) {
  return store.runQuery(findLastPrice, {
    kind: 'sale',
    partyId,
    productId,
    packSize: null,
    currency: 'EUR',
    isTaxInclusive: false,
    ...request,
  });
}

describe('copyOrderToDraft', () => {
  test("makes a draft of today in the order's currency and the current tax mode", async () => {
    const orderId = await createSale(
      { qty: '2', pack: CASE, discountPct: '10' },
      { date: '2025-01-05', notes: 'Back door' },
    );
    await changeSettings({ hasTaxInclusivePrices: true, currency: 'JPY' });
    const copy = await copyOrder(orderId);
    expect(copy).toMatchObject({
      status: 'draft',
      number: null,
      date: TEST_DATE,
      partyId,
      notes: 'Back door',
      currency: 'EUR',
      isTaxInclusive: true,
      total: 2160,
      lines: [{ unitPrice: 120_000, packName: 'Case', baseQty: 48_000, deliveredQty: 0 }],
    });
    await changeSettings({ hasTaxInclusivePrices: false });
    expect(await copyOrder(copy.id)).toMatchObject({
      isTaxInclusive: false,
      total: 2160,
      lines: [{ unitPrice: 100_000 }],
    });
  });

  test('leaves out a party that is no longer a customer', async () => {
    const orderId = await createSale({});
    await store.runCommand(saveParty, {
      ...toPartyInput(await store.runQuery(getParty, partyId)),
      kind: 'supplier',
    });
    expect((await copyOrder(orderId)).partyId).toBeNull();
  });
});

describe('findLastPrice', () => {
  test('reads the latest issued order of the same party, kind, currency and pack', async () => {
    await createSale({ unitPrice: '7' });
    await createSale({ unitPrice: '8', discountPct: '5' }, { status: 'confirmed' });
    await createSale({ unitPrice: '150', pack: CASE });
    await store.runCommand(cancelOrder, await createSale({}, { status: 'confirmed' }));
    for (const header of [
      { date: '2026-01-01' },
      { status: 'draft' },
      { kind: 'purchase' },
      { partyId: await createParty(store) },
    ])
      await createSale({}, header);

    expect(await findPrice()).toEqual({ unitPrice: 80_000, discountPct: 5000 });
    expect(await findPrice({ isTaxInclusive: true })).toMatchObject({ unitPrice: 96_000 });
    expect(await findPrice({ packSize: CASE.size })).toMatchObject({ unitPrice: 1_500_000 });
    expect(await findPrice({ currency: 'USD' })).toBeNull();
  });

  test('has none for the walk-in customer', async () => {
    partyId = await store.runCommand(ensureWalkInCustomer, 'Walk-in');
    await createSale({});
    expect(await findPrice()).toBeNull();
  });
});
