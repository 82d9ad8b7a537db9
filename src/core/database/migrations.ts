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

export async function readPragma(connection: SqlConnection, name: string): Promise<number> {
  const [row] = await connection.executeStatement(`PRAGMA ${name}`, []);
  return Number(row?.[name]);
}

/** Applies the pending migrations in one transaction. On failure, closing `connection` rolls it back. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const formatVersion = await readPragma(connection, 'user_version');
  if (formatVersion > migrations.length) throw new AppError('databaseTooNew', {});
  if (formatVersion === migrations.length) return;
  await connection.executeScript(`
    BEGIN IMMEDIATE;
    ${migrations.slice(formatVersion).join('\n')}
    PRAGMA application_id = ${APPLICATION_ID};
    PRAGMA user_version = ${migrations.length};
    COMMIT;
  `);
}
