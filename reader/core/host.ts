import type { EngineName } from '@/reader/workers/contract';
import type { Machine } from './capacity';
import type { Thread } from './supervisedWorker';

/** All that differs between Node, the web and a phone's web view. */
export interface Host extends Machine {
  spawn(engine: EngineName): Promise<Thread>;
}
