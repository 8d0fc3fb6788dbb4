import { Hono } from 'hono';

import { usageEventSchema } from '@/protocol/events';

import { phoneOnly } from '../devices';
import { readJson } from '../http/input';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';

export const eventRoutes = (services: Services) =>
  new Hono()
    .post('/events', phoneOnly(services, services.limits.events), async (context) => {
      const event = await readJson(context, usageEventSchema);
      if (event.installId !== context.var.installId) {
        throw new Refusal('forbidden', 'This installId is not the one that the token belongs to.');
      }
      await services.quotas.checkSmallWrite(event.installId);
      await services.eventLog.add(event);
      return context.body(null, 204);
    })
    .delete('/events', phoneOnly(services), async (context) => {
      await services.eventLog.erase(context.var.installId);
      return context.body(null, 204);
    });
