import { type Context, Hono } from 'hono';
import { z } from 'zod';

import { manifestSchema, MEGABYTE, remoteKeySchema } from '@/protocol/desktop';

import { phoneOnly } from '../devices';
import { readJson, valid } from '../http/input';
import type { Services } from '../services';
import { SLIDE_FORMATS } from './images';
import { acknowledgeInboxItem, listInbox, readInboxItem } from './inbox';
import { changePairing, checkOwner, createCode, listPairings, revokePairing } from './pairings';
import { receiveImage } from './receiveImage';
import { missingSlides, replaceManifest, sizeOfSlide, storeSlide } from './slides';

const MAX_MANIFEST_SIZE = 8 * MEGABYTE;

const idSchema = z.uuid();
const idIn = (context: Context) => valid(idSchema, context.req.param('id'));

/** The phone's side of the desktop dashboard. */
export function phoneRoutes(services: Services) {
  const { db } = services;
  const phone = phoneOnly(services);

  return new Hono()
    .post('/pairing-codes', phone, async (context) =>
      context.json(await createCode(db, context.var.installId), 201),
    )
    .get('/pairings', phone, async (context) =>
      context.json({ pairings: await listPairings(db, context.var.installId) }),
    )
    .delete('/pairings/:id', phone, async (context) => {
      await revokePairing(db, { pairingId: idIn(context), installId: context.var.installId });
      return context.body(null, 204);
    })
    .put('/pairings/:id/manifest', phone, async (context) => {
      const session = { pairingId: idIn(context), installId: context.var.installId };
      await checkOwner(db, session);
      const manifest = await readJson(context, manifestSchema, MAX_MANIFEST_SIZE);
      await changePairing(db, session, (transaction) =>
        replaceManifest(transaction, session.pairingId, manifest),
      );
      return context.json({ missing: await missingSlides(db, session.pairingId, manifest) });
    })
    .put('/media/:remoteKey', phone, (context) => {
      const { pairingId, sha256 } = valid(remoteKeySchema, context.req.param('remoteKey'));
      return receiveImage(context, services, {
        session: { pairingId, installId: context.var.installId },
        formats: SLIDE_FORMATS,
        growth: async (connection, size) =>
          size - (await sizeOfSlide(connection, pairingId, sha256)),
        store: (connection, bytes) => storeSlide(connection, pairingId, sha256, bytes),
      });
    })
    .get('/inbox', phone, async (context) =>
      context.json({ items: await listInbox(db, context.var.installId) }),
    )
    .get('/inbox/:id', phone, async (context) =>
      context.body(await readInboxItem(db, context.var.installId, idIn(context)), 200, {
        'Content-Type': 'application/octet-stream',
      }),
    )
    .delete('/inbox/:id', phone, async (context) => {
      await acknowledgeInboxItem(db, context.var.installId, idIn(context));
      return context.body(null, 204);
    });
}
