// The events, and the counts that are kept in step with them.
import { EVENT_RETENTION_DAYS, type UsageEvent } from '@/protocol/events';

import { inChunks } from '../database/inChunks';
import type { Database, Tables } from '../database/tables';
import { daysAgo } from '../days';

/** In the daily totals, beside the events' names. */
export const ACTIVE_INSTALLS = 'active_installs';

/** The path from opening the app to pairing. Any event shows that the app was opened. */
export const FUNNEL = [
  { step: 1, label: 'Opened the app', prefix: '' },
  { step: 2, label: 'Made a post', prefix: 'post_created' },
  { step: 4, label: 'Bought Pro', prefix: 'pro_purchased' },
  { step: 8, label: 'Paired a desktop', prefix: 'desktop_paired' },
];

const distinct = <Row extends object>(rows: Row[]) => [
  ...new Map(rows.map((row) => [Object.values(row).join(), row])).values(),
];

async function changeTotals(
  db: Database,
  change: 1 | -1,
  events: { day: string; name: string }[],
  activeDays: { day: string }[],
) {
  const totals = new Map<string, Tables['daily_totals']>();
  const actives = activeDays.map(({ day }) => ({ day, name: ACTIVE_INSTALLS }));
  for (const { day, name } of [...events, ...actives]) {
    totals.set(day + name, { day, name, total: (totals.get(day + name)?.total ?? 0) + change });
  }
  await inChunks([...totals.values()], (rows) =>
    db
      .insertInto('daily_totals')
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(['day', 'name']).doUpdateSet((eb) => ({
          total: eb('daily_totals.total', '+', eb.ref('excluded.total')),
        })),
      )
      .execute(),
  );
}

/** Events are sent at once or never, so the server's day is right even if the phone's clock isn't. */
export async function addEvents(db: Database, events: UsageEvent[], day: string) {
  const rows = events.map(({ installId, name, timestamp }) => ({
    install_id: installId,
    name,
    sent_at: timestamp,
    day,
  }));
  await db.insertInto('events').values(rows).execute();

  const newlyActive = await db
    .insertInto('active_days')
    .values(distinct(rows.map(({ install_id }) => ({ install_id, day }))))
    .onConflict((conflict) => conflict.doNothing())
    .returning('day')
    .execute();
  await changeTotals(db, 1, rows, newlyActive);

  const milestones = rows.flatMap(({ install_id, name }) =>
    FUNNEL.filter(({ prefix }) => name.startsWith(prefix)).map(({ step }) => ({
      install_id,
      step,
      day,
    })),
  );
  await db
    .insertInto('milestones')
    .values(distinct(milestones))
    .onConflict((conflict) =>
      conflict
        .columns(['install_id', 'step'])
        .doUpdateSet({ day })
        .where('milestones.day', '<', day),
    )
    .execute();
}

/** Narrows a search for an install's events, whose index starts with the day. */
const activeDaysOf = (db: Database, installId: string) =>
  db.selectFrom('active_days').select('day').where('install_id', '=', installId);

export async function countEventsOf(db: Database, installId: string) {
  const { count } = await db
    .selectFrom('events')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('day', 'in', activeDaysOf(db, installId))
    .where('install_id', '=', installId)
    .executeTakeFirstOrThrow();
  return count;
}

/** Leaves the totals as if these events had never been sent. */
export async function eraseEventsOf(db: Database, installId: string) {
  const events = await db
    .deleteFrom('events')
    .where('day', 'in', activeDaysOf(db, installId))
    .where('install_id', '=', installId)
    .returning(['day', 'name'])
    .execute();
  const activeDays = await db
    .deleteFrom('active_days')
    .where('install_id', '=', installId)
    .returning('day')
    .execute();
  await db.deleteFrom('milestones').where('install_id', '=', installId).execute();
  await changeTotals(db, -1, events, activeDays);
}

export async function expireEvents(db: Database) {
  for (const table of ['events', 'active_days', 'milestones'] as const) {
    await db.deleteFrom(table).where('day', '<=', daysAgo(EVENT_RETENTION_DAYS)).execute();
  }
}
