import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { PROTOCOL_FOLDER, type ProtocolFiles } from './filesContract';
import { sha256Hex } from './sha256';

const folder = () => new Directory(Paths.document, PROTOCOL_FOLDER);
const stored = (fileUri: string) => new File(Paths.document, fileUri);
/** Where expo-document-picker puts its copies, on both platforms. */
const pickerFolder = () => new Directory(Paths.cache, 'DocumentPicker');
const isPickersCopy = (uri: string) => uri.includes('/DocumentPicker/');

function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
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
  sha256: async (fileUri) => sha256Hex(await stored(fileUri).bytes()),
  async open(fileUri) {
    const file = stored(fileUri);
    return {
      size: file.size,
      async read(offset, length) {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
    };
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
