import { fake, pairDesktop } from '@/testing/connectedApp';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { useDialogs } from '@/components/dialogs';
import { openEditor } from '@/features/editor/openEditor';
import { importPosts } from '@/features/import/importPosts';
import { deleteProfileForGood } from '@/features/profiles/profileActions';
import { collectInbox, useStuckItems } from '@/lib/desktop/inbox';
import { nextUpload } from '@/lib/desktop/jobs';
import { callForDesktop, pairings, setShared } from '@/lib/desktop/pairings';
import { files } from '@/lib/device/files';
import { FOLDERS } from '@/lib/device/fileStore';
import { photoCodec } from '@/lib/photo/photoCodec';
import { importWithOriginal, pickedFromBytes } from '@/lib/photo/importPhoto';
import { moveBefore } from '@/lib/plan/orderEdits';
import { deletePosts, moveToProfile, setStatus, updatePost } from '@/lib/plan/postEdits';
import { coverOf, gridOf, mediaOf as mediaIn, profilesOf } from '@/lib/plan/queries';
import { fileNameOf, readMedia } from '@/lib/media/mediaFiles';
import { commit, currentPlan, loadPlan, usePlanStore } from '@/lib/storage/planStore';
import { redo, undo } from '@/lib/storage/undo';
import { flushRecords, recordTexts, useStorageHealth } from '@/lib/storage/recordStore';
import { startUpkeep } from '@/lib/storage/upkeep';
import { createSyncEngine } from '@/lib/sync/engine';
import { thisPhone } from '@/lib/sync/thisPhone';
import { cropped, frameOf } from '@/testing/compositions';
import { draftOf } from '@/lib/plan/draft';
import { disk, failWhen } from '@/testing/failingDisk';
import { flatPicture } from '@/testing/pictures';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';
import { loadStored } from '@/testing/storedPlan';
import { memoryCloud, memoryPhone } from '@/testing/syncPhones';

jest.mock('@/lib/backend/usageEvents');
jest.mock('@/features/navigation/returnToGrid');
// Each operation runs dozens of times, and always makes the same pixels, so they are made once.
jest.mock('@/lib/render/painter', () => {
  const { painter } = jest.requireActual('@/lib/render/painter');
  let slides;
  async function paintSpread(sheet, output, listener) {
    if (!slides) {
      slides = [];
      await painter.paintSpread(sheet, output, {
        ...listener,
        take: (...made) => slides.push(made),
      });
    }
    for (const slide of slides) await listener.take(...slide);
  }
  return { painter: { ...painter, paintSpread } };
});
const { convert } = photoCodec;
const converted = {};
photoCodec.convert = (file) => (converted[file.width] ??= convert(file));

const posts = [
  postRecord('a', 'one', { caption: 'A long caption. '.repeat(80) }),
  postRecord('b', 'one'),
  postRecord('c', 'one'),
];
const records = storedPlan([profileRecord('one'), profileRecord('two')], posts);
const pictureOf = async (width) =>
  new Uint8Array(await flatPicture('teal', width, 8).jpeg().toBuffer());
const photoOf = async (width) => pickedFromBytes(`${width}.jpg`, await pictureOf(width));
const edit = (change) => async () => () => commit('edit', change);

/** Each prepares, on a sound disk, and returns the operation itself. */
const OPERATIONS = {
  async 'importing photos'() {
    const photos = [await photoOf(10), await photoOf(11)];
    return () => importPosts(photos, { profileId: 'one', status: 'planned' });
  },
  async 'saving in an editor'() {
    const { media } = await importWithOriginal(await photoOf(12));
    const editor = openEditor('frame', {});
    const stop = editor.start();
    editor.history.change(() => draftOf([{ composition: frameOf(cropped(media)) }]));
    await flushRecords();
    return () => editor.save().finally(stop);
  },
  dragging: edit((plan) => moveBefore(plan, 'one', ['c'], 'a')),
  'shortening a caption': edit((plan) => updatePost(plan, 'a', { caption: 'Short' })),
  'marking posted': edit((plan) => setStatus(plan, 'one', ['a', 'b'], 'posted')),
  'moving to another profile': edit((plan) => moveToProfile(plan, ['a', 'c'], 'two')),
  'deleting posts': edit(() => deletePosts(['a', 'b'])),
  'deleting a profile': async () => () => deleteProfileForGood('one'),
  async undoing() {
    await commit('delete', () => deletePosts(['a', 'b']));
    return async () => undo();
  },
  async redoing() {
    void commit('move', (plan) => moveToProfile(plan, ['a', 'c'], 'two'));
    undo();
    await flushRecords();
    return async () => redo();
  },
  async 'merging another phone’s edits'() {
    const cloud = memoryCloud();
    const other = memoryPhone('other', cloud);
    await createSyncEngine(thisPhone).sync(cloud);
    await other.sync();
    other.edit(() => deletePosts(['b']));
    other.addProfile('three');
    other.addPosts('three', ['x', 'y']);
    await other.sync();
    await flushRecords();
    const operation = () => createSyncEngine(thisPhone).sync(cloud);
    return Object.assign(operation, { resumes: true });
  },
  async 'taking a photo from a desktop'() {
    const { id, token } = await pairDesktop();
    setShared(id, 'two', true);
    await callForDesktop(nextUpload(pairings.get().at(-1)).run);
    await fake.desktop.upload(token, {
      profileId: 'two',
      name: 'a.jpg',
      bytes: await pictureOf(13),
    });
    await flushRecords();
    return Object.assign(() => collectInbox(() => undefined), { resumes: true });
  },
};

const FAULTS = {
  'the app stops': (at) => (step) => step >= at,
  'the storage fills up': (at) => (step, isRemoval) => step >= at && !isRemoval,
  'one write fails': (at) => (step) => step === at,
};

/** What a person sees, which doesn't include the ids that differ from run to run. */
const seen = () =>
  profilesOf(currentPlan()).map(({ id }) => [
    id,
    ...gridOf(currentPlan(), id).map((post) => [post.status, post.caption, coverOf(post).sha256]),
  ]);

const draftCount = () => JSON.parse(recordTexts().get('draft:editors') ?? '[]').length;

async function prepare(name) {
  failWhen();
  for (const folder of FOLDERS) await files.remove(folder, await files.list(folder));
  for (const { id } of posts) {
    await files.write('media', fileNameOf(mediaOf(id)), new TextEncoder().encode(id));
  }
  await loadStored(records);
  return OPERATIONS[name]();
}

/** Resolves to what the person was told. */
async function run(operation) {
  const told = [];
  const stops = [
    useStorageHealth.subscribe(({ saveError }) => told.push(saveError)),
    useDialogs.subscribe(({ waiting }) => waiting.forEach(({ message }) => told.push(message))),
    useStuckItems.subscribe((stuck) => stuck.forEach(({ error }) => told.push(error))),
    useDialogs.subscribe(({ waiting }) => waiting[0]?.answer()),
  ];
  await operation().catch((error) => told.push(error));
  // Lets the writes and the clean-up that it began come to an end.
  for (let steps; steps !== disk.steps;) {
    steps = disk.steps;
    await flushRecords();
    await new Promise(setImmediate);
    if (useStorageHealth.getState().saveError) break;
  }
  stops.forEach((stop) => stop());
  useStuckItems.setState([], true);
  return told.join();
}

async function expectPicturesWhole() {
  const used = currentPlan().post.values().flatMap(mediaIn);
  for (const media of used) expect(mediaOf(await readMedia(media)).sha256).toBe(media.sha256);
  const strays = (await files.list('media')).filter(
    (name) => ![...recordTexts().values()].join().includes(name.slice(0, 64)),
  );
  expect(strays).toEqual([]);
}

describe.each(Object.keys(OPERATIONS))('%s', (name) => {
  /** The plan before, after, and after each photo of an import. */
  const states = [];
  let steps;

  test('works on a sound disk', async () => {
    const operation = await prepare(name);
    states.push(seen());
    const stop = usePlanStore.subscribe(() => states.push(seen()));
    failWhen();
    expect(await run(operation)).toMatch(/^,*$/);
    stop();
    steps = disk.steps;
    await loadPlan();
    expect(seen()).toEqual(states.at(-1));
    expect(seen()).not.toEqual(states[0]);
    expect(new Set(states.map(String)).size).toBe(name === 'importing photos' ? 3 : 2);
  });

  test.each(Object.keys(FAULTS))('%s, at each step: it is done or it is told', async (fault) => {
    for (let at = 0; at < steps; at++) {
      const operation = await prepare(name);
      const drafts = draftCount();
      failWhen(FAULTS[fault](at));
      const told = await run(operation);

      // The storage is still full when the app opens again.
      failWhen(() => true);
      await loadPlan();
      expect(states).toContainEqual(seen());
      expect(useStorageHealth.getState().setAside).toEqual([]);
      const isDone = String(seen()) === String(states.at(-1));
      if (!isDone) expect(told).toMatch(/no space|storage is full/);
      expect(draftCount()).toBe(isDone ? 0 : drafts);

      failWhen();
      await startUpkeep();
      if (operation.resumes) {
        await run(operation);
        expect(seen()).toEqual(states.at(-1));
      }
      await expectPicturesWhole();
    }
  });
});

test('what a full disk refused is stored, whole, once there is room', async () => {
  const markPosted = await prepare('marking posted');
  failWhen(FAULTS['the storage fills up'](Platform.OS === 'ios' ? 2 : 0));
  expect(await markPosted()).toBe(false);
  expect(await commit('delete', () => deletePosts(['a', 'b']))).toBe(false);
  undo();
  const wanted = seen();

  failWhen();
  expect(await flushRecords()).toBe(true);
  expect(useStorageHealth.getState().saveError).toBeNull();
  await loadPlan();
  expect(seen()).toEqual(wanted);
});

test('a write that was cut short is finished by the next one', async () => {
  const markPosted = await prepare('marking posted');
  failWhen(FAULTS['the app stops'](Platform.OS === 'ios' ? 2 : 1));
  await markPosted();
  failWhen();
  await loadPlan();
  await commit('caption', (plan) => updatePost(plan, 'b', { caption: 'Later' }));
  expect(await AsyncStorage.getItem('journal')).toBeNull();
  await loadPlan();
  expect(currentPlan().post.get('b')).toMatchObject({ caption: 'Later', status: 'posted' });
});
