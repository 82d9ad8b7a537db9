import { deleteStagingFiles, writeRestorePoint } from '../backup';
import { MIGRATIONS, type Store, openDatabase } from '../database';
import { isAppError } from '../lib';
import type { CorePorts } from '../ports';
import { type RegionDefaults, initializeSettings } from '../settings';

/** Opens the app's database, and prepares it on first launch. */
export async function openStore(
  ports: CorePorts,
  regionDefaults: RegionDefaults,
  migrations = MIGRATIONS,
): Promise<Store> {
  await deleteStagingFiles(ports);
  const store = await openDatabase(ports, {
    migrations,
    prepareUpgrade: () => createMigrationRestorePoint(ports),
  });
  try {
    await store.runUntrackedCommand(initializeSettings, regionDefaults);
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}

async function createMigrationRestorePoint(ports: CorePorts): Promise<void> {
  try {
    await writeRestorePoint(ports, 'migration');
  } catch (error) {
    // The migration is atomic, so a full phone is no reason to lock the trader out.
    if (!isAppError(error, 'storageLow')) throw error;
  }
}
