import { sql } from 'kysely';

import { PADDING_SIZE, padText } from './padding';
import type { Database } from './tables';

const SCRUBBED = 1;

/**
 * The first release stored no padding, so its SQLite file can hold stray copies of rows, deleted
 * ones too. This pads its pictures and rebuilds the file.
 */
export async function scrubOnce(db: Database) {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  if (rows[0]?.user_version === SCRUBBED) return;
  try {
    await sql`update slides set bytes = cast(zeroblob(${PADDING_SIZE}) || bytes as blob)
      where length(bytes) = size`.execute(db);
    await sql`update inbox set name = ${padText('')} || ltrim(name) where size > 0`.execute(db);
    await sql`vacuum`.execute(db);
    await sql`pragma user_version = ${sql.lit(SCRUBBED)}`.execute(db);
  } catch (error) {
    // The server must still start, since only a running one can delete anything.
    if ((error as { code?: string }).code !== 'SQLITE_FULL') throw error;
    console.error('The disk is too full to rebuild the database. The next start tries again.');
  }
}
