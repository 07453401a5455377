import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { ScreenFrame } from '@/components/ui/ScreenFrame';

interface SetbackProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Stands in for a screen that cannot be shown. */
export function Setback({ title, message, actionLabel, onAction }: SetbackProps): ReactElement {
  return (
    <ScreenFrame foot={<ActionButton size="foot" label={actionLabel} onPress={onAction} />}>
      <BlankSlate icon={CircleAlert} tone="caution" title={title} message={message} />
    </ScreenFrame>
  );
}
