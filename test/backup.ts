import { copyFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { restoreBackup, validateBackup } from '../src/core/backup';
import { createTemporaryDirectory } from './core';
import { readTables } from './tables';

export const DAY_MS = 24 * 60 * 60 * 1000;

export function dumpTables(store) {
  return store.runQuery(readTables);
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
