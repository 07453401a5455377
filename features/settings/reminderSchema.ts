import { z } from 'zod';

/** The colon may be left out, since a number pad has none. */
export const reminderSchema = z.object({
  time: z
    .string()
    .trim()
    .regex(/^([01]?\d|2[0-3]):?[0-5]\d$/, 'Enter a 24-hour time, such as 0730 or 19:00.')
    .transform((typed) => {
      const digits = typed.replace(':', '').padStart(4, '0');
      return `${digits.slice(0, 2)}:${digits.slice(2)}`;
    }),
});
