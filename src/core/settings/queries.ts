import type { Database } from '../database';
import { type Settings, type SettingsInput, toSettingsInput } from './model';
import { listNumberSeries } from './number-series';

export function getSettings(database: Database): Promise<Settings> {
  return database.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
}

/** Returns the stored settings as the values of the settings form. */
export async function getSettingsInput(database: Database): Promise<SettingsInput> {
  return toSettingsInput(await getSettings(database), await listNumberSeries(database));
}
