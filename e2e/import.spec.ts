import { createWorkbook, editWorkbook, readSheetRecords } from '../test/spreadsheets';
import {
  getButton,
  getRow,
  getText,
  getValue,
  openTile,
  pressButton,
  pressDialogButton,
} from './support/controls';
import { answerFileDialog, captureSharedFile } from './support/devices';
import { expect, test } from './support/fixtures';
import { createProduct, openProduct, recordMovement } from './support/records';

async function exportProducts(page) {
  await openTile(page, 'Import/Export');
  await pressButton(page, 'Export');
  return (await captureSharedFile(page, () => pressDialogButton(page, 'Share'))).bytes;
}

async function openImport(page, name, bytes, entityLabel = 'Products') {
  await openTile(page, 'Import/Export');
  await page.getByRole('radio', { name: entityLabel }).click();
  await answerFileDialog(page, () => pressButton(page, 'Import'), { name, bytes });
}

async function expectCounts(page, countsByLabel) {
  for (const [label, count] of Object.entries(countsByLabel))
    await expect(getValue(page, label)).toHaveText(`${count}${label}`);
}

async function confirmImport(page, rowsText) {
  await pressButton(page, `Confirm ${rowsText}`);
  await expect(getText(page, `${rowsText} imported`)).toBeVisible();
}

/** Chooses `optionName` for one row of the open Columns sheet. */
async function chooseOption(page, title, optionName) {
  await getRow(page.getByRole('dialog', { name: 'Columns', exact: true }), title).click();
  await pressButton(page.getByRole('dialog', { name: title, exact: true }), optionName);
}

test('acceptance 07: an edited export sets the stock through an import movement', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug' });
  await recordMovement(page, 'Blue Mug', 'input', '7');
  await openImport(page, 'products.xlsx', editWorkbook(await exportProducts(page), { I2: 20 }));
  await expectCounts(page, { New: 0, Updated: 1, Errors: 0 });
  await expect(getText(page, '7 → 20')).toBeVisible();
  await confirmImport(page, '1 row');
  await openProduct(page, 'Blue Mug');
  await expect(getValue(page, 'In stock')).toContainText('20 pcs');
  await expect(page.getByText(/Import.*\+13\spcs/).filter({ visible: true })).toBeVisible();
});

test('acceptance 08: a bad row is listed and the other rows import', async ({ page }) => {
  const rows = [
    ['SKU', 'Name', 'SalePrice'],
    ['A', 'Enamel Plate', 8],
    ['B', 'Soy Candle', 'abc'],
    ['C', 'Wool Throw', 59],
  ];
  await openImport(page, 'price-list.xlsx', createWorkbook({ Prices: rows }));
  await expectCounts(page, { New: 2, Updated: 0, Errors: 1 });
  await expect(getText(page, 'Row 3 · SalePrice')).toBeVisible();
  await expect(getText(page, '“abc” is not a number.')).toBeVisible();

  await pressButton(page, 'Export skipped rows');
  const { bytes } = await captureSharedFile(page, () => pressDialogButton(page, 'Share'));
  expect(readSheetRecords(bytes)).toMatchObject([
    { Name: 'Soy Candle', 'Original row': 3, Reason: 'SalePrice: “abc” is not a number.' },
  ]);

  await confirmImport(page, '2 rows');
  await openTile(page, 'Products');
  await expect(getRow(page, '€')).toHaveText([/Enamel Plate.*€8\.00/, /Wool Throw.*€59\.00/]);
});

test('a stale export keeps newer stock, and another file asks before overwriting it', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug', 'Sale price': '10' });
  await recordMovement(page, 'Blue Mug', 'input', '7');
  const bytes = await exportProducts(page);
  await recordMovement(page, 'Blue Mug', 'output', '2');
  await openImport(page, 'products.xlsx', editWorkbook(bytes, { G2: 12 }));
  await expect(page.getByText('Only the cells you edited are imported')).toBeVisible();
  const fileValuesSwitch = page.getByRole('switch', { name: 'Take the file’s values' });
  await fileValuesSwitch.click();
  await expect(getText(page, '5 → 7')).toBeVisible();
  await fileValuesSwitch.click();
  await expect(getText(page, '5 → 7')).toBeHidden();
  await confirmImport(page, '1 row');
  await openTile(page, 'Products');
  await expect(getRow(page, 'Blue Mug')).toHaveText(/5\spcs€12\.00/);

  await openImport(page, 'old-list.csv', 'Name;Price;Stock\nBlue Mug;1,250;7\n');
  await page.getByRole('radio', { name: '1.250, with decimals' }).click();
  await expect(getButton(page, 'Confirm 1 row')).toBeDisabled();
  await page.getByRole('radio', { name: 'Without stock' }).click();
  await confirmImport(page, '1 row');
  await openTile(page, 'Products');
  await expect(getRow(page, 'Blue Mug')).toHaveText(/5\spcs€1\.25/);
});

test('a refused file names its cause, and imports once its encoding and columns are chosen', async ({
  page,
}) => {
  await openImport(page, 'invoice.pdf', '%PDF-1.7', 'Customers');
  await expect(page.getByText('The file is not a spreadsheet')).toBeVisible();

  await openImport(
    page,
    'contacts.csv',
    Buffer.from('Who;Tel\n\xD3\xDA\xC7\xCF;0501\n', 'latin1'),
    'Customers',
  );
  await expect(getText(page, 'No Name column was found.')).toBeVisible();
  await pressButton(page, 'Choose columns');
  await chooseOption(page, 'Who', 'Name');
  await chooseOption(page, 'Text encoding', 'Arabic (Windows-1256)');
  await pressDialogButton(page, 'Done');
  await expect(getText(page, 'سعاد')).toBeVisible();
  await confirmImport(page, '1 row');
  await openTile(page, 'Customers');
  await expect(getRow(page, 'سعاد')).toBeVisible();
});
