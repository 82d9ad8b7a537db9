import { wrap } from 'comlink';
import type { DatabaseFiles } from '../../../src/core/ports';
import type { SqliteWorker } from './worker';

/** SQLite compiled to WebAssembly, in a worker, on files that persist in the browser profile. */
export function createBrowserDatabaseFiles(): DatabaseFiles {
  // `globalThis` keeps Metro from treating the prebuilt worker as a module to bundle.
  const worker = wrap<SqliteWorker>(new globalThis.Worker('/sqlite/worker.js', { type: 'module' }));
  return {
    async openConnection(fileName) {
      const connectionId = await worker.openConnection(fileName);
      return {
        executeStatement: (sql, parameters) => worker.executeStatement(connectionId, sql, parameters),
        executeScript: (sql) => worker.executeScript(connectionId, sql),
        isInTransaction: () => worker.isInTransaction(connectionId),
        close: () => worker.closeConnection(connectionId),
      };
    },
  };
}
