import { randomUUID } from 'node:crypto';

import type { DesktopUpload, InboxItem } from '@/protocol/desktop';

import type { Database } from '../database/tables';
import { Refusal } from '../http/refusal';
import { sharedWith } from './slides';

export const pairingIdsOf = (db: Database, installId: string) =>
  db.selectFrom('pairings').select('id').where('install_id', '=', installId);

const waitingFor = (db: Database, installId: string) =>
  db
    .selectFrom('inbox')
    .where('pairing_id', 'in', pairingIdsOf(db, installId))
    .where('size', '>', 0);

export const listInbox = (db: Database, installId: string): Promise<InboxItem[]> =>
  waitingFor(db, installId)
    .select(['id', 'pairing_id as pairingId', 'profile_id as profileId', 'name', 'size'])
    .orderBy('sequence')
    .execute();

export async function readInboxItem(db: Database, installId: string, id: string) {
  const [item] = await waitingFor(db, installId).select('bytes').where('id', '=', id).execute();
  if (!item?.bytes) throw new Refusal('not_found', 'This photo is not in the inbox.');
  return new Uint8Array(item.bytes);
}

export const acknowledgeInboxItem = (db: Database, installId: string, id: string) =>
  db
    .updateTable('inbox')
    .set({ bytes: null, size: 0, name: '', profile_id: '' })
    .where('id', '=', id)
    .where('pairing_id', 'in', pairingIdsOf(db, installId))
    .execute();

/** Whether this upload has yet to arrive. Its profile must be shared. */
export async function isNewUpload(db: Database, pairingId: string, upload: DesktopUpload) {
  const earlier = await db
    .selectFrom('inbox')
    .select('id')
    .where('pairing_id', '=', pairingId)
    .where('upload_key', '=', upload.key)
    .executeTakeFirst();
  if (earlier) return false;
  const { manifest } = await sharedWith(db, pairingId);
  if (manifest.profiles.some(({ id }) => id === upload.profileId)) return true;
  throw new Refusal('not_shared', 'The phone doesn’t share this profile.');
}

export const addToInbox = (db: Database, pairingId: string, upload: DesktopUpload, bytes: Buffer) =>
  db
    .insertInto('inbox')
    .values({
      id: randomUUID(),
      pairing_id: pairingId,
      upload_key: upload.key,
      profile_id: upload.profileId,
      name: upload.name,
      size: bytes.length,
      bytes,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
