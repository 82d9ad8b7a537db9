import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles, SqlRow } from '../../core/ports';

/**
 * The core issues BEGIN itself: `withTransactionAsync` admits unrelated queries, and
 * `withExclusiveTransactionAsync` opens a second connection that lacks the pragmas.
 */
export function createExpoDatabaseFiles(): DatabaseFiles {
  return {
    async openConnection(fileName) {
      const database = await openDatabaseAsync(fileName, { useNewConnection: true });
      return {
        executeStatement: (sql, parameters) => database.getAllAsync<SqlRow>(sql, [...parameters]),
        executeScript: (sql) => database.execAsync(sql),
        isInTransaction: () => database.isInTransactionAsync(),
        close: () => database.closeAsync(),
      };
    },
  };
}
