import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';

import { desktopUploadSchema, type DesktopView, redemptionSchema } from '@/protocol/desktop';

import { bearerToken, readJson, valid } from '../http/input';
import type { Services } from '../services';
import { PHOTO_FORMATS } from './images';
import { addToInbox, isNewUpload, listInbox } from './inbox';
import { redeemCode, revokePairing, type Session, sessionOf } from './pairings';
import { receiveImage } from './receiveImage';
import { missingSlides, readSlide, sharedWith } from './slides';

/** What the desktop page calls. Its token names the pairing, so it can ask for no other. */
export function desktopRoutes(services: Services) {
  const { db, limits } = services;

  const paired = createMiddleware<{ Variables: { session: Session } }>(async (context, next) => {
    const session = await sessionOf(db, bearerToken(context));
    await limits.calls.count(session.pairingId);
    context.set('session', session);
    await next();
  });

  return new Hono()
    .basePath('/desktop')
    .post('/session', async (context) => {
      const { code, deviceLabel } = await readJson(context, redemptionSchema);
      const token = await limits.wrongCodes.countFailure(limits.callerOf(context), () =>
        limits.wrongCodesAnywhere.countFailure('', () => redeemCode(db, code, deviceLabel)),
      );
      return context.json({ token }, 201);
    })
    .get('/session', paired, async (context) => {
      const { pairingId, installId } = context.var.session;
      const { manifest, deviceLabel } = await sharedWith(db, pairingId);
      return context.json({
        ...manifest,
        deviceLabel,
        missing: await missingSlides(db, pairingId, manifest),
        waiting: (await listInbox(db, installId)).filter((item) => item.pairingId === pairingId),
      } satisfies DesktopView);
    })
    .delete('/session', paired, async (context) => {
      await revokePairing(db, context.var.session);
      return context.body(null, 204);
    })
    .get('/slides/:sha256{[0-9a-f]{64}}', paired, async (context) => {
      const slide = await readSlide(db, context.var.session.pairingId, context.req.param('sha256'));
      return context.body(slide, 200, { 'Content-Type': 'image/jpeg' });
    })
    .put('/uploads/:key', paired, (context) => {
      const { session } = context.var;
      const upload = valid(desktopUploadSchema, { ...context.req.query(), ...context.req.param() });
      return receiveImage(context, services, {
        session,
        formats: PHOTO_FORMATS,
        growth: async (connection, size) =>
          (await isNewUpload(connection, session.pairingId, upload)) ? size : 0,
        store: (connection, bytes) => addToInbox(connection, session.pairingId, upload, bytes),
      });
    });
}
