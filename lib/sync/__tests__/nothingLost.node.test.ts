// Both phones edit before they sync.
import { photoPart } from '@/lib/canvas/composition';
import { combinePosts } from '@/lib/plan/carouselEdits';
import { keyOf } from '@/lib/plan/kinds';
import { mergeBackup } from '@/lib/plan/merge';
import { arrangePosts, moveBy } from '@/lib/plan/orderEdits';
import { travellingEntries, withEntries } from '@/lib/plan/plan';
import { deletePosts, moveToProfile, setStatus, updatePost } from '@/lib/plan/postEdits';
import { deleteProfile } from '@/lib/plan/profileEdits';
import { gridOf, slidesOf } from '@/lib/plan/queries';
import { otherVersionsOf, restoreKept } from '@/lib/plan/recentlyDeleted';
import { formatOnePhone, writePlanFile } from '@/testing/otherReleases';
import { mediaOf, postRecord } from '@/testing/plans';
import { DAY, memoryCloud, memoryPhone, pictureNameOf, syncInTurn } from '@/testing/syncPhones';

import {
  captionOn,
  clock,
  cloud,
  cloudText,
  first,
  passDays,
  phoneNamed,
  second,
  type,
} from './twoPhones';

const later = () => (clock.now += 1000);
const meet = () => syncInTurn(first, second, first);
const idsOn = (phone) => phone.grids()[0][1];
const backupOf = ({ plan }) => travellingEntries(plan).map((entry) => [keyOf(entry), entry.value]);
const offeredOn = ({ plan }, id) =>
  otherVersionsOf(plan.kept, id).map(({ post, field }) => post[field]);

test('a crop of one of the posts that were combined leaves the carousel whole', async () => {
  const parts = gridOf(first.plan, 'demo').flatMap((post) => post.parts);
  first.edit((plan) => combinePosts(plan, ['a', 'b', 'c'], postRecord('all', 'demo', { parts })));
  later();
  second.edit((plan) => updatePost(plan, 'a', { parts: [photoPart(mediaOf('cropped'))] }));
  second.edit((plan) => arrangePosts(plan, 'demo', ['a', 'c', 'b']));
  await meet();
  expect(idsOn(first)).toEqual(['a', 'all']);
  expect(slidesOf(second.plan.post.get('all'))).toEqual(['a', 'b', 'c'].map((id) => mediaOf(id)));
});

test.each([
  ['unseen', () => undefined],
  ['after the other phone heard of it', meet],
])('a deletion that is undone %s erases no caption', async (_, between) => {
  for (const id of 'abc') type(second, id, `About ${id}`);
  later();
  first.edit(() => deletePosts(['a', 'b', 'c']));
  await between();
  first.undo();
  await meet();
  expect(idsOn(first).map((id) => captionOn(first, id))).toEqual(['About a', 'About b', 'About c']);
  expect([first.plan.kept.size, second.plan.kept.size]).toEqual([0, 0]);
});

test.each([
  ['a layout', (ids) => first.edit((plan) => arrangePosts(plan, 'demo', [...ids].reverse()))],
  ['drags', (ids) => ids.forEach((id) => first.edit((plan) => moveBy(plan, 'demo', [id], -99)))],
])(
  'an order made by %s holds when a phone that was away adds and marks a post',
  async (_, reverse) => {
    first.addPosts(
      'demo',
      Array.from({ length: 27 }, (_, index) => `post${index}`),
    );
    await meet();
    const wanted = idsOn(first).reverse();
    reverse(idsOn(first));
    await passDays(60, first);
    second.addPosts('demo', ['new']);
    second.edit((plan) => setStatus(plan, 'demo', ['c'], 'posted'));
    await meet();
    for (const phone of [first, second])
      expect(idsOn(phone)).toEqual(['new', ...wanted.slice(1), 'c']);
  },
);

test('of two captions the newer wins, and the other is offered and can be had back', async () => {
  type(second, 'a', 'Long and careful');
  later();
  type(first, 'a', 'Quick');
  await meet();
  expect([captionOn(second, 'a'), offeredOn(second, 'a')]).toEqual(['Quick', ['Long and careful']]);

  second.edit((plan) => restoreKept(plan, otherVersionsOf(plan.kept, 'a')[0].id, 'demo'));
  await meet();
  expect(captionOn(first, 'a')).toBe('Long and careful');
  expect([offeredOn(first, 'a'), offeredOn(second, 'a')]).toEqual([[], []]);
});

test('a caption that loses a second time doesn’t push out the one that lost first', async () => {
  for (const caption of ['Long and careful', 'Another try']) {
    type(second, 'a', caption);
    later();
    type(first, 'a', `Beats “${caption}”`);
    await meet();
    later();
  }
  expect(offeredOn(second, 'a')).toEqual(['Another try', 'Long and careful']);
});

test('a caption that was seen and then rewritten is not offered, even by way of a third phone', async () => {
  const third = phoneNamed('third');
  for (const phone of [first, second, third]) {
    await phone.sync();
    type(phone, 'a', `By ${phone.writer}`);
    await phone.sync();
  }
  await meet();
  expect([first, second, third].flatMap((phone) => offeredOn(phone, 'a'))).toEqual([]);
});

test('work in a profile that was then deleted elsewhere is in Recently deleted', async () => {
  type(second, 'b', 'Written here');
  second.addPosts('demo', ['new']);
  later();
  first.edit((plan) => deleteProfile(plan, 'demo'));
  await meet();
  expect([first.grids(), second.grids(), first.plan.kept.size]).toEqual([[], [], 0]);

  for (const id of ['b', 'new']) second.edit((plan) => restoreKept(plan, id));
  await meet();
  expect([first.grids(), captionOn(first, 'b')]).toEqual([
    [['demo', ['new', 'b']]],
    'Written here',
  ]);
});

test('a post that is restored into a new profile with its old handle stays there', async () => {
  const third = phoneNamed('third');
  await third.sync();
  first.edit((plan) => deleteProfile(plan, 'demo'));
  await syncInTurn(first, second, third);
  second.addProfile('again', 'demo');
  second.edit((plan) => restoreKept(plan, 'b'));
  await passDays(3, second, third);
  expect([second.grids(), third.grids()]).toEqual(Array(2).fill([['demo', ['b']]]));
});

test('restored posts that arrive ahead of their profile wait for it', async () => {
  const ids = Array.from({ length: 900 }, (_, index) => `post${index}`);
  first.addPosts('demo', ids);
  const backup = backupOf(first);
  first.edit((plan) => deleteProfile(plan, 'demo'));
  await meet();
  first.plan = withEntries(first.plan, mergeBackup(first.plan, backup, later()));
  await first.sync();

  const lacksProfile = (bytes) => (Buffer.from(bytes).includes('"profile:demo"') ? null : bytes);
  await second.engine.sync({
    ...cloud,
    read: (...file) => cloud.read(...file).then(lacksProfile),
  });
  await meet();
  expect([first, second].map((phone) => idsOn(phone).length)).toEqual([903, 903]);
});

test('a post whose profile never comes back ends in Recently deleted', async () => {
  first.addProfile('film');
  first.edit((plan) => moveToProfile(plan, ['a'], 'film'));
  await first.sync();
  first.edit((plan) => deleteProfile(plan, 'film'));
  later();
  type(second, 'a', 'Later than all that');
  await passDays(3, first, second);
  expect(second.plan.post.has('a')).toBe(false);
  expect(second.plan.kept.get('a').post.caption).toBe('Later than all that');
});

test('the phone that deleted a post keeps it with the caption that it had not seen', async () => {
  type(second, 'a', 'Unseen');
  later();
  first.edit(() => deletePosts(['a']));
  await syncInTurn(second, first);
  expect(first.plan.kept.get('a').post.caption).toBe('Unseen');
});

test('what a clock that is a year fast overwrites or deletes can be had back', async () => {
  const fast = phoneNamed('fast', { skew: 365 * DAY });
  await fast.sync();
  type(fast, 'a', 'Earlier');
  fast.edit(() => deletePosts(['b']));
  later();
  for (const id of 'ab') type(first, id, 'Later');
  await syncInTurn(fast, first);
  expect([offeredOn(first, 'a'), first.plan.kept.get('b').post.caption]).toEqual([
    ['Later'],
    'Later',
  ]);
});

test('a newer release’s fields, records and pictures outlast this one’s edits and tidying', async () => {
  const edits = { altText: { newer: clock.now }, status: { newer: clock.now } };
  const story = { id: 's', updatedAt: clock.now, cover: { ...mediaOf('s'), format: 'avif' } };
  const [a, b] = ['a', 'b'].map((id) => ({
    ...first.plan.post.get(id),
    updatedAt: clock.now,
    edits,
  }));
  const archived = { ...b, status: 'archived' };
  cloud.files.media.set(`${story.cover.sha256}.avif`, Uint8Array.of(1));
  const name = writePlanFile(cloud, 2, {
    'post:a': { ...a, altText: 'A pier' },
    'post:b': archived,
    'story:s': story,
  });
  type(first, 'a', 'Typed');
  await passDays(40, first);
  expect([cloud.files.plans.has(name), cloud.files.media.size]).toEqual([false, 4]);

  const third = phoneNamed('third');
  await third.sync();
  expect(third.plan.post.get('a')).toMatchObject({ caption: 'Typed', altText: 'A pier' });
  expect(['post:b', 'story:s'].map((key) => third.plan.unshown.get(key).value)).toEqual([
    archived,
    story,
  ]);
});

test('neither Restore nor Undo overwrites a post that only a newer release can read', async () => {
  const stamps = { updatedAt: later() + 1, edits: { status: { newer: clock.now + 1 } } };
  const archived = { ...first.plan.post.get('a'), status: 'archived', ...stamps };
  first.edit(() => deletePosts(['a']));
  writePlanFile(cloud, 2, { 'post:a': archived });
  await first.sync();
  expect(() => first.edit((plan) => restoreKept(plan, 'a', 'demo'))).toThrow('Update the app');
  first.undo();
  expect(first.plan.unshown.get('post:a').value).toEqual(archived);
});

test('a record of no known shape costs its neighbours nothing, and stays in the cloud', async () => {
  cloud.files.media.set(pictureNameOf('d'), new TextEncoder().encode('d'));
  writePlanFile(cloud, 2, { 'post:d': postRecord('d', 'demo'), 'post:e': ['unheard of'] });
  await passDays(5, first);
  expect(idsOn(first)).toEqual(['a', 'b', 'c', 'd']);
  expect(cloudText()).toContain('unheard of');
});

test('a phone on format 1 loses nothing beside an upgraded one, and its edits arrive later', async () => {
  const folder = memoryCloud();
  const old = formatOnePhone(folder, clock);
  for (const id of 'zyxw') old.addPost(id);
  old.sync();
  const current = memoryPhone('current', folder, { clock });
  await current.sync();
  expect(idsOn(current)).toEqual(['w', 'x', 'y', 'z']);

  later();
  type(current, 'x', 'On the new release');
  current.edit((plan) => moveBy(plan, 'old', ['w'], 9));
  later();
  old.type('x', 'On the old release');
  old.type('y', 'Only here');
  old.addPost('v');
  old.sync();
  await syncInTurn(current, old.upgraded(), current);
  expect(idsOn(current)).toEqual(['v', 'x', 'y', 'z', 'w']);
  expect(['x', 'y'].map((id) => [captionOn(current, id), ...offeredOn(current, id)])).toEqual([
    ['On the old release', 'On the new release'],
    ['Only here'],
  ]);
});

test('a backup brings back what was deleted, keeps later work, and adds nothing twice', () => {
  const backup = backupOf(first);
  type(first, 'a', 'Since the backup');
  first.edit(() => deletePosts(['b']));
  first.plan = withEntries(first.plan, mergeBackup(first.plan, backup, clock.now));
  expect([idsOn(first), captionOn(first, 'a')]).toEqual([['a', 'b', 'c'], 'Since the backup']);
  expect(mergeBackup(first.plan, backup, later())).toEqual([]);
});
