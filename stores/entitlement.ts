import { create } from 'zustand';

import { type Entitlement, isUnlockedAt, UNLOCK_PRODUCT_ID } from '@/domain/entitlement';
import { getEntitlement, saveEntitlement } from '@/repositories/entitlement';
import { billing } from '@/services/billing';

import { getDatabase } from './database';

const useEntitlement = create<{ entitlement: Entitlement | null }>(() => ({ entitlement: null }));

export function isUnlocked(): boolean {
  return isUnlockedAt(useEntitlement.getState().entitlement, new Date());
}

export function useUnlocked(): boolean {
  return useEntitlement(({ entitlement }) => isUnlockedAt(entitlement, new Date()));
}

/** The last verified state, which needs no connection. */
export async function loadEntitlement(): Promise<void> {
  useEntitlement.setState({ entitlement: await getEntitlement(getDatabase(), UNLOCK_PRODUCT_ID) });
}

let checksBegun = 0;
let latestAnswered = 0;

/** Asks the store. If that fails, the last verified state stands for the days of grace. */
export async function verifyEntitlement(): Promise<void> {
  const check = ++checksBegun;
  const active = (await billing.getActiveEntitlements()).includes(UNLOCK_PRODUCT_ID);
  // Closing the store's payment sheet starts a check of its own, which may answer late and from before the purchase.
  if (check < latestAnswered) return;
  latestAnswered = check;
  const entitlement = { productId: UNLOCK_PRODUCT_ID, active, verifiedAt: new Date().toISOString() };
  await getDatabase().write((tx) => saveEntitlement(tx, entitlement));
  useEntitlement.setState({ entitlement });
}

export async function buyUnlock(): Promise<void> {
  await billing.buy(UNLOCK_PRODUCT_ID);
  await verifyEntitlement();
}

export async function restoreUnlock(): Promise<void> {
  await billing.restore();
  await verifyEntitlement();
  if (!isUnlocked()) throw new Error('No earlier purchase was found for this store account.');
}
