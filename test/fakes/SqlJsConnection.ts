import type { Database, SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqliteConnection, SqlValue } from '../../src/adapters/SqliteConnection';

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

/** Real SQLite, compiled to WebAssembly and held in memory. */
export class SqlJsConnection implements SqliteConnection {
  /** Statements that match this pattern throw, as on a full disk. */
  failingPattern: RegExp | null = null;

  constructor(private readonly database: Database) {}

  executeStatement(sql: string, parameters: SqlValue[]): { changes: number } {
    this.queryRows(sql, parameters);
    return { changes: this.database.getRowsModified() };
  }

  queryRows(sql: string, parameters: SqlValue[] = []): SqlValue[][] {
    if (this.failingPattern?.test(sql)) throw new Error('database or disk is full');
    const statement = this.database.prepare(sql, parameters);
    try {
      const rows: SqlValue[][] = [];
      while (statement.step()) rows.push(statement.get());
      return rows;
    } finally {
      statement.free();
    }
  }

  exportBytes(): Uint8Array {
    const bytes = this.database.export();
    // sql.js reopens the database for an export, which resets the pragma.
    this.database.run('PRAGMA foreign_keys = ON');
    return bytes;
  }
}

/** Opens an empty database, or the one in `bytes`. */
export async function openSqlJsConnection(bytes?: Uint8Array): Promise<SqlJsConnection> {
  sqlJsPromise ??= initSqlJs();
  const sqlJs = await sqlJsPromise;
  return new SqlJsConnection(new sqlJs.Database(bytes));
}
