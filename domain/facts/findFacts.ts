import type { SectionContext } from './context';
import type { Fact } from './fact';
import { readSection } from './readSection';

export type { Fact, FactKind } from './fact';

/** The facts that can be asked about, in reading order, each once. */
export function findFacts(context: SectionContext): Fact[] {
  const seen = new Set<string>();
  return readSection(context).facts.filter(
    (fact) => fact.sure && !fact.passage.contextOnly && !seen.has(fact.key) && seen.add(fact.key),
  );
}
