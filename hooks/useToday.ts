import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { localDateOf, type LocalDate } from '@/domain/study/localDate';

/** A timer aimed at midnight would miss a change of clock or time zone. */
const LOOK_EVERY_MS = 20_000;

function watchCalendar(look: () => void): () => void {
  const timer = setInterval(look, LOOK_EVERY_MS);
  const foreground = AppState.addEventListener('change', look);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The local date, kept right past midnight and when the app returns to the foreground. */
export function useToday(): LocalDate {
  return useSyncExternalStore(watchCalendar, () => localDateOf(new Date()));
}
