import { mkdirSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type * as Outside from './outside';

export const outside: typeof Outside = globalThis.outside;

/** What outlives the app's process: storage, the network and the system's services. */
export function newPhone() {
  const root = mkdtempSync(join(tmpdir(), 'phone-'));
  for (const folder of ['documents', 'cache/DocumentPicker'])
    mkdirSync(join(root, folder), { recursive: true });
  return {
    root,
    /** Counts launches. Native calls from an earlier one are never answered. */
    launch: 0,
    sqlite: outside.openNodeDriver(),
    keyValues: new Map<string, string>(),
    online: true,
    networkListeners: new Set<(state: object) => void>(),
    nextPick: null as Uint8Array | null,
    notificationsAllowed: true,
    notifications: new Map<string, object>(),
    excludedFromBackup: [] as string[],
  };
}

/** On the global, because each launch loads every module afresh. */
export const phone = (): ReturnType<typeof newPhone> => globalThis.phone;
