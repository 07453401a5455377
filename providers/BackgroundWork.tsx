import type { ReactElement } from 'react';

import { ImportWork } from './ImportWork';
import { ReaderMount } from './ReaderMount';

/** What carries on whichever screen is showing. */
export function BackgroundWork(): ReactElement {
  return (
    <>
      <ReaderMount />
      <ImportWork />
    </>
  );
}
