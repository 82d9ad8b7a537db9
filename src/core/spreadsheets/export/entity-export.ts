import type { Store } from '../../database';
import type { ProgressReporter } from '../../lib';
import { ENTITY_COLUMNS, MAX_IMPORT_ROW_COUNT, type SpreadsheetEntity } from '../entities';
import { type ExportedRecord, createExportProperties, rememberExport } from '../remembered-exports';
import { writeWorkbook } from '../workbook-writer';
import { countEntityRecords, listEntityRecords, listPartRecords } from './entity-queries';
import { READ_PROGRESS_FRACTION, type TableSource, createPagedSource } from './table-source';

export interface EntitySheet {
  entity: SpreadsheetEntity;
  sheetName: string;
}

/** The 1-based positions of a part's first and last record. */
export interface ExportPart {
  firstRecordNumber: number;
  lastRecordNumber: number;
}

/** Splits `recordCount` records into parts that each fit one import. */
export function listExportParts(recordCount: number): ExportPart[] {
  return Array.from({ length: Math.ceil(recordCount / MAX_IMPORT_ROW_COUNT) }, (_, partIndex) => ({
    firstRecordNumber: partIndex * MAX_IMPORT_ROW_COUNT + 1,
    lastRecordNumber: Math.min((partIndex + 1) * MAX_IMPORT_ROW_COUNT, recordCount),
  }));
}

/** Writes one part of `listExportParts` as a re-importable workbook, and remembers its values. */
export async function exportEntity(
  store: Store,
  { entity, sheetName, partIndex = 0 }: EntitySheet & { partIndex?: number },
  reportProgress?: ProgressReporter,
): Promise<Uint8Array<ArrayBuffer>> {
  const columns = ENTITY_COLUMNS[entity];
  const records = await store.runQuery(listPartRecords, entity, partIndex);
  await reportProgress?.(READ_PROGRESS_FRACTION);
  const exportId = await store.runUntrackedCommand(rememberExport, entity, records);
  const rows = records.map((record) => columns.map(({ field }) => record[field] ?? null));
  return writeWorkbook([{ name: sheetName, columns, rows }], createExportProperties(exportId));
}

export function writeTemplate({ entity, sheetName }: EntitySheet): Promise<Uint8Array<ArrayBuffer>> {
  return writeWorkbook([{ name: sheetName, columns: ENTITY_COLUMNS[entity], rows: [] }]);
}

/** Returns every record as one table, for a list that is too long to import. */
export async function createEntitySource(
  store: Store,
  { entity, sheetName }: EntitySheet,
): Promise<TableSource> {
  return createPagedSource<ExportedRecord>({
    name: sheetName,
    rowCount: await store.runQuery(countEntityRecords, entity),
    readPage: (page) => store.runQuery(listEntityRecords, entity, page),
    columns: ENTITY_COLUMNS[entity].map((column) => ({
      ...column,
      getValue: (record) => record[column.field] ?? null,
    })),
  });
}
