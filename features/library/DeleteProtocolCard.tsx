import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmCard } from '@/components/ui/ConfirmCard';
import type { Protocol } from '@/domain/protocol/model';
import { goHome } from '@/hooks/goBack';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { getImporter } from '@/stores/importWork';

interface DeleteProtocolCardProps {
  protocol: Protocol;
  onClose: () => void;
}

export function DeleteProtocolCard({ protocol, onClose }: DeleteProtocolCardProps): ReactElement {
  const removal = useLocalMutation(() => getImporter().remove(protocol.id), { onSuccess: goHome });
  return (
    <ConfirmCard
      visible
      destructive
      title="Delete this protocol?"
      message={`“${protocol.name}” goes for good, with its PDF, questions and scenarios. Your streak and daily totals stay.`}
      confirmLabel="Delete"
      busy={removal.isPending}
      error={removal.error && `It could not be deleted: ${removal.error.message}`}
      onConfirm={removal.mutate}
      onClose={onClose}
    />
  );
}

export function DeleteProtocolButton({ protocol }: { protocol: Protocol }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton label="Delete" look="soft" onPress={() => setAsking(true)} />
      {asking && <DeleteProtocolCard protocol={protocol} onClose={() => setAsking(false)} />}
    </>
  );
}
