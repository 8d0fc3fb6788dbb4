// On a slow link the phone sends a body over several calls. Any instance may get the next one.
import { MIN_PIECE_SIZE, type Piece } from '@/protocol/desktop';

import { padBytes, unpadBytes } from '../database/padding';
import type { Database } from '../database/tables';
import { Refusal } from '../http/refusal';

export const MANIFEST_TARGET = 'manifest';

/** Keeps a piece for later. For the last one it gives the whole body instead. */
export async function addPiece(
  db: Database,
  key: { pairing_id: string; target: string },
  piece: Piece,
  bytes: Buffer,
) {
  const { upload, start, total } = piece;
  const end = start + bytes.length;
  if (end > total) throw new Refusal('invalid', 'This piece ends past the total.');
  if (end < total && bytes.length < MIN_PIECE_SIZE) {
    throw new Refusal('invalid', `Only the last piece may be under ${MIN_PIECE_SIZE} bytes.`);
  }
  const dropPieces = () =>
    db
      .deleteFrom('pieces')
      .where((row) => row.and(key))
      .execute();
  if (start === 0) await dropPieces();
  const earlier = db
    .selectFrom('pieces')
    .where((row) => row.and(key))
    .where('upload', '=', upload)
    .where('start', '<', start);
  const { held } = await earlier
    .select(({ fn }) => fn.sum('size').as('held'))
    .executeTakeFirstOrThrow();
  if (Number(held) !== start) throw new Refusal('piece_missing', 'Part of the upload was lost.');

  if (end < total) {
    await db
      .insertInto('pieces')
      .values({ ...key, upload, start, ...padBytes(bytes) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return undefined;
  }
  const rows = await earlier.select(['size', 'bytes']).orderBy('start').execute();
  await dropPieces();
  return Buffer.concat([...rows.map(unpadBytes), bytes]);
}
