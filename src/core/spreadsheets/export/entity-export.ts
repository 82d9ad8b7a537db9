import { type CommandContext, type Store, iteratePages } from '../../database';
import type { ProgressReporter } from '../../lib';
import { ENTITY_COLUMNS, MAX_IMPORT_ROW_COUNT, type SpreadsheetEntity } from '../entities';
import { createExportProperties, rememberExport } from '../remembered-exports';
import { writeWorkbook } from '../workbook-writer';
import { aggregatePart, countEntityRecords, listEntityTuples } from './entity-queries';
import { BATCH_ROW_COUNT, READ_PROGRESS_FRACTION, type TableSource, createSqlSource } from './table-source';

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
  const { exportId, rows } = await store.runUntrackedCommand(rememberPart, entity, partIndex);
  await reportProgress?.(READ_PROGRESS_FRACTION);
  return writeWorkbook(
    [{ name: sheetName, columns: ENTITY_COLUMNS[entity], rows }],
    createExportProperties(exportId),
  );
}

export function rememberPart(
  context: CommandContext,
  entity: SpreadsheetEntity,
  partIndex: number,
): ReturnType<typeof rememberExport> {
  return rememberExport(context, entity, (fields) =>
    aggregatePart(context.transaction, entity, partIndex, fields),
  );
}

export function writeTemplate({ entity, sheetName }: EntitySheet): Promise<Uint8Array<ArrayBuffer>> {
  return writeWorkbook([{ name: sheetName, columns: ENTITY_COLUMNS[entity], rows: [] }]);
}

/** Returns every record as one table, for a list that is too long to import. */
export async function createEntitySource(
  store: Store,
  { entity, sheetName }: EntitySheet,
): Promise<TableSource> {
  const columns = ENTITY_COLUMNS[entity].map((column) => ({ ...column, element: column.field }));
  const rowCount = await store.runQuery(countEntityRecords, entity);
  return createSqlSource({ name: sheetName, rowCount, columns }, (elements) =>
    iteratePages((page) => store.runQuery(listEntityTuples, entity, elements, page), BATCH_ROW_COUNT),
  );
}
