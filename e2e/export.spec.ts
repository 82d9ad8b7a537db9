import { parseCsvRows, readSheetRecords, readSheetRows } from '../test/spreadsheets';
import { getRow, openTile, pressButton, pressDialogButton } from './support/controls';
import { captureSharedFile, readComposedMail } from './support/devices';
import { expect, test } from './support/fixtures';
import {
  createConfirmedOrder,
  createDraft,
  createParty,
  createProduct,
  recordMovement,
} from './support/records';

function shareExport(page) {
  return captureSharedFile(page, () => pressDialogButton(page, 'Share'));
}

async function shareListExport(page, choice) {
  await pressButton(page, 'Export');
  await pressDialogButton(page, choice);
  return shareExport(page);
}

test('shares or emails products, a template, filtered movements and the stock state', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug', SKU: '007', 'Sale price': '10.50' });
  await recordMovement(page, 'Blue Mug', 'input', '12');
  await recordMovement(page, 'Blue Mug', 'output', '3');

  await openTile(page, 'Import/Export');
  await pressButton(page, 'Export');
  const products = await shareExport(page);
  expect(products.name).toMatch(/^Products \d{4}-\d\d-\d\d\.xlsx$/);
  expect(readSheetRecords(products.bytes)).toMatchObject([
    { SKU: '007', Name: 'Blue Mug', SalePrice: 10.5, Stock: 9 },
  ]);

  await page.getByRole('radio', { name: 'Suppliers' }).click();
  await pressButton(page, 'Download template');
  await pressDialogButton(page, 'Email');
  const { subject, attachment } = await readComposedMail(page);
  expect(subject).toContain('Suppliers template');
  expect(readSheetRows(attachment.bytes).map(String)).toEqual([
    'Name,Company,Email,Phone,Address,TaxNumber,Notes,Kind',
  ]);

  await openTile(page, 'Movements');
  await getRow(page, 'In and out').click();
  await pressDialogButton(page, 'Output');
  const movements = await shareListExport(page, 'Export to Excel');
  expect(readSheetRecords(movements.bytes)).toMatchObject([
    { Product: 'Blue Mug', Type: 'Output', 'Stock change': -3 },
  ]);
  const stock = await shareListExport(page, 'Export stock state');
  expect(readSheetRecords(stock.bytes)).toMatchObject([{ SKU: '007', Stock: 9 }]);
});

test('exports the filtered orders to Excel and CSV', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug', 'Sale price': '10' });
  await createParty(page, 'Customers', { Name: '=Café, Ltd' });
  await createConfirmedOrder(page, {
    partyName: '=Café, Ltd',
    lines: { 'Blue Mug': { Quantity: '2', 'Discount %': '10' } },
  });
  await createDraft(page, { lines: { 'Blue Mug': {} } });
  await pressButton(page, 'Save');

  await openTile(page, 'Sales orders');
  const allOrders = await shareListExport(page, 'CSV: orders');
  expect(parseCsvRows(allOrders.bytes.toString()).map((row) => row[3])).toEqual([
    'Status',
    'Draft',
    'Confirmed',
  ]);

  await getRow(page, 'Any status').click();
  await pressDialogButton(page, 'Confirmed');
  const { bytes } = await shareListExport(page, 'Excel: orders and lines');
  expect(readSheetRecords(bytes, 0)).toMatchObject([
    { Number: 'SO-00001', 'Customer or supplier': '=Café, Ltd', Subtotal: 18 },
  ]);
  expect(readSheetRecords(bytes, 1)).toMatchObject([
    { Product: 'Blue Mug', Quantity: 2, 'Unit price': 10, 'Discount %': 10 },
  ]);

  const lines = await shareListExport(page, 'CSV: order lines');
  expect(lines.name).toMatch(/^Sales order lines .*\.csv$/);
  expect(lines.bytes.toString()).toMatch(
    /^\uFEFFNumber,.*\r\nSO-00001,Sale,[\d-]+,Confirmed,"'=Café, Ltd",.*\r\n$/,
  );
});
