export const CATEGORIES = ['Treatment', 'Medication', 'Procedure', 'Policy'] as const;
export type Category = (typeof CATEGORIES)[number];

export type ProtocolStatus = 'Draft' | 'Processing' | 'Ready' | 'Failed';

export const MAX_PAGES = 500;
export const MAX_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_NAME_LENGTH = 80;
export const QUESTIONS_FOR_READY = 10;
export const SAMPLE_WARNING = 'Fictional. Not for patient care';

export interface Protocol {
  id: string;
  name: string;
  agencyLabel: string | null;
  /** Relative to the documents folder, which iOS moves on update. */
  fileUri: string;
  pageCount: number;
  fileHash: string;
  status: ProtocolStatus;
  /** Why it is Failed, or why it is a Draft. */
  errorMessage: string | null;
  isSample: boolean;
  /** Set while this is a newer edition that has not yet taken the other's place. */
  replacesId: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface PageText {
  pageNumber: number;
  text: string;
  source: 'Embedded' | 'OCR';
}

/** A section as found in the document. Neighbours may share a page. */
export interface FoundSection {
  title: string;
  category: Category;
  startPage: number;
  endPage: number;
}

export interface Section extends FoundSection {
  id: string;
  protocolId: string;
  /** The title as printed. Only this one is sent to the backend. */
  extractedTitle: string;
  /** The user left it out of study. */
  excluded: boolean;
}
