// testing/format1/pausedPhone.json was written by the last code of format 1: a phone's cloud folder,
// and its records after it had paused at a newer file and gone on editing. It never changes.
import { openEditor } from '@/features/editor/openEditor';
import { updatePost } from '@/lib/plan/postEdits';
import { moveBy } from '@/lib/plan/orderEdits';
import { gridOf, profilesOf, slidesOf, typeOf } from '@/lib/plan/queries';
import { currentPlan } from '@/lib/storage/planStore';
import { useStorageHealth } from '@/lib/storage/recordStore';
import { startUpkeep } from '@/lib/storage/upkeep';
import { createSyncEngine } from '@/lib/sync/engine';
import { thisPhone } from '@/lib/sync/thisPhone';
import { plans, records, syncedAt } from '@/testing/format1/pausedPhone.json';
import { loadStored } from '@/testing/storedPlan';
import { memoryCloud, memoryPhone } from '@/testing/syncPhones';

const postsOf = (plan) => gridOf(plan, profilesOf(plan)[0].id);
const describe = (post) =>
  [post.caption, post.scheduledNote, post.status, typeOf(post), slidesOf(post).length]
    .filter(Boolean)
    .join(' / ');

test('what a paused phone did arrives once it upgrades, beside what the other did', async () => {
  const cloud = memoryCloud();
  for (const [name, text] of Object.entries(plans)) {
    cloud.files.plans.set(name, new TextEncoder().encode(text));
  }
  const other = memoryPhone('other', cloud, { clock: { now: syncedAt + 1000 } });
  await other.sync();
  const [a, b, c, , , f] = postsOf(other.plan);
  for (const { id, caption } of [a, b, f]) {
    other.edit((plan) => updatePost(plan, id, { caption: `${caption}, on the new release` }));
  }
  other.edit((plan) => moveBy(plan, c.profileId, [c.id], -Infinity));
  await other.sync();

  await loadStored(Object.entries(records));
  await startUpkeep();
  expect(useStorageHealth.getState().setAside).toEqual([]);
  await createSyncEngine(thisPhone).sync(cloud);
  await other.sync();

  for (const plan of [currentPlan(), other.plan]) {
    expect(postsOf(plan).map(describe)).toEqual([
      'c / planned / carousel / 2',
      'new / planned / single / 1',
      'e / planned / single / 1',
      'a, on the old release / planned / framed / 1',
      'b, on the new release / Friday / planned / gridPost / 1',
      'd / planned / carousel / 2',
      'g / posted / single / 1',
      'h / posted / single / 1',
    ]);
  }
  expect([...other.plan.kept.values()].map(({ post }) => post.caption).sort()).toEqual([
    'a, on the new release',
    'f, on the new release',
  ]);
});

test('its drafts open, on the pictures that they were made from', async () => {
  await loadStored(Object.entries(records));
  const editors = JSON.parse(records['draft:editors']).map(({ home }) =>
    openEditor(home.route.slice(1), home.params),
  );
  expect(editors.map((editor) => [editor.hasChanges(), editor.isBehind()])).toEqual(
    Array(4).fill([true, false]),
  );
  expect(JSON.stringify(editors.at(-1).history.get())).toContain('Unsaved words');
});
