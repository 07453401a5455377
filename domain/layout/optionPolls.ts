import type { Passage } from '@/domain/protocol/passage';

const YES_OR_NO = /^yes\W*no\W*$/i;

/** A "Yes / No" box with Yes unticked, set under an order, makes that order and all under it an option. */
export function doubtPolledOptions(passages: Passage[]): void {
  const isOpenPoll = ({ text, doubts }: Passage): boolean =>
    doubts.includes('unadopted') && YES_OR_NO.test(text);
  const options = new Set(passages.filter(isOpenPoll).flatMap(({ parent }) => parent ?? []));
  for (const passage of passages) {
    if (passage.parent !== null && options.has(passage.parent)) options.add(passage.ordinal);
    if (options.has(passage.ordinal) && !passage.doubts.includes('unadopted')) {
      passage.doubts = [...passage.doubts, 'unadopted'];
    }
  }
}
