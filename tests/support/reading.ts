import type { DocumentReader, OpenDocument, ReadOptions, ReadPage } from '@/reader/contract';

export const sourceOf = (bytes: Uint8Array) => ({
  size: bytes.length,
  read: async (offset: number, length: number) => bytes.slice(offset, offset + length),
});

export const everyPage = (document: Pick<OpenDocument, 'pageCount'>) =>
  Array.from({ length: document.pageCount }, (_, index) => index + 1);

/** Opens, reads and assembles a whole file, as an import does. */
export async function readWhole(reader: DocumentReader, bytes: Uint8Array, onPages?: ReadOptions['onPages']) {
  const document = await reader.open(sourceOf(bytes));
  try {
    const read: ReadPage[] = [];
    await document.readPages(everyPage(document), {
      signal: new AbortController().signal,
      async onPages(pages) {
        read.push(...pages);
        await onPages?.(pages);
      },
    });
    return await document.assemble(read);
  } finally {
    await document.close();
  }
}
