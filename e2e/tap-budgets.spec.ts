import {
  getField,
  getHeading,
  getRow,
  getText,
  getValue,
  pressButton,
  returnToHome,
} from './support/controls';
import { readComposedMail } from './support/devices';
import { drawSignature } from './support/documents';
import { expect, test } from './support/fixtures';
import { createConfirmedOrder, createParty, createProduct, recordMovement } from './support/records';
import { scanBarcode } from './support/scanner';
import { countTaps } from './support/taps';

const MUG = { Name: 'Blue Mug', Barcode: '4006381333931', 'Sale price': '10' };
const NAPKIN = { Name: 'Linen Napkin', Barcode: '036000291452', 'Sale price': '6.25' };
const BOARD = { Name: 'Oak Board', 'Sale price': '29' };
const CUSTOMER = { Name: 'Corner Café', Email: 'orders@example.com' };

async function createStockedProduct(page, fields) {
  await createProduct(page, fields);
  await recordMovement(page, fields.Name, 'input', '9');
}

/** Counts the taps of `action` from Home, then reloads, so that later assertions read only what was stored. */
async function expectTapCount(page, expectedCount, action) {
  await returnToHome(page);
  expect(await countTaps(page, action)).toBe(expectedCount);
  await page.reload();
}

async function expectStock(page, quantitiesByName) {
  await pressButton(page, 'Products');
  for (const [name, quantity] of Object.entries(quantitiesByName))
    await expect(getText(getRow(page, name), `${quantity} pcs`)).toBeVisible();
}

test.beforeEach(({ page }) => createStockedProduct(page, MUG));

test("tap budget: checking a product's stock and price by scanning takes 1 tap", async ({ page }) => {
  await expectTapCount(page, 1, async () => {
    await pressButton(page, 'Scan');
    await scanBarcode(page, MUG.Barcode);
    await expect(getValue(page, 'In stock')).toHaveText('In stock9 pcs');
    await expect(getValue(page, 'Sale price')).toContainText('€10.00');
    await expect(getValue(page, 'Sale price')).toBeInViewport();
  });
  await expectStock(page, { 'Blue Mug': 9 });
});

test('tap budget: recording an input or an output by scanning takes 3 taps', async ({ page }) => {
  for (const [type, quantity, expectedStock] of [
    ['input', '12', 21],
    ['output', '4', 17],
  ]) {
    await expectTapCount(page, 3, async () => {
      await pressButton(page, 'Scan');
      await scanBarcode(page, MUG.Barcode);
      await pressButton(page, `Add ${type}`);
      await expect(getField(page, 'Quantity')).toBeFocused();
      await page.keyboard.type(quantity);
      await pressButton(page, 'Save');
      await expect(getHeading(page, 'Blue Mug')).toBeVisible();
    });
    await expectStock(page, { 'Blue Mug': expectedStock });
  }
});

test('tap budget: completing a scanned walk-in sale takes 3 taps', async ({ page }) => {
  await createStockedProduct(page, NAPKIN);
  await expectTapCount(page, 3, async () => {
    await pressButton(page, 'New sale');
    await pressButton(page, 'Scan');
    for (const product of [MUG, NAPKIN, MUG]) await scanBarcode(page, product.Barcode);
    await expect(getValue(page, 'Total')).toContainText('€26.25');
    await pressButton(page, 'Complete');
    await expect(getHeading(page, 'SO-00001')).toBeVisible();
  });
  await expect(getRow(page, 'SO-00001')).toHaveText(/Walk-in customer.*€26\.25.*Completed/);
  await expectStock(page, { 'Blue Mug': 7, 'Linen Napkin': 8 });
});

test('tap budget: completing a three-line sale to a known customer takes 8 taps', async ({ page }) => {
  for (const product of [NAPKIN, BOARD]) await createStockedProduct(page, product);
  await createParty(page, 'Customers', CUSTOMER);
  await expectTapCount(page, 8, async () => {
    await pressButton(page, 'New sale');
    await getRow(page, 'Customer').click();
    await getRow(page, CUSTOMER.Name).click();
    await pressButton(page, 'Add line');
    for (const product of [MUG, NAPKIN, BOARD]) await getRow(page, product.Name).click();
    await pressButton(page, 'Complete');
    await expect(getHeading(page, 'SO-00001')).toBeVisible();
  });
  await expect(getRow(page, 'SO-00001')).toHaveText(/Corner Café.*€45\.25.*Completed/);
  await expectStock(page, { 'Blue Mug': 8, 'Linen Napkin': 8, 'Oak Board': 8 });
});

test('tap budget: signing and emailing a recent order takes 3 taps', async ({ page }) => {
  await createParty(page, 'Customers', CUSTOMER);
  await createConfirmedOrder(page, { partyName: CUSTOMER.Name, lines: { 'Blue Mug': {} } });
  await expectTapCount(page, 3, async () => {
    await getRow(page, 'SO-00001').click();
    await pressButton(page, 'Sign');
    await drawSignature(page);
    await pressButton(page, 'Save and email');
    expect(await readComposedMail(page)).toMatchObject({
      recipient: CUSTOMER.Email,
      subject: 'Order SO-00001',
      attachment: { name: 'Order SO-00001.pdf' },
    });
    await expect(getText(page, 'Handed to your mail app')).toBeVisible();
  });
  await getRow(page, 'SO-00001').click();
  await expect(page.getByRole('img', { name: 'Signature' })).toBeVisible();
  await expect(getText(page, 'Handed to your mail app')).toBeVisible();
});
