import type { ReactElement } from 'react';
import { ReaderViews } from '@/services/reader';

/** Sits at the root, so that reading goes on whichever screen is showing. */
export function ReaderMount(): ReactElement {
  return <ReaderViews />;
}
