import initSqlJs from 'sql.js';

// Implements expo-sqlite's native module on sql.js, so that its own JavaScript runs in the tests.

/** The statements that are prepared and not yet finalised. */
export const openStatements = new Set();

export async function ensureDatabasePathExistsAsync() {}
export const defaultDatabaseDirectory = '/databases';

export class NativeDatabase {
  async initAsync() {
    const { Database } = await initSqlJs();
    this.client = new Database();
  }

  execSync(source) {
    this.client.exec(source);
  }

  prepareSync(nativeStatement, source) {
    nativeStatement.statement = this.client.prepare(source);
    openStatements.add(nativeStatement);
  }
}

export class NativeStatement {
  /** Like the native modules, steps only to the first row. */
  runSync({ client }, parameters) {
    this.statement.bind(Object.values(parameters));
    const firstRowValues = this.statement.step() ? this.statement.get() : [];
    const [{ values }] = client.exec('select last_insert_rowid()');
    return { firstRowValues, changes: client.getRowsModified(), lastInsertRowId: values[0][0] };
  }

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
    openStatements.delete(this);
  }
}
