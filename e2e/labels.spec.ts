import { test as baseTest } from '@playwright/test';
import { LABEL_SHEETS, countSheetLabels, getLabelBounds, renderLabelsHtml } from '../src/core/documents';
import { createBarcodeKey, createInStoreBarcode } from '../src/core/products';
import { toChromiumHtml } from '../src/platform/printer';
import { PRODUCT_NAMES } from '../test/documents';
import {
  chooseMenuAction,
  fillFields,
  getRow,
  getText,
  getValue,
  pressButton,
  pressDialogButton,
} from './support/controls';
import { captureSharedFile } from './support/devices';
import { expectPreviewText, readPdfPages } from './support/documents';
import { expect, test } from './support/fixtures';
import { decodePdfBarcodes } from './support/labels';
import { createProduct, openProduct } from './support/records';

const MILLIMETRES_PER_POINT = 25.4 / 72;
/** A UPC-A has the bars of the EAN-13 with a leading 0, and the decoder reports it as that. */
const FORMATS_BY_BARCODE = [
  ['4006381333931', 'EAN13'],
  ['96385074', 'EAN8'],
  ['036000291452', 'EAN13'],
  ['4006381333932', 'Code128'],
  ['400638133393', 'Code128'],
  ['14006381333938', 'Code128'],
  ['04252614', 'Code128'],
  ['Mug <&> 7', 'Code128'],
];

test('printed labels decode to the codes of their products', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug', Barcode: '4006381333931', 'Sale price': '10' });
  await createProduct(page, { Name: 'Cotton Rope', Unit: 'm', 'Sale price': '0.85' });
  await createProduct(page, { Name: 'Oak Board', Barcode: 'BOARD-OAK-LARGE' });
  await chooseMenuAction(page, 'Barcode labels');
  await expect(getText(page, '2 labels')).toBeVisible();
  await pressButton(page, 'Create barcode');
  await expect(getText(page, '3 labels')).toBeVisible();

  await getRow(page, 'Label sheet').click();
  await pressDialogButton(page, /65 per sheet/);
  await expect(getRow(page, 'Oak Board')).toContainText('too long to scan at this size');
  await fillFields(page, { 'Copies of each': '1001', 'Start at label': '63' });
  await pressButton(page, 'Create PDF');
  await expect(getText(page, 'One PDF holds up to 2,000 labels.')).toBeVisible();
  await fillFields(page, { 'Copies of each': '2' });
  await expect(getText(page, 'Print 2 sheets at actual size (100%).')).toBeVisible();
  await pressButton(page, 'Create PDF');
  await expectPreviewText(page, 'Blue Mug');
  const { bytes } = await captureSharedFile(page, () => pressButton(page, 'Share'));

  await openProduct(page, 'Cotton Rope');
  const [inStoreBarcode] = /20\d{11}/.exec(await getValue(page, 'Barcode').textContent());
  const pages = await decodePdfBarcodes(bytes);
  expect(pages.map((barcodes) => barcodes.map(({ text }) => text))).toEqual([
    ['4006381333931', '4006381333931', inStoreBarcode],
    [inStoreBarcode],
  ]);
  // Label 63 is in the middle of the last row.
  expect(pages[0][0].x).toBeCloseTo(105, 0);
  expect(pages[0][0].y).toBeGreaterThan(265.1);
  expect((await readPdfPages(bytes))[0].text).toMatch(/Blue Mug .10\.00 .* Cotton Rope .0\.85\s\/\sm/);

  await chooseMenuAction(page, 'Barcode labels');
  await expect(getText(page, '1 label')).toBeVisible();
  await expect(getRow(page, 'Label sheet')).toContainText('65 per sheet');
});

baseTest(
  'a full sheet of each kind is one page, with every barcode and text on its label',
  async ({ page }, testInfo) => {
    for (const sheet of LABEL_SHEETS) {
      const products = Array.from({ length: countSheetLabels(sheet) }, (_, index) => {
        const [barcode, format] = FORMATS_BY_BARCODE[index] ?? [createInStoreBarcode(index), 'EAN13'];
        return {
          name: PRODUCT_NAMES[index % PRODUCT_NAMES.length],
          barcode,
          format,
          bounds: getLabelBounds(sheet, index),
        };
      });
      const formatProductPrice = ({ format }) =>
        format === 'EAN8' ? '€1,234,567,890.1234 / square metre' : '€12.50';
      const request = {
        title: sheet.id,
        sheetId: sheet.id,
        copyCount: '1',
        startPosition: '1',
        hasPrices: true,
      };
      await page.setContent(
        toChromiumHtml(renderLabelsHtml({ ...request, products, formatProductPrice }, { language: 'en' })),
      );
      const bytes = await page.pdf({ preferCSSPageSize: true, path: testInfo.outputPath(`${sheet.id}.pdf`) });

      const pages = await decodePdfBarcodes(bytes);
      expect(
        pages.map((barcodes) => barcodes.map(({ text, format }) => [createBarcodeKey(text), format])),
        sheet.id,
      ).toEqual([products.map(({ barcode, format }) => [createBarcodeKey(barcode), format])]);
      for (const [index, { x, y }] of pages[0].entries()) {
        const { bounds } = products[index];
        expect(Math.abs(x - (bounds.x + bounds.width / 2) * MILLIMETRES_PER_POINT), sheet.id).toBeLessThan(
          0.2,
        );
        expect(Math.floor((y / MILLIMETRES_PER_POINT - bounds.y) / bounds.height), sheet.id).toBe(0);
      }

      const [{ textBoxes, height }] = await readPdfPages(bytes);
      const isOnLabel = (box, { x, y, width, height: labelHeight }) =>
        box.x > x + 3 &&
        box.x + box.width < x + width - 3 &&
        height - box.y > y + 3 &&
        height - box.y < y + labelHeight - 3;
      expect(textBoxes.length).toBeGreaterThanOrEqual(3 * products.length);
      expect(
        textBoxes.filter((box) => !products.some(({ bounds }) => isOnLabel(box, bounds))),
        sheet.id,
      ).toEqual([]);
    }
  },
);
