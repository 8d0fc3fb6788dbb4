// What one install, and all of them together, may keep in the database.
import { sql } from 'kysely';

import { MEGABYTE } from '@/protocol/desktop';
import { EVENT_RETENTION_DAYS } from '@/protocol/events';

import { PADDING_SIZE } from './database/padding';
import type { Database } from './database/tables';
import { daysAgo } from './days';
import { countEventsOf } from './events/eventTables';
import { Refusal } from './http/refusal';
import type { Settings } from './settings';

/** A row's keys and index entries, so that nothing is stored for free. */
const ROW_BYTES = 256;
const RECOUNT_AFTER_MS = 10_000;

async function numberFrom(db: Database, query: ReturnType<typeof sql>) {
  const { rows } = await sql<{ value: unknown }>`select (${query}) as value`.execute(db);
  return Number(rows[0]?.value);
}

/** Notes what an install's pairings take up now, and returns it. */
export async function recountPairings(db: Database, installId: string) {
  const row = sql.lit(ROW_BYTES);
  const padded = sql`case when size > 0 then size + ${sql.lit(PADDING_SIZE)} else 0 end`;
  const rowsOf = (table: 'slides' | 'inbox' | 'pieces', size: typeof padded) =>
    sql`(select coalesce(sum(${row} + ${size}), 0) from ${sql.table(table)}
      where pairing_id = pairings.id)`;
  const bytes = await numberFrom(
    db,
    sql`select sum(${row} + octet_length(device_label) + octet_length(manifest)
      + ${rowsOf('slides', padded)} + ${rowsOf('pieces', padded)}
      + ${rowsOf('inbox', sql`size + octet_length(name)`)})
      from pairings where install_id = ${installId}`,
  );
  await db
    .updateTable('installs')
    .set({ stored_bytes: bytes })
    .where('id', '=', installId)
    .execute();
  return bytes;
}

/** Keeps each count for a few seconds. Only finished ones: a transaction can't wait for another. */
function recentCounts() {
  const counts = new Map<string, number>();
  let since = 0;
  return async (key: string, count: () => Promise<number>) => {
    if (Math.abs(Date.now() - since) > RECOUNT_AFTER_MS) {
      counts.clear();
      since = Date.now();
    }
    const value = counts.get(key) ?? (await count());
    counts.set(key, value);
    return value;
  };
}

export function createQuotas(database: Database, settings: Settings) {
  const recent = recentCounts();

  const usedBy = async (db: Database, installId: string) =>
    (await numberFrom(db, sql`select stored_bytes from installs where id = ${installId}`)) +
    ROW_BYTES * (await countEventsOf(db, installId));

  async function usedByAll(db: Database) {
    const installsAndEvents = sql`(select count(*) from installs) + (select coalesce(sum(total), 0)
      from daily_totals where day > ${daysAgo(EVENT_RETENTION_DAYS)})`;
    return (
      (await numberFrom(db, sql`select sum(stored_bytes) from installs where stored_bytes > 0`)) +
      ROW_BYTES * (await recent('rows', () => numberFrom(db, installsAndEvents)))
    );
  }

  function refusePast(ofInstall: number, ofAll: number) {
    if (ofInstall > settings.quotaMegabytes * MEGABYTE) {
      throw new Refusal(
        'over_quota',
        `This phone’s ${settings.quotaMegabytes} MB on the server are full. ` +
          'Let it collect its waiting photos, or share fewer profiles.',
      );
    }
    if (ofAll > settings.totalQuotaMegabytes * MEGABYTE) {
      throw new Refusal(
        'server_full',
        'The server is full and takes nothing new. Try again later.',
      );
    }
  }

  return {
    /** Refuses unless there is room for this many more bytes. */
    check: async (db: Database, installId: string, growth = 0) =>
      refusePast((await usedBy(db, installId)) + growth, (await usedByAll(db)) + growth),

    /** For an event or a new install: too small, and too frequent, to count afresh for each. */
    checkSmallWrite: async (installId?: string) =>
      refusePast(
        installId ? await recent(installId, () => usedBy(database, installId)) : 0,
        await recent('all', () => usedByAll(database)),
      ),
  };
}

export type Quotas = ReturnType<typeof createQuotas>;
