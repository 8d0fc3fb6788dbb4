// A day is `YYYY-MM-DD` on the calendar of wherever the person is. Days are counted in UTC, where
// each has 24 hours, so only `dayAt` and `instantOf` meet time zones and clock changes.
import dayjs from 'dayjs';

export type Day = string;

const DAY_MS = 86_400_000;

export const dayAt = (instant: number | Date): Day => dayjs(instant).format('YYYY-MM-DD');

/** A time that the clocks skip comes just after the jump. One that they repeat is the first. */
export const instantOf = (day: Day, time: string) => dayjs(`${day}T${time}`).valueOf();

export const addDays = (day: Day, count: number): Day =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Monday is 1, and Sunday 7. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay() || 7;

export const weekdayAfter = (weekday: number, days: number) => ((weekday + days - 1) % 7) + 1;

export const startOfWeek = (day: Day, firstWeekday: number) =>
  addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
