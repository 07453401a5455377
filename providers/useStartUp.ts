import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { openMigratedDatabase } from '@/repositories/schema/migrate';
import { openExpoDriver } from '@/services/database/expoDriver';
import { prepareOfflineStart } from '@/services/offline/offlineStart';
import { claimStorage } from '@/services/storageClaim';
import { setDatabase } from '@/stores/database';
import { loadEntitlement } from '@/stores/entitlement';
import { loadPreferences } from '@/stores/preferences';

import { createLocalQueryClient } from './queryClient';

export type StartUp =
  | { stage: 'loading' }
  | { stage: 'other-tab' }
  | { stage: 'failed'; error: Error }
  | { stage: 'ready'; queryClient: QueryClient };

async function start(report: (startUp: StartUp) => void): Promise<void> {
  await claimStorage(() => report({ stage: 'other-tab' }));
  const [db] = await Promise.all([
    openExpoDriver().then(openMigratedDatabase),
    loadPreferences(),
    prepareOfflineStart(),
  ]);
  setDatabase(db);
  await loadEntitlement();
  report({ stage: 'ready', queryClient: createLocalQueryClient(db) });
}

export function useStartUp(): StartUp {
  const [startUp, setStartUp] = useState<StartUp>({ stage: 'loading' });
  useEffect(() => {
    start(setStartUp).catch((error: Error) => setStartUp({ stage: 'failed', error }));
  }, []);
  return startUp;
}
