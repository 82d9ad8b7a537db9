import { AppError, type NoParameters } from '../lib';
import type { SqlConnection } from '../ports';
import { INITIAL_SCHEMA_SQL } from './schema';

declare module '../lib/errors' {
  interface ErrorParameters {
    databaseTooNew: NoParameters;
  }
}

/** "STOM" in ASCII; marks a SQLite file as this app's. */
export const APPLICATION_ID = 0x53544f4d;

/** Entry `n` upgrades format version `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA_SQL];

export interface MigrationOptions {
  migrations?: readonly string[];
  /** Runs before a database that holds data is migrated. */
  prepareUpgrade?: () => Promise<void>;
}

export async function readPragma(connection: SqlConnection, name: string): Promise<number> {
  const [row] = await connection.executeStatement(`PRAGMA ${name}`, []);
  return Number(row?.[name]);
}

/** Returns the name of a table with a row whose parent is missing, if there is one. */
export async function findForeignKeyViolation(connection: SqlConnection): Promise<string | undefined> {
  const [row] = await connection.executeStatement('SELECT "table" FROM pragma_foreign_key_check LIMIT 1', []);
  return row && String(row.table);
}

/**
 * Applies the pending migrations in one transaction. On failure, closing `connection` rolls it back.
 * It turns foreign keys off and checks them at the end, since rebuilding a table would cascade otherwise.
 */
export async function migrateDatabase(
  connection: SqlConnection,
  { migrations = MIGRATIONS, prepareUpgrade }: MigrationOptions = {},
): Promise<void> {
  const formatVersion = await readPragma(connection, 'user_version');
  if (formatVersion > migrations.length) throw new AppError('databaseTooNew', {});
  if (formatVersion === migrations.length) return;
  if (formatVersion > 0) await prepareUpgrade?.();
  await connection.executeScript('PRAGMA foreign_keys = OFF; BEGIN IMMEDIATE;');
  for (const migration of migrations.slice(formatVersion)) await connection.executeScript(migration);
  const tableName = await findForeignKeyViolation(connection);
  if (tableName)
    throw new Error(`migration from format version ${formatVersion} violates a foreign key of ${tableName}`);
  await connection.executeScript(`
    PRAGMA application_id = ${APPLICATION_ID};
    PRAGMA user_version = ${migrations.length};
    COMMIT;
  `);
}
