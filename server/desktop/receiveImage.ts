import type { Context } from 'hono';

import { MAX_UPLOAD_MEGABYTES, MEGABYTE } from '@/protocol/desktop';

import type { Database } from '../database/tables';
import { declaredSize, limitBody } from '../http/input';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { checkImage, type ImageFormats } from './images';
import { pairingIdsOf } from './inbox';
import { changePairing, checkOwner, type Session } from './pairings';

interface Destination {
  session: Session;
  formats: ImageFormats;
  /** How many more bytes an image of this size would take up. Refuses one that isn't wanted. */
  growth(db: Database, size: number): Promise<number>;
  store(db: Database, bytes: Buffer): Promise<unknown>;
}

async function bytesUsedBy(db: Database, installId: string) {
  let used = 0;
  for (const table of ['slides', 'inbox'] as const) {
    const { total } = await db
      .selectFrom(table)
      .select(({ fn }) => fn.sum('size').as('total'))
      .where('pairing_id', 'in', pairingIdsOf(db, installId))
      .executeTakeFirstOrThrow();
    used += Number(total);
  }
  return used;
}

/** Stores the request's image whole or not at all. Whatever can be refused unread is. */
export async function receiveImage(context: Context, { db, settings }: Services, to: Destination) {
  async function checkRoom(connection: Database, size: number) {
    const growth = await to.growth(connection, size);
    const used = await bytesUsedBy(connection, to.session.installId);
    if (growth > 0 && used + growth > settings.quotaMegabytes * MEGABYTE) {
      throw new Refusal(
        'over_quota',
        `This phone’s ${settings.quotaMegabytes} MB on the server are full. ` +
          'Let it collect its waiting photos, or share fewer profiles.',
      );
    }
  }

  await checkOwner(db, to.session);
  await limitBody(context, MAX_UPLOAD_MEGABYTES * MEGABYTE);
  await checkRoom(db, declaredSize(context));
  const bytes = Buffer.from(await context.req.arrayBuffer());
  await checkImage(bytes, to.formats);
  await changePairing(db, to.session, async (transaction) => {
    await checkRoom(transaction, bytes.length);
    await to.store(transaction, bytes);
  });
  return context.body(null, 204);
}
