import type { ImportProgress } from '@/domain/library/importProgress';
import type { StudyLevel } from '@/domain/protocol/level';
import type { DocumentReader } from '@/reader/contract';
import type { Clock } from '@/services/clock';
import type { Database } from '@/services/database/database';
import type { ProtocolFiles } from '@/services/filesContract';

/** The generation job, as an import uses it. It moves a protocol to Ready, or to Draft with the reason. */
export interface ImportGeneration {
  /** Writes an import's whole share of questions. */
  spread(protocolId: string, signal: AbortSignal): Promise<unknown>;
  /** Writes only as many as Ready needs. */
  reachReady(protocolId: string, signal: AbortSignal): Promise<unknown>;
  /** False when it was cut short, and is worth another go. */
  writeOn(protocolId: string, topic: Topic, signal: AbortSignal): Promise<boolean>;
  /** Ends any writing for this protocol, whoever started it. */
  stop(protocolId: string): Promise<void>;
}

export interface Topic {
  sectionIds: string[];
  /** Only these passages of the sections. */
  passageOrdinals?: number[];
  count: number;
}

export interface ImportDeps {
  db: Database;
  files: ProtocolFiles;
  reader: DocumentReader;
  generation: ImportGeneration;
  clock: Clock;
  level(): StudyLevel;
  unlocked(): boolean;
}

export interface ImportRun {
  protocolId: string;
  signal: AbortSignal;
  /** The user was warned that this edition is unlike the one it replaces, and went on. */
  replacesAnyway?: boolean;
  report(progress: Partial<ImportProgress>): void;
}

export interface ImportOptions {
  isSample?: boolean;
  /** The protocol that this file is a newer edition of. */
  replacesId?: string;
}

export type ImportOutcome =
  /** The protocol's own status says how it went. */
  | { kind: 'ended' }
  /** It stopped, and its status cannot say so: the disk is full, or it is Ready. It resumes at the next start. */
  | { kind: 'stalled'; message: string }
  // For these three, nothing was saved.
  | { kind: 'refused'; message: string }
  | { kind: 'duplicate'; existingId: string }
  | { kind: 'needs-unlock' };
