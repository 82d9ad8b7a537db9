import {
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../ports';
import type { Database } from './schema';

/** SQLite has no boolean type: a column or alias named like `isArchived` or `hasNotes` is read as one. */
const BOOLEAN_COLUMN_PATTERN = /^(is|has)[A-Z]/;

type ConnectionGetter = () => Promise<SqlConnection>;

/** Adapts a connection to Kysely, whose mutex then queues every query and transaction. */
export function createDatabase(getConnection: ConnectionGetter): Database {
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(getConnection),
      createIntrospector: (database) => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}

function createDriver(getConnection: ConnectionGetter): Driver {
  const databaseConnection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await (await getConnection()).executeStatement(sql, parameters.map(toSqlValue));
      convertBooleanColumns(rows);
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported; read pages with selectPage');
    },
  };
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(databaseConnection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: async () => (await getConnection()).executeScript('BEGIN IMMEDIATE'),
    commitTransaction: async () => (await getConnection()).executeScript('COMMIT'),
    async rollbackTransaction() {
      const connection = await getConnection();
      // SQLite rolls back by itself on a full disk, and a failing ROLLBACK would hide that error.
      if (await connection.isInTransaction()) await connection.executeScript('ROLLBACK');
    },
    destroy: () => Promise.resolve(),
  };
}

function toSqlValue(value: unknown, parameterIndex: number): SqlValue {
  if (value === null || typeof value === 'string') return value;
  if (typeof value === 'number' && Number.isSafeInteger(value)) return value;
  if (typeof value === 'boolean') return Number(value);
  if (ArrayBuffer.isView(value)) return new Uint8Array(value.buffer, value.byteOffset, value.byteLength);
  const description = typeof value === 'number' ? value : typeof value;
  throw new TypeError(
    `parameter ${parameterIndex} must be text, a safe integer, a boolean, bytes or null, received ${description}`,
  );
}

function convertBooleanColumns(rows: Record<string, unknown>[]): void {
  for (const column of Object.keys(rows[0] ?? {})) {
    if (!BOOLEAN_COLUMN_PATTERN.test(column)) continue;
    for (const row of rows) row[column] = row[column] === 1;
  }
}
