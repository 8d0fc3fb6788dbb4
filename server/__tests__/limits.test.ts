import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { MEGABYTE } from '@/protocol/desktop';
import {
  hashNamed,
  jpegOf,
  jpegOfSize,
  newPairing,
  newPhone,
  profileOfSize,
  sharedProfile,
} from '@/testing/backendSteps';
import { DATABASES, moveClock, serveFrom, serverForSuite } from '@/testing/servers';

import { daysAgo } from '../days';
import { addEvents } from '../events/eventTables';

jest.mock('node:timers/promises', () => ({
  ...jest.requireActual('node:timers/promises'),
  setTimeout: jest.fn(),
}));

const SLIDES = ['a', 'b', 'c', 'd'].map(hashNamed);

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

  test('manifests and events count too, and a refused manifest changes nothing', async () => {
    const share = (id, postCount) =>
      server.backend.putManifest(phone.token, id, { profiles: [profileOfSize('q', postCount)] });
    const second = await newPairing(server, phone);
    await share(second.pairingId, 1500);
    await expect(share(pairingId, 1500)).rejects.toMatchObject({ code: 'over_quota' });
    expect((await server.desktop.view(desktopToken)).missing).toEqual(SLIDES);

    await addEvents(server.db, Array(2000).fill(phone.event('app_open')), daysAgo(0));
    await expect(phone.send('app_open')).rejects.toMatchObject({ code: 'over_quota' });
    await share(second.pairingId, 1499);
  });

  test('an unchanged view is a 304, and each kind of change ends that', async () => {
    let tag = '';
    async function poll() {
      const headers = { 'If-None-Match': `W/${tag}` };
      const response = await server.request('GET', '/desktop/session', {
        token: desktopToken,
        headers,
      });
      tag = response.headers.get('ETag');
      return response.status;
    }
    const bytes = await jpegOf('red');
    let itemId;
    for (const change of [
      () => upload(SLIDES[0], bytes),
      () => upload(SLIDES[1], bytes),
      async () =>
        (itemId = await server.desktop.upload(desktopToken, { profileId: 'p', name: 'a', bytes })),
      () => server.backend.acknowledgeInboxItem(phone.token, itemId, 'added'),
      () => server.backend.putManifest(phone.token, pairingId, { profiles: [] }),
    ]) {
      await change();
      expect(await poll()).toBe(200);
      await server.backend.listInbox(phone.token);
      expect(await poll()).toBe(304);
    }
  });

  test('pieces join across instances, may be repeated, and never leave a gap', async () => {
    const second = await serveFrom(server.env);
    const bytes = await jpegOfSize(100_000);
    async function send({ request }, start, end) {
      const route = `/media/${pairingId}_${SLIDES[0]}?upload=a&start=${start}&total=${bytes.length}`;
      return (await request('PUT', route, { token: phone.token, body: bytes.subarray(start, end) }))
        .status;
    }
    const statuses = [
      await send(server, 0, 10),
      await send(server, 0, 40_000),
      await send(second, 80_000),
      await send(second, 40_000, 80_000),
      await send(server, 40_000, 80_000),
      await send(second, 80_000),
    ];
    await second.stop();
    expect(statuses).toEqual([400, 204, 409, 204, 204, 204]);
    expect(bytes.equals(await server.desktop.slide(desktopToken, SLIDES[0]))).toBe(true);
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
});

describe.each(DATABASES)('a full server on %s', (kind) => {
  const server = serverForSuite(kind, { TOTAL_QUOTA_MB: '1' });
  const full = { status: 507, message: expect.stringContaining('server is full') };

  test('installs that race can’t pass the cap, and a revoke makes room', async () => {
    const bytes = await jpegOfSize(400_000);
    const installs = await Promise.all(
      SLIDES.map(async (sha256) => {
        const phone = await newPhone(server);
        return {
          ...phone,
          sha256,
          ...(await newPairing(server, phone, sharedProfile('p', SLIDES))),
        };
      }),
    );
    const results = await Promise.allSettled(
      installs.map((each) => server.backend.uploadSlide(each.token, each, bytes)),
    );
    expect(results.flatMap(({ reason }) => reason ?? []).slice(0, 2)).toMatchObject([full, full]);

    await addEvents(server.db, Array(3000).fill(installs[0].event('app_open')), daysAgo(0));
    moveClock(11_000);
    await expect(newPhone(server)).rejects.toMatchObject(full);
    await expect(newPairing(server, installs[0])).rejects.toMatchObject(full);
    for (const { token, pairingId } of installs)
      await server.backend.revokePairing(token, pairingId);
    moveClock(11_000);
    await newPhone(server);
  });
});

/** Without the garbage, which a busy machine collects late. */
function bytesInBuffers() {
  setFlagsFromString('--expose-gc');
  // The first collection frees its buffers in the background, and the second waits for that.
  runInNewContext('gc(); gc();');
  return process.memoryUsage().arrayBuffers;
}

describe('large bodies', () => {
  const server = serverForSuite('SQLite');

  test('stalled uploads wait outside memory, are bounded, and hold up nobody', async () => {
    const phone = await newPhone(server);
    const { pairingId } = await newPairing(server, phone, sharedProfile('p', SLIDES));
    const most = Buffer.alloc(29 * MEGABYTE);
    const before = bytesInBuffers();
    const stalled = Array.from({ length: 9 }, () =>
      request(`${server.url}/media/${pairingId}_${SLIDES[0]}`, {
        method: 'PUT',
        headers: { Authorization: `Bearer ${phone.token}`, 'Content-Length': 30 * MEGABYTE },
      }).on('error', jest.fn()),
    );
    const refusal = once(stalled.at(-1), 'response');
    for (const call of stalled) await new Promise((resolve) => call.write(most, resolve));
    expect((await refusal)[0].statusCode).toBe(503);
    expect(bytesInBuffers() - before).toBeLessThan(128 * MEGABYTE);
    await server.backend.uploadSlide(
      phone.token,
      { pairingId, sha256: SLIDES[0] },
      await jpegOf('red'),
    );
    for (const call of stalled) call.destroy();
  });

  test('at 256 kbit/s a large slide and 10,000 posts go up, and no call takes 15 s', async () => {
    const phone = await newPhone(server);
    const { pairingId, desktopToken } = await newPairing(server, phone);
    const seconds = [];
    const fastFetch = global.fetch;
    const slowFetch = jest.spyOn(global, 'fetch').mockImplementation(async (url, init) => {
      const response = await fastFetch(url, init);
      seconds.push((init.body.length + Number(response.headers.get('Content-Length'))) / 32_000);
      moveClock(Math.ceil(seconds.at(-1) * 1000));
      return response;
    });
    const missing = await server.backend.putManifest(phone.token, pairingId, {
      profiles: [profileOfSize('p', 10_000)],
    });
    const bytes = await jpegOfSize(1_500_000);
    await server.backend.uploadSlide(phone.token, { pairingId, sha256: missing[0] }, bytes);
    slowFetch.mockRestore();

    expect(missing).toHaveLength(10_000);
    expect(bytes.equals(await server.desktop.slide(desktopToken, missing[0]))).toBe(true);
    expect(Math.max(...seconds)).toBeLessThan(11);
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
  const newCode = async (server) =>
    (await server.backend.createPairingCode((await newPhone(server)).token)).code;
  const pauses = () => pause.mock.calls.map(([milliseconds]) => milliseconds);
  const longPauses = () => pauses().filter((milliseconds) => milliseconds === 1000).length;
  beforeEach(() => pause.mockReset());

  describe('with no proxy', () => {
    const server = serverForSuite('SQLite');

    test('after 20 wrong codes each costs a second, whatever its headers; a right one pairs', async () => {
      for (let count = 0; count < 25; count++) await server.desktop.pair(await newCode(server));
      expect(pauses()).toEqual([]);
      expect(await burst(25, (n) => guess(server, `192.0.2.${n}`))).toEqual(Array(25).fill(404));
      expect(await guess(server, '', await newCode(server))).toBe(201);
      expect(longPauses()).toBe(5);
    });
  });

  describe('behind a proxy', () => {
    const server = serverForSuite('SQLite', { TRUSTED_PROXIES: '1' });

    test.each([
      ['an address', (n) => `198.51.100.${n}, 192.0.2.1`, '192.0.2.2'],
      ['an IPv6 network', (n) => `2001:db8:0:1::${n}`, '2001:db8:0:2::1'],
    ])(
      '%s can’t outrun its pause, and its neighbour doesn’t wait',
      async (_, addressOf, neighbour) => {
        let endPause;
        const paused = new Promise((resolve) => (endPause = resolve));
        pause.mockImplementation((milliseconds) => milliseconds === 1000 && paused);
        await burst(21, (n) => guess(server, addressOf(n)));
        const held = Array.from({ length: 30 }, (_, n) => guess(server, addressOf(n)));
        expect(await Promise.race(held)).toBe(429);
        expect(await guess(server, neighbour, await newCode(server))).toBe(201);
        expect(longPauses()).toBe(1);
        endPause();
        expect((await Promise.all(held)).sort()).toEqual([...Array(29).fill(404), 429]);
      },
    );

    test('all addresses together get 50 guesses a second, and a right code still pairs', async () => {
      for (let network = 0; network < 51; network++) {
        await burst(20, () => guess(server, `203.0.113.${network}`));
      }
      expect(await guess(server, '203.0.113.200', await newCode(server))).toBe(201);
      expect(pauses()).toEqual(Array(1020).fill(20));
    });
  });
});
