import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteAdapter, SqliteDialect } from 'kysely';
import pg from 'pg';

import { migrationsFor } from './migrations';
import { scrubOnce } from './scrubOnce';
import type { Database, Tables } from './tables';

/** SQLite can roll back a change of schema, so a crash never leaves half a migration. */
class AtomicSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

function sqlite(dataDir: string) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(path.join(dataDir, 'feed-planner.sqlite'));
  database.pragma('journal_mode = WAL');
  // What was acknowledged outlasts a power cut, and what was deleted is overwritten.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  const dialect = new SqliteDialect({ database });
  dialect.createAdapter = () => new AtomicSqliteAdapter();
  return { dialect, migrations: migrationsFor({ bytes: 'blob', counter: 'integer' }) };
}

function postgres(connectionString: string) {
  // Times and counts are far below 2^53.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // Unheard, a dropped connection would end the process. The pool opens another.
  const report = (error: Error) => console.error(`Lost a database connection: ${error.message}`);
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  return {
    dialect: new PostgresDialect({ pool }),
    migrations: migrationsFor({ bytes: 'bytea', counter: 'serial' }),
  };
}

/** Opens PostgreSQL if there is a URL, otherwise SQLite, and brings its tables up to date. */
export async function openDatabase(place: {
  databaseUrl?: string;
  dataDir: string;
}): Promise<Database> {
  const { dialect, migrations } = place.databaseUrl
    ? postgres(place.databaseUrl)
    : sqlite(place.dataDir);
  const db = new Kysely<Tables>({ dialect });
  const provider = { getMigrations: async () => migrations };
  try {
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw error;
    if (!place.databaseUrl) await scrubOnce(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
