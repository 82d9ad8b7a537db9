import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import JsBarcode from 'jsbarcode';

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_WIDTH = 3;
const BAR_HEIGHT = 140;
const BLACK_LUMA = 16;
const WHITE_LUMA = 235;
const NEUTRAL_CHROMA = 128;

/** Writes a one-frame YUV4MPEG2 video of the EAN-13 `barcode`, which Chromium's fake camera loops. */
export function writeBarcodeVideo(outputPath, barcode) {
  const symbol = {};
  JsBarcode(symbol, barcode, { format: 'EAN13', flat: true });
  const modules = [...symbol.encodings[0].data];
  const barRow = Buffer.concat(
    modules.map((bit) => Buffer.alloc(MODULE_WIDTH, bit === '1' ? BLACK_LUMA : WHITE_LUMA)),
  );

  const lumaPlane = Buffer.alloc(WIDTH * HEIGHT, WHITE_LUMA);
  const firstOffset = ((HEIGHT - BAR_HEIGHT) / 2) * WIDTH + Math.floor((WIDTH - barRow.length) / 2);
  for (let rowIndex = 0; rowIndex < BAR_HEIGHT; rowIndex++)
    barRow.copy(lumaPlane, firstOffset + rowIndex * WIDTH);

  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(
    outputPath,
    Buffer.concat([header, lumaPlane, Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA)]),
  );
}
