// expo-sqlite's native module, on a real SQLite. The library's own JavaScript runs above it.
import { phone } from '@/tests/routes/support/phone';

const device = phone();
const { launch, sqlite } = device;
const whileAlive = (call) => (device.launch === launch ? call() : new Promise(() => undefined));

class NativeStatement {
  sql = '';
  rows: object[] = [];
  runAsync = (_database, params) =>
    whileAlive(async () => {
      this.rows = await sqlite.all(this.sql, Object.values(params));
      const [counts] = await sqlite.all<object>(
        'SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId',
        [],
      );
      return { ...counts, firstRowValues: Object.values(this.rows[0] ?? {}) };
    });
  getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {});
  getAllAsync = async () => this.rows.slice(1).map(Object.values);
  finalizeAsync = async () => undefined;
}

class NativeDatabase {
  initAsync = async () => undefined;
  closeAsync = async () => undefined;
  execAsync = (sql) => whileAlive(() => sqlite.script(sql));
  prepareAsync = async (statement, sql) => void (statement.sql = sql);
}

const nativeModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/',
  ensureDatabasePathExistsAsync: async () => undefined,
};
export default nativeModule;
