import type { ReactElement } from 'react';

import { ActionButton } from './ActionButton';
import { Overlay, type OverlayProps } from './Overlay';

/** Choices, usually as bare `ListRow`s with icons. */
export function BottomSheet({ children, ...overlay }: OverlayProps): ReactElement {
  return (
    <Overlay place="bottom" {...overlay}>
      {children}
      <ActionButton label="Close" look="soft" onPress={overlay.onClose} />
    </Overlay>
  );
}
