import { levelsNamed, populationNamed } from '@/domain/facts/audience';
import { findReadings, isBound, rangeOf, type Measure, type Reading } from '@/domain/facts/bounds';
import { findForms, namesIn } from '@/domain/facts/drugs';
import type { SectionFacts } from '@/domain/facts/readSection';
import { findRoutes, type Route } from '@/domain/facts/routes';
import { protocolName } from '@/domain/facts/title';
import { escaped, plain, sentencesOf, squeezed } from '@/domain/facts/words';
import type { PageLevel } from '@/domain/protocol/level';
import type { Population } from '@/domain/protocol/passage';

export const BLANK = /_{3,}/;
const OLDEST_CHILD = 12;
const YOUNGEST_ADULT = 18;

/** What a stem says, read from its wording alone. */
export interface Stem {
  text: string;
  /** Without the protocol's title and any quoted line with a blank. */
  story: string;
  /** The part that asks or asserts. */
  ask: string;
  /** The quoted line, if the stem is one with a blank. */
  cloze: string | null;
  /** Null when it names both, or an age that could be either. */
  population: Population | null;
  levels: PageLevel[];
  drugs: string[];
  routes: Route[];
  forms: string[];
  readings: readonly Reading[];
}

function populationOf(story: string, titled: string, readings: readonly Reading[]): Population | null {
  const person = /\b(?:boy|girl|baby)\b/i.test(story) ? `${story} child` : story;
  const named = populationNamed(person) === 'any' ? populationNamed(titled) : populationNamed(person);
  const age = readings.find((reading) => reading.measure === 'age' && !isBound(reading));
  if (!age) return named === 'both' ? (populationNamed(person) === 'both' ? null : 'any') : named;
  const [years] = rangeOf(age);
  if (years <= OLDEST_CHILD) return populationNamed(person) === 'adult' ? null : 'pediatric';
  return years >= YOUNGEST_ADULT && populationNamed(person) !== 'pediatric' ? 'adult' : null;
}

function askOf(story: string): string {
  const last = story.slice(sentencesOf(story).at(-1)?.start ?? 0);
  const opener =
    /^(?:if|when|unless|after|once|while|until|as|prior|before|during|upon|for|in|under|with|only)\b/i;
  if (!opener.test(last)) return last;
  const question = /, ((?:(?:by|over|at|below|above|in|for|to) )?(?:what|which|how)\b.*)/i.exec(last)?.[1];
  return question ?? last.slice(last.lastIndexOf(', ') + 1).trim();
}

export function readStem(raw: string, { context, findDrugs }: SectionFacts): Stem {
  const text = squeezed(plain(raw).replace(/^true or false[:?.]? ?/i, ''));
  const cloze = BLANK.test(text) ? (/"(.*_{3,}.*)"/.exec(text)?.[1] ?? null) : null;
  const titled = cloze ? text.replace(`"${cloze}"`, '') : text;
  const title = escaped(squeezed(plain(protocolName(context.title))));
  const story = squeezed(titled.replace(new RegExp(`${title}(?= (?:protocol|procedure|policy))`, 'i'), ''));
  // "Not under 13 kg" gives no figure for the patient.
  const readings = findReadings(story).filter(
    ({ quantity }) => !/\bnot\b[^,.;]{0,16}$/i.test(story.slice(0, quantity.start).replace(/\band\b/g, ',')),
  );
  const ask = askOf(story);
  return {
    text,
    story,
    ask,
    cloze,
    readings,
    population: populationOf(story, titled, readings),
    levels: levelsNamed(story),
    drugs: namesIn(findDrugs(story)),
    routes: findRoutes(ask),
    forms: findForms(story),
  };
}

/** The patient's own value, as against a limit. */
export function valueOf(stem: Stem, measure: Measure): Reading | undefined {
  return stem.readings.find((reading) => reading.measure === measure && !isBound(reading));
}
