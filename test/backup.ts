import { copyFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { restoreBackup, validateBackup } from '../src/core/backup';
import { createTemporaryDirectory } from './core';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the rows of every table except `backupState`, by table name. */
export function dumpTables(store) {
  return store.runQuery(async (database) => {
    const tables =
      await sql`select name from sqlite_schema where type = 'table' and name <> 'backupState'`.execute(
        database,
      );
    const rowsByTable = {};
    for (const { name } of tables.rows)
      rowsByTable[name] = await database.selectFrom(name).selectAll().execute();
    return rowsByTable;
  });
}

export async function restoreFrom(store, source, options = {}) {
  await restoreBackup(store, await validateBackup(store.ports, source, options));
}

/** Returns a copy of the backup file with `script` applied to it. */
export function alterBackup({ uri }, script) {
  const path = join(createTemporaryDirectory(), 'altered.db');
  copyFileSync(uri, path);
  new Sqlite(path).exec(`PRAGMA foreign_keys = OFF; ${script}`).close();
  return { uri: path };
}

export function listStagingFiles({ directory }) {
  return readdirSync(directory).filter((name) => name.startsWith('staging-'));
}
