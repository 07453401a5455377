import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { reminders } from '@/services/reminders';
import { savePreferences, usePreferences } from '@/stores/preferences';

import { reminderSchema } from './reminderSchema';

const USUAL_TIME = '19:00';

export function ReminderPanel(): ReactElement {
  const savedTime = usePreferences((preferences) => preferences.reminderTime);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reminderSchema),
    values: { time: savedTime ?? USUAL_TIME },
  });
  const change = useLocalMutation(async (_db, reminderTime: string | null) => {
    await (reminderTime ? reminders.schedule(reminderTime) : reminders.cancel());
    await savePreferences({ reminderTime });
  });
  const saveTime = handleSubmit(({ time }) => change.mutate(time));

  return (
    <Panel>
      <ToggleRow
        label="Daily reminder"
        detail={savedTime ? `Every day at ${savedTime}` : 'Off'}
        value={savedTime !== null}
        onChange={(on) => change.mutate(on ? USUAL_TIME : null)}
      />
      {savedTime !== null && (
        <>
          <TextField
            control={control}
            name="time"
            label="Reminder time (24-hour)"
            inputMode="numeric"
            maxLength={5}
            selectTextOnFocus
            onSubmitEditing={saveTime}
          />
          <ActionButton
            look="outlined"
            label="Save time"
            disabled={!formState.isDirty}
            busy={change.isPending}
            onPress={saveTime}
          />
        </>
      )}
      <Notice tone="bad" message={change.error?.message} />
    </Panel>
  );
}
