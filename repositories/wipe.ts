import type { Transaction } from '@/services/database/database';

/** Empties every table but the entitlement's, including any added later. */
export async function wipeStudyData(tx: Transaction): Promise<void> {
  // First, since deleting a protocol folds its answers into totals in other tables.
  await tx.run('DELETE FROM protocol');
  const tables = await tx.all<{ name: string }>(
    `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name != 'entitlement'`,
  );
  for (const { name } of tables) await tx.run(`DELETE FROM ${name}`);
}
