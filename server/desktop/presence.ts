// A pairing lasts while both of its ends keep calling, since a lost phone can't revoke.
import type { ExpressionBuilder } from 'kysely';

import { NOTHING_SHARED, PAIRING_IDLE_DAYS, PHONE_AWAY_DAYS } from '@/protocol/desktop';

import type { Database, Tables } from '../database/tables';
import { wipeDeleted } from '../database/wipeDeleted';
import { DAY_MS } from '../days';
import { hashOf } from '../secrets';
import type { Services } from '../services';
import { inTurn, notPaired, type Session } from './pairings';
import { replaceManifest } from './slides';

const CALL_NOTED_EVERY_MS = 60 * 60 * 1000;

type Row = ExpressionBuilder<Tables, 'pairings'>;

const isOlder = (row: Row, column: 'used_at' | 'phone_seen_at', days: number) =>
  row(column, '<=', Date.now() - days * DAY_MS);

const hasEnded = (row: Row) =>
  isOlder(row, 'used_at', PAIRING_IDLE_DAYS).or(isOlder(row, 'phone_seen_at', PAIRING_IDLE_DAYS));

const needsEmptying = (row: Row) =>
  isOlder(row, 'phone_seen_at', PHONE_AWAY_DAYS).and('emptied_at', 'is', null);

const expireFor = (db: Database, installId: string) =>
  inTurn(db, installId, async (transaction) => {
    await transaction
      .deleteFrom('pairings')
      .where('install_id', '=', installId)
      .where(hasEnded)
      .execute();
    const away = await transaction
      .selectFrom('pairings')
      .select('id')
      .where('install_id', '=', installId)
      .where(needsEmptying)
      .execute();
    for (const { id } of away) {
      await replaceManifest(transaction, id, NOTHING_SHARED, { emptied_at: Date.now() });
    }
  });

/** Deletes what is overdue, of one install or of all. Each call does so too, ahead of the sweep. */
export async function expirePairings(services: Services, installId?: string) {
  const overdue = services.db
    .selectFrom('pairings')
    .select('install_id')
    .distinct()
    .where((row) => row.or([hasEnded(row), needsEmptying(row)]));
  const installs = await (
    installId ? overdue.where('install_id', '=', installId) : overdue
  ).execute();
  for (const { install_id } of installs) await expireFor(services.db, install_id);
  if (installs.length > 0) await wipeDeleted(services);
  return installs.length > 0;
}

const noteCall = (db: Database, column: 'used_at' | 'phone_seen_at') =>
  db
    .updateTable('pairings')
    .set(column, Date.now())
    .where(column, '<', Date.now() - CALL_NOTED_EVERY_MS);

/** Usage events don't count: a reinstalled iPhone sends them without knowing of its pairings. */
export async function notePhoneCall(services: Services, installId: string) {
  await expirePairings(services, installId);
  await noteCall(services.db, 'phone_seen_at').where('install_id', '=', installId).execute();
}

export interface DesktopSession extends Session {
  /** Changes whenever what the desktop sees does. */
  revision: number;
}

/** The session that a desktop's token opens. */
export async function sessionOf(services: Services, token: string): Promise<DesktopSession> {
  const session = await services.db
    .selectFrom('pairings')
    .innerJoin('installs', 'installs.id', 'install_id')
    .select(['pairings.id as pairingId', 'install_id as installId', 'revision'])
    .where('pairings.token_hash', '=', hashOf(token))
    .executeTakeFirstOrThrow(notPaired);
  if (await expirePairings(services, session.installId)) return sessionOf(services, token);
  await noteCall(services.db, 'used_at').where('id', '=', session.pairingId).execute();
  return session;
}
