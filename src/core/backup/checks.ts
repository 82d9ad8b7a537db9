import { sql } from 'kysely';
import { calculateChecksum } from '../attachments';
import {
  APPLICATION_ID,
  type Database,
  countRows,
  deleteDatabaseFile,
  findForeignKeyViolation,
  migrateDatabase,
  readPragma,
  runOnFile,
  selectValues,
} from '../database';
import { AppError, type NoParameters, type ProgressReporter, groupBy } from '../lib';
import type { CorePorts, DatabaseFiles, SqlConnection } from '../ports';
import { createStagingFileName } from './staging';

declare module '../lib/errors' {
  interface ErrorParameters {
    backupEmpty: NoParameters;
    backupNotDatabase: NoParameters;
    backupTruncated: NoParameters;
    backupForeign: NoParameters;
    backupTooNew: NoParameters;
    backupSchemaChanged: NoParameters;
    backupDamaged: NoParameters;
    backupRecordsMissing: NoParameters;
    backupAttachmentDamaged: { fileName: string };
  }
}

/** From SQLite's file format. */
const HEADER = { magic: 'SQLite format 3\0', byteCount: 100, pageSizeOffset: 16, pageCountOffset: 28 };
const ATTACHMENT_BATCH_BYTE_COUNT = 2_000_000;

/** Refuses what is not a whole SQLite file without copying it, and returns its size. */
export async function checkFileHeader(databaseFiles: DatabaseFiles, uri: string): Promise<number> {
  const { byteCount, header } = await databaseFiles.inspectFile(uri, HEADER.byteCount);
  if (byteCount === 0) throw new AppError('backupEmpty', {});
  if (!String.fromCharCode(...header).startsWith(HEADER.magic)) throw new AppError('backupNotDatabase', {});
  if (byteCount < HEADER.byteCount) throw new AppError('backupTruncated', {});
  const fields = new DataView(header.buffer, header.byteOffset);
  const expectedByteCount =
    fields.getUint16(HEADER.pageSizeOffset) * fields.getUint32(HEADER.pageCountOffset);
  if (byteCount < expectedByteCount) throw new AppError('backupTruncated', {});
  return byteCount;
}

/** Checks every part of the database `fileName`, and migrates it to the newest format version. */
export function checkAndMigrateFile(
  ports: CorePorts,
  fileName: string,
  migrations: readonly string[],
  reportProgress?: ProgressReporter,
): Promise<void> {
  return runOnFile(ports.databaseFiles, fileName, async (database, connection) => {
    if ((await readPragma(connection, 'application_id')) !== APPLICATION_ID)
      throw new AppError('backupForeign', {});
    const formatVersion = await readPragma(connection, 'user_version');
    if (formatVersion > migrations.length) throw new AppError('backupTooNew', {});
    const expectedSchema = await buildSchema(ports, migrations.slice(0, formatVersion));
    if (formatVersion < 1 || (await readSchema(connection)) !== expectedSchema)
      throw new AppError('backupSchemaChanged', {});

    await reportProgress?.(0.1);
    await connection.executeScript('PRAGMA cache_size = -32000');
    const [result] = await connection.executeStatement('PRAGMA integrity_check(1)', []);
    if (result?.integrity_check !== 'ok') throw new AppError('backupDamaged', {});
    await reportProgress?.(0.5);
    if (await findForeignKeyViolation(connection)) throw new AppError('backupRecordsMissing', {});

    await migrateDatabase(connection, { migrations });
    if ((await countRows(database.selectFrom('settings'))) === 0)
      throw new AppError('backupRecordsMissing', {});
    const batches = await listAttachmentBatches(database);
    for (const [batchIndex, ids] of batches.entries()) {
      await reportProgress?.(0.6 + (0.4 * batchIndex) / batches.length);
      await checkAttachments(ports, database, ids);
    }
  });
}

/** Returns the schema that `migrations` create, so that no list of tables is kept by hand. */
async function buildSchema(ports: CorePorts, migrations: readonly string[]): Promise<string> {
  const fileName = createStagingFileName(ports);
  try {
    return await runOnFile(ports.databaseFiles, fileName, async (_, connection) => {
      await connection.executeScript('PRAGMA synchronous = OFF');
      await migrateDatabase(connection, { migrations });
      return readSchema(connection);
    });
  } finally {
    await deleteDatabaseFile(ports.databaseFiles, fileName);
  }
}

async function readSchema(connection: SqlConnection): Promise<string> {
  const rows = await connection.executeStatement(
    "SELECT sql FROM sqlite_schema WHERE name NOT GLOB 'sqlite_*' OR type = 'trigger' ORDER BY name",
    [],
  );
  return rows.map((row) => String(row.sql).replace(/\s+/g, ' ')).join('\n');
}

/** Groups the attachment IDs so that memory holds one large file or a few small ones at a time. */
async function listAttachmentBatches(database: Database): Promise<string[][]> {
  const rows = await database
    .selectFrom('attachments')
    .select(['id', sql<number>`length(content)`.as('byteCount')])
    .execute();
  let endOffset = 0;
  const batches = groupBy(rows, ({ byteCount }) => {
    endOffset += byteCount;
    return Math.floor(endOffset / ATTACHMENT_BATCH_BYTE_COUNT);
  });
  return [...batches.values()].map((batch) => batch.map(({ id }) => id));
}

async function checkAttachments(ports: CorePorts, database: Database, ids: string[]): Promise<void> {
  const attachments = await database
    .selectFrom('attachments')
    .selectAll()
    .where('id', 'in', selectValues(ids))
    .execute();
  for (const attachment of attachments) {
    const checksum = await calculateChecksum(ports, attachment);
    if (checksum.join() !== attachment.checksum.join())
      throw new AppError('backupAttachmentDamaged', { fileName: attachment.fileName });
  }
}
