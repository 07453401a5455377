import { squeezed } from '@/domain/facts/words';
import type { Line, PageLayout } from '@/domain/layout/pageLayout';
import { MAX_NAME_LENGTH } from '@/domain/protocol/model';
import type { AssembledProtocol } from '@/domain/reading/assembled';

import type { Stretch } from './findSections';
import { bareTitle, readableCase } from './titleText';
import { CONTENTS_TITLE, ORGANISATION, PAPERWORK } from './vocabulary';

type Identity = Pick<AssembledProtocol, 'suggestedName' | 'suggestedAgency'>;

const PAGES_READ = 40;
const NAMES_A_MANUAL =
  /\b(?:protocols?|guidelines?|manual|polic(?:y|ies)|procedures?|standing orders|handbook|formulary|reference|section)\b/i;
const PLACED_AGENCY =
  /\b(?:(?:County|City|State) of(?: \p{Lu}[\p{L}.'-]+){1,3}|(?:\p{Lu}[\p{L}.'-]+ ){1,4}(?:County|Parish|EMS|Emergency Medical Services|Department of|Fire (?:Department|Rescue|District)))(?: (?:EMS|Emergency Medical Services|Agency|Authority|System|Council|Region|Health|Public Health|and Human Services))*\b/u;
const NOT_A_PLACE =
  /^(?:(?:The|All|Local|Contact|Notify|Per|For|By|And|Of|Emergency|Medical|Services|Regional|Each|An?)\b ?)+/;

const mostCounted = (counts: Map<string, number>): string | null =>
  [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
const inMargin = (line: Line, { height }: PageLayout): boolean =>
  line.top < height * 0.15 || line.top > height * 0.88;

/** The named body that is printed most, above all on the first page and in the margins. */
function findAgency(layouts: PageLayout[]): string | null {
  const counts = new Map<string, number>();
  for (const layout of layouts.slice(0, PAGES_READ)) {
    for (const line of layout.lines) {
      const isLabel = inMargin(line, layout) || layout.pageNumber === 1;
      const name =
        isLabel && PLACED_AGENCY.exec(readableCase(squeezed(line.text)))?.[0].replace(NOT_A_PLACE, '');
      if (
        !name ||
        /^(?:EMS|County|Department|Fire)(?! of \p{Lu})|of$/u.test(name) ||
        line.text.length > name.length + 50
      )
        continue;
      counts.set(name, (counts.get(name) ?? 0) + 1);
    }
  }
  return mostCounted(counts);
}

/** The largest type on a cover. */
function coverTitle({ lines }: PageLayout): string | null {
  const named = lines.filter((line) => !PAPERWORK.test(line.text) && !CONTENTS_TITLE.test(line.text));
  const anchor = named.filter((line) => NAMES_A_MANUAL.test(line.text)).sort((a, b) => b.size - a.size)[0];
  if (!anchor) return null;
  const title = named
    .filter(
      (line) => Math.abs(line.size - anchor.size) < 0.6 && Math.abs(line.top - anchor.top) < anchor.size * 5,
    )
    .filter((line) => line === anchor || !ORGANISATION.test(line.text))
    .map((line) => line.text)
    .join(' ');
  return title.length <= MAX_NAME_LENGTH ? title : anchor.text;
}

/** A line that names a manual in the margin of most pages. */
function runningTitle(layouts: PageLayout[]): string | null {
  const pages = layouts.slice(0, PAGES_READ);
  const counts = new Map<string, number>();
  for (const layout of pages) {
    const names = layout.lines.filter(
      (line) => inMargin(line, layout) && NAMES_A_MANUAL.test(line.text) && !PAPERWORK.test(line.text),
    );
    for (const name of new Set(names.map((line) => bareTitle(line.text)))) {
      if (name.includes(' ')) counts.set(name, (counts.get(name) ?? 0) + 1);
    }
  }
  const name = mostCounted(counts);
  return name && counts.get(name)! > pages.length / 2 ? name : null;
}

/** File properties are often left over from a template, so they come last. */
function propertyTitle(layouts: PageLayout[]): string | null {
  const title = layouts[0]?.info?.title ?? '';
  return NAMES_A_MANUAL.test(title) && !/microsoft|template|\.\w{3,4}$|_/i.test(title) ? title : null;
}

/** Null where the document does not say. */
export function suggestIdentity(layouts: PageLayout[], stretches: Stretch[]): Identity {
  const [first, second] = stretches;
  const name =
    (first?.section && !second && !/^Pages? \d/.test(first.section.title) ? first.section.title : null) ??
    (first && !first.section ? coverTitle(layouts[0]!) : null) ??
    runningTitle(layouts) ??
    propertyTitle(layouts);
  const tidy = (text: string | null): string | null =>
    (text && readableCase(bareTitle(text)).slice(0, MAX_NAME_LENGTH).trim()) || null;
  return { suggestedName: tidy(name), suggestedAgency: tidy(findAgency(layouts)) };
}
