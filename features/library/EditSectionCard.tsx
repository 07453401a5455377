import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { ConfirmCard } from '@/components/ui/ConfirmCard';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { ToggleChip } from '@/components/ui/ToggleChip';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { CATEGORIES, type Section } from '@/domain/protocol/model';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { editSection, type SectionEdit } from '@/repositories/sections';

import { sectionSchema } from './forms';

export function EditSectionCard({
  section,
  onClose,
}: {
  section: Section;
  onClose: () => void;
}): ReactElement {
  const { id, title, category, excluded, extractedTitle } = section;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(sectionSchema),
    defaultValues: { title, category, excluded },
  });
  const edit = useLocalMutation((db, values: SectionEdit) => db.write((tx) => editSection(tx, id, values)), {
    onSuccess: onClose,
  });
  return (
    <ConfirmCard
      visible
      title="Edit section"
      confirmLabel="Save"
      busy={edit.isPending}
      error={edit.error && `The section could not be saved: ${edit.error.message}`}
      onConfirm={() => void handleSubmit((values) => edit.mutate(values))()}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        hint={title === extractedTitle ? undefined : `Printed as “${extractedTitle}”`}
      />
      <AppText kind="detail" ink="secondary">
        Category
      </AppText>
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <Row wrap role="radiogroup" aria-label="Category">
            {CATEGORIES.map((name) => (
              <ToggleChip
                key={name}
                role="radio"
                label={name}
                selected={field.value === name}
                onPress={() => field.onChange(name)}
              />
            ))}
          </Row>
        )}
      />
      <Controller
        control={control}
        name="excluded"
        render={({ field }) => (
          <ToggleRow
            label="Leave out of study"
            detail="It is not asked, and nothing is deleted."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </ConfirmCard>
  );
}
