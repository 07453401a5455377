import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { IMPORT_MESSAGES } from '@/domain/library/messages';
import { STUDY_LEVELS } from '@/domain/protocol/level';
import { MAX_FILE_BYTES } from '@/domain/protocol/model';
import { pickedFromBytes } from '@/services/filesInMemory';

import { inspectFile } from './support/inspectFile';

const USAGE = `Usage: npm run -s inspect -- FILE.pdf [--questions N] [--level ${STUDY_LEVELS.join('|')}]`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({
    questions: z.coerce.number().int().min(0).default(0),
    level: z.enum(STUDY_LEVELS).default('Everything'),
  }),
});

function readArguments(): z.infer<typeof argumentsSchema> {
  try {
    const options = { questions: { type: 'string' }, level: { type: 'string' } } as const;
    return argumentsSchema.parse(parseArgs({ allowPositionals: true, options }));
  } catch {
    console.error(USAGE);
    process.exit(2);
  }
}

async function main(): Promise<void> {
  const { positionals, values } = readArguments();
  // npm runs scripts in the project's folder, and notes where it was called from.
  const path = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  if ((await stat(path)).size > MAX_FILE_BYTES) throw new Error(IMPORT_MESSAGES['too-large']);
  const result = await inspectFile(pickedFromBytes(basename(path), await readFile(path)), values);
  process.stdout.write(`${JSON.stringify(result, null, 2)}\n`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
