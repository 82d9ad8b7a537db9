import { type Store, openDatabase } from '../database';
import type { CorePorts } from '../ports';
import { type RegionDefaults, initializeSettings } from '../settings';

/** Opens the app's database, and prepares it on first launch. */
export async function openStore(ports: CorePorts, regionDefaults: RegionDefaults): Promise<Store> {
  const store = await openDatabase(ports);
  try {
    await store.runCommand(initializeSettings, regionDefaults);
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}
