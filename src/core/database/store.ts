import { sql } from 'kysely';
import type { CorePorts, DatabaseFiles, SqlConnection } from '../ports';
import { createDatabase } from './dialect';
import { COMMON_PRAGMAS_SQL, listGenerations } from './files';
import { type MigrationOptions, migrateDatabase } from './migrations';
import type { Database } from './schema';

const CONNECTION_PRAGMAS_SQL = `
  ${COMMON_PRAGMAS_SQL}
  PRAGMA journal_mode = WAL;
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

type CommandRunner = <Arguments extends unknown[], Result>(
  command: Command<Arguments, Result>,
  ...args: Arguments
) => Promise<Result>;

/** The only way into the database. Queries and commands run one at a time, in order. No runner is reentrant. */
export interface Store {
  ports: CorePorts;
  /** Runs `query` with no write between its statements. */
  runQuery: <Arguments extends unknown[], Result>(
    query: Query<Arguments, Result>,
    ...args: Arguments
  ) => Promise<Result>;
  /** Runs `command` in one transaction, which rolls back if it throws. */
  runCommand: CommandRunner;
  /** Like `runCommand`, for bookkeeping that does not count as a change to back up. */
  runUntrackedCommand: CommandRunner;
  /** Runs `task` after the earlier file tasks, while queries and commands go on. */
  runFileTask: <Result>(task: (ports: CorePorts) => Promise<Result>) => Promise<Result>;
  /** Runs a file task with the connection closed. Other calls wait, and then use the file that is current. */
  runExclusive: <Result>(task: (ports: CorePorts) => Promise<Result>) => Promise<Result>;
  /** Calls `listener` after each commit, until the returned function is called. */
  subscribeToCommits: (listener: () => void) => () => void;
  close: () => Promise<void>;
}

/** Opens and migrates the database. A failure leaves the file as it was. */
export async function openDatabase(ports: CorePorts, options?: MigrationOptions): Promise<Store> {
  const { databaseFiles, ...services } = ports;
  const commitListeners = new Set<() => void>();
  let connection: SqlConnection | undefined = await openCurrentFile(databaseFiles, options);
  let isClosed = false;
  let lastFileTask: Promise<unknown> = Promise.resolve();

  const root = createDatabase(async () => {
    if (isClosed) throw new Error('the store is closed');
    connection ??= await openCurrentFile(databaseFiles, options);
    return connection;
  });

  function notifyListeners<Result>(result: Result): Result {
    for (const listener of commitListeners) listener();
    return result;
  }

  const runUntrackedCommand: CommandRunner = (command, ...args) =>
    root
      .transaction()
      .execute((transaction) => command({ ...services, transaction }, ...args))
      .then(notifyListeners);

  const runFileTask: Store['runFileTask'] = (task) => {
    const result = lastFileTask.then(() => task(ports));
    lastFileTask = Promise.allSettled([result]);
    return result;
  };

  const runDisconnected: Store['runExclusive'] = (task) =>
    runFileTask(() =>
      root.connection().execute(async () => {
        const openConnection = connection;
        connection = undefined;
        await openConnection?.close();
        return task(ports);
      }),
    );

  return {
    ports,
    runQuery: (query, ...args) => root.connection().execute((database) => query(database, ...args)),
    runCommand: (command, ...args) =>
      runUntrackedCommand(async (context) => {
        const result = await command(context, ...args);
        await recordChange(context);
        return result;
      }),
    runUntrackedCommand,
    runFileTask,
    runExclusive: (task) => runDisconnected(task).then(notifyListeners),
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
    close: () =>
      runDisconnected(() => {
        isClosed = true;
        return Promise.resolve();
      }),
  };
}

async function openCurrentFile(
  databaseFiles: DatabaseFiles,
  options?: MigrationOptions,
): Promise<SqlConnection> {
  const { currentFileName } = await listGenerations(databaseFiles);
  const connection = await databaseFiles.openConnection(currentFileName);
  try {
    await connection.executeScript(CONNECTION_PRAGMAS_SQL);
    await migrateDatabase(connection, options);
    await connection.executeScript('PRAGMA foreign_keys = ON');
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}

async function recordChange({ transaction, clock }: CommandContext): Promise<void> {
  const now = clock.getTime();
  await sql`
    insert into backupState (id, revision, firstChangeAt, lastChangeAt) values (1, 1, ${now}, ${now})
    on conflict do update set
      revision = revision + 1,
      firstChangeAt = coalesce(firstChangeAt, excluded.firstChangeAt),
      lastChangeAt = excluded.lastChangeAt`.execute(transaction);
}
