import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { DatabaseFiles, SqlConnection, SqlRow, SqlValue } from '../../src/core/ports';

/** iOS binds every number as REAL; Android binds whole numbers as INTEGER. */
export type NumberBinding = 'ios' | 'android';

export function createNodeDatabaseFiles(
  directory: string,
  numberBinding: NumberBinding = 'ios',
): DatabaseFiles {
  return {
    openConnection: (fileName) =>
      runAsync(() => createConnection(new Sqlite(join(directory, fileName)), numberBinding)),
  };
}

function createConnection(database: Sqlite.Database, numberBinding: NumberBinding): SqlConnection {
  // Matches the phone's default, so that a missing pragma in the core fails a test.
  database.pragma('foreign_keys = OFF');

  function bindValue(value: SqlValue): SqlValue | bigint {
    return numberBinding === 'android' && typeof value === 'number' ? BigInt(value) : value;
  }

  return {
    executeStatement: (sql, parameters) =>
      runAsync(() => {
        const statement = database.prepare<unknown[], SqlRow>(sql).bind(parameters.map(bindValue));
        if (statement.reader) return statement.all();
        statement.run();
        return [];
      }),
    executeScript: (sql) => runAsync(() => void database.exec(sql)),
    isInTransaction: () => runAsync(() => database.inTransaction),
    close: () => runAsync(() => void database.close()),
  };
}

function runAsync<Result>(task: () => Result): Promise<Result> {
  return Promise.resolve().then(task);
}
