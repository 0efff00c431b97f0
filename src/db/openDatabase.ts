import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { SqliteConnection, SqlValue } from '../adapters/SqliteConnection';
import migrations from './migrations/migrations';

export type Database = ExpoSQLiteDatabase;
type DriverClient = Parameters<typeof drizzle>[0];

/** A query whose SQL is built once. Building it costs more than running a small query. */
export interface PreparedQuery<Row> {
  all(placeholderValues?: Record<string, SqlValue>): Row[];
}

/**
 * Returns the part of expo-sqlite's API that drizzle's query builder calls. The driver never
 * finalizes a statement that it prepares, so preparation is deferred to `connection`, which does.
 */
function createDriverClient(connection: SqliteConnection): DriverClient {
  return {
    prepareSync: (sql: string) => ({
      executeSync: (parameters: SqlValue[]) => connection.executeStatement(sql, parameters),
      executeForRawResultSync: (parameters: SqlValue[]) => ({
        getAllSync: () => connection.queryRows(sql, parameters),
      }),
    }),
  } as unknown as DriverClient;
}

/** Sets the pragmas and applies pending migrations. A failure leaves the stored data unchanged. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  connection.queryRows('PRAGMA journal_mode = WAL', []);
  connection.executeStatement('PRAGMA foreign_keys = ON', []);
  const database = drizzle(createDriverClient(connection));
  await migrate(database, migrations);
  return database;
}
