import type { PageBox, Passage } from '@/domain/protocol/passage';

/** The boxes of the passages that a quote runs over, given one page's passages in order. */
export function quoteBoxes(passages: Pick<Passage, 'text' | 'box'>[], quote: string): PageBox[] {
  const start = quote
    ? passages
        .map((passage) => passage.text)
        .join('\n')
        .indexOf(quote)
    : -1;
  if (start < 0) return [];
  let next = 0;
  return passages.flatMap(({ text, box }) => {
    const from = next;
    next += text.length + 1;
    return from < start + quote.length && from + text.length > start ? [box] : [];
  });
}
