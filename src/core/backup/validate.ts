import { MIGRATIONS, deleteDatabaseFile, isCorruptionError, listGenerations, runOnFile } from '../database';
import { AppError, type Instant, type ProgressReporter, requireRow } from '../lib';
import type { CorePorts, DatabaseFiles } from '../ports';
import { checkAndMigrateFile, checkFileHeader } from './checks';
import { type DatabaseSummary, type OrderLosses, findOrderLosses, summarizeDatabase } from './comparison';
import { type RestorePoint, listRestorePoints } from './restore-points';
import { requireSpace, runWithStagingFile, writeSnapshot } from './staging';
import { getBackupState } from './status';

export type RestoreSource = { uri: string } | RestorePoint;

/** A checked and migrated temporary copy. Pass it to `restoreBackup`, `recoverFromBackup` or `discardBackup`. */
export interface ValidatedBackup extends DatabaseSummary {
  fileName: string;
  createdAt: Instant | null;
  /** Null where the current database cannot be read. */
  current: (DatabaseSummary & OrderLosses) | null;
}

interface ValidationOptions {
  reportProgress?: ProgressReporter;
  migrations?: readonly string[];
}

/** Checks a copy of `source` and compares it with the current database. It changes neither. */
export async function validateBackup(
  ports: CorePorts,
  source: RestoreSource,
  { reportProgress, migrations = MIGRATIONS }: ValidationOptions = {},
): Promise<ValidatedBackup> {
  try {
    return await runWithStagingFile(ports, async (fileName) => {
      await copySource(ports, source, fileName);
      await checkAndMigrateFile(ports, fileName, migrations, reportProgress);
      const summary = await runOnFile(ports.databaseFiles, fileName, async (database) => ({
        ...(await summarizeDatabase(database)),
        createdAt: 'uri' in source ? (await getBackupState(database)).lastBackupAt : source.createdAt,
      }));
      const current = await describeCurrentDatabase(ports.databaseFiles, fileName).catch(() => null);
      return { ...summary, fileName, current };
    });
  } catch (error) {
    throw isCorruptionError(error) ? new AppError('backupDamaged', {}) : error;
  }
}

/** Deletes the temporary copy, unless it has been restored. */
export function discardBackup({ databaseFiles }: CorePorts, backup: ValidatedBackup): Promise<void> {
  return deleteDatabaseFile(databaseFiles, backup.fileName);
}

async function copySource(ports: CorePorts, source: RestoreSource, fileName: string): Promise<void> {
  const { databaseFiles } = ports;
  if ('uri' in source) {
    requireSpace(await checkFileHeader(databaseFiles, source.uri), await databaseFiles.getFreeByteCount());
    return databaseFiles.importFile(source.uri, fileName);
  }
  // Opening a restore point that has been evicted would create an empty one.
  requireRow((await listRestorePoints(ports)).find((point) => point.fileName === source.fileName));
  return writeSnapshot(databaseFiles, source.fileName, fileName);
}

async function describeCurrentDatabase(
  databaseFiles: DatabaseFiles,
  backupFileName: string,
): Promise<ValidatedBackup['current']> {
  const { currentFileName } = await listGenerations(databaseFiles);
  return runOnFile(databaseFiles, currentFileName, async (database) => ({
    ...(await summarizeDatabase(database)),
    ...(await findOrderLosses(database, databaseFiles.getPath(backupFileName))),
  }));
}
