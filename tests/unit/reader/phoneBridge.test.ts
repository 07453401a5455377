import { afterEach, describe, expect, it, vi } from 'vitest';

import { ReadError, type DocumentReader } from '@/reader/contract';
import { createReader } from '@/reader/core/createReader';
import type { BridgeActions } from '@/reader/hosts/phone/bridge';
import { createPhoneReader } from '@/reader/hosts/phone/phoneReader';
import { serveBridge } from '@/reader/hosts/phone/serveBridge';
import type { WebViewSession } from '@/reader/hosts/phone/webViewSession';
import { everyPage, readWhole, sourceOf } from '@/tests/support/reading';

import { fakeHost } from './fakeHost';

const BYTES = Uint8Array.from({ length: 600_000 }, (_, index) => index % 251);
const asJson = <T>(value: T): T => (value === undefined ? value : JSON.parse(JSON.stringify(value)));

/** Only JSON crosses, and a page whose web view has gone gets no answer. */
function across(session: WebViewSession): BridgeActions {
  const entries = Object.entries(session.actions).map(([name, action]) => [
    name,
    async (...args: unknown[]) =>
      session.ended ? new Promise(() => undefined) : asJson(await action(...asJson(args))),
  ]);
  return Object.fromEntries(entries);
}

function phoneWith(inPage: DocumentReader | null, inForeground = async () => {}) {
  const reader = createPhoneReader(inForeground);
  const mounted: WebViewSession[] = [];
  reader.sessions.subscribe((sessions) => {
    for (const session of sessions.filter((each) => !mounted.includes(each))) {
      mounted.push(session);
      if (inPage) void serveBridge(across(session), inPage);
    }
  });
  return { reader, mounted, live: () => reader.sessions.getState() };
}

const pageReader = () => createReader(fakeHost().host);

afterEach(() => vi.useRealTimers());

describe('the phone’s bridge', () => {
  it('carries the file’s bytes unchanged', async () => {
    let received: Uint8Array | undefined;
    const { reader, live } = phoneWith({
      async open(file) {
        received = await file.read(7, file.size);
        throw new ReadError('password');
      },
    });
    await expect(reader.open(sourceOf(BYTES))).rejects.toMatchObject({ failure: 'password' });
    expect(Buffer.from(received!).equals(BYTES.subarray(7))).toBe(true);
    expect(live()).toEqual([]);
  });

  it.each([
    ['killed', (session: WebViewSession) => session.lose()],
    ['reloaded', (session: WebViewSession) => session.actions.announce()],
  ])('goes on with the unsaved pages each time the web view is %s', async (_, interfere) => {
    const { reader, mounted, live } = phoneWith(pageReader());
    const saved: number[] = [];
    await readWhole(reader, BYTES, async (pages) => {
      if (mounted.length <= 4) await interfere(live()[0]!);
      saved.push(...pages.map((page) => page.pageNumber));
    });
    expect(saved.sort((a, b) => a - b)).toEqual(everyPage({ pageCount: 40 }));
    expect(mounted).toHaveLength(5);
    expect(live()).toEqual([]);
  });

  it('starts no new web view until the app is back in front', async () => {
    let comeBack: (() => void) | undefined;
    const { reader, mounted } = phoneWith(pageReader(), () => new Promise((resolve) => (comeBack = resolve)));
    const reading = readWhole(reader, BYTES, async () => mounted[0]!.lose());
    await vi.waitUntil(() => comeBack);
    expect(mounted).toHaveLength(1);
    comeBack!();
    expect((await reading).pages).toHaveLength(40);
  });

  it('gives up on a web view that never loads', async () => {
    vi.useFakeTimers();
    const { reader, live } = phoneWith(null);
    const refused = expect(reader.open(sourceOf(BYTES))).rejects.toMatchObject({ failure: 'interrupted' });
    await vi.runAllTimersAsync();
    await refused;
    expect(live()).toEqual([]);
  });

  it('hands back the error of a failed save', async () => {
    const full = new Error('The disk is full');
    await expect(readWhole(phoneWith(pageReader()).reader, BYTES, () => Promise.reject(full))).rejects.toBe(
      full,
    );
  });

  it('removes the web view when cancelled', async () => {
    const { reader, live } = phoneWith(pageReader());
    const document = await reader.open(sourceOf(BYTES));
    const cancel = new AbortController();
    const onPages = vi.fn(async () => cancel.abort('cancelled'));
    await expect(document.readPages([1, 2, 3, 4], { signal: cancel.signal, onPages })).rejects.toBe(
      'cancelled',
    );
    expect(onPages).toHaveBeenCalledOnce();
    expect(live()).toEqual([]);
  });
});
