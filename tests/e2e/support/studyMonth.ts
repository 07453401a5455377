import { expect, type Page } from '@playwright/test';

import { seededRandom } from '@/domain/random';

import { answerQuestion, choices, currentStem, goOn, startTodaysQuiz } from './quizFlow';

/** One answer, as the screen showed it. */
export interface Seen {
  day: number;
  section: string;
  /** With its right answer, since two questions on one list may share a stem. */
  stem: string;
  correct: boolean;
  flagged: boolean;
}

/** Day 0 is 1 March 2027, so that the month takes in the start of daylight saving in New York. */
export const dateOfDay = (day: number) => new Date(Date.UTC(2027, 2, 1 + day, 16));

export const DAYS_OFF = [8, 19];
export const SHORT_DAY = 13;
const FLAG_DAY = 21;

/** The app comes back to the foreground on that day, with no reload. */
export async function wakeOn(page: Page, day: number) {
  await page.clock.setSystemTime(dateOfDay(day));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByRole('img', { name: 'Today’s goal: 0 of 10 answers' })).toBeVisible();
}

/**
 * Takes today's quiz from Home on each of 30 days, but for two days off and one quiz left half done.
 * The learner mostly remembers what was shown, except in the first section that it meets.
 */
export async function studyForAMonth(page: Page, afterEachDay: (day: number, seen: Seen[]) => Promise<void>) {
  const random = seededRandom('a month');
  const remembered = new Map<string, { section: string; rightAnswer: string }>();
  const seen: Seen[] = [];

  async function answer(day: number) {
    const stem = await currentStem(page);
    const texts = (await choices(page).allInnerTexts()).map((text) => text.replace(/^\w\s+/, ''));
    const memory = remembered.get(stem);
    const recalls = random() < (memory?.section === seen[0]?.section ? 0.3 : 0.8);
    const place = memory ? texts.indexOf(memory.rightAnswer) : 0;
    const { correct, rightAnswer } = await answerQuestion(
      page,
      !memory || recalls ? place : (place + 1) % texts.length,
    );
    const section = (await page.getByRole('figure').innerText()).split(/\n| › /)[0]!;
    remembered.set(stem, { section, rightAnswer });
    seen.push({ day, section, stem: `${stem} ${rightAnswer}`, correct, flagged: false });
  }

  for (let day = 0; day < 30; day++) {
    await wakeOn(page, day);
    if (day === SHORT_DAY + 1) await page.getByRole('button', { name: 'Resume quiz' }).click();
    else if (!DAYS_OFF.includes(day)) await startTodaysQuiz(page);

    if (day === SHORT_DAY) {
      for (let given = 0; given < 4; given++) await answer(day).then(() => goOn(page));
      await page.getByRole('button', { name: 'Back', exact: true }).click();
    } else if (!DAYS_OFF.includes(day)) {
      do {
        await answer(day);
        if (day !== FLAG_DAY || seen.some(({ flagged }) => flagged)) continue;
        await page.getByRole('button', { name: 'Flag this question as wrong' }).click();
        await expect(page.getByRole('button', { name: 'Undo flag' })).toBeVisible();
        for (const each of seen) each.flagged = each.stem === seen.at(-1)!.stem;
      } while (await goOn(page));
      await page.getByRole('button', { name: 'Done' }).click();
    }
    await afterEachDay(day, seen);
  }
  return seen;
}
