import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TextField } from '@/components/ui/TextField';
import { ToggleChip } from '@/components/ui/ToggleChip';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { queueFeedback } from '@/repositories/feedback';
import { deviceInfo } from '@/services/deviceInfo';
import { sendFeedback } from '@/stores/feedbackWork';

import { EMPTY_DRAFT, feedbackDraft, type FeedbackDraft, feedbackFormSchema } from './feedbackDraft';
import { FeedbackHistory } from './FeedbackHistory';

export function FeedbackScreen(): ReactElement {
  const { control, handleSubmit, reset, subscribe } = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: feedbackDraft.getState(),
  });
  const type = useController({ control, name: 'type' }).field;
  const includeDevice = useController({ control, name: 'includeDevice' }).field;
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => feedbackDraft.setState(values) }),
    [subscribe],
  );
  const scroll = useRef<ScrollView>(null);
  const formHeight = useRef(0);
  const submit = useLocalMutation(
    (db, draft: FeedbackDraft) =>
      db.write((tx) => queueFeedback(tx, { ...draft, device: deviceInfo() }, new Date())),
    {
      onSuccess() {
        reset(EMPTY_DRAFT);
        Keyboard.dismiss();
        // On a small screen, the report's status would be out of sight.
        scroll.current?.scrollTo({ y: formHeight.current, animated: false });
        sendFeedback().catch(console.warn);
      },
    },
  );

  return (
    <ScreenFrame
      title="Feedback"
      scrollRef={scroll}
      subtitle="Report a bug, or tell us what you think"
      foot={
        <ActionButton
          size="foot"
          label="Send"
          busy={submit.isPending}
          onPress={handleSubmit((draft) => submit.mutate(draft))}
        />
      }
    >
      <Panel onLayout={({ nativeEvent }) => (formHeight.current = nativeEvent.layout.height)}>
        <Row wrap role="radiogroup" aria-label="Type">
          {feedbackFormSchema.shape.type.options.map((option) => (
            <ToggleChip
              key={option}
              role="radio"
              label={option}
              selected={option === type.value}
              onPress={() => type.onChange(option)}
            />
          ))}
        </Row>
        <TextField
          control={control}
          name="text"
          label="Message"
          hint="10 to 2000 characters. Leave out patient details."
          multiline
        />
        <ToggleRow
          label="Include device info"
          detail="App version, system and device model"
          value={includeDevice.value}
          onChange={includeDevice.onChange}
        />
        <Notice tone="bad" message={submit.error && 'Your report could not be saved. Try again.'} />
      </Panel>
      <FeedbackHistory />
    </ScreenFrame>
  );
}
