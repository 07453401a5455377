import { toByteArray } from 'base64-js';
import { ReadError, type ByteSource, type DocumentReader, type OpenDocument } from '@/reader/contract';
import type { BridgeActions, BridgeCall, BridgeResults } from './bridge';

/** Encoding a piece blocks the app's JavaScript thread, so pieces stay small. */
const PIECE_BYTES = 256 * 1024;
/** Only files this small are read by several workers, each of which asks for all of it. */
const MAX_KEPT_BYTES = 32 * 2 ** 20;

function bridgedFile(actions: BridgeActions, size: number): ByteSource {
  const kept = new Map<string, Uint8Array>();
  return {
    size,
    async read(offset, length) {
      const key = `${offset}+${length}`;
      const known = kept.get(key);
      if (known) return known;
      const bytes = new Uint8Array(Math.min(length, size - offset));
      for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
        const piece = await actions.readFile(offset + at, Math.min(PIECE_BYTES, bytes.length - at));
        bytes.set(toByteArray(piece), at);
      }
      if (size <= MAX_KEPT_BYTES) kept.set(key, bytes);
      return bytes;
    },
  };
}

/** The page's side of the bridge. It serves one document, until its web view is removed. */
export async function serveBridge(actions: BridgeActions, reader: DocumentReader): Promise<never> {
  let document: OpenDocument;
  const perform = async (call: BridgeCall): Promise<BridgeResults[BridgeCall['method']]> => {
    switch (call.method) {
      case 'open':
        document = await reader.open(bridgedFile(actions, call.size));
        return document.pageCount;
      case 'readPages':
        await document.readPages(call.pageNumbers, {
          signal: new AbortController().signal,
          onPages: (pages) => actions.savePages(pages),
          onScansLeft: (left) => void actions.countScans(left),
        });
        return null;
      case 'assemble':
        return document.assemble(call.pages);
    }
  };

  await actions.announce();
  for (;;) {
    const outcome = await perform(await actions.nextCall()).then(
      (result) => ({ result }),
      (error: unknown) => ({
        failure: error instanceof ReadError ? error.failure : ('interrupted' as const),
      }),
    );
    await actions.finishCall(outcome);
  }
}
