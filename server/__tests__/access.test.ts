import { hashNamed, jpegOf, newPairing, newPhone, sharedProfile } from '@/testing/backendSteps';
import { newUploadKey } from '@/testing/httpDesktop';
import { DATABASES, everythingIn, serverForSuite } from '@/testing/servers';

import { createApp } from '../app';

const SLIDE = hashNamed('slide');
const OPEN = ['GET /health', 'POST /devices', 'POST /desktop/session'];

// What each route answers a stranger's token of the right kind, when aimed at the owner's data.
const PHONE_ROUTES = {
  'POST /events': 403,
  'DELETE /events': 204,
  'POST /pairing-codes': 201,
  'GET /pairings': 200,
  'DELETE /pairings/:id': 403,
  'PUT /pairings/:id/manifest': 403,
  'PUT /media/:remoteKey': 403,
  'GET /inbox': 200,
  'GET /inbox/:id': 404,
  'DELETE /inbox/:id': 204,
};
const DESKTOP_ROUTES = {
  'GET /desktop/session': 200,
  'DELETE /desktop/session': 204,
  'GET /desktop/slides/:sha256{[0-9a-f]{64}}': 404,
  'PUT /desktop/uploads/:key': 409,
};
const ROUTES = { ...PHONE_ROUTES, ...DESKTOP_ROUTES };

test('these tables list every route of the API', () => {
  const { routes } = createApp({ settings: {}, limits: {} }, 'nothing-built');
  const served = routes.map(({ method, path }) => `${method} ${path}`);
  expect(new Set(served.filter((route) => !route.startsWith('ALL')))).toEqual(
    new Set([...OPEN, ...Object.keys(ROUTES)]),
  );
});

describe.each(DATABASES)('access on %s', (kind) => {
  const server = serverForSuite(kind);
  let owner, pairingId, desktopToken, item, jpeg;

  function call(route, token) {
    const [method, pattern] = route.split(' ');
    const path = pattern
      .replace('inbox/:id', `inbox/${item.id}`)
      .replace(':id', pairingId)
      .replace(':remoteKey', `${pairingId}_${SLIDE}`)
      .replace(/:sha256.*/, SLIDE)
      .replace(':key', `${newUploadKey()}?profileId=secret&name=a.jpg`);
    const json = path === '/events' ? owner.event('app_open') : { profiles: [] };
    const body = /media|uploads/.test(path) ? jpeg : JSON.stringify(json);
    return server.request(method, path, { token, body: /PUT|POST/.test(method) ? body : null });
  }

  const ownersData = async () => [
    await server.desktop.view(desktopToken),
    await server.backend.listInbox(owner.token),
    await server.db
      .selectFrom('events')
      .selectAll()
      .where('install_id', '=', owner.installId)
      .execute(),
  ];

  beforeEach(async () => {
    jpeg = await jpegOf('red');
    owner = await newPhone(server);
    ({ pairingId, desktopToken } = await newPairing(
      server,
      owner,
      sharedProfile('secret', [SLIDE]),
    ));
    await owner.send('app_open');
    await server.backend.uploadSlide(owner.token, { pairingId, sha256: SLIDE }, jpeg);
    await server.desktop.upload(desktopToken, { profileId: 'secret', name: 'a.jpg', bytes: jpeg });
    [item] = await server.backend.listInbox(owner.token);
  });

  describe.each(Object.entries(ROUTES))('%s', (route, strangersStatus) => {
    const isPhones = route in PHONE_ROUTES;

    test('answers its owner, and gives 401 to no token or the wrong kind', async () => {
      const [right, wrong] = isPhones ? [owner.token, desktopToken] : [desktopToken, owner.token];
      const before = await everythingIn(server.db);
      for (const token of [undefined, 'unknown', wrong]) {
        expect((await call(route, token)).status).toBe(401);
      }
      expect(await everythingIn(server.db)).toBe(before);
      expect((await call(route, right)).ok).toBe(true);
    });

    test('shows and changes nothing for another install', async () => {
      const stranger = await newPhone(server);
      const strangersDesktop = (await newPairing(server, stranger)).desktopToken;
      const before = await ownersData();
      const response = await call(route, isPhones ? stranger.token : strangersDesktop);
      expect(response.status).toBe(strangersStatus);
      expect(await response.text()).not.toMatch(new RegExp(`secret|${pairingId}`));
      expect(await ownersData()).toEqual(before);
    });

    test('keeps nothing of a revoked pairing within reach', async () => {
      await server.backend.revokePairing(owner.token, pairingId);
      expect((await call(route, desktopToken)).status).toBe(401);
      const response = await call(route, owner.token);
      expect(await response.text()).not.toMatch(new RegExp(`secret|${pairingId}`));
      expect(await everythingIn(server.db)).not.toContain(pairingId);
    });
  });

  test('no token, code, address or user agent is stored', async () => {
    const { code } = await server.backend.createPairingCode(owner.token);
    const response = await server.request('POST', '/events', {
      token: owner.token,
      headers: { 'User-Agent': 'marker-agent', 'X-Forwarded-For': '192.0.2.7' },
      body: JSON.stringify(owner.event('app_open')),
    });
    expect(response.status).toBe(204);
    const stored = await everythingIn(server.db);
    expect(stored).toContain(owner.installId);
    for (const secret of [owner.token, desktopToken, `"${code}"`, 'marker', '192.0.2', '127.0.0']) {
      expect(stored).not.toContain(secret);
    }
  });
});
