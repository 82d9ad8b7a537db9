import { sql } from 'kysely';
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

/** True once any record, archived ones too, holds a price or an amount. */
export async function hasStoredAmounts(database: Database): Promise<boolean> {
  const { hasAmounts } = await database
    .selectNoFrom(
      sql<boolean>`exists (select 1 from products union all select 1 from orders union all select 1 from accounts)`.as(
        'hasAmounts',
      ),
    )
    .executeTakeFirstOrThrow();
  return hasAmounts;
}
