import { expect, type Page } from '@playwright/test';

export const choices = (page: Page) => page.getByRole('group', { name: 'Choices' }).getByRole('button');

export const currentStem = (page: Page) => page.getByRole('heading', { level: 2 }).innerText();

/** From Home. It ends on the first question. */
export async function startTodaysQuiz(page: Page) {
  await page.getByRole('button', { name: /^(Start today’s quiz|Keep studying)$/ }).click();
  await expect(page.getByRole('heading', { name: /^Question 1 of/ })).toBeVisible();
}

/** Taps the choice with this text, or at this place. Gives whether it was right, and the right answer. */
export async function answerQuestion(page: Page, choice: number | string = 0) {
  const rows = choices(page);
  await (
    typeof choice === 'number'
      ? rows.nth(choice)
      : rows.filter({ has: page.getByText(choice, { exact: true }) })
  ).click();
  const verdict = page.getByRole('alert', { name: /^(Correct|Incorrect)/ });
  const correct = (await verdict.innerText()).trim() === 'Correct';
  const right = page.getByRole('button', { name: /\. (Right answer|Your answer)$/ });
  const rightAnswer = (await right.getAttribute('aria-label'))!.replace(
    /^\w\. |\. (Right|Your) answer$/g,
    '',
  );
  return { correct, rightAnswer };
}

/** Moves on from an answered question. False when that led to Results. */
export async function goOn(page: Page) {
  const button = page.getByRole('button', { name: /^(Next question|See results)$/ });
  const more = (await button.innerText()).includes('Next');
  await button.click();
  await expect(
    more
      ? page.getByRole('button', { name: 'Choose an answer' })
      : page.getByRole('heading', { name: 'Results' }),
  ).toBeVisible();
  return more;
}

/** Answers every question left with its first choice, and ends on Results. Gives which were right. */
export async function finishQuiz(page: Page) {
  const results: boolean[] = [];
  do results.push((await answerQuestion(page)).correct);
  while (await goOn(page));
  return results;
}
