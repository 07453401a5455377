import type { SectionContext } from '@/domain/facts/context';
import type { GenerateRequest, Item, WriterName } from '@/domain/generation/contract';

export interface Writer {
  readonly name: WriterName;
  /** How many requests it works on at once, and how many more may wait. */
  readonly capacity: { running: number; waiting: number };
  /**
   * Gives each item as soon as it is written, and ends early when the signal aborts.
   * Throws a `Refusal` if it could not work at all.
   */
  write(kind: GenerateRequest['kind'], context: SectionContext, signal: AbortSignal): AsyncIterable<Item>;
  isReady(): Promise<boolean>;
}
