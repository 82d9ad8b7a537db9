import type { CellObject, Properties, WorkSheet } from 'xlsx';
import { applySheetLayout } from './sheet-layout';
import { type SheetJs, loadSheetJs } from './sheetjs';
import {
  type CellRow,
  type CellValue,
  type Table,
  type TableColumn,
  removeScale,
  shiftToLocalTime,
} from './table';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** SheetJS builds a workbook in memory. This bounds the data rows of all its sheets together. */
export const MAX_WORKBOOK_ROW_COUNT = 50_000;

const TEXT_FORMAT = '@';
const MONEY_FORMAT = '0.00##';
const DATE_FORMAT = 'yyyy-mm-dd';
const INSTANT_FORMAT = 'yyyy-mm-dd hh:mm';
const MS_PER_DAY = 86_400_000;
const UNIX_EPOCH_DATE_SERIAL = 25_569;
const MAX_SHEET_NAME_LENGTH = 31;
const MIN_CONTENT_WIDTH = 8;
const MIN_CODE_WIDTH = 14;
const MAX_CONTENT_WIDTH = 50;
/** Leaves room for the autofilter's button. */
const COLUMN_PADDING = 3;
/** An underscore that a reader would take for the start of a character escape such as `_x000D_`. */
const CHARACTER_ESCAPE_PATTERN = /_(?=x[\da-f]{1,4}_)/gi;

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
  // Without `bookSST`, text is stored as formula results, which SheetJS unescapes twice on reading.
  const content = sheetJs.write(workbook, {
    type: 'buffer',
    bookType: 'xlsx',
    bookSST: true,
  }) as Uint8Array;
  return applySheetLayout(sheetJs, content, tables);
}

function createSheet({ utils }: SheetJs, { columns, rows }: Table): WorkSheet {
  const range = utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: columns.length - 1 });
  return {
    '!data': [
      columns.map(({ header }) => createTextCell(header, TEXT_FORMAT)),
      ...rows.map((row) =>
        columns.map((column, columnIndex) => createCell(row[columnIndex] ?? null, column)),
      ),
    ] as CellObject[][],
    '!ref': range,
    '!autofilter': { ref: range },
    '!cols': columns.map((column, columnIndex) => ({ wch: calculateColumnWidth(column, columnIndex, rows) })),
  };
}

function createCell(value: CellValue, column: TableColumn): CellObject | undefined {
  const { type, scale } = column;
  if (value === null || value === '') return undefined;
  if (typeof value === 'string') {
    if (type === 'date') return createDateCell(Date.parse(value), DATE_FORMAT);
    return createTextCell(value, type === 'code' ? TEXT_FORMAT : undefined);
  }
  if (type === 'instant') return createDateCell(shiftToLocalTime(value), INSTANT_FORMAT);
  return {
    t: 'n',
    v: removeScale(value, column),
    z: type === 'money' && scale !== 0 ? MONEY_FORMAT : undefined,
  };
}

function createTextCell(text: string, format?: string): CellObject {
  return { t: 's', v: text.replace(CHARACTER_ESCAPE_PATTERN, '_x005F_'), z: format };
}

function createDateCell(utcTime: number, format: string): CellObject {
  return { t: 'n', v: utcTime / MS_PER_DAY + UNIX_EPOCH_DATE_SERIAL, z: format };
}

/** Returns the width in characters. */
function calculateColumnWidth(column: TableColumn, columnIndex: number, rows: readonly CellRow[]): number {
  const minWidth = Math.max(
    column.header.length,
    column.type === 'code' ? MIN_CODE_WIDTH : MIN_CONTENT_WIDTH,
  );
  const contentWidth = rows.reduce(
    (width, row) => Math.max(width, measureValue(row[columnIndex] ?? '', column)),
    minWidth,
  );
  return Math.min(contentWidth, MAX_CONTENT_WIDTH) + COLUMN_PADDING;
}

function measureValue(value: string | number, { type }: TableColumn): number {
  return (type === 'instant' ? INSTANT_FORMAT : String(value)).length;
}

/** Removes what Excel forbids in a sheet name. */
function toSheetName(name: string): string {
  return name
    .slice(0, MAX_SHEET_NAME_LENGTH)
    .replace(/[:\\/?*[\]]/g, ' ')
    .replaceAll("'", '’');
}
