import { expect, type Page } from '@playwright/test';

import { storageKeys } from '@/constants/storageKeys';
import type { AppDriver } from '@/tests/acceptance/driver';
import { storedBy, type Backend } from '@/tests/support/backendProcess';
import * as samples from '@/tests/support/samplePdfs';

import { pickFile, storedFiles } from './importFlow';
import { queryStored } from './storedDatabase';

/** Long enough for a whole import on a slow machine. */
const PATIENT = { timeout: 90_000 };
const SHOWN = { visible: true };

export function browserDriver(page: Page, backend: Backend): AppDriver {
  return {
    samples,
    async launch() {
      await page.goto('/');
      await page.getByRole('heading', { name: 'Today' }).waitFor();
    },
    async uninstall() {
      const bought = await page.evaluate((key) => localStorage.getItem(key), storageKeys.storeAccount);
      await page.goto('about:blank');
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Storage.clearDataForOrigin', { origin: backend.url, storageTypes: 'all' });
      await page.goto('/health');
      await page.evaluate(
        ([key, value]) => localStorage.setItem(key, value),
        [storageKeys.storeAccount, bought!],
      );
    },
    tap: (name, role = 'button') => page.getByRole(role, { name, exact: true }).click(),
    type: (name, text) => page.getByRole('textbox', { name }).fill(text),
    see: async (text) =>
      (await page.getByText(text, { exact: true }).filter(SHOWN).first().textContent(PATIENT))!,
    seeLabel: async (label) =>
      (await page
        .getByLabel(label, { exact: true })
        .filter(SHOWN)
        .first()
        .getAttribute('aria-label', PATIENT))!,
    pick: (button, pdf) => pickFile(page, pdf, { button }),
    async seePdfPage(number) {
      const drawn = page.getByRole('img', { name: `PDF page ${number}`, exact: true });
      await expect(drawn).toBeInViewport();
      await expect(drawn).not.toHaveAttribute('aria-busy', 'true');
    },
    async setOnline(online) {
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await page.context().setOffline(!online);
    },
    setClock: (now) => page.clock.setSystemTime(now),
    async query(sql) {
      let rows;
      // A copy made in the middle of a write cannot be read, so it is made again.
      await expect(async () => (rows = await queryStored(page, sql))).toPass({ timeout: 10_000 });
      return rows!;
    },
    countStoredPdfs: async () => (await storedFiles(page)).length,
    receivedFeedback: () => storedBy(backend),
  };
}
