import fc from 'fast-check';

import { files } from '@/lib/device/files';
import { deletePosts, updatePost } from '@/lib/plan/postEdits';
import { addProfile, renameProfile } from '@/lib/plan/profileEdits';
import { editRuns, PROFILE_IDS } from '@/testing/editRuns';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';
import { loadStored, visiblePlan } from '@/testing/storedPlan';

import { deleteUnused, listStoredFiles, releaseMedia } from '../cleanUp';
import { fileNameOf, readMedia } from '@/lib/media/mediaFiles';
import {
  commit,
  commitWithoutUndo,
  currentPlan,
  loadPlan,
  mergeEntries,
  redo,
  undo,
  usePlanStore,
} from '../planStore';
import { flushRecords, saveRecords } from '../recordStore';

const ids = ['a', 'b', 'c', 'd'];
const records = storedPlan(
  PROFILE_IDS.map((id) => profileRecord(id)),
  ids.map((id, index) => postRecord(id, PROFILE_IDS[index % 2])),
);
const caption = (id, text, run) =>
  commit('caption', (plan) => updatePost(plan, id, { caption: text }), run);
const captionOf = (id) => currentPlan().post.get(id).caption;

beforeEach(async () => {
  await loadStored(records);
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

      while (undo());
      expect(visiblePlan()).toEqual(first);
      while (redo());
      expect(visiblePlan()).toEqual(last);
      while (undo());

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
  void caption('a', 'mine');
  void caption('b', 'mine');
  const theirs = { ...currentPlan().post.get('a'), caption: 'theirs', updatedAt: Date.now() + 99 };
  await mergeEntries([{ kind: 'post', id: 'a', value: theirs }]);
  while (undo());
  expect([captionOf('a'), captionOf('b')]).toEqual(['theirs', '']);
});

test('undo can’t bring back a handle that a new profile has taken', async () => {
  void commit('rename', (plan) => renameProfile(plan, 'one', { handle: 'renamed' }));
  await commitWithoutUndo((plan) => addProfile(plan, 'new', { handle: 'one' }, 2));
  expect(undo()).toBeUndefined();
});

test('a file goes only when no post, undo step or draft refers to it', async () => {
  const media = mediaOf('a');
  const survives = async () => (await releaseMedia(media), (await readMedia(media)) !== null);
  expect(await survives()).toBe(true);
  await commit('delete', () => deletePosts(['a']));
  expect(await survives()).toBe(true);
  usePlanStore.setState({ past: [], future: [] });
  await saveRecords([['draft:frame', JSON.stringify({ media })]]);
  expect(await survives()).toBe(true);
  await saveRecords([['draft:frame', null]]);
  expect(await survives()).toBe(false);
});
