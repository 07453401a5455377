import { carryQuestions, carryScenario } from '@/domain/editions/carryOver';
import type { EditionChange, EditionSection } from '@/domain/editions/edition';
import { findChanges } from '@/domain/editions/findChanges';
import { matchSections } from '@/domain/editions/matchSections';
import { suitsLevel } from '@/domain/protocol/level';
import { QUESTIONS_FOR_READY } from '@/domain/protocol/model';
import {
  applyEdition,
  getEdition,
  listEditionChanges,
  markChangesWritten,
  type EditionPlan,
} from '@/repositories/editions';
import { listSectionPassages } from '@/repositories/passages';
import { getProtocol } from '@/repositories/protocols';
import { listQuestions } from '@/repositories/questions';
import { listScenarios } from '@/repositories/scenarios';
import { listSections } from '@/repositories/sections';
import type { SqlReader } from '@/services/database/database';

import type { ImportDeps, ImportRun, Topic } from './contract';
import { ImportStop } from './readDocument';

/** Below this share of the old sections, the user has probably picked the wrong file. */
const RELATED_SHARE = 0.2;
const QUESTIONS_ON_CHANGED = 30;
const QUESTIONS_ON_ADDED = 10;

async function loadEdition(db: SqlReader, protocolId: string): Promise<EditionSection[]> {
  const sections: EditionSection[] = [];
  for (const section of await listSections(db, protocolId)) {
    sections.push({ ...section, passages: await listSectionPassages(db, section.id) });
  }
  return sections;
}

async function planEdition(db: SqlReader, previousId: string, run: ImportRun): Promise<EditionPlan> {
  const { protocolId } = run;
  const [before, after] = [await loadEdition(db, previousId), await loadEdition(db, protocolId)];
  const pairs = matchSections(before, after);
  if (pairs.length < before.length * RELATED_SHARE && !run.replacesAnyway) throw new ImportStop('unrelated');

  const changes = findChanges(before, after, pairs);
  const plan: EditionPlan = { previousId, protocolId, pairs, changes, questions: [], scenarios: [] };
  const scenarios = await listScenarios(db, previousId);
  // A read for each section, so that the screen gets a turn between the checks.
  for (const pair of pairs) {
    const questions = await listQuestions(db, previousId, { sectionIds: [pair.before.id] });
    plan.questions.push(...carryQuestions(questions, pair));
    for (const scenario of scenarios.filter(({ sectionId }) => sectionId === pair.before.id)) {
      const carried = carryScenario(scenario, pair);
      if (carried) plan.scenarios.push({ ...carried, sectionId: pair.after.id });
    }
  }
  return plan;
}

/**
 * Puts a newer edition in its predecessor's place, in one write, once it has the questions that Ready needs.
 * Until then the old one is untouched. True when nothing is left to replace.
 */
export async function replaceEdition(deps: ImportDeps, run: ImportRun): Promise<boolean> {
  const { db, files, generation } = deps;
  const { protocolId, signal } = run;
  const previousId = (await getProtocol(db, protocolId))?.replacesId;
  if (!previousId) return true;

  const plan = await planEdition(db, previousId, run);
  const kept = plan.questions.filter(
    (question) => !question.flagged && suitsLevel(question.level, deps.level()),
  );
  if (kept.length < QUESTIONS_FOR_READY && (await getProtocol(db, protocolId))?.status !== 'Ready') {
    await generation.reachReady(protocolId, signal);
    // Planned again, because the old edition may have been studied in the meantime.
    const isReady = (await getProtocol(db, protocolId))?.status === 'Ready';
    return isReady && replaceEdition(deps, { ...run, replacesAnyway: true });
  }

  await generation.stop(previousId);
  const previous = await db.write(async (tx) => {
    // Asked at the last moment: the user may be deleting the new edition, and must then keep the old.
    if (signal.aborted) throw new ImportStop('cancelled');
    const stillThere = await getProtocol(tx, previousId);
    if (stillThere) await applyEdition(tx, plan, deps.clock.now());
    return stillThere;
  });
  if (previous) await files.remove(previous.fileUri);
  return true;
}

function topicOf(changes: EditionChange[], kind: EditionChange['kind'], count: number): Topic {
  const ofKind = changes.filter((change) => change.kind === kind);
  const passageOrdinals = ofKind.flatMap((change) => change.passageOrdinal ?? []);
  return {
    sectionIds: [...new Set(ofKind.flatMap((change) => change.sectionId ?? []))],
    passageOrdinals: kind === 'section-added' ? undefined : passageOrdinals,
    count,
  };
}

/** What changed gets its questions before anything else does. */
export async function writeOnChanges({ db, generation }: ImportDeps, run: ImportRun): Promise<void> {
  const { protocolId, signal } = run;
  const edition = await getEdition(db, protocolId);
  if (!edition || edition.changesWritten) return;
  const changes = await listEditionChanges(db, protocolId);
  const topics = [
    topicOf(changes, 'changed', QUESTIONS_ON_CHANGED),
    topicOf(changes, 'added', QUESTIONS_ON_ADDED),
    topicOf(changes, 'section-added', QUESTIONS_ON_ADDED),
  ];
  for (const topic of topics.filter(({ sectionIds }) => sectionIds.length > 0)) {
    if (!(await generation.writeOn(protocolId, topic, signal))) return;
  }
  await db.write((tx) => markChangesWritten(tx, protocolId));
}
