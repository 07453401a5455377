import type * as samplePdfs from '@/tests/support/samplePdfs';

export type Wording = string | RegExp;

/** One user's hands and eyes. The browser and the two phone presets each supply them. */
export interface AppDriver {
  samples: typeof samplePdfs;
  /** Starts the app on Home. If it is running, it is killed first. */
  launch(): Promise<void>;
  /** Removes all that the app stored. The store's own record of a purchase stays. */
  uninstall(): Promise<void>;
  tap(name: Wording, role?: 'button' | 'checkbox'): Promise<void>;
  type(label: string, text: string): Promise<void>;
  /** Waits for the text to show, and returns it. */
  see(text: Wording): Promise<string>;
  /** Waits for the accessible name to show, and returns it. */
  seeLabel(label: Wording): Promise<string>;
  /** Taps the button, and answers the picker that it opens. */
  pick(button: string, pdf: Uint8Array): Promise<void>;
  /** Waits until the PDF engine has this page on screen. */
  seePdfPage(page: number): Promise<void>;
  setOnline(online: boolean): Promise<void>;
  setClock(now: Date): Promise<void>;
  /** Reads the database file itself. */
  query(sql: string): Promise<Record<string, any>[]>;
  countStoredPdfs(): Promise<number>;
  /** What the backend has on disk. */
  receivedFeedback(): string;
}
