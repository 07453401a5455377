import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { storageKeys } from '@/constants/storageKeys';
import { billing } from '@/services/billing';
import { createLocalBilling } from '@/services/billingLocal';
import { setDatabase } from '@/stores/database';
import {
  buyUnlock,
  isUnlocked,
  loadEntitlement,
  restoreUnlock,
  verifyEntitlement,
} from '@/stores/entitlement';
import { asyncStorageModule, network, networkModule, stored } from '@/tests/support/appStandIns';
import { openTestDatabase } from '@/tests/support/database';

const standIns = vi.hoisted(() => () => import('@/tests/support/appStandIns'));
vi.mock('@react-native-async-storage/async-storage', async () => (await standIns()).asyncStorageModule);
vi.mock('@/services/network', async () => (await standIns()).networkModule);
vi.mock('react-native', async () => (await standIns()).reactNativeModule);

const DAY_MS = 86_400_000;

async function install() {
  setDatabase(await openTestDatabase());
  await loadEntitlement();
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  stored.clear();
  network.online = true;
  await install();
});
afterEach(() => vi.useRealTimers());

describe('the entitlement', () => {
  it('is active once bought', async () => {
    await verifyEntitlement();
    expect(isUnlocked()).toBe(false);
    await buyUnlock();
    expect(isUnlocked()).toBe(true);
  });

  it('outlasts a slow answer to a check that began before the purchase', async () => {
    let answer!: (owned: string[]) => void;
    vi.spyOn(billing, 'getActiveEntitlements').mockReturnValueOnce(
      new Promise((resolve) => (answer = resolve)),
    );
    const check = verifyEntitlement();
    await buyUnlock();
    answer([]);
    await check;
    await loadEntitlement();
    expect(isUnlocked()).toBe(true);
  });

  it('stands for 7 days offline, lapses, and returns when it is verified', async () => {
    await buyUnlock();
    const verifiedAt = Date.now();
    network.online = false;
    vi.setSystemTime(verifiedAt + 7 * DAY_MS);
    await loadEntitlement();
    await expect(verifyEntitlement()).rejects.toThrow('needs a connection');
    expect(isUnlocked()).toBe(true);
    vi.setSystemTime(verifiedAt + 7 * DAY_MS + 1);
    expect(isUnlocked()).toBe(false);
    network.online = true;
    await verifyEntitlement();
    expect(isUnlocked()).toBe(true);
  });

  it('gains nothing from a clock set far back', async () => {
    await buyUnlock();
    vi.setSystemTime(Date.now() - 30 * DAY_MS);
    expect(isUnlocked()).toBe(false);
  });

  it('ends at once when the store no longer lists it', async () => {
    await buyUnlock();
    stored.delete(storageKeys.storeAccount);
    await verifyEntitlement();
    expect(isUnlocked()).toBe(false);
  });

  it('is restored after a reinstall', async () => {
    await buyUnlock();
    stored.delete(storageKeys.storeReceipt);
    await install();
    await verifyEntitlement();
    expect(isUnlocked()).toBe(false);
    await restoreUnlock();
    expect(isUnlocked()).toBe(true);
  });

  it('says so when there is nothing to restore', async () => {
    await expect(restoreUnlock()).rejects.toThrow('No earlier purchase');
  });
});

describe('local billing', () => {
  it('can be configured as active', async () => {
    const billing = createLocalBilling({
      mode: 'active',
      storage: asyncStorageModule.default,
      ...networkModule,
    });
    expect(await billing.getActiveEntitlements()).toHaveLength(1);
  });

  it.each([
    ['a phone release build', '', false],
    ['one that is configured to', 'inactive', true],
  ])('in %s, sells the unlock: %s %s', async (_, setting, sells) => {
    vi.resetModules();
    vi.doMock('react-native', () => ({ Platform: { OS: 'ios' } }));
    vi.stubGlobal('__DEV__', false);
    vi.stubEnv('EXPO_PUBLIC_BILLING', setting);
    const { billing } = await import('@/services/billing');
    const [purchase] = await Promise.allSettled([billing.buy('full_unlock')]);
    expect(purchase.status).toBe(sells ? 'fulfilled' : 'rejected');
  });
});
