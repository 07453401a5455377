// The figures that Progress should show, counted from what the screens showed and with none of the app's code.
import { fsrs, Rating, type FSRSState } from 'ts-fsrs';

import type { Seen } from './studyMonth';

export interface StockedSection {
  title: string;
  category: string;
  /** As written, before any was flagged. */
  questions: number;
}

const memory = fsrs({ request_retention: 0.8, maximum_interval: 180, enable_short_term: false });

export const rightOf = (answers: Seen[]) => answers.filter(({ correct }) => correct).length;
export const percent = (answers: Seen[]) => Math.round((100 * rightOf(answers)) / answers.length);
export const tallyText = (answers: Seen[]) =>
  `${percent(answers)}% · ${rightOf(answers)} of ${answers.length}`;

function replay(answers: Seen[]) {
  let [state, last, due, known] = [null as FSRSState | null, -1, 0, false];
  for (const { day, correct } of answers) {
    if (day === last) continue;
    state = memory.next_state(state, state ? day - last : 0, correct ? Rating.Good : Rating.Again);
    due = day + (correct ? memory.next_interval(state.stability, 0) : 1);
    [last, known] = [day, correct && state.stability >= 7];
  }
  return { due, known };
}

export function countOver(sections: StockedSection[], seen: Seen[]) {
  const given = seen.filter(({ section }) => sections.some(({ title }) => title === section));
  const answers = given.filter(({ flagged }) => !flagged);
  const stemsOf = (among: Seen[]) => [...new Set(among.map(({ stem }) => stem))];
  const cards = stemsOf(answers).map((stem) => replay(answers.filter((answer) => answer.stem === stem)));
  const written = sections.reduce((sum, section) => sum + section.questions, 0);
  const questions = written - (stemsOf(given).length - cards.length);
  const known = cards.filter((card) => card.known).length;
  return {
    answers,
    recent: answers.slice(-20),
    dues: cards.map(({ due }) => due),
    questions,
    known,
    learning: cards.length - known,
    unseen: questions - cards.length,
  };
}

export function streakOn(today: number, seen: Seen[]) {
  const reached = (day: number) => seen.filter((answer) => answer.day === day).length >= 10;
  const runTo = (day: number): number => (reached(day) ? 1 + runTo(day - 1) : 0);
  return { current: runTo(today) || runTo(today - 1), best: Math.max(...seen.map(({ day }) => runTo(day))) };
}
