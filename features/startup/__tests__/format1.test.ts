import AsyncStorage from '@react-native-async-storage/async-storage';

import { openEditor } from '@/features/editor/openEditor';
import { isPro } from '@/features/pro/entitlement';
import { usageSetting } from '@/lib/backend/usageSetting';
import { pairings } from '@/lib/desktop/pairings';
import { files } from '@/lib/device/files';
import { updatePost } from '@/lib/plan/postEdits';
import { gridOf, profilesOf, slidesOf, typeOf } from '@/lib/plan/queries';
import { activeProfile, switchProfile } from '@/lib/storage/activeProfile';
import { commit, currentPlan, loadPlan } from '@/lib/storage/planStore';
import { flushRecords, recordTexts, useStorageHealth } from '@/lib/storage/recordStore';
import { startUpkeep } from '@/lib/storage/upkeep';
import { createSyncEngine } from '@/lib/sync/engine';
import { entryAt } from '@/lib/plan/plan';
import { thisPhone } from '@/lib/sync/thisPhone';
import { blankComposition } from '@/lib/canvas/composition';
import { withStyle } from '@/lib/canvas/look';
import { spreadOf } from '@/lib/canvas/sceneOf';
import { formatOneScenes, withoutLayerIds } from '@/testing/format1Scenes';
import { failWhen } from '@/testing/failingDisk';
import { PICTURE_FOLDERS, released } from '@/testing/released';
import { loadStored } from '@/testing/storedPlan';
import { memoryPhone } from '@/testing/syncPhones';

import '../services';

const { records, cloudFolder, namesIn, storePictures, openCloud } = released(1);

const scenesOf = (parts) =>
  parts.map(({ composition }) => withoutLayerIds(spreadOf(composition).scene));

function expectWhole(plan) {
  for (const key of Object.keys(records).filter((each) => /^(post|profile|look):/.test(each))) {
    const { keptSince, repairs, updatedAt, parts, frame, grid, fit, text, ...fields } = JSON.parse(
      records[key],
    );
    const { kind, value } = entryAt(plan, key);
    expect({ kind, value }).toMatchObject({ kind: key.split(':')[0], value: fields });
    if (kind === 'look') {
      const [onGrid, onFrame] = ['4', 'single'].map((layout) =>
        withStyle(blankComposition(layout), value.style),
      );
      const { color: bgColor, isBlurred: bgBlur = false } = onFrame.background;
      expect({ ...onGrid.gutters, bgColor: onGrid.background.color }).toEqual(grid);
      expect({ ...onFrame.frame, bgColor, bgBlur }).toMatchObject(frame);
      expect(value.style.texts[0]).toEqual(text);
    }
    if (!parts) continue;
    expect(slidesOf(value)).toEqual(slidesOf({ parts }));
    expect(scenesOf(value.parts)).toEqual(
      parts.flatMap(({ composition }) => formatOneScenes(composition)),
    );
  }
  const describe = (post) => [post.caption, post.status, typeOf(post), slidesOf(post).length];
  expect(
    profilesOf(plan).map(({ id, handle }) => [handle, gridOf(plan, id).map(describe)]),
  ).toEqual([
    [
      'demo.feed',
      [
        ['Carousel', 'planned', 'carousel', 6],
        ['Collage', 'planned', 'gridPost', 1],
        ['Panorama\nGolden hour 🌅 #porto', 'planned', 'carousel', 3],
        ['Framed, and edited', 'planned', 'framed', 1],
        ['Cropped', 'planned', 'single', 1],
        ['Already live', 'posted', 'single', 1],
      ],
    ],
    ['film_diary', [['Roll 1', 'planned', 'single', 1]]],
  ]);
}

beforeEach(() => loadStored(Object.entries(records)));

test('the plan opens whole, with its settings, and keeps every file', async () => {
  await storePictures();
  await startUpkeep();
  expectWhole(currentPlan());
  for (const folder of PICTURE_FOLDERS)
    expect((await files.list(folder)).sort()).toEqual(namesIn(folder));
  expect([activeProfile().handle, isPro(), usageSetting.get()]).toEqual([
    'film_diary',
    true,
    false,
  ]);
  expect(pairings.get()).toMatchObject(JSON.parse(records['local:pairings']));
  expect(useStorageHealth.getState().setAside).toEqual([]);
});

test('it opens whole wherever its upgrade is stopped, and on a phone that stays full', async () => {
  for (let at = 0, isDone = false; !isDone; at++) {
    await flushRecords();
    AsyncStorage.__INTERNAL_MOCK_STORAGE__ = { ...records };
    failWhen((step) => step >= at);
    await loadPlan();
    isDone = await flushRecords();
    for (const refuses of [() => true, () => false]) {
      failWhen(refuses);
      await loadPlan();
      await flushRecords();
      expectWhole(currentPlan());
      expect([...recordTexts().keys()].filter((key) => /^order:|plan-1-/.test(key))).toEqual([]);
      expect(useStorageHealth.getState().setAside).toEqual([]);
    }
  }
});

test.each(['carousel', 'crop', 'frame', 'grid-post', 'slicer'])(
  'the %s draft opens as it was left',
  async (way) => {
    const drafts = JSON.parse(records['draft:editors']);
    const { home, value } = drafts.find((draft) => draft.home.route === `/${way}` && !draft.slide);
    const pictures = value.items?.map(({ part, cropped = part.composition }) => ({
      ...cropped,
      ratio: value.ratio,
    }));
    await switchProfile(home.profileId);
    const editor = openEditor(way, home.params);
    expect(scenesOf(editor.history.get().parts)).toEqual(
      (pictures ?? value.frames ?? [value]).flatMap(formatOneScenes),
    );
    expect([editor.hasChanges(), editor.isBehind()]).toEqual([true, false]);
  },
);

test('a new phone gets the whole plan from the cloud folder, with its pictures', async () => {
  const phone = memoryPhone('new', openCloud());
  expect(await phone.sync()).toMatchObject({ state: 'synced', damaged: 0, picturesDue: 0 });
  expectWhole(phone.plan);
  expect([...phone.pictures.keys()].sort()).toEqual([...cloudFolder.media].sort());
});

test('the phone carries on syncing with its folder', async () => {
  const cloud = openCloud();
  const engine = createSyncEngine(thisPhone);
  expect(await engine.sync(cloud)).toMatchObject({ state: 'synced', damaged: 0 });
  expectWhole(currentPlan());

  const [{ id }] = gridOf(currentPlan(), activeProfile().id);
  await commit('caption', (plan) => updatePost(plan, id, { caption: 'After the update' }));
  await engine.sync(cloud);
  const other = memoryPhone('other', cloud);
  await other.sync();
  expect(other.plan.post.get(id).caption).toBe('After the update');
});
