import { getCalendars, getLocales } from 'expo-localization';

export interface DateHabits {
  languageTag: string;
  /** Monday is 1, and Sunday 7. */
  firstWeekday: number;
  /** Undefined leaves it to the language. */
  hourCycle?: 'h12' | 'h23';
}

export function readDateHabits(): DateHabits {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag: getLocales()[0].languageTag,
    // Both systems count from Sunday.
    firstWeekday: (firstWeekday ?? 2) - 1 || 7,
    hourCycle: uses24hourClock === null ? undefined : uses24hourClock ? 'h23' : 'h12',
  };
}
