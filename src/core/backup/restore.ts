import { type Database, type Store, isCorruptionError, listGenerations, runOnFile } from '../database';
import type { CorePorts } from '../ports';
import { type NumberSeries, getSettings, listNumberSeries, mergeCounters } from '../settings';
import { addRestorePoint, listRestorePoints } from './restore-points';
import { type BackupState, getBackupState, updateBackupState } from './status';
import type { ValidatedBackup } from './validate';

/** What outlives a restore. */
interface RetainedState extends Pick<BackupState, 'directoryUri' | 'directoryName'> {
  databaseId: string;
  seriesList: NumberSeries[];
}

/** Atomically replaces the store's data with `backup`. The replaced file becomes a restore point. */
export function restoreBackup(store: Store, backup: ValidatedBackup): Promise<void> {
  return store.runExclusive(async (ports) => {
    const { currentFileName } = await listGenerations(ports.databaseFiles);
    await installBackup(ports, backup, await readRetainedStates(ports, backup, isCorruptionError));
    // The restore has committed. If this fails, the file is listed as a `replaced` restore point instead.
    await Promise.allSettled([convertToRestorePoint(ports, currentFileName)]);
  });
}

/** Like `restoreBackup` for a database that fails to open, whose files stay on the device under their names. */
export async function recoverFromBackup(ports: CorePorts, backup: ValidatedBackup): Promise<void> {
  await installBackup(ports, backup, await readRetainedStates(ports, backup, () => true));
}

async function installBackup(
  { databaseFiles }: CorePorts,
  { fileName, databaseId }: ValidatedBackup,
  retainedStates: RetainedState[],
): Promise<void> {
  await runOnFile(databaseFiles, fileName, (database) =>
    database.transaction().execute(async (transaction) => {
      const { directoryUri = null, directoryName = null } = retainedStates[0] ?? {};
      await updateBackupState({ transaction }, { directoryUri, directoryName });
      for (const state of retainedStates)
        if (state.databaseId === databaseId) await mergeCounters({ transaction }, state.seriesList);
    }),
  );
  await databaseFiles.renameFile(fileName, (await listGenerations(databaseFiles)).nextFileName);
}

/**
 * Reads the current database, then the restore points made since `backup`: they know the issued numbers
 * where the current database is damaged or was erased.
 */
async function readRetainedStates(
  ports: CorePorts,
  backup: ValidatedBackup,
  canSkipCurrentFile: (error: unknown) => boolean,
): Promise<RetainedState[]> {
  const { currentFileName } = await listGenerations(ports.databaseFiles);
  const laterPoints = (await listRestorePoints(ports)).filter(
    ({ createdAt }) => createdAt !== null && createdAt >= (backup.createdAt ?? 0),
  );
  const states: RetainedState[] = [];
  for (const fileName of [currentFileName, ...laterPoints.map((point) => point.fileName)]) {
    try {
      states.push(await runOnFile(ports.databaseFiles, fileName, readRetainedState));
    } catch (error) {
      if (fileName === currentFileName && !canSkipCurrentFile(error)) throw error;
    }
  }
  return states;
}

async function readRetainedState(database: Database): Promise<RetainedState> {
  return {
    ...(await getBackupState(database)),
    databaseId: (await getSettings(database)).databaseId,
    seriesList: await listNumberSeries(database),
  };
}

async function convertToRestorePoint(ports: CorePorts, fileName: string): Promise<void> {
  // A log outlives its connection if the last checkpoint failed. Renaming would orphan its commits.
  const hasLog = (await ports.databaseFiles.listFileNames()).includes(`${fileName}-wal`);
  if (!hasLog) await addRestorePoint(ports, fileName, 'restore', ports.clock.getTime());
}
