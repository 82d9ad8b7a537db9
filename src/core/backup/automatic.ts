import type { Store } from '../database';
import { AppError, type NoParameters, groupBy, toCalendarDate } from '../lib';
import type { BackupDirectories, ExternalEntry } from '../ports';
import { getSettings } from '../settings';
import { createBackup } from './create';
import { confirmBackup, getBackupState, hasUnsavedChanges, updateBackupState } from './status';

declare module '../lib/errors' {
  interface ErrorParameters {
    backupDirectoryFailed: NoParameters;
  }
}

/** Counts days rather than files, because each attempt that the process does not survive leaves a partial copy. */
const RETAINED_DAY_COUNT = 7;

/** Writes a first backup to `directory`, and only then makes it the directory for automatic backups. */
export async function enableAutomaticBackups(
  store: Store,
  directories: BackupDirectories,
  directory: ExternalEntry,
): Promise<void> {
  await backUpToDirectory(store, directories, directory.uri);
  await store.runUntrackedCommand(updateBackupState, {
    directoryUri: directory.uri,
    directoryName: directory.name,
  });
}

export function disableAutomaticBackups(store: Store): Promise<void> {
  return store.runUntrackedCommand(updateBackupState, { directoryUri: null, directoryName: null });
}

/** Backs up to the trader's directory, if there is one, where there are changes and no backup of today. */
export async function runAutomaticBackup(store: Store, directories: BackupDirectories): Promise<void> {
  const state = await store.runQuery(getBackupState);
  const hasBackupOfToday =
    toCalendarDate(state.lastBackupAt ?? 0) === toCalendarDate(store.ports.clock.getTime());
  if (state.directoryUri && hasUnsavedChanges(state) && !hasBackupOfToday)
    await backUpToDirectory(store, directories, state.directoryUri);
}

/** Writes and verifies a backup in `directoryUri`, then deletes this database's oldest automatic ones there. */
export async function backUpToDirectory(
  store: Store,
  directories: BackupDirectories,
  directoryUri: string,
): Promise<void> {
  const { databaseId } = await store.runQuery(getSettings);
  const namePrefix = `stock-orders-auto-${databaseId.slice(-6)}-`;
  const backup = await createBackup(store, namePrefix);
  try {
    await copyAndVerify(directories, backup, directoryUri);
  } catch (error) {
    // The deletion fails too where the directory has become unavailable.
    await Promise.allSettled([deleteCopy(directories, backup, directoryUri)]);
    throw Object.assign(new AppError('backupDirectoryFailed', {}), { cause: error });
  } finally {
    await directories.deleteFile(backup.uri);
  }
  await confirmBackup(store, backup);
  await deleteExpiredBackups(directories, directoryUri, namePrefix, backup);
}

async function copyAndVerify(
  directories: BackupDirectories,
  file: ExternalEntry,
  directoryUri: string,
): Promise<void> {
  const copyUri = await directories.copyFile(file, directoryUri);
  if ((await directories.calculateDigest(copyUri)) !== (await directories.calculateDigest(file.uri)))
    throw new Error(`the digest of ${copyUri} differs from that of ${file.uri}`);
}

async function deleteCopy(
  directories: BackupDirectories,
  file: ExternalEntry,
  directoryUri: string,
): Promise<void> {
  const copy = (await directories.listFiles(directoryUri)).find(({ name }) => name === file.name);
  if (copy) await directories.deleteFile(copy.uri);
}

/** Keeps `newestBackup` also where the clock was set back. */
async function deleteExpiredBackups(
  directories: BackupDirectories,
  directoryUri: string,
  namePrefix: string,
  newestBackup: ExternalEntry,
): Promise<void> {
  const getDatePrefix = ({ name }: ExternalEntry): string => name.slice(0, `${namePrefix}YYYY-MM-DD`.length);
  const earlierFiles = (await directories.listFiles(directoryUri))
    .filter(({ name }) => name.startsWith(namePrefix) && !name.startsWith(getDatePrefix(newestBackup)))
    .sort((a, b) => b.name.localeCompare(a.name));
  const expiredFiles = [...groupBy(earlierFiles, getDatePrefix).values()]
    .slice(RETAINED_DAY_COUNT - 1)
    .flat();
  for (const { uri } of expiredFiles) await directories.deleteFile(uri);
}
