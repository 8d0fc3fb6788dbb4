import { readDateHabits } from '@/lib/device/locale';
import { type Day, daysBetween, startOfWeek } from '@/lib/plan/days';
import type { Turn } from '@/lib/plan/schedule';

import { dayInWords } from './dateWords';

const LATE = 'late';

/** The lines of Coming up: the posts, soonest first, with a heading before each week. */
export function withWeekHeadings(schedule: readonly Turn[], today: Day) {
  const { firstWeekday } = readDateHabits();
  const weekOf = (day: Day) => (day < today ? LATE : startOfWeek(day, firstWeekday));
  function headingOf(week: Day) {
    if (week === LATE) return 'Overdue';
    const weeksAhead = daysBetween(weekOf(today), week) / 7;
    return ['This week', 'Next week'][weeksAhead] ?? `Week of ${dayInWords(week, today)}`;
  }
  return schedule.flatMap((turn, index): (string | Turn)[] => {
    const before = schedule[index - 1];
    const week = weekOf(turn.day);
    return before && weekOf(before.day) === week ? [turn] : [headingOf(week), turn];
  });
}
