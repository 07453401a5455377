import { findKnownDrugs } from '@/domain/facts/drugs';
import { isAdvanced, narrowest } from '@/domain/layout/levels';
import { hasDose } from '@/domain/layout/wording';
import type { PageLevel } from '@/domain/protocol/level';
import type { Passage } from '@/domain/protocol/passage';

const INTO_A_VEIN = /\b(IVP?B?|IO|[Dd]rip)\b/;
/** Fewer orders than this do not show how the document divides its drugs. */
const FEWEST_ORDERS = 2;

/** An EMT may give a drug by one route and not by another. */
const ordersIn = ({ text }: Passage): string[] =>
  hasDose(text) ? findKnownDrugs(text).map(({ name }) => (INTO_A_VEIN.test(text) ? `${name} IV` : name)) : [];

const isIntoVein = ({ text }: Passage): boolean => INTO_A_VEIN.test(text) && hasDose(text);

/** The least level that gives drugs into a vein, where nine in ten of such orders are advanced. */
function levelOfVeins(passages: Passage[]): PageLevel | null {
  const levels = passages.flatMap((passage) => (passage.level && isIntoVein(passage) ? passage.level : []));
  const advanced = levels.filter(isAdvanced);
  return advanced.length >= Math.max(FEWEST_ORDERS, levels.length * 0.9) ? narrowest(advanced) : null;
}

/**
 * An order on a page that names no level, for a drug or a route that the document elsewhere gives only to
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
  const veinLevel = levelOfVeins(passages);
  passages.forEach((passage, at) => {
    if (passage.level) return;
    const byRoute = isIntoVein(passage) ? veinLevel : null;
    const levels =
      orders[at]!.length > 0 ? orders[at]!.map((order) => least.get(order) ?? byRoute) : [byRoute];
    if (!levels.every(isAdvanced)) return;
    passage.level = narrowest(levels as PageLevel[]);
    if (!passage.doubts.includes('level')) passage.doubts.push('level');
  });
}
