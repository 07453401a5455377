import type { Entitlement } from '@/domain/entitlement';
import type { SqlReader, Transaction } from '@/services/database/database';

export async function getEntitlement(db: SqlReader, productId: string): Promise<Entitlement | null> {
  const row = await db.first<Entitlement>('SELECT * FROM entitlement WHERE productId = ?', [productId]);
  return row && { ...row, active: Boolean(row.active) };
}

export async function saveEntitlement(tx: Transaction, entitlement: Entitlement): Promise<void> {
  await tx.run('INSERT OR REPLACE INTO entitlement (productId, active, verifiedAt) VALUES (?, ?, ?)', [
    entitlement.productId,
    entitlement.active,
    entitlement.verifiedAt,
  ]);
}
