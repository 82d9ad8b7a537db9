import { PRINT_PATH } from '../dev/server/print-path';
import {
  chooseMenuAction,
  getButton,
  getHeading,
  getRow,
  getText,
  openTile,
  pressButton,
  pressDialogButton,
  returnToHome,
  submitForm,
} from './support/controls';
import { captureSharedFile, chooseImage, readComposedMail, setDeviceSetting } from './support/devices';
import {
  createPng,
  drawSignature,
  expectPreviewText,
  getPreviewPages,
  readPdfPages,
} from './support/documents';
import { expect, test } from './support/fixtures';
import { createConfirmedOrder, createDraft, createParty, createProduct } from './support/records';

const MUG_SALE = { partyName: 'Corner Café', lines: { 'Blue Mug': { Quantity: '2', 'Discount %': '10' } } };
const INK_COLOR = '#1a2b6d';

function expectSignature(pdfPage, { width, height }) {
  const paths = pdfPage.paths.filter((path) => path.color === INK_COLOR);
  expect(paths).toHaveLength(1);
  expect(Math.abs(paths[0].width - width)).toBeLessThan(12);
  expect(Math.abs(paths[0].height - height)).toBeLessThan(12);
}

test.beforeEach(({ page }) =>
  createProduct(page, { Name: 'Blue Mug', 'Sale price': '10', 'Purchase price': '4.37', 'Tax %': '20' }),
);

test('acceptance 06: the signed PDF shows the signature, logo and totals, and is emailed to the party', async ({
  page,
}) => {
  await openTile(page, 'Settings');
  await chooseImage(page, 'Add logo', { name: 'logo.png', bytes: createPng(300, 100) });
  await chooseImage(page, 'Add stamp', { name: 'stamp.png', bytes: createPng(200, 200) });
  await expect(getRow(page, 'Add stamp')).toBeHidden();
  await submitForm(page, { 'Company name': 'Harbour <b>Goods</b>' });
  await createParty(page, 'Customers', { Name: 'Corner Café', Email: 'cafe@example.com' });
  await createConfirmedOrder(page, MUG_SALE);

  await pressButton(page, 'Sign');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await drawSignature(page, { width: 100, height: 200 });
  await pressButton(page, 'Clear');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await drawSignature(page, { width: 240, height: 80 });
  await pressButton(page, 'Save');
  await expect(page.getByRole('img', { name: 'Signature', exact: true })).toBeVisible();

  await pressButton(page, 'PDF');
  await expectPreviewText(page, '€21.60');
  await pressButton(page, 'Email to party');
  const { attachment, ...mail } = await readComposedMail(page);
  expect(mail).toMatchObject({ recipient: 'cafe@example.com', subject: 'Order SO-00001' });
  expect(attachment.name).toBe('Order SO-00001.pdf');
  const [pdfPage, ...otherPages] = await readPdfPages(attachment.bytes);
  expect(otherPages).toEqual([]);
  expect(pdfPage.text).toMatch(/SO-00001.*Harbour <b>Goods<\/b>.*Corner Café.*Blue Mug/);
  expect(pdfPage.text).toContain('Subtotal €18.00 Tax 20% on €18.00 €3.60 Total €21.60 Signed');
  expect(pdfPage.images).toEqual([
    { width: 300, height: 100 },
    { width: 200, height: 200 },
  ]);
  expectSignature(pdfPage, { width: 240, height: 80 });

  await returnToHome(page);
  await getRow(page, 'SO-00001').click();
  await expect(getText(page, 'Handed to your mail app')).toBeVisible();
  await pressButton(page, 'Sign');
  await pressDialogButton(page, 'Replace');
  await drawSignature(page, { width: 160, height: 40 });
  await pressButton(page, 'Save and email');
  const [signedAgainPage] = await readPdfPages((await readComposedMail(page)).attachment.bytes);
  expectSignature(signedAgainPage, { width: 160, height: 40 });
});

test('emails a draft as a draft, cancels a printer that hangs, and shares without a mail app', async ({
  page,
}) => {
  await createParty(page, 'Customers', { Name: 'Corner Café' });
  await createDraft(page, MUG_SALE);
  await chooseMenuAction(page, 'View PDF');
  await pressButton(page, 'Email to party');
  const { attachment, ...mail } = await readComposedMail(page);
  expect(mail).toMatchObject({ recipient: '', subject: 'Order Draft' });
  expect(attachment.name).toBe('Order Draft.pdf');
  expect((await readPdfPages(attachment.bytes))[0].text).toMatch(/Sales order Draft.*€21\.60/);

  await pressButton(page, 'Back');
  await pressButton(page, 'Confirm');
  await setDeviceSetting(page, 'Mail app installed', false);
  await pressButton(page, 'Sign');
  await drawSignature(page);
  await pressButton(page, 'Save and email');
  const sharedFile = await captureSharedFile(page, () => pressDialogButton(page, 'Share'));
  expect(sharedFile.name).toBe('Order SO-00001.pdf');

  await page.route(`**${PRINT_PATH}`, (route) => route.fulfill({ body: '' }), { times: 1 });
  await pressButton(page, 'PDF');
  await expect(page.getByRole('dialog', { name: 'That did not work' })).toContainText(
    'The PDF could not be created',
  );
  await pressDialogButton(page, 'OK');
  await page.route(`**${PRINT_PATH}`, () => {});
  await pressButton(page, 'PDF');
  await pressDialogButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getHeading(page, 'SO-00001')).toBeVisible();
  await expect(getText(page, 'Signed')).toBeVisible();
  await expect(getText(page, 'Handed to your mail app')).toBeHidden();
});

test('shares a catalogue on the chosen paper, and previews only the pages near the viewport', async ({
  page,
}) => {
  await openTile(page, 'Settings');
  await page.getByRole('radio', { name: 'Letter paper' }).click();
  await submitForm(page, { 'Company name': 'Harbour Goods' });
  await openTile(page, 'Catalogue');
  await page.getByRole('switch', { name: 'Show prices' }).click();
  await pressButton(page, 'Generate catalogue');
  await expectPreviewText(page, 'Blue Mug');
  const [pdfPage] = await readPdfPages(
    (await captureSharedFile(page, () => pressButton(page, 'Share'))).bytes,
  );
  expect(pdfPage).toMatchObject({ width: 612, height: 792, text: expect.stringContaining('Blue Mug') });
  expect(pdfPage.text).not.toContain('€');

  await pressButton(page, 'Back');
  const postData = Array.from(
    { length: 60 },
    (_, index) => `<h1 style="break-after: page">Sheet ${index + 1}</h1>`,
  ).join('');
  await page.route(`**${PRINT_PATH}`, (route) => route.continue({ postData }));
  await pressButton(page, 'Generate catalogue');
  await expect(getPreviewPages(page)).toHaveText(['Sheet 1', 'Sheet 2', 'Sheet 3']);
  await page.getByRole('region', { name: 'Catalogue' }).press('End');
  await expect(getPreviewPages(page)).toHaveText(['Sheet 58', 'Sheet 59', 'Sheet 60']);
  const getPixelWidth = () =>
    getPreviewPages(page)
      .first()
      .evaluate((canvas) => canvas.width);
  const initialWidth = await getPixelWidth();
  await pressButton(page, 'Zoom in');
  await expect.poll(getPixelWidth).toBeGreaterThan(1.5 * initialWidth);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTouchEmulationEnabled', { enabled: true, maxTouchPoints: 2 });
  for (const [type, xPositions] of [
    ['touchStart', [150, 250]],
    ['touchMove', [100, 300]],
    ['touchEnd', []],
  ])
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xPositions.map((x, id) => ({ id, x, y: 400 })),
    });
  await expect.poll(getPixelWidth).toBeGreaterThan(3 * initialWidth);
});
