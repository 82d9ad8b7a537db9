import {
  chooseMenuAction,
  getButton,
  getHeading,
  getRow,
  getText,
  getValue,
  openTile,
  pressButton,
  pressDialogButton,
  returnToHome,
} from './support/controls';
import { readComposedMail } from './support/devices';
import { expect, test } from './support/fixtures';
import { createDraft, createParty, createProduct } from './support/records';
import { loadSampleData } from './support/sample-data';

test('a declined shortage leaves a draft, and the walk-in customer is chosen and filtered but not listed', async ({
  page,
}) => {
  await createProduct(page, { Name: 'Blue Mug', 'Sale price': '10' });
  await createParty(page, 'Customers', { Name: 'Corner Café' });
  await createDraft(page, { partyName: 'Corner Café', lines: { 'Blue Mug': {} } });
  await pressButton(page, 'Complete');
  await pressDialogButton(page, 'Cancel');
  await page.reload();
  await getRow(page, 'Draft').click();
  await getRow(page, /Corner CaféCustomer/).click();
  await pressButton(page, 'Walk-in customer');
  await pressButton(page, 'Complete');
  await pressDialogButton(page, 'Continue anyway');
  await expect(getHeading(page, 'SO-00001')).toBeVisible();

  await getRow(page, 'Walk-in customer').click();
  await expect(getHeading(page, 'Walk-in customer')).toBeVisible();
  await expect(getButton(page, /Edit|More actions/)).toHaveCount(0);
  await pressButton(page, 'Back');
  await expect(getHeading(page, 'SO-00001')).toBeVisible();
  await pressButton(page, 'New sale');
  await expect(getValue(page, 'Total')).toContainText('€0.00');
  await getRow(page, 'Walk-in customer').click();
  await getRow(page, 'Corner Café').click();
  await pressButton(page, 'Save');

  await pressButton(page, 'Sales orders');
  await expect(getRow(page, '€')).toHaveCount(2);
  await pressButton(page, 'Anyone');
  await pressButton(page, 'Walk-in customer');
  await expect(getRow(page, '€')).toHaveText([/Walk-in customer.*SO-00001.*Completed/]);
  await openTile(page, 'Customers');
  await expect(getRow(page, /Corner Café|Walk-in/)).toHaveText([/Corner Café/]);
});

test('confirms and emails a purchase, revises it and repeats it', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug', 'Purchase price': '4' });
  await createParty(page, 'Suppliers', { Name: 'Kiln Works', Email: 'kiln@example.com' });
  await createDraft(page, { kind: 'purchase', partyName: 'Kiln Works', lines: { 'Blue Mug': {} } });
  await pressButton(page, 'Confirm and email');
  expect(await readComposedMail(page)).toMatchObject({
    recipient: 'kiln@example.com',
    subject: 'Order PO-00001',
  });

  await chooseMenuAction(page, 'Revise');
  await expect(page.getByRole('dialog', { name: 'Revise PO-00001?' })).toContainText('will be cancelled');
  await pressDialogButton(page, 'Revise');
  await pressButton(page, 'One more Blue Mug');
  await getRow(page, 'Replaces PO-00001').click();
  await expect(getHeading(page, 'PO-00001')).toBeVisible();
  await getRow(page, 'Replaced by a draft').click();
  await pressButton(page, 'Confirm');
  await expect(getHeading(page, 'PO-00002')).toBeVisible();
  await expect(getRow(page, 'Replaces PO-00001')).toBeVisible();

  await chooseMenuAction(page, 'Repeat');
  await expect(getHeading(page, 'Purchase')).toBeVisible();
  await returnToHome(page);
  await expect(getRow(page, 'Kiln Works')).toHaveText([
    /€8\.00.*Draft/,
    /PO-00002.*€8\.00.*Confirmed/,
    /PO-00001.*€4\.00.*Cancelled/,
  ]);
});

test('searches from Home, opens a result and shows all matches in a list', async ({ page }) => {
  const searchBox = page.getByRole('searchbox');
  await loadSampleData(page);
  await createProduct(page, { Name: 'Zinc Bucket', Barcode: '036000291452' });
  await openTile(page, 'Search');
  await expect(searchBox).toBeFocused();
  await page.keyboard.type('0036000291452');
  await getRow(page, 'Zinc Bucket').click();
  await expect(getHeading(page, 'Zinc Bucket')).toBeVisible();
  await pressButton(page, 'Back');
  await searchBox.fill('zqxj');
  await expect(getText(page, 'Nothing matches')).toBeVisible();

  await searchBox.fill('e');
  for (const listTitle of ['Products', 'Customers and suppliers', 'Orders']) {
    await pressButton(page, `Show all ${listTitle.toLowerCase()}`);
    await expect(getHeading(page, listTitle)).toBeVisible();
    await expect(searchBox).toHaveValue('e');
    await pressButton(page, 'Back');
  }

  await test.step('a new search of a scrolled list starts at its first match', async () => {
    await searchBox.fill('co');
    await expect(getRow(page, 'Coffee Beans')).toBeInViewport();
    await openTile(page, 'Settings');
    await getRow(page, 'Currency').click();
    await getRow(page, 'AED').hover();
    await page.mouse.wheel(0, 3000);
    await expect(getRow(page, 'AED')).not.toBeInViewport();
    await searchBox.fill('dollar');
    await expect(getRow(page, 'Australian Dollar')).toBeInViewport();
  });
});
