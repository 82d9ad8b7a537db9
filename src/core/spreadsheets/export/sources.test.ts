import { sql } from 'kysely';
import { TEST_DATE, createOrder, createProduct, createTestStore, moveStock } from '../../../../test/core';
import { decodeChunks, parseCsvRows, readSheetRecords, readWorkbook } from '../../../../test/spreadsheets';
import { createI18n } from '../../../ui/i18n';
import { getMovementExportLabels, getOrderExportLabels } from '../../../ui/i18n/export-labels';
import { applyStockCount, setCountedQuantity, startStockCount } from '../../counting';
import { AppError } from '../../lib';
import {
  createMovementSource,
  createOrderLineSource,
  createOrderSource,
  exportCsv,
  exportWorkbook,
} from '..';

const { t } = createI18n();

let store;
let productId;
beforeEach(async () => {
  store = await createTestStore();
  productId = await createProduct(store, { sku: '007' });
});

function loadMovements(filter = {}) {
  return createMovementSource(store, filter, getMovementExportLabels(t));
}

function loadOrdersAndLines(filter) {
  return Promise.all(
    [createOrderSource, createOrderLineSource].map((createSource) =>
      createSource(store, filter, getOrderExportLabels(t)),
    ),
  );
}

/** Inserts movements at one instant, whose notes count from 1. */
function insertMovements(movementCount) {
  return store.runCommand(({ transaction, clock }) =>
    sql`with recursive numbers (n) as (select 1 union all select n + 1 from numbers where n < ${movementCount})
      insert into movements (id, productId, type, qty, date, note, source, currency, unitCost, cost)
      select format('%06d', n), ${productId}, 'input', 1000, ${clock.getTime()}, n, 'manual', 'EUR', 0, 0 from numbers`.execute(
      transaction,
    ),
  );
}

describe('movements', () => {
  test('exports the filtered set, newest first', async () => {
    await moveStock(store, productId, 5, { date: '2026-02-01' });
    await moveStock(store, await createProduct(store, { name: 'Plate' }), 1);
    await moveStock(store, productId, 12);
    await createOrder(store, { status: 'completed', lines: [{ productId, qty: '2.5' }] });
    const source = await loadMovements({ productId, dateRange: { from: TEST_DATE, to: TEST_DATE } });
    expect(source.rowCount).toBe(2);
    expect(parseCsvRows(await decodeChunks(exportCsv(source))).map(String)).toEqual([
      'Date,SKU,Product,Type,Quantity,Stock change,Unit,Source,Order,Note',
      '2026-03-10 12:00:00,007,Blue Mug,Output,2.5,-2.5,pcs,Order,SO-00001,',
      '2026-03-10 12:00:00,007,Blue Mug,Input,12,12,pcs,Manual,,',
    ]);
  });

  test('names a stock count as the source', async () => {
    await store.runCommand(startStockCount, null);
    await store.runCommand(setCountedQuantity, { productId, countedQty: '3' });
    await store.runCommand(applyStockCount);
    expect(await decodeChunks(exportCsv(await loadMovements()))).toContain('Input,3,3,pcs,Stock count,,');
  });

  test('refuses a workbook above 50,000 rows, and writes them all as CSV in batches', async () => {
    await insertMovements(50_001);
    const source = await loadMovements();
    await expect(exportWorkbook([source])).rejects.toMatchObject({
      code: 'workbookTooLarge',
      parameters: { rowCount: 50_001, maxRowCount: 50_000 },
    });

    const fractions = [];
    const text = await decodeChunks(exportCsv(source, async (fraction) => void fractions.push(fraction)));
    expect(text.match(/\d+(?=\r\n)/g).join()).toBe(
      Array.from({ length: 50_001 }, (_, index) => 50_001 - index).join(),
    );
    expect(fractions.length).toBeGreaterThan(20);
    expect(fractions.at(-1)).toBe(1);
  });

  test.each([
    ['CSV', (source, reportProgress) => decodeChunks(exportCsv(source, reportProgress))],
    ['workbook', (source, reportProgress) => exportWorkbook([source], reportProgress)],
  ])('a cancelled %s export reads no further batch', async (_, runExport) => {
    await insertMovements(5_000);
    const source = await loadMovements();
    const runQuery = jest.spyOn(store, 'runQuery');
    await expect(
      runExport(source, () => Promise.reject(new AppError('cancelled', {}))),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(runQuery).toHaveBeenCalledTimes(1);
  });
});

describe('orders', () => {
  test('exports the filtered orders, with lines that add up to their totals', async () => {
    const line = { productId, qty: '0.5', unitPrice: '2.01', taxPct: '20' };
    await createOrder(store, { status: 'completed', date: '2026-03-01', lines: [line, line] });
    await createOrder(store, { kind: 'purchase', lines: [line] });
    await store.runCommand(({ transaction }) =>
      transaction.updateTable('settings').set({ currency: 'TND' }).execute(),
    );
    const draftId = await createOrder(store, {
      partyId: null,
      lines: [{ productId, qty: '7', unitPrice: '0.655' }],
    });

    const bytes = await exportWorkbook(await loadOrdersAndLines({ kind: 'sale' }));
    expect(readSheetRecords(bytes, 0)).toMatchObject([
      {
        Number: null,
        Status: 'Draft',
        'Customer or supplier': null,
        Currency: 'TND',
        Total: 4.585,
        'Order ID': draftId,
      },
      {
        Number: 'SO-00001',
        Type: 'Sale',
        'Customer or supplier': 'Corner Café',
        Currency: 'EUR',
        Subtotal: 2.01,
        Tax: 0.4,
        Total: 2.41,
      },
    ]);
    expect(readSheetRecords(bytes, 1)).toMatchObject([
      { SKU: '007', Quantity: 7, 'Unit price': 0.655, Total: 4.585, 'Order ID': draftId },
      { Number: 'SO-00001', 'Tax %': 20, Subtotal: 1.01, Tax: 0.2, Total: 1.21 },
      { Number: 'SO-00001', 'Tax %': 20, Subtotal: 1, Tax: 0.2, Total: 1.2 },
    ]);
  });

  test("shows each order's amounts with the decimals of its currency", async () => {
    for (const currency of ['JPY', 'EUR', 'TND']) {
      await store.runCommand(({ transaction }) =>
        transaction.updateTable('settings').set({ currency }).execute(),
      );
      await createOrder(store, { lines: [{ productId, qty: '1', unitPrice: '120', taxPct: '0' }] });
    }
    const { Sheets } = readWorkbook(await exportWorkbook(await loadOrdersAndLines({ kind: 'sale' })));
    const [orders, lines] = Object.values(Sheets);
    const expectedTotals = ['120.000', '120.00', '120'];
    expect([orders.K2.w, orders.K3.w, orders.K4.w]).toEqual(expectedTotals);
    expect([lines.P2.w, lines.P3.w, lines.P4.w]).toEqual(expectedTotals);
  });

  test('keeps every line, in order, across batches', async () => {
    const quantities = Array.from({ length: 1_500 }, (_, index) => index + 1);
    const lines = quantities.map((quantity) => ({ productId, qty: String(quantity) }));
    for (const date of ['2026-03-01', TEST_DATE, TEST_DATE]) await createOrder(store, { date, lines });
    const [, lineSource] = await loadOrdersAndLines({
      kind: 'sale',
      searchText: 'cafe',
      productId,
      dateRange: { from: '2026-03-01', to: '2026-03-31' },
    });
    expect(lineSource.rowCount).toBe(4_500);
    const [headers, ...rows] = parseCsvRows(await decodeChunks(exportCsv(lineSource)));
    expect(rows.map((row) => Number(row[headers.indexOf('Quantity')]))).toEqual([
      ...quantities,
      ...quantities,
      ...quantities,
    ]);
  });
});
