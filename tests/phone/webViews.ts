import { pathToFileURL } from 'node:url';
import type { Browser, Page } from '@playwright/test';
import { DOM_READY, getInjectEventScript, NATIVE_ACTION, NATIVE_ACTION_RESULT } from 'expo/src/dom/injection';

import { createPhoneReader } from '@/reader/hosts/phone/phoneReader';
import type { WebViewSession } from '@/reader/hosts/phone/webViewSession';

import type { Platform } from './releaseBundle';

type Actions = Record<string, (...args: unknown[]) => Promise<unknown>>;

/**
 * The app's own phone reader, with a Chromium tab for each web view. Messages take the form that
 * expo/src/dom/webview-wrapper.tsx gives them: JSON strings out of the page, and scripts into it.
 */
export async function phoneReaderIn(browser: Browser, platform: Platform, pagePath: string) {
  const context = await browser.newContext({ offline: true });
  const reader = createPhoneReader(async () => undefined);
  const views = new Map<WebViewSession, Promise<Page>>();
  const faults: string[] = [];
  context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
  context.on('request', (request) => /^(file|blob):/.test(request.url()) || faults.push(request.url()));

  async function mount(session: WebViewSession) {
    const page = await context.newPage();
    const initialProps = { names: Object.keys(session.actions), props: {} };
    // A script sent to a web view that has gone is lost, as it is on a phone.
    const emit = (type: string, data: object) =>
      page.evaluate(getInjectEventScript({ type, data })).catch(() => undefined);

    await page.exposeFunction('postToApp', async (message: string) => {
      const { type, data } = JSON.parse(message);
      if (type === DOM_READY) void emit('$$props', initialProps);
      if (type !== NATIVE_ACTION) return;
      const { uid, actionId, args } = data;
      void (session.actions as unknown as Actions)[actionId]!(...args).then(
        (result) => emit(NATIVE_ACTION_RESULT, { uid, actionId, result }),
        (error: Error) => emit(NATIVE_ACTION_RESULT, { uid, actionId, error: { message: error.message } }),
      );
    });
    const injected = JSON.stringify({ EXPO_DOM_HOST_OS: platform, initialProps });
    await page.addInitScript(`window.ReactNativeWebView = {
      postMessage: (message) => void postToApp(String(message)).catch(() => undefined),
      injectedObjectJson: () => ${JSON.stringify(injected)},
    }`);
    page.on('crash', session.lose);
    await page.goto(pathToFileURL(pagePath).href);
    return page;
  }

  reader.sessions.subscribe((sessions) => {
    for (const session of sessions) if (!views.has(session)) views.set(session, mount(session));
    for (const [session, view] of views) {
      if (sessions.includes(session)) continue;
      views.delete(session);
      void view.then((page) => page.close());
    }
  });

  const liveView = () => [...views.values()][0]!;
  return {
    reader,
    faults,
    liveView,
    viewCount: () => views.size,
    /** Ends the web view's process, as a phone does when it is short of memory. */
    async killView() {
      const page = await liveView();
      const crashed = page.waitForEvent('crash');
      void (await context.newCDPSession(page)).send('Page.crash').catch(() => undefined);
      await crashed;
    },
  };
}
