import { expect, test } from './support/fixtures';
import { importSample } from './support/importFlow';
import { answerQuestion, choices, currentStem, finishQuiz, goOn, startTodaysQuiz } from './support/quizFlow';

test('a quiz survives double taps, a reload, a visit to the source and leaving', async ({ page }) => {
  await importSample(page);
  await page.goto('/');
  await page.getByRole('button', { name: 'Start today’s quiz' }).dblclick();
  await expect(page.getByRole('heading', { name: 'Question 1 of 10' })).toBeVisible();
  await expect(page.getByRole('main').getByText('Fictional. Not for patient care')).toBeVisible();

  await choices(page).evaluateAll((rows: HTMLElement[]) =>
    [0, 0, 1].forEach((place) => rows[place]!.click()),
  );
  await expect(choices(page).first()).toHaveAccessibleName(/Your answer/);
  await expect(page.getByText('Built from the page, without AI')).toBeVisible();
  const shown = await choices(page).allInnerTexts();

  await page.reload();
  await expect(choices(page)).toHaveText(shown, { useInnerText: true });
  await page.getByRole('button', { name: /^Source p\. \d+$/ }).click();
  await expect(page).toHaveURL(/viewer/);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Next question' }).dblclick();
  await expect(page.getByRole('heading', { name: 'Question 2 of 10' })).toBeVisible();
  const second = await currentStem(page);

  await page.goto('/');
  await expect(page.getByRole('img', { name: 'Today’s goal: 1 of 10 answers' })).toBeVisible();
  await page.getByRole('button', { name: 'Resume quiz' }).click();
  await expect(page.getByRole('heading', { name: second })).toBeVisible();
  expect(await finishQuiz(page)).toHaveLength(9);
  await page.reload();
  await expect(page.getByRole('img', { name: 'Today’s goal: 10 of 10 answers' })).toBeVisible();
  await expect(page.getByText('1-day streak')).toBeVisible();
});

test('Results lists each miss, a flag takes it out of Retry missed, and undoing puts it back', async ({
  page,
}) => {
  await importSample(page);
  await page.goto('/');
  await startTodaysQuiz(page);
  const missed = new Map<string, string>();
  do {
    const stem = await currentStem(page);
    const { correct, rightAnswer } = await answerQuestion(page);
    if (!correct) missed.set(stem, rightAnswer);
  } while (await goOn(page));

  await expect(page.getByRole('heading', { name: `${10 - missed.size} of 10 correct` })).toBeVisible();
  await expect(page.getByText(/^Right answer: /)).toHaveText(
    [...missed.values()].map((text) => `Right answer: ${text}`),
  );
  const flag = page.getByRole('button', { name: 'Flag this question as wrong' });
  const undo = page.getByRole('button', { name: 'Undo flag' });
  for (const left of [1, 2]) {
    await flag.first().click();
    await expect(undo).toHaveCount(left);
  }
  await undo.last().click();
  await expect(undo).toHaveCount(1);

  await page.getByRole('button', { name: 'Retry missed' }).click();
  await expect(page.getByRole('heading', { name: `Question 1 of ${missed.size - 1}` })).toBeVisible();
  do {
    const stem = await currentStem(page);
    expect(stem).not.toBe([...missed.keys()][0]);
    expect((await answerQuestion(page, missed.get(stem))).correct).toBe(true);
  } while (await goOn(page));
  await expect(page.getByRole('img', { name: 'Score: 100%' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('Quiz Setup counts what matches, and offers a way forward when nothing does', async ({ page }) => {
  await page.goto(`/quiz/setup?protocolId=${await importSample(page)}`);
  const matches = page.getByText(/questions? match/);
  const all = await matches.innerText();
  await page.getByRole('checkbox', { name: 'Medication', exact: true }).click();
  await expect(matches).not.toHaveText(all);
  await page.getByRole('switch', { name: 'Weak areas only' }).click();
  await expect(matches).toHaveText('No questions match');
  await expect(page.getByRole('button', { name: 'Start quiz' })).toBeDisabled();

  await page.getByRole('button', { name: 'Use all sections' }).click();
  await expect(matches).toHaveText(all);
  await page.getByRole('button', { name: 'Lower Questions' }).click();
  await page.getByRole('button', { name: 'Start quiz' }).click();
  await expect(page.getByRole('heading', { name: 'Question 1 of 5' })).toBeVisible();
});
