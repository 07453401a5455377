import type { AssembledProtocol } from '@/domain/reading/assembled';
import type { ReadFailure, ReadPage } from '@/reader/contract';

export type BridgeCall =
  | { method: 'open'; size: number }
  | { method: 'readPages'; pageNumbers: number[] }
  | { method: 'assemble'; pages: ReadPage[] };

export interface BridgeResults {
  open: number;
  readPages: null;
  assemble: AssembledProtocol;
}

export type BridgeOutcome = { result: BridgeResults[BridgeCall['method']] } | { failure: ReadFailure };

/**
 * The app's functions, as the reader's page sees them. All traffic starts in the page and is JSON,
 * so nothing is ever sent to a page that has not finished loading.
 */
export interface BridgeActions {
  /** Called once by each load of the page, so a second call means that the page was reloaded. */
  announce(): Promise<void>;
  /** Resolves when the app has work. There is one call at a time. */
  nextCall(): Promise<BridgeCall>;
  finishCall(outcome: BridgeOutcome): Promise<void>;
  /** As base64. */
  readFile(offset: number, length: number): Promise<string>;
  savePages(pages: ReadPage[]): Promise<void>;
  countScans(left: number): Promise<void>;
}
