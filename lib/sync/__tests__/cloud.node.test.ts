import { deletePosts, setStatus } from '@/lib/plan/postEdits';
import { memoryCloud, memoryPhone, pictureNameOf, syncInTurn } from '@/testing/syncPhones';

import {
  clock,
  cloud,
  cloudText,
  first,
  passDays,
  phoneNamed,
  second,
  snapshot,
  type,
} from './twoPhones';

describe('a cloud that misbehaves', () => {
  test('an empty listing deletes nothing and uploads nothing', async () => {
    const before = snapshot();
    type(first, 'a', 'Private');
    expect(await first.engine.sync({ ...cloud, list: async () => [] })).toEqual({
      state: 'otherAccount',
    });
    expect(first.grids()).toEqual([['demo', ['a', 'b', 'c']]]);
    expect(snapshot()).toEqual(before);
    expect((await first.sync()).state).toBe('synced');
  });

  test('another account is left alone until the person adopts it', async () => {
    const otherCloud = memoryCloud();
    const theirs = memoryPhone('theirs', otherCloud, { clock });
    theirs.addProfile('other');
    await theirs.sync();
    first.folder = otherCloud;
    expect(await first.sync()).toEqual({ state: 'otherAccount' });
    expect(first.plan.profile.has('other')).toBe(false);
    expect(cloudText(otherCloud)).not.toContain('demo');

    first.engine.adoptAccount();
    await syncInTurn(first, theirs);
    expect(theirs.grids()).toEqual(first.grids());
    expect(theirs.pictures.size).toBe(3);
  });

  test('a newer format pauses sync', async () => {
    cloud.files.plans.set('plan-3-anything', Uint8Array.of(1));
    const before = snapshot();
    type(first, 'a', 'Waits');
    expect(await first.sync()).toEqual({ state: 'newerFormat' });
    expect(snapshot()).toEqual(before);
  });

  test('a picture with the wrong bytes is not stored, and is tried again', async () => {
    first.addPosts('demo', ['d']);
    await first.sync();
    const read = async (area, name) =>
      area === 'media' ? Uint8Array.of(1) : cloud.read(area, name);
    expect(await second.engine.sync({ ...cloud, read })).toMatchObject({ picturesDue: 1 });
    expect(second.pictures.has(pictureNameOf('d'))).toBe(false);
    expect(await second.sync()).toMatchObject({ picturesDue: 0 });
    expect(second.pictures).toEqual(first.pictures);
  });

  test('files lost from the cloud are put back', async () => {
    const [marker] = cloud.files.plans;
    cloud.files.plans = new Map([marker]);
    cloud.files.media.clear();
    await passDays(1, second);
    const third = phoneNamed('third');
    await third.sync();
    expect([third.grids(), third.pictures]).toEqual([first.grids(), first.pictures]);
  });
});

describe('what the cloud holds', () => {
  test('a post is not there before its picture', async () => {
    first.addPosts('demo', ['d']);
    const write = (area, ...file) =>
      area === 'media' ? Promise.reject(new Error('Offline')) : cloud.write(area, ...file);
    await expect(first.engine.sync({ ...cloud, write })).rejects.toThrow('Offline');
    expect(cloudText()).not.toContain('post:d');
  });

  test('one edit costs one listing and one small file, and no edit costs only the listing', async () => {
    first.addPosts(
      'demo',
      Array.from({ length: 3000 }, (_, index) => `post${index}`),
    );
    await first.sync();
    const calls = ['list', 'read', 'write', 'remove'].map((name) => jest.spyOn(cloud, name));
    await first.sync();
    first.edit((plan) => setStatus(plan, 'demo', ['post7'], 'posted'));
    await first.sync();
    expect(calls.map(({ mock }) => mock.calls.length)).toEqual([2, 0, 1, 0]);
    expect(cloud.write.mock.calls[0][2].length).toBeLessThan(1000);
  });

  test('a deleted post’s words go within days, and its picture after two weeks', async () => {
    type(first, 'a', 'A secret');
    await first.sync();
    first.edit(() => deletePosts(['a']));
    await first.sync();
    await passDays(3, first, second);
    expect(cloudText()).not.toMatch(new RegExp(`A secret|${pictureNameOf('a').slice(0, 64)}`));
    expect(cloud.files.media.size).toBe(3);
    await passDays(14, first, second);
    expect([...cloud.files.media.keys()]).toEqual(['b', 'c'].map(pictureNameOf));
  });

  test('no picture is removed while part of the plan can’t be read', async () => {
    first.addPosts('demo', ['d']);
    await first.sync();
    second.folder = { ...cloud, read: async () => Uint8Array.of(1) };
    await passDays(30, second);
    expect(cloud.files.media.size).toBe(4);
  });

  test('many edits end up in one file, and then nothing more is written', async () => {
    for (let index = 0; index < 60; index++) {
      first.addPosts('demo', [`post${index}`]);
      await first.sync();
    }
    await passDays(4, first, second);
    const settled = snapshot();
    expect(settled[0].filter((name) => name.startsWith('plan-'))).toHaveLength(1);
    await passDays(3, first, second);
    expect(snapshot()).toEqual(settled);
  });
});
