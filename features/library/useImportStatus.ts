import { router } from 'expo-router';

import type { ImportProgress } from '@/domain/library/importProgress';
import type { Protocol, ProtocolStatus } from '@/domain/protocol/model';
import { getImporter, useImportState } from '@/stores/importWork';
import type { Tone } from '@/theme';

export const STATUS_TONES: Record<ProtocolStatus, Tone> = {
  Draft: 'caution',
  Processing: 'note',
  Ready: 'good',
  Failed: 'bad',
};

export interface ImportStatus {
  status: ProtocolStatus;
  /** Why it is a Draft or Failed, or why a Ready one stopped writing. */
  reason: string | null;
  /** While the import runs. */
  progress: ImportProgress | null;
}

/** The stored status, corrected by what is really running: a full disk can stop an import without a record. */
export function useImportStatus(protocol: Protocol): ImportStatus {
  const state = useImportState(protocol.id);
  const progress = state && !state.outcome ? state : null;
  const stalled = state?.outcome?.kind === 'stalled' ? state.outcome.message : null;
  if (protocol.status === 'Ready' && !protocol.replacesId)
    return { status: 'Ready', reason: stalled, progress };
  if (progress) return { status: 'Processing', reason: null, progress };
  if (protocol.status === 'Draft' || protocol.status === 'Failed') {
    return { status: protocol.status, reason: stalled ?? protocol.errorMessage, progress };
  }
  // Otherwise it is about to resume, or its end is about to be read.
  return { status: stalled ? 'Draft' : 'Processing', reason: stalled, progress };
}

/** Continue or Retry. It runs on whether or not the screen stays. */
export function proceedWithImport(id: string): void {
  void getImporter()
    .proceed(id)
    .then(({ kind }) => kind === 'needs-unlock' && router.navigate('/paywall?reason=protocols'));
}
