import { openEditor } from '@/features/editor/openEditor';
import { wayOf } from '@/features/editor/ways';
import { readBackup } from '@/lib/backup/readBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { slideCountOf } from '@/lib/canvas/placement';
import { files } from '@/lib/device/files';
import { feedOf } from '@/lib/plan/feed';
import { entryAt } from '@/lib/plan/plan';
import { profilesOf } from '@/lib/plan/queries';
import { currentPlan } from '@/lib/storage/planStore';
import { useStorageHealth } from '@/lib/storage/recordStore';
import { startUpkeep } from '@/lib/storage/upkeep';
import { PICTURE_FOLDERS, released } from '@/testing/released';
import { loadStored } from '@/testing/storedPlan';
import { memoryPhone } from '@/testing/syncPhones';

import '../services';

const { records, cloudFolder, fileAt, namesIn, storePictures, openCloud } = released(2);
const [draft] = JSON.parse(records['draft:editors']);
// Recently deleted would empty as the years pass.
const clock = { now: draft.savedAt + 60_000 };

function expectWhole(plan) {
  for (const [key, text] of Object.entries(records)) {
    const { updatedAt, edits, ...fields } = JSON.parse(text);
    if (!/^(post|profile|look|snippet|template):/.test(key) || fields.deletedAt) continue;
    expect(entryAt(plan, key)).toMatchObject({ kind: key.split(':')[0], value: fields });
  }
  const { tiles, aside } = feedOf(plan, profilesOf(plan)[0].id);
  expect(
    [...tiles, ...aside.flat()].map((post) => `${wayOf(post)} ${post.caption}`.trim()),
  ).toEqual([
    'crop',
    'text-post Placeholder',
    'reel-cover Reel',
    'seamless Seamless',
    'frame Framed',
    'grid-post Collage',
    'slicer Panorama\nGolden hour 🌅 #porto',
    'banner',
    'banner',
    'banner',
    'crop',
    'crop',
    'text-post Aside',
  ]);
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(clock.now));

test('the plan opens whole, keeps every file, and its posts and its draft can be edited', async () => {
  await loadStored(Object.entries(records));
  await storePictures();
  await startUpkeep();
  const plan = currentPlan();
  expectWhole(plan);
  for (const folder of PICTURE_FOLDERS) {
    expect((await files.list(folder)).sort()).toEqual(namesIn(folder));
  }
  expect([...plan.kept.values()]).toMatchObject([{ post: { caption: 'Deleted' } }]);
  expect(useStorageHealth.getState().setAside).toEqual([]);

  expect(openEditor('frame', {}).history.get()).toMatchObject(draft.draft);
  for (const post of plan.post.values()) {
    const { parts } = openEditor(wayOf(post), { post: post.id }).history.get();
    const slides = post.parts.map((part) => (part.cutFrom ? 3 : part.slides.length));
    expect(parts.map(({ composition }) => slideCountOf(composition))).toEqual(slides);
  }
});

test('a new phone gets the whole plan from the cloud folder, with its pictures', async () => {
  const phone = memoryPhone('new', openCloud(), { clock });
  expect(await phone.sync()).toMatchObject({ state: 'synced', damaged: 0, picturesDue: 0 });
  expectWhole(phone.plan);
  expect([...phone.pictures.keys()].sort()).toEqual([...cloudFolder.media].sort());
});

test('the backup restores whole', async () => {
  await loadStored([]);
  for (const folder of PICTURE_FOLDERS) await files.remove(folder, namesIn(folder));
  const zip = fileAt('backup.zip');
  const job = { signal: new AbortController().signal, onProgress() {} };
  const file = { size: zip.length, read: async (at, length) => zip.slice(at, at + length) };
  await restoreBackup(await readBackup(file, job), job);
  expectWhole(currentPlan());
  expect((await files.list('media')).sort()).toEqual([...cloudFolder.media].sort());
});
