import type { ContextPassage, SectionContext } from '@/domain/facts/context';
import type { Statement } from '@/domain/facts/fact';
import { escaped, type Span } from '@/domain/facts/words';

/** One place where a quote stands. */
export interface Located {
  text: string;
  /** The part of each passage that it takes in. */
  parts: Map<ContextPassage, Span>;
}

const SHORTEST_QUOTE = 8;

/** Every place on the page that reads exactly so, apart from spacing. Twin columns give two. */
export function locateQuote(context: SectionContext, page: number, quote: string): Located[] {
  if (quote.replace(/[\s*]/g, '').length < SHORTEST_QUOTE) return [];
  const passages = context.passages.filter((passage) => passage.page === page);
  const text = passages.map((passage) => passage.text).join('\n');
  const pattern = new RegExp(quote.trim().split(/\s+/).map(escaped).join('\\s+'), 'g');
  return [...text.matchAll(pattern)].flatMap((match) => {
    const [from, to] = [match.index, match.index + match[0].length];
    // "5 mg" cut from "0.5 mg" is on the page, and is no quote.
    if (/[\d.]\d/.test(text.slice(Math.max(0, from - 1), from + 1)) && from > 0) return [];
    const parts = new Map<ContextPassage, Span>();
    let at = 0;
    for (const passage of passages) {
      const span = { start: Math.max(from - at, 0), end: Math.min(to - at, passage.text.length) };
      if (span.start < span.end) parts.set(passage, span);
      at += passage.text.length + 1;
    }
    return [{ text: match[0], parts }];
  });
}

export function isQuoted(quote: Located, { passage, span }: Pick<Statement, 'passage' | 'span'>): boolean {
  const part = quote.parts.get(passage);
  return !!part && part.start <= span.start && span.end <= part.end;
}
