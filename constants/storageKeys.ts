export const storageKeys = {
  preferences: 'study.preferences',
  /** The local `Billing`'s records. They stand for the store's, so deleting all data leaves them. */
  storeAccount: 'store.account',
  storeReceipt: 'store.receipt',
} as const;
