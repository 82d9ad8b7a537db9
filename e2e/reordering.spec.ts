import {
  fillFields,
  getField,
  getRow,
  getText,
  getValue,
  openTile,
  pressButton,
  returnToHome,
  submitForm,
} from './support/controls';
import { readComposedMail } from './support/devices';
import { readPdfPages } from './support/documents';
import { expect, test } from './support/fixtures';
import {
  createConfirmedOrder,
  createParty,
  createProduct,
  openProduct,
  recordMovement,
} from './support/records';
import { countTaps } from './support/taps';

test('tap budget: order all low products from one supplier, and email the order', async ({ page }) => {
  await createParty(page, 'Suppliers', { Name: 'Atlas Ceramics', Email: 'orders@example.com' });
  await createProduct(page, {
    Name: 'Blue Mug',
    'Purchase price': '4',
    'Min stock': '10',
    'Max stock': '30',
  });
  await createProduct(page, { Name: 'Soy Candle', 'Min stock': '1' });
  await pressButton(page, 'Add');
  await getRow(page, 'Preferred supplier').click();
  await getRow(page, 'Atlas Ceramics').click();
  await submitForm(page, { Name: 'Oak Board', 'Purchase price': '10', 'Min stock': '3' });
  await recordMovement(page, 'Blue Mug', 'input', '4');
  await expect(getRow(page, 'Incoming')).toBeHidden();
  await createConfirmedOrder(page, { lines: { 'Blue Mug': { Quantity: '2' } } });
  await createConfirmedOrder(page, {
    kind: 'purchase',
    partyName: 'Atlas Ceramics',
    lines: { 'Blue Mug': { Quantity: '12' } },
  });
  await returnToHome(page);

  let mail;
  const tapCount = await countTaps(page, async () => {
    await getRow(page, 'Stock alerts').click();
    await pressButton(page, 'Reorder');
    await getRow(page, 'Atlas Ceramics').click();
    await expect(getField(page, 'Quantity of Blue Mug')).toHaveValue('16');
    await pressButton(page, 'Confirm and email');
    mail = await readComposedMail(page);
  });

  expect(tapCount).toBe(4);
  expect(mail).toMatchObject({ recipient: 'orders@example.com', subject: 'Order PO-00002' });
  const [{ text }] = await readPdfPages(mail.attachment.bytes);
  expect(text).toMatch(/Blue Mug .*16\spcs .*Oak Board .*6\spcs/);
  expect(text).not.toContain('Soy Candle');

  await page.reload();
  await openProduct(page, 'Blue Mug');
  await expect(getRow(page, 'Committed to sales')).toContainText('2 pcs');
  await expect(getRow(page, 'Incoming')).toContainText('28 pcs');
  await getRow(page, 'Incoming').click();
  await expect(getRow(page, /[PS]O-0000/)).toHaveCount(2);
  await getRow(page, 'PO-00002').click();
  await expect(getText(page, 'Confirmed')).toBeVisible();
  await expect(getValue(page, 'Total')).toContainText('124.00');
});

test('a suggestion without a supplier reopens its one draft, edits included', async ({ page }) => {
  await createProduct(page, { Name: 'Soy Candle', 'Min stock': '5' });
  await createProduct(page, { Name: 'Gift Box', 'Min stock': '0' });
  await page.getByRole('checkbox', { name: 'Alerts only' }).click();
  await pressButton(page, 'Reorder');
  await expect(getRow(page, 'Gift Box')).toContainText('Set a max stock above 0 pcs');

  await getRow(page, 'No supplier yet').click();
  await expect(getField(page, 'Quantity of Soy Candle')).toHaveValue('10');
  await fillFields(page, { 'Quantity of Soy Candle': '12' });
  await pressButton(page, 'Back');
  await expect(getRow(page, 'No supplier yet')).toContainText('Draft');
  await getRow(page, 'No supplier yet').click();
  await expect(getField(page, 'Quantity of Soy Candle')).toHaveValue('12');

  await openTile(page, 'Purchase orders');
  await expect(getRow(page, 'Draft')).toHaveCount(1);
});
