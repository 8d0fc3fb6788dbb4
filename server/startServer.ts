import { once } from 'node:events';
import { createServer } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import { tmpdir } from 'node:os';

import { getRequestListener } from '@hono/node-server';

import { createApp } from './app';
import { openDatabase } from './database/openDatabase';
import { wipeDeleted } from './database/wipeDeleted';
import { expireCodes } from './desktop/codes';
import { expirePairings } from './desktop/presence';
import { createEventLog } from './events/eventLog';
import { createRateLimits } from './http/rateLimits';
import { createTransfers } from './http/transfers';
import { createQuotas } from './quotas';
import type { Settings } from './settings';

const SWEEP_EVERY_MS = 60 * 60 * 1000;
const SHUTDOWN_GRACE_MS = 10_000;
/** Longer than a proxy's, so that the proxy never sends on a connection that we are closing. */
const KEEP_ALIVE_MS = 125_000;
const STALL_MS = 60_000;
/** Time for the largest photo at 256 kbit/s. */
const LONGEST_REQUEST_MS = 20 * 60 * 1000;

function whyNotListening({ code, message }: NodeJS.ErrnoException, { host, port }: Settings) {
  if (code === 'EADDRINUSE') return `Port ${port} is in use. Choose another with --port or PORT.`;
  if (code === 'EACCES') return `Port ${port} needs more rights. Choose one above 1023.`;
  return `Can’t listen on ${host}: ${message}`;
}

export async function startServer(settings: Settings, builtDir: string) {
  const db = await openDatabase(settings).catch(({ code, message }: NodeJS.ErrnoException) => {
    const place = settings.databaseUrl ? 'at DATABASE_URL' : `in ${settings.dataDir}`;
    throw new Error(`Can’t open the database ${place}: ${message || code}`);
  });
  const services = {
    settings,
    db,
    eventLog: createEventLog(db),
    limits: createRateLimits(settings.trustedProxies),
    quotas: createQuotas(db, settings),
    transfers: createTransfers(settings.databaseUrl ? tmpdir() : settings.dataDir),
  };
  const app = createApp(services, builtDir);

  async function sweep() {
    await services.eventLog.expire();
    await expireCodes(db);
    await expirePairings(services);
    await wipeDeleted(services);
  }
  await sweep();

  // Hono's clean-up cuts off a refused upload, and its sender would never read the reason.
  const listener = getRequestListener(app.fetch, { autoCleanupIncoming: false });
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: LONGEST_REQUEST_MS },
    listener,
  ).setTimeout(STALL_MS);
  await once(server.listen(settings.port, settings.host), 'listening').catch(async (error) => {
    await db.destroy();
    throw new Error(whyNotListening(error, settings));
  });
  const sweeper = setInterval(() => sweep().catch(console.error), SWEEP_EVERY_MS);

  const { address, port } = server.address() as AddressInfo;
  return {
    url: `http://${isIPv6(address) ? `[${address}]` : address}:${port}`,
    db,
    sweep,
    /** Answers the requests that have begun, then closes the database. */
    async stop() {
      clearInterval(sweeper);
      const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
      const closeAll = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(closeIdle);
      clearTimeout(closeAll);
      await db.destroy();
    },
  };
}
