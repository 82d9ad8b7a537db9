import {
  chooseMenuAction,
  doubleTapButton,
  fillFields,
  getField,
  getHeading,
  getRow,
  getText,
  getValue,
  openTile,
  pressButton,
  pressDialogButton,
  returnToHome,
} from './support/controls';
import { expect, test } from './support/fixtures';
import {
  completeOrder,
  createConfirmedOrder,
  createDraft,
  createParty,
  createProduct,
  openProduct,
  recordMovement,
  setUpCompany,
} from './support/records';

const MUG_SALE = {
  partyName: 'Corner Café',
  lines: { 'Blue Mug': { Quantity: '2', 'Unit price': '10.00', 'Discount %': '10', 'Tax %': '20' } },
};

test.beforeEach(async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug' });
  await createParty(page, 'Customers', { Name: 'Corner Café' });
});

test('acceptance 04: a draft shows its line totals', async ({ page }) => {
  await createDraft(page, MUG_SALE);
  await expect(getValue(page, 'Subtotal')).toContainText('€18.00');
  await expect(getValue(page, 'Tax 20%')).toContainText('€3.60');
  await expect(getValue(page, 'Total')).toContainText('€21.60');
});

test('acceptance 05: completing a sale numbers it and lowers stock', async ({ page }) => {
  await setUpCompany(page, { 'Sales order numbers · Prefix': 'HG-' });
  await recordMovement(page, 'Blue Mug', 'input', '9');
  await createConfirmedOrder(page, MUG_SALE);
  await completeOrder(page);
  await expect(getHeading(page, 'HG-00001')).toBeVisible();
  await openProduct(page, 'Blue Mug');
  await expect(getValue(page, 'In stock')).toHaveText('In stock7 pcs');
});

test('finds the data after a reload', async ({ page }) => {
  await setUpCompany(page);
  await createParty(page, 'Suppliers', { Name: 'Kiln Works' });
  await createConfirmedOrder(page, {
    kind: 'purchase',
    partyName: 'Kiln Works',
    lines: { 'Blue Mug': { Quantity: '24', 'Unit price': '4' } },
  });
  await completeOrder(page);
  await page.reload();
  await expect(getHeading(page, 'Harbour Goods')).toBeVisible();
  await expect(getRow(page, 'Purchases this month')).toContainText('€96.00');
  await expect(getRow(page, 'PO-00001')).toContainText('Completed');
  await openProduct(page, 'Blue Mug');
  await expect(getValue(page, 'In stock')).toContainText('24 pcs');
});

test('keeps a draft in progress when the app is killed', async ({ page }) => {
  await createDraft(page, MUG_SALE);
  await fillFields(page, { Notes: 'Deliver before 10:00' });
  // Autosave gives no sign in the UI, so this waits well past its delay.
  await page.waitForTimeout(3000);
  await page.reload();
  await getRow(page, 'Draft').click();
  await expect(getValue(page, 'Total')).toContainText('€21.60');
  await expect(getField(page, 'Notes')).toHaveValue('Deliver before 10:00');
});

test('takes a double tap as one tap where Complete appears under the finger', async ({ page }) => {
  await recordMovement(page, 'Blue Mug', 'input', '9');
  await createDraft(page, MUG_SALE);
  await getRow(page, 'Order date').click();
  await doubleTapButton(page, 'Cancel');
  await getRow(page, 'Corner Café').click();
  await getRow(page, 'New customer').click();
  await fillFields(page, { Name: 'Quay Bakery' });
  await doubleTapButton(page, 'Save');
  await doubleTapButton(page, 'Confirm');
  await expect(getHeading(page, 'SO-00001')).toBeVisible();
  await returnToHome(page);
  await expect(getRow(page, 'Quay Bakery')).toHaveText([/Confirmed/]);
});

test('cancels a confirmed order, deletes a draft and filters the list', async ({ page }) => {
  await createConfirmedOrder(page, MUG_SALE);
  await chooseMenuAction(page, 'Cancel order');
  await pressDialogButton(page, 'Cancel order');
  await expect(getText(page, 'Cancelled')).toBeVisible();
  await createDraft(page, MUG_SALE);
  await chooseMenuAction(page, 'Delete draft');
  await pressDialogButton(page, 'Delete');
  await expect(getRow(page, 'Corner Café')).toHaveText([/SO-00001.*Cancelled/]);
  await pressButton(page, 'Any status');
  await pressDialogButton(page, 'Open');
  await expect(getText(page, 'Nothing matches')).toBeVisible();
});

test('offers archiving for a product and a party that an order uses', async ({ page }) => {
  await createConfirmedOrder(page, MUG_SALE);
  for (const [tile, name] of [
    ['Products', 'Blue Mug'],
    ['Customers', 'Corner Café'],
  ]) {
    await openTile(page, tile);
    await getRow(page, name).click();
    await chooseMenuAction(page, 'Delete');
    await expect(page.getByRole('dialog')).toContainText('This cannot be deleted');
    await pressDialogButton(page, 'Archive');
    await pressButton(page, 'Back');
    await expect(getText(page, `No ${tile.toLowerCase()} yet`)).toBeVisible();
    await chooseMenuAction(page, 'Show archived');
    await expect(getRow(page, name)).toBeVisible();
  }
});
