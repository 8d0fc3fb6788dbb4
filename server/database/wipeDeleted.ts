import { sql } from 'kysely';

import type { Services } from '../services';

/** SQLite overwrites what is deleted, but the old pages last until its log is folded in and cut. */
export async function wipeDeleted({ db, settings }: Pick<Services, 'db' | 'settings'>) {
  if (!settings.databaseUrl) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
