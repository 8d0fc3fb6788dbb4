import fc from 'fast-check';

import { editRuns, PROFILE_IDS } from '@/testing/editRuns';
import { mediaOf, postRecord, profileRecord } from '@/testing/plans';

import { photoPart } from '@/lib/canvas/composition';
import { emptyPlan, put, withEntries } from '../plan';
import { stamp } from '../stamp';
import { addPosts, setStatus, updatePost } from '../postEdits';
import { arrangePosts, moveBefore } from '../orderEdits';
import { gridOf } from '../queries';

const apply = (plan, changes, now = 1000) =>
  withEntries(plan, stamp(plan, changes, { now, writer: 'me' }));
const idsIn = (plan, profileId = 'one') => gridOf(plan, profileId).map((post) => post.id);
const start = apply(
  emptyPlan,
  PROFILE_IDS.map((id) => put('profile', profileRecord(id))),
);
const withPosts = (...ids) =>
  apply(
    start,
    addPosts(
      start,
      ids.map((id) => postRecord(id, 'one')),
    ),
  );

test('any run of edits gives each post one position, planned first, and spares other profiles', () => {
  fc.assert(
    fc.property(editRuns(40), (steps) => {
      let plan = start;
      for (const { edit, name, profileId, to } of steps) {
        const before = plan;
        plan = apply(plan, edit(plan));
        const touched = [profileId, name === 'move' && PROFILE_IDS[to % PROFILE_IDS.length]];
        for (const id of PROFILE_IDS) {
          const grid = gridOf(plan, id);
          const own = [...plan.post.values()].filter((post) => post.profileId === id);
          expect(idsIn(plan, id).sort()).toEqual(own.map((post) => post.id).sort());
          expect(grid.map((post) => post.status).join()).not.toContain('posted,planned');
          if (!touched.includes(id)) expect(grid).toEqual(gridOf(before, id));
        }
      }
    }),
    { seed: 20270106, numRuns: 40 },
  );
});

test('a drag writes only the post that moves, and one that goes nowhere writes nothing', () => {
  const plan = withPosts('a', 'b', 'c');
  const drag = moveBefore(plan, 'one', ['c'], 'a');
  expect(drag.map(({ id }) => id)).toEqual(['c']);
  expect(idsIn(apply(plan, drag))).toEqual(['c', 'a', 'b']);
  expect(arrangePosts(plan, 'one', ['a', 'b', 'c'])).toEqual([]);
  expect(apply(plan, updatePost(plan, 'a', { caption: '' })).post).toBe(plan.post);
});

test('a post drops between two that other phones gave the same place', () => {
  const plan = apply(
    start,
    ['a', 'b', 'c', 'd'].map((id) => put('post', postRecord(id, 'one'))),
  );
  expect(idsIn(apply(plan, moveBefore(plan, 'one', ['d'], 'b')))).toEqual(['a', 'd', 'b', 'c']);
});

test('posting in order moves no tile, and out of order tops the posted section', () => {
  let plan = withPosts('a', 'b', 'c', 'd');
  for (const id of ['d', 'c']) plan = apply(plan, setStatus(plan, 'one', [id], 'posted'));
  expect(idsIn(plan)).toEqual(['a', 'b', 'c', 'd']);
  expect(idsIn(apply(plan, setStatus(plan, 'one', ['a'], 'posted')))).toEqual(['b', 'a', 'c', 'd']);
});

test('a clock that is behind still stamps later than everything seen', () => {
  const plan = apply(start, addPosts(start, [postRecord('a', 'one')]), 9000);
  const edited = apply(plan, updatePost(plan, 'a', { caption: 'Dawn' }), 5);
  expect(edited.post.get('a').updatedAt).toBe(9001);
});

test('a 21st slide is refused with the limit', () => {
  const parts = Array.from({ length: 21 }, () => photoPart(mediaOf('a')));
  expect(() => updatePost(withPosts('a'), 'a', { parts })).toThrow('up to 20 slides');
  expect(() => addPosts(start, [postRecord('a', 'one', { parts })])).toThrow('up to 20 slides');
});
