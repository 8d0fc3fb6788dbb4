// A migration that has shipped never changes. Add a new one with the next number.
import { type ColumnDefinitionBuilder, type Kysely, type Migration, sql } from 'kysely';

/** The two column types that SQLite and PostgreSQL name differently. */
interface ColumnTypes {
  bytes: 'blob' | 'bytea';
  counter: 'integer' | 'serial';
}

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const unique = (column: ColumnDefinitionBuilder) => column.notNull().unique();
const ownedBy = (owner: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(`${owner}.id`).onDelete('cascade');

const index = (db: Kysely<unknown>, table: string, columns: string[]) =>
  db.schema.createIndex(`${table}_by_${columns[0]}`).on(table).columns(columns).execute();

async function usageEvents(db: Kysely<unknown>) {
  await db.schema
    .createTable('installs')
    .addColumn('id', 'text', key)
    .addColumn('token_hash', 'text', unique)
    .execute();
  await db.schema.createTable('locks').addColumn('name', 'text', key).execute();
  await sql`insert into locks (name) values ('events')`.execute(db);
  await db.schema
    .createTable('events')
    .addColumn('install_id', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('sent_at', 'text', required)
    .addColumn('day', 'text', required)
    .execute();
  // Day first, so that a commit touches only today's few pages of the index.
  await index(db, 'events', ['day', 'install_id']);
  await db.schema
    .createTable('active_days')
    .addColumn('install_id', 'text', required)
    .addColumn('day', 'text', required)
    .addPrimaryKeyConstraint('active_days_key', ['install_id', 'day'])
    .execute();
  await db.schema
    .createTable('milestones')
    .addColumn('install_id', 'text', required)
    .addColumn('step', 'integer', required)
    .addColumn('day', 'text', required)
    .addPrimaryKeyConstraint('milestones_key', ['install_id', 'step'])
    .execute();
  await db.schema
    .createTable('daily_totals')
    .addColumn('day', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('total', 'integer', required)
    .addPrimaryKeyConstraint('daily_totals_key', ['day', 'name'])
    .execute();
}

async function desktop(db: Kysely<unknown>, types: ColumnTypes) {
  await db.schema
    .createTable('pairing_codes')
    .addColumn('install_id', 'text', (column) => ownedBy('installs')(column).primaryKey())
    .addColumn('code_hash', 'text', unique)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await db.schema
    .createTable('pairings')
    .addColumn('id', 'text', key)
    .addColumn('install_id', 'text', ownedBy('installs'))
    .addColumn('token_hash', 'text', unique)
    .addColumn('device_label', 'text', required)
    .addColumn('paired_at', 'bigint', required)
    .addColumn('used_at', 'bigint', required)
    .addColumn('manifest', 'text', required)
    .execute();
  await index(db, 'pairings', ['install_id']);
  await db.schema
    .createTable('slides')
    .addColumn('pairing_id', 'text', ownedBy('pairings'))
    .addColumn('sha256', 'text', required)
    .addColumn('size', 'integer', required)
    .addColumn('bytes', types.bytes)
    .addPrimaryKeyConstraint('slides_key', ['pairing_id', 'sha256'])
    .execute();
  await index(db, 'slides', ['pairing_id', 'size']);
  await db.schema
    .createTable('inbox')
    .addColumn('sequence', types.counter, key)
    .addColumn('id', 'text', unique)
    .addColumn('pairing_id', 'text', ownedBy('pairings'))
    .addColumn('upload_key', 'text', required)
    .addColumn('profile_id', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('size', 'integer', required)
    .addColumn('bytes', types.bytes)
    .addUniqueConstraint('inbox_once', ['pairing_id', 'upload_key'])
    .execute();
}

async function bounds(db: Kysely<unknown>, types: ColumnTypes) {
  for (const [table, name] of [
    ['installs', 'revision'],
    ['installs', 'stored_bytes'],
    ['pairings', 'phone_seen_at'],
  ] as const) {
    await db.schema
      .alterTable(table)
      .addColumn(name, 'bigint', (column) => column.notNull().defaultTo(0))
      .execute();
  }
  for (const [table, name, type] of [
    ['pairings', 'manifest_tag', 'text'],
    ['pairings', 'emptied_at', 'bigint'],
    ['inbox', 'after_id', 'text'],
    ['inbox', 'outcome', 'text'],
  ] as const) {
    await db.schema.alterTable(table).addColumn(name, type).execute();
  }
  await index(db, 'installs', ['stored_bytes']);
  const padding = sql.lit(' '.repeat(4096));
  await sql`update pairings set phone_seen_at = ${Date.now()},
    device_label = ${padding} || device_label, manifest = ${padding} || manifest`.execute(db);
  await sql`update installs set stored_bytes = (
    select sum(256 + octet_length(device_label) + octet_length(manifest)
      + (select coalesce(sum(256 + size), 0) from slides where pairing_id = pairings.id)
      + (select coalesce(sum(256 + size + octet_length(name)), 0) from inbox
          where pairing_id = pairings.id))
    from pairings where install_id = installs.id
  ) where id in (select install_id from pairings)`.execute(db);
  await db.schema
    .createTable('pieces')
    .addColumn('pairing_id', 'text', ownedBy('pairings'))
    .addColumn('target', 'text', required)
    .addColumn('upload', 'text', required)
    .addColumn('start', 'integer', required)
    .addColumn('size', 'integer', required)
    .addColumn('bytes', types.bytes, required)
    .addPrimaryKeyConstraint('pieces_key', ['pairing_id', 'target', 'start'])
    .execute();
  await sql`insert into locks (name) values ('quota')`.execute(db);
}

export const migrationsFor = (types: ColumnTypes): Record<string, Migration> => ({
  '001-usage-events': { up: usageEvents },
  '002-desktop': { up: (db) => desktop(db, types) },
  '003-bounds': { up: (db) => bounds(db, types) },
});
