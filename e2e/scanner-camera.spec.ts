import { join } from 'node:path';
import { getLaunchOptions } from '../dev/server/chromium';
import { writeBarcodeVideo } from './support/barcode-video';
import {
  getHeading,
  getValue,
  openTile,
  pressButton,
  pressDialogButton,
  submitForm,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { createProduct } from './support/records';

const BARCODE = '4006381333931';
const VIDEO_PATH = join(__dirname, '../.cache', `${BARCODE}.y4m`);
const launchOptions = getLaunchOptions();

test.use({
  permissions: ['camera'],
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ],
  },
});
// One worker, so that the video is not rewritten while a browser reads it.
test.describe.configure({ mode: 'default' });
test.beforeAll(() => writeBarcodeVideo(VIDEO_PATH, BARCODE));

test('acceptance 09: scanning an EAN-13 image from the product list opens its product', async ({ page }) => {
  await createProduct(page, { Name: 'Bamboo Spoon', Barcode: '036000291452' });
  await createProduct(page, { Name: 'Blue Mug', Barcode: BARCODE });
  await pressButton(page, 'Scan');
  await expect(getHeading(page, 'Blue Mug')).toBeVisible();
  await expect(getValue(page, 'Barcode')).toContainText(BARCODE);
  await expect(page.locator('video')).toHaveCount(0);
});

test('a barcode that stays in view counts once, also across creating its product', async ({ page }) => {
  await openTile(page, 'New sale');
  await pressButton(page, 'Scan');
  await expect(page.locator('video')).toHaveCount(1);
  await pressDialogButton(page, 'Create product with this barcode');
  await expect(page.locator('video')).toHaveCount(0);
  await submitForm(page, { Name: 'Blue Mug', 'Sale price': '10' });
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  // Long enough for several detections, and for the latch to release a barcode that it no longer sees.
  await page.waitForTimeout(3000);
  await expect(getValue(page, 'Total')).toContainText('€10.00');
});
