// One suite for the fake and the real server, so that tests on the fake say something true.
import { randomUUID } from 'node:crypto';

import { MAX_PAIRINGS, MAX_UPLOAD_MEGABYTES, MEGABYTE } from '@/protocol/desktop';
import { EVENT_KINDS, namesOf } from '@/protocol/events';
import { hashNamed, jpegOf, newPairing, newPhone, sharedProfile } from '@/testing/backendSteps';
import { createFakeBackend } from '@/testing/fakeBackend';
import { newUploadKey } from '@/testing/httpDesktop';
import { flatPicture } from '@/testing/pictures';
import { DATABASES, moveClock, serverForSuite } from '@/testing/servers';

const [A, B, C] = ['a', 'b', 'c'].map(hashNamed);
const refusal = (call, status, code) =>
  expect(call).rejects.toMatchObject({ kind: 'refused', status, code });

function subjectFor(kind) {
  if (kind !== 'the fake') return serverForSuite(kind);
  const backend = createFakeBackend();
  return { backend, desktop: backend.desktop };
}

describe.each(['the fake', ...DATABASES])('the backend on %s', (kind) => {
  const subject = subjectFor(kind);
  let backend, desktop, phone, token, red, blue;

  const storedNames = async ({ installId }) =>
    subject.db
      ? subject.db.selectFrom('events').select('name').where('install_id', '=', installId).execute()
      : backend.events
          .filter((event) => event.installId === installId)
          .map(({ name }) => ({ name }));
  const newCode = async () => (await backend.createPairingCode(token)).code;

  beforeEach(async () => {
    ({ backend, desktop } = subject);
    phone = await newPhone(subject);
    ({ token } = phone);
    [red, blue] = await Promise.all([jpegOf('red'), jpegOf('blue')]);
  });
  afterEach(() => jest.restoreAllMocks());

  test('an install id is registered once, and must be a UUID', async () => {
    await refusal(backend.register(phone.installId), 409, 'already_registered');
    await refusal(backend.register('demo.feed'), 400, 'invalid');
    await expect(backend.listPairings(token)).resolves.toEqual([]);
  });

  test('every listed event is stored', async () => {
    const names = EVENT_KINDS.flatMap(namesOf);
    await Promise.all(names.map(phone.send));
    expect((await storedNames(phone)).map(({ name }) => name).sort()).toEqual(names.toSorted());
  });

  test('an event outside the schema, or in another’s name, is refused', async () => {
    const event = phone.event('app_open');
    for (const change of [
      { name: 'post_created(my caption)' },
      { caption: 'private' },
      { timestamp: 'noon' },
    ]) {
      await refusal(backend.sendEvent(token, { ...event, ...change }), 400, 'invalid');
    }
    const other = await newPhone(subject);
    await refusal(backend.sendEvent(other.token, event), 403, 'forbidden');
    await refusal(backend.sendEvent('unknown', event), 401, 'unauthorised');
    expect(await storedNames(phone)).toEqual([]);
  });

  test('deleting usage data erases this install’s and no other', async () => {
    const other = await newPhone(subject);
    await Promise.all([phone.send('app_open'), other.send('pro_purchased')]);
    await backend.deleteEvents(token);
    expect(await storedNames(phone)).toEqual([]);
    expect(await storedNames(other)).toEqual([{ name: 'pro_purchased' }]);
  });

  test('a code pairs in any case and spacing, and shares nothing at first', async () => {
    const { code, expiresInSeconds } = await backend.createPairingCode(token);
    expect(code).toMatch(/^[^01OILSBZU\W_a-z]{6}$/);
    expect(expiresInSeconds).toBe(600);
    const typed = ` ${code.slice(0, 3).toLowerCase()}\u00a0${code.slice(3)}\n`;
    const desktopToken = await desktop.pair(typed, ' Mac\u0000mini ');
    expect(await backend.listPairings(token)).toEqual([
      { id: expect.any(String), deviceLabel: 'Mac mini', pairedAt: expect.any(Number) },
    ]);
    expect(await desktop.view(desktopToken)).toEqual({
      deviceLabel: 'Mac mini',
      profiles: [],
      missing: [],
      waiting: [],
    });
  });

  test('of desktops that race with one code, one wins', async () => {
    const code = await newCode();
    const results = await Promise.allSettled(Array.from({ length: 8 }, () => desktop.pair(code)));
    expect(results.map(({ reason }) => reason?.code ?? 'paired').sort()).toEqual([
      'paired',
      ...Array(7).fill('wrong_code'),
    ]);
    expect(await backend.listPairings(token)).toHaveLength(1);
  });

  test('a code ends after 10 minutes, or when the next is made', async () => {
    const [replaced, current] = [await newCode(), await newCode()];
    await refusal(desktop.pair(replaced), 404, 'wrong_code');
    moveClock(590_000);
    await desktop.pair(current);
    const late = await newCode();
    moveClock(600_000);
    await refusal(desktop.pair(late), 404, 'wrong_code');
  });

  test('pairings are limited in number, and no two have one name', async () => {
    for (let count = 0; count < MAX_PAIRINGS; count++) await desktop.pair(await newCode());
    await refusal(newCode(), 409, 'too_many_pairings');
    const labels = (await backend.listPairings(token)).map(({ deviceLabel }) => deviceLabel);
    expect(new Set(labels).size).toBe(MAX_PAIRINGS);
    expect(labels).toContain('Studio iMac 2');
  });

  test('the desktop sees the manifest’s order, and each slide once it is uploaded', async () => {
    const { pairingId, desktopToken } = await newPairing(subject, phone);
    const manifest = { profiles: [sharedProfile('p', [B], [A, B, C])] };
    expect(await backend.putManifest(token, pairingId, manifest)).toEqual([B, A, C]);
    await backend.uploadSlide(token, { pairingId, sha256: A }, red);
    await backend.uploadSlide(token, { pairingId, sha256: A }, red);

    expect(await backend.putManifest(token, pairingId, manifest)).toEqual([B, C]);
    expect(await desktop.view(desktopToken)).toMatchObject({ ...manifest, missing: [B, C] });
    expect(await desktop.slide(desktopToken, A)).toEqual(red);
    await refusal(desktop.slide(desktopToken, B), 404, 'not_found');
  });

  test('a slide that leaves the manifest is deleted, and can’t be uploaded late', async () => {
    const before = sharedProfile('p', [A], [B]);
    const { pairingId, desktopToken } = await newPairing(subject, phone, before);
    for (const sha256 of [A, B]) await backend.uploadSlide(token, { pairingId, sha256 }, red);
    await backend.putManifest(token, pairingId, { profiles: [sharedProfile('p', [B])] });

    await refusal(desktop.slide(desktopToken, A), 404, 'not_found');
    await refusal(backend.uploadSlide(token, { pairingId, sha256: A }, red), 409, 'not_shared');
    expect(await backend.putManifest(token, pairingId, { profiles: [before] })).toEqual([A]);
  });

  test('a manifest can’t carry a caption', async () => {
    const { pairingId } = await newPairing(subject, phone);
    const profile = sharedProfile('p', [A]);
    profile.posts[0].caption = 'private';
    await refusal(backend.putManifest(token, pairingId, { profiles: [profile] }), 400, 'invalid');
  });

  test('a slide must be a JPEG of bounded size, under a key that is no path', async () => {
    const { pairingId } = await newPairing(subject, phone, sharedProfile('p', [A]));
    const upload = (bytes, sha256 = A) => backend.uploadSlide(token, { pairingId, sha256 }, bytes);
    await refusal(upload(await flatPicture('red', 8, 8).png().toBuffer()), 415, 'not_an_image');
    await refusal(upload(new Uint8Array(0)), 415, 'not_an_image');
    await refusal(upload(new Uint8Array(MAX_UPLOAD_MEGABYTES * MEGABYTE + 1)), 413, 'too_large');
    await refusal(upload(red, '..%2Fphoto.jpg'), 400, 'invalid');
  });

  test('desktop photos wait in order until they are acknowledged', async () => {
    const { pairingId, desktopToken } = await newPairing(subject, phone, sharedProfile('p'));
    const after = await desktop.upload(desktopToken, {
      profileId: 'p',
      name: '海 & 50%.JPG',
      bytes: red,
    });
    await desktop.upload(desktopToken, { profileId: 'p', name: 'two', after, bytes: blue });

    const [first, second] = await backend.listInbox(token);
    expect(first).toMatchObject({ pairingId, profileId: 'p', name: '海 & 50%.JPG' });
    expect(second.after).toBe(first.id);
    expect(await backend.downloadInboxItem(token, second)).toEqual(blue);
    expect(await backend.listInbox(token)).toEqual([first, second]);

    await backend.acknowledgeInboxItem(token, first.id, 'discarded');
    await backend.acknowledgeInboxItem(token, first.id, 'added');
    await refusal(backend.downloadInboxItem(token, first), 404, 'not_found');
    expect(await backend.listInbox(token)).toEqual([second]);
    expect(await desktop.view(desktopToken)).toMatchObject({
      waiting: [second],
      outcomes: { [first.id]: 'discarded' },
    });
  });

  test('a photo sent again arrives once, even after it was collected', async () => {
    const { desktopToken } = await newPairing(subject, phone, sharedProfile('p'));
    const photo = { key: newUploadKey(), profileId: 'p', name: 'a.jpg', bytes: red };
    await Promise.all([desktop.upload(desktopToken, photo), desktop.upload(desktopToken, photo)]);
    const inbox = await backend.listInbox(token);
    expect(inbox).toHaveLength(1);
    await backend.acknowledgeInboxItem(token, inbox[0].id);
    await desktop.upload(desktopToken, photo);
    expect(await backend.listInbox(token)).toEqual([]);
  });

  test('a desktop can add only images, and only to a shared profile', async () => {
    const { desktopToken } = await newPairing(subject, phone, sharedProfile('p'));
    const upload = (profileId, bytes) =>
      desktop.upload(desktopToken, { profileId, name: 'a', bytes });
    await refusal(upload('private', red), 409, 'not_shared');
    await refusal(upload('p', Buffer.from('notes')), 415, 'not_an_image');
    expect(await backend.listInbox(token)).toEqual([]);
  });

  test.each([
    ['revoking', ({ pairingId }) => backend.revokePairing(token, pairingId)],
    ['disconnecting', ({ desktopToken }) => desktop.signOut(desktopToken)],
  ])('%s ends that pairing at once, and no other', async (_, end) => {
    const ended = await newPairing(subject, phone, sharedProfile('p', [A]));
    const kept = await newPairing(subject, phone, sharedProfile('p', [A]));
    for (const { pairingId, desktopToken } of [ended, kept]) {
      await backend.uploadSlide(token, { pairingId, sha256: A }, red);
      await desktop.upload(desktopToken, { profileId: 'p', name: 'a.jpg', bytes: red });
    }
    await end(ended);

    const { pairingId } = ended;
    await refusal(desktop.slide(ended.desktopToken, A), 401, 'unauthorised');
    await refusal(backend.uploadSlide(token, { pairingId, sha256: A }, red), 403, 'forbidden');
    await refusal(backend.putManifest(token, pairingId, { profiles: [] }), 403, 'forbidden');
    await backend.revokePairing(token, pairingId);
    expect(await backend.listPairings(token)).toMatchObject([{ id: kept.pairingId }]);
    expect(await backend.listInbox(token)).toMatchObject([{ pairingId: kept.pairingId }]);
    expect(await desktop.slide(kept.desktopToken, A)).toEqual(red);
  });

  test('one install can’t revoke another’s pairing', async () => {
    const { pairingId } = await newPairing(subject, await newPhone(subject));
    await refusal(backend.revokePairing(token, pairingId), 403, 'forbidden');
  });

  test('an aborted call sends nothing', async () => {
    const installId = randomUUID();
    await expect(backend.register(installId, AbortSignal.abort())).rejects.toMatchObject({
      kind: 'aborted',
    });
    await expect(backend.register(installId)).resolves.toEqual(expect.any(String));
  });
});
