import { put, withEntries } from '@/lib/plan/plan';
import { deletePosts, moveToProfile, setStatus, updatePost } from '@/lib/plan/postEdits';
import { arrangePosts } from '@/lib/plan/orderEdits';
import { deleteProfile, standInProfile } from '@/lib/plan/profileEdits';
import { setRhythm } from '@/lib/plan/scheduleEdits';
import { saveSnippet } from '@/lib/plan/snippets';
import { DAY, memoryPhone, syncInTurn } from '@/testing/syncPhones';

import { captionOn, clock, cloud, first, passDays, phoneNamed, second, type } from './twoPhones';

describe('conflicts', () => {
  test('a later drag on one phone keeps the caption typed on another', async () => {
    type(first, 'c', 'Golden hour');
    clock.now += 1000;
    second.edit((plan) => arrangePosts(plan, 'demo', ['c', 'a', 'b']));
    await syncInTurn(first, second, first);
    for (const phone of [first, second]) {
      expect(phone.grids()).toEqual([['demo', ['c', 'a', 'b']]]);
      expect(captionOn(phone, 'c')).toBe('Golden hour');
    }
  });

  test.each([
    ['Mark posted', (plan) => setStatus(plan, 'demo', ['a'], 'posted'), { status: 'posted' }],
    ['move', (plan) => moveToProfile(plan, ['a'], 'film'), { profileId: 'film' }],
    ['note', (plan) => updatePost(plan, 'a', { scheduledNote: 'May' }), { scheduledNote: 'May' }],
  ])(
    'a later %s keeps the caption, even if its phone is never seen again',
    async (_, edit, made) => {
      type(first, 'a', 'Golden hour');
      clock.now += 1000;
      second.addProfile('film');
      second.edit(edit);
      await Promise.all([first.sync(), second.sync()]);
      const third = phoneNamed('third');
      await passDays(4, third);
      const fourth = phoneNamed('fourth');
      await fourth.sync();
      expect(fourth.plan.post.get('a')).toMatchObject({ caption: 'Golden hour', ...made });
    },
  );

  test('a rhythm and a snippet from one phone join a fixed date and a comment from another', async () => {
    const rhythm = { weekdays: [2, 5], time: '07:30' };
    const words = { fixedDate: '2027-02-14', firstComment: '#film' };
    first.edit((plan) => setRhythm(plan, 'demo', rhythm));
    first.edit((plan) =>
      saveSnippet(plan, { id: 's', profileId: 'demo', text: 'x', createdAt: 1 }),
    );
    second.edit((plan) => updatePost(plan, 'a', words));
    await syncInTurn(first, second, first);
    for (const { plan } of [first, second]) {
      expect([plan.profile.get('demo'), plan.post.get('a'), plan.snippet.get('s')]).toMatchObject([
        { rhythm },
        words,
        { text: 'x' },
      ]);
    }
  });

  test('of two captions the later wins, whatever else was changed after the earlier', async () => {
    type(first, 'a', 'Earlier');
    clock.now += 1000;
    type(second, 'a', 'Later');
    clock.now += 1000;
    first.edit((plan) => setStatus(plan, 'demo', ['a'], 'posted'));
    await syncInTurn(first, second, first);
    expect(first.plan.post.get('a')).toMatchObject({ caption: 'Later', status: 'posted' });
  });

  test.each([
    ['after', 1, undefined],
    ['at the same moment as', 0, 'Kept'],
    ['before', -1, 'Kept'],
  ])('a deletion made %s an edit', async (_, delay, caption) => {
    type(first, 'a', 'Kept');
    clock.now += delay;
    second.edit(() => deletePosts(['a']));
    await syncInTurn(first, second, first);
    expect([captionOn(first, 'a'), captionOn(second, 'a')]).toEqual([caption, caption]);
  });

  test('a clock a year ahead does not beat the edit that follows it', async () => {
    const ahead = phoneNamed('ahead', { skew: 365 * DAY });
    await ahead.sync();
    type(ahead, 'a', 'Earlier');
    await syncInTurn(ahead, first);
    type(first, 'a', 'Later');
    await syncInTurn(first, ahead);
    expect(captionOn(ahead, 'a')).toBe('Later');
  });

  test('two edits with one stamp, uploaded at once, end the same on both phones', async () => {
    type(first, 'a', 'One');
    type(second, 'a', 'Two');
    await Promise.all([first.sync(), second.sync()]);
    await syncInTurn(first, second);
    expect(captionOn(first, 'a')).toBe(captionOn(second, 'a'));
  });

  test('an edit made during a download is kept', async () => {
    type(first, 'a', 'Older');
    await first.sync();
    clock.now += 1000;
    const read = (...file) => (type(second, 'a', 'Typed meanwhile'), cloud.read(...file));
    await second.engine.sync({ ...cloud, read });
    await first.sync();
    expect(captionOn(first, 'a')).toBe('Typed meanwhile');
  });
});

describe('profiles', () => {
  test('a handle added again on a new phone becomes one profile with all the posts', async () => {
    const third = phoneNamed('third');
    third.addProfile('again', 'Demo');
    third.addPosts('again', ['y', 'x']);
    await syncInTurn(third, first);
    for (const phone of [first, third]) {
      expect(phone.grids()).toEqual([['demo', ['y', 'x', 'a', 'b', 'c']]]);
    }
  });

  test('folding them does not beat the next edit on a phone whose clock is behind', async () => {
    const slow = memoryPhone('slow', cloud, { clock, skew: -DAY });
    await slow.sync();
    slow.addProfile('film');
    slow.addPosts('film', ['x']);
    await slow.sync();
    type(slow, 'x', 'Typed');
    second.addProfile('older', 'film');
    second.edit((plan) => [put('profile', { ...plan.profile.get('older'), createdAt: 0 })]);
    await syncInTurn(second, slow, second);
    for (const phone of [second, slow]) {
      expect([phone.grids()[1], captionOn(phone, 'x')]).toEqual([['film', ['x']], 'Typed']);
    }
  });

  test('deleting a profile deletes it everywhere', async () => {
    first.edit((plan) => deleteProfile(plan, 'demo'));
    await syncInTurn(first, second, first);
    expect([first.grids(), second.grids()]).toEqual([[], []]);
  });

  test('later work in a deleted profile brings it back, even if its phone is never seen again', async () => {
    first.edit((plan) => deleteProfile(plan, 'demo'));
    clock.now += 1000;
    second.addPosts('demo', ['new']);
    await syncInTurn(second, first);
    expect(first.grids()).toEqual([['demo', ['new']]]);
  });

  test('so it does when that phone hears of the deletion first', async () => {
    first.edit((plan) => deleteProfile(plan, 'demo'));
    clock.now += 1000;
    type(second, 'b', 'Later');
    await syncInTurn(first, second, first);
    for (const phone of [first, second]) expect(phone.grids()).toEqual([['demo', ['b']]]);
  });

  test('a damaged profile gets its handle back from the cloud', async () => {
    const value = standInProfile(second.plan, 'demo');
    second.plan = withEntries(second.plan, [{ kind: 'profile', id: 'demo', value }]);
    second.relaunch();
    await second.sync();
    expect(second.plan.profile).toEqual(first.plan.profile);
  });

  test('the limit of 20 does not apply to a merge', async () => {
    for (let index = 0; index < 19; index++) {
      first.addProfile(`first${index}`);
      second.addProfile(`second${index}`);
    }
    await syncInTurn(first, second);
    expect(second.plan.profile.size).toBe(39);
  });
});

describe('new and restored phones', () => {
  test('a new phone gets a large plan whole, even from a cloud too full to write to', async () => {
    first.addPosts(
      'demo',
      Array.from({ length: 1500 }, (_, index) => `post${index}`),
    );
    await first.sync();
    const third = phoneNamed('third');
    third.addProfile('again', 'demo');
    third.folder = { ...cloud, write: () => Promise.reject(new Error('Full')) };
    await expect(third.sync()).rejects.toThrow('Full');
    expect(third.grids()).toEqual(first.grids());
    expect([...third.pictures.keys()].sort()).toEqual([...first.pictures.keys()].sort());
  });

  test('a backup restored onto a second phone overwrites nothing of the first', async () => {
    const twin = phoneNamed('first', { backupOf: first });
    type(first, 'a', 'From the first');
    type(twin, 'b', 'From the twin');
    await Promise.all([first.sync(), twin.sync()]);
    await second.sync();
    expect(['a', 'b'].map((id) => captionOn(second, id))).toEqual([
      'From the first',
      'From the twin',
    ]);
  });

  test('a record and a picture that the phone has lost come back at launch', async () => {
    second.plan = { ...second.plan, post: second.plan.post.with(new Map([['a', null]])) };
    second.pictures.clear();
    second.relaunch();
    await second.sync();
    expect(second.grids()).toEqual(first.grids());
    expect(second.pictures).toEqual(first.pictures);
  });
});
