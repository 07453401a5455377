import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

/* While `npm run model` runs, a note in the data folder tells the backend where its model is. */

const noteSchema = z.object({ url: z.url(), name: z.string(), apiKey: z.string(), pid: z.int().positive() });
type Note = z.infer<typeof noteSchema>;

const notePath = (dataDir: string) => path.join(dataDir, 'local-model.json');

/** Returns the function that takes the note down. */
export function announceLocalModel(dataDir: string, note: Note): () => void {
  mkdirSync(dataDir, { recursive: true });
  writeFileSync(notePath(dataDir), JSON.stringify(note), { mode: 0o600 });
  return () => rmSync(notePath(dataDir), { force: true });
}

export function readLocalModel(dataDir: string): Omit<Note, 'pid'> | null {
  try {
    const { pid, ...model } = noteSchema.parse(JSON.parse(readFileSync(notePath(dataDir), 'utf8')));
    // Signal 0 sends nothing. It throws if a crash or a restart left the note behind.
    process.kill(pid, 0);
    return model;
  } catch {
    return null;
  }
}
