import type { ByteSource } from '@/reader/contract';

/** A file that the user chose, not yet the app's own. */
export interface PickedFile {
  name: string;
  /** 0 where the system does not say. */
  size: number;
  uri: string;
  /** Its content, in a browser. */
  blob?: Blob;
}

export const PROTOCOL_FOLDER = 'protocols';

export const fileUriFor = (protocolId: string): string => `${PROTOCOL_FOLDER}/${protocolId}.pdf`;

/** The stored PDFs. A `fileUri` is relative to the documents folder. */
export interface ProtocolFiles {
  keep(picked: PickedFile, fileUri: string): Promise<void>;
  /** Lets go of the picker's own copy. */
  discard(picked: PickedFile): Promise<void>;
  sha256(fileUri: string): Promise<string>;
  open(fileUri: string): Promise<ByteSource>;
  list(): Promise<string[]>;
  /** A file that is already gone is no error. */
  remove(fileUri: string): Promise<void>;
  /** Removes copies that the picker left behind when the app was closed. */
  removeLeftovers(): Promise<void>;
  removeAll(): Promise<void>;
}
