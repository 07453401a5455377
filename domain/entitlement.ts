export const UNLOCK_PRODUCT_ID = 'full_unlock';
export const GRACE_DAYS = 7;

const DAY_MS = 86_400_000;

export interface Entitlement {
  productId: string;
  active: boolean;
  verifiedAt: string;
}

/** When the store cannot be asked, its last answer stands for a week. Setting the clock far back gains nothing. */
export function isUnlockedAt(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.active) return false;
  return Math.abs(now.getTime() - Date.parse(entitlement.verifiedAt)) <= GRACE_DAYS * DAY_MS;
}
