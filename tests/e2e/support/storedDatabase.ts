import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { openNodeDriver } from '@/services/database/nodeDriver';

/** The app's database file. expo-sqlite keeps it under a random name, after a header that holds its path. */
export async function databaseBytes(page: Page) {
  const base64 = await page.evaluate(async () => {
    const HEADER_BYTES = 4096;
    const root = await navigator.storage.getDirectory();
    for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
      const file = await handle.getFile();
      if (!/\.db\0/.test(await file.slice(0, 512).text())) continue;
      return btoa(
        Array.from(await file.slice(HEADER_BYTES).bytes(), (byte) => String.fromCharCode(byte)).join(''),
      );
    }
  });
  return Buffer.from(base64!, 'base64');
}

export async function queryStored(page: Page, sql: string) {
  const folder = mkdtempSync(join(tmpdir(), 'stored-'));
  writeFileSync(join(folder, 'copy.db'), await databaseBytes(page));
  const copy = openNodeDriver(join(folder, 'copy.db'));
  try {
    return await copy.all<Record<string, any>>(sql, []);
  } finally {
    await copy.close();
    rmSync(folder, { recursive: true });
  }
}
