import { LIMIT_REASONS } from '@/domain/allowances';

/** Why work stopped with something still to do. */
export type Interruption = 'offline' | 'unavailable' | 'cancelled';
export type Stop = 'done' | 'used-up' | 'limit' | Interruption;

export interface GenerationOutcome {
  added: number;
  stop: Stop;
  /** For the user. Null when there is nothing to explain. */
  message: string | null;
}

export const STOP_MESSAGES: Record<Stop, string | null> = {
  done: null,
  cancelled: null,
  'used-up': 'No more questions could be written that the page clearly supports.',
  limit: LIMIT_REASONS.questions,
  offline: 'Generation needs a connection; study existing items.',
  unavailable: 'The server that writes questions is not answering. Try again later.',
};

export function outcomeOf(stop: Stop, added: number): GenerationOutcome {
  return { added, stop, message: STOP_MESSAGES[stop] };
}

export function isInterruption(stop: Stop): stop is Interruption {
  return stop === 'offline' || stop === 'unavailable' || stop === 'cancelled';
}
