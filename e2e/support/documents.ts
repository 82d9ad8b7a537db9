import { expect } from '@playwright/test';
import { encode as encodePng } from 'fast-png';

/** Returns a PNG of a coloured ring on a transparent background. */
export function createPng(width, height) {
  const data = new Uint8Array(width * height * 4);
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const radius = Math.hypot((pixelIndex % width) / width - 0.5, pixelIndex / width / height - 0.5);
    if (radius > 0.3 && radius < 0.5) data.set([width % 256, 110, 150, 255], pixelIndex * 4);
  }
  return encodePng({ width, height, data });
}

/** Returns the result of `readPage` for each page of the PDF. */
export async function mapPdfPages(bytes, readPage) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const results = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++)
    results.push(await readPage(await pdf.getPage(pageNumber), pdf));
  await pdf.destroy();
  return results;
}

/** Returns each page's size, text, text boxes, image sizes and the bounds of its filled paths by colour. */
export async function readPdfPages(bytes) {
  const { OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  return mapPdfPages(bytes, async (page) => {
    const textBoxes = (await page.getTextContent()).items
      .filter((item) => item.str.trim() !== '')
      .map(({ str, transform, width }) => ({ text: str, x: transform[4], y: transform[5], width }));
    const { fnArray, argsArray } = await page.getOperatorList();
    const images = [];
    const paths = [];
    let color;
    fnArray.forEach((operator, index) => {
      const operands = argsArray[index];
      if (operator === OPS.setFillRGBColor) [color] = operands;
      if (operator === OPS.paintImageXObject) images.push({ width: operands[1], height: operands[2] });
      if (operator === OPS.constructPath && operands[0] === OPS.fill) {
        const [left, top, right, bottom] = operands[2];
        paths.push({ color, width: right - left, height: bottom - top });
      }
    });
    const [, , width, height] = page.view;
    return { width, height, text: textBoxes.map((box) => box.text).join(' '), textBoxes, images, paths };
  });
}

/** Draws a wave of `width` × `height` pixels on the signature pad with pointer events. */
export async function drawSignature(page, { width = 240, height = 80 } = {}) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover();
  const bounds = await pad.boundingBox();
  const stepCount = 48;
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
    const fraction = stepIndex / stepCount;
    await page.mouse.move(
      bounds.x + (bounds.width - width) / 2 + fraction * width,
      bounds.y + bounds.height / 2 + (Math.sin(fraction * 4 * Math.PI) * height) / 2,
    );
    if (stepIndex === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** Finds the pages that the preview has drawn; each holds its text for screen readers. */
export function getPreviewPages(page) {
  return page.getByRole('region').locator('canvas');
}

export async function expectPreviewText(page, text) {
  await expect(getPreviewPages(page).filter({ hasText: text }).first()).toBeVisible({ timeout: 60_000 });
}
