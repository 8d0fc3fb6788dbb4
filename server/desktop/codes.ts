import { randomInt, randomUUID } from 'node:crypto';

import {
  CODE_ALPHABET,
  CODE_LENGTH,
  CODE_LIFETIME_SECONDS,
  distinctLabel,
  MAX_PAIRINGS,
  NOTHING_SHARED,
  type PairingCode,
} from '@/protocol/desktop';

import { padText } from '../database/padding';
import type { Database } from '../database/tables';
import { Refusal } from '../http/refusal';
import { hashOf, newToken } from '../secrets';
import type { Services } from '../services';
import { inTurn, listPairings } from './pairings';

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

const wrongCode = () =>
  new Refusal('wrong_code', 'This code is wrong, used or expired. Check your phone.');

/** Gives the desktop's token. Of two desktops with one code, only one can delete its row. */
export async function redeemCode({ db, quotas }: Services, code: string, deviceLabel: string) {
  const { install_id } = await db
    .deleteFrom('pairing_codes')
    .where('code_hash', '=', hashOf(code))
    .where('expires_at', '>', Date.now())
    .returning('install_id')
    .executeTakeFirstOrThrow(wrongCode);
  const token = newToken();
  const addPairing = async (transaction: Database) =>
    transaction
      .insertInto('pairings')
      .values({
        id: randomUUID(),
        install_id,
        token_hash: hashOf(token),
        device_label: padText(
          distinctLabel(deviceLabel, await listPairings(transaction, install_id)),
        ),
        paired_at: Date.now(),
        used_at: Date.now(),
        phone_seen_at: Date.now(),
        manifest: padText(JSON.stringify(NOTHING_SHARED)),
      })
      .execute();
  await inTurn(db, install_id, addPairing, quotas);
  return token;
}

export const expireCodes = (db: Database) =>
  db.deleteFrom('pairing_codes').where('expires_at', '<=', Date.now()).execute();
