import { read, utils } from 'xlsx';
import {
  chooseMenuAction,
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

async function exportRows(page, sheetName) {
  await pressButton(page, 'Export to Excel');
  const { bytes } = await captureSharedFile(page, () => pressDialogButton(page, 'Share'));
  return utils.sheet_to_json(read(bytes).Sheets[sheetName]);
}

test('shows and exports the stock value and the margin at moving average cost', async ({ page }) => {
  await page.clock.install({ time: '2026-02-20T12:00Z' });
  await page.reload();
  await createProduct(page, { Name: 'Blue Mug', 'Purchase price': '2' });
  await recordMovement(page, 'Blue Mug', 'input', '10');
  await page.clock.setSystemTime('2026-03-10T12:00Z');
  for (const [kind, tile, partyName, quantity, unitPrice] of [
    ['purchase', 'Suppliers', 'Clay Works', '10', '3'],
    ['sale', 'Customers', 'Corner Café', '5', '4'],
  ]) {
    await createParty(page, tile, { Name: partyName });
    const lines = { 'Blue Mug': { Quantity: quantity, 'Unit price': unitPrice, 'Tax %': '20' } };
    await createConfirmedOrder(page, { kind, partyName, lines });
    await completeOrder(page);
  }

  await openTile(page, 'Products');
  await chooseMenuAction(page, 'Stock value');
  await expect(getValue(page, 'Today, at average cost')).toContainText('€37.50');
  expect(await exportRows(page, 'Stock value')).toMatchObject([
    { Product: 'Blue Mug', Quantity: 15, 'Average cost (EUR)': 2.5, 'Value (EUR)': 37.5 },
    { Product: 'Total', 'Value (EUR)': 37.5 },
  ]);
  await pressButton(page, 'Today');
  await pressDialogButton(page, 'End of last year');
  await expect(getText(page, 'No stock to value')).toBeVisible();
  await pressButton(page, /^(31 Dec|Dec 31)/);
  await pressDialogButton(page, 'End of last month');
  await pressButton(page, /^Blue Mug.*Value: 20\.00$/);
  await expect(getValue(page, 'Average cost')).toContainText('€2.50');
  await expect(getValue(page, 'Stock value')).toContainText('€37.50');

  await openTile(page, 'Statistics');
  await chooseMenuAction(page, 'Margins');
  await expect(getValue(page, 'Apr 2025 – Mar 2026, margin')).toContainText(
    '€7.5037.5% of €20.00 in net sales',
  );
  await page.getByRole('checkbox', { name: 'Customer' }).click();
  await expect(getButton(page, /^Corner Café/)).toHaveText('Corner Café20.0012.507.5037.5%');
  expect((await exportRows(page, 'Margins'))[0]).toEqual({
    Customer: 'Corner Café',
    'Net sales (EUR)': 20,
    'Cost (EUR)': 12.5,
    'Margin (EUR)': 7.5,
    'Of sales (%)': 37.5,
  });
  await pressButton(page, /^Corner Café/);
  await expect(getRow(page, 'SO-00001')).toBeVisible();
});
