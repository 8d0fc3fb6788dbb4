import Sqlite from 'better-sqlite3';
import { pick } from 'es-toolkit';
import { sql } from 'kysely';
import pg from 'pg';

import { hashNamed, jpegOf, sharedProfile } from '@/testing/backendSteps';
import { bytesIn, DATABASES, newDatabase, serveFrom } from '@/testing/servers';

import { migrationsFor } from '../database/migrations';
import { openDatabase } from '../database/openDatabase';
import { DAY_MS, daysAgo } from '../days';
import { addEvents } from '../events/eventTables';
import { figuresOf } from '../report/figures';
import { hashOf } from '../secrets';

jest.mock('../database/migrations', () => ({
  migrationsFor: jest.fn(jest.requireActual('../database/migrations').migrationsFor),
}));

const [installId, pairingId, itemId] = [1, 2, 3].map(() => crypto.randomUUID());
const [HELD, MISSING] = ['held', 'missing'].map(hashNamed);
const STRAY = 'revoked.feed';
const profiles = [sharedProfile('p', [HELD, MISSING])];

/** What SQLite leaves of a row that it moved, in a file that was never rebuilt. */
async function leaveStrayCopy(db) {
  await sql`pragma secure_delete = off`.execute(db);
  await db.insertInto('daily_totals').values({ day: '', name: STRAY, total: 0 }).execute();
  await db.deleteFrom('daily_totals').where('name', '=', STRAY).execute();
  await sql`pragma user_version = 0`.execute(db);
}

async function fillAsReleased(place, bytes) {
  const all = migrationsFor.getMockImplementation();
  migrationsFor.mockImplementationOnce((types) =>
    pick(all(types), ['001-usage-events', '002-desktop']),
  );
  const db = await openDatabase(place);
  const then = Date.now() - 10 * DAY_MS;
  const picture = { pairing_id: pairingId, size: bytes.length, bytes };
  const rows = {
    installs: { id: installId, token_hash: hashOf('phone') },
    pairings: {
      id: pairingId,
      install_id: installId,
      token_hash: hashOf('desktop'),
      device_label: 'Studio',
      paired_at: then,
      used_at: then,
      manifest: JSON.stringify({ profiles }),
    },
    slides: [
      { ...picture, sha256: HELD },
      { ...picture, sha256: MISSING, size: 0, bytes: null },
    ],
    inbox: { ...picture, id: itemId, upload_key: 'a'.repeat(32), profile_id: 'p', name: '海.jpg' },
  };
  for (const [table, values] of Object.entries(rows))
    await db.insertInto(table).values(values).execute();
  await addEvents(db, [{ installId, name: 'app_open', timestamp: 'noon' }], daysAgo(0));
  if (!place.databaseUrl) await leaveStrayCopy(db);
  await db.destroy();
}

/** The connection dies before this statement, so that not even a rollback is sent. */
function dieAt(statement) {
  let count = 0;
  const [{ prepare }, { query }] = [Sqlite.prototype, pg.Client.prototype];
  return [
    jest.spyOn(Sqlite.prototype, 'prepare').mockImplementation(function (...args) {
      if (++count === statement) this.close();
      return prepare.apply(this, args);
    }),
    jest.spyOn(pg.Client.prototype, 'query').mockImplementation(function (...args) {
      if (++count === statement) void this.end();
      return query.apply(this, args);
    }),
  ];
}

test.each(DATABASES)(
  'the first release’s %s opens whole, wherever its migration was cut',
  async (kind) => {
    const { env, drop } = await newDatabase(kind);
    const place = { dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL };
    const bytes = await jpegOf('red');
    await fillAsReleased(place, Buffer.from(bytes));
    expect(bytesIn(env.DATA_DIR).includes(STRAY)).toBe(kind === 'SQLite');

    let cuts = 0;
    for (let db; !db; await db?.destroy()) {
      const spies = dieAt(++cuts);
      db = await openDatabase(place).catch(() => undefined);
      spies.forEach((spy) => spy.mockRestore());
    }
    expect(cuts).toBeGreaterThan(15);

    const server = await serveFrom(env);
    try {
      expect(bytesIn(env.DATA_DIR).includes(STRAY)).toBe(false);
      const item = { id: itemId, pairingId, profileId: 'p', name: '海.jpg', size: bytes.length };
      expect(await server.desktop.view('desktop')).toEqual({
        deviceLabel: 'Studio',
        profiles,
        missing: [MISSING],
        waiting: [item],
      });
      expect(await server.desktop.slide('desktop', HELD)).toEqual(bytes);
      expect(await server.backend.downloadInboxItem('phone', item)).toEqual(bytes);
      expect((await figuresOf(server.db, 1)).opens).toBe(1);
      const [{ stored_bytes }] = await server.db.selectFrom('installs').selectAll().execute();
      expect(stored_bytes).toBeGreaterThan(2 * bytes.length);
      await server.backend.uploadSlide('phone', { pairingId, sha256: MISSING }, bytes);
    } finally {
      await server.stop();
      await drop();
    }
  },
);
