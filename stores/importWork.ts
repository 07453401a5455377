import { create } from 'zustand';

import { Importer, type ImportState } from '@/jobs/import/importer';
import { importGeneration } from '@/jobs/import/importGeneration';
import { protocolFiles } from '@/services/files';
import { documentReader } from '@/services/reader';

import { getDatabase } from './database';
import { generationDeps, spreadQuestions, stopGeneration } from './generationWork';

/** By protocol id: the imports that have run since the app started. */
const useImports = create<Record<string, ImportState>>(() => ({}));

let current: { importer: Importer; db: unknown } | undefined;

export function getImporter(): Importer {
  const db = getDatabase();
  if (current?.db !== db) {
    const { clock, level, unlocked } = generationDeps();
    const generation = { ...importGeneration(generationDeps), spread: spreadQuestions, stop: stopGeneration };
    const deps = { db, clock, level, unlocked, generation, files: protocolFiles, reader: documentReader };
    current = { db, importer: new Importer(deps, (id, state) => useImports.setState({ [id]: state })) };
  }
  return current.importer;
}

export function useImportState(protocolId: string): ImportState | undefined {
  return useImports((imports) => imports[protocolId]);
}

export function useAnyImportRunning(): boolean {
  return useImports((imports) => Object.values(imports).some((state) => state.outcome === null));
}

/** Resolves once nothing is left that could write. */
export function stopAllImports(): Promise<void> {
  return getImporter().cancelAll();
}
