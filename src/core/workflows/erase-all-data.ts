import { sql } from 'kysely';
import type { CommandContext, Database, TableName } from '../database';
import { getSettings, initializeSettings, writeSettings } from '../settings';

export async function listTableNames(database: Database): Promise<TableName[]> {
  const { rows } = await sql<{ name: TableName }>`
    select name from sqlite_schema
    where type = 'table' and name not glob 'sqlite_*' order by name`.execute(database);
  return rows.map((row) => row.name);
}

/**
 * Empties every table, and resets the settings and counters to those of a first launch.
 * The database's ID, language, currency and paper size stay.
 */
export async function eraseAllData(context: CommandContext): Promise<void> {
  const { databaseId, language, currency, paperSize } = await getSettings(context.transaction);
  await emptyTables(context);
  await initializeSettings(context, { currencyCode: currency, regionCode: null });
  await writeSettings(context, { databaseId, language, paperSize });
}

export async function emptyTables(
  { transaction }: CommandContext,
  keptTableNames: readonly TableName[] = [],
): Promise<void> {
  // Lasts until the commit, and makes the order of the tables irrelevant.
  await sql`pragma defer_foreign_keys = on`.execute(transaction);
  for (const tableName of await listTableNames(transaction))
    if (!keptTableNames.includes(tableName)) await transaction.deleteFrom(tableName).execute();
}
