// The phone's side of the dashboard against the real server, over a network that a test can spoil.
import { collectInbox, addStuckItem, useStuckItems } from '@/lib/desktop/inbox';
import { ensurePairingCode, pairingCode, refreshPairings } from '@/lib/desktop/pairingCode';
import { markRevoked, pairings, setShared } from '@/lib/desktop/pairings';
import { isSent, useSentManifests } from '@/lib/desktop/sentManifests';
import { manifestOf } from '@/lib/desktop/sharedView';
import { progressOf, tally } from '@/lib/desktop/uploadProgress';
import { resumeUploads, runRemovals, runUploads, startUploads } from '@/lib/desktop/uploadQueue';
import { deletePosts } from '@/lib/plan/postEdits';
import { deleteProfile } from '@/lib/plan/profileEdits';
import { gridOf } from '@/lib/plan/queries';
import { commitWithoutUndo, currentPlan, loadPlan } from '@/lib/storage/planStore';
import { DAY_MS } from '@/server/days';
import { jpegOf } from '@/testing/backendSteps';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';
import { moveClock, serverForSuite } from '@/testing/servers';

import { statusLines } from '../statusLines';

const mockRecords = storedPlan(
  [profileRecord('open'), profileRecord('shared', { sortIndex: 1 })],
  [postRecord('a', 'shared')],
);
const mockSecrets = new Map();

jest.mock('@/lib/device/backendAddress', () => ({ backendAddress: 'phone:' }));
jest.mock('@/lib/device/crypto', () => ({ newId: () => crypto.randomUUID() }));
jest.mock('@/lib/device/network', () => ({
  isOnline: () => true,
  onOnlineChange: () => jest.fn(),
}));
jest.mock('@/lib/device/keyValues', () => ({
  keyValues: { open: async () => new Map(mockRecords), write: jest.fn() },
}));
jest.mock('@/lib/device/secrets', () => ({
  readSecret: async (key) => mockSecrets.get(key),
  writeSecret: async (key, text) => mockSecrets.set(key, text),
}));
jest.mock('@/lib/render/render', () => ({
  slideFile: async () => ({ bytes: await require('@/testing/backendSteps').jpegOf('red') }),
}));
jest.mock('@/lib/photo/importPhoto', () => ({
  pickedFromBytes: (name) => name,
  importPhoto: async (name) => require('@/testing/plans').mediaOf(name),
}));

const server = serverForSuite('SQLite');
const realFetch = global.fetch;
let network, desktopToken, pairingId, stop;

function status() {
  const [plan, [pairing]] = [currentPlan(), pairings.get()];
  const isManifestSent = isSent(useSentManifests.getState(), pairingId, manifestOf(plan, pairing));
  const lines = statusLines(progressOf(pairingId), tally(plan, pairing), {
    isOnline: true,
    isManifestSent,
  });
  return [pairing.state, ...lines.flatMap(({ label, detail }) => [label, detail])].join();
}

async function until(words) {
  const deadline = performance.now() + 30_000;
  while (!status().includes(words) && performance.now() < deadline) await new Promise(setImmediate);
  expect(status()).toContain(words);
}

const idsIn = (profileId) => gridOf(currentPlan(), profileId).map(({ id }) => id);
const isHeld = () =>
  server.desktop.slide(desktopToken, mediaOf('a').sha256).then(Boolean, () => false);
const drop = async (name, details) =>
  server.desktop.upload(desktopToken, {
    profileId: 'shared',
    name,
    bytes: await jpegOf('red'),
    ...details,
  });

async function share() {
  setShared(pairingId, 'shared', true);
  await until('1 upload done');
}

beforeEach(async () => {
  network = (pass) => pass();
  jest.spyOn(global, 'fetch').mockImplementation(async (url, init) => {
    const pass = () => realFetch(url.replace('phone:', server.url), init);
    return url.startsWith('phone:') ? network(pass, url) : pass();
  });
  mockSecrets.clear();
  await loadPlan();
  stop = startUploads();
  await ensurePairingCode();
  desktopToken = await server.desktop.pair(pairingCode.get().code);
  await refreshPairings();
  pairingId = pairings.get()[0].id;
  await until('No pictures are shared');
});
afterEach(() => stop());

test('a photo for a deleted profile waits until the person places it, once', async () => {
  await share();
  const id = await drop('dusk.jpg');
  await commitWithoutUndo((plan) => deleteProfile(plan, 'shared'));
  await collectInbox(jest.fn());
  expect(idsIn('open')).toEqual([]);
  expect((await server.desktop.view(desktopToken)).waiting).toMatchObject([{ id }]);

  const [{ item }] = useStuckItems.getState();
  const onArrival = jest.fn();
  await Promise.all([1, 2].map(() => addStuckItem(item, 'open', onArrival)));
  expect([idsIn('open'), onArrival.mock.calls]).toEqual([[id], [['open']]]);
  expect((await server.desktop.view(desktopToken)).outcomes).toEqual({ [id]: 'added' });
});

test('a drop keeps its order across rounds, and the next drop goes above it', async () => {
  await share();
  const first = await drop('1');
  await collectInbox(jest.fn());
  const second = await drop('2', { after: first });
  const [third, later] = [await drop('3', { after: second }), await drop('later')];
  await collectInbox(jest.fn());
  expect(idsIn('shared')).toEqual([later, first, second, third, 'a']);
});

test.each([
  [401, '<h1>Hotel Wi-Fi</h1>'],
  [403, '<h1>Blocked</h1>'],
  [401, '{"error":"unauthorised","message":"Sign in"}'],
  [403, '{"error":"forbidden","message":"Blocked"}'],
])('a proxy’s %i of %s is only a failed try', async (status, body) => {
  await share();
  const id = await drop('dusk.jpg');
  network = () => new Response(body, { status });
  setShared(pairingId, 'open', true);
  await expect(refreshPairings()).rejects.toThrow('This network');
  await until('Try 2 of 8');

  network = (pass) => pass();
  await refreshPairings();
  resumeUploads();
  await until('active,1 upload done');
  await collectInbox(jest.fn());
  expect(idsIn('shared')).toEqual([id, 'a']);
});

test('our server’s refusal ends a pairing, and a mistaken "Revoked" costs no photo', async () => {
  await share();
  const id = await drop('dusk.jpg');
  markRevoked(pairingId);
  await refreshPairings();
  await until('active,No pictures are shared');
  await collectInbox(jest.fn());
  expect([idsIn('shared'), await isHeld()]).toEqual([[id, 'a'], false]);

  await server.desktop.signOut(desktopToken);
  setShared(pairingId, 'open', true);
  await until('revoked');
});

test('a picture whose answer was lost is pending deletion until it is gone, past 8 tries', async () => {
  const lost = () => Promise.reject(new TypeError('Network request failed'));
  network = (pass, url) => (url.includes('/media/') ? pass().then(lost) : pass());
  setShared(pairingId, 'shared', true);
  await until('Try 2 of 8');
  network = jest.fn(lost);
  await commitWithoutUndo(() => deletePosts(['a']));
  for (const tryAgain of [runRemovals, ...Array(9).fill(resumeUploads)]) {
    tryAgain();
    await new Promise(setImmediate);
  }
  expect(network).toHaveBeenCalledTimes(10);
  expect([status(), await isHeld()]).toEqual([
    expect.stringContaining('pending for 1 picture'),
    true,
  ]);

  network = (pass) => pass();
  resumeUploads();
  await until('No pictures are shared');
  expect(await isHeld()).toBe(false);
});

test('back after a week, the phone shares again what the server deleted', async () => {
  await share();
  moveClock(8 * DAY_MS);
  expect(await isHeld()).toBe(false);
  await refreshPairings();
  expect(status()).not.toContain('done');
  runUploads();
  await until('1 upload done');
  expect(await isHeld()).toBe(true);
  expect((await server.desktop.view(desktopToken)).isPhoneAway).toBeUndefined();
});
