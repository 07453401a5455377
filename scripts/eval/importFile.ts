import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { StudyLevel } from '@/domain/protocol/level';
import { inspectFile, type Inspection } from '@/scripts/support/inspectFile';
import { generateItems } from '@/server/generate';
import type { Writer } from '@/server/writers/writer';
import { pickedFromBytes } from '@/services/filesInMemory';

import { forJudging, type SampledQuestion } from './sample';

export interface ImportRun {
  file: string;
  inspection: Inspection;
  /** Those that the app kept. */
  questions: SampledQuestion[];
  /** From picking the file to the first reply that held a question. */
  firstQuestionMs: number;
  /** From the first request to the last reply. */
  writingMs: number;
}

export interface ImportOptions {
  writer: Writer;
  questions: number;
  level: StudyLevel;
  answerWithinMs: number;
  /** Each reply's questions, before the app has dropped repeats. */
  onReply: (questions: SampledQuestion[]) => void;
}

/** The app's own import of one file, under the backend's deadline, with a stopwatch on it. */
export async function importFile(filePath: string, options: ImportOptions): Promise<ImportRun> {
  const file = path.basename(filePath);
  const picked = performance.now();
  const at = { firstRequest: 0, firstQuestion: 0, lastReply: 0 };
  const inspection = await inspectFile(pickedFromBytes(file, await readFile(filePath)), {
    questions: options.questions,
    level: options.level,
    async generate(request) {
      at.firstRequest ||= performance.now();
      const items = await generateItems(options.writer, request, AbortSignal.timeout(options.answerWithinMs));
      at.lastReply = performance.now();
      if (items.length > 0) at.firstQuestion ||= at.lastReply;
      options.onReply(items.filter((item) => 'stem' in item).map((item) => forJudging(file, item)));
      return items;
    },
  });
  return {
    file,
    inspection,
    questions: inspection.questions.map((question) => forJudging(file, question)),
    firstQuestionMs: at.firstQuestion ? at.firstQuestion - picked : NaN,
    writingMs: at.lastReply && at.lastReply - at.firstRequest,
  };
}
