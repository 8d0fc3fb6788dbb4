import { randomInt, randomUUID } from 'node:crypto';

import {
  CODE_ALPHABET,
  CODE_LENGTH,
  CODE_LIFETIME_SECONDS,
  type Manifest,
  MAX_PAIRINGS,
  type Pairing,
  PAIRING_IDLE_DAYS,
  type PairingCode,
} from '@/protocol/desktop';

import type { Database } from '../database/tables';
import { DAY_MS } from '../days';
import { Refusal } from '../http/refusal';
import { hashOf, newToken } from '../secrets';

/** A pairing, and the install that it belongs to. */
export interface Session {
  pairingId: string;
  installId: string;
}

const NOTHING_SHARED: Manifest = { profiles: [] };
const USE_NOTED_EVERY_MS = 60 * 60 * 1000;

const notYourPairing = () =>
  new Refusal('forbidden', 'This pairing was revoked, has expired or is not this install’s.');

const idleSince = () => Date.now() - PAIRING_IDLE_DAYS * DAY_MS;

export const listPairings = (db: Database, installId: string): Promise<Pairing[]> =>
  db
    .selectFrom('pairings')
    .select(['id', 'device_label as deviceLabel', 'paired_at as pairedAt'])
    .where('install_id', '=', installId)
    .orderBy('paired_at')
    .execute();

export async function createCode(db: Database, installId: string): Promise<PairingCode> {
  if ((await listPairings(db, installId)).length >= MAX_PAIRINGS) {
    throw new Refusal(
      'too_many_pairings',
      `${MAX_PAIRINGS} desktops are paired, which is the limit. Revoke one first.`,
    );
  }
  const character = () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  const code = Array.from({ length: CODE_LENGTH }, character).join('');
  await db.deleteFrom('pairing_codes').where('install_id', '=', installId).execute();
  const stored = await db
    .insertInto('pairing_codes')
    .values({
      install_id: installId,
      code_hash: hashOf(code),
      expires_at: Date.now() + CODE_LIFETIME_SECONDS * 1000,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('install_id')
    .executeTakeFirst();
  return stored ? { code, expiresInSeconds: CODE_LIFETIME_SECONDS } : createCode(db, installId);
}

/** Gives the desktop's token. Of two desktops with one code, only one can delete its row. */
export const redeemCode = (db: Database, code: string, deviceLabel: string) =>
  db.transaction().execute(async (transaction) => {
    const redeemed = await transaction
      .deleteFrom('pairing_codes')
      .where('code_hash', '=', hashOf(code))
      .where('expires_at', '>', Date.now())
      .returning('install_id')
      .executeTakeFirst();
    if (!redeemed) {
      throw new Refusal('wrong_code', 'This code is wrong, used or expired. Check your phone.');
    }
    const token = newToken();
    await transaction
      .insertInto('pairings')
      .values({
        id: randomUUID(),
        install_id: redeemed.install_id,
        token_hash: hashOf(token),
        device_label: deviceLabel,
        paired_at: Date.now(),
        used_at: Date.now(),
        manifest: JSON.stringify(NOTHING_SHARED),
      })
      .execute();
    return token;
  });

/** The session that a desktop's token opens. Using it keeps it from expiring. */
export async function sessionOf(db: Database, token: string): Promise<Session> {
  const pairing = await db
    .selectFrom('pairings')
    .select(['id', 'install_id', 'used_at'])
    .where('token_hash', '=', hashOf(token))
    .where('used_at', '>', idleSince())
    .executeTakeFirst();
  if (!pairing) throw new Refusal('unauthorised', 'This computer is not paired.');
  if (pairing.used_at < Date.now() - USE_NOTED_EVERY_MS) {
    await db
      .updateTable('pairings')
      .set({ used_at: Date.now() })
      .where('id', '=', pairing.id)
      .execute();
  }
  return { pairingId: pairing.id, installId: pairing.install_id };
}

const ownerOf = async (db: Database, pairingId: string) =>
  (await db.selectFrom('pairings').select('install_id').where('id', '=', pairingId).execute())[0]
    ?.install_id;

export async function checkOwner(db: Database, { pairingId, installId }: Session) {
  if ((await ownerOf(db, pairingId)) !== installId) throw notYourPairing();
}

/** One install's changes take turns, so that no upload slips past its quota or a revocation. */
const inTurn = <Result>(
  db: Database,
  installId: string,
  change: (transaction: Database) => Promise<Result>,
) =>
  db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('installs')
      .set({ id: installId })
      .where('id', '=', installId)
      .execute();
    return change(transaction);
  });

export const changePairing = <Result>(
  db: Database,
  session: Session,
  change: (transaction: Database) => Promise<Result>,
) =>
  inTurn(db, session.installId, async (transaction) => {
    await checkOwner(transaction, session);
    return change(transaction);
  });

/** Its slides and inbox go with it. */
export const revokePairing = (db: Database, { pairingId, installId }: Session) =>
  inTurn(db, installId, async (transaction) => {
    const owner = await ownerOf(transaction, pairingId);
    if (owner && owner !== installId) throw notYourPairing();
    await transaction.deleteFrom('pairings').where('id', '=', pairingId).execute();
  });

export async function expirePairings(db: Database) {
  await db.deleteFrom('pairing_codes').where('expires_at', '<=', Date.now()).execute();
  await db.deleteFrom('pairings').where('used_at', '<=', idleSince()).execute();
}
