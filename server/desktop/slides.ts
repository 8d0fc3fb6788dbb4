import { sql } from 'kysely';

import { type Manifest, slidesIn } from '@/protocol/desktop';

import { notPaired } from './pairings';
import { inChunks } from '../database/inChunks';
import { padBytes, padText, unpadBytes } from '../database/padding';
import type { Database, Tables } from '../database/tables';
import { Refusal } from '../http/refusal';

/** Whether each slide of the manifest has been uploaded. */
async function slideStates(db: Database, pairingId: string) {
  const rows = await db
    .selectFrom('slides')
    .select(['sha256', 'size'])
    .where('pairing_id', '=', pairingId)
    .execute();
  return new Map(rows.map(({ sha256, size }) => [sha256, size > 0]));
}

export async function missingSlides(db: Database, pairingId: string, manifest: Manifest) {
  const isUploaded = await slideStates(db, pairingId);
  return slidesIn(manifest).filter((sha256) => !isUploaded.get(sha256));
}

export async function sharedWith(db: Database, pairingId: string) {
  const { manifest, deviceLabel, emptiedAt } = await db
    .selectFrom('pairings')
    .select(['manifest', 'device_label as deviceLabel', 'emptied_at as emptiedAt'])
    .where('id', '=', pairingId)
    .executeTakeFirstOrThrow(notPaired);
  return {
    manifest: JSON.parse(manifest) as Manifest,
    deviceLabel: deviceLabel.trimStart(),
    emptiedAt,
  };
}

/** The bytes of a manifest and its slides, which the next manifest may free. */
export async function sizeOfShared(db: Database, pairingId: string) {
  const slides = sql`select coalesce(sum(size), 0) from slides where pairing_id = pairings.id`;
  const { size } = await db
    .selectFrom('pairings')
    .select(sql<number>`octet_length(manifest) + (${slides})`.as('size'))
    .where('id', '=', pairingId)
    .executeTakeFirstOrThrow();
  return size;
}

export async function replaceManifest(
  db: Database,
  pairingId: string,
  manifest: Manifest,
  origin: Partial<Pick<Tables['pairings'], 'manifest_tag' | 'emptied_at'>>,
) {
  const before = await slideStates(db, pairingId);
  const listed = new Set(slidesIn(manifest));
  const { manifest_tag = null, emptied_at = null } = origin;
  await db
    .updateTable('pairings')
    .set({ manifest: padText(JSON.stringify(manifest)), manifest_tag, emptied_at })
    .where('id', '=', pairingId)
    .execute();
  // Pieces may be of a slide that is no longer listed.
  await db.deleteFrom('pieces').where('pairing_id', '=', pairingId).execute();
  await inChunks(
    [...before.keys()].filter((sha256) => !listed.has(sha256)),
    (gone) =>
      db
        .deleteFrom('slides')
        .where('pairing_id', '=', pairingId)
        .where('sha256', 'in', gone)
        .execute(),
  );
  await inChunks(
    [...listed].filter((sha256) => !before.has(sha256)),
    (added) =>
      db
        .insertInto('slides')
        .values(added.map((sha256) => ({ pairing_id: pairingId, sha256, size: 0 })))
        .execute(),
  );
}

const slideRow = (db: Database, pairingId: string, sha256: string) =>
  db.selectFrom('slides').where('pairing_id', '=', pairingId).where('sha256', '=', sha256);

/** The bytes that a listed slide takes up now. */
export async function sizeOfSlide(db: Database, pairingId: string, sha256: string) {
  const slide = await slideRow(db, pairingId, sha256).select('size').executeTakeFirst();
  if (!slide) throw new Refusal('not_shared', 'The manifest doesn’t list this slide.');
  return slide.size;
}

export const storeSlide = (db: Database, pairingId: string, sha256: string, bytes: Buffer) =>
  db
    .updateTable('slides')
    .set(padBytes(bytes))
    .where('pairing_id', '=', pairingId)
    .where('sha256', '=', sha256)
    .execute();

export async function readSlide(db: Database, pairingId: string, sha256: string) {
  const slide = await slideRow(db, pairingId, sha256).select(['size', 'bytes']).executeTakeFirst();
  if (!slide?.bytes) throw new Refusal('not_found', 'The phone has not shared this slide.');
  return unpadBytes({ size: slide.size, bytes: slide.bytes });
}
