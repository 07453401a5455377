import type { Passage } from '@/domain/protocol/passage';
import { isBlock, type Block, type Part } from './blocks';
import { restricts } from './wording';

const MARK = /^([*†‡§✪]{1,3}|[⁰¹²³⁴-⁹]{1,2})/;
/** A share of the page's height. */
const FOOT = 0.7;

const markOf = ({ marker, text }: Block): string | undefined => MARK.exec(marker ?? text)?.[0];

/** How many of a page's parts stand above its footnotes. */
export function countBody(parts: Part[], height: number, bodySize: number): number {
  let count = parts.length;
  for (let at = parts.length - 1; at > 0; at--) {
    const part = parts[at]!;
    if (!isBlock(part) || part.top < height * FOOT) break;
    const isSmall = part.size < bodySize * 0.93;
    // In the body's own size, an asterisk may be a bullet.
    if (markOf(part) && (isSmall || !part.marker)) count = at;
    else if (!isSmall) break;
  }
  return count;
}

/** A footnote such as "Base order only" is a condition of what bears its mark, and of all under that. */
export function applyFootnotes(footnotes: Part[], passages: Passage[]): void {
  for (const note of footnotes.filter(isBlock)) {
    const mark = markOf(note);
    const text = note.text.replace(MARK, '').trim().replace(/\.$/, '');
    if (!mark || !restricts(text)) continue;
    const bears = (printed: string): boolean =>
      !!printed
        .slice(1)
        .match(/[*†‡§✪]+|[⁰¹²³⁴-⁹]+/g)
        ?.some((found) => found === mark);
    const limited = new Set<number | null>();
    for (const passage of passages) {
      if (!limited.has(passage.parent) && ![passage.text, ...passage.headings].some(bears)) continue;
      limited.add(passage.ordinal);
      passage.conditions.push(text);
    }
  }
}
