import { create } from 'zustand';

import type { GenerationOutcome } from '@/domain/generation/outcome';
import {
  generateForImport,
  generateForSections,
  type GenerationDeps,
  type GenerationProgress,
  retrySkipped,
  type RunOptions,
  topUpThinSections,
} from '@/jobs/generation';
import { listUnfinishedSpreads } from '@/repositories/generation';
import { apiUrl } from '@/services/apiUrl';
import { systemClock } from '@/services/clock';
import { createGenerationClient, oneAtATime } from '@/services/generationClient';
import { isOnline } from '@/services/network';

import { getDatabase } from './database';
import { isUnlocked } from './entitlement';
import { usePreferences } from './preferences';

export interface GenerationWork extends GenerationProgress {
  running: boolean;
}

interface Run {
  protocolId: string;
  isSpread: boolean;
  controller: AbortController;
  outcome: Promise<GenerationOutcome>;
  progress: GenerationProgress;
}

const IDLE: GenerationWork = { running: false, written: 0, target: 0 };
const client = oneAtATime(createGenerationClient({ baseUrl: apiUrl() }));
const runs = new Set<Run>();
const useWorkByProtocol = create<Record<string, GenerationWork>>(() => ({}));

/** The protocol's newest run, while any is under way. */
export function useGenerationWork(protocolId: string): GenerationWork {
  return useWorkByProtocol((work) => work[protocolId] ?? IDLE);
}

export function generationDeps(): GenerationDeps {
  return {
    db: getDatabase(),
    client,
    clock: systemClock,
    isOnline,
    level: () => usePreferences.getState().studyLevel ?? 'Everything',
    unlocked: isUnlocked,
  };
}

function publish(): void {
  const entries = [...runs].map((run) => [run.protocolId, { running: true, ...run.progress }]);
  useWorkByProtocol.setState(Object.fromEntries(entries), true);
}

function track(
  protocolId: string,
  job: (deps: GenerationDeps, options: RunOptions) => Promise<GenerationOutcome>,
  isSpread = false,
): Run {
  const controller = new AbortController();
  const outcome = job(generationDeps(), {
    signal: controller.signal,
    onProgress(progress) {
      run.progress = progress;
      publish();
    },
  }).finally(() => {
    runs.delete(run);
    publish();
  });
  const run: Run = { protocolId, isSpread, controller, outcome, progress: { written: 0, target: 0 } };
  runs.add(run);
  publish();
  return run;
}

/** Writes a protocol's first questions, or joins the run that is already writing them. */
export function spreadQuestions(protocolId: string, signal?: AbortSignal): Promise<GenerationOutcome> {
  const { controller, outcome } =
    [...runs].find(
      (run) => run.isSpread && run.protocolId === protocolId && !run.controller.signal.aborted,
    ) ?? track(protocolId, (deps, options) => generateForImport(deps, protocolId, options), true);
  if (signal?.aborted) controller.abort();
  signal?.addEventListener('abort', () => controller.abort());
  return outcome;
}

/** Takes up any protocol whose first questions were interrupted, or were written for another level. */
export async function resumeSpreads(): Promise<void> {
  const { db, level } = generationDeps();
  await Promise.all((await listUnfinishedSpreads(db, level())).map((id) => spreadQuestions(id)));
}

/** An outcome whose `stop` is 'limit' leads to the Paywall. */
export function writeMoreQuestions(protocolId: string, sectionIds: string[]): Promise<GenerationOutcome> {
  return track(protocolId, (deps, options) => generateForSections(deps, protocolId, sectionIds, options))
    .outcome;
}

/** Nobody asked for these questions, so nobody is told when there can be none. */
export function topUpPractised(protocolId: string, sectionIds: string[]): void {
  track(protocolId, (deps, options) =>
    topUpThinSections(deps, protocolId, sectionIds, options),
  ).outcome.catch(console.warn);
}

export function retrySkippedChunks(protocolId: string): Promise<GenerationOutcome> {
  return track(protocolId, (deps, options) => retrySkipped(deps, protocolId, options)).outcome;
}

/** Of one protocol, or of all. Resolves once nothing more will be written. */
export async function stopGeneration(protocolId?: string): Promise<void> {
  const stopping = [...runs].filter((run) => protocolId === undefined || run.protocolId === protocolId);
  stopping.forEach((run) => run.controller.abort());
  await Promise.allSettled(stopping.map((run) => run.outcome));
}
