import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from './database';

// Every file access is slow in a browser, so these make fewer: large pages, a cache that holds a whole
// manual, and no locking or new journal file for each transaction. This is the only connection.
const FEWER_FILE_ACCESSES = `PRAGMA page_size = 16384; PRAGMA cache_size = -32000;
  PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE`;

export async function openExpoDriver(): Promise<SqlDriver> {
  const sqlite = await openDatabaseAsync('protocol-quiz-study.db');
  await sqlite.execAsync(FEWER_FILE_ACCESSES);
  return {
    all: (sql, params) => sqlite.getAllAsync(sql, params),
    run: (sql, params) => sqlite.runAsync(sql, params),
    script: (sql) => sqlite.execAsync(sql),
    close: () => sqlite.closeAsync(),
  };
}
