import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { STUDY_LEVELS } from '@/domain/protocol/level';
import { readSettings, type ModelSettings, type Settings } from '@/server/settings';
import { builtInWriter } from '@/server/writers/builtIn';
import { connectModel } from '@/server/writers/model/chatModel';
import { createModelWriter } from '@/server/writers/model/modelWriter';

import { importFile, type ImportRun } from './importFile';
import { inParallel } from './inParallel';
import { writeWithPlainPrompt } from './plainPrompt';
import { dropsTable, importsTable, plainTable, plantedTable } from './report';
import { drawSample, type SampledQuestion } from './sample';

const USAGE = `Usage: npm run eval -- FOLDER_OR_PDF... [options]

  --writer     built-in, model or plain (the same model with a plain prompt and no checks).
               Left out: built-in, and model too if one is set.
  --questions  At most this many for each file (120).
  --level      ${STUDY_LEVELS.join(', ')} (Everything).
  --sample     How many questions to draw for judging (100).
  --seed       For that draw (1).
  --out        Where to write (.cache/eval). A stopped plain run carries on from there.`;

const argumentsSchema = z.object({
  writer: z.enum(['built-in', 'model', 'plain']).optional(),
  questions: z.coerce.number().int().min(1).default(120),
  level: z.enum(STUDY_LEVELS).default('Everything'),
  sample: z.coerce.number().int().min(1).default(100),
  seed: z.string().default('1'),
  out: z.string().default('.cache/eval'),
});
type Job = z.infer<typeof argumentsSchema> & { files: string[]; settings: Settings };

// npm runs scripts in the project's folder, and notes where it was called from.
const fromCaller = (given: string) => path.resolve(process.env.INIT_CWD ?? '.', given);

function pdfsAt(place: string): string[] {
  const all = /\.pdf$/i.test(place) ? [place] : readdirSync(place).map((name) => path.join(place, name));
  return all.filter((file) => /\.pdf$/i.test(file)).sort();
}

function readJob(): Job {
  const options = Object.fromEntries(
    Object.keys(argumentsSchema.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const { positionals, values } = parseArgs({ allowPositionals: true, options });
  const parsed = argumentsSchema.safeParse(values);
  const files = positionals.map(fromCaller).flatMap(pdfsAt);
  if (!parsed.success || !files.length) throw new Error(USAGE);
  return { ...parsed.data, out: fromCaller(parsed.data.out), files, settings: readSettings(process.env) };
}

function save(file: string, value: unknown): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(value, null, 1));
}

function modelOf({ settings }: Job): ModelSettings {
  if (!settings.model)
    throw new Error('No model is set. Start `npm run model`, or set MODEL_URL and MODEL_NAME.');
  return settings.model;
}

async function measureWriter(job: Job, name: 'built-in' | 'model'): Promise<void> {
  const drops: string[] = [];
  const onDropped = (reason: string) => drops.push(reason);
  const writer =
    name === 'model'
      ? createModelWriter(connectModel(modelOf(job)), { concurrency: modelOf(job).concurrency, onDropped })
      : builtInWriter;
  const runs: ImportRun[] = [];
  const replied: SampledQuestion[] = [];
  await inParallel(job.files, writer.capacity.running, async (file) => {
    try {
      const run = await importFile(file, {
        ...job,
        writer,
        answerWithinMs: job.settings.answerWithinMs,
        // A model's run takes long, so nothing waits for its end to be saved.
        onReply(questions) {
          if (name !== 'model') return;
          replied.push(...questions);
          save(path.join(job.out, 'model-replies.json'), { questions: replied, drops });
        },
      });
      runs.push(run);
      save(path.join(job.out, name, run.file.replace(/\.pdf$/i, '.json')), run.inspection);
      console.error(`${run.file}: ${run.questions.length}`);
    } catch (error) {
      console.error(`${path.basename(file)}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  });

  const sampleFile = path.join(job.out, `${name}.json`);
  save(
    sampleFile,
    drawSample(
      runs.flatMap((run) => run.questions),
      job.sample,
      job.seed,
    ),
  );
  console.log(
    `## ${name === 'model' ? modelOf(job).name : 'The built-in writer'}\n\n${importsTable(runs)}\n`,
  );
  if (name === 'model') console.log(`${dropsTable(drops, replied.length)}\n`);
  console.log(`Sample for judging (seed ${job.seed}): ${sampleFile}\n`);
}

async function measurePlainPrompt(job: Job): Promise<void> {
  const sampleFile = path.join(job.out, 'plain.json');
  const written: SampledQuestion[] = existsSync(sampleFile)
    ? JSON.parse(readFileSync(sampleFile, 'utf8'))
    : [];
  const textOf = await writeWithPlainPrompt(modelOf(job), job.files, {
    count: job.sample,
    seed: job.seed,
    written,
    onQuestions(questions) {
      written.push(...questions);
      save(sampleFile, written);
    },
  });
  console.log(`## ${modelOf(job).name}, plain prompt, no checks\n\n${plainTable(written, textOf)}`);
  console.log(`\nSample for judging (seed ${job.seed}): ${sampleFile}`);
}

async function main(): Promise<void> {
  const job = readJob();
  if (job.writer === 'plain') return measurePlainPrompt(job);
  if (job.writer !== 'model') await measureWriter(job, 'built-in');
  if (job.writer === 'model' || (!job.writer && job.settings.model)) await measureWriter(job, 'model');
  console.log(`## The checks\n\n${plantedTable()}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
