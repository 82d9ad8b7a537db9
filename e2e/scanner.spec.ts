import {
  chooseMenuAction,
  fillFields,
  getButton,
  getField,
  getHeading,
  getRow,
  getText,
  getValue,
  openTile,
  pressButton,
  pressDialogButton,
  submitForm,
} from './support/controls';
import { setDeviceSetting } from './support/devices';
import { expect, test } from './support/fixtures';
import { createProduct } from './support/records';
import { scanBarcode, typeBarcode } from './support/scanner';

const MUG = { Name: 'Blue Mug', Barcode: '4006381333931', 'Sale price': '10' };
const SPOON_BARCODE = '036000291452';

test('scans into the product form, from Home and into a movement', async ({ page }) => {
  await openTile(page, 'Products');
  await pressButton(page, 'Add');
  await fillFields(page, { Name: 'Bamboo Spoon' });
  await pressButton(page, 'Scan');
  await pressButton(page, 'Turn torch on');
  await expect(getButton(page, 'Turn torch off')).toBeVisible();
  await scanBarcode(page, SPOON_BARCODE);
  await expect(getField(page, 'Barcode')).toHaveValue(SPOON_BARCODE);
  await submitForm(page);

  await openTile(page, 'Scan');
  await scanBarcode(page, `0${SPOON_BARCODE}`);
  await pressButton(page, 'Add input');
  await submitForm(page, { Quantity: '12' });
  await chooseMenuAction(page, 'Archive');
  await expect(getText(page, 'Archived')).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Out');
  await pressButton(page, 'Scan');
  await scanBarcode(page, SPOON_BARCODE);
  await expect(page.getByRole('dialog')).toContainText('Bamboo Spoon is archived');
  await pressDialogButton(page, 'Unarchive');
  await submitForm(page, { Quantity: '2' });
  await expect(getValue(page, 'In stock')).toHaveText('In stock10 pcs');

  await openTile(page, 'In');
  await getRow(page, 'Product').click();
  await pressButton(page, 'Scan');
  await scanBarcode(page, MUG.Barcode);
  await pressDialogButton(page, 'Create product with this barcode');
  await submitForm(page, { Name: MUG.Name });
  await submitForm(page, { Quantity: '5' });
  await expect(getValue(page, 'In stock')).toContainText('5 pcs');
  await expect(getValue(page, 'Barcode')).toContainText(MUG.Barcode);
});

test('an order scans continuously, and a repeated product adds to its line', async ({ page }) => {
  await createProduct(page, MUG);
  await openTile(page, 'New sale');
  await pressButton(page, 'Scan');
  await scanBarcode(page, MUG.Barcode);
  await scanBarcode(page, MUG.Barcode);
  await expect(getField(page, 'Quantity of Blue Mug')).toHaveValue('2');

  await scanBarcode(page, 'UNKNOWN-1');
  await pressDialogButton(page, 'Cancel');
  await scanBarcode(page, SPOON_BARCODE);
  await pressDialogButton(page, 'Create product with this barcode');
  await submitForm(page, { Name: 'Bamboo Spoon', 'Sale price': '3.50' });
  await scanBarcode(page, SPOON_BARCODE);
  await expect(getText(page, '2 × Bamboo Spoon')).toBeVisible();
  await expect(getValue(page, 'Total')).toContainText('€27.00');
  await expect(getButton(page, 'Confirm')).toBeInViewport();
  await pressButton(page, 'Done');
  await expect(getText(page, '2 lines')).toBeVisible();
});

test('a keyboard-type scanner works in the product list and the picker', async ({ page }) => {
  const searchBox = page.getByRole('searchbox');
  await createProduct(page, { ...MUG, SKU: '20270001' });
  await searchBox.click();
  await typeBarcode(page, MUG.Barcode);
  await expect(getHeading(page, 'Blue Mug')).toBeVisible();

  await openTile(page, 'New sale');
  await pressButton(page, 'Add line');
  await searchBox.click();
  for (let scanIndex = 0; scanIndex < 3; scanIndex++) await typeBarcode(page, MUG.Barcode);
  await expect(getValue(page, 'Total')).toContainText('€30.00');
  await typeBarcode(page, SPOON_BARCODE);
  await expect(page.getByRole('dialog')).toContainText(`No product has the barcode ${SPOON_BARCODE}.`);
  await pressDialogButton(page, 'Cancel');

  await searchBox.click();
  await typeBarcode(page, '20270001');
  await expect(searchBox).toHaveValue('20270001');
  await pressButton(page, 'Scan');
  await scanBarcode(page, MUG.Barcode);
  await expect(getValue(page, 'Total')).toContainText('€40.00');
});

test('a code can be typed by choice, without a camera and without permission', async ({ page }) => {
  await createProduct(page, MUG);
  await pressButton(page, 'Scan');
  await pressButton(page, 'Type the code');
  await fillFields(page, { Barcode: MUG.Barcode });
  await pressButton(page, 'Use this code');
  await expect(getHeading(page, 'Blue Mug')).toBeVisible();

  for (const [settingName, expectedText] of [
    ['Camera available', 'No camera is available. Enter the code by hand.'],
    ['Camera permission', 'This app is not allowed to use the camera. Enter the code by hand'],
  ]) {
    await setDeviceSetting(page, settingName, false);
    await openTile(page, 'Scan');
    await expect(page.getByText(expectedText)).toBeVisible();
    await typeBarcode(page, MUG.Barcode);
    await expect(getHeading(page, 'Blue Mug')).toBeVisible();
  }
});
