import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ActionButton } from '@/components/ui/ActionButton';
import { TextField } from '@/components/ui/TextField';

function pageSchema(pageCount: number) {
  const isPage = (typed: string): boolean =>
    /^\d+$/.test(typed) && Number(typed) >= 1 && Number(typed) <= pageCount;
  return z.object({ page: z.string().trim().refine(isPage, `Enter a page from 1 to ${pageCount}.`) });
}

export function PageJump({
  pageCount,
  onJump,
}: {
  pageCount: number;
  onJump(page: number): void;
}): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(pageSchema(pageCount)),
    defaultValues: { page: '' },
  });
  const jump = handleSubmit(({ page }) => onJump(Number(page)));
  return (
    <>
      <TextField
        control={control}
        name="page"
        label="Page number"
        hint={`From 1 to ${pageCount}, counted from the first page of the file.`}
        inputMode="numeric"
        returnKeyType="go"
        autoFocus
        onSubmitEditing={() => void jump()}
      />
      <ActionButton label="Go" onPress={() => void jump()} />
    </>
  );
}
