import type { FoundSection, PageText } from '@/domain/protocol/model';
import type { Passage } from '@/domain/protocol/passage';

export interface SectionedPassage extends Passage {
  /** Into `sections`. Null on covers, contents and revision logs. */
  sectionIndex: number | null;
}

/** A line of the import report. */
export interface Finding {
  kind: 'unreadable' | 'uncertain' | 'contradiction';
  page: number;
  detail: string;
}

/** All that is known of a document once every page has been read. */
export interface AssembledProtocol {
  suggestedName: string | null;
  suggestedAgency: string | null;
  pages: PageText[];
  passages: SectionedPassage[];
  sections: FoundSection[];
  findings: Finding[];
}
