import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlRow, SqlValue } from '../../../src/core/ports';
import { poolPromise, reserveSpareFiles, sqlitePromise } from './pool';

/** The pool has no file locks, so the connections to one file share a handle and take turns at transactions. */
interface SharedHandle {
  path: string;
  database: Database;
  transactionOwnerId: string | null;
}

const RETRY_INTERVAL_MS = 5;

const handlesByConnectionId = new Map<string, SharedHandle>();

export async function openConnection(path: string): Promise<string> {
  await reserveSpareFiles();
  const pool = await poolPromise;
  let handle = findHandle(path);
  if (!handle) {
    handle = { path, database: new pool.OpfsSAHPoolDb(path), transactionOwnerId: null };
    // This VFS has no shared memory, so WAL needs exclusive locking.
    handle.database.exec('PRAGMA locking_mode = EXCLUSIVE');
  }
  const connectionId = crypto.randomUUID();
  handlesByConnectionId.set(connectionId, handle);
  return connectionId;
}

export function executeStatement(
  connectionId: string,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<SqlRow[]> {
  return runInTurn(
    connectionId,
    (database) => database.selectObjects(sql, parameters.length > 0 ? parameters : undefined) as SqlRow[],
  );
}

export async function executeScript(connectionId: string, sql: string): Promise<void> {
  await runInTurn(connectionId, (database) => database.exec(sql));
}

export function isInTransaction(connectionId: string): boolean {
  return getHandle(connectionId).transactionOwnerId === connectionId;
}

export function closeConnection(connectionId: string): void {
  const { path, database } = getHandle(connectionId);
  handlesByConnectionId.delete(connectionId);
  if (!findHandle(path)) database.close();
}

async function runInTurn<Result>(
  connectionId: string,
  task: (database: Database) => Result,
): Promise<Result> {
  const { capi } = await sqlitePromise;
  const handle = getHandle(connectionId);
  while (handle.transactionOwnerId !== null && handle.transactionOwnerId !== connectionId)
    await new Promise((resolve) => setTimeout(resolve, RETRY_INTERVAL_MS));
  try {
    return task(handle.database);
  } finally {
    handle.transactionOwnerId = capi.sqlite3_get_autocommit(handle.database) ? null : connectionId;
  }
}

function findHandle(path: string): SharedHandle | undefined {
  return [...handlesByConnectionId.values()].find((handle) => handle.path === path);
}

function getHandle(connectionId: string): SharedHandle {
  const handle = handlesByConnectionId.get(connectionId);
  if (!handle) throw new Error(`connection ${connectionId} is closed`);
  return handle;
}
