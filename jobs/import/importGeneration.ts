import { isInterruption } from '@/domain/generation/outcome';
import { QUESTIONS_FOR_READY } from '@/domain/protocol/model';
import { generateForImport, generateForSections, type GenerationDeps } from '@/jobs/generation';

import type { ImportGeneration } from './contract';

/** The generation job called directly. The app replaces `spread` and `stop`, to show and share that work. */
export function importGeneration(deps: () => GenerationDeps): ImportGeneration {
  return {
    spread: (protocolId, signal) => generateForImport(deps(), protocolId, { signal }),
    reachReady: (protocolId, signal) =>
      generateForImport(deps(), protocolId, { signal, target: QUESTIONS_FOR_READY, scenarios: 0 }),
    async writeOn(protocolId, { sectionIds, ...topic }, signal) {
      const { stop } = await generateForSections(deps(), protocolId, sectionIds, { ...topic, signal });
      return !isInterruption(stop);
    },
    stop: async () => undefined,
  };
}
