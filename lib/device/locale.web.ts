// In a browser, expo-localization never finds the first day of the week.
import type { DateHabits } from './locale';

type WeekInfo = { firstDay: number };
type WithWeek = Intl.Locale & { getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo };

export function readDateHabits(): DateHabits {
  const languageTag = new Intl.DateTimeFormat().resolvedOptions().locale;
  const locale: WithWeek = new Intl.Locale(languageTag);
  return { languageTag, firstWeekday: (locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1 };
}
