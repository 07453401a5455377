import type { ReactElement } from 'react';

import { Setback } from '@/features/shell/Setback';
import { goHome } from '@/hooks/goBack';

export default function UnknownAddress(): ReactElement {
  return (
    <Setback
      title="There is nothing here"
      message="This address is not part of the app."
      actionLabel="Go to Home"
      onAction={goHome}
    />
  );
}
