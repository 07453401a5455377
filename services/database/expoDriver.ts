import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from './database';

export async function openExpoDriver(): Promise<SqlDriver> {
  const sqlite = await openDatabaseAsync('protocol-quiz-study.db');
  return {
    all: (sql, params) => sqlite.getAllAsync(sql, params),
    run: (sql, params) => sqlite.runAsync(sql, params),
    script: (sql) => sqlite.execAsync(sql),
    close: () => sqlite.closeAsync(),
  };
}
