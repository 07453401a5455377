import type { PageLevel } from '@/domain/protocol/level';
import type { PageBox, Population } from '@/domain/protocol/passage';

import type { QuestionItem } from './contract';

/** An item that passed the checks against its whole section, with what the checks learnt of it. */
export interface CheckedQuestion extends QuestionItem {
  /** The same for any two questions on one fact, in any edition. */
  factKey: string;
  /** The passage that holds the answer. */
  passageOrdinal: number;
  level: PageLevel | null;
  population: Population;
  /** What the quote stands under, outermost first. */
  headings: string[];
  /** Where the quote is on its page. */
  boxes: PageBox[];
}

export interface Question extends CheckedQuestion {
  id: string;
  protocolId: string;
  sectionId: string;
  generatedAt: string;
  flagged: boolean;
  /** A newer edition no longer supports it. */
  retired: boolean;
}
