import { execFileSync } from 'node:child_process';
import { createOrder, createProduct, createTestStore } from '../../../test/core';

const MARCH = { total: 244 + 487, firstExportedDay: ['1 Mar 2026', '2026-03-01', '2026-03-01', '1', '2.44'] };
const APRIL = {
  total: 730 + 972,
  firstExportedDay: ['1 Apr 2026 (So far)', '2026-04-01', '2026-04-01', '1', '7.30'],
};

// Each instant falls in the other month in UTC, so a child process that ignored TZ would fail.
test.each([
  ['Etc/GMT+12', '2026-04-01T11:59Z', '2026-03-31', MARCH],
  ['America/St_Johns', '2026-04-01T02:29Z', '2026-03-31', MARCH],
  ['Asia/Kathmandu', '2026-03-31T18:15Z', '2026-04-01', APRIL],
  ['Pacific/Kiritimati', '2026-03-31T10:00Z', '2026-04-01', APRIL],
])(
  'Home, the order list, every grouping and its export agree in %s',
  async (timeZone, isoInstant, expectedToday, expected) => {
    const store = await createTestStore();
    const productId = await createProduct(store);
    const quantitiesByDate = {
      '2026-02-28': '100',
      '2026-03-01': '1.5',
      '2026-03-31': '3.005',
      '2026-04-01': '4.5',
      '2026-04-30': '6',
      '2026-05-01': '200',
    };
    for (const [date, qty] of Object.entries(quantitiesByDate)) {
      await createOrder(store, {
        status: 'completed',
        date,
        lines: [{ productId, qty, unitPrice: '1.35', taxPct: '20' }],
      });
    }

    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', 'test/statistics/print-totals.ts', store.directory, isoInstant],
      { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
    );
    const { today, totals, firstExportedDay } = JSON.parse(output);

    expect(today).toBe(expectedToday);
    expect(firstExportedDay).toEqual(expected.firstExportedDay);
    expect(Object.keys(totals)).toHaveLength(18);
    expect(Object.entries(totals).filter(([, total]) => total !== expected.total)).toEqual([]);
  },
);
