import { AppError } from '../../../lib';
import { splitPhrases } from '../aliases/types';
import { EMPTY_TEXT_MARKERS } from '../aliases/vocabulary';
import type { ColumnTarget } from '../columns/mapping';
import { type Cell, getCellText } from '../reading/sheet';

/** Without a `value`, the cell is left out and the stored value stays. */
export interface CellReading {
  value?: string;
  warning?: AppError;
}

const EMPTY_MARKERS = splitPhrases(EMPTY_TEXT_MARKERS);
const CODE_TARGETS: readonly ColumnTarget[] = ['sku', 'barcode', 'phone', 'taxId'];
/** As spreadsheets display a long number. `12E3` has no plus sign, and is a code. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/i;
/** A code taken for a subtraction, more digits than a spreadsheet keeps, or scientific notation saved as a number again. */
const DAMAGED_NUMBER_PATTERN = /^-|^\d{16,}$|^\d{6}0{6,}$/;
/** Google Contacts puts several values in one cell. */
const VALUE_LIST_SEPARATOR = ' ::: ';

export function assertCellHasValue(cell: Cell): void {
  if (typeof cell !== 'object') return;
  if (cell.type === 'error') throw new AppError('cellError', { text: cell.text });
  if (cell.type === 'formula') throw new AppError('formulaUncalculated', { text: cell.text });
}

export function isEmptyMarker(text: string, markers: readonly string[]): boolean {
  return /^[-–—]+$/.test(text) || markers.includes(text.toLowerCase());
}

/** Reads `cell` as text. With `isLiteral`, a text cell is taken exactly as it is. */
export function readTextCell(cell: Cell, target: ColumnTarget, isLiteral: boolean): CellReading {
  if (isLiteral && typeof cell === 'string') return { value: cell };
  assertCellHasValue(cell);
  const text = getCellText(cell);
  if (isEmptyMarker(text, EMPTY_MARKERS) || (target === 'barcode' && text === '0')) return {};
  if (CODE_TARGETS.includes(target)) {
    if (typeof cell === 'object' && cell.type === 'date') throw new AppError('cellIsDate', { text });
    if (
      SCIENTIFIC_NOTATION_PATTERN.test(text) ||
      (typeof cell === 'number' && DAMAGED_NUMBER_PATTERN.test(text))
    ) {
      return { warning: new AppError('codeDamaged', { text }) };
    }
  }
  // Programs that hold a barcode as a floating-point number append a zero fraction.
  if (target === 'barcode') return { value: text.replace(/^(\d{8,})[.,]0+$/, '$1') };
  return { value: target === 'email' || target === 'phone' ? text.split(VALUE_LIST_SEPARATOR)[0] : text };
}
