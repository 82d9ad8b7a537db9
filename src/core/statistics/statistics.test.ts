import fc from 'fast-check';
import {
  GROUPINGS,
  buildReportTable,
  calculateVariation,
  getDashboard,
  getReport,
  hasOrders,
  isTruncated,
} from '.';
import { TEST_DATE, createOrder, createParty, createProduct, createTestStore } from '../../../test/core';
import { statistics } from '../../ui/i18n/en/statistics';
import { addToDate, createFormatters, sumBy } from '../lib';
import { countOrders, getOrder } from '../orders';
import { saveCategory } from '../products';

const locale = { labels: statistics.table, formatters: createFormatters('en-IE') };

let store;
let productId;

beforeEach(async () => {
  store = await createTestStore();
  productId = await createProduct(store, { sku: 'MUG' });
});

function createSale(date, unitPrice, input = {}) {
  return createOrder(store, { status: 'completed', date, lines: [{ productId, unitPrice }], ...input });
}

function queryReport(request) {
  return store.runQuery(getReport, {
    kind: 'sale',
    currency: 'EUR',
    grouping: 'month',
    today: TEST_DATE,
    ...request,
  });
}

function listRows(report) {
  const table = buildReportTable(report, locale);
  return Array.from({ length: table.rowCount }, (_, rowIndex) => table.getRow(rowIndex));
}

function listCells(report) {
  return listRows(report).map(({ label, detail, note, values }) => [
    detail || note ? `${label} (${detail ?? note})` : label,
    ...values,
  ]);
}

test.each([
  [11800, 9600, 22_900],
  [9900, 10400, -4800],
  [2001, 2000, 100],
  [0, 500, -100_000],
  [500, 500, 0],
  [500, 0, null],
])('the variation of %d from %d is %s thousandths of a percent', (current, previous, expected) => {
  expect(calculateVariation(current, previous)).toBe(expected);
});

test('counts only completed orders of the kind', async () => {
  await createSale(TEST_DATE, '1', { status: 'draft' });
  await createSale(TEST_DATE, '2', { status: 'confirmed' });
  await createSale(TEST_DATE, '4', { kind: 'purchase' });
  expect(hasOrders(await queryReport({}))).toBe(false);
  expect(hasOrders(await queryReport({ isComparison: true }))).toBe(false);
  expect((await queryReport({ kind: 'purchase' })).total).toEqual({ orderCount: 1, amount: 400 });
});

test('shows empty periods as zero, and labels partial and unfinished ones', async () => {
  await createSale('2026-01-14', '99');
  await createSale('2026-01-15', '10');
  await createSale('2026-03-02', '5');
  expect(listCells(await queryReport({ dateRange: { from: '2026-01-15', to: '2026-03-31' } }))).toEqual([
    ['Jan 2026 (15 Jan 2026 – 31 Jan 2026)', '2026-01-15', '2026-01-31', 1, 1000],
    ['Feb 2026', '2026-02-01', '2026-02-28', 0, 0],
    ['Mar 2026 (So far)', '2026-03-01', '2026-03-31', 1, 500],
  ]);
  expect((await queryReport({})).rows.map((row) => row.id)).toEqual(['2026-01', '2026-02', '2026-03']);
  const leapYear = { from: '2024-01-01', to: '2024-12-31' };
  expect((await queryReport({ grouping: 'day', dateRange: leapYear })).rows).toHaveLength(366);
});

test('ranks products and categories, and sums tax by rate', async () => {
  const categoryId = await store.runCommand(saveCategory, { name: 'Pantry' });
  const teaId = await createProduct(store, { name: 'Tea', sku: 'TEA', unit: 'kg', categoryId });
  const lines = [
    { productId, qty: '2', taxPct: '20' },
    { productId: teaId, qty: '1.5', taxPct: '5.5' },
    { productId: teaId, qty: '1' },
  ];
  await createOrder(store, { status: 'completed', lines });
  expect(listRows(await queryReport({ grouping: 'product' })).map((row) => row.values)).toEqual([
    ['TEA', 2500, 'kg', 1, 2583],
    ['MUG', 2000, 'pcs', 1, 2400],
  ]);
  expect(listCells(await queryReport({ grouping: 'category', isNet: true }))).toEqual([
    ['Pantry', 1, 2500],
    ['No category', 1, 2000],
  ]);
  expect(listCells(await queryReport({ grouping: 'taxRate' }))).toEqual([
    ['0%', 1, 1000, 0, 1000],
    ['5.5%', 1, 1500, 83, 1583],
    ['20%', 1, 2000, 400, 2400],
  ]);
});

test('a limited ranking holds the first rows and the whole total', async () => {
  for (const unitPrice of ['1', '3', '2', '2']) await createSale(TEST_DATE, unitPrice);
  const fullReport = await queryReport({ grouping: 'party' });
  const report = await queryReport({ grouping: 'party', rowLimit: 2 });
  expect(fullReport.rows.map((row) => row.amount)).toEqual([300, 200, 200, 100]);
  expect(report).toMatchObject({ rows: fullReport.rows.slice(0, 2), total: { orderCount: 4, amount: 800 } });
  expect([report, fullReport].map(isTruncated)).toEqual([true, false]);
});

test('never adds currencies, and falls back to one that has orders', async () => {
  await createSale('2026-02-01', '10');
  await store.runCommand(({ transaction }) =>
    transaction.updateTable('settings').set({ currency: 'JPY' }).execute(),
  );
  await createSale('2026-03-01', '700');
  const report = await queryReport({ currency: 'JPY' });
  expect([...report.currencies].sort()).toEqual(['EUR', 'JPY']);
  expect(report.rows.map((row) => row.amount)).toEqual([700]);
  const february = await queryReport({
    currency: 'JPY',
    dateRange: { from: '2026-02-01', to: '2026-02-28' },
  });
  expect(february).toMatchObject({ scope: { currency: 'EUR' }, total: { amount: 1000 } });
  const { salesTrend } = await store.runQuery(getDashboard, TEST_DATE);
  expect(salesTrend.map((month) => month.amount)).toEqual([...Array(11).fill(0), 700]);
});

test('every grouping adds up to the orders of any period, and each row links to its orders', async () => {
  const categoryId = await store.runCommand(saveCategory, { name: 'Pantry' });
  const productIds = [
    productId,
    await createProduct(store, { categoryId }),
    await createProduct(store, { categoryId }),
  ];
  const partyIds = [await createParty(store), await createParty(store)];
  const dateArbitrary = fc.nat(90).map((dayCount) => addToDate('2025-12-01', dayCount, 'day'));
  const lineArbitrary = fc.record({
    productId: fc.constantFrom(...productIds),
    qty: fc.integer({ min: 1, max: 9999 }).map((value) => String(value / 1000)),
    unitPrice: fc.nat(999_999).map((value) => String(value / 10_000)),
    discountPct: fc.constantFrom('', '12.5'),
    taxPct: fc.constantFrom('', '5.5', '20'),
  });
  const orderArbitrary = fc.record({
    date: dateArbitrary,
    partyId: fc.constantFrom(...partyIds),
    lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 5 }),
  });
  const orders = [];
  for (const input of fc.sample(orderArbitrary, { seed: 5, numRuns: 30 })) {
    orders.push(await store.runQuery(getOrder, await createOrder(store, { status: 'completed', ...input })));
  }

  const property = fc.asyncProperty(
    dateArbitrary,
    dateArbitrary,
    fc.boolean(),
    fc.constantFrom(...GROUPINGS),
    async (firstDate, secondDate, isNet, grouping) => {
      const [from, to] = [firstDate, secondDate].sort();
      const expectedOrders = orders.filter(({ date }) => from <= date && date <= to);
      const expectedAmount = sumBy(expectedOrders, (order) =>
        isNet && grouping !== 'taxRate' ? order.subtotal : order.total,
      );
      const report = await queryReport({ grouping, isNet, dateRange: { from, to } });
      const rows = listRows(report);
      expect(report.total.orderCount).toBe(expectedOrders.length);
      expect(sumBy(rows, (row) => row.values.at(-1))).toBe(expectedAmount);
      expect(buildReportTable(report, locale).totalRow.values.at(-1)).toBe(expectedAmount);
      for (const [rowIndex, { links }] of rows.entries()) {
        expect(await store.runQuery(countOrders, links[0].filter)).toBe(report.rows[rowIndex].orderCount);
      }
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 60 });
});

describe('year comparison', () => {
  beforeEach(async () => {
    const pricesByDate = {
      '2023-03-05': '50',
      '2025-03-10': '100',
      '2025-03-11': '60',
      '2025-04-01': '40',
      '2026-02-01': '30',
      '2026-03-01': '120',
    };
    for (const [date, unitPrice] of Object.entries(pricesByDate)) await createSale(date, unitPrice);
  });

  test('compares an unfinished year with the same days, and leaves its future months empty', async () => {
    const report = await queryReport({ isComparison: true });
    expect(report).toMatchObject({
      isUnfinished: true,
      current: { year: 2026, amount: 15_000 },
      previous: { year: 2025, amount: 10_000 },
      selectableYears: [2023, 2025, 2026],
    });
    expect(listCells(report).slice(1, 4)).toEqual([
      ['Feb', 0, 3000, null],
      ['Mar (So far)', 16_000, 12_000, -25_000],
      ['Apr', 4000, null, null],
    ]);
  });

  test('compares each selected year with the selected year before it', async () => {
    expect(
      listCells(await queryReport({ isComparison: true, grouping: 'year', years: [2026, 2023, 2025] })),
    ).toEqual([
      ['2023', 1, 5000, null],
      ['2025', 3, 20_000, 300_000],
      ['2026 (So far)', 2, 15_000, -25_000],
    ]);
    expect(await queryReport({ isComparison: true, years: [2023, 2025] })).toMatchObject({
      isUnfinished: false,
      current: { amount: 20_000 },
      previous: { amount: 5000 },
    });
  });

  test('compares 29 February with the end of February', async () => {
    await createSale('2026-02-28', '1');
    const report = await queryReport({ isComparison: true, years: [2026, 2028], today: '2028-02-29' });
    expect(report.previous.amount).toBe(3100);
  });
});
