import { read, utils } from 'xlsx';
import {
  getButton,
  getRow,
  getText,
  getValue,
  openTile,
  pressButton,
  pressDialogButton,
} from './support/controls';
import { captureSharedFile } from './support/devices';
import { expect, test } from './support/fixtures';
import {
  completeOrder,
  createConfirmedOrder,
  createParty,
  createProduct,
  recordMovement,
} from './support/records';

async function completeSale(page, date, unitPrice) {
  await page.clock.setSystemTime(`${date}T12:00Z`);
  await createConfirmedOrder(page, {
    partyName: 'Corner Café',
    lines: { 'Blue Mug': { 'Unit price': unitPrice, 'Tax %': '20' } },
  });
  await completeOrder(page);
}

async function createRecords(page) {
  // The app reads the installed clock only after a reload.
  await page.clock.install({ time: '2025-01-02T12:00Z' });
  await page.reload();
  await createProduct(page, { Name: 'Blue Mug' });
  await recordMovement(page, 'Blue Mug', 'input', '9');
  await createParty(page, 'Customers', { Name: 'Corner Café' });
}

async function pressChip(page, name) {
  await page.getByRole('checkbox', { name, exact: true }).click();
}

test('acceptance 11: the year comparison shows both bars and the variation', async ({ page }) => {
  await createRecords(page);
  await completeSale(page, '2025-03-14', '100');
  await completeSale(page, '2026-03-20', '125');
  await page.clock.setSystemTime('2026-06-15T12:00Z');
  await openTile(page, 'Statistics');
  await pressChip(page, 'Compare');

  const marchRow = getButton(page, 'Mar, 2025: 120.00, 2026: 150.00, Change: +25.0%');
  await expect(marchRow).toHaveText('Mar120.00150.00+25.0%');
  await expect(getButton(page, /^Feb/)).toHaveText('Feb0.000.00—');
  await expect(getValue(page, '2026 so far, tax included')).toContainText(
    '€150.00+25.0%Compared with €120.00 on the same days of 2025',
  );

  const chart = page.getByRole('img', { name: 'Bar chart' });
  const bars = chart.locator('path');
  await expect(bars).toHaveCount(2);
  const [earlierBar, laterBar] = [await bars.first().boundingBox(), await bars.last().boundingBox()];
  expect(laterBar.height / earlierBar.height).toBeCloseTo(1.25);
  await page.mouse.click(laterBar.x + 1, laterBar.y + 10);
  await expect(page.getByRole('status').filter({ hasText: 'March' })).toHaveText(
    'March2025€120.002026€150.00',
  );

  await marchRow.click();
  await pressDialogButton(page, 'Mar 2025');
  await expect(getText(page, '1 order · €120.00')).toBeVisible();
  await expect(getRow(page, 'Corner Café')).toHaveText([/SO-00001/]);
});

test('statistics show an empty state without completed orders', async ({ page }) => {
  await openTile(page, 'Statistics');
  await expect(getText(page, 'No completed orders in this period')).toBeVisible();
  await pressChip(page, 'Compare');
  await expect(getButton(page, /^\d{4}, \d{4}$/)).toBeVisible();
  await expect(getText(page, 'No completed orders in this period')).toBeVisible();
});

test('ranks products net of tax, exports them and opens their orders', async ({ page }) => {
  await createRecords(page);
  await completeSale(page, '2026-03-20', '125');
  await page.clock.setSystemTime('2026-06-15T12:00Z');
  await openTile(page, 'Sales of the last 12 months');
  await expect(getValue(page, 'Jul 2025 – Jun 2026, tax included')).toContainText('€150.00');
  const periodRows = getButton(page, /Orders: /);
  await expect(periodRows.nth(3)).toHaveText('Mar 20261150.00');
  await pressChip(page, 'Day');
  await pressButton(page, 'This month');
  await pressDialogButton(page, 'This year');
  await expect(periodRows.first()).toContainText('15 Jun');

  await pressButton(page, 'This year');
  await pressDialogButton(page, 'Last quarter');
  await pressChip(page, 'Tax rate');
  await expect(getButton(page, /^20%/)).toHaveText('20%125.0025.00150.00');
  await pressChip(page, 'Product');
  await pressChip(page, 'Net of tax');
  await expect(getValue(page, 'Jan 2026 – Mar 2026, net of tax')).toContainText('€125.00');

  await pressButton(page, 'Export to Excel');
  const { bytes } = await captureSharedFile(page, () => pressDialogButton(page, 'Share'));
  expect(utils.sheet_to_json(read(bytes).Sheets.Sales)).toMatchObject([
    { Product: 'Blue Mug', Quantity: 1, Orders: 1, 'Net (EUR)': 125 },
    { Product: 'Total', Orders: 1, 'Net (EUR)': 125 },
  ]);

  await getButton(page, /^Blue Mug/).click();
  await expect(getRow(page, 'Corner Café')).toHaveText([/SO-00001/]);
});
