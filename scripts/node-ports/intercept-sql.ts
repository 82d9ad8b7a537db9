import type { CorePorts, SqlConnection } from '../../src/core/ports';

export interface SqlCall {
  sql: string;
  /** The underlying connection, whose calls are not intercepted. */
  connection: SqlConnection;
  execute: () => Promise<unknown>;
}

/** Returns `ports` with every statement and script passed to `handleCall`, which returns its result. */
export function interceptSql(ports: CorePorts, handleCall: (call: SqlCall) => Promise<unknown>): CorePorts {
  const openConnection: CorePorts['databaseFiles']['openConnection'] = async (...args) => {
    const connection = await ports.databaseFiles.openConnection(...args);
    function interceptCall<Result>(sql: string, execute: () => Promise<Result>): Promise<Result> {
      return handleCall({ sql, connection, execute }) as Promise<Result>;
    }
    return {
      ...connection,
      executeStatement: (sql, parameters) =>
        interceptCall(sql, () => connection.executeStatement(sql, parameters)),
      executeScript: (sql) => interceptCall(sql, () => connection.executeScript(sql)),
    };
  };
  return { ...ports, databaseFiles: { ...ports.databaseFiles, openConnection } };
}
