import type { ReactElement } from 'react';

import { ExtrasWork } from './ExtrasWork';
import { ImportWork } from './ImportWork';
import { ReaderMount } from './ReaderMount';

/** What carries on whichever screen is showing. */
export function BackgroundWork(): ReactElement {
  return (
    <>
      <ReaderMount />
      <ImportWork />
      <ExtrasWork />
    </>
  );
}
