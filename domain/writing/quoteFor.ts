import type { Statement } from '@/domain/facts/fact';
import type { SectionFacts } from '@/domain/facts/readSection';

const WHOLE_PASSAGE = 240;
const READABLE = 20;
const MOST_PASSAGES = 7;

/** A verbatim run of the page that holds a fact, with its order, and with `also` (a cap) where the run can reach it. */
export function quoteFor(fact: Statement, section: SectionFacts, also?: Statement): string {
  const { passages } = section.context;
  const { passage } = fact;
  const reaches = (ordinal: number): boolean => {
    const [from, to] = [Math.min(ordinal, passage.ordinal), Math.max(ordinal, passage.ordinal)];
    const run = passages.filter(
      (other) => other.ordinal >= from && other.ordinal <= to && other.page === passage.page,
    );
    return run.length === to - from + 1 && run.length <= MOST_PASSAGES;
  };
  const parts = [fact, fact.order, also]
    .filter((part): part is Statement => !!part && reaches(part.passage.ordinal))
    .sort((a, b) => a.passage.ordinal - b.passage.ordinal || a.sentence.start - b.sentence.start);
  const [first = fact, last = fact] = [parts[0], parts.at(-1)];
  const above = passages.find(({ ordinal }) => ordinal === first.passage.ordinal - 1);
  const headsIt =
    above &&
    (above.ordinal === first.passage.parent ||
      first.passage.headings.some((heading) => above.text.startsWith(heading)));
  const isShort = parts.every((part) => part.passage.text.length < READABLE);
  // A short line is quoted with its heading. A single word of a list needs the line before it to be found at all.
  const needsLead =
    isShort &&
    (headsIt ||
      (!!fact.list &&
        fact.passage.text.length < 10 &&
        String(above?.headings) === String(fact.passage.headings)));
  const leadIn = [fact.follows, needsLead ? above : undefined].find(
    (lead) => lead && reaches(lead.ordinal),
  )?.ordinal;
  return passages
    .filter(({ ordinal }) => ordinal >= (leadIn ?? first.passage.ordinal) && ordinal <= last.passage.ordinal)
    .map((part) => {
      if (part.text.length <= WHOLE_PASSAGE) return part.text;
      const start = part === first.passage && leadIn === undefined ? first.sentence.start : 0;
      return part.text.slice(start, part === last.passage ? last.sentence.end : undefined);
    })
    .join('\n')
    .trim();
}
