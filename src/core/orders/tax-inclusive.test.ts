import fc from 'fast-check';
import { createOrder, createProduct, createTestStore } from '../../../test/core';
import { sumBy } from '../lib';
import { getProduct, updateSettingsAndPrices } from '../products';
import {
  addDraftProduct,
  calculateOrderTotals,
  calculateStoredTotals,
  createDraftCalculator,
  getDraft,
  getOrder,
  saveDraft,
  toOrderLineInput,
} from '.';

function calculateGrossTotals(...pricesAndRates) {
  return calculateOrderTotals(
    pricesAndRates.map(([unitPrice, taxPct]) => ({ qty: '1', discountPct: '0', unitPrice, taxPct })),
    'EUR',
    true,
  );
}

function sumFractions(fractions) {
  return fractions.reduce(([a, b], [c, d]) => [a * d + c * b, b * d], [0n, 1n]);
}

function roundFraction([numerator, denominator]) {
  return Number((2n * numerator + denominator) / (2n * denominator));
}

function expectFloorOrCeiling(value, [numerator, denominator]) {
  expect([numerator / denominator, (numerator + denominator - 1n) / denominator].map(Number)).toContain(
    value,
  );
}

function setTaxMode(store, hasTaxInclusivePrices) {
  return store.runCommand(updateSettingsAndPrices, { companyName: 'Shop', hasTaxInclusivePrices });
}

test('splits 9.99 at 20% into 8.32 and 1.67', () => {
  expect(calculateGrossTotals(['9.99', '20'])).toMatchObject({ subtotal: 832, taxTotal: 167, total: 999 });
});

test.each([
  // In cents: 1/6 + 1/6 + 1/6, then 1/3 + 1/3 + 1/3 + 1/2, then 1/3 + 1/3 + 5/6 at three rates.
  [
    [
      ['0.01', '20'],
      ['0.01', '20'],
      ['0.01', '20'],
    ],
    1,
  ],
  [
    [
      ['0.02', '20'],
      ['0.02', '20'],
      ['0.02', '20'],
      ['0.03', '20'],
    ],
    2,
  ],
  [
    [
      ['0.07', '5'],
      ['0.03', '12.5'],
      ['0.05', '20'],
    ],
    2,
  ],
])('rounds up the tie in the tax of %j', (lines, taxTotal) => {
  expect(calculateGrossTotals(...lines).taxTotal).toBe(taxTotal);
});

test('agrees with BigInt fractions, in the totals and in each share', () => {
  const taxPct = fc.oneof(fc.constantFrom(0, 5000, 12_500, 20_000, 100_000), fc.nat(100_000));
  const anyLine = fc.record({
    qty: fc.integer({ min: 1, max: 1e7 }),
    unitPrice: fc.nat(1e8),
    discountPct: fc.nat(100_000),
    taxPct,
  });
  const singleUnit = { qty: fc.constant(1000), discountPct: fc.constant(0) };
  const tieProneLine = fc.record({
    ...singleUnit,
    unitPrice: fc.nat(9).map((count) => count * 700),
    taxPct: fc.constantFrom(5000, 12_500, 20_000),
  });
  const subCentLine = fc.record({ ...singleUnit, unitPrice: fc.nat(300), taxPct });
  const orderLines = fc.oneof(
    ...[anyLine, tieProneLine, subCentLine].map((line) => fc.array(line, { maxLength: 12 })),
  );
  fc.assert(
    fc.property(orderLines, (lines) => {
      const grosses = lines.map((line) => [
        BigInt(line.qty) * BigInt(line.unitPrice) * BigInt(100_000 - line.discountPct),
        10n ** 10n,
      ]);
      const taxes = grosses.map(([numerator, denominator], index) => [
        numerator * BigInt(lines[index].taxPct),
        denominator * BigInt(100_000 + lines[index].taxPct),
      ]);
      const pricing = { currency: 'EUR', isTaxInclusive: true };
      const { lines: shares, ...sums } = calculateStoredTotals({ ...pricing, lines });
      const [total, taxTotal] = [grosses, taxes].map(sumFractions).map(roundFraction);

      expect(sums).toMatchObject({ total, taxTotal, subtotal: total - taxTotal });
      expect(sumBy(shares, (share) => share.amount) + sums.rounding).toBe(total);
      expect(sumBy(shares, (share) => share.netShare)).toBe(total - taxTotal);
      expect(sumBy(shares, (share) => share.taxShare)).toBe(taxTotal);
      expect(sumBy(sums.taxRates, (rate) => rate.netAmount)).toBe(total - taxTotal);
      expect(sumBy(sums.taxRates, (rate) => rate.taxAmount)).toBe(taxTotal);
      shares.forEach(({ netShare, taxShare }, index) => {
        expectFloorOrCeiling(netShare + taxShare, grosses[index]);
        expectFloorOrCeiling(taxShare, taxes[index]);
        expect(netShare).toBeGreaterThanOrEqual(0);
      });
      const inputs = lines.map((line) => toOrderLineInput({ ...line, productId: '' }));
      expect(createDraftCalculator(pricing)(inputs).totals).toEqual(sums);
    }),
    { seed: 8, numRuns: 400 },
  );
});

test.each([
  ['8.325', 99_900, 83_250],
  ['8.33', 100_000, 83_333],
  ['0.004', 48, 40],
])('converts the sale price %s to a shelf price and back', async (salePrice, expectedGross, expectedNet) => {
  const store = await createTestStore();
  const id = await createProduct(store, {
    salePrice,
    purchasePrice: '5',
    taxPct: '20',
    packName: 'Case',
    packSize: '6',
    packSalePrice: '40',
  });
  await Promise.all([setTaxMode(store, true), setTaxMode(store, true)]);
  expect(await store.runQuery(getProduct, id)).toMatchObject({
    salePrice: expectedGross,
    packSalePrice: 480_000,
    purchasePrice: 50_000,
    packPurchasePrice: null,
  });
  await setTaxMode(store, false);
  expect(await store.runQuery(getProduct, id)).toMatchObject({
    salePrice: expectedNet,
    packSalePrice: 400_000,
  });
});

test('applies the setting to new sales only, and prices an older draft in its own mode', async () => {
  const store = await createTestStore();
  const productId = await createProduct(store, { salePrice: '10', taxPct: '20' });
  const olderId = await createOrder(store, {});
  await setTaxMode(store, true);
  const lines = [{ productId, unitPrice: '12', taxPct: '20' }];
  const ids = [
    olderId,
    await createOrder(store, { lines }),
    await createOrder(store, { kind: 'purchase', lines }),
  ];
  const product = await store.runQuery(getProduct, productId);
  await store.runCommand(saveDraft, addDraftProduct(await store.runQuery(getDraft, olderId), product, 'new'));
  expect(await Promise.all(ids.map((id) => store.runQuery(getOrder, id)))).toMatchObject([
    { isTaxInclusive: false, total: 1200, lines: [{ unitPrice: 100_000 }] },
    { isTaxInclusive: true, total: 1200, lines: [{ netShare: 1000, taxShare: 200 }] },
    { isTaxInclusive: false, total: 1440 },
  ]);
});
