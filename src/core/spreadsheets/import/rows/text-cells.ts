import { AppError, isPrintableAscii } from '../../../lib';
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
/** Direction marks and zero-width spaces. Joiners stay, since they shape letters and emoji. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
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
  const text = removeHiddenDifferences(getCellText(cell));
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

/** Pasted text must match the typed text that looks the same. */
function removeHiddenDifferences(text: string): string {
  if (isPrintableAscii(text)) return text;
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[\u00A0\u202F]/g, ' ')
    .normalize('NFC');
}
