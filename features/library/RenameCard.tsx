import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmCard } from '@/components/ui/ConfirmCard';
import { TextField } from '@/components/ui/TextField';
import type { Protocol } from '@/domain/protocol/model';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { renameProtocol } from '@/repositories/protocols';

import { renameSchema, type RenameValues } from './forms';

export function RenameCard({ protocol, onClose }: { protocol: Protocol; onClose: () => void }): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: protocol.name, agencyLabel: protocol.agencyLabel ?? '' },
  });
  const rename = useLocalMutation(
    (db, { name, agencyLabel }: RenameValues) =>
      db.write((tx) =>
        renameProtocol(tx, protocol.id, { name, agencyLabel: agencyLabel || null }, new Date()),
      ),
    { onSuccess: onClose },
  );
  const save = (): void => void handleSubmit((values) => rename.mutate(values))();
  return (
    <ConfirmCard
      visible
      title="Rename protocol"
      confirmLabel="Save"
      busy={rename.isPending}
      error={rename.error && `The name could not be saved: ${rename.error.message}`}
      onConfirm={save}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={save}
      />
      <TextField control={control} name="agencyLabel" label="Agency (optional)" onSubmitEditing={save} />
    </ConfirmCard>
  );
}
