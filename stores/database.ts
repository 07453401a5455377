import type { Database } from '@/services/database/database';

let database: Database | null = null;

export function setDatabase(opened: Database): void {
  database = opened;
}

/** No screen is shown until the database is open. */
export function getDatabase(): Database {
  if (!database) throw new Error('The database is not open yet.');
  return database;
}
