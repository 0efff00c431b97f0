/** Returns the native half of expo-sqlite, stepping statements as it does, on a sql.js database. */
export function createSqliteModule() {
  const sqliteModule = {
    database: null,
    defaultDatabaseDirectory: '/documents/SQLite',
    openStatementCount: 0,
    ensureDatabasePathExistsSync: jest.fn(),

    NativeDatabase: class {
      initSync = jest.fn();

      prepareSync(nativeStatement, sql) {
        nativeStatement.statement = sqliteModule.database.prepare(sql);
        sqliteModule.openStatementCount += 1;
      }
    },

    NativeStatement: class {
      runSync(_database, parametersByIndex) {
        this.statement.bind(Object.values(parametersByIndex));
        const firstRowValues = this.statement.step() ? this.statement.get() : [];
        return { changes: sqliteModule.database.getRowsModified(), firstRowValues };
      }

      /** A step after the last row executes the statement again. */
      getAllSync() {
        const rows = [];
        while (this.statement.step()) rows.push(this.statement.get());
        return rows;
      }

      getColumnNamesSync() {
        return this.statement.getColumnNames();
      }

      finalizeSync() {
        this.statement.free();
        sqliteModule.openStatementCount -= 1;
      }
    },
  };
  return sqliteModule;
}
