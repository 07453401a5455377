import { findKnownDrugs } from '@/domain/facts/drugs';
import { isAdvanced, narrowest } from '@/domain/layout/levels';
import { hasDose } from '@/domain/layout/wording';
import type { PageLevel } from '@/domain/protocol/level';
import type { Passage } from '@/domain/protocol/passage';

const INTO_A_VEIN = /\b(IVP?B?|IO)\b/;
/** Fewer orders than this do not show how the document divides its drugs. */
const FEWEST_ORDERS = 2;

/** An EMT may give a drug by one route and not by another. */
const ordersIn = ({ text }: Passage): string[] =>
  hasDose(text) ? findKnownDrugs(text).map(({ name }) => (INTO_A_VEIN.test(text) ? `${name} IV` : name)) : [];

/**
 * An order on a page that names no level, for a drug that the document elsewhere gives only to
 * advanced providers, takes their level, so that an EMT is not drilled on it. It is also doubted,
 * so that no question says who may.
 */
export function lendDrugLevels(passages: Passage[]): void {
  if (!passages.some(({ level }) => isAdvanced(level))) return;
  const orders = passages.map(ordersIn);
  const stated = new Map<string, PageLevel[]>();
  passages.forEach(({ level }, at) => {
    if (!level) return;
    for (const order of new Set(orders[at])) {
      if (!stated.has(order)) stated.set(order, []);
      stated.get(order)!.push(level);
    }
  });
  const least = new Map(
    [...stated].map(([order, levels]) => [order, levels.length < FEWEST_ORDERS ? null : narrowest(levels)]),
  );
  passages.forEach((passage, at) => {
    if (passage.level || orders[at]!.length === 0) return;
    const levels = orders[at]!.map((order) => least.get(order) ?? null);
    if (!levels.every(isAdvanced)) return;
    passage.level = narrowest(levels as PageLevel[]);
    if (!passage.doubts.includes('level')) passage.doubts.push('level');
  });
}
