export type SqlValue = string | number | null | Uint8Array;

/** One open SQLite connection. Each call prepares, executes and finalizes its statement. */
export interface SqliteConnection {
  executeStatement(sql: string, parameters: SqlValue[]): { changes: number };
  queryRows(sql: string, parameters: SqlValue[]): SqlValue[][];
}
