import { secondEditionPdf } from '@/tests/support/samplePdfs';

import { expect, test } from './support/fixtures';
import { importPdf, importSample } from './support/importFlow';
import { answerQuestion, goOn, startTodaysQuiz } from './support/quizFlow';

test('Progress shows one protocol or all, and a goal lowered to what was answered counts the day', async ({
  page,
}) => {
  await importSample(page);
  await page.goto('/');
  await startTodaysQuiz(page);
  for (let given = 0; given < 5; given++) await answerQuestion(page).then(() => goOn(page));
  await importPdf(page, await secondEditionPdf());

  await page.goto('/');
  await expect(page.getByText('0-day streak')).toBeVisible();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Lower Daily goal' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('1-day streak')).toBeVisible();

  await page.getByRole('button', { name: 'Progress' }).click();
  const accuracy = page.getByRole('group', { name: /^Accuracy · \d of 5/ });
  await expect(accuracy).toBeVisible();
  const choose = async (place: number) => {
    await page.getByRole('button', { name: 'Choose a protocol' }).click();
    await page.getByRole('dialog').getByRole('button').nth(place).click();
  };
  await choose(1);
  await expect(page.getByText('Answer questions to see progress.')).toBeVisible();
  await choose(2);
  await expect(accuracy).toBeVisible();
});
