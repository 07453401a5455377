import type { ReactElement } from 'react';

/** What carries on whichever screen is showing. */
export function BackgroundWork(): ReactElement {
  return <></>;
}
