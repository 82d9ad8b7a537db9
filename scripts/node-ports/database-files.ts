import { copyFile, mkdtemp, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { DatabaseFiles, SqlConnection, SqlRow, SqlValue } from '../../src/core/ports';

/** iOS binds every number as REAL; Android binds whole numbers as INTEGER. */
export type NumberBinding = 'ios' | 'android';

/** A URI is a plain path here, and exported files go to subdirectories of `directory`. */
export function createNodeDatabaseFiles(
  directory: string,
  numberBinding: NumberBinding = 'ios',
): DatabaseFiles {
  const getPath = (fileName: string): string => join(directory, fileName);
  return {
    openConnection: (fileName) =>
      runAsync(() => createConnection(new Sqlite(getPath(fileName)), numberBinding)),
    getPath,
    listFileNames: () => readdir(directory),
    getByteCount: async (fileName) => (await stat(getPath(fileName))).size,
    renameFile: (fileName, newFileName) => rename(getPath(fileName), getPath(newFileName)),
    deleteFile: (fileName) => rm(getPath(fileName)),
    async getFreeByteCount() {
      const { bavail, bsize } = await statfs(directory);
      return bavail * bsize;
    },
    async inspectFile(path, headerByteCount) {
      const file = await open(path);
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(headerByteCount), 0, headerByteCount);
        return { byteCount: (await file.stat()).size, header: buffer.subarray(0, bytesRead) };
      } finally {
        await file.close();
      }
    },
    importFile: (path, fileName) => copyFile(path, getPath(fileName)),
    async exportFile(fileName, exportName) {
      const exportPath = join(await mkdtemp(getPath('export-')), exportName);
      await rename(getPath(fileName), exportPath);
      return exportPath;
    },
  };
}

function createConnection(database: Sqlite.Database, numberBinding: NumberBinding): SqlConnection {
  // Matches the phone's default, so that a missing pragma in the core fails a test.
  database.pragma('foreign_keys = OFF');

  function bindValue(value: SqlValue): SqlValue | bigint {
    return numberBinding === 'android' && typeof value === 'number' ? BigInt(value) : value;
  }

  return {
    executeStatement: (sql, parameters) =>
      runAsync(() => {
        const statement = database.prepare<unknown[], SqlRow>(sql).bind(parameters.map(bindValue));
        if (statement.reader) return statement.all();
        statement.run();
        return [];
      }),
    executeScript: (sql) => runAsync(() => void database.exec(sql)),
    isInTransaction: () => runAsync(() => database.inTransaction),
    close: () => runAsync(() => void database.close()),
  };
}

function runAsync<Result>(task: () => Result): Promise<Result> {
  return Promise.resolve().then(task);
}
