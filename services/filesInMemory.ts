import { createHash } from 'node:crypto';

import type { PickedFile, ProtocolFiles } from './filesContract';

export function pickedFromBytes(name: string, bytes: Uint8Array): PickedFile {
  return { name, size: bytes.length, uri: name, blob: new Blob([bytes as Uint8Array<ArrayBuffer>]) };
}

/** The same store outside the app, for `inspect`, tests and benchmarks. */
export function createMemoryFiles(): ProtocolFiles {
  const files = new Map<string, Uint8Array>();
  function stored(fileUri: string): Uint8Array {
    const bytes = files.get(fileUri);
    if (!bytes) throw new Error(`No such file: ${fileUri}`);
    return bytes;
  }
  return {
    async keep({ blob }, fileUri) {
      files.set(fileUri, new Uint8Array((await blob?.arrayBuffer()) ?? new ArrayBuffer(0)));
    },
    discard: async () => undefined,
    sha256: async (fileUri) => createHash('sha256').update(stored(fileUri)).digest('hex'),
    async open(fileUri) {
      const bytes = stored(fileUri);
      return { size: bytes.length, read: async (offset, length) => bytes.slice(offset, offset + length) };
    },
    list: async () => [...files.keys()],
    remove: async (fileUri) => void files.delete(fileUri),
    removeLeftovers: async () => undefined,
    removeAll: async () => files.clear(),
  };
}
