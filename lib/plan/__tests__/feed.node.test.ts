import fc from 'fast-check';

import { bannerRecords, postRecord, profileRecord } from '@/testing/plans';

import { bannerOf, idsOf } from '../blocks';
import { feedOf, shearIn } from '../feed';
import { pinPosts, putBack, setAside, unpinPosts } from '../markEdits';
import { mergeArrivals } from '../merge';
import { arrangePosts, moveBefore, moveBy, putBackBefore, swapPosts } from '../orderEdits';
import { emptyPlan, put, travellingEntries, withEntries } from '../plan';
import { addPosts, setStatus } from '../postEdits';
import { stamp } from '../stamp';

let now = 1000;
const apply = (plan, edit, writer = 'me') =>
  withEntries(plan, stamp(plan, edit(plan, 'demo'), { now: now++, writer }));
const empty = apply(emptyPlan, () => [put('profile', profileRecord('demo'))]);

/** `X` and `Y` are banners of one and two rows. */
function planOf(letters) {
  const rows = { X: 1, Y: 2 };
  const posts = [...letters].flatMap((id) =>
    rows[id] ? bannerRecords(id, 'demo', rows[id]) : postRecord(id, 'demo'),
  );
  return apply(empty, (plan) => addPosts(plan, posts));
}
const feed = (plan) => feedOf(plan, 'demo');
const shown = (plan) => idsOf(feed(plan).tiles).join('');
const edited = (plan, edit, ...rest) => apply(plan, (...target) => edit(...target, ...rest));

const EDITS = [
  (id, other) => [moveBefore, [id], other],
  (id, other) => [moveBy, [id, other], 1],
  (id) => [moveBy, [id], -3],
  (id, other) => [swapPosts, [id, other]],
  (id, other) => [arrangePosts, [other, id]],
  (id) => [setStatus, [id], 'posted'],
  (id) => [setStatus, [id], 'planned'],
  (id) => [pinPosts, [id.replace('Y', 'X').replace(/[3-5]/, '0')], now],
  (id) => [unpinPosts, [id]],
  (id) => [setAside, [id]],
  (id) => [putBack, [id]],
  (id, other) => [putBackBefore, [id], other],
];

function expectWellFormed(plan) {
  const { tiles, queue, pinned, aside } = feed(plan);
  const ids = idsOf([...tiles, ...aside.flat()]);
  expect([...ids].sort()).toEqual(plan.post.keys().sort());
  expect(ids.join('')).toMatch(/X0X1X2/);
  expect(ids.join('')).toMatch(/Y0Y1Y2Y3Y4Y5/);

  const pins = pinned.flat();
  expect(pins.length).toBeLessThanOrEqual(3);
  expect(tiles.slice(0, pins.length)).toEqual(pins);
  const singles = tiles.slice(pins.length).filter((post) => !bannerOf(post));
  expect(singles.map(({ status }) => status).join()).not.toContain('posted,planned');

  const planned = tiles.filter(({ status }) => status === 'planned');
  expect(new Set(queue)).toEqual(new Set(planned));
  const unpinned = (posts) => posts.filter((post) => !pins.includes(post));
  expect(unpinned(queue)).toEqual(unpinned(planned).reverse());
}

test('pins, banners and sections keep their shape under any edits on two phones', () => {
  const start = planOf('abXcdYef');
  const id = fc.constantFrom(...start.post.keys());
  const steps = fc.array(fc.tuple(fc.nat(1), fc.constantFrom(...EDITS), id, id), {
    size: 'large',
    maxLength: 30,
  });
  const merged = (own, other) => {
    const arrivals = travellingEntries(other).map(({ kind, id, value }) => [
      `${kind}:${id}`,
      [value],
    ]);
    return withEntries(own, mergeArrivals(own, arrivals, now));
  };
  fc.assert(
    fc.property(steps, id, (run, dragged) => {
      const phones = [start, start];
      for (const [phone, choose, ...ids] of run) {
        const [edit, ...rest] = choose(...ids);
        phones[phone] = apply(phones[phone], (...target) => edit(...target, ...rest), `p${phone}`);
        expectWellFormed(phones[phone]);
      }
      const plan = merged(...phones);
      expectWellFormed(plan);
      expect(shown(merged(phones[1], phones[0]))).toBe(shown(plan));

      // A drag still lands where it is dropped, however the merge left the places.
      const { planned } = feed(plan);
      const moving = planned.find((block) => idsOf(block).includes(dragged));
      const rest = planned.filter((block) => block !== moving);
      if (!moving || rest.length < 2) return;
      const after = feed(edited(plan, moveBefore, [dragged], rest[1][0].id)).planned;
      expect(idsOf(after.flat())).toEqual(idsOf([rest[0], moving, ...rest.slice(1)].flat()));
    }),
    { seed: 17, numRuns: 100 },
  );
});

test('posting in the order of the queue moves no tile, and ends a banner with its first', () => {
  let plan = edited(planOf('aXbc'), pinPosts, ['b'], now);
  expect(idsOf(feed(plan).queue)).toEqual(['c', 'b', 'X2', 'X1', 'X0', 'a']);
  while (feed(plan).queue.length > 0) {
    plan = edited(plan, setStatus, [feed(plan).queue[0].id], 'posted');
    expect(shown(plan)).toBe('baX0X1X2c');
  }
});

test('a banner that is begun out of turn comes next, with the tiles that it has passed', () => {
  const plan = edited(planOf('Xab'), setStatus, ['X1'], 'posted');
  expect(shown(plan)).toBe('abX0X1X2');
  expect(idsOf(feed(plan).queue)).toEqual(['X0', 'b', 'a']);
});

test('a tile that two phones both added to a banner stands outside it', () => {
  const spare = { ...bannerRecords('X', 'demo')[1], id: 'z' };
  expect(shown(apply(planOf('X'), (plan) => addPosts(plan, [spare], 'X0')))).toBe('X0X1X2z');
});

test('a fourth pin replaces the oldest, and an unpinned post returns to its place', () => {
  let plan = planOf('abcdeXY');
  for (const id of 'bcde') plan = edited(plan, pinPosts, [id], 5);
  expect(shown(plan)).toMatch(/^edcab/);
  expect(shown(edited(plan, moveBy, ['c'], -1))).toMatch(/^ecdab/);
  expect(shown(edited(plan, unpinPosts, ['d']))).toMatch(/^ecabd/);
  expect(shown(edited(plan, pinPosts, ['X1'], 5))).toMatch(/^X0X1X2abcde/);
  expect(() => edited(plan, pinPosts, ['Y1'], 5)).toThrow('up to 3');
});

test('each of several posts moves one slot, as far as there is room', () => {
  const plan = planOf('abcde');
  expect(shown(edited(plan, moveBy, ['b', 'd'], -1))).toBe('badce');
  expect(shown(edited(plan, moveBy, ['b', 'e'], 1))).toBe('acbde');
  expect(shown(edited(plan, moveBy, ['c', 'e'], -Infinity))).toBe('ceabd');
});

test.each([
  ['Xa', undefined],
  ['aX', 2],
  ['YabX', 1],
  ['abcXY', undefined],
])('%s needs %s more above its banner', (letters, missing) => {
  expect(shearIn(feed(planOf(letters)))?.missing).toBe(missing);
});
