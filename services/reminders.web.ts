import type { Reminders } from './remindersContract';

export const reminders: Reminders = {
  schedule: () =>
    Promise.reject(new Error('A browser cannot schedule reminders. They work in the phone app.')),
  cancel: () => Promise.resolve(),
};
