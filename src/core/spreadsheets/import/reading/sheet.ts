import { MAX_IMPORT_ROW_COUNT } from '../../entities';

/** A cell whose type or number format changes its meaning. `text` is what the spreadsheet displays. */
type FormattedCell =
  | { type: 'error' | 'formula' | 'date'; text: string }
  | { type: 'percent' | 'zeroPadded'; text: string; value: number };

/** Text is trimmed, and an empty cell is `''`. */
export type Cell = string | number | FormattedCell;

export interface SheetRow {
  /** The spreadsheet's own, from 1. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  isHidden: boolean;
  /** Only rows with content. Incomplete where there are more than `MAX_SHEET_ROW_COUNT`. */
  rows: SheetRow[];
}

export interface Spreadsheet {
  format: 'workbook' | 'csv';
  sheets: Sheet[];
  /** Set where this app wrote the workbook. */
  exportId: string | null;
  /** True for a CSV file that ends without a line break, as one that was cut off does. */
  isUnterminated: boolean;
}

/** The header must be among this many first rows with content. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** Leaves room for the rows above and below the data. Reading stops after this many rows with content. */
export const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 2 * HEADER_SEARCH_ROW_COUNT;

/** Spreadsheets keep 15 significant digits; further ones are floating-point noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

function removeFloatNoise(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

export function getCellText(cell: Cell = ''): string {
  if (typeof cell === 'object') return cell.text;
  return typeof cell === 'number' ? String(removeFloatNoise(cell)) : cell;
}

export function isFilled(cell: Cell = ''): boolean {
  return cell !== '';
}

export function countFilledCells({ cells }: SheetRow): number {
  return cells.filter(isFilled).length;
}

/** Returns the number of columns up to the last filled cell of `row`. */
export function getRowWidth({ cells }: SheetRow): number {
  return cells.findLastIndex(isFilled) + 1;
}

/** Returns A for 0, Z for 25 and AA for 26. */
export function getColumnLetter(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
