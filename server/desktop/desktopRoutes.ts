import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';

import { desktopUploadSchema, type DesktopView, redemptionSchema } from '@/protocol/desktop';

import type { Database } from '../database/tables';
import { bearerToken, readJson, valid } from '../http/input';
import { hashOf } from '../secrets';
import type { Services } from '../services';
import { redeemCode } from './codes';
import { MAX_IMAGE_SIZE, PHOTO_FORMATS, readImage } from './images';
import { addToInbox, isNewUpload, latestOutcomes, listInbox } from './inbox';
import { revokePairing, type Session } from './pairings';
import { type DesktopSession, sessionOf } from './presence';
import { receiveUpload } from './receiveUpload';
import { missingSlides, readSlide, sharedWith } from './slides';

async function viewOf(db: Database, { pairingId, installId }: Session): Promise<DesktopView> {
  const { manifest, deviceLabel, emptiedAt } = await sharedWith(db, pairingId);
  return {
    ...manifest,
    deviceLabel,
    missing: await missingSlides(db, pairingId, manifest),
    waiting: (await listInbox(db, installId)).filter((item) => item.pairingId === pairingId),
    outcomes: await latestOutcomes(db, pairingId),
    isPhoneAway: emptiedAt !== null || undefined,
  };
}

/** What the desktop page calls. Its token names the pairing, so it can ask for no other. */
export function desktopRoutes(services: Services) {
  const { db, limits, transfers } = services;

  const paired = createMiddleware<{ Variables: { session: DesktopSession } }>(
    async (context, next) => {
      const session = await sessionOf(services, bearerToken(context));
      await limits.calls.count(session.pairingId);
      context.set('session', session);
      await next();
    },
  );

  return new Hono()
    .basePath('/desktop')
    .post('/session', async (context) => {
      const { code, deviceLabel } = await readJson(context, redemptionSchema);
      const token = await limits.paceGuess(limits.callerOf(context), () =>
        redeemCode(services, code, deviceLabel),
      );
      return context.json({ token }, 201);
    })
    .get('/session', paired, async (context) => {
      const { session } = context.var;
      const version = hashOf(`${session.pairingId} ${session.revision}`);
      context.header('ETag', `"${version}"`);
      // A proxy that compresses puts marks of its own around the tag.
      if (context.req.header('If-None-Match')?.includes(version)) return context.body(null, 304);
      return context.json(await viewOf(db, session));
    })
    .delete('/session', paired, async (context) => {
      await revokePairing(db, context.var.session);
      return context.body(null, 204);
    })
    .get('/slides/:sha256{[0-9a-f]{64}}', paired, (context) => {
      const { pairingId, installId } = context.var.session;
      return transfers.send(context, { installId, type: 'image/jpeg' }, () =>
        readSlide(db, pairingId, context.req.param('sha256')),
      );
    })
    .put('/uploads/:key', paired, (context) => {
      const { session } = context.var;
      const upload = valid(desktopUploadSchema, { ...context.req.query(), ...context.req.param() });
      return receiveUpload(context, services, {
        session,
        maxSize: MAX_IMAGE_SIZE,
        growth: async (connection, size) =>
          (await isNewUpload(connection, session.pairingId, upload)) ? size : 0,
        read: (body) => readImage(body, PHOTO_FORMATS),
        store: (connection, bytes) => addToInbox(connection, session.pairingId, upload, bytes),
        answer: ({ id }) => context.body(null, 204, { 'Item-Id': id }),
      });
    });
}
