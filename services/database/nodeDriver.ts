import sqlite3 from 'node-sqlite3-wasm';

import type { SqlDriver } from './database';

/** The same SQL outside the app, for `inspect`, tests and benchmarks. In memory unless a file is named. */
export function openNodeDriver(path?: string): SqlDriver {
  const sqlite = new sqlite3.Database(path);
  // Off is SQLite's own default, and so a phone's.
  sqlite.exec('PRAGMA foreign_keys = OFF');
  return {
    all: async <Row>(sql: string, params: sqlite3.JSValue[]) => sqlite.all(sql, params) as Row[],
    run: async (sql, params) => sqlite.run(sql, params),
    script: async (sql) => sqlite.exec(sql),
    close: async () => sqlite.close(),
  };
}
