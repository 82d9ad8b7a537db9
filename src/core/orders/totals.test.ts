import fc from 'fast-check';
import { sumBy } from '../lib';
import { calculateOrderTotals, toDecimalLine } from '.';

function createLine(qty, unitPrice, taxPct = '0', discountPct = '0') {
  return { qty, unitPrice, taxPct, discountPct };
}

test.each([
  [createLine('2', '10', '20', '10'), 'EUR', 1800, 360],
  [createLine('1.5', '1.35', '20'), 'EUR', 203, 41],
  [createLine('0.5', '2.01'), 'EUR', 101, 0],
  [createLine('7', '0.655'), 'TND', 4585, 0],
  [createLine('3', '33.5', '10'), 'JPY', 101, 10],
])('totals %j in %s', (line, currency, subtotal, taxTotal) => {
  expect(calculateOrderTotals([line], currency)).toMatchObject({
    subtotal,
    taxTotal,
    total: subtotal + taxTotal,
  });
});

test('rounds the sum once, and reports the difference to the printed lines', () => {
  const totals = calculateOrderTotals([createLine('0.5', '2.01'), createLine('0.5', '2.01')], 'EUR');
  expect(totals).toMatchObject({
    subtotal: 201,
    rounding: -1,
    lines: [
      { amount: 101, netShare: 101 },
      { amount: 101, netShare: 100 },
    ],
  });
});

test('apportions tax to the rate with the largest remainder', () => {
  const totals = calculateOrderTotals([createLine('1', '0.03', '20'), createLine('1', '0.07', '10')], 'EUR');
  expect(totals.taxRates).toMatchObject([
    { taxPct: 10_000, taxAmount: 1 },
    { taxPct: 20_000, taxAmount: 0 },
  ]);
});

test('agrees with BigInt arithmetic, and every breakdown sums to its total', () => {
  const storedLine = fc.record({
    qty: fc.integer({ min: 1, max: 1e7 }),
    unitPrice: fc.nat(1e8),
    discountPct: fc.nat(100_000),
    taxPct: fc.constantFrom(0, 5500, 8875, 20_000),
  });
  fc.assert(
    fc.property(fc.array(storedLine, { maxLength: 20 }), (lines) => {
      let [net, tax] = [0n, 0n];
      for (const line of lines) {
        const lineNet = BigInt(line.qty) * BigInt(line.unitPrice) * BigInt(100_000 - line.discountPct);
        net += lineNet;
        tax += lineNet * BigInt(line.taxPct);
      }
      const totals = calculateOrderTotals(lines.map(toDecimalLine), 'EUR');
      expect(totals.subtotal).toBe(Number((net + 5n * 10n ** 9n) / 10n ** 10n));
      expect(totals.taxTotal).toBe(Number((tax + 5n * 10n ** 14n) / 10n ** 15n));
      expect(sumBy(totals.lines, (line) => line.netShare)).toBe(totals.subtotal);
      expect(sumBy(totals.lines, (line) => line.taxShare)).toBe(totals.taxTotal);
      expect(sumBy(totals.taxRates, (rate) => rate.taxAmount)).toBe(totals.taxTotal);
    }),
    { seed: 2 },
  );
});
