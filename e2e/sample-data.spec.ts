import {
  getButton,
  getHeading,
  getRow,
  getText,
  openTile,
  pressButton,
  pressDialogButton,
  submitForm,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { createProduct } from './support/records';
import { loadSampleData } from './support/sample-data';

test('loads sample data, and removes it after counting the added records', async ({ page }) => {
  test.slow();
  await loadSampleData(page);
  await page.reload();
  await expect(getHeading(page, 'Harbour Goods')).toBeVisible();
  await expect(getText(page, 'This is sample data.')).toBeVisible();
  await expect(getRow(page, 'Open orders')).toContainText('4');
  await getRow(page, 'Stock alerts').click();
  await expect(getRow(page, 'Blue Mug')).toContainText('Low');
  await expect(getRow(page, 'Cotton Rope')).toContainText('Over');

  await test.step('a list keeps its scroll position while one of its records is edited', async () => {
    await openTile(page, 'Products');
    await getRow(page, 'Blue Mug').hover();
    await page.mouse.wheel(0, 1500);
    await getRow(page, 'Striped Apron').click();
    await pressButton(page, 'Edit');
    await submitForm(page, { 'Sale price': '21' });
    await pressButton(page, 'Back');
    await expect(getRow(page, /Striped Apron.*€21\.00/)).toBeInViewport();
  });

  await createProduct(page, { Name: 'Red Mug' });
  await openTile(page, 'Remove');
  await expect(page.getByRole('dialog')).toContainText('1 record that you added');
  await pressDialogButton(page, 'Remove');
  await expect(getButton(page, 'Set up your company')).toBeVisible();
  await expect(getButton(page, 'Try with sample data')).toBeVisible();
  await openTile(page, 'Products');
  await expect(getText(page, 'No products yet')).toBeVisible();
});
