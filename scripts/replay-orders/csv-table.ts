import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { ensureString } from 'ensure-string';
import { read, utils } from 'xlsx';

export interface CsvRow {
  /** The file name and row number, for error messages. */
  location: string;
  /** Returns '' for `NULL`, an empty cell or a missing column. */
  getText: (column: string) => string;
  requireText: (column: string) => string;
}

/** Reads the rows below the first one that names `keyColumn`. Column names match in any letter case. */
export function readCsvRows(path: string, keyColumn: string): CsvRow[] {
  const { Sheets } = read(ensureString(readFileSync(path)), { type: 'string', raw: true, dense: true });
  const rows = Object.values(Sheets)
    .flatMap((sheet) => utils.sheet_to_json<string[]>(sheet, { header: 1, defval: '', blankrows: true }))
    .map((cells) => cells.map((cell) => cell.trim().replace(/^NULL$/, '')));
  const headerIndex = rows.findIndex((cells) =>
    cells.some((cell) => cell.toLowerCase() === keyColumn.toLowerCase()),
  );
  const columns = rows[headerIndex]?.map((cell) => cell.toLowerCase());
  if (!columns) throw new Error(`${basename(path)} has no column ${keyColumn}`);

  return rows.flatMap((cells, rowIndex) => {
    if (rowIndex <= headerIndex || !cells.some(Boolean)) return [];
    const getText = (column: string): string => cells[columns.indexOf(column.toLowerCase())] ?? '';
    function requireText(column: string): string {
      if (getText(column) === '') throw new Error(`${column} is missing`);
      return getText(column);
    }
    return { location: `${basename(path)} row ${rowIndex + 1}`, getText, requireText };
  });
}

/** Calls `handleRow` for one row at a time, and adds the row's location to its error. */
export async function forEachRow(
  rows: readonly CsvRow[],
  handleRow: (row: CsvRow) => unknown,
): Promise<void> {
  for (const row of rows) {
    try {
      await handleRow(row);
    } catch (cause) {
      throw new Error(`${row.location}: ${(cause as Error).message}`, { cause });
    }
  }
}
