// What the server must not keep.
import fc from 'fast-check';
import sharp from 'sharp';

import {
  hashNamed,
  jpegOf,
  jpegOfSize,
  newPairing,
  newPhone,
  profileOfSize,
  sharedProfile,
} from '@/testing/backendSteps';
import { patternPicture } from '@/testing/pictures';
import { bytesIn, DATABASES, everythingIn, moveClock, serverForSuite } from '@/testing/servers';

import { DAY_MS } from '../days';

const SLIDE = hashNamed('slide');

async function sharing(server, id, bytes) {
  const phone = await newPhone(server);
  const pairing = await newPairing(server, phone, sharedProfile(id, [SLIDE]));
  await server.backend.uploadSlide(phone.token, { ...pairing, sha256: SLIDE }, bytes);
  const itemId = await server.desktop.upload(pairing.desktopToken, {
    profileId: id,
    name: `${id}.jpg`,
    bytes,
  });
  return { ...phone, ...pairing, itemId };
}

describe.each(DATABASES)('on %s', (kind) => {
  const server = serverForSuite(kind);

  test('a silent phone’s profiles go after 7 days, and its pairing after 30', async () => {
    const lost = await sharing(server, 'lost', await jpegOf('red'));
    const view = () => server.desktop.view(lost.desktopToken);
    moveClock(6.9 * DAY_MS);
    await lost.send('app_open');
    expect((await view()).profiles).toHaveLength(1);

    moveClock(0.1 * DAY_MS);
    expect(await view()).toMatchObject({
      profiles: [],
      isPhoneAway: true,
      waiting: [{ id: lost.itemId }],
    });
    expect(await everythingIn(server.db)).not.toMatch(new RegExp(`lost.feed|${SLIDE}`));

    moveClock(23 * DAY_MS);
    await expect(view()).rejects.toMatchObject({ status: 401 });
    expect(await everythingIn(server.db)).not.toContain(lost.pairingId);
  });

  test('a pairing lasts while both ends call, and 30 days after the desktop stops', async () => {
    const phone = await sharing(server, 'p', await jpegOf('red'));
    const used = await newPairing(server, phone, sharedProfile('p'));
    for (let visit = 0; visit < 5; visit++) {
      await server.backend.listInbox(phone.token);
      moveClock(6 * DAY_MS);
      expect((await server.desktop.view(used.desktopToken)).profiles).toHaveLength(1);
    }
    await server.sweep();
    expect(await server.backend.listPairings(phone.token)).toMatchObject([{ id: used.pairingId }]);
    expect(await everythingIn(server.db)).not.toContain(phone.pairingId);
  });
});

describe('SQLite’s files', () => {
  const server = serverForSuite('SQLite');
  const files = () => bytesIn(server.env.DATA_DIR);

  test.each(['jpeg', 'png', 'webp', 'avif'])(
    'never get the location of a %s photo',
    async (format) => {
      const { token, desktopToken } = await sharing(server, 'p', await jpegOf('red'));
      const bytes = await patternPicture(70, 50)
        .withMetadata({ orientation: 6 })
        .withIccProfile('p3')
        .withExifMerge({ IFD0: { Model: 'Pinhole' }, IFD3: { GPSMapDatum: 'Pinhole' } })
        .toFormat(format)
        .toBuffer();
      await server.desktop.upload(desktopToken, { profileId: 'p', name: 'a', bytes });
      const [, item] = await server.backend.listInbox(token);
      const collected = await server.backend.downloadInboxItem(token, item);

      const shown = (file) => sharp(file, { autoOrient: true }).raw().toBuffer();
      expect([bytes.includes('Pinhole'), files().includes('Pinhole')]).toEqual([true, false]);
      expect((await shown(collected)).equals(await shown(bytes))).toBe(true);
    },
  );

  test.each([
    ['revoked', ({ token, pairingId }) => server.backend.revokePairing(token, pairingId)],
    ['disconnected', ({ desktopToken }) => server.desktop.signOut(desktopToken)],
    [
      'unshared',
      async ({ token, pairingId, itemId }) => {
        await server.backend.acknowledgeInboxItem(token, itemId, 'added');
        await server.backend.putManifest(token, pairingId, { profiles: [] });
      },
    ],
    ['expired', () => server.sweep(moveClock(30 * DAY_MS))],
  ])('hold nothing of what was %s', async (name, end) => {
    const bytes = await jpegOfSize(50_000);
    const traces = [`${name}.feed`, `${name}.jpg`, bytes.subarray(1000, 1040), bytes.subarray(-40)];
    const found = () => traces.filter((trace) => files().includes(trace));
    const shared = await sharing(server, name, bytes);
    expect(found()).toEqual(traces);
    await end(shared);
    expect(found()).toEqual([]);
  });

  test('hold no copy of a row that moved before it was deleted', async () => {
    const pairings = [];
    while (pairings.length < 40) {
      const phone = await newPhone(server);
      pairings.push({
        ...phone,
        ...(await newPairing(server, phone)),
        name: `moved-${pairings.length % 2}`,
      });
    }
    const edits = fc.sample(fc.tuple(fc.constantFrom(...pairings), fc.nat(12)), {
      seed: 1,
      numRuns: 160,
    });
    for (const [{ token, pairingId, name }, postCount] of edits) {
      await server.backend.putManifest(token, pairingId, {
        profiles: [profileOfSize(name, postCount)],
      });
    }
    for (const { token, pairingId, name } of pairings) {
      if (name === 'moved-1') await server.backend.revokePairing(token, pairingId);
    }
    expect([files().includes('moved-0'), files().includes('moved-1')]).toEqual([true, false]);
  });
});
