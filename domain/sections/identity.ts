import { squeezed } from '@/domain/facts/words';
import type { Line, PageLayout } from '@/domain/layout/pageLayout';
import { MAX_NAME_LENGTH } from '@/domain/protocol/model';
import type { AssembledProtocol } from '@/domain/reading/assembled';

import type { Stretch } from './findSections';
import { bareTitle, readableCase } from './titleText';
import { CONTENTS_TITLE, INNER_HEADING, ORGANISATION, PAPERWORK, STATE } from './vocabulary';

type Identity = Pick<AssembledProtocol, 'suggestedName' | 'suggestedAgency'>;

const PAGES_READ = 40;
const MARGIN_WEIGHT = 5;
const NAMES_A_MANUAL =
  /\b(?:protocols?|guidelines?|manual|polic(?:y|ies)|procedures?|standing orders|handbook|formulary)\b/i;

const COMMON_WORD =
  '(?:The|All|An?|Any|Each|Local|Other|Contact|Notify|Per|For|By|And|Of|In|To|With|Emergency|Medical|Services|Health|Public|Fire|County|EMS|ALS|BLS)\\b';
const PLACE = `(?!${COMMON_WORD})\\p{Lu}[\\p{L}'-]+(?: (?!${COMMON_WORD})\\p{Lu}[\\p{L}'-]+){0,2}`;
const BODY =
  '(?:Regional )?(?:EMS|Emergency Medical Services|Fire(?:[ /-]Rescue| Department| District)|Department of (?:Public )?Health)';
const AGENCY = new RegExp(
  `\\b(?:(?:(?:County|City|State) of ${PLACE}|${PLACE} (?:County|Parish))(?: ${BODY})?|${PLACE} ${BODY})(?: (?:Agency|Authority|System|Council))?\\b`,
  'u',
);

const inHeader = (line: Line, { height }: PageLayout): boolean => line.top < height * 0.15;
const inMargin = (line: Line, page: PageLayout): boolean =>
  inHeader(line, page) || line.top > page.height * 0.88;

/** The text with the greatest weight, if that reaches `least`. */
function heaviest(weighed: [text: string, weight: number][], least: number): string | null {
  const totals = new Map<string, number>();
  for (const [text, weight] of weighed) totals.set(text, (totals.get(text) ?? 0) + weight);
  const [text, total] = [...totals].sort((a, b) => b[1] - a[1])[0] ?? [null, 0];
  return total >= least ? text : null;
}

/** The body that is named most, above all in the margins and in large type. */
function findAgency(pages: PageLayout[]): string | null {
  const mentions = pages.flatMap((page) =>
    page.lines.flatMap((line): [string, number][] => {
      const text = line.text.length < 90 ? readableCase(squeezed(line.text)) : line.text;
      if (inHeader(line, page) && STATE.test(text)) return [[text, MARGIN_WEIGHT - 1]];
      const name = /County|Parish|City|State|EMS|Services|Fire|Health/.test(text) && AGENCY.exec(text)?.[0];
      if (!name) return [];
      const isLabel = (inMargin(line, page) || line.size >= 14) && text.length < name.length + 40;
      // In running text, any capitalised word may come before "EMS".
      return [[name, isLabel ? MARGIN_WEIGHT : Number(/County|Parish/.test(name))]];
    }),
  );
  return heaviest(mentions, 3);
}

/** The largest type that names a manual, on a cover or at the head of the contents. */
function coverTitle({ lines }: PageLayout): string | null {
  const largest = Math.max(...lines.map((line) => line.size));
  const named = lines.filter(
    (line) => line.size > largest * 0.7 && !PAPERWORK.test(line.text) && !CONTENTS_TITLE.test(line.text),
  );
  const anchor = named.filter((line) => NAMES_A_MANUAL.test(line.text)).sort((a, b) => b.size - a.size)[0];
  if (!anchor) return null;
  const title = named
    .filter(
      (line) =>
        Math.abs(line.size - anchor.size) < anchor.size * 0.1 &&
        Math.abs(line.top - anchor.top) < anchor.size * 5,
    )
    .filter((line) => line === anchor || !ORGANISATION.test(line.text))
    .map((line) => line.text)
    .join(' ');
  return title.length <= MAX_NAME_LENGTH ? title : anchor.text;
}

/** A line in the header of most pages, and for choice one that names a manual. */
function runningTitle(pages: PageLayout[]): string | null {
  const names = pages.flatMap((page) =>
    page.lines
      .filter((line) => inHeader(line, page) && !PAPERWORK.test(line.text) && !ORGANISATION.test(line.text))
      .map((line) => bareTitle(line.text))
      .filter(
        (name) => name.includes(' ') && name.length < 60 && !INNER_HEADING.test(name) && !STATE.test(name),
      )
      .map((name): [string, number] => [name, NAMES_A_MANUAL.test(name) ? 1.5 : 1]),
  );
  return heaviest(names, Math.max(3, pages.length * 0.75));
}

/** File properties are often left over from a template, so they come last. */
function propertyTitle({ info }: PageLayout): string | null {
  const title = info?.title ?? '';
  return /protocols|guidelines/i.test(title) && !/microsoft|template|\.\w{3,4}$|_/i.test(title)
    ? title
    : null;
}

/** Null where the document does not say. */
export function suggestIdentity(layouts: PageLayout[], stretches: Stretch[]): Identity {
  const pages = layouts.slice(0, PAGES_READ);
  const [first, second] = stretches;
  if (!first) return { suggestedName: null, suggestedAgency: null };
  const onlyTitle = !second && first.isTitled ? first.section?.title : null;
  const front = first.section ? [] : pages.slice(0, Math.min(3, (second?.page ?? 4) - 1));
  const name =
    onlyTitle ?? front.map(coverTitle).find(Boolean) ?? runningTitle(pages) ?? propertyTitle(pages[0]!);
  const tidy = (text: string | null): string | null =>
    (text && readableCase(bareTitle(text)).slice(0, MAX_NAME_LENGTH).trim()) || null;
  const agency = tidy(findAgency(pages));
  return { suggestedName: tidy(name ?? (agency && `${agency} Protocols`)), suggestedAgency: agency };
}
