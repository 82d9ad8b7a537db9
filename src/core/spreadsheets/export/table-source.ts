import type { Tuple, TupleElement } from '../../database';
import { AppError, type ProgressReporter, sumBy } from '../../lib';
import { writeCsv } from '../csv-writer';
import type { CellRow, Table, TableColumn } from '../table';
import { MAX_WORKBOOK_ROW_COUNT, writeWorkbook } from '../workbook-writer';

declare module '../../lib/errors' {
  interface ErrorParameters {
    workbookTooLarge: { rowCount: number; maxRowCount: number };
  }
}

/** A table whose rows have been counted but not yet read. */
export interface TableSource extends Omit<Table, 'rows'> {
  rowCount: number;
  readBatches: () => AsyncIterable<readonly CellRow[]> | Iterable<readonly CellRow[]>;
}

export interface SourceColumn extends TableColumn {
  element: TupleElement;
}

export const BATCH_ROW_COUNT = 2_000;

/** The part of a workbook export that precedes the SheetJS call. */
export const READ_PROGRESS_FRACTION = 0.4;

export function toTableSource({ rows, ...table }: Table): TableSource {
  return { ...table, rowCount: rows.length, readBatches: () => [rows] };
}

/** `readTuples` yields batches of the values of the columns' elements. */
export function createSqlSource(
  table: Pick<TableSource, 'name' | 'rowCount'> & { columns: readonly SourceColumn[] },
  readTuples: (elements: TupleElement[]) => AsyncIterable<Tuple[]>,
): TableSource {
  return { ...table, readBatches: () => readTuples(table.columns.map((column) => column.element)) };
}

/** Writes one sheet per source. Throws `workbookTooLarge` before reading any row. */
export async function exportWorkbook(
  sources: readonly TableSource[],
  reportProgress?: ProgressReporter,
): Promise<Uint8Array<ArrayBuffer>> {
  const rowCount = sumBy(sources, (source) => source.rowCount);
  if (rowCount > MAX_WORKBOOK_ROW_COUNT) {
    throw new AppError('workbookTooLarge', { rowCount, maxRowCount: MAX_WORKBOOK_ROW_COUNT });
  }
  const readBatches = createBatchReader(rowCount, READ_PROGRESS_FRACTION, reportProgress);
  const tables: Table[] = [];
  for (const source of sources) {
    const rows: CellRow[] = [];
    for await (const batch of readBatches(source)) for (const row of batch) rows.push(row);
    tables.push({ ...source, rows });
  }
  return writeWorkbook(tables);
}

/** Yields the chunks of a CSV file of any length, holding one batch in memory at a time. */
export function exportCsv(
  source: TableSource,
  reportProgress?: ProgressReporter,
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  const readBatches = createBatchReader(source.rowCount, 1, reportProgress);
  return writeCsv(source.columns, readBatches(source));
}

/** Returns a reader of sources whose progress reaches `finalFraction` after `totalRowCount` rows. */
function createBatchReader(
  totalRowCount: number,
  finalFraction: number,
  reportProgress?: ProgressReporter,
): (source: TableSource) => AsyncGenerator<readonly CellRow[]> {
  let readRowCount = 0;
  return async function* readBatches(source) {
    for await (const rows of source.readBatches()) {
      readRowCount += rows.length;
      await reportProgress?.((finalFraction * readRowCount) / Math.max(totalRowCount, 1));
      yield rows;
    }
  };
}
