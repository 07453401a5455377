import { samplePdf, SECOND_EDITION, secondEditionPdf } from '@/tests/support/samplePdfs';

import { expect, test } from './support/fixtures';
import { importPdf, pickFile, storedFiles } from './support/importFlow';

test('a newer edition takes the free place, shows what changed and asks it', async ({ page }) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const shown = (text: string | RegExp) => page.getByText(text).filter({ visible: true });
  const oldId = await importPdf(page, await samplePdf());
  await button('Protocol options').click();
  await button('Replace with a newer edition').click();
  await pickFile(page, await secondEditionPdf());
  await button('See what changed').click({ timeout: 120_000 });

  await expect(page.getByRole('group', { name: /Questions kept: \d{2,}/ })).toBeVisible();
  const { from, to } = SECOND_EDITION.doses[0]!;
  await expect(shown(to).first()).toBeVisible();
  await expect(shown(from).first()).toBeVisible();
  await button('Quiz me on what changed').click();
  await expect(page).toHaveURL(/\/quiz\//);

  const files = await storedFiles(page);
  expect(files).toHaveLength(1);
  await page.goto(`/protocol/${oldId}`);
  await expect(page).toHaveURL(`/protocol/${files[0]!.replace('.pdf', '')}`);
  await expect(button(SECOND_EDITION.added)).toBeVisible();
});
