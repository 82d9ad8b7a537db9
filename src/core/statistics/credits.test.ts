import { createOrder, createParty, createProduct, createTestStore } from '../../../test/core';
import { returnLines } from '../../../test/fulfilment';
import { statistics } from '../../ui/i18n/en/statistics';
import { createFormatters } from '../lib';
import { countOrders } from '../orders';
import { GROUPINGS, buildReportTable, getDashboard, getReport, hasOrders } from '.';

const LOCALE = { labels: statistics.table, formatters: createFormatters('en-IE') };
const REQUEST = { kind: 'sale', currency: 'EUR', today: '2026-06-15' };
const FEBRUARY = { from: '2026-02-01', to: '2026-02-28' };
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

/** February has sales of 120.00 + 55.00 and of 300.00; March has only a credit note of 36.00. */
async function createCreditedStore() {
  const store = await createTestStore();
  const [mugId, teaId] = [await createProduct(store), await createProduct(store, { name: 'Tea' })];
  const sale = { status: 'completed', date: '2026-02-10' };
  const orderId = await createOrder(store, {
    ...sale,
    lines: [
      { productId: mugId, qty: '10', taxPct: '20' },
      { productId: teaId, qty: '5', taxPct: '10' },
    ],
  });
  await createOrder(store, {
    ...sale,
    partyId: await createParty(store, { name: 'Hotel' }),
    lines: [{ productId: teaId, qty: '30' }],
  });
  await returnLines(store, orderId, [3], { date: '2026-03-02' });
  return store;
}

async function readTable(store, request) {
  const table = buildReportTable(await store.runQuery(getReport, { ...REQUEST, ...request }), LOCALE);
  const rows = Array.from({ length: table.rowCount }, (_, rowIndex) => table.getRow(rowIndex)).concat(
    table.totalRow ?? [],
  );
  const isOnScreen = (_, columnIndex) => table.columns[columnIndex].placement !== 'exportOnly';
  return {
    rows,
    titles: table.columns.filter(isOnScreen).map((column) => column.title),
    cells: rows.map((row) => [row.label, ...row.values.filter(isOnScreen)]),
  };
}

test('keeps the orders’ figure, and counts a credit note by its own date', async () => {
  const store = await createCreditedStore();
  expect(await readTable(store, { grouping: 'month' })).toMatchObject({
    titles: ['Orders', 'With tax', 'Credited', 'After credits'],
    cells: [
      ['Feb 2026', 2, 475_00, 0, 475_00],
      ['Mar 2026', 0, 0, -36_00, -36_00],
      ['Total', 2, 475_00, -36_00, 439_00],
    ],
  });
  expect((await readTable(store, { grouping: 'year', isNet: true })).cells.at(-1)).toEqual([
    'Total',
    2,
    450_00,
    -30_00,
    420_00,
  ]);
  expect((await readTable(store, { grouping: 'month', dateRange: FEBRUARY })).titles).toEqual([
    'Orders',
    'With tax',
  ]);
  expect((await readTable(store, { grouping: 'month', kind: 'purchase' })).titles).toEqual([
    'Orders',
    'With tax',
  ]);
});

test.each(GROUPINGS)(
  'reports a period that has only a credit note by %s, and links to its order',
  async (grouping) => {
    const store = await createCreditedStore();
    const request = { ...REQUEST, grouping, dateRange: MARCH, currency: 'USD' };
    expect(hasOrders(await store.runQuery(getReport, request))).toBe(true);
    const { rows } = await readTable(store, request);
    expect(rows.at(-1).values.at(-1)).toBe(-36_00);
    const [{ filter }] = rows.slice(0, -1).find((row) => row.values.at(-1) === -36_00).links;
    expect(await store.runQuery(countOrders, filter)).toBe(1);
  },
);

test('a limited ranking does not mistake a row that it cut off for one without orders', async () => {
  const store = await createCreditedStore();
  const totalCells = ['Total', 2, 475_00, -36_00, 439_00];
  expect((await readTable(store, { grouping: 'product', rowLimit: 1 })).cells).toEqual([
    ['Tea', 2, 355_00, 0, 355_00],
    totalCells,
  ]);
  expect((await readTable(store, { grouping: 'party' })).cells).toEqual([
    ['Hotel', 1, 300_00, 0, 300_00],
    ['Corner Café', 1, 175_00, -36_00, 139_00],
    totalCells,
  ]);
});

test('the tax summary gives each rate before, on and after credit notes', async () => {
  const { cells, rows } = await readTable(await createCreditedStore(), { grouping: 'taxRate' });
  expect(cells.map((rowCells, rowIndex) => [rows[rowIndex].note ?? '', ...rowCells])).toEqual([
    ['', '0%', 300_00, 0, 300_00],
    ['', '10%', 50_00, 5_00, 55_00],
    ['', '20%', 100_00, 20_00, 120_00],
    ['', 'Total', 450_00, 25_00, 475_00],
    ['Credited', '20%', -30_00, -6_00, -36_00],
    ['Credited', 'Total', -30_00, -6_00, -36_00],
    ['After credits', '0%', 300_00, 0, 300_00],
    ['After credits', '10%', 50_00, 5_00, 55_00],
    ['After credits', '20%', 70_00, 14_00, 84_00],
    ['After credits', 'Total', 420_00, 19_00, 439_00],
  ]);
});

test('the year comparison adds credit columns to the years that have credit notes', async () => {
  const store = await createCreditedStore();
  const request = { isComparison: true, years: [2025, 2026] };
  const { titles, cells } = await readTable(store, { ...request, grouping: 'month' });
  expect(titles).toEqual(['2025', '2026', 'Credited', 'After credits', 'Change']);
  expect([cells[2], cells.at(-1)]).toEqual([
    ['Mar', 0, 0, -36_00, -36_00, null],
    ['Total', 0, 475_00, -36_00, 439_00, null],
  ]);
  expect((await readTable(store, { ...request, grouping: 'year' })).cells).toEqual([
    ['2025', 0, 0, 0, 0, null],
    ['2026', 2, 475_00, -36_00, 439_00, null],
  ]);
});

test('Home has the credit notes of the month', async () => {
  const store = await createCreditedStore();
  expect(await store.runQuery(getDashboard, MARCH.to)).toMatchObject({
    monthSales: [],
    monthCredits: { sale: [{ currency: 'EUR', amount: 0, credit: { amount: 36_00 } }], purchase: [] },
  });
  expect((await store.runQuery(getDashboard, FEBRUARY.to)).monthCredits).toEqual({ sale: [], purchase: [] });
});
