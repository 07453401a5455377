import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';

import { protocolFiles } from '@/services/files';
import { onOnlineChange } from '@/services/network';
import { getImporter, useAnyImportRunning } from '@/stores/importWork';

/** A phone that sleeps suspends the reader. */
function StayAwake(): null {
  useKeepAwake('import', { suppressDeactivateWarnings: true });
  return null;
}

/** Takes up imports that were cut short, whichever screen is showing. */
export function ImportWork(): ReactElement | null {
  useEffect(() => {
    const resume = (): void => void getImporter().resumeAll().catch(console.warn);
    protocolFiles.removeLeftovers().catch(console.warn);
    resume();
    return onOnlineChange((online) => online && resume());
  }, []);
  return useAnyImportRunning() ? <StayAwake /> : null;
}
