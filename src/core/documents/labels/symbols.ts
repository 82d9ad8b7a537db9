import JsBarcode from 'jsbarcode';
import { appendCheckDigit } from '../../products';
import { LABEL_SHEETS, type LabelSheet, getLabelBounds } from './sheets';

export interface BarcodeSymbol {
  /** One character for each module: 1 in a bar, and 0 in a space. */
  modules: string;
  /** In points. */
  moduleWidth: number;
}

/** `needsWiderLabel` fits on another sheet, and `tooLong` on none. */
export type BarcodeProblem = 'missing' | 'unsupportedCharacters' | 'needsWiderLabel' | 'tooLong';

const GTIN_FORMATS: Record<number, string> = { 8: 'EAN8', 12: 'UPC', 13: 'EAN13' };
const CODE_128_PATTERN = /^[ -~]+$/;
/** On each side. EAN-13 requires the most; Code 128 requires 10, UPC-A 9 and EAN-8 7. */
const QUIET_ZONE_MODULE_COUNT = 11;
/** Kept free beyond the quiet zone, because a printer feeds the paper with an offset of up to 1.5 mm. */
const FEED_TOLERANCE = 4.25;
/** From 0.34 to 0.21 mm, in whole dots at 600 dpi so that equal bars print equally wide. */
const MODULE_WIDTHS = [8, 7, 6, 5].map((dotCount) => (dotCount * 72) / 600);

/** Returns the largest symbol of `barcode` that fits on a label of `sheet`, or the reason why there is none. */
export function fitBarcode(barcode: string | null, sheet: LabelSheet): BarcodeSymbol | BarcodeProblem {
  if (barcode === null) return 'missing';
  if (!CODE_128_PATTERN.test(barcode)) return 'unsupportedCharacters';
  const modules = encodeBarcode(barcode);
  const moduleWidth = findModuleWidth(modules, sheet);
  if (moduleWidth) return { modules, moduleWidth };
  return LABEL_SHEETS.some((other) => other.paperSize === sheet.paperSize && findModuleWidth(modules, other))
    ? 'needsWiderLabel'
    : 'tooLong';
}

function encodeBarcode(barcode: string): string {
  const isGtin = /^\d+$/.test(barcode) && appendCheckDigit(barcode.slice(0, -1)) === barcode;
  const format = (isGtin && GTIN_FORMATS[barcode.length]) || 'CODE128';
  const output = { encodings: [] as { data: string }[] };
  JsBarcode(output, barcode, { format, flat: true });
  return output.encodings.map(({ data }) => data).join('');
}

function findModuleWidth(modules: string, sheet: LabelSheet): number | undefined {
  const maxWidth = getLabelBounds(sheet, 0).width - 2 * FEED_TOLERANCE;
  return MODULE_WIDTHS.find((width) => (modules.length + 2 * QUIET_ZONE_MODULE_COUNT) * width <= maxWidth);
}
