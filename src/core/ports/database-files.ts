import type { SqlConnection } from './sql-connection';

/** The app's private directory of SQLite files. */
export interface DatabaseFiles {
  /** Opens a new connection to `fileName`, and creates the file if it is missing. */
  openConnection: (fileName: string) => Promise<SqlConnection>;
}
