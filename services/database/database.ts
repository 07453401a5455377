export type SqlValue = string | number | boolean | null;

/** The few calls that expo-sqlite and the Node engine have in common. */
export interface SqlDriver {
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  run(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  script(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqlReader {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends SqlReader {
  run(sql: string, params?: SqlValue[]): Promise<{ changes: number }>;
  /** Every row must have the first row's columns. */
  insert(table: string, rows: Record<string, SqlValue>[]): Promise<void>;
  script(sql: string): Promise<void>;
}

export interface Database extends SqlReader {
  /** All or nothing. Inside `work`, use only `tx`: a call on the database itself would wait for ever. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Called after each committed write. Returns the way to stop listening. */
  onWrite(listener: () => void): () => void;
  close(): Promise<void>;
}

const ROWS_PER_INSERT = 500;

function transactionOn(driver: SqlDriver): Transaction {
  return {
    all: (sql, params = []) => driver.all(sql, params),
    first: async <Row>(sql: string, params: SqlValue[] = []) =>
      (await driver.all<Row>(sql, params))[0] ?? null,
    run: (sql, params = []) => driver.run(sql, params),
    script: (sql) => driver.script(sql),
    async insert(table, rows) {
      const columns = Object.keys(rows[0] ?? {});
      const slots = `(${columns.map(() => '?').join()})`;
      for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
        const batch = rows.slice(start, start + ROWS_PER_INSERT);
        await driver.run(
          `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => slots).join()}`,
          batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
        );
      }
    },
  };
}

/** One connection and one queue, so that transactions never overlap and no read sees half of one. */
export async function connectDatabase(driver: SqlDriver): Promise<Database> {
  // secure_delete: the text of a deleted protocol must not linger in free pages.
  await driver.script('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  const tx = transactionOn(driver);
  const listeners = new Set<() => void>();
  let tail: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  }

  async function transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    await driver.script('BEGIN IMMEDIATE');
    try {
      const result = await work(tx);
      await driver.script('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and says so with a second error.
      await driver.script('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    all: (sql, params) => enqueue(() => tx.all(sql, params)),
    first: (sql, params) => enqueue(() => tx.first(sql, params)),
    async write(work) {
      const result = await enqueue(() => transact(work));
      listeners.forEach((listener) => listener());
      return result;
    },
    onWrite(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => driver.close()),
  };
}
