import type { Pairing } from '@/protocol/desktop';

import type { Database } from '../database/tables';
import { takeLock } from '../database/takeLock';
import { Refusal } from '../http/refusal';
import { type Quotas, recountPairings } from '../quotas';

/** A pairing, and the install that it belongs to. */
export interface Session {
  pairingId: string;
  installId: string;
}

export const notPaired = () => new Refusal('unauthorised', 'This computer is not paired.');

const notYourPairing = () =>
  new Refusal('forbidden', 'This pairing was revoked, has expired or is not this install’s.');

export async function listPairings(db: Database, installId: string): Promise<Pairing[]> {
  const rows = await db
    .selectFrom('pairings')
    .select(['id', 'device_label as deviceLabel', 'paired_at as pairedAt', 'manifest_tag'])
    .where('install_id', '=', installId)
    .orderBy('paired_at')
    .execute();
  return rows.map(({ manifest_tag, ...row }) => ({
    ...row,
    deviceLabel: row.deviceLabel.trimStart(),
    manifestTag: manifest_tag ?? undefined,
  }));
}

const ownerOf = async (db: Database, pairingId: string) =>
  (await db.selectFrom('pairings').select('install_id').where('id', '=', pairingId).execute())[0]
    ?.install_id;

export async function checkOwner(db: Database, { pairingId, installId }: Session) {
  if ((await ownerOf(db, pairingId)) !== installId) throw notYourPairing();
}

/**
 * Every change to what an install's pairings hold goes through here. They take turns, so that no
 * upload slips past a revocation. With `quotas`, a change that grows past them is taken back.
 */
export const inTurn = <Result>(
  db: Database,
  installId: string,
  change: (transaction: Database) => Promise<Result>,
  quotas?: Quotas,
) =>
  db.transaction().execute(async (transaction) => {
    const before = await transaction
      .updateTable('installs')
      .set((eb) => ({ revision: eb('revision', '+', 1) }))
      .where('id', '=', installId)
      .returning('stored_bytes')
      .executeTakeFirstOrThrow();
    const result = await change(transaction);
    const hasGrown = (await recountPairings(transaction, installId)) > before.stored_bytes;
    if (hasGrown && quotas) {
      await takeLock(transaction, 'quota');
      await quotas.check(transaction, installId);
    }
    return result;
  });

/** Its slides and inbox go with it. */
export const revokePairing = (db: Database, { pairingId, installId }: Session) =>
  inTurn(db, installId, async (transaction) => {
    const owner = await ownerOf(transaction, pairingId);
    if (owner && owner !== installId) throw notYourPairing();
    await transaction.deleteFrom('pairings').where('id', '=', pairingId).execute();
  });
