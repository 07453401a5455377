import type { Category } from '@/domain/protocol/model';
import type { Passage } from '@/domain/protocol/passage';

export interface ContextPassage extends Passage {
  /** It limits or explains its neighbours, but nothing is asked about it. */
  contextOnly?: boolean;
}

/** A section, or the part of one that a request carried. Passages are in reading order. */
export interface SectionContext {
  title: string;
  category: Category;
  passages: ContextPassage[];
}
