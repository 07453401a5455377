export interface TextRun {
  text: string;
  marked: boolean;
}

const MAX_SEARCH_WORDS = 8;

/** The words of a query. They are only ever matched as text. */
export function searchWords(query: string): string[] {
  return [...new Set(query.split(/[\s\u0000]+/).filter(Boolean))].slice(0, MAX_SEARCH_WORDS);
}

export function holdsEveryWord(text: string, words: readonly string[]): boolean {
  const lower = text.toLowerCase();
  return words.every((word) => lower.includes(word.toLowerCase()));
}

/** Splits a text so that each place where a word occurs is marked. */
export function markWords(text: string, words: readonly string[]): TextRun[] {
  if (words.length === 0) return [{ text, marked: false }];
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  const pattern = longestFirst.map((word) => word.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')).join('|');
  return text
    .split(new RegExp(`(${pattern})`, 'i'))
    .map((part, index) => ({ text: part, marked: index % 2 === 1 }))
    .filter((run) => run.text);
}

/** Marks the words of `text` that `other` does not have in the same order. */
export function markDifferences(text: string, other: string): TextRun[] {
  const [ours, theirs] = [text.match(/\S+\s*/g) ?? [], other.match(/\S+\s*/g) ?? []];
  const same = (i: number, j: number): boolean => ours[i]!.trim() === theirs[j]?.trim();
  // common[i][j]: the longest run of shared words from word i of ours and word j of theirs.
  const common = Array.from({ length: ours.length + 1 }, () => new Uint16Array(theirs.length + 2));
  for (let i = ours.length - 1; i >= 0; i--) {
    for (let j = theirs.length - 1; j >= 0; j--) {
      common[i]![j] = same(i, j)
        ? common[i + 1]![j + 1]! + 1
        : Math.max(common[i + 1]![j]!, common[i]![j + 1]!);
    }
  }
  let j = 0;
  return ours.flatMap((word, i) => {
    while (!same(i, j) && common[i]![j + 1]! > common[i + 1]![j]!) j += 1;
    const marked = !same(i, j);
    if (!marked) j += 1;
    // The space stays unmarked: struck through, it would look like a hyphen.
    const text = word.trimEnd();
    return [
      { text, marked },
      { text: word.slice(text.length), marked: false },
    ];
  });
}

const LEAD_CHARACTERS = 60;

/** Drops the start of a long text, so that its first match shows in a few lines. */
export function fromFirstMark(runs: TextRun[]): TextRun[] {
  const [lead, ...rest] = runs;
  if (!lead || lead.marked || rest.length === 0 || lead.text.length <= LEAD_CHARACTERS) return runs;
  return [{ text: `…${lead.text.slice(-LEAD_CHARACTERS).replace(/^\S*/, '')}`, marked: false }, ...rest];
}
