import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { PROTOCOL_FOLDER, type ProtocolFiles } from './filesContract';
import { sha256Hex } from './sha256';

const PIECE_BYTES = 4 * 1024 * 1024;

const folder = () => new Directory(Paths.document, PROTOCOL_FOLDER);
const stored = (fileUri: string) => new File(Paths.document, fileUri);
/** Where expo-document-picker puts its copies, on both platforms. */
const pickerFolder = () => new Directory(Paths.cache, 'DocumentPicker');
const isPickersCopy = (uri: string) => uri.includes('/DocumentPicker/');

function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function readPiece(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** In pieces: `bytes()` holds the file twice on Android's small Java heap. The screen gets a turn between them. */
async function readWhole(file: File): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(file.size);
  for (let offset = 0; offset < bytes.length; offset += PIECE_BYTES) {
    if (offset > 0) await new Promise((resolve) => setTimeout(resolve));
    bytes.set(readPiece(file, offset, Math.min(PIECE_BYTES, bytes.length - offset)), offset);
  }
  return bytes;
}

/** The address that the native viewer opens. It changes when iOS updates the app, so it is never stored. */
export const absoluteUri = (fileUri: string): string => stored(fileUri).uri;

export const protocolFiles: ProtocolFiles = {
  async keep({ uri }, fileUri) {
    folder().create({ idempotent: true });
    // A move needs no second 100 MB. The bundled sample must stay where it is.
    if (isPickersCopy(uri)) await new File(uri).move(stored(fileUri));
    else await new File(uri).copy(stored(fileUri));
  },
  async discard({ uri }) {
    if (isPickersCopy(uri)) removeIfPresent(new File(uri));
  },
  sha256: async (fileUri) => sha256Hex(await readWhole(stored(fileUri))),
  async open(fileUri) {
    const file = stored(fileUri);
    return { size: file.size, read: async (offset, length) => readPiece(file, offset, length) };
  },
  async list() {
    const entries = folder().exists ? folder().list() : [];
    return entries.map((entry) => `${PROTOCOL_FOLDER}/${entry.name}`);
  },
  remove: async (fileUri) => removeIfPresent(stored(fileUri)),
  removeLeftovers: async () => removeIfPresent(pickerFolder()),
  async removeAll() {
    removeIfPresent(folder());
    removeIfPresent(pickerFolder());
  },
};
