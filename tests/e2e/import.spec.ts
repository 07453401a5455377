import type { Page } from '@playwright/test';

import { IMPORT_MESSAGES } from '@/domain/library/messages';
import { passwordPdf, pdfOfPages, samplePdf } from '@/tests/support/samplePdfs';

import { expect, test } from './support/fixtures';
import {
  beginImport,
  finishImport,
  importPdf,
  importSample,
  pickFile,
  storedFiles,
} from './support/importFlow';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const stage = (page: Page, name: RegExp) => page.getByRole('listitem', { name });

/** Questions are never answered, so the import waits in its last stage. */
const holdGeneration = (page: Page) => page.context().route('**/generate', () => undefined);

test('the level is asked once, and the sample leaves the free place open', async ({ page }) => {
  await page.goto('/import');
  await expect(shown(page, /study aid/)).toBeVisible();
  await page.getByRole('radio', { name: 'EMT', exact: true }).click();
  await importSample(page);
  await expect(shown(page, 'Fictional. Not for patient care')).toBeVisible();

  await page.goto('/import');
  await expect(button(page, /Open the sample protocol/)).toBeVisible();
  await expect(page.getByRole('radiogroup')).toHaveCount(0);
  await importPdf(page, await pdfOfPages(6));

  await beginImport(page, await pdfOfPages(5));
  await expect(page).toHaveURL(/paywall\?reason=protocols/);
  expect(await storedFiles(page)).toHaveLength(2);
});

test('bad files name their cause, and a duplicate opens the existing protocol', async ({ page }) => {
  const another = { button: 'Choose another file' };
  await beginImport(page, await passwordPdf());
  await expect(shown(page, 'Remove the password and try again.')).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);

  const pdf = await pdfOfPages(6);
  await pickFile(page, pdf.slice(0, 2000), another);
  await expect(shown(page, IMPORT_MESSAGES.truncated)).toBeVisible();
  await pickFile(page, pdf.slice(0, 2000), another);
  await expect(shown(page, 'This file failed before')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(shown(page, 'This file could not be read')).toBeVisible();

  await pickFile(page, pdf, another);
  const id = await finishImport(page);
  await beginImport(page, pdf, 'the same again.PDF');
  await button(page, 'Open existing protocol').click();
  await expect(page).toHaveURL(`/protocol/${id}`);
  expect(await storedFiles(page)).toHaveLength(2);
});

test('a long import can be cancelled, continued, killed, left and deleted', async ({ page }) => {
  await holdGeneration(page);
  await beginImport(page, await pdfOfPages(500));
  await expect(stage(page, /Reading pages, in progress\. [1-9]\d* of 500/)).toBeVisible({ timeout: 60_000 });
  await button(page, 'Cancel').click();
  await expect(shown(page, 'Saved as a Draft')).toBeVisible();
  await page.reload();
  const reading = stage(page, /Reading pages, paused\. [1-9]\d* of 500/);
  const [pagesAtCancel] = /\d+ of 500/.exec(await reading.innerText())!;

  await button(page, 'Continue').click();
  await expect(stage(page, /Reading pages/)).not.toContainText(pagesAtCancel, { timeout: 60_000 });
  await page.goto('/');
  await button(page, /Processing/).click();
  await expect(shown(page, /\d+ sections/)).toBeVisible({ timeout: 120_000 });

  await button(page, 'Protocol options').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, /Import your first protocol/)).toBeVisible({ timeout: 120_000 });
  expect(await storedFiles(page)).toEqual([]);
});

test('a lost connection leaves a Draft to read, and Continue finishes it', async ({ page, context }) => {
  await holdGeneration(page);
  await beginImport(page, await samplePdf());
  await expect(stage(page, /Generating, in progress/)).toBeVisible({ timeout: 60_000 });
  await context.setOffline(true);
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(shown(page, 'Generation needs a connection; study existing items.')).toBeVisible({
    timeout: 60_000,
  });
  await button(page, 'Open protocol').click();
  await expect(button(page, /^Chest Pain/)).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Continue').click();
  await finishImport(page);
  await expect(shown(page, /^Ready$/)).toBeVisible();
});

test('a full disk is named at the copy and after it, and loses nothing', async ({
  page,
  context,
  backend,
}) => {
  const browser = await context.newCDPSession(page);
  const origin = backend.url;
  const leaveRoom = async (bytes: number) => {
    const { usage } = await browser.send('Storage.getUsageAndQuota', { origin });
    await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + bytes });
  };
  const pdf = await pdfOfPages(120);
  await page.goto('/import');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await leaveRoom(1000);
  await pickFile(page, pdf);
  await expect(shown(page, IMPORT_MESSAGES['disk-full'])).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);

  await leaveRoom(pdf.length + 150_000);
  await pickFile(page, pdf, { button: 'Choose another file' });
  await expect(shown(page, 'Saved as a Draft')).toBeVisible({ timeout: 120_000 });
  await expect(shown(page, IMPORT_MESSAGES['disk-full'])).toBeVisible();
  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  await button(page, 'Continue').click();
  await expect(shown(page, 'Ready to study')).toBeVisible({ timeout: 120_000 });
});

test('skipped chunks are reported, and Retry writes them', async ({ page, context }) => {
  await context.route('**/generate', (route) => route.fulfill({ status: 500 }), { times: 2 });
  await importPdf(page, await pdfOfPages(6));
  await button(page, 'Import report').click();
  const skipped = page.getByRole('group', { name: 'Skipped while writing questions' });
  await skipped.getByRole('button', { name: 'Retry' }).click();
  await expect(shown(page, /questions? added/)).toBeVisible();
  await expect(skipped).toHaveCount(0);
});

test('a protocol is renamed, searched and read, and its sections are edited and chosen', async ({ page }) => {
  await importSample(page);
  await button(page, 'Protocol options').click();
  await button(page, 'Rename').click();
  await page.getByLabel('Name', { exact: true }).fill('x'.repeat(81));
  await button(page, 'Save').click();
  await expect(shown(page, 'Keep it to 80 characters.')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('<b>Station 4</b>');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '<b>Station 4</b>' })).toBeVisible();

  await page.getByRole('searchbox').fill('aspirin 243');
  await button(page, /Search the text for/).click();
  await button(page, /^Chest Pain/)
    .first()
    .click();
  await expect(shown(page, /aspirin 243 mg/i).first()).toBeInViewport();
  await button(page, 'Open p. 5').click();
  await expect(button(page, /^Page 5 of 40/)).toBeVisible();
  await page.goBack();

  await button(page, 'More questions').click();
  await expect(shown(page, /questions? added|No more questions/)).toBeVisible();
  await button(page, 'Edit section').click();
  await page.getByLabel('Title').fill('ACS');
  await page.getByRole('dialog').getByRole('radio', { name: 'Policy' }).click();
  await page.getByRole('switch', { name: 'Leave out of study' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'This section is left out of study.')).toBeVisible();

  await page.goBack();
  await page.goBack();
  await button(page, 'Clear search').click();
  await page.getByRole('radio', { name: 'Policy' }).click();
  await expect(button(page, /^ACS.*Left out of study/)).toBeVisible();
  await page.getByRole('radio', { name: 'Treatment' }).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').nth(1).click();
  await expect(shown(page, '2 selected')).toBeVisible();
  await button(page, 'Start Quiz').click();
  await expect(page).toHaveURL(/quiz\/setup.*sectionIds=\w+(,|%2C)\w+/);
});
