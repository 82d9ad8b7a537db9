import { type SqlBool, sql } from 'kysely';
import { type Database, countRows, hasRows } from '../../database';
import { requireRow } from '../../lib';
import { filterManualEntries } from '../../payments';

/** Sample data is `available` only while the database holds no record. */
export type SampleDataStatus = 'available' | 'loaded' | 'unavailable';

/** The tables whose rows the trader thinks of as records. Each has a generated `id`. */
const RECORD_TABLE_NAMES = [
  'categories',
  'products',
  'parties',
  'orders',
  'creditNotes',
  'movements',
] as const;

export async function getSampleDataStatus(database: Database): Promise<SampleDataStatus> {
  if (await hasRows(database.selectFrom('sampleData'))) return 'loaded';
  for (const tableName of RECORD_TABLE_NAMES)
    if (await hasRows(database.selectFrom(tableName))) return 'unavailable';
  return 'available';
}

/** Counts the records that the trader has added to the sample data. An order's movements are part of the order. */
export async function countAddedRecords(database: Database): Promise<number> {
  const { firstRecordId, lastRecordId } = requireRow(
    await database.selectFrom('sampleData').selectAll().executeTakeFirst(),
  );
  const isAdded = sql<SqlBool>`(id < ${firstRecordId} or id > ${lastRecordId})`;
  let recordCount = await countRows(filterManualEntries(database).where(isAdded));
  for (const tableName of RECORD_TABLE_NAMES) {
    const addedRows = database.selectFrom(tableName).where(isAdded);
    recordCount += await countRows(
      tableName === 'movements' ? addedRows.where('source', '<>', 'order') : addedRows,
    );
  }
  return recordCount;
}
