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
import { createProduct, openProduct, recordMovement } from './support/records';

test('acceptance 01: an empty start shows no products and zero counts', async ({ page }) => {
  await expect(getButton(page, 'Set up your company')).toBeVisible();
  for (const label of ['Products', 'Open orders', 'Stock alerts'])
    await expect(getButton(page, `0 ${label}`)).toBeVisible();
  await pressButton(page, 'Products');
  await expect(getText(page, 'No products yet')).toBeVisible();
});

test('acceptance 02: an input updates stock', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug' });
  await expect(getRow(page, 'Blue Mug')).toContainText('0 pcs');
  await recordMovement(page, 'Blue Mug', 'input', '12');
  await expect(getValue(page, 'In stock')).toContainText('12 pcs');
  await expect(getRow(page, 'Manual')).toHaveText([/Input.*\+12\spcs/]);
});

test('acceptance 03: low stock raises an alert on the list and on Home', async ({ page }) => {
  await createProduct(page, { Name: 'Oak Board' });
  await createProduct(page, { Name: 'Blue Mug', 'Min stock': '10' });
  await recordMovement(page, 'Blue Mug', 'input', '12');
  await returnToHome(page);
  await expect(getButton(page, '0 Stock alerts')).toBeVisible();
  await recordMovement(page, 'Blue Mug', 'output', '3');
  await openTile(page, '1 Stock alerts');
  await expect(getRow(page, 'pcs')).toHaveText([/Blue Mug.*Low9\spcs/]);
});

test('warns of negative stock, and reverses a movement', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug' });
  await openProduct(page, 'Blue Mug');
  await pressButton(page, 'Add output');
  await fillFields(page, { Quantity: '1,5' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('0 pcs in stock, 1.5 pcs short');
  await pressDialogButton(page, 'Continue anyway');
  await expect(getValue(page, 'In stock')).toContainText('−1.5 pcsNegative');
  await getRow(page, 'Manual').click();
  await pressDialogButton(page, 'Reverse');
  await expect(getValue(page, 'In stock')).toHaveText('In stock0 pcs');
});

test('asks what an ambiguous number means', async ({ page }) => {
  await openTile(page, 'Products');
  await pressButton(page, 'Add');
  await fillFields(page, { Name: 'Oak Table', 'Sale price': '1,500' });
  await pressButton(page, 'Save');
  await expect(getText(page, 'Which number do you mean?')).toBeVisible();
  await pressButton(page, '1500');
  await submitForm(page);
  await expect(getRow(page, 'Oak Table')).toContainText('€1,500.00');
});

test('keeps the input after a failed save, and asks before discarding it', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug', SKU: 'MUG-01' });
  await pressButton(page, 'Add');
  await fillFields(page, { Name: 'Red Mug', SKU: 'mug-01' });
  await pressButton(page, 'Save');
  await expect(getText(page, 'Already used by Blue Mug.')).toBeVisible();
  await pressButton(page, 'Back');
  await pressDialogButton(page, 'Keep editing');
  await expect(getField(page, 'Name')).toHaveValue('Red Mug');
  await pressButton(page, 'Back');
  await pressDialogButton(page, 'Discard');
  await expect(getText(page, '1 product')).toBeVisible();
});

test('creates a category in place, and deletes it only once it is unused', async ({ page }) => {
  await openTile(page, 'Products');
  await pressButton(page, 'Add');
  await getRow(page, 'Category').click();
  await page.getByRole('searchbox').fill('Kitchen');
  await pressButton(page, 'Create “Kitchen”');
  await pressDialogButton(page, 'Save');
  await expect(getButton(page, 'Category Kitchen')).toBeVisible();
  await submitForm(page, { Name: 'Blue Mug' });

  async function deleteCategory() {
    await openTile(page, 'Categories');
    await getRow(page, 'Kitchen').click();
    await pressDialogButton(page, 'Delete');
  }
  await deleteCategory();
  await expect(page.getByRole('dialog')).toContainText('Products still use Kitchen');
  await pressDialogButton(page, 'Show products');
  await expect(getRow(page, 'Blue Mug')).toBeVisible();

  await recordMovement(page, 'Blue Mug', 'input', '2');
  await pressButton(page, 'Edit');
  await chooseMenuAction(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('Its 1 stock movement is deleted with it');
  await pressDialogButton(page, 'Delete');
  await expect(getText(page, 'No products yet')).toBeVisible();
  await deleteCategory();
  await expect(getText(page, 'No categories yet')).toBeVisible();
});
