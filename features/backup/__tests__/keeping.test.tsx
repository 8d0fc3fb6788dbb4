// Backups, Recently deleted and Storage, on a phone's own files.
import { callsTo } from '@/testing/connectedApp';

import { File, Paths } from 'expo-file-system';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { readdirSync } from 'node:fs';
import { AccessibilityInfo, Platform } from 'react-native';

import { files } from '@/lib/device/files';
import { FOLDERS } from '@/lib/device/fileStore';
import { updatePost } from '@/lib/plan/postEdits';
import { gridOf } from '@/lib/plan/queries';
import { commit, currentPlan, loadPlan } from '@/lib/storage/planStore';
import { afterUpkeep } from '@/lib/storage/upkeep';
import { launchApp } from '@/testing/app';
import { failWhen } from '@/testing/failingDisk';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';
import { visiblePlan } from '@/testing/storedPlan';

jest.mock('@/features/media/MediaImage', () => ({ MediaImage: () => null }));

const ORIGINAL = '1'.repeat(64);
const pictureOf = (id) => new TextEncoder().encode(id.repeat(2000));
const post = (id, fields) => postRecord(id, 'demo', { media: mediaOf(pictureOf(id)), ...fields });
const profile = profileRecord('demo');
const plan = storedPlan([profile], [post('a', { caption: 'Now', source: ORIGINAL }), post('c')]);
const kept = (id, post, field) => [
  `kept:${id}`,
  JSON.stringify({ id, post, field, profile, keptAt: Date.now() - 2.5 * 864e5, updatedAt: 0 }),
];
const deleted = kept('b', post('b', { place: 'a0V' }));

async function launch(records, url, pictures = '') {
  for (const folder of FOLDERS) await files.remove(folder, await files.list(folder));
  for (const id of pictures)
    await files.write('media', `${mediaOf(pictureOf(id)).sha256}.jpg`, pictureOf(id));
  await launchApp([...records, ['local:originalsClean', 'true']], url);
  await act(afterUpkeep);
}

const press = async (found) => {
  const control = await found;
  await act(async () => fireEvent.press(control));
};
const tap = (text) => press(screen.findByText(text));
const tapId = (id) => press(screen.findByTestId(id));
const toldThat = (message) =>
  waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message));
const copies = () =>
  readdirSync(Paths.cache.path, { recursive: true }).filter((name) => /^documents\/.+/.test(name));

function willPick(bytes) {
  const result = new File(Paths.cache, 'picked.zip');
  result.write(bytes);
  File.pickFileAsync.mockResolvedValueOnce({ result, canceled: false });
}

afterEach(() => failWhen());

test('a shared backup restores from the first screen, even after a full disk stopped it', async () => {
  await launch(plan, '/settings', 'ac');
  const before = visiblePlan();
  await tapId('backup-save');
  await toldThat('Your backup of 2 posts is ready.');
  const [[uri, options]] = shareAsync.mock.calls;
  expect([uri, options]).toEqual([
    expect.stringMatching(/\/feed-planner-backup-[\d-]{10}\.zip$/),
    { mimeType: 'application/zip' },
  ]);
  const zip = await new File(uri).bytes();
  await tapId('storage');
  await tapId('delete-copy');
  await waitFor(() => expect(screen.queryByTestId('space-backup')).not.toBeOnTheScreen());
  expect(copies()).toEqual([]);

  screen.unmount();
  await launch([], '/');
  const events = callsTo('sendEvent').length;
  expect(events).toBe(1);
  expect(!!screen.queryByText('Connect Google Drive')).toBe(Platform.OS === 'android');
  expect(screen.queryByText('Recently deleted')).toBeNull();
  willPick(zip);
  await tapId('backup-restore');
  failWhen((step, isRemoval) => step >= 2 && !isRemoval);
  await tapId('restore-confirm');
  await screen.findByText(/The storage is full/);
  await tap('OK');
  expect([visiblePlan(), await files.list('media'), copies()]).toEqual([[], [], []]);

  failWhen();
  willPick(zip);
  await tapId('backup-restore');
  await screen.findByText(/@demo: 2 posts\s+2 pictures, 4 KB/);
  await tapId('restore-confirm');
  await toldThat('Restored 2 posts.');
  expect([visiblePlan(), (await files.list('media')).length, copies()]).toEqual([before, 2, []]);
  expect(screen.queryByText('Send usage events?')).toBeNull();
  await waitFor(() => expect(callsTo('sendEvent')).toHaveLength(events + 1));
  expect(JSON.stringify(callsTo('sendEvent'))).not.toContain('post_created');
});

test('a deleted post returns to its place, and says where that is', async () => {
  await launch([...plan, deleted], '/settings');
  await tapId('recently-deleted');
  await screen.findByText('28 days left · @demo');
  await tap('Restore');
  expect(gridOf(currentPlan(), 'demo').map(({ id }) => id)).toEqual(['a', 'b', 'c']);
  await screen.findByText('Back in its place in @demo.');
  await tap('Show');
  expect(screen).toHavePathname('/');
});

test('the first screen leads to the posts of a profile that another phone deleted', async () => {
  await launch([...storedPlan([], []), deleted], '/');
  await tapId('recently-deleted');
  await tap('Restore');
  await tap('Show');
  expect(screen).toHavePathname('/');
  expect(visiblePlan()).toMatchObject([[{ handle: 'demo' }, { id: 'b' }]]);
});

test('a post offers what a merge overwrote, and either answer can be undone', async () => {
  const other = kept('a/caption/x', post('a', { caption: 'Before' }), 'caption');
  await launch([...plan, other], '/post?id=a');
  const state = () => [
    currentPlan().post.get('a').caption,
    !!screen.queryByTestId('other-version'),
  ];
  for (const [answer, caption] of [
    ['version-dismiss', 'Now'],
    ['version-use', 'Before'],
  ]) {
    await tapId('other-version');
    await screen.findByText('Before');
    await tapId(answer);
    expect(state()).toEqual([caption, false]);
    await tap('Undo');
    expect(state()).toEqual(['Now', true]);
  }
});

test.each([
  ['empty-deleted', 'Delete for good', ['4 KB', '9 KB', '0 KB'], 0],
  ['delete-originals', 'Delete originals', ['4 KB', '0 KB', '2 KB'], 2],
])('on a full phone, %s makes room for the unsaved work', async (action, answer, sizes, left) => {
  await launch([...plan, deleted, kept('copy', { ...post('a'), id: 'copy' })], '/', 'abc');
  await files.write('originals', ORIGINAL, new Uint8Array(9000));
  let isFull = true;
  failWhen((_, isRemoval) => (isFull &&= !isRemoval));
  await act(() => commit('caption', (plan) => updatePost(plan, 'c', { caption: 'Unsaved' })));

  async function expectSizes(expected) {
    for (const [index, name] of ['photos', 'originals', 'deleted'].entries()) {
      await within(screen.getByTestId(`space-${name}`)).findByText(expected[index]);
    }
  }
  await tap('Free space');
  await expectSizes(['4 KB', '9 KB', '2 KB']);
  await tapId(action);
  await tap(answer);
  await expectSizes(sizes);
  await waitFor(() => expect(screen.queryByText('Changes not saved')).not.toBeOnTheScreen());
  await act(loadPlan);
  expect([currentPlan().post.get('c').caption, currentPlan().kept.size]).toEqual(['Unsaved', left]);
});
