import { once } from 'node:events';
import { request } from 'node:http';

import { MEGABYTE } from '@/protocol/desktop';
import { hashNamed, jpegOf, newPairing, newPhone, sharedProfile } from '@/testing/backendSteps';
import { DATABASES, everythingIn, moveClock, serveFrom, serverForSuite } from '@/testing/servers';

import { DAY_MS } from '../days';

const SLIDES = ['a', 'b', 'c', 'd'].map(hashNamed);

/** A JPEG may have anything after its end. */
const jpegOfSize = async (size) => Buffer.concat([await jpegOf('red')], size);

describe.each(DATABASES)('storage on %s', (kind) => {
  const server = serverForSuite(kind, { QUOTA_MB: '1' });
  let phone, pairingId, desktopToken;
  const upload = (sha256, bytes) =>
    server.backend.uploadSlide(phone.token, { pairingId, sha256 }, bytes);

  beforeEach(async () => {
    phone = await newPhone(server);
    ({ pairingId, desktopToken } = await newPairing(server, phone, sharedProfile('p', SLIDES)));
  });

  test('uploads that race can’t pass the quota, and unsharing frees it', async () => {
    const bytes = await jpegOfSize(400_000);
    const results = await Promise.allSettled(SLIDES.map((sha256) => upload(sha256, bytes)));
    const overQuota = { code: 'over_quota', message: expect.stringContaining('1 MB') };
    expect(results.flatMap(({ reason }) => reason ?? [])).toMatchObject([overQuota, overQuota]);
    await upload(SLIDES[results.findIndex(({ reason }) => !reason)], bytes);

    const second = await newPairing(server, phone, sharedProfile('p'));
    const add = () =>
      server.desktop.upload(second.desktopToken, { profileId: 'p', name: 'a', bytes });
    await expect(add()).rejects.toMatchObject(overQuota);
    await server.backend.putManifest(phone.token, pairingId, { profiles: [] });
    await add();
  });

  test.each([
    [2, /1 MB on the server are full/],
    [31, /limit of 30 MB/],
  ])('an upload of %i MB is refused before any of it is sent', async (megabytes, reason) => {
    const unsent = request(`${server.url}/media/${pairingId}_${SLIDES[0]}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${phone.token}`, 'Content-Length': megabytes * MEGABYTE },
    });
    unsent.flushHeaders();
    const [response] = await once(unsent, 'response');
    expect(String(await once(response, 'data'))).toMatch(reason);
    unsent.destroy();
  });

  test('a manifest of 10,000 posts is taken whole', async () => {
    const slides = Array.from({ length: 10_000 }, (_, index) => [hashNamed(String(index))]);
    const manifest = { profiles: [sharedProfile('p', ...slides)] };
    expect(await server.backend.putManifest(phone.token, pairingId, manifest)).toHaveLength(10_000);
    await server.backend.revokePairing(phone.token, pairingId);
  });

  test('a second instance serves the same data, and a code works on only one', async () => {
    const second = await serveFrom(server.env);
    const bytes = await jpegOf('blue');
    await upload(SLIDES[0], bytes);
    const { code } = await server.backend.createPairingCode(phone.token);
    const seen = await second.desktop.slide(desktopToken, SLIDES[0]);
    await second.desktop.pair(code);
    await second.stop();
    expect(seen).toEqual(bytes);
    await expect(server.desktop.pair(code)).rejects.toMatchObject({ code: 'wrong_code' });
  });

  test('a pairing that is idle for 30 days expires with its images', async () => {
    await upload(SLIDES[0], await jpegOf('red'));
    const used = await newPairing(server, phone);
    moveClock(29 * DAY_MS);
    await server.desktop.view(used.desktopToken);
    moveClock(DAY_MS + 1000);
    await expect(server.desktop.view(desktopToken)).rejects.toMatchObject({ status: 401 });
    await server.sweep();
    expect(await server.backend.listPairings(phone.token)).toMatchObject([{ id: used.pairingId }]);
    expect(await everythingIn(server.db)).not.toContain(pairingId);
  });
});

describe('guessing codes', () => {
  const guess = async (server, address, code = 'AAAAAA') => {
    const body = JSON.stringify({ code, deviceLabel: 'Desktop' });
    const headers = { 'X-Forwarded-For': address };
    return (await server.request('POST', '/desktop/session', { body, headers })).status;
  };
  const burst = async (count, guessAt) =>
    (await Promise.all(Array.from({ length: count }, (_, index) => guessAt(index)))).sort();
  const twentyThenRefused = [...Array(20).fill(404), 429];
  const newCode = async (server) =>
    (await server.backend.createPairingCode((await newPhone(server)).token)).code;

  describe('with no proxy', () => {
    const server = serverForSuite('SQLite');

    test('right codes don’t count, and a forwarding header changes nothing', async () => {
      for (let count = 0; count < 25; count++) await server.desktop.pair(await newCode(server));
      expect(await burst(21, (n) => guess(server, `192.0.2.${n}`))).toEqual(twentyThenRefused);
      expect(await guess(server, '', await newCode(server))).toBe(429);
      moveClock(601_000);
      expect(await guess(server, '', await newCode(server))).toBe(201);
    });
  });

  describe('behind a proxy', () => {
    const server = serverForSuite('SQLite', { TRUSTED_PROXIES: '1' });

    test.each([
      ['an address', (n) => `198.51.100.${n}, 192.0.2.1`, '192.0.2.2'],
      ['an IPv6 network', (n) => `2001:db8:0:1::${n}`, '2001:db8:0:2::1'],
    ])('%s is held back, and its neighbour is not', async (_, addressOf, neighbour) => {
      expect(await burst(21, (n) => guess(server, addressOf(n)))).toEqual(twentyThenRefused);
      expect(await guess(server, neighbour, await newCode(server))).toBe(201);
    });

    test('many addresses together are held back too', async () => {
      for (let network = 0; network < 48; network++) {
        await burst(20, () => guess(server, `203.0.113.${network}`));
      }
      expect(await guess(server, '203.0.113.200')).toBe(429);
    });
  });
});
