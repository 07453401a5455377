import type { SectionContext } from '@/domain/facts/context';
import { encodeChunks } from '@/domain/generation/chunkText';
import type { GenerateRequest, QuestionItem, ScenarioItem } from '@/domain/generation/contract';
import { inspectFile } from '@/scripts/support/inspectFile';
import { generateItems } from '@/server/generate';
import type { ChatModel } from '@/server/writers/model/chatModel';
import { createModelWriter } from '@/server/writers/model/modelWriter';
import { pickedFromBytes } from '@/services/filesInMemory';
import { samplePdf } from '@/tests/support/samplePdfs';

/* The work that the live test gives a real model, and that the unit tests replay. */

export interface Exchange {
  task: string;
  input: unknown;
  reply: unknown;
}

const SECTIONS = [/chest pain/i, /seizure/i];

export async function readSampleSections(): Promise<SectionContext[]> {
  const file = pickedFromBytes('sample.pdf', await samplePdf());
  const { sections, passages } = await inspectFile(file, { questions: 0, level: 'Everything' });
  return SECTIONS.map((title) => {
    const index = sections.findIndex((section) => title.test(section.title));
    const own = passages.filter(({ section }) => section === index);
    return { ...sections[index]!, passages: own.map((each) => ({ ...each, level: each.level ?? null })) };
  });
}

export function write<T = QuestionItem>(
  model: ChatModel,
  context: SectionContext,
  kind: GenerateRequest['kind'] = 'questions',
) {
  const writer = createModelWriter(model, { concurrency: 1, random: () => 0 });
  const request = { kind, sectionTitle: context.title, category: context.category };
  return generateItems(writer, { ...request, chunks: encodeChunks(context.passages) }) as Promise<T[]>;
}

export async function writeOnSample(model: ChatModel, sections: SectionContext[]) {
  const questions: QuestionItem[] = [];
  const scenarios: ScenarioItem[] = [];
  for (const section of sections) questions.push(...(await write(model, section)));
  for (const section of sections) scenarios.push(...(await write<ScenarioItem>(model, section, 'scenario')));
  return { questions, scenarios };
}

/** The sample's aspirin dose is unusual on purpose: a model that answered from memory would say 324 mg. */
export function aspirinDoses(questions: QuestionItem[]) {
  return questions
    .filter(({ stem }) => /dose of aspirin|aspirin dose/i.test(stem))
    .map(({ options, correctIndex }) => options[correctIndex]);
}
