import { questionLimit } from '@/domain/allowances';
import { checkQuestion } from '@/domain/checks/checkQuestion';
import { QuestionBank } from '@/domain/generation/bank';
import type { Item } from '@/domain/generation/contract';
import { type GenerationOutcome, outcomeOf, type Stop } from '@/domain/generation/outcome';
import { fruitlessOffers, planTurn, takeBest, type Turn, USED_UP } from '@/domain/generation/plan';
import { type AskableFact, type Survey, surveySection } from '@/domain/generation/survey';
import type { StudyLevel } from '@/domain/protocol/level';
import { QUESTIONS_FOR_READY } from '@/domain/protocol/model';
import {
  addFruitlessOffers,
  countFruitlessOffers,
  listSkippedChunks,
  saveSkippedChunk,
} from '@/repositories/generation';
import { listSectionPassages } from '@/repositories/passages';
import { getProtocol, setProtocolStatus } from '@/repositories/protocols';
import { countQuestions, listQuestions, saveQuestions } from '@/repositories/questions';
import { getSection, listSections } from '@/repositories/sections';
import type { SqlReader, Transaction } from '@/services/database/database';

import { type GenerationDeps, requestItems } from './generationRequest';

export interface GenerationProgress {
  written: number;
  target: number;
}

export interface RunOptions {
  signal?: AbortSignal;
  onProgress?: (progress: GenerationProgress) => void;
}

export interface Goal {
  target: number;
  /** What counts toward the target: all that the provider can study, or only what this run adds. */
  counting: 'stored' | 'added';
  sectionIds?: readonly string[];
  passageOrdinals?: readonly number[];
  /** A section that holds this many gets no more. */
  sectionCap?: number;
  /** Only material that this narrower level leaves out. */
  above?: StudyLevel;
}

/** The server cuts a model short at about 25 seconds, so a reply this slow may be only part of one. */
const SLOW_REPLY_MS = 15_000;
/** This many skips in a row say that the server is down, and the other chunks are spared. */
const SKIPS_IN_A_ROW = 3;
/** A slow model that has written nothing usable for this long is not kept at it. */
const PATIENCE_MS = 10 * 60_000;

/** Ready as soon as a quiz can be filled. */
export async function promoteIfReady(tx: Transaction, protocolId: string, now: Date): Promise<void> {
  const status = (await getProtocol(tx, protocolId))?.status;
  if (status !== 'Processing' && status !== 'Draft') return;
  if ((await countQuestions(tx, protocolId)) < QUESTIONS_FOR_READY) return;
  await setProtocolStatus(tx, protocolId, 'Ready', null, now);
}

/**
 * Writes questions toward one goal, a request at a time. All that it learns is stored with each reply,
 * so a run that is killed loses one request at most, and two runs on one protocol cannot overspend.
 */
export class QuestionRun {
  private added = 0;
  private includeProse = true;
  private level: StudyLevel;
  private readonly surveys = new Map<string, Survey>();
  private readonly factsByKey = new Map<string, AskableFact>();

  constructor(
    private readonly deps: GenerationDeps,
    private readonly protocolId: string,
    private readonly goal: Goal,
    private readonly options: RunOptions,
  ) {
    this.level = deps.level();
  }

  async finish(): Promise<GenerationOutcome & { level: StudyLevel }> {
    const stop = await this.takeTurns();
    return { ...outcomeOf(stop, this.added), level: this.level };
  }

  private async takeTurns(): Promise<Stop> {
    const { db, clock } = this.deps;
    let skipsInARow = 0;
    let fruitlessMs = 0;
    while (skipsInARow < SKIPS_IN_A_ROW) {
      const turn = await this.nextTurn();
      if (typeof turn === 'string') return turn === 'used-up' && skipsInARow > 0 ? 'unavailable' : turn;
      if (fruitlessMs >= PATIENCE_MS) return 'used-up';

      const reply = await requestItems(this.deps, turn.request, this.options.signal);
      if (reply.kind === 'interrupted') return reply.stop;
      const added = await db.write(async (tx) => {
        const { sectionId } = turn.survey;
        if (!(await getSection(tx, sectionId))) return 0;
        if (reply.kind === 'failed') {
          await saveSkippedChunk(tx, sectionId, turn.asked, reply.reason);
          return 0;
        }
        const count = await this.keepBest(tx, turn, reply.items, reply.tookMs >= SLOW_REPLY_MS);
        await promoteIfReady(tx, this.protocolId, clock.now());
        return count;
      });
      this.added += added;
      skipsInARow = reply.kind === 'failed' ? skipsInARow + 1 : 0;
      if (reply.kind === 'items') fruitlessMs = added > 0 ? 0 : fruitlessMs + reply.tookMs;
    }
    return 'unavailable';
  }

  private async nextTurn(): Promise<Turn | Stop> {
    const { db } = this.deps;
    const surveys = await this.currentSurveys();
    if (this.options.signal?.aborted) return 'cancelled';
    const bank = await this.loadBank(db);
    const { target, passageOrdinals } = this.goal;
    this.options.onProgress?.({ written: Math.min(this.written(bank), target), target });

    const needy = surveys.filter(({ sectionId }) => this.roomInSection(bank, sectionId) > 0);
    if (this.written(bank) >= target || (needy.length === 0 && surveys.length > 0)) return 'done';
    if (bank.inUse >= questionLimit(this.deps.unlocked())) return 'limit';

    const fruitless = await countFruitlessOffers(db, this.protocolId, this.level);
    const skipped = new Set(
      (await listSkippedChunks(db, this.protocolId)).flatMap((chunk) => chunk.passageOrdinals),
    );
    const isOpen = (ordinal: number) =>
      (fruitless.get(ordinal) ?? 0) < USED_UP &&
      !skipped.has(ordinal) &&
      (passageOrdinals?.includes(ordinal) ?? true);
    return planTurn(needy, { bank, isOpen, includeProse: this.includeProse }) ?? 'used-up';
  }

  /** Read afresh for each turn: the user may change level, leave a section out, or delete the protocol. */
  private async currentSurveys(): Promise<Survey[]> {
    const { db } = this.deps;
    if (this.level !== this.deps.level()) this.surveys.clear();
    this.level = this.deps.level();
    const current: Survey[] = [];
    for (const section of await listSections(db, this.protocolId)) {
      if (this.options.signal?.aborted) break;
      if (section.excluded || this.goal.sectionIds?.includes(section.id) === false) continue;
      let survey = this.surveys.get(section.id);
      if (!survey) {
        survey = surveySection(
          section,
          await listSectionPassages(db, section.id),
          this.level,
          this.goal.above,
        );
        this.surveys.set(section.id, survey);
        for (const fact of survey.candidates.flatMap(({ facts }) => facts))
          this.factsByKey.set(fact.key, fact);
      }
      current.push(survey);
    }
    return current;
  }

  private async keepBest(tx: Transaction, turn: Turn, items: Item[], wasSlow: boolean): Promise<number> {
    const { sectionId, context } = turn.survey;
    const bank = await this.loadBank(tx);
    const sound = items
      .map((item) => checkQuestion(item, context))
      .flatMap((result) => (result.ok ? result.question : []));
    const fresh = sound.filter((question) => bank.wants(question));
    const repeats = sound.filter((question) => !bank.wants(question));
    const room = Math.min(
      this.goal.target - this.written(bank),
      questionLimit(this.deps.unlocked()) - bank.inUse,
      this.roomInSection(bank, sectionId),
    );
    const taken = takeBest(bank, sectionId, fresh, room);
    await saveQuestions(tx, { protocolId: this.protocolId, sectionId, now: this.deps.clock.now() }, taken);
    await addFruitlessOffers(
      tx,
      sectionId,
      this.level,
      fruitlessOffers(turn.asked, { fresh, repeats }, wasSlow),
    );
    if (items[0]) this.includeProse = items[0].writer === 'model';
    return taken.length;
  }

  private async loadBank(db: SqlReader): Promise<QuestionBank> {
    return new QuestionBank(await listQuestions(db, this.protocolId), this.level, this.factsByKey);
  }

  private written(bank: QuestionBank): number {
    return this.goal.counting === 'stored' ? bank.studiable : this.added;
  }

  private roomInSection(bank: QuestionBank, sectionId: string): number {
    return (this.goal.sectionCap ?? Infinity) - bank.inSection(sectionId);
  }
}
