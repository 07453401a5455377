import { expect, type Page } from '@playwright/test';

import type { AppDriver } from '@/tests/acceptance/driver';
import { answer, playScenario } from '@/tests/acceptance/steps';

/** Shows every screen in turn, on the sample, and calls `visit` on each. */
export async function tourScreens(page: Page, app: AppDriver, visit: (name: string) => Promise<void>) {
  async function stop(name: string, text: string | RegExp) {
    await app.see(text);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await visit(name);
  }
  async function open(path: string, name: string, text: string | RegExp) {
    await page.goto(path);
    await stop(name, text);
  }

  await open('/progress', 'progress-empty', /Answer questions to see progress/);
  await open('/', 'home-empty', 'Import your first protocol');
  await app.tap('Import your first protocol');
  await stop('import-guide', 'Choose PDF');
  await app.pick('Choose PDF', await app.samples.passwordPdf());
  await stop('import-refused', /Remove the password/);
  await page.goto('/import');
  await app.tap(/Try the sample protocol/);
  await stop('import-ready', 'It works offline from now on');
  await app.tap('Open protocol');
  await stop('protocol', 'Start Quiz');
  const protocol = new URL(page.url()).pathname;

  await app.tap('Protocol options');
  await stop('protocol-menu', 'Rename');
  await app.tap('Rename');
  await stop('rename', 'Save');
  await app.tap('Cancel');
  await app.tap(/^Chest Pain/);
  await stop('section', 'More questions');
  await app.tap('Edit section');
  await stop('section-edit', 'Leave out of study');
  await open(`${protocol}/report`, 'report', 'Import report');
  await page.goto(`${protocol}/search`);
  await page.getByRole('searchbox').fill('epinephrine');
  await stop('search', /^Anaphylaxis|^Allergic/);

  await page.goto(protocol);
  await app.tap(/^Select Chest Pain/, 'checkbox');
  await app.tap('Start Quiz');
  await app.tap('Lower Questions');
  await stop('quiz-setup', 'Start quiz');
  await app.tap('Start quiz');
  await stop('question', /^Question 1 of/);
  const { sourcePage } = await answer(app, 0, false);
  await stop('answered', 'Next question');
  await app.tap(`Source p. ${sourcePage}`);
  await app.seePdfPage(sourcePage);
  await stop('viewer', /^Page \d+ of 40/);
  await page.goBack();
  const [{ total }] = await app.query('SELECT total FROM quizSession');
  for (let position = 1; position < total; position++) {
    await app.tap('Next question');
    await answer(app, position, position % 2 === 0);
  }
  await app.tap('See results');
  await stop('results', /of \d+ correct/);

  await open('/', 'home', '0-day streak');
  await app.tap('Progress');
  await stop('progress', 'Weakest sections');
  const [{ sectionId }] = await app.query('SELECT sectionId FROM answer');
  await open(`/progress/${sectionId}`, 'section-progress', /^Source p\./);

  await page.goto(protocol);
  await app.tap('Start Scenario');
  await stop('scenario', /^Stage 1 of/i);
  await playScenario(app);
  await stop('debrief', 'Done');
  await open('/paywall?reason=scenario', 'paywall', 'Buy the unlock');
  await open('/settings', 'settings', 'Daily goal');
  await app.tap('Delete all data');
  await stop('delete-all', 'Delete everything');
  await open('/feedback', 'feedback', 'Send');
}
