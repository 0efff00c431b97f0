import { requireNativeModule } from 'expo';
import { openDatabaseSync } from 'expo-sqlite';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { createRepositories } from '../../../db/createRepositories';
import { openDatabase } from '../../../db/openDatabase';
import { NativeSqliteConnection } from '../NativeSqliteConnection';

jest.mock('expo', () => {
  const sqliteModule = jest.requireActual('./support/createSqliteModule').createSqliteModule();
  return { requireNativeModule: () => sqliteModule };
});

const sqliteModule = requireNativeModule('ExpoSQLite');
let connection;

beforeEach(async () => {
  sqliteModule.database = new (await initSqlJs()).Database();
  // `useNewConnection` keeps the library from contacting its development tools.
  connection = new NativeSqliteConnection(openDatabaseSync('test.db', { useNewConnection: true }));
  connection.executeStatement(
    'CREATE TABLE items (id INTEGER PRIMARY KEY, name TEXT NOT NULL)',
    [],
  );
});

it('returns the number of changed rows', () => {
  const result = connection.executeStatement('INSERT INTO items (name) VALUES (?), (?)', [
    'a',
    'b',
  ]);

  expect(result).toEqual({ changes: 2 });
});

it('returns every row as an array, even when column names repeat', () => {
  const rows = connection.queryRows('SELECT 1 AS id, ? AS id UNION ALL SELECT 2, ?', ['a', null]);

  expect(rows).toEqual([
    [1, 'a'],
    [2, null],
  ]);
});

it.each([
  'INSERT INTO items (name) VALUES (?) RETURNING id',
  'INSERT INTO items (name) VALUES (?)',
])('executes "%s" exactly once through queryRows', (sql) => {
  connection.queryRows(sql, ['Keys']);

  expect(connection.queryRows('SELECT name FROM items', [])).toEqual([['Keys']]);
});

describe.each(['executeStatement', 'queryRows'])('%s', (methodName) => {
  it('finalizes its statement', () => {
    connection[methodName]('INSERT INTO items (name) VALUES (?)', ['Keys']);

    expect(sqliteModule.openStatementCount).toBe(0);
  });

  it('finalizes a statement that fails', () => {
    const insertNull = () => connection[methodName]('INSERT INTO items (name) VALUES (?)', [null]);

    expect(insertNull).toThrow('NOT NULL constraint failed');
    expect(sqliteModule.openStatementCount).toBe(0);
  });
});

it('serves the migrations and the repositories', async () => {
  const { trackers } = createRepositories(await openDatabase(connection));

  trackers.insertTracker({
    id: '1',
    hardwareId: 'AA',
    name: 'Keys',
    avatarPreset: 'keys',
    createdAt: 0,
  });

  expect(trackers.listTrackers()).toMatchObject([{ name: 'Keys' }]);
});
