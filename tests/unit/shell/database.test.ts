import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { NewerDatabaseError } from '@/repositories/schema/migrate';
import { connectDatabase } from '@/services/database/database';
import { openNodeDriver } from '@/services/database/nodeDriver';
import { openTestDatabase } from '@/tests/support/database';

async function withTables() {
  const db = await connectDatabase(openNodeDriver());
  await db.write((tx) =>
    tx.script('CREATE TABLE a (n INTEGER PRIMARY KEY); CREATE TABLE b (n REFERENCES a)'),
  );
  return db;
}

test('overlapping writes keep to themselves, and no read sees half of one', async () => {
  const db = await withTables();
  const failing = db.write(async (tx) => {
    await tx.insert('a', [{ n: 1 }]);
    await new Promise((later) => setTimeout(later, 5));
    throw new Error('stopped');
  });
  const between = db.all('SELECT n FROM a');
  const sound = db.write((tx) => tx.insert('a', [{ n: 2 }]));
  await expect(failing).rejects.toThrow('stopped');
  await sound;
  expect(await between).toEqual([]);
  expect(await db.all('SELECT n FROM a')).toEqual([{ n: 2 }]);
});

test('foreign keys are on', async () => {
  const db = await withTables();
  await expect(db.write((tx) => tx.insert('b', [{ n: 7 }]))).rejects.toThrow(/FOREIGN KEY/);
});

test('an insert of several batches stores every row, and tells listeners once', async () => {
  const db = await withTables();
  let told = 0;
  db.onWrite(() => told++);
  await db.write((tx) =>
    tx.insert(
      'a',
      Array.from({ length: 1234 }, (_, n) => ({ n })),
    ),
  );
  expect(await db.first('SELECT count(*) AS stored FROM a')).toEqual({ stored: 1234 });
  expect(told).toBe(1);
});

test('a database from a newer release is refused, untouched', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'newer-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'study.db');
  const db = await openTestDatabase(path);
  await db.write((tx) => tx.script('PRAGMA user_version = 999'));
  await db.close();
  const before = readFileSync(path);
  await expect(openTestDatabase(path)).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(path).equals(before)).toBe(true);
});
