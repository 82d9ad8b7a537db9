import { type CellRow, type CellValue, type TableColumn, removeScale, shiftToLocalTime } from './table';

export const CSV_MIME_TYPE = 'text/csv';

const BYTE_ORDER_MARK = '\uFEFF';
/** Also matches text that already looks escaped, so that `unescapeFormula` is an exact inverse. */
const FORMULA_PATTERN = /^'*(?:[\t\r]|\s*[=+\-@])/;
const QUOTED_CHARACTER_PATTERN = /[",;\t\r\n]/;
const SPECIAL_TEXT_PATTERN = new RegExp(`${FORMULA_PATTERN.source}|${QUOTED_CHARACTER_PATTERN.source}`);

/** Puts an apostrophe before `text` where a spreadsheet would evaluate it. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Yields a UTF-8 CSV file with one chunk per batch, and reads a batch only when its chunk is requested. */
export async function* writeCsv(
  columns: readonly TableColumn[],
  batches: AsyncIterable<readonly CellRow[]> | Iterable<readonly CellRow[]>,
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  const encoder = new TextEncoder();
  yield encoder.encode(BYTE_ORDER_MARK + joinFields(columns.map(({ header }) => formatText(header))));
  for await (const rows of batches) {
    const lines = rows.map((row) =>
      joinFields(columns.map((column, columnIndex) => formatCell(row[columnIndex] ?? null, column))),
    );
    yield encoder.encode(lines.join(''));
  }
}

function joinFields(fields: string[]): string {
  return `${fields.join(',')}\r\n`;
}

function formatCell(value: CellValue, column: TableColumn): string {
  if (value === null) return '';
  if (typeof value === 'string') return formatText(value);
  if (column.type !== 'instant') return String(removeScale(value, column));
  const isoText = new Date(shiftToLocalTime(value)).toISOString();
  return `${isoText.slice(0, 10)} ${isoText.slice(11, 19)}`;
}

function formatText(text: string): string {
  if (!SPECIAL_TEXT_PATTERN.test(text)) return text;
  const escapedText = escapeFormula(text);
  return QUOTED_CHARACTER_PATTERN.test(escapedText) ? `"${escapedText.replaceAll('"', '""')}"` : escapedText;
}
