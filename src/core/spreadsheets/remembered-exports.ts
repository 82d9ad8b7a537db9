import { type Expression, sql } from 'kysely';
import type { Properties, WorkBook } from 'xlsx';
import type { CommandContext, Database } from '../database';
import type { Instant } from '../lib';
import { ENTITY_COLUMNS, type EntityField, type SpreadsheetEntity } from './entities';
import type { CellRow, CellValue } from './table';

export const MAX_REMEMBERED_EXPORT_COUNT = 30;

const KEYWORD_PREFIX = 'stock-orders-export-';
const KEYWORD_PATTERN = new RegExp(`${KEYWORD_PREFIX}([\\w-]+)`);

/** A product's or party's ID, and its stored values for the entity's columns: text, scaled integers or null. */
export type ExportedRecord = { id: string } & Partial<Record<EntityField, CellValue>>;

export interface RememberedExport {
  entity: SpreadsheetEntity;
  createdAt: Instant;
  records: ExportedRecord[];
}

/**
 * Stores the JSON rows of `aggregateRows`, deletes the oldest exports past the limit, and returns the rows. Each has
 * the entity's columns, followed by the record's ID.
 */
export async function rememberExport(
  { transaction, clock, generateId }: CommandContext,
  entity: SpreadsheetEntity,
  aggregateRows: (fields: string[]) => Expression<string>,
): Promise<{ exportId: string; rows: CellRow[] }> {
  const exportId = generateId();
  const fields = [...ENTITY_COLUMNS[entity].map(({ field }) => field), 'id'];
  const { rowsJson } = await transaction
    .insertInto('rememberedExports')
    .values({
      id: exportId,
      entity,
      createdAt: clock.getTime(),
      fieldsJson: JSON.stringify(fields),
      rowsJson: aggregateRows(fields),
    })
    .returning('rowsJson')
    .executeTakeFirstOrThrow();
  // Unlike `id` and `createdAt`, the rowid keeps rising when the device's clock is set back.
  await sql`delete from rememberedExports where rowid <= last_insert_rowid() - ${MAX_REMEMBERED_EXPORT_COUNT}`.execute(
    transaction,
  );
  return { exportId, rows: JSON.parse(rowsJson) as CellRow[] };
}

/** Puts `id` in the workbook's keywords, which unlike a custom property can still be read after saving as .xls. */
export function createExportProperties(id: string): Properties {
  return { Keywords: KEYWORD_PREFIX + id };
}

export function readExportId(workbook: WorkBook): string | null {
  return KEYWORD_PATTERN.exec(workbook.Props?.Keywords ?? '')?.[1] ?? null;
}

/** Returns null for an export of another database, or one that is no longer among the most recent. */
export async function findRememberedExport(database: Database, id: string): Promise<RememberedExport | null> {
  const storedExport = await database
    .selectFrom('rememberedExports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!storedExport) return null;
  const { entity, createdAt, fieldsJson, rowsJson } = storedExport;
  const fields = JSON.parse(fieldsJson) as string[];
  const records = (JSON.parse(rowsJson) as CellRow[]).map(
    (row) =>
      Object.fromEntries(fields.map((field, fieldIndex) => [field, row[fieldIndex]])) as ExportedRecord,
  );
  return { entity, createdAt, records };
}
