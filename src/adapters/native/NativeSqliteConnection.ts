import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../SqliteConnection';

export class NativeSqliteConnection implements SqliteConnection {
  constructor(private readonly database: SQLiteDatabase) {}

  executeStatement(sql: string, parameters: SqlValue[]): { changes: number } {
    // `runSync` finalizes its own statement.
    return { changes: this.database.runSync(sql, parameters).changes };
  }

  queryRows(sql: string, parameters: SqlValue[]): SqlValue[][] {
    const statement = this.database.prepareSync(sql);
    try {
      return statement.executeForRawResultSync<Record<string, SqlValue>>(parameters).getAllSync();
    } finally {
      statement.finalizeSync();
    }
  }
}
