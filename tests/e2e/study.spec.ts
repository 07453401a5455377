import type { Locator, Page } from '@playwright/test';

import { CATEGORIES } from '@/domain/protocol/model';
import { planSample } from '@/scripts/sample/plan';

import { expect, test } from './support/fixtures';
import { importSample } from './support/importFlow';
import { countOver, percent, rightOf, streakOn, tallyText, type StockedSection } from './support/studyCount';
import { dateOfDay, studyForAMonth, type Seen } from './support/studyMonth';

const TODAY = 29;

test.use({ timezoneId: 'America/New_York' });

const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });
const linesOf = async (rows: Locator) => (await rows.allInnerTexts()).map((text) => text.split('\n'));
const labelsOf = (rows: Locator) =>
  rows.evaluateAll((all) => all.map((row) => row.getAttribute('aria-label')));
const dayName = (day: number, format: Intl.DateTimeFormatOptions) =>
  dateOfDay(day).toLocaleDateString('en-US', { ...format, timeZone: 'UTC' });

/** From Protocol Detail, which counts the stored questions themselves. */
async function readSections(page: Page): Promise<StockedSection[]> {
  const phone = page.viewportSize()!;
  await page.setViewportSize({ ...phone, height: 5000 });
  const rows = page.getByRole('button', { name: /\bpp?\. \d+/ });
  await expect(rows).toHaveCount(planSample().length);
  const sections = (await linesOf(rows)).map(([title = '', detail = '']) => ({
    title,
    category: planSample().find(({ startPage }) => startPage === Number(/\d+/.exec(detail)))!.category,
    questions: Number(/(\d+) question/.exec(detail)?.[1] ?? 0),
  }));
  await page.setViewportSize(phone);
  return sections;
}

async function checkTotals(page: Page, sections: StockedSection[], seen: Seen[]) {
  const all = countOver(sections, seen);
  const { current, best } = streakOn(TODAY, seen);
  expect(await labelsOf(page.getByRole('group', { name: /^(Accuracy|Streak) · / }))).toEqual([
    `Accuracy · ${rightOf(all.answers)} of ${all.answers.length}: ${percent(all.answers)}%`,
    `Streak · best ${best}: ${current} days`,
  ]);
  const stocked = sections.filter((section) => countOver([section], seen).questions > 0).length;
  await expect(region(page, 'What you know')).toContainText(
    `${all.questions} questions from ${stocked} of ${sections.length} sections${all.known} known${all.learning} learning${all.unseen} unseen`,
  );
  for (const category of CATEGORIES) {
    const { answers, questions, known, learning, unseen } = countOver(
      sections.filter((s) => s.category === category),
      seen,
    );
    expect(await linesOf(page.getByRole('group', { name: category, exact: true }))).toEqual([
      [
        category,
        answers.length > 0 ? tallyText(answers) : 'Not started',
        questions > 0 ? `${known} known · ${learning} learning · ${unseen} unseen` : 'No questions yet',
      ],
    ]);
  }
  const week = region(page, 'Due this week');
  await expect(week).toContainText(
    `Due this week${all.dues.filter((due) => due < TODAY + 7).length} question`,
  );
  expect(await labelsOf(week.getByRole('img'))).toEqual(
    [0, 1, 2, 3, 4, 5, 6].map((ahead) => {
      const due = all.dues.filter((day) => Math.max(day, TODAY) === TODAY + ahead).length;
      return `${ahead ? dayName(TODAY + ahead, { weekday: 'long' }) : 'Today'}: ${due} due`;
    }),
  );
}

async function checkDays(page: Page, seen: Seen[]) {
  const scored = seen.filter(({ flagged }) => !flagged);
  const studied = [...new Set(seen.map(({ day }) => day))];
  const chart = region(page, 'Last 30 days');
  await expect(chart).toContainText(
    `${seen.length} answers on ${studied.length} days · ${percent(scored)}% right`,
  );
  await expect(chart).toContainText(
    `${rightOf(scored)} right${scored.length - rightOf(scored)} wrong${seen.length - scored.length} flagged`,
  );
  const bars = studied.map((day) => {
    const answers = scored.filter((answer) => answer.day === day);
    return `${dayName(day, { month: 'short', day: 'numeric' })}: ${rightOf(answers)} right, ${answers.length - rightOf(answers)} wrong`;
  });
  await expect(chart.getByRole('img')).toHaveAccessibleName(['Answers by day', ...bars].join('. '));

  const { current, best } = streakOn(TODAY, seen);
  const calendar = region(page, 'Streak history');
  await expect(calendar).toContainText(`Now ${current} days · best ${best} days`);
  expect(await labelsOf(calendar.getByRole('img', { name: /^March/ }))).toEqual(
    Array.from({ length: 31 }, (_, day) => {
      const given = seen.filter((answer) => answer.day === day).length;
      return `March ${day + 1}: ${given} answers${given >= 10 ? ', goal reached' : ''}`;
    }),
  );
}

function expectedRow(section: StockedSection, seen: Seen[]) {
  const { recent, questions, unseen, known } = countOver([section], seen);
  const half = recent.length >> 1;
  const gain = half < 5 ? 0 : rightOf(recent.slice(-half)) - rightOf(recent.slice(-2 * half, -half));
  const state =
    recent.length === 0
      ? [questions > 0 ? 'Not started' : 'No questions yet']
      : recent.length < 5
        ? ['Not enough data', `${rightOf(recent)} of ${recent.length} right · 5 answers needed`]
        : [percent(recent) < 70 ? 'Weak' : known === questions ? 'Strong' : 'On track', tallyText(recent)];
  return [
    section.title,
    ...state,
    ...(Math.abs(gain) > 1 ? [gain > 0 ? 'Improving' : 'Slipping'] : []),
    ...(questions > 0
      ? [`${questions - unseen} of ${questions} seen${recent.length ? ` · ${known} known` : ''}`]
      : []),
  ];
}

async function checkSections(page: Page, sections: StockedSection[], seen: Seen[]) {
  const list = region(page, 'Accuracy by section');
  await list.getByRole('button', { name: `Show more sections (${sections.length - 10})` }).click();
  await expect(list.getByRole('button')).toHaveCount(sections.length);
  expect((await linesOf(list.getByRole('button'))).sort()).toEqual(
    sections.map((s) => expectedRow(s, seen)).sort(),
  );

  const lowest = sections
    .map((section) => countOver([section], seen).recent)
    .filter((recent) => recent.length >= 5 && percent(recent) < 100)
    .map(percent)
    .sort((a, b) => a - b);
  const rows = region(page, 'Weakest sections').getByRole('button', { name: /% · / });
  const weakest = await linesOf(rows);
  expect(weakest.map((lines) => parseInt(lines[2]!))).toEqual(lowest.slice(0, 5));
  const sectionOf = (lines: string[]) => sections.find(({ title }) => title === lines[0])!;
  for (const lines of weakest) expect(lines).toEqual(expectedRow(sectionOf(lines), seen).slice(0, -1));

  await rows.first().click();
  const { answers } = countOver([sectionOf(weakest[0]!)], seen);
  await expect(page.getByText(`All time: ${tallyText(answers)}`)).toBeVisible();
  const missed = [...new Set(answers.filter(({ correct }) => !correct).map(({ stem }) => stem))].map(
    (stem) => {
      const tries = answers.filter((answer) => answer.stem === stem);
      return `Missed ${tries.length - rightOf(tries)} of ${tries.length} time${tries.length > 1 ? 's' : ''}`;
    },
  );
  expect((await page.getByText(/^Missed \d+ of/).allInnerTexts()).sort()).toEqual(missed.sort());
}

test('after 30 days of study with no connection, every figure on Progress equals an independent count', async ({
  page,
  context,
}) => {
  test.slow();
  await page.clock.install({ time: dateOfDay(-1) });
  await importSample(page);
  const sections = await readSections(page);
  await page.goto('/');
  await page.getByRole('button', { name: 'Progress' }).click();
  await expect(page.getByText('Answer questions to see progress.')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await context.setOffline(true);

  const seen = await studyForAMonth(page, async (day, soFar) => {
    const streak = soFar.length > 0 ? streakOn(day, soFar).current : 0;
    await expect(page.getByText(`${streak}-day streak`, { exact: true })).toBeVisible();
  });

  await page.getByRole('button', { name: 'Progress' }).click();
  await expect(region(page, 'Accuracy by section').getByRole('button')).toHaveCount(11);
  await checkTotals(page, sections, seen);
  await checkDays(page, seen);
  await checkSections(page, sections, seen);
  await page.getByRole('button', { name: 'Practice', exact: true }).click();
  await expect(page.getByRole('heading', { name: /^Question 1 of/ })).toBeVisible();
});
