import { type EventKind, namesOf } from '@/protocol/events';

import type { Database, Tables } from '../database/tables';
import { daysAgo } from '../days';
import { ACTIVE_INSTALLS, FUNNEL } from '../events/eventTables';

export interface Figure {
  label: string;
  value: number;
}

export const dailyTotals = (db: Database, afterDay = ''): Promise<Tables['daily_totals'][]> =>
  db
    .selectFrom('daily_totals')
    .select(['day', 'name', 'total'])
    .where('day', '>', afterDay)
    .where('total', '>', 0)
    .orderBy('day')
    .orderBy('name')
    .execute();

/** Each step counts the installs that took it in these days, whichever others they skipped. */
export async function funnel(db: Database, dayCount: number): Promise<Figure[]> {
  const counts = await db
    .selectFrom('milestones')
    .select(({ fn }) => ['step', fn.countAll<number>().as('installs')])
    .where('day', '>', daysAgo(dayCount))
    .groupBy('step')
    .execute();
  return FUNNEL.map(({ step, label }) => ({
    label,
    value: counts.find((count) => count.step === step)?.installs ?? 0,
  }));
}

export async function figuresOf(db: Database, dayCount: number) {
  const byName = new Map<string, number>();
  const activeByDay = new Map<string, number>();
  for (const { day, name, total } of await dailyTotals(db, daysAgo(dayCount))) {
    if (name === ACTIVE_INSTALLS) activeByDay.set(day, total);
    else byName.set(name, (byName.get(name) ?? 0) + total);
  }
  const byArgument = (kind: EventKind): Figure[] =>
    namesOf(kind).map((name) => ({
      label: name.slice(kind.length + 1, -1),
      value: byName.get(name) ?? 0,
    }));
  const days = Array.from({ length: dayCount }, (_, index) => daysAgo(dayCount - 1 - index));

  return {
    dayCount,
    activeInstalls: days.map((day) => ({ label: day, value: activeByDay.get(day) ?? 0 })),
    opens: byName.get('app_open') ?? 0,
    purchases: byName.get('pro_purchased') ?? 0,
    postTypes: byArgument('post_created'),
    slideCounts: byArgument('carousel_sliced'),
    layouts: byArgument('grid_post_created'),
    funnel: await funnel(db, dayCount),
  };
}

export type Figures = Awaited<ReturnType<typeof figuresOf>>;
