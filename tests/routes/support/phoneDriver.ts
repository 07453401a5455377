import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { storageKeys } from '@/constants/storageKeys';
import type { AppDriver } from '@/tests/acceptance/driver';

import { newPhone, outside, phone } from './phone';

const PATIENT = { timeout: 120_000, interval: 100 };
const RealDate = Date;

/** Loads every module afresh, as a new process would. */
function renderApp() {
  jest.resetModules();
  // Imports and queries finish in their own time, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const library = jest.requireActual('@testing-library/react-native/pure');
  const { createElement } = jest.requireActual('react');
  const { ExpoRoot } = jest.requireActual('expo-router');
  const { getMockContext } = jest.requireActual('expo-router/build/testing-library/mock-config');
  library.render(createElement(ExpoRoot, { context: getMockContext('./app'), location: '/' }));
  return library;
}

/** A new phone and a new backend. Call `finish` after the test. */
export async function phoneDriver(): Promise<AppDriver & { finish(): Promise<void> }> {
  const backend = await outside.startBackendFromSource();
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: backend.url, EXPO_ROUTER_IMPORT_MODE: 'sync' });
  globalThis.phone = newPhone();
  const complaints = jest.spyOn(console, 'error').mockClear();
  let app;

  const first = async (by, ...query) =>
    (await app.screen[`findAllBy${by}`](query[0], query[1] ?? {}, PATIENT))[0];
  const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

  async function kill() {
    app?.cleanup();
    phone().launch += 1;
    await phone()
      .sqlite.script('ROLLBACK')
      .catch(() => undefined);
  }

  async function discardPhone() {
    await kill();
    await phone().sqlite.close();
    rmSync(phone().root, { recursive: true });
  }

  async function tap(name, role = 'button') {
    app.fireEvent.press(await first('Role', role, { name, disabled: false }));
  }

  return {
    samples: outside.samples,
    async launch(firstWords = 'Today') {
      await kill();
      app = renderApp();
      await first('Text', firstWords);
    },
    async uninstall() {
      const bought = phone().keyValues.get(storageKeys.storeAccount)!;
      await discardPhone();
      globalThis.phone = newPhone();
      phone().keyValues.set(storageKeys.storeAccount, bought);
    },
    tap,
    type: async (label, text) => app.fireEvent.changeText(await first('LabelText', label), text),
    see: async (text) => textOf(await first('Text', text)),
    seeLabel: async (label) => {
      const { props } = await first('LabelText', label);
      return props['aria-label'] ?? props.accessibilityLabel;
    },
    async pick(button, pdf) {
      phone().nextPick = pdf;
      await tap(button);
    },
    async seePdfPage(page) {
      const { props } = await app.waitFor(() => app.screen.UNSAFE_getByType('NativePdf'), PATIENT);
      expect(props.page).toBe(page);
      expect(existsSync(props.source.uri.replace('file://', ''))).toBe(true);
    },
    async setOnline(online) {
      phone().online = online;
      app.act(() => phone().networkListeners.forEach((listener) => listener({ isConnected: online })));
    },
    async setClock(now) {
      const ahead = now.getTime() - RealDate.now();
      const moved = () => RealDate.now() + ahead;
      globalThis.Date = new Proxy(RealDate, {
        construct: (_, args) => Reflect.construct(RealDate, args.length ? args : [moved()]),
        get: (_, name) => (name === 'now' ? moved : RealDate[name]),
      });
    },
    query: (sql) => phone().sqlite.all(sql, []),
    async countStoredPdfs() {
      const entries = readdirSync(join(phone().root), { recursive: true, withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).length;
    },
    receivedFeedback: () => outside.storedBy(backend),
    async finish() {
      globalThis.Date = RealDate;
      await discardPhone();
      await backend.stop();
      expect(complaints).not.toHaveBeenCalled();
    },
  };
}
