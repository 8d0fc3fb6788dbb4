import fc from 'fast-check';

import { files } from '@/lib/device/files';
import { deletePosts, updatePost } from '@/lib/plan/postEdits';
import { addProfile, updateProfile } from '@/lib/plan/profileEdits';
import { forgetKept, restoreKept } from '@/lib/plan/recentlyDeleted';
import { failWhen } from '@/testing/failingDisk';
import { editRuns, PROFILE_IDS } from '@/testing/editRuns';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';
import { loadStored, visiblePlan } from '@/testing/storedPlan';

import { switchProfile } from '../activeProfile';
import { deleteUnused, erase, eraseToMakeRoom, listStoredFiles, releaseMedia } from '../cleanUp';
import { fileNameOf, readMedia } from '@/lib/media/mediaFiles';
import {
  commit,
  commitWithoutUndo,
  currentPlan,
  loadPlan,
  storeEntries,
  usePlanStore,
} from '../planStore';
import { redo, undo, useLastUndone } from '../undo';
import { flushRecords, saveRecords } from '../recordStore';
import { startUpkeep } from '../upkeep';

const ids = ['a', 'b', 'c', 'd'];
const records = storedPlan(
  PROFILE_IDS.map((id) => profileRecord(id)),
  ids.map((id, index) => postRecord(id, PROFILE_IDS[index % 2])),
);
const caption = (id, text, run) =>
  commit('caption', (plan) => updatePost(plan, id, { caption: text }), run);
const captionOf = (id) => currentPlan().post.get(id).caption;

/** Takes every step, each from the profile that it was made in. */
function takeAll(direction, take) {
  for (const { profileId } of [...usePlanStore.getState()[direction]].reverse()) {
    void switchProfile(profileId);
    expect(take()).toBeDefined();
  }
}

beforeEach(async () => {
  await loadStored(records);
  await switchProfile('one');
  for (const id of ids) await files.write('media', fileNameOf(mediaOf(id)), Uint8Array.of(1));
});

test('undoing any run of edits gives back the starting plan with its media, and redo the last', () =>
  fc.assert(
    fc.asyncProperty(editRuns(50), async (steps) => {
      await loadStored(records);
      const first = visiblePlan();
      for (const { name, edit } of steps) void commit(name, edit);
      const last = visiblePlan();
      await deleteUnused(await listStoredFiles());

      takeAll('past', undo);
      expect(visiblePlan()).toEqual(first);
      takeAll('future', redo);
      expect(visiblePlan()).toEqual(last);
      takeAll('past', undo);

      await flushRecords();
      await loadPlan();
      expect(visiblePlan()).toEqual(first);
      for (const id of ids) expect(await readMedia(mediaOf(id))).not.toBeNull();
    }),
    { seed: 20270106, numRuns: 25 },
  ));

test('the history keeps the last 50 steps', () => {
  for (let step = 1; step <= 60; step++) void caption('a', `take ${step}`);
  while (undo());
  expect(captionOf('a')).toBe('take 10');
});

test('a run of keystrokes is one step', () => {
  for (const text of ['D', 'Da', 'Dawn']) void caption('a', text, 'typing');
  expect(undo()).toBe('caption');
  expect([captionOf('a'), undo()]).toEqual(['', undefined]);
});

test('undo never overwrites what another phone wrote', async () => {
  void caption('c', 'mine');
  void caption('a', 'mine');
  const theirs = { ...currentPlan().post.get('a'), caption: 'theirs', updatedAt: Date.now() + 99 };
  await storeEntries([{ kind: 'post', id: 'a', value: theirs }]);
  while (undo());
  expect([captionOf('a'), captionOf('c')]).toEqual(['theirs', '']);
});

test('undo changes only the profile in view, and names the post to show', async () => {
  void caption('c', 'In one');
  void caption('b', 'In two');
  while (undo());
  expect([captionOf('c'), captionOf('b')]).toEqual(['', 'In two']);
  expect(useLastUndone.getState()).toEqual({ postId: 'c' });
  await switchProfile('two');
  undo();
  expect(captionOf('b')).toBe('');
});

test('renaming a profile and then adding one keeps the history', async () => {
  void caption('a', 'Dawn');
  void commit('rename', (plan) => updateProfile(plan, 'one', { handle: 'renamed' }));
  await commitWithoutUndo((plan) => addProfile(plan, 'new', { handle: 'new' }, 2));
  expect([undo(), undo()]).toEqual(['rename', 'caption']);
});

test('undo can’t bring back a handle that a new profile has taken', async () => {
  void commit('rename', (plan) => updateProfile(plan, 'one', { handle: 'renamed' }));
  await commitWithoutUndo((plan) => addProfile(plan, 'new', { handle: 'one' }, 2));
  expect(undo()).toBeUndefined();
});

const isStored = async (id) => (await readMedia(mediaOf(id))) !== null;

test('a file goes only when no post, draft or deleted post refers to it', async () => {
  const media = mediaOf('a');
  const survives = async () => (await releaseMedia(media), isStored('a'));
  expect(await survives()).toBe(true);
  await commit('delete', () => deletePosts(['a']));
  expect(await survives()).toBe(true);
  await saveRecords([['draft:frame', JSON.stringify({ media })]]);
  await erase((plan) => forgetKept(plan, () => true));
  expect([await survives(), undo()]).toEqual([true, undefined]);
  await saveRecords([['draft:frame', null]]);
  expect(await survives()).toBe(false);
});

test('a deleted post returns to its place for 30 days, and then goes with its file', async () => {
  const before = visiblePlan();
  await commit('delete', () => deletePosts(['a', 'b']));
  const start = Date.now();
  const clock = jest.spyOn(Date, 'now');
  async function launchOnDay(day) {
    clock.mockReturnValue(start + day * 24 * 60 * 60 * 1000);
    await loadPlan();
    await startUpkeep();
  }
  await launchOnDay(29.9);
  await commit('restore', (plan) => restoreKept(plan, 'a', 'three'));
  expect(visiblePlan()[0]).toEqual(before[0]);
  await launchOnDay(30.1);
  clock.mockRestore();
  expect([currentPlan().kept.size, await isStored('a'), await isStored('b')]).toEqual([
    0,
    true,
    false,
  ]);
});

test('a full phone can still delete for good, which makes room to store that', async () => {
  let hasRoom = false;
  failWhen((_, isRemoval) => !(hasRoom ||= isRemoval));
  expect(await commit('delete', () => deletePosts(['a']))).toBe(false);
  expect(await eraseToMakeRoom((plan) => forgetKept(plan, () => true))).toBe(true);
  failWhen();
  await loadPlan();
  expect([currentPlan().post.has('a'), await isStored('a')]).toEqual([false, false]);
});
