import type { Page } from '@playwright/test';

import { pdfOfPages } from '@/tests/support/samplePdfs';

import { expect, test } from './support/fixtures';
import { importPdf } from './support/importFlow';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const firstChoice = (page: Page) => button(page, /^A\. /);

test('a stored scenario plays offline, survives a restart, and ends in a debrief', async ({
  page,
  context,
}) => {
  await importPdf(page, await pdfOfPages(6));
  const protocolUrl = page.url();
  await context.setOffline(true);
  await button(page, 'Start Scenario').click();
  await expect(page.getByText('Dispatch', { exact: true })).toBeVisible();
  const stages = Number((await page.getByText(/^Stage 1 of/).textContent())!.split(' ').pop());
  await firstChoice(page).click();
  await expect(button(page, /^Source p\. \d+/)).toBeVisible();

  await context.setOffline(false);
  await page.goto(protocolUrl);
  await button(page, 'Start Scenario').click();
  await expect(page.getByText('You have used today’s free scenario')).toBeVisible();
  await button(page, /Finish the scenario you started/).click();
  for (let stage = 2; stage <= stages; stage++) {
    await expect(page.getByText(`Stage ${stage} of ${stages}`)).toBeVisible();
    await firstChoice(page).click();
    await button(page, stage < stages ? 'Next stage' : 'See debrief').click();
  }

  const score = await page.getByRole('heading', { name: /^Score/ }).textContent();
  const correct = await page.getByText(/^Stage \d: correct/).count();
  expect(score).toBe(`Score: ${Math.round((100 * correct) / stages)}%`);
  await expect(button(page, /^Source p\./)).toHaveCount(stages);
  await button(page, 'Done').click();
  await expect(button(page, 'Start Scenario')).toBeVisible();
});

test('a start that finds no scenario says why, and leaves the free one unused', async ({ page, context }) => {
  await context.route('**/generate', (route) =>
    route.request().postDataJSON().kind === 'scenario' ? route.fulfill({ json: [] }) : route.continue(),
  );
  await importPdf(page, await pdfOfPages(6));
  await context.setOffline(true);
  await button(page, 'Start Scenario').click();
  await expect(page.getByText('Generation needs a connection; study existing items.').last()).toBeVisible();

  await context.unrouteAll();
  await context.setOffline(false);
  await button(page, 'Try again').click();
  await expect(page.getByText(/^Stage 1 of/)).toBeVisible();
});
