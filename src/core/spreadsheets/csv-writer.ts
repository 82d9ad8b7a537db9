import type { Instant } from '../lib';
import {
  type CellRow,
  type CellValue,
  type TableColumn,
  createScaleRemover,
  shiftToLocalTime,
} from './table';

export const CSV_MIME_TYPE = 'text/csv';

const BYTE_ORDER_MARK = '\uFEFF';
/** Also matches text that already looks escaped, so that `unescapeFormula` is an exact inverse. */
const FORMULA_PATTERN = /^'*(?:[\t\r]|\s*[=+\-@])/;
const QUOTED_CHARACTER_PATTERN = /[",;\t\r\n]/;

/** Puts an apostrophe before `text` where a spreadsheet would evaluate it. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/**
 * Yields a UTF-8 CSV file with one chunk per batch, and reads a batch only when its chunk is requested. SheetJS's
 * `sheet_to_csv` would leave line feeds, semicolons and tabs unquoted, at which a reader can start a formula cell.
 */
export async function* writeCsv(
  columns: readonly TableColumn[],
  batches: AsyncIterable<readonly CellRow[]> | Iterable<readonly CellRow[]>,
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  const encoder = new TextEncoder();
  yield encoder.encode(BYTE_ORDER_MARK + joinFields(columns.map(({ header }) => formatText(header))));
  for await (const rows of batches) {
    const fieldRows = rows.map((row) => row.slice(0, columns.length));
    columns.forEach((column, columnIndex) => formatColumn(fieldRows, column, columnIndex));
    yield encoder.encode(fieldRows.map(joinFields).join(''));
  }
}

function joinFields(fields: CellValue[]): string {
  return `${fields.join(',')}\r\n`;
}

function formatColumn(rows: CellValue[][], column: TableColumn, columnIndex: number): void {
  const convertNumber = column.type === 'instant' ? formatInstant : createScaleRemover(column);
  let previousValue: CellValue = null;
  let field: CellValue = null;
  for (const row of rows) {
    const value = row[columnIndex] ?? null;
    if (value === null) continue;
    // Neighbouring rows often belong to one order, and repeat its date and number.
    if (value !== previousValue) field = typeof value === 'number' ? convertNumber(value) : formatText(value);
    previousValue = value;
    row[columnIndex] = field;
  }
}

function formatInstant(instant: Instant): string {
  const isoText = new Date(shiftToLocalTime(instant)).toISOString();
  return `${isoText.slice(0, 10)} ${isoText.slice(11, 19)}`;
}

function formatText(text: string): string {
  const escapedText = escapeFormula(text);
  return QUOTED_CHARACTER_PATTERN.test(escapedText) ? `"${escapedText.replaceAll('"', '""')}"` : escapedText;
}
