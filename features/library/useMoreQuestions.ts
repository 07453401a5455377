import { router } from 'expo-router';

import type { GenerationOutcome } from '@/domain/generation/outcome';
import { counted } from '@/domain/plural';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import type { Tone } from '@/theme';

export interface QuestionWriting {
  start(): void;
  busy: boolean;
  /** How it went, as a `Notice` takes it. */
  notice: { message: string | null; tone: Tone };
}

function noticeOf({ added, stop, message }: GenerationOutcome): QuestionWriting['notice'] {
  if (added === 0) return { message, tone: 'caution' };
  const rest = stop === 'used-up' ? null : message;
  return { message: [`${counted(added, 'question')} added.`, rest].filter(Boolean).join(' '), tone: 'good' };
}

/** Writing that the user asked for. The free limit leads to the Paywall. */
export function useMoreQuestions(write: () => Promise<GenerationOutcome>): QuestionWriting {
  const { mutate, isPending, data, error } = useLocalMutation(write);
  const failure = error && `The questions could not be saved: ${error.message}`;
  return {
    // Given here, it runs only while the screen is still open.
    start: () =>
      mutate(undefined, {
        onSuccess: ({ stop, added }) => {
          if (stop === 'limit' && added === 0) router.navigate('/paywall?reason=questions');
        },
      }),
    busy: isPending,
    notice: data ? noticeOf(data) : { message: failure, tone: 'bad' },
  };
}
