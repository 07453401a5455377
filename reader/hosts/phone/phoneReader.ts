import { createStore, type StoreApi } from 'zustand/vanilla';
import { ReadError, type ByteSource, type DocumentReader, type OpenDocument } from '@/reader/contract';
import { WebViewLost, WebViewSession } from './webViewSession';

/** Web views lost in a row, with no page saved in between, before the reader gives up. */
const MAX_LOSSES = 3;

export interface PhoneReader extends DocumentReader {
  /** Each of these needs a web view on the screen. */
  sessions: StoreApi<WebViewSession[]>;
}

/**
 * The reader as the app sees it on a phone. When the system kills the web view, it starts another
 * once `inForeground` resolves, and goes on with the pages that were not yet saved.
 */
export function createPhoneReader(inForeground: () => Promise<void>): PhoneReader {
  const sessions = createStore<WebViewSession[]>(() => []);

  function mount(file: ByteSource): WebViewSession {
    const session: WebViewSession = new WebViewSession(file, () =>
      sessions.setState((all) => all.filter((other) => other !== session), true),
    );
    sessions.setState((all) => [...all, session], true);
    return session;
  }

  async function open(file: ByteSource): Promise<OpenDocument> {
    let session: WebViewSession | undefined;
    let pageCount = 0;
    let losses = 0;
    let closed = false;

    async function withWebView<T>(
      work: (live: WebViewSession) => Promise<T>,
      signal?: AbortSignal,
    ): Promise<T> {
      for (losses = 0; ; await inForeground()) {
        if (closed || signal?.aborted) throw signal?.reason ?? new ReadError('interrupted');
        try {
          if (!session || session.ended) {
            session = mount(file);
            pageCount = await session.call({ method: 'open', size: file.size });
          }
          return await work(session);
        } catch (error) {
          session?.end();
          losses += 1;
          if (!(error instanceof WebViewLost) || losses >= MAX_LOSSES) throw error;
        }
      }
    }

    await withWebView(async () => undefined);
    return {
      pageCount,
      async readPages(pageNumbers, { signal, onPages, onScansLeft }) {
        const unsaved = new Set(pageNumbers);
        const abort = (): void => session?.end(signal.reason);
        signal.addEventListener('abort', abort);
        await withWebView(
          (live) =>
            live.call(
              { method: 'readPages', pageNumbers: [...unsaved] },
              {
                onScansLeft,
                async onPages(pages) {
                  await onPages(pages);
                  for (const page of pages) unsaved.delete(page.pageNumber);
                  losses = 0;
                },
              },
            ),
          signal,
        ).finally(() => signal.removeEventListener('abort', abort));
      },
      assemble: (pages) => withWebView((live) => live.call({ method: 'assemble', pages })),
      async close() {
        closed = true;
        session?.end();
      },
    };
  }

  return { open, sessions };
}
