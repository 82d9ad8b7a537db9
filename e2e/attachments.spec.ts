import { encode } from 'fast-png';
import {
  fillFields,
  getButton,
  getField,
  getHeading,
  getRow,
  openTile,
  pressButton,
  pressDialogButton,
  submitForm,
} from './support/controls';
import { answerFileDialog, captureSharedFile, chooseImage } from './support/devices';
import { expect, test } from './support/fixtures';
import { openProduct } from './support/records';

/** Returns a PNG that is transparent in its upper half and has a fine pattern, which compresses badly, below. */
function createCutOutImage(width, height) {
  const data = new Uint8Array(width * height * 4);
  for (let index = (width * height) / 2; index < width * height; index++) {
    const [x, y] = [index % width, Math.floor(index / width)];
    data.set([(x >> 4) * (y >> 4) * 37, (x >> 4) * 91, (y >> 4) * 53, 255], index * 4);
  }
  return { name: 'cut-out.png', bytes: encode({ width, height, data }, { zlib: { level: 0 } }) };
}

/** Returns a one-page PDF, padded with whitespace to `byteCount`. */
function createPdf(name, byteCount) {
  const bytes = Buffer.alloc(byteCount, ' ');
  const trailer = '\ntrailer<</Root 1 0 R>>\n%%EOF';
  bytes.write(
    '%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n' +
      '3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj\n',
  );
  bytes.write(trailer, byteCount - trailer.length);
  return { name, bytes };
}

/** Returns the size, type and top-left pixel of the image inside `locator`. */
function inspectImage(locator) {
  return locator.locator('img').evaluate(async (image) => {
    const blob = await (await fetch(image.src)).blob();
    const bitmap = await createImageBitmap(blob);
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const cornerPixel = [...context.getImageData(0, 0, 1, 1).data];
    return { width: bitmap.width, height: bitmap.height, type: blob.type, byteCount: blob.size, cornerPixel };
  });
}

async function expectRefusal(page, text) {
  await expect(page.getByRole('dialog', { name: 'That did not work' })).toContainText(text);
  await pressDialogButton(page, 'OK');
}

function attachDatasheet(page, file) {
  return answerFileDialog(page, () => getRow(page, 'Attach data sheet').click(), file);
}

test('a product photo is downscaled and listed, and its form survives a restart during capture', async ({
  page,
}) => {
  await openTile(page, 'Products');
  await pressButton(page, 'Add');
  await fillFields(page, { Name: 'Blue Mug', 'Sale price': '4.5' });
  await getRow(page, 'Add photo').click();
  await Promise.all([page.waitForEvent('filechooser'), pressDialogButton(page, 'Take a photo')]);
  await page.reload();
  await expect(getField(page, 'Name')).toHaveValue('Blue Mug');
  await expect(getField(page, 'Sale price')).toHaveValue('4.50');

  await chooseImage(page, 'Add photo', null);
  await chooseImage(page, 'Add photo', createCutOutImage(2000, 1500));
  await chooseImage(page, 'Change photo', { name: 'notes.jpg', bytes: 'not an image' });
  await expectRefusal(page, 'This file is not a picture');
  await submitForm(page);

  await openTile(page, 'Products');
  const thumbnail = await inspectImage(getRow(page, 'Blue Mug'));
  expect(thumbnail.width).toBeGreaterThanOrEqual(192);
  expect(thumbnail.byteCount).toBeLessThanOrEqual(14_000);
  await getRow(page, 'Blue Mug').click();
  await pressButton(page, 'View photo');
  expect(await inspectImage(page.getByRole('dialog'))).toMatchObject({
    width: 1280,
    height: 960,
    type: 'image/jpeg',
    cornerPixel: [255, 255, 255, 255],
  });
});

test('the logo and stamp keep their transparency, are not enlarged, and can be removed', async ({ page }) => {
  await openTile(page, 'Settings');
  await chooseImage(page, 'Add logo', createCutOutImage(200, 80));
  await chooseImage(page, 'Add stamp', createCutOutImage(120, 120));
  await submitForm(page, { 'Company name': 'Harbour Goods' });

  await openTile(page, 'Settings');
  const transparentPng = { type: 'image/png', cornerPixel: [0, 0, 0, 0] };
  expect(await inspectImage(getButton(page, 'Change logo'))).toMatchObject({ ...transparentPng, width: 200 });
  await pressButton(page, 'Remove logo');
  await submitForm(page);
  await openTile(page, 'Settings');
  await expect(getRow(page, 'Add logo')).toBeVisible();
  expect(await inspectImage(getButton(page, 'Change stamp'))).toMatchObject({
    ...transparentPng,
    width: 120,
  });
});

test('a data sheet is attached, opened and removed, and one that is too large or no PDF is refused', async ({
  page,
}) => {
  await openTile(page, 'Products');
  await pressButton(page, 'Add');
  await attachDatasheet(page, { name: 'page.pdf', bytes: '<html>Not found</html>' });
  await expectRefusal(page, '“page.pdf” is not a PDF');
  await attachDatasheet(page, createPdf('manual.pdf', 20 * 2 ** 20 + 1));
  await expectRefusal(page, 'A data sheet can be up to 20 MB.');
  await attachDatasheet(page, createPdf('manual.pdf', 100_000));
  await expect(getRow(page, 'manual.pdf')).toBeVisible();
  await submitForm(page, { Name: 'Blue Mug' });

  await openProduct(page, 'Blue Mug');
  await expect(getRow(page, 'manual.pdf')).toBeVisible();
  await pressButton(page, 'Remove data sheet');
  await pressDialogButton(page, 'Remove');
  const datasheet = createPdf('Fiche détaillée.pdf', 1_000);
  await attachDatasheet(page, datasheet);
  await getRow(page, datasheet.name).click();
  await expect(getHeading(page, 'Data sheet')).toBeVisible();
  expect(await captureSharedFile(page, () => pressButton(page, 'Share'))).toMatchObject(datasheet);
});
