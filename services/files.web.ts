import { PROTOCOL_FOLDER, type ProtocolFiles } from './filesContract';
import { sha256Hex } from './sha256';

const nameOf = (fileUri: string) => fileUri.slice(PROTOCOL_FOLDER.length + 1);

/** In the origin's private file system. */
async function folder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(PROTOCOL_FOLDER, { create: true });
}

async function stored(fileUri: string): Promise<File> {
  return (await (await folder()).getFileHandle(nameOf(fileUri))).getFile();
}

async function list(): Promise<string[]> {
  const names: string[] = [];
  const directory = (await folder()) as FileSystemDirectoryHandle & { keys(): AsyncIterable<string> };
  for await (const name of directory.keys()) names.push(`${PROTOCOL_FOLDER}/${name}`);
  return names;
}

async function remove(fileUri: string): Promise<void> {
  try {
    await (await folder()).removeEntry(nameOf(fileUri));
  } catch (error) {
    if ((error as DOMException).name !== 'NotFoundError') throw error;
  }
}

export const protocolFiles: ProtocolFiles = {
  async keep({ blob }, fileUri) {
    if (!blob) throw new Error('The browser did not hand over the file.');
    const handle = await (await folder()).getFileHandle(nameOf(fileUri), { create: true });
    // A pipe that fails aborts the write, which frees the file for removal.
    await blob.stream().pipeTo(await handle.createWritable());
  },
  discard: async ({ uri }) => URL.revokeObjectURL(uri),
  sha256: async (fileUri) => sha256Hex(new Uint8Array(await (await stored(fileUri)).arrayBuffer())),
  async open(fileUri) {
    const file = await stored(fileUri);
    return {
      size: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },
  list,
  remove,
  // A browser's picker makes no copy.
  removeLeftovers: async () => undefined,
  async removeAll() {
    await Promise.all((await list()).map(remove));
  },
};
