import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../ports';

/** SQLite has no boolean type: a column or alias named like `isArchived` or `hasNotes` is read as one. */
const BOOLEAN_COLUMN_PATTERN = /^(is|has)[A-Z]/;

/** Adapts `connection` to Kysely, whose mutex then queues every query and transaction. */
export function createDialect(connection: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(connection),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

function createDriver(connection: SqlConnection): Driver {
  const databaseConnection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await connection.executeStatement(sql, parameters.map(toSqlValue));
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
    beginTransaction: () => connection.executeScript('BEGIN IMMEDIATE'),
    commitTransaction: () => connection.executeScript('COMMIT'),
    async rollbackTransaction() {
      // SQLite rolls back by itself on a full disk, and a failing ROLLBACK would hide that error.
      if (await connection.isInTransaction()) await connection.executeScript('ROLLBACK');
    },
    destroy: () => connection.close(),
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
