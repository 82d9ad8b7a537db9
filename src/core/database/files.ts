import type { DatabaseFiles, SqlConnection } from '../ports';
import { createDatabase } from './dialect';
import type { Database } from './schema';

/**
 * The file of generation 0. A restore never overwrites a file: it adds the next generation with one
 * atomic rename, and the highest generation is the current database.
 */
export const DATABASE_FILE_NAME = 'stock-orders.db';

/** For every connection. On iOS, a sync without `fullfsync` does not flush the storage device's write cache. */
export const COMMON_PRAGMAS_SQL = `
  PRAGMA busy_timeout = 5000;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
`;

const GENERATION_PATTERN = /^stock-orders(?:-(\d+))?\.db$/;
const JOURNAL_SUFFIXES = ['-wal', '-shm', '-journal'];

export interface Generations {
  currentFileName: string;
  nextFileName: string;
  /** Earlier generations that are still on the device, newest first. */
  replacedFileNames: string[];
}

export async function listGenerations(databaseFiles: DatabaseFiles): Promise<Generations> {
  const [current, ...replaced] = (await databaseFiles.listFileNames())
    .flatMap((fileName) => {
      const match = GENERATION_PATTERN.exec(fileName);
      return match ? [{ fileName, generation: Number(match[1] ?? 0) }] : [];
    })
    .sort((a, b) => b.generation - a.generation);
  return {
    currentFileName: current?.fileName ?? DATABASE_FILE_NAME,
    nextFileName: `stock-orders-${(current?.generation ?? 0) + 1}.db`,
    replacedFileNames: replaced.map(({ fileName }) => fileName),
  };
}

/** Runs `task` on a connection of its own to `fileName`, which delays no query of the store. */
export async function runOnFile<Result>(
  databaseFiles: DatabaseFiles,
  fileName: string,
  task: (database: Database, connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await databaseFiles.openConnection(fileName);
  try {
    await connection.executeScript(COMMON_PRAGMAS_SQL);
    return await task(
      createDatabase(() => Promise.resolve(connection)),
      connection,
    );
  } finally {
    await connection.close();
  }
}

/** Deletes `fileName` and its journals, where they exist. */
export async function deleteDatabaseFile(databaseFiles: DatabaseFiles, fileName: string): Promise<void> {
  const existingNames = await databaseFiles.listFileNames();
  for (const name of [fileName, ...JOURNAL_SUFFIXES.map((suffix) => fileName + suffix)])
    if (existingNames.includes(name)) await databaseFiles.deleteFile(name);
}

/** True for SQLITE_CORRUPT, SQLITE_NOTADB and a damaged format field. The adapters agree only on messages. */
export function isCorruptionError(error: unknown): boolean {
  return /disk image is malformed|malformed database schema|file is not a database|unsupported file format/.test(
    String(error),
  );
}
