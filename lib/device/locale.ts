import { type Calendar, getCalendars, getLocales, type Locale } from 'expo-localization';

export interface DateHabits {
  /** Undefined leaves it to the system. */
  languageTag?: string;
  /** Monday is 1, and Sunday 7. */
  firstWeekday: number;
  /** Undefined leaves it to the language. */
  hourCycle?: 'h12' | 'h23';
}

export function readDateHabits(): DateHabits {
  // Whatever the types say, a list can be empty: Android leaves out a locale that it can't describe.
  const [calendars, locales]: [Calendar[], Locale[]] = [getCalendars(), getLocales()];
  const { firstWeekday, uses24hourClock = null } = calendars[0] ?? {};
  return {
    languageTag: locales[0]?.languageTag,
    // Both systems count from Sunday.
    firstWeekday: (firstWeekday ?? 2) - 1 || 7,
    hourCycle: uses24hourClock === null ? undefined : uses24hourClock ? 'h23' : 'h12',
  };
}
