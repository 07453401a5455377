import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useLocalMutation } from '@/hooks/useLocalMutation';
import { pickPdf } from '@/services/picker';
import { loadSampleFile } from '@/services/sampleFile';
import { getImporter } from '@/stores/importWork';
import { savePreferences, usePreferences } from '@/stores/preferences';

export type ImportSource = 'picker' | 'sample';

/** Gets a file, starts its import, and shows the progress in place of this screen. */
export function useStartImport(replacesId?: string): UseMutationResult<void, Error, ImportSource> {
  return useLocalMutation(async (_db, source: ImportSource) => {
    const isSample = source === 'sample';
    const picked = await (isSample ? loadSampleFile() : pickPdf());
    if (!picked) return;
    // The level is asked once. Passing it by is an answer too.
    if (!usePreferences.getState().studyLevel) await savePreferences({ studyLevel: 'Everything' });
    const { id } = getImporter().begin(picked, { isSample, replacesId });
    router.replace({ pathname: '/import/[id]', params: { id, ...(replacesId && { replaces: replacesId }) } });
  });
}

export function describeStartFailure({ error, variables }: ReturnType<typeof useStartImport>): string | null {
  if (!error) return null;
  return variables === 'sample'
    ? 'The sample could not be loaded. Check your connection and try again.'
    : `That file could not be opened (${error.message}). Check that it has finished downloading and that there is space for it.`;
}
