import {
  chooseMenuAction,
  fillFields,
  getButton,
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
import {
  createConfirmedOrder,
  createDraft,
  createParty,
  createProduct,
  openProduct,
} from './support/records';

test('stock entered before set-up takes the tax rate and its first purchase price', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug', 'Opening stock': '12' });
  await openTile(page, 'Settings');
  await fillFields(page, { 'Company name': 'Harbour Goods', 'Default tax %': '20' });
  await pressButton(page, 'Save');
  await pressDialogButton(page, 'Change to 20%');
  await expect(getText(page, 'Settings saved')).toBeVisible();

  await openProduct(page, 'Blue Mug');
  await expect(getRow(page, 'Opening stock')).toContainText('+12');
  await pressButton(page, 'Edit');
  await submitForm(page, { 'Purchase price': '2' });
  await expect(getValue(page, 'In stock')).toContainText('12');
  await expect(getValue(page, 'Stock value')).toContainText('€24.00');
  await expect(getValue(page, 'Tax')).toContainText('20%');
});

test('an order keeps its party after a rename, and can be filtered by it once archived', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug' });
  await createParty(page, 'Customers', { Name: 'Corner Café' });
  await createConfirmedOrder(page, { partyName: 'Corner Café', lines: { 'Blue Mug': {} } });
  await getRow(page, 'Corner Café').click();
  await pressButton(page, 'Edit');
  await submitForm(page, { Name: 'Quay Bistro' });
  await chooseMenuAction(page, 'Archive');
  await pressButton(page, 'Back');
  await expect(getRow(page, 'Corner Café')).toContainText('Now called Quay Bistro');

  await openTile(page, 'Sales orders');
  await pressButton(page, 'Anyone');
  await page.getByRole('checkbox', { name: 'Archived' }).click();
  await expect(getButton(page, 'New customer')).toBeHidden();
  await getRow(page, 'Quay Bistro').click();
  await expect(getButton(page, 'Clear Quay Bistro')).toBeVisible();
  await expect(getRow(page, 'SO-00001')).toBeVisible();
});

test('Back removes an emptied draft, and says that any other is kept', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug' });
  await createDraft(page, { lines: { 'Blue Mug': { Quantity: '1' } } });
  await pressButton(page, 'One less Blue Mug');
  await createDraft(page, { lines: { 'Blue Mug': {} } });
  await pressButton(page, 'Back');
  await expect(getText(page, 'Draft saved')).toBeVisible();
  await returnToHome(page);
  await expect(getRow(page, 'Open orders')).toHaveText('1Open orders');
});

test('a sale left open overnight takes the new day until it has a line', async ({ page }) => {
  await page.clock.install({ time: '2026-12-30T18:00Z' });
  await page.reload();
  await createProduct(page, { Name: 'Blue Mug' });
  await openTile(page, 'New sale');
  await expect(getRow(page, 'Order date')).toContainText('30 Dec 2026');
  await page.clock.fastForward('24:00:00');
  await expect(getRow(page, 'Order date')).toContainText('31 Dec 2026');
  await page.clock.fastForward('24:00:00');
  await pressButton(page, 'Add line');
  await expect(getRow(page, 'Blue Mug')).toBeVisible();
  await page.reload();
  await expect(getRow(page, 'Open orders')).toHaveText('0Open orders');

  await createDraft(page, { lines: { 'Blue Mug': {} } });
  await page.clock.fastForward('24:00:00');
  await pressButton(page, 'Confirm');
  await expect(getText(page, 'Confirmed')).toBeVisible();
  await expect(getText(page, '1 Jan 2027')).toBeVisible();
});

test('confirming a purchase without a supplier opens the supplier picker', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug' });
  await createParty(page, 'Suppliers', { Name: 'Clay Works' });
  await createDraft(page, { kind: 'purchase', lines: { 'Blue Mug': {} } });
  await pressButton(page, 'Confirm');
  await getRow(page, 'Clay Works').click();
  await pressButton(page, 'Confirm');
  await expect(getText(page, 'PO-00001 confirmed')).toBeVisible();
});

test('an empty quantity does not stop the rest of a draft from being stored', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug', 'Sale price': '10' });
  await createProduct(page, { Name: 'Teapot', 'Sale price': '7' });
  await createDraft(page, { lines: { 'Blue Mug': { Quantity: '5' } } });
  await pressButton(page, 'Save');
  await getRow(page, '€50.00').click();
  await fillFields(page, { 'Quantity of Blue Mug': '' });
  await pressButton(page, 'Add line');
  await getRow(page, 'Teapot').click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await pressDialogButton(page, 'Discard');
  await expect(getRow(page, 'Draft')).toContainText('€57.00');
});

test('deleting a product from its edited form asks nothing more', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug' });
  await getRow(page, 'Blue Mug').click();
  await pressButton(page, 'Edit');
  await fillFields(page, { Name: 'Red Mug' });
  await chooseMenuAction(page, 'Delete');
  await pressDialogButton(page, 'Delete');
  await expect(getText(page, 'No products yet')).toBeVisible();
});
