import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';

import { seededRandom, shuffled } from '@/domain/random';
import type { ModelSettings } from '@/server/settings';
import { createChatClient } from '@/server/writers/model/chatModel';

import { inParallel } from './inParallel';
import type { SampledQuestion } from './sample';

/* The baseline: what the same model writes from pdf.js's page text, with an ordinary prompt and no checks. */

const PAGE_CHARACTERS = 2000;
const HOLDS_A_DOSE = /\d\s*(mg|mcg|ml)\b/i;
const PROMPT =
  'Write 4 multiple-choice questions for EMTs and paramedics from this page of their protocol. ' +
  'Each has 4 options, the index of the correct one (from 0), a short explanation and a short quote ' +
  'from the page. Reply in compact JSON: {"questions":[{"stem","options","correctIndex","explanation","sourceQuote"}]}';

const replySchema = z.object({
  questions: z
    .array(
      z.object({
        stem: z.string(),
        options: z.array(z.string()).length(4),
        correctIndex: z.int().min(0).max(3),
        explanation: z.string(),
        sourceQuote: z.string(),
      }),
    )
    .length(4),
});

interface Page {
  file: string;
  sourcePage: number;
  text: string;
}

const samePage = (a: Omit<Page, 'text'>, b: Omit<Page, 'text'>) =>
  a.file === b.file && a.sourcePage === b.sourcePage;

async function pagesWithDoses(file: string): Promise<Page[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(await readFile(file)), verbosity: 0 }).promise;
  const pages = [];
  for (let sourcePage = 1; sourcePage <= pdf.numPages; sourcePage += 1) {
    const { items } = await (await pdf.getPage(sourcePage)).getTextContent();
    const text = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
    // Whole pages only, so that no cap or condition is cut off.
    if (text.length <= PAGE_CHARACTERS && HOLDS_A_DOSE.test(text)) {
      pages.push({ file: path.basename(file), sourcePage, text });
    }
  }
  await pdf.destroy();
  return pages;
}

/** Resolves with a way to find the text that a question was written from. */
export async function writeWithPlainPrompt(
  model: ModelSettings,
  files: string[],
  options: {
    count: number;
    seed: string;
    /** From a run that was stopped. Their pages are not asked again. */
    written: readonly SampledQuestion[];
    onQuestions: (questions: SampledQuestion[]) => void;
  },
): Promise<(question: SampledQuestion) => string> {
  const client = createChatClient(model);
  const pages: Page[] = [];
  for (const file of files) pages.push(...(await pagesWithDoses(file)));
  const drawn = shuffled(pages, seededRandom(options.seed))
    .slice(0, Math.ceil(options.count / 4))
    .filter((page) => !options.written.some((done) => samePage(done, page)));

  await inParallel(drawn, model.concurrency, async ({ text, ...source }) => {
    try {
      const stream = client.chat.completions.stream({
        model: model.name,
        messages: [{ role: 'user', content: `${text}\n\n${PROMPT}` }],
        response_format: zodResponseFormat(replySchema, 'questions'),
        temperature: 0.3,
        max_tokens: 900,
      });
      const questions = (await stream.finalChatCompletion()).choices[0]?.message.parsed?.questions ?? [];
      options.onQuestions(questions.map((question) => ({ ...source, ...question })));
    } catch (error) {
      console.error(`${source.file} p. ${source.sourcePage}: ${(error as Error).message}`);
    }
  });
  return (question) => pages.find((page) => samePage(page, question))?.text ?? '';
}
