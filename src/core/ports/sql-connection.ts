export type SqlValue = string | number | Uint8Array | null;
export type SqlRow = Record<string, SqlValue>;

/** One open SQLite connection. The core never overlaps calls and sets every pragma itself. */
export interface SqlConnection {
  /** Runs one statement and returns its rows, if it has any. */
  executeStatement: (sql: string, parameters: readonly SqlValue[]) => Promise<SqlRow[]>;
  /** Runs any number of statements without parameters. */
  executeScript: (sql: string) => Promise<void>;
  isInTransaction: () => Promise<boolean>;
  close: () => Promise<void>;
}
