import type { CellObject, ParsingOptions, WorkBook, WorkSheet } from 'xlsx';
import { AppError } from '../../../lib';
import { readExportId } from '../../remembered-exports';
import { type SheetJs, loadSheetJs } from '../../sheetjs';
import { type Cell, MAX_SHEET_ROW_COUNT, type SheetRow, type Spreadsheet, isFilled } from './sheet';

/** Without `sheetStubs`, SheetJS leaves out a formula that has no cached result. */
const PARSING_OPTIONS: ParsingOptions = {
  dense: true,
  nodim: true,
  raw: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  sheetStubs: true,
};
/** Larger content is first parsed up to the row limit only, so that a sheet past it is refused quickly. */
const MAX_SINGLE_PASS_BYTE_COUNT = 8 * 2 ** 20;
const FORMAT_LITERAL_PATTERN = /"[^"]*"|[\\_*].|\[[^\]]*\]|General/gi;
const DATE_FORMAT_PATTERN = /^(?:[dmyhs\W]|AM\/PM)*[dmyhs](?:[dmyhs\W]|AM\/PM)*$/i;
const ZERO_PADDED_FORMAT_PATTERN = /^0[0#\s-]*[0#]$/;

/** Reads an uncompressed binary workbook, or markup as text. */
export async function readWorkbook(content: Uint8Array | string): Promise<Spreadsheet> {
  const sheetJs = await loadSheetJs();
  const sheetRows = content.length > MAX_SINGLE_PASS_BYTE_COUNT ? 2 * MAX_SHEET_ROW_COUNT : 0;
  const workbook = parseWorkbook(sheetJs, content, { sheetRows });
  const sheets = workbook.SheetNames.map((name, sheetIndex) => ({
    name,
    isHidden: Boolean(workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden),
    rows: readRows(sheetJs, workbook.Sheets[name]),
  }));

  // `sheetRows` counts empty rows too, so it can prove a sheet too long but never complete.
  const unprovenSheets = sheets.filter(({ rows }) => sheetRows > 0 && rows.length <= MAX_SHEET_ROW_COUNT);
  if (unprovenSheets.length > 0) {
    const { Sheets } = parseWorkbook(sheetJs, content, { sheets: unprovenSheets.map(({ name }) => name) });
    for (const sheet of unprovenSheets) sheet.rows = readRows(sheetJs, Sheets[sheet.name]);
  }
  return { format: 'workbook', sheets, exportId: readExportId(workbook), isUnterminated: false };
}

function parseWorkbook(sheetJs: SheetJs, content: Uint8Array | string, options: ParsingOptions): WorkBook {
  const type = typeof content === 'string' ? 'string' : 'array';
  try {
    return sheetJs.read(content, { ...PARSING_OPTIONS, ...options, type });
  } catch (error) {
    throw new AppError(
      /password|encrypt/i.test(String(error)) ? 'importFileEncrypted' : 'importFileDamaged',
      {},
    );
  }
}

function readRows(sheetJs: SheetJs, worksheet: WorkSheet | undefined): SheetRow[] {
  // SheetJS lists the name of a sheet that it failed to parse.
  if (!worksheet) throw new AppError('importFileDamaged', {});
  const rows = new Map<number, SheetRow>();
  worksheet['!data']?.forEach((cellObjects, rowIndex) => {
    const cells = Array.from(cellObjects ?? [], (cellObject) => toCell(sheetJs, cellObject));
    if (cells.some(isFilled)) rows.set(rowIndex, { rowNumber: rowIndex + 1, cells });
  });
  // A cell merged downwards, such as a category, stores its value in its first row only.
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const cell = rows.get(start.r)?.cells[start.c] ?? '';
    for (let rowIndex = start.r + 1; rowIndex <= end.r; rowIndex++) {
      const row = rows.get(rowIndex);
      if (row) row.cells[start.c] = cell;
    }
  }
  return [...rows.values()];
}

function toCell({ utils }: SheetJs, cellObject: CellObject | undefined): Cell {
  if (!cellObject) return '';
  const { t: type, v: value, f: formula, z: format = 'General' } = cellObject;
  // SheetJS has no value for newer errors such as #SPILL!.
  if (type === 'e')
    return { type: 'error', text: value === undefined ? '#ERROR!' : utils.format_cell(cellObject) };
  if (type === 'z' || value === undefined) return formula ? { type: 'formula', text: `=${formula}` } : '';
  if (typeof value !== 'number') return String(value).trim();
  if (!Number.isFinite(value)) return { type: 'error', text: '#NUM!' };
  if (format === 'General') return value;

  const symbols = String(format).replace(FORMAT_LITERAL_PATTERN, '');
  if (symbols.includes('%')) return { type: 'percent', value, text: utils.format_cell(cellObject) };
  if (ZERO_PADDED_FORMAT_PATTERN.test(symbols)) {
    return { type: 'zeroPadded', value, text: utils.format_cell(cellObject) };
  }
  return DATE_FORMAT_PATTERN.test(symbols) ? { type: 'date', text: utils.format_cell(cellObject) } : value;
}
