import { createNodeReader } from '@/reader/hosts/node';
import { serveBridge } from '@/reader/hosts/phone/serveBridge';
import { startBackend } from '@/tests/support/backendProcess';

export { openNodeDriver } from '@/services/database/nodeDriver';
export { storedBy } from '@/tests/support/backendProcess';
export * as samples from '@/tests/support/samplePdfs';

export const startBackendFromSource = () =>
  startBackend([process.execPath, '--import', 'tsx', 'server/main.ts']);

const asJson = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));

/** The real reader behind the real bridge, with all traffic passed as JSON. Returns the way to remove it. */
export function loadReaderPage(actions) {
  const reader = createNodeReader({ cores: 1 });
  let opening;
  const bridged = Object.entries(actions).map(([name, action]) => [
    name,
    async (...args) => asJson(await action(...asJson(args))),
  ]);
  void serveBridge(Object.fromEntries(bridged), { open: (file) => (opening = reader.open(file)) });
  return () =>
    void opening?.then(
      (document) => document.close(),
      () => undefined,
    );
}
