import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { mapPdfPages } from './documents';

const PRINT_DPI = 300;
const MILLIMETRES_PER_PIXEL = 25.4 / PRINT_DPI;

/**
 * Renders each page of a PDF as an office printer would, and returns the barcodes on it in reading order,
 * each with its text, its format and its centre in millimetres.
 */
export async function decodePdfBarcodes(bytes) {
  const wasmBinary = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
  return mapPdfPages(bytes, async (page, pdf) => {
    const viewport = page.getViewport({ scale: PRINT_DPI / 72 });
    const { canvas, context } = pdf.canvasFactory.create(
      Math.ceil(viewport.width),
      Math.ceil(viewport.height),
    );
    await page.render({ canvas, viewport }).promise;
    const results = await readBarcodes(context.getImageData(0, 0, canvas.width, canvas.height), {
      formats: ['EAN13', 'EAN8', 'UPCA', 'Code128'],
      tryRotate: false,
      tryInvert: false,
      tryDownscale: false,
    });
    return results.map(toBarcode).sort((a, b) => (Math.abs(a.y - b.y) > 10 ? a.y - b.y : a.x - b.x));
  });
}

function toBarcode({ text, format, position: { topLeft, bottomRight } }) {
  const [x, y] = ['x', 'y'].map((axis) => ((topLeft[axis] + bottomRight[axis]) / 2) * MILLIMETRES_PER_PIXEL);
  return { text, format, x, y };
}
