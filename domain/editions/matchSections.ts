import { folded, likeness, pairOff, type EditionSection, type SectionPair } from './edition';

/** Without its figures, since protocols are renumbered and dated. */
export const titleWords = (section: EditionSection): string =>
  (folded(section.extractedTitle).match(/[a-z]+/g) ?? []).join(' ');

const RENAMED_LIKENESS = 0.5;

const describe = (section: EditionSection) => ({
  section,
  title: titleWords(section),
  lines: new Set(section.passages.map((passage) => folded(passage.text))),
});
type Described = ReturnType<typeof describe>;

/** By title, with the text to tell namesakes apart; then by text alone, for those that were renamed. */
export function matchSections(before: EditionSection[], after: EditionSection[]): SectionPair[] {
  const [olds, news] = [before.map(describe), after.map(describe)];
  const byText = (a: Described, b: Described): number => likeness(a.lines, b.lines);
  const named = pairOff(olds, news, (a, b) => (a.title === b.title ? byText(a, b) : -1), 0);
  const taken = new Set(named.values());
  const renamed = pairOff(
    olds.filter((old) => !named.has(old)),
    news.filter((next) => !taken.has(next)),
    byText,
    RENAMED_LIKENESS,
  );
  return [...named, ...renamed].map(([a, b]) => ({ before: a.section, after: b.section }));
}
