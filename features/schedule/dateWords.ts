// Dates and times as the phone's locale writes them.
import { memoize } from 'es-toolkit';

import { onReturnToApp } from '@/lib/device/appActivity';
import { readDateHabits } from '@/lib/device/locale';
import { addDays, type Day, daysBetween, weekdayAfter } from '@/lib/plan/days';
import type { Turn } from '@/lib/plan/schedule';

const STYLES = {
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  farDay: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short' },
  fullWeekday: { weekday: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Any further away, and a date needs its year. */
const NEAR_DAYS = 300;
const A_SUNDAY = '2023-01-01';

// Making a formatter is slow on a phone. In UTC, it writes a day the same in every time zone.
const formatterOf = memoize((style: keyof typeof STYLES) => {
  const { languageTag, hourCycle } = readDateHabits();
  return new Intl.DateTimeFormat(languageTag, { ...STYLES[style], hourCycle, timeZone: 'UTC' });
});
onReturnToApp(() => formatterOf.cache.clear());

const write = (style: keyof typeof STYLES, day: Day, time = '12:00') =>
  formatterOf(style).format(new Date(`${day}T${time}Z`));

export const dayInWords = (day: Day, today: Day) =>
  write(Math.abs(daysBetween(today, day)) > NEAR_DAYS ? 'farDay' : 'day', day);

export const timeInWords = (time: string) => write('time', A_SUNDAY, time);

export function dueInWords({ day, time }: Pick<Turn, 'day' | 'time'>, today: Day) {
  if (day < today) return `Was due ${dayInWords(day, today)}`;
  const name = ['Today', 'Tomorrow'][daysBetween(today, day)] ?? dayInWords(day, today);
  return `${name} · ${timeInWords(time)}`;
}

/** The seven weekdays, from the one that starts the week. */
export function weekdaysInOrder() {
  const { firstWeekday } = readDateHabits();
  return Array.from({ length: 7 }, (_, index) => {
    const weekday = weekdayAfter(firstWeekday, index);
    const day = addDays(A_SUNDAY, weekday);
    return { weekday, name: write('weekday', day), fullName: write('fullWeekday', day) };
  });
}
