import {
  QUESTIONS_AT_IMPORT,
  QUESTIONS_FOR_WIDER_LEVEL,
  QUESTIONS_PER_TOP_UP,
  SCENARIOS_AT_IMPORT,
  WELL_STOCKED,
} from '@/domain/generation/budget';
import { type GenerationOutcome, isInterruption, outcomeOf } from '@/domain/generation/outcome';
import { counted } from '@/domain/plural';
import type { StudyLevel } from '@/domain/protocol/level';
import { QUESTIONS_FOR_READY } from '@/domain/protocol/model';
import {
  findOutgrownLevel,
  forgetFruitlessOffers,
  forgetSkippedChunks,
  listSkippedChunks,
  markSpreadBegun,
  markSpreadFinished,
} from '@/repositories/generation';
import { getProtocol, setProtocolStatus } from '@/repositories/protocols';
import { countQuestions } from '@/repositories/questions';
import { listScenarios } from '@/repositories/scenarios';
import type { Transaction } from '@/services/database/database';

import type { GenerationDeps } from './generationRequest';
import { type Goal, promoteIfReady, QuestionRun, type RunOptions } from './generationRun';
import { generateScenarios } from './generationScenarios';

export type { GenerationDeps } from './generationRequest';
export type { GenerationProgress, RunOptions } from './generationRun';

export interface ImportOptions extends RunOptions {
  /** How many questions the provider should have, counting those already stored. */
  target?: number;
  scenarios?: number;
}

export interface SectionOptions extends RunOptions, Pick<Goal, 'passageOrdinals'> {
  /** How many questions to add. */
  count?: number;
}

function tooFewMessage(count: number): string {
  const found = count === 0 ? 'No questions' : `Only ${counted(count, 'question')}`;
  return `${found} could be written that the pages clearly support at your provider level, and a protocol needs ${QUESTIONS_FOR_READY} to be ready. You can still study what is here.`;
}

async function settleStatus(tx: Transaction, protocolId: string, outcome: GenerationOutcome, now: Date) {
  await promoteIfReady(tx, protocolId, now);
  const status = (await getProtocol(tx, protocolId))?.status;
  if (status !== 'Processing' && status !== 'Draft') return;
  const reason = isInterruption(outcome.stop)
    ? outcome.message
    : tooFewMessage(await countQuestions(tx, protocolId));
  await setProtocolStatus(tx, protocolId, 'Draft', reason, now);
}

/** An EMT's questions all suit a paramedic, so a full bank can still hold nothing that only a paramedic does. */
async function fillForLevel(
  deps: GenerationDeps,
  protocolId: string,
  target: number,
  options: RunOptions,
): Promise<GenerationOutcome & { level: StudyLevel }> {
  const { db } = deps;
  await db.write((tx) => markSpreadBegun(tx, protocolId, deps.level()));
  const filled = await new QuestionRun(deps, protocolId, { target, counting: 'stored' }, options).finish();
  const { level } = filled;
  const above = await findOutgrownLevel(db, protocolId, level);
  if (!above || filled.stop !== 'done' || target < QUESTIONS_AT_IMPORT) return filled;

  const held = (await countQuestions(db, protocolId, level)) - (await countQuestions(db, protocolId, above));
  if (held >= QUESTIONS_FOR_WIDER_LEVEL) return filled;
  const { stop, added } = await pursue(
    deps,
    protocolId,
    { target: QUESTIONS_FOR_WIDER_LEVEL - held, above },
    options,
  );
  return { ...outcomeOf(stop, filled.added + added), level };
}

/**
 * Spreads an import's questions over the protocol, and stores a few scenarios. It carries on from whatever is
 * stored, so it also resumes an import and tops up for a new level. The protocol becomes Ready at 10
 * questions, or Draft with the reason; after a cancel its status is the caller's to set.
 */
export async function generateForImport(
  deps: GenerationDeps,
  protocolId: string,
  { target = QUESTIONS_AT_IMPORT, scenarios = SCENARIOS_AT_IMPORT, ...options }: ImportOptions = {},
): Promise<GenerationOutcome> {
  const { db, clock } = deps;
  const skipped = await listSkippedChunks(db, protocolId);
  const isShort =
    (await countQuestions(db, protocolId)) < target ||
    !!(await findOutgrownLevel(db, protocolId, deps.level()));
  // Whatever made these fail has had time to pass.
  if (isShort && skipped.length > 0 && (await deps.isOnline())) {
    await db.write((tx) => forgetSkippedChunks(tx, protocolId));
  }

  const { level, ...outcome } = await fillForLevel(deps, protocolId, target, options);
  if (outcome.stop === 'cancelled') return outcome;
  await db.write(async (tx) => {
    await settleStatus(tx, protocolId, outcome, clock.now());
    // Continue then starts afresh, perhaps with a better writer.
    if (outcome.stop === 'used-up' && (await getProtocol(tx, protocolId))?.status === 'Draft') {
      await forgetFruitlessOffers(tx, protocolId);
    }
  });
  if (isInterruption(outcome.stop)) return outcome;

  const count = scenarios - (await listScenarios(db, protocolId, level)).length;
  const { stop } = await generateScenarios(deps, protocolId, { count, signal: options.signal });
  if (stop === 'cancelled') return outcomeOf(stop, outcome.added);
  const isFinished = !isInterruption(stop) && target >= QUESTIONS_AT_IMPORT;
  if (isFinished) await db.write((tx) => markSpreadFinished(tx, protocolId, level));
  // The level may have changed while the scenarios were being written.
  if (level === deps.level()) return outcome;
  const topUp = await generateForImport(deps, protocolId, { ...options, target, scenarios });
  return outcomeOf(topUp.stop, outcome.added + topUp.added);
}

async function pursue(
  deps: GenerationDeps,
  protocolId: string,
  goal: Omit<Goal, 'counting'>,
  options: RunOptions,
): Promise<GenerationOutcome> {
  const run = new QuestionRun(deps, protocolId, { ...goal, counting: 'added' }, options);
  const { stop, added } = await run.finish();
  return outcomeOf(stop, added);
}

/** "More questions": facts of these sections that have not been asked. Chunks skipped there are tried again. */
export async function generateForSections(
  deps: GenerationDeps,
  protocolId: string,
  sectionIds: readonly string[],
  { count = QUESTIONS_PER_TOP_UP, passageOrdinals, ...options }: SectionOptions = {},
): Promise<GenerationOutcome> {
  if (await deps.isOnline()) await deps.db.write((tx) => forgetSkippedChunks(tx, protocolId, sectionIds));
  return pursue(deps, protocolId, { target: count, sectionIds, passageOrdinals }, options);
}

/** Practising sections tops up those that cannot fill a quiz. */
export function topUpThinSections(
  deps: GenerationDeps,
  protocolId: string,
  sectionIds: readonly string[],
  options: RunOptions = {},
): Promise<GenerationOutcome> {
  const goal = { target: QUESTIONS_PER_TOP_UP, sectionIds, sectionCap: WELL_STOCKED };
  return pursue(deps, protocolId, goal, options);
}

/** Offers the passages of skipped chunks again. Those that fail again are reported again. */
export async function retrySkipped(
  deps: GenerationDeps,
  protocolId: string,
  options: RunOptions = {},
): Promise<GenerationOutcome> {
  if (!(await deps.isOnline())) return outcomeOf('offline', 0);
  const skipped = await listSkippedChunks(deps.db, protocolId);
  const passageOrdinals = skipped.flatMap((chunk) => chunk.passageOrdinals);
  const sectionIds = [...new Set(skipped.map((chunk) => chunk.sectionId))];
  const count = passageOrdinals.length;
  return generateForSections(deps, protocolId, sectionIds, { ...options, count, passageOrdinals });
}
