import dayjs from 'dayjs';
import { type Store, isCorruptionError, listGenerations, runOnFile } from '../database';
import { AppError, type NoParameters } from '../lib';
import { runWithStagingFile, writeSnapshot } from './staging';
import { type BackupVersion, getBackupState, updateBackupState } from './status';

declare module '../lib/errors' {
  interface ErrorParameters {
    databaseDamaged: NoParameters;
  }
}

export interface BackupFile extends BackupVersion {
  uri: string;
  name: string;
  mimeType: string;
  byteCount: number;
}

/** Writes the whole database to one verified file. The app stays usable meanwhile. */
export async function createBackup(store: Store, namePrefix = 'stock-orders-backup-'): Promise<BackupFile> {
  const { databaseFiles, clock } = store.ports;
  const { revision } = await store.runQuery(getBackupState);
  const createdAt = clock.getTime();
  const name = `${namePrefix}${dayjs(createdAt).format('YYYY-MM-DD-HHmmss')}.db`;

  async function writeBackup(fileName: string): Promise<BackupFile> {
    await writeSnapshot(databaseFiles, (await listGenerations(databaseFiles)).currentFileName, fileName);
    await runOnFile(databaseFiles, fileName, async (transaction, connection) => {
      await updateBackupState(
        { transaction },
        { lastBackupAt: createdAt, lastBackupRevision: revision, directoryUri: null, directoryName: null },
      );
      const [result] = await connection.executeStatement('PRAGMA quick_check(1)', []);
      if (result?.quick_check !== 'ok') throw new AppError('databaseDamaged', {});
    });
    const byteCount = await databaseFiles.getByteCount(fileName);
    const uri = await databaseFiles.exportFile(fileName, name);
    return { uri, name, mimeType: 'application/octet-stream', byteCount, createdAt, revision };
  }

  try {
    return await store.runFileTask((ports) => runWithStagingFile(ports, writeBackup));
  } catch (error) {
    throw isCorruptionError(error) ? new AppError('databaseDamaged', {}) : error;
  }
}
