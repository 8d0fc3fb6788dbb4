import { callsTo, fake, pairDesktop, passThrough } from '@/testing/connectedApp';

import { setConnected } from '@react-native-community/netinfo';

import { entitlement } from '@/features/pro/entitlement';
import { BackendError } from '@/lib/backend/backend';
import { ensurePairingCode, pairingCode } from '@/lib/desktop/pairingCode';
import { pairings, revokePairing, setShared } from '@/lib/desktop/pairings';
import { progressOf, tally } from '@/lib/desktop/uploadProgress';
import { retryUploads } from '@/lib/desktop/uploadQueue';
import { slideFile } from '@/lib/render/render';
import { deletePosts } from '@/lib/plan/postEdits';
import { commit, currentPlan, loadPlan } from '@/lib/storage/planStore';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';
import { loadStored } from '@/testing/storedPlan';

import { startDesktop } from '../startDesktop';

jest.useFakeTimers();
jest.mock('@/lib/render/render', () => ({
  slideFile: jest.fn(async (_, format) => ({ format, bytes: Uint8Array.of(0xff, 0xd8, 0xff) })),
}));

const posts = [
  postRecord('old', 'main', { status: 'posted' }),
  postRecord('a', 'main', { caption: 'A secret caption' }),
  postRecord('b', 'second'),
  postRecord('c', 'third'),
];
const profiles = ['main', 'second', 'third'].map((id, sortIndex) =>
  profileRecord(id, { sortIndex }),
);

const wait = (seconds = 0) => jest.advanceTimersByTimeAsync(seconds * 1000);
const postOf = (sha256) => posts.find(({ id }) => mediaOf(id).sha256 === sha256).id;
const attempts = () => callsTo('uploadSlide').map(({ args }) => postOf(args[1].sha256));
const gapsBetween = (calls) => calls.slice(1).map(({ at }, index) => (at - calls[index].at) / 1000);
const states = () => pairings.get().map(({ state }) => state);

function progress() {
  const [pairing] = pairings.get();
  const { done, queued, failed } = tally(currentPlan(), pairing);
  return { done, queued: queued.length, failed: failed.length };
}

let stop, desktop;
async function share(...profileIds) {
  for (const profileId of profileIds) setShared(desktop.id, profileId, true);
  await wait();
}
async function restart() {
  stop();
  await wait();
  await loadPlan();
  stop = startDesktop();
  await wait();
}

beforeEach(async () => {
  await loadStored([...storedPlan(profiles, posts), ['local:entitlement', '{"pro":true}']]);
  stop = startDesktop();
  desktop = await pairDesktop();
  await wait();
});
afterEach(async () => {
  stop();
  await wait();
});

test('nothing is shared by default; then only shared slides go, as JPEG, planned first', async () => {
  expect((await fake.desktop.view(desktop.token)).profiles).toEqual([]);
  await share('main', 'second');
  expect(attempts()).toEqual(['a', 'b', 'old']);
  expect(slideFile.mock.calls.map(([, format]) => format)).toEqual(['jpg', 'jpg', 'jpg']);
  expect(progress()).toEqual({ done: 3, queued: 0, failed: 0 });
  expect(JSON.stringify(fake.calls)).not.toMatch(/secret|third/);
  expect(fake.events.map(({ name }) => name)).toEqual(['desktop_paired']);

  await restart();
  expect(attempts()).toHaveLength(3);
});

test('time offline uses no tries, and the queue survives a restart', async () => {
  fake.delay(10_000, 'uploadSlide');
  await share('main');
  setConnected(false);
  await wait();
  const callCount = fake.calls.length;
  await restart();
  await wait(3600);
  expect(fake.calls).toHaveLength(callCount);
  expect(progress()).toEqual({ done: 0, queued: 2, failed: 0 });
  expect(progressOf(desktop.id).setbacks).toEqual({});

  fake.succeed();
  setConnected(true);
  await wait();
  expect(progress()).toEqual({ done: 2, queued: 0, failed: 0 });
});

test('an upload backs off from 2 s, fails after 8 tries, and goes again on Retry', async () => {
  fake.refuse(500, 'uploadSlide');
  await share('second');
  await wait(1000);
  expect(gapsBetween(callsTo('uploadSlide'))).toEqual([2, 4, 8, 16, 32, 64, 128]);

  fake.succeed();
  await restart();
  expect(progress()).toEqual({ done: 0, queued: 0, failed: 1 });
  retryUploads(desktop.id);
  await wait();
  expect(progress()).toEqual({ done: 1, queued: 0, failed: 0 });
});

test('a call times out at 15 s and counts as a try, across a restart', async () => {
  fake.delay(60_000, 'uploadSlide');
  await share('second');
  await wait(15 + 2 + 15 + 4 + 16);
  expect(gapsBetween(callsTo('uploadSlide'))).toEqual([17, 19]);
  await restart();
  await wait(1000);
  expect(attempts()).toHaveLength(8);
  expect(progress().failed).toBe(1);
});

test('a picture that is missing fails alone, and a spent quota fails the rest at once', async () => {
  slideFile.mockRejectedValueOnce(new Error('The photo is missing.'));
  await share('main');
  expect(progress()).toEqual({ done: 1, queued: 0, failed: 1 });

  fake.refuse('over_quota', 'uploadSlide');
  await share('second', 'third');
  await wait(1000);
  expect(attempts()).toEqual(['old', 'b']);
  expect(progress()).toEqual({ done: 1, queued: 0, failed: 3 });
});

test.each([
  [403, ['revoked', 'active']],
  [401, ['revoked', 'revoked']],
])('a %i stops the uploads and leaves the pairings %j', async (status, expected) => {
  await pairDesktop();
  fake.refuse(status, 'uploadSlide');
  await share('main');
  expect(states()).toEqual(expected);
  await wait(1000);
  expect(attempts()).toEqual(['a']);
});

test('unsharing a profile or deleting a post removes its pictures at once', async () => {
  await share('main', 'second');
  const isHeld = (id) =>
    fake.desktop.slide(desktop.token, mediaOf(id).sha256).then(Boolean, () => false);
  setShared(desktop.id, 'second', false);
  await wait();
  expect(await isHeld('b')).toBe(false);

  await commit('Delete', () => deletePosts(['a']));
  await wait();
  expect([await isHeld('a'), await isHeld('old')]).toEqual([false, true]);
});

const postsOnDesktop = async () =>
  (await fake.desktop.view(desktop.token)).profiles.flatMap((shared) =>
    shared.posts.map(({ id }) => id),
  );

test.each([
  ['an upload under way', () => fake.delay(10_000, 'uploadSlide')],
  ['an upload’s wait', () => fake.refuse(500, 'uploadSlide')],
])('a removal goes ahead of %s', async (_, holdUp) => {
  await share('main');
  holdUp();
  await share('second');
  await commit('Delete', () => deletePosts(['old']));
  await wait();
  expect(await postsOnDesktop()).toEqual(['a', 'b']);
});

test('an unshare is never given up, even if the server refuses what is left', async () => {
  await share('main', 'second');
  fake.goOffline('putManifest');
  setShared(desktop.id, 'second', false);
  await wait(2000);
  fake.succeed();
  await wait(300);
  expect(await postsOnDesktop()).toEqual(['a', 'old']);

  jest
    .spyOn(fake, 'putManifest')
    .mockRejectedValueOnce(new BackendError('refused', 'Full.', 413, 'over_quota'));
  await commit('Delete', () => deletePosts(['old']));
  await wait();
  expect(fake.putManifest.mock.calls[1][2].profiles).toEqual([]);
});

test('a revoke stops an upload at once, and is tried at most 300 s apart until confirmed', async () => {
  fake.delay(10_000, 'uploadSlide');
  fake.goOffline('revokePairing');
  await share('main');
  revokePairing(desktop.id);
  await wait(1200);
  expect(attempts()).toEqual(['a']);
  expect((await fake.desktop.view(desktop.token)).missing).toHaveLength(2);
  expect(gapsBetween(callsTo('revokePairing'))).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  expect(states()).toEqual(['revoking']);

  fake.succeed();
  await restart();
  expect(states()).toEqual(['revoked']);
  await expect(fake.desktop.view(desktop.token)).rejects.toMatchObject({ status: 401 });

  const callCount = fake.calls.length;
  passThrough('background', 'active');
  await wait(3600);
  expect(fake.calls).toHaveLength(callCount);
});

test('a desktop that signs out shows as revoked, and so do all when Pro is lost', async () => {
  const second = await pairDesktop();
  await fake.desktop.signOut(desktop.token);
  await wait(30);
  expect(states()).toEqual(['revoked', 'active']);

  await entitlement.set({ pro: false });
  await wait();
  await expect(fake.desktop.view(second.token)).rejects.toMatchObject({ status: 401 });
});

test('a code is kept for its 10 minutes, and then replaced', async () => {
  await ensurePairingCode();
  const first = pairingCode.get();
  await wait(599);
  await ensurePairingCode();
  expect(pairingCode.get()).toEqual(first);
  await wait(1);
  await ensurePairingCode();
  await expect(fake.desktop.pair(pairingCode.get().code)).resolves.toEqual(expect.any(String));
});

test('after a reinstall an old pairing is listed, shares nothing and is no new event', async () => {
  await share('main');
  stop();
  await loadStored([...storedPlan(profiles, posts), ['local:entitlement', '{"pro":true}']]);
  stop = startDesktop();
  await ensurePairingCode();
  await wait();
  expect(states()).toEqual(['active']);
  expect((await fake.desktop.view(desktop.token)).profiles).toEqual([]);
  expect(fake.events).toHaveLength(1);
});
