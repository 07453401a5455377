import { expect, type Page } from '@playwright/test';

export type Pdf = Uint8Array | string;

/** Answers the system picker that a button opens, with bytes or a path. */
export async function pickFile(page: Page, pdf: Pdf, { button = 'Choose PDF', name = 'protocol.pdf' } = {}) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  const file =
    typeof pdf === 'string' ? pdf : { name, mimeType: 'application/pdf', buffer: Buffer.from(pdf) };
  await (await chooser).setFiles(file);
}

/** Opens the Import Guide and picks the file. It ends on Import Progress. */
export async function beginImport(page: Page, pdf: Pdf, name?: string) {
  await page.goto('/import');
  await pickFile(page, pdf, { name });
}

/** From Import Progress to Protocol Detail, once the background writing is over. Gives the protocol's id. */
export async function finishImport(page: Page, timeout = 120_000) {
  const ended = page.getByText(/It works offline from now on|Saved as a Draft/);
  await expect(ended).toBeVisible({ timeout });
  await page.getByRole('button', { name: 'Open protocol' }).click();
  await expect(page.getByRole('button', { name: 'Open PDF' })).toBeVisible();
  return new URL(page.url()).pathname.split('/')[2]!;
}

/** It ends on Protocol Detail, Ready or (with too few questions) a Draft. Gives the protocol's id. */
export async function importPdf(page: Page, pdf: Pdf) {
  await beginImport(page, pdf);
  return finishImport(page);
}

export async function importSample(page: Page) {
  await page.goto('/import');
  await page.getByRole('button', { name: /Try the sample protocol/ }).click();
  return finishImport(page);
}

/** The names of the PDFs in the browser's own storage. */
export function storedFiles(page: Page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('protocols', { create: true });
    const names: string[] = [];
    for await (const name of (folder as unknown as { keys(): AsyncIterable<string> }).keys())
      names.push(name);
    return names;
  });
}
