import { Kysely } from 'kysely';
import type { CorePorts, SqlConnection } from '../ports';
import { createDialect } from './dialect';
import { migrateDatabase } from './migrations';
import type { Database, Tables } from './schema';

export const DATABASE_FILE_NAME = 'stock-orders.db';

const CONNECTION_PRAGMAS_SQL = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -32000;
`;

export interface CommandContext extends Omit<CorePorts, 'databaseFiles'> {
  transaction: Database;
}

export type Query<Arguments extends unknown[], Result> = (
  database: Database,
  ...args: Arguments
) => Promise<Result>;
export type Command<Arguments extends unknown[], Result> = (
  context: CommandContext,
  ...args: Arguments
) => Promise<Result>;

/** The only way into the database. Calls run one at a time, in order. */
export interface Store {
  /** Runs `query` with no write between its statements. */
  runQuery: <Arguments extends unknown[], Result>(
    query: Query<Arguments, Result>,
    ...args: Arguments
  ) => Promise<Result>;
  /** Runs `command` in one transaction, which rolls back if it throws. */
  runCommand: <Arguments extends unknown[], Result>(
    command: Command<Arguments, Result>,
    ...args: Arguments
  ) => Promise<Result>;
  /** Calls `listener` after each commit, until the returned function is called. */
  subscribeToCommits: (listener: () => void) => () => void;
  close: () => Promise<void>;
}

/** Opens and migrates the database. A failure leaves the file as it was. */
export async function openDatabase({ databaseFiles, ...services }: CorePorts): Promise<Store> {
  const connection = await databaseFiles.openConnection(DATABASE_FILE_NAME);
  try {
    await connection.executeScript(CONNECTION_PRAGMAS_SQL);
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createStore(connection, services);
}

function createStore(connection: SqlConnection, services: Omit<CommandContext, 'transaction'>): Store {
  const root = new Kysely<Tables>({ dialect: createDialect(connection) });
  const commitListeners = new Set<() => void>();
  return {
    runQuery: (query, ...args) => root.connection().execute((database) => query(database, ...args)),
    async runCommand(command, ...args) {
      const result = await root
        .transaction()
        .execute((transaction) => command({ ...services, transaction }, ...args));
      for (const listener of commitListeners) listener();
      return result;
    },
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
    close: () => root.connection().execute(() => connection.close()),
  };
}
