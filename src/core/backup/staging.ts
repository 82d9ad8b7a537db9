import { deleteDatabaseFile, runOnFile } from '../database';
import { AppError } from '../lib';
import type { CorePorts, DatabaseFiles } from '../ports';

declare module '../lib/errors' {
  interface ErrorParameters {
    storageLow: { megabyteCount: number };
  }
}

const STAGING_PREFIX = 'staging-';

/** Stays free after a copy, so that the copy never stops the next sale from being saved. */
export const RESERVED_BYTE_COUNT = 50_000_000;

export function createStagingFileName({ generateId }: CorePorts): string {
  return `${STAGING_PREFIX}${generateId()}.db`;
}

/** Gives `task` the name of a new temporary file, and deletes the file if `task` throws. */
export async function runWithStagingFile<Result>(
  ports: CorePorts,
  task: (fileName: string) => Promise<Result>,
): Promise<Result> {
  const fileName = createStagingFileName(ports);
  try {
    return await task(fileName);
  } catch (error) {
    await deleteDatabaseFile(ports.databaseFiles, fileName);
    throw error;
  }
}

/** Deletes the temporary files that a killed process left. Call it only at launch. */
export async function deleteStagingFiles({ databaseFiles }: CorePorts): Promise<void> {
  for (const fileName of await databaseFiles.listFileNames())
    if (fileName.startsWith(STAGING_PREFIX)) await databaseFiles.deleteFile(fileName);
}

/** Throws `storageLow` unless a file of `byteCount` fits into `availableByteCount`. */
export function requireSpace(byteCount: number, availableByteCount: number): void {
  const missingByteCount = byteCount + RESERVED_BYTE_COUNT - availableByteCount;
  if (missingByteCount > 0)
    throw new AppError('storageLow', { megabyteCount: Math.ceil(missingByteCount / 1_000_000) });
}

/** Returns the size of the pages in use, which a snapshot of `fileName` does not exceed. */
export function measureSnapshot(databaseFiles: DatabaseFiles, fileName: string): Promise<number> {
  return runOnFile(databaseFiles, fileName, async (_, connection) => {
    const [row] = await connection.executeStatement(
      `SELECT (page_count - freelist_count) * page_size AS byteCount
       FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
      [],
    );
    return Number(row?.byteCount);
  });
}

/** Copies every committed transaction of a database, which a copy of its file would not do under WAL. */
export async function writeSnapshot(
  databaseFiles: DatabaseFiles,
  sourceFileName: string,
  destinationFileName: string,
): Promise<void> {
  requireSpace(await measureSnapshot(databaseFiles, sourceFileName), await databaseFiles.getFreeByteCount());
  await runOnFile(databaseFiles, sourceFileName, (_, connection) =>
    connection.executeStatement('VACUUM INTO ?', [databaseFiles.getPath(destinationFileName)]),
  );
}
