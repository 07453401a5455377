import type { ScenarioItem, Stage } from '@/domain/generation/contract';
import type { PageLevel } from '@/domain/protocol/level';

export interface Scenario extends ScenarioItem {
  id: string;
  protocolId: string;
  sectionId: string;
  level: PageLevel | null;
  createdAt: string;
}

/** The share of stages at which the best choice was made, from 0 to 100. */
export function scenarioScore(stages: readonly Stage[], choices: readonly number[]): number {
  const best = stages.filter((stage, index) => choices[index] === stage.bestIndex).length;
  return Math.round((100 * best) / stages.length);
}

/** The same for two scenarios that put the same patient through the same decisions. */
export function scenarioKey({ dispatch, stages }: ScenarioItem): string {
  return JSON.stringify([dispatch, ...stages.map((stage) => [stage.prompt, stage.choices[stage.bestIndex]])]);
}
