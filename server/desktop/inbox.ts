import { randomUUID } from 'node:crypto';

import type { DesktopUpload, InboxItem, Outcome } from '@/protocol/desktop';

import { inTurn } from './pairings';
import { sharedWith } from './slides';
import { padText } from '../database/padding';
import type { Database } from '../database/tables';
import { Refusal } from '../http/refusal';

const OUTCOMES_SHOWN = 500;

const pairingIdsOf = (db: Database, installId: string) =>
  db.selectFrom('pairings').select('id').where('install_id', '=', installId);

const waitingFor = (db: Database, installId: string) =>
  db
    .selectFrom('inbox')
    .where('pairing_id', 'in', pairingIdsOf(db, installId))
    .where('size', '>', 0);

export async function listInbox(db: Database, installId: string): Promise<InboxItem[]> {
  const rows = await waitingFor(db, installId)
    .select([
      'id',
      'pairing_id as pairingId',
      'profile_id as profileId',
      'name',
      'size',
      'after_id',
    ])
    .orderBy('sequence')
    .execute();
  return rows.map(({ after_id, ...item }) => ({
    ...item,
    name: item.name.trimStart(),
    after: after_id ?? undefined,
  }));
}

export async function latestOutcomes(db: Database, pairingId: string) {
  const rows = await db
    .selectFrom('inbox')
    .select(['id', 'outcome'])
    .where('pairing_id', '=', pairingId)
    .where('size', '=', 0)
    .where('outcome', 'is not', null)
    .$narrowType<{ outcome: Outcome }>()
    .orderBy('sequence', 'desc')
    .limit(OUTCOMES_SHOWN)
    .execute();
  if (rows.length === 0) return undefined;
  return Object.fromEntries(rows.map(({ id, outcome }) => [id, outcome]));
}

export async function readInboxItem(db: Database, installId: string, id: string) {
  const [item] = await waitingFor(db, installId).select('bytes').where('id', '=', id).execute();
  if (!item?.bytes) throw new Refusal('not_found', 'This photo is not in the inbox.');
  return item.bytes;
}

export const acknowledgeInboxItem = (
  db: Database,
  installId: string,
  id: string,
  outcome: Outcome,
) =>
  inTurn(db, installId, (transaction) =>
    transaction
      .updateTable('inbox')
      .set({ bytes: null, size: 0, name: '', profile_id: '', after_id: null, outcome })
      .where('id', 'in', waitingFor(transaction, installId).select('id').where('id', '=', id))
      .execute(),
  );

const sentBefore = (db: Database, pairingId: string, { key }: DesktopUpload) =>
  db
    .selectFrom('inbox')
    .select('id')
    .where('pairing_id', '=', pairingId)
    .where('upload_key', '=', key)
    .executeTakeFirst();

/** Whether this upload has yet to arrive. Its profile must be shared. */
export async function isNewUpload(db: Database, pairingId: string, upload: DesktopUpload) {
  if (await sentBefore(db, pairingId, upload)) return false;
  const { manifest } = await sharedWith(db, pairingId);
  if (manifest.profiles.some(({ id }) => id === upload.profileId)) return true;
  throw new Refusal('not_shared', 'The phone doesn’t share this profile.');
}

export const addToInbox = async (
  db: Database,
  pairingId: string,
  upload: DesktopUpload,
  bytes: Buffer,
) =>
  (await sentBefore(db, pairingId, upload)) ??
  db
    .insertInto('inbox')
    .values({
      id: randomUUID(),
      pairing_id: pairingId,
      upload_key: upload.key,
      profile_id: upload.profileId,
      // The photo lies behind its name, so this pads both.
      name: padText(upload.name),
      after_id: upload.after,
      size: bytes.length,
      bytes,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
