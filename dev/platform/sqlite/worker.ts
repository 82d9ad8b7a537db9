import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlRow, SqlValue } from '../../../src/core/ports';

const MAX_FILE_COUNT = 12;

// OPFS access handles are exclusive. The lock is never released, so a second tab waits for the first to close.
const lockPromise = new Promise<void>((resolve) => {
  void navigator.locks.request('database', () => new Promise(() => resolve()));
});
const sqlitePromise = initializeSqlite();
const poolPromise = Promise.all([sqlitePromise, lockPromise]).then(([sqlite]) =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: MAX_FILE_COUNT }),
);
const connections = new Map<string, Database>();

function getConnection(connectionId: string): Database {
  const connection = connections.get(connectionId);
  if (!connection) throw new Error(`connection ${connectionId} is closed`);
  return connection;
}

const sqliteWorker = {
  async openConnection(fileName: string): Promise<string> {
    const connection = new (await poolPromise).OpfsSAHPoolDb(`/${fileName}`);
    // This VFS has no shared memory, so WAL needs exclusive locking.
    connection.exec('PRAGMA locking_mode = EXCLUSIVE');
    const connectionId = crypto.randomUUID();
    connections.set(connectionId, connection);
    return connectionId;
  },
  executeStatement(connectionId: string, sql: string, parameters: readonly SqlValue[]): SqlRow[] {
    return getConnection(connectionId).selectObjects(
      sql,
      parameters.length > 0 ? parameters : undefined,
    ) as SqlRow[];
  },
  executeScript(connectionId: string, sql: string): void {
    getConnection(connectionId).exec(sql);
  },
  async isInTransaction(connectionId: string): Promise<boolean> {
    return (await sqlitePromise).capi.sqlite3_get_autocommit(getConnection(connectionId)) === 0;
  },
  closeConnection(connectionId: string): void {
    getConnection(connectionId).close();
    connections.delete(connectionId);
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
