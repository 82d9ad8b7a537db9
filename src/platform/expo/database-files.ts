import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles, SqlRow } from '../../core/ports';
import { createDestinationFile } from './file-cache';

/**
 * The core issues BEGIN itself: `withTransactionAsync` admits unrelated queries, and
 * `withExclusiveTransactionAsync` opens a second connection that lacks the pragmas.
 */
export function createExpoDatabaseFiles(): DatabaseFiles {
  return {
    async openConnection(fileName) {
      const database = await openDatabaseAsync(fileName, { useNewConnection: true });
      return {
        executeStatement: (sql, parameters) => database.getAllAsync<SqlRow>(sql, [...parameters]),
        executeScript: (sql) => database.execAsync(sql),
        isInTransaction: () => database.isInTransactionAsync(),
        close: () => database.closeAsync(),
      };
    },
    // SQLite rejects `file://` URIs; this constant is a plain path.
    getPath: (fileName) => `${defaultDatabaseDirectory}/${fileName}`,
    listFileNames() {
      const directory = getDirectory();
      return Promise.resolve(directory.exists ? directory.list().map(({ name }) => name) : []);
    },
    getByteCount: (fileName) => Promise.resolve(getFile(fileName).size),
    // Below Android 8, `rename` copies and deletes, whereas `move` is atomic.
    renameFile: (fileName, newFileName) => getFile(fileName).move(getFile(newFileName)),
    deleteFile: (fileName) => Promise.resolve(getFile(fileName).delete()),
    getFreeByteCount: () => Promise.resolve(Paths.availableDiskSpace),
    async inspectFile(uri, headerByteCount) {
      const file = new File(uri);
      const handle = file.open(FileMode.ReadOnly);
      try {
        return { byteCount: file.size, header: await handle.readBytes(Math.min(headerByteCount, file.size)) };
      } finally {
        handle.close();
      }
    },
    importFile: (uri, fileName) => new File(uri).copy(getFile(fileName)),
    async exportFile(fileName, exportName) {
      const destination = createDestinationFile(exportName);
      await getFile(fileName).move(destination);
      return destination.uri;
    },
  };
}

function getDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}
