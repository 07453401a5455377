import type { ReactElement } from 'react';

import { SAMPLE_WARNING } from '@/domain/protocol/model';

import { StatePill } from './StatePill';

/** Goes wherever a dose from the sample protocol is shown. */
export function SampleWarning({ isSample }: { isSample: boolean }): ReactElement | null {
  return isSample ? <StatePill tone="caution" label={SAMPLE_WARNING} /> : null;
}
