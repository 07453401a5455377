import axios, { type AxiosResponse } from 'axios';

export const REQUEST_TIMEOUT_MS = 30_000;

export interface BackendAddress {
  baseUrl: string;
  timeoutMs?: number;
}

/** The backend gave no complete reply. */
export class NoReplyError extends Error {}

/** Resolves with a reply of any status. */
export async function postToBackend(
  { baseUrl, timeoutMs = REQUEST_TIMEOUT_MS }: BackendAddress,
  path: string,
  body: unknown,
  signal?: AbortSignal,
): Promise<AxiosResponse<unknown>> {
  // axios's own `timeout` does not cover a reply that trickles in.
  const deadline = new AbortController();
  const giveUp = () => deadline.abort();
  const timer = setTimeout(giveUp, timeoutMs);
  signal?.addEventListener('abort', giveUp);
  if (signal?.aborted) giveUp();
  try {
    return await axios.post(path, body, {
      baseURL: baseUrl,
      signal: deadline.signal,
      validateStatus: null,
      // React Native sends stored cookies unless told not to.
      withCredentials: false,
    });
  } catch (cause) {
    const message = deadline.signal.aborted
      ? 'The server took too long.'
      : 'The server could not be reached.';
    throw new NoReplyError(message, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', giveUp);
  }
}
