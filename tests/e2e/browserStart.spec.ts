import { expect, test } from './support/fixtures';
import { importSample } from './support/importFlow';
import { answerQuestion, startTodaysQuiz } from './support/quizFlow';

test('once opened, the app starts, quizzes and shows its PDF with the server gone', async ({
  page,
  context,
  backend,
}) => {
  await importSample(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await backend.stop();
  await context.setOffline(true);
  await page.goto('/');
  await startTodaysQuiz(page);
  await answerQuestion(page);
  await page.getByRole('button', { name: /^Source p\./ }).click();
  await expect(page.getByRole('img', { name: /^PDF page/ }).first()).not.toHaveAttribute('aria-busy', 'true');
});

test('a second tab says so, and carries on when the first closes', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByText('0-day streak')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByText('0-day streak')).toBeVisible();
});

test('the app asks for persistent storage, under a content security policy', async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  const response = await page.goto('/');
  expect(response!.headers()['content-security-policy']).toContain("default-src 'self'");
  await page.waitForFunction(() => window.askedToPersist);
});

test('a failed start shows a message, and Try again recovers', async ({ page }) => {
  await page.addInitScript(() => {
    if (sessionStorage.failedOnce) return;
    sessionStorage.failedOnce = true;
    navigator.locks.request = () => {
      throw new Error('Storage is switched off.');
    };
  });
  await page.goto('/');
  await expect(page.getByText('Storage is switched off.')).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('0-day streak')).toBeVisible();
});

test('an unknown address leads back to Home', async ({ page }) => {
  await page.goto('/no/such/screen');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByText('0-day streak')).toBeVisible();
});
