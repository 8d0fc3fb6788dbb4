import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { files } from '@/lib/device/files';
import { photoPart } from '@/lib/plan/composition';
import {
  addPosts,
  deletePosts,
  moveToProfile,
  setOrder,
  setStatus,
  updatePost,
} from '@/lib/plan/postEdits';
import { deleteProfile } from '@/lib/plan/profileEdits';
import { mediaOf as mediaIn } from '@/lib/plan/queries';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';
import { loadStored, visiblePlan } from '@/testing/storedPlan';

import { deleteUnused, listStoredFiles, releaseMedia } from '../cleanUp';
import { fileNameOf, readMedia, saveMedia } from '../mediaStore';
import { commit, commitForGood, currentPlan, loadPlan, undo } from '../planStore';
import { flushRecords, useStorageHealth } from '../recordStore';

const bytesOf = (text) => new Uint8Array(Buffer.from(text));
const posts = ['a', 'b', 'c'].map((id) => postRecord(id, 'one'));
const records = storedPlan([profileRecord('one'), profileRecord('two')], posts);
const store = (text) => saveMedia(bytesOf(text), { format: 'png', width: 1080, height: 1350 });

/** How many more writes succeed. Once it is spent, the disk is as a killed app or a full one leaves it. */
let writesLeft = Infinity;
function spendWrite() {
  if (writesLeft-- <= 0) throw new Error('ENOSPC: no space left on device');
}

beforeAll(() => {
  const stored = () => AsyncStorage.__INTERNAL_MOCK_STORAGE__;
  // Android writes a batch in one transaction, iOS a key at a time.
  const eachKey = (write) => async (items) => {
    if (Platform.OS === 'android') spendWrite();
    for (const item of items) {
      if (Platform.OS === 'ios') spendWrite();
      write(item);
    }
  };
  AsyncStorage.multiSet.mockImplementation(eachKey(([key, text]) => (stored()[key] = text)));
  AsyncStorage.multiRemove.mockImplementation(eachKey((key) => delete stored()[key]));

  const { write, move } = File.prototype;
  File.prototype.write = function (bytes) {
    write.call(this, bytes.slice(0, 1));
    spendWrite();
    write.call(this, bytes);
  };
  File.prototype.move = async function (...args) {
    spendWrite();
    await move.apply(this, args);
  };
});

async function reset() {
  writesLeft = Infinity;
  await files.remove('media', await files.list('media'));
  for (const { id } of posts) await files.write('media', fileNameOf(mediaOf(id)), bytesOf(id));
  await loadStored(records);
}

const OPERATIONS = {
  async 'adding posts'() {
    const added = [
      postRecord('x', 'one', { media: await store('new x') }),
      postRecord('y', 'one', { media: await store('new y') }),
    ];
    await commit('add', (plan) => addPosts(plan, added));
  },
  async 'saving an edit'() {
    const parts = [photoPart(await store('first')), photoPart(await store('second'))];
    await commit('edit', (plan) => updatePost(plan, 'b', { parts }));
  },
  dragging: () => commit('drag', () => setOrder('one', ['c', 'a', 'b'])),
  'marking posted': () => commit('post', (plan) => setStatus(plan, 'one', ['a', 'b'], 'posted')),
  'moving to another profile': () =>
    commit('move', (plan) => moveToProfile(plan, ['a', 'c'], 'two')),
  'deleting posts': () => commit('delete', () => deletePosts(['a', 'b'])),
  async 'deleting a profile'() {
    await commitForGood((plan) => deleteProfile(plan, 'one'));
    await releaseMedia(posts);
  },
};

test.each(Object.entries(OPERATIONS))(
  '%s, stopped at each write, reports it and leaves the plan before or after',
  async (_, operation) => {
    await reset();
    const before = visiblePlan();
    writesLeft = 1000;
    await operation();
    const writes = 1000 - writesLeft;
    const after = visiblePlan();
    expect(after).not.toEqual(before);

    for (let allowed = 0; allowed < writes; allowed++) {
      await reset();
      writesLeft = allowed;
      const failure = await operation().then(
        () => useStorageHealth.getState().saveError,
        (error) => error,
      );
      expect(String(failure)).toContain('no space');

      writesLeft = Infinity;
      await loadPlan();
      await deleteUnused(await listStoredFiles());
      expect([before, after]).toContainEqual(visiblePlan());
      const used = [...currentPlan().post.values()].flatMap(mediaIn);
      expect(new Set(await files.list('media'))).toEqual(new Set(used.map(fileNameOf)));
      for (const media of used) expect(mediaOf(await readMedia(media)).sha256).toBe(media.sha256);
    }
  },
);

test('what a full disk refused is stored, whole, once there is room', async () => {
  await reset();
  writesLeft = Platform.OS === 'ios' ? 2 : 0;
  expect(await OPERATIONS['marking posted']()).toBe(false);
  expect(await OPERATIONS['deleting posts']()).toBe(false);
  undo();
  const wanted = visiblePlan();

  writesLeft = Infinity;
  expect(await flushRecords()).toBe(true);
  expect(useStorageHealth.getState().saveError).toBeNull();
  await loadPlan();
  expect(visiblePlan()).toEqual(wanted);
});
