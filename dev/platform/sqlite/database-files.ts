import { wrap } from 'comlink';
import type { DatabaseFiles } from '../../../src/core/ports';
import { fetchBlob } from '../files';
import type { SqliteWorker } from './worker';

/** SQLite compiled to WebAssembly, in a worker, on files that persist in the browser profile. */
export function createBrowserDatabaseFiles(): DatabaseFiles {
  // `globalThis` keeps Metro from treating the prebuilt worker as a module to bundle.
  const worker = wrap<SqliteWorker>(new globalThis.Worker('/sqlite/worker.js', { type: 'module' }));
  return {
    async openConnection(fileName) {
      const connectionId = await worker.openConnection(getPath(fileName));
      return {
        executeStatement: (sql, parameters) => worker.executeStatement(connectionId, sql, parameters),
        executeScript: (sql) => worker.executeScript(connectionId, sql),
        isInTransaction: () => worker.isInTransaction(connectionId),
        close: () => worker.closeConnection(connectionId),
      };
    },
    getPath,
    listFileNames: () => worker.listFileNames(),
    getByteCount: (fileName) => worker.getByteCount(getPath(fileName)),
    renameFile: (fileName, newFileName) => worker.renameFile(getPath(fileName), getPath(newFileName)),
    deleteFile: (fileName) => worker.deleteFile(getPath(fileName)),
    async getFreeByteCount() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async inspectFile(uri, headerByteCount) {
      const blob = await fetchBlob(uri);
      return {
        byteCount: blob.size,
        header: new Uint8Array(await blob.slice(0, headerByteCount).arrayBuffer()),
      };
    },
    importFile: async (uri, fileName) => worker.writeFile(getPath(fileName), await fetchBlob(uri)),
    async exportFile(fileName) {
      const blob = await worker.readFile(getPath(fileName));
      await worker.deleteFile(getPath(fileName));
      return URL.createObjectURL(blob);
    },
  };
}

function getPath(fileName: string): string {
  return `/${fileName}`;
}
