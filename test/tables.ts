import { listTableNames } from '../src/core/workflows';

/** Returns the rows of every table except the bookkeeping of backups, by table name. */
export async function readTables(database) {
  const rowsByTable = {};
  for (const tableName of await listTableNames(database))
    if (tableName !== 'backupState')
      rowsByTable[tableName] = await database.selectFrom(tableName).selectAll().execute();
  return rowsByTable;
}
