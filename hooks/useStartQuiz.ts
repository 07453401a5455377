import { router } from 'expo-router';
import { useRef } from 'react';

import { localDateOf } from '@/domain/study/localDate';
import { dailyQuizLength, QUIZ_LENGTH } from '@/domain/study/quizPlan';
import { startQuiz } from '@/repositories/quizzes';
import { getDayStatus } from '@/repositories/streak';
import { topUpPractised } from '@/stores/generationWork';
import { usePreferences, useStudyLevel } from '@/stores/preferences';

import { useLocalMutation } from './useLocalMutation';

export type QuizOrder =
  | { kind: 'today' }
  | { kind: 'setup' | 'practice'; protocolId: string; sectionIds: string[]; count?: number; topUp?: boolean }
  | { kind: 'retry' | 'chosen'; questionIds: string[] };

export interface QuizStarter {
  mutate: (order: QuizOrder) => void;
  isPending: boolean;
  error: Error | null;
}

/** Starts a quiz from stored questions and opens it, over this screen or in its place. */
export function useStartQuiz(open: 'push' | 'replace' = 'push'): QuizStarter {
  const level = useStudyLevel();
  const dailyGoal = usePreferences((preferences) => preferences.dailyGoal);
  // A second tap can arrive before the button has been drawn as busy.
  const starting = useRef(false);

  const start = useLocalMutation(
    async (db, order: QuizOrder) => {
      const now = new Date();
      const count =
        'questionIds' in order
          ? Math.min(order.questionIds.length, QUIZ_LENGTH.max)
          : 'sectionIds' in order
            ? (order.count ?? QUIZ_LENGTH.usual)
            : dailyQuizLength((await getDayStatus(db, localDateOf(now))).answered, dailyGoal);
      const id = await db.write((tx) => startQuiz(tx, order, { count, level, now, random: Math.random }));
      if ('sectionIds' in order && order.topUp !== false) topUpPractised(order.protocolId, order.sectionIds);
      if (!id) throw new Error('There are no questions to ask here yet.');
      return id;
    },
    {
      onSuccess: (id) => router[open](`/quiz/${id}`),
      onSettled: () => {
        starting.current = false;
      },
    },
  );

  function mutate(order: QuizOrder): void {
    if (starting.current) return;
    starting.current = true;
    start.mutate(order);
  }
  return { mutate, isPending: start.isPending, error: start.error };
}
