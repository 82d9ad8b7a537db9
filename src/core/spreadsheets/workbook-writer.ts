import type { CellObject, Properties, WorkSheet } from 'xlsx';
import { PRICE_SCALE, getCurrencyScale } from '../lib';
import { applySheetLayout } from './sheet-layout';
import { type SheetJs, loadSheetJs } from './sheetjs';
import {
  type CellRow,
  type CellValue,
  type ColumnType,
  type Table,
  type TableColumn,
  createScaleRemover,
  findCurrencyIndex,
  shiftToLocalTime,
} from './table';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** SheetJS builds a workbook in memory. This bounds the data rows of all its sheets together. */
export const MAX_WORKBOOK_ROW_COUNT = 50_000;

const TEXT_FORMAT = '@';
/** By scale. A price has 4 decimals, of which the last two are rarely used. */
const MONEY_FORMATS = ['0', '0.0', '0.00', '0.000', '0.00##'];
const DATE_FORMAT = 'yyyy-mm-dd';
const INSTANT_FORMAT = 'yyyy-mm-dd hh:mm';
const MS_PER_DAY = 86_400_000;
const UNIX_EPOCH_DATE_SERIAL = 25_569;
const MAX_SHEET_NAME_LENGTH = 31;
const MIN_WIDTHS: Record<ColumnType, number> = {
  text: 8,
  code: 14,
  currency: 8,
  number: 8,
  money: 8,
  date: DATE_FORMAT.length,
  instant: INSTANT_FORMAT.length,
};
const MAX_CONTENT_WIDTH = 50;
/** Leaves room for the autofilter's button. */
const COLUMN_PADDING = 3;
/** An underscore that a reader would take for the start of a character escape such as `_x000D_`. */
const CHARACTER_ESCAPE_PATTERN = /_(?=x[\da-f]{1,4}_)/gi;
const ESCAPE_LIKE_PATTERN = /&#?\w+;|_x[\da-f]{1,4}_|<!\[CDATA\[/i;

/** Writes an .xlsx file with one sheet per table. */
export async function writeWorkbook(
  tables: readonly Table[],
  properties?: Properties,
): Promise<Uint8Array<ArrayBuffer>> {
  const sheetJs = await loadSheetJs();
  const workbook = { ...sheetJs.utils.book_new(), Props: properties };
  for (const table of tables) {
    sheetJs.utils.book_append_sheet(workbook, createSheet(sheetJs, table), toSheetName(table.name));
  }
  // `buffer` yields a Uint8Array on every runtime, without the binary string that `array` goes through.
  // `bookSST` is slower, but SheetJS unescapes the text of a workbook without it twice on reading.
  const content = sheetJs.write(workbook, {
    type: 'buffer',
    bookType: 'xlsx',
    bookSST: tables.some(({ rows }) => rows.some((row) => row.some(isEscapeLike))),
  }) as Uint8Array;
  return applySheetLayout(sheetJs, content, tables);
}

function isEscapeLike(value: CellValue): boolean {
  return typeof value === 'string' && ESCAPE_LIKE_PATTERN.test(value);
}

function createSheet({ utils }: SheetJs, { columns, rows }: Table): WorkSheet {
  const range = utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: columns.length - 1 });
  const currencyIndex = findCurrencyIndex(columns);
  const cellFactories = columns.map((column) => createCellFactory(column, currencyIndex));
  return {
    '!data': [
      columns.map(({ header }) => createTextCell(header, TEXT_FORMAT)),
      ...rows.map((row) =>
        cellFactories.map((createCell, columnIndex) => {
          const value = row[columnIndex] ?? '';
          return value === '' ? undefined : createCell(value, row);
        }),
      ),
    ] as CellObject[][],
    '!ref': range,
    '!autofilter': { ref: range },
    '!cols': columns.map((column, columnIndex) => ({ wch: calculateColumnWidth(column, columnIndex, rows) })),
  };
}

function createCellFactory(
  column: TableColumn,
  currencyIndex: number,
): (value: string | number, row: CellRow) => CellObject {
  const { type, scale } = column;
  if (type === 'date') return (date) => createDateCell(Date.parse(String(date)), DATE_FORMAT);
  if (type === 'instant')
    return (instant) => createDateCell(shiftToLocalTime(Number(instant)), INSTANT_FORMAT);
  const removeScale = createScaleRemover(column);
  const textFormat = type === 'code' ? TEXT_FORMAT : undefined;
  const getNumberFormat = (row: CellRow): string | undefined =>
    type === 'money' ? MONEY_FORMATS[scale ?? getCurrencyScale(String(row[currencyIndex]))] : undefined;
  return (value, row) =>
    typeof value === 'string'
      ? createTextCell(value, textFormat)
      : { t: 'n', v: removeScale(value), z: getNumberFormat(row) };
}

function createTextCell(text: string, format?: string): CellObject {
  return {
    t: 's',
    v: text.includes('_') ? text.replace(CHARACTER_ESCAPE_PATTERN, '_x005F_') : text,
    z: format,
  };
}

function createDateCell(utcTime: number, format: string): CellObject {
  return { t: 'n', v: utcTime / MS_PER_DAY + UNIX_EPOCH_DATE_SERIAL, z: format };
}

/** Returns the width in characters. */
function calculateColumnWidth(column: TableColumn, columnIndex: number, rows: readonly CellRow[]): number {
  let width = Math.max(column.header.length, MIN_WIDTHS[column.type]);
  let maxMagnitude = 0;
  for (const row of rows) {
    const value = row[columnIndex];
    if (typeof value === 'string') width = Math.max(width, value.length);
    else if (value) maxMagnitude = Math.max(maxMagnitude, Math.abs(value));
  }
  const numberWidth =
    column.type === 'instant' ? 0 : createScaleRemover(column)(-maxMagnitude).toFixed(PRICE_SCALE).length;
  return Math.min(Math.max(width, numberWidth), MAX_CONTENT_WIDTH) + COLUMN_PADDING;
}

/** Removes what Excel forbids in a sheet name. */
function toSheetName(name: string): string {
  return name
    .slice(0, MAX_SHEET_NAME_LENGTH)
    .replace(/[:\\/?*[\]]/g, ' ')
    .replaceAll("'", '’');
}
