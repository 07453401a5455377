import dayjs from 'dayjs';

/** A day on the user's own calendar, as YYYY-MM-DD. These sort as text. */
export type LocalDate = string;

const DAY_MS = 86_400_000;

export function localDateOf(moment: Date): LocalDate {
  return dayjs(moment).format('YYYY-MM-DD');
}

// A bare date parses as UTC, where no day is short, long or skipped.
export function addDays(date: LocalDate, days: number): LocalDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function daysFrom(first: LocalDate, count: number): LocalDate[] {
  return Array.from({ length: count }, (_, offset) => addDays(first, offset));
}
