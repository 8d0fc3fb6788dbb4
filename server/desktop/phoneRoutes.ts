import { type Context, Hono } from 'hono';
import { z } from 'zod';

import {
  manifestSchema,
  MEGABYTE,
  outcomeSchema,
  remoteKeySchema,
  shortHash,
  tagSchema,
} from '@/protocol/desktop';

import { wipeDeleted } from '../database/wipeDeleted';
import { phoneOnly } from '../devices';
import { parseJson, valid } from '../http/input';
import type { Services } from '../services';
import { createCode } from './codes';
import { MAX_IMAGE_SIZE, readImage, SLIDE_FORMATS } from './images';
import { acknowledgeInboxItem, listInbox, readInboxItem } from './inbox';
import { listPairings, revokePairing } from './pairings';
import { MANIFEST_TARGET } from './pieces';
import { notePhoneCall } from './presence';
import { receiveUpload } from './receiveUpload';
import { missingSlides, replaceManifest, sizeOfShared, sizeOfSlide, storeSlide } from './slides';

const MAX_MANIFEST_SIZE = 8 * MEGABYTE;

const idSchema = z.uuid();
const idIn = (context: Context) => valid(idSchema, context.req.param('id'));

/** The phone's side of the desktop dashboard. */
export function phoneRoutes(services: Services) {
  const { db, transfers } = services;
  const registered = phoneOnly(services);
  const phone: typeof registered = (context, next) =>
    registered(context, () => notePhoneCall(services, context.var.installId).then(next));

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
    .put('/pairings/:id/manifest', phone, (context) => {
      const pairingId = idIn(context);
      const tag = valid(tagSchema.optional(), context.req.header('Manifest-Tag'));
      const isBrief = context.req.header('Prefer') === 'return=minimal';
      return receiveUpload(context, services, {
        session: { pairingId, installId: context.var.installId },
        maxSize: MAX_MANIFEST_SIZE,
        target: MANIFEST_TARGET,
        growth: async (connection, size) => size - (await sizeOfShared(connection, pairingId)),
        read: (body) => valid(manifestSchema, parseJson(new TextDecoder().decode(body))),
        async store(connection, manifest) {
          await replaceManifest(connection, pairingId, manifest, { manifest_tag: tag });
          return missingSlides(connection, pairingId, manifest);
        },
        async answer(missing) {
          await wipeDeleted(services);
          return context.json({ missing: isBrief ? missing.map(shortHash) : missing });
        },
      });
    })
    .put('/media/:remoteKey', phone, (context) => {
      const { pairingId, sha256 } = valid(remoteKeySchema, context.req.param('remoteKey'));
      return receiveUpload(context, services, {
        session: { pairingId, installId: context.var.installId },
        maxSize: MAX_IMAGE_SIZE,
        target: sha256,
        growth: async (connection, size) =>
          size - (await sizeOfSlide(connection, pairingId, sha256)),
        read: (body) => readImage(body, SLIDE_FORMATS),
        store: (connection, bytes) => storeSlide(connection, pairingId, sha256, bytes),
        answer: () => context.body(null, 204),
      });
    })
    .get('/inbox', phone, async (context) =>
      context.json({ items: await listInbox(db, context.var.installId) }),
    )
    .get('/inbox/:id', phone, (context) => {
      const { installId } = context.var;
      return transfers.send(context, { installId, type: 'application/octet-stream' }, () =>
        readInboxItem(db, installId, idIn(context)),
      );
    })
    .delete('/inbox/:id', phone, async (context) => {
      const outcome = valid(outcomeSchema.default('added'), context.req.query('outcome'));
      await acknowledgeInboxItem(db, context.var.installId, idIn(context), outcome);
      return context.body(null, 204);
    });
}
