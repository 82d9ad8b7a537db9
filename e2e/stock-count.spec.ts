import {
  chooseMenuAction,
  fillFields,
  getButton,
  getField,
  getRow,
  getText,
  getValue,
  openTile,
  pressButton,
  pressDialogButton,
  returnToHome,
  submitForm,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { completeOrder, createDraft, createProduct, recordMovement } from './support/records';
import { scanBarcode, typeBarcode } from './support/scanner';

const MUG_BARCODE = '4006381333931';
const CASE_BARCODE = '5901234123457';

test('counts by scan and by list across a restart and a sale, and applies the differences', async ({
  page,
}) => {
  await createProduct(page, { Name: 'Blue Mug', Barcode: MUG_BARCODE });
  for (const name of ['Oak Board', 'Soy Candle']) {
    await pressButton(page, 'Add');
    await submitForm(page, { Name: name });
  }
  await pressButton(page, 'Add');
  await pressButton(page, 'Add a pack, such as a case');
  await submitForm(page, { Name: 'Cola', 'Pack size': '24', 'Pack barcode': CASE_BARCODE });
  for (const name of ['Blue Mug', 'Oak Board', 'Soy Candle']) await recordMovement(page, name, 'input', '20');

  await openTile(page, 'Movements');
  await chooseMenuAction(page, 'Stock count');
  await pressButton(page, 'Count everything');
  await getButton(page, 'Scan').last().click();
  for (const barcode of [CASE_BARCODE, MUG_BARCODE, MUG_BARCODE]) await scanBarcode(page, barcode);
  await expect(getField(page, 'Count of Cola')).toHaveValue('24');
  await expect(getField(page, 'Count of Blue Mug')).toHaveValue('2');
  await fillFields(page, { 'Count of Blue Mug': '17' });
  await expect(getText(page, '17 pcs counted: Blue Mug')).toBeVisible();

  await page.reload();
  await createDraft(page, { lines: { 'Blue Mug': { Quantity: '4' } } });
  await completeOrder(page);
  await openTile(page, 'Resume');
  await expect(getField(page, 'Count of Blue Mug')).toHaveValue('17');
  await expect(page.getByText('Stock has changed by −4 pcs since you counted')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Uncounted' }).click();
  await expect(getField(page, /^Count of/)).toHaveCount(2);
  await getField(page, 'Count of Oak Board').focus();
  // react-native-web selects the text in a timer after the focus, which would overwrite a digit typed before it.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await page.keyboard.type('1,5');
  await expect(getText(page, '3 of 4 counted')).toBeVisible();
  await page.keyboard.type('00');
  await expect(getText(page, 'Which number do you mean?')).toBeVisible();
  await expect(getText(page, '2 of 4 counted')).toBeVisible();
  await fillFields(page, { 'Count of Oak Board': '0' });

  await pressButton(page, 'Review');
  await expect(getValue(page, 'Differences')).toContainText('3');
  await expect(getValue(page, 'Uncounted')).toContainText('1');
  for (const text of ['Expected 20, counted 17', '−3 pcs', 'New stock 13'])
    await expect(getText(page, text)).toBeVisible();
  await pressButton(page, 'Apply count');
  await expect(getText(page, 'Stock corrected for 3 products')).toBeVisible();
  await openTile(page, 'Movements');
  await expect(getRow(page, 'Stock count')).toHaveText([/Cola.*\+24/, /Oak Board.*−20/, /Blue Mug.*−3/]);

  await returnToHome(page);
  await expect(getButton(page, 'Resume')).toBeHidden();
  await pressButton(page, 'Products');
  for (const [name, stock] of Object.entries({ 'Blue Mug': 13, Cola: 24, 'Oak Board': 0, 'Soy Candle': 20 }))
    await expect(getText(getRow(page, name), `${stock} pcs`)).toBeVisible();
});

test('a category count refuses another product, and can be discarded', async ({ page }) => {
  await createProduct(page, { Name: 'Cola', Barcode: CASE_BARCODE });
  await pressButton(page, 'Add');
  await getRow(page, 'Category').click();
  await getRow(page, 'New category').click();
  await fillFields(page.getByRole('dialog'), { Name: 'Kitchen' });
  await pressDialogButton(page, 'Save');
  await expect(getField(page, 'Barcode')).toBeVisible();
  await submitForm(page, { Name: 'Blue Mug', Barcode: MUG_BARCODE });

  await chooseMenuAction(page, 'Stock count');
  await pressButton(page, 'Count one category');
  await getRow(page, 'Kitchen').click();
  await page.getByPlaceholder('Name, SKU or barcode').filter({ visible: true }).click();
  await typeBarcode(page, MUG_BARCODE);
  await expect(getField(page, 'Count of Blue Mug')).toHaveValue('1');
  await typeBarcode(page, CASE_BARCODE);
  await expect(page.getByRole('dialog')).toContainText(
    'Cola was not counted, because it is not in the category Kitchen.',
  );
  await pressDialogButton(page, 'OK');
  await expect(getText(page, '1 of 1 counted')).toBeVisible();

  await chooseMenuAction(page, 'Discard count');
  await pressDialogButton(page, 'Discard');
  await pressButton(page, 'Count everything');
  await expect(getText(page, '0 of 2 counted')).toBeVisible();
});
