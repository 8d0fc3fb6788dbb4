// A letter stands for a picture. A capital is pinned.
import { feedOf } from '@/lib/plan/feed';
import { emptyPlan, put, withEntries } from '@/lib/plan/plan';
import { gridOf } from '@/lib/plan/queries';
import { stamp } from '@/lib/plan/stamp';
import { postRecord, profileRecord } from '@/testing/plans';
import { seeded } from '@/testing/profileShots';

import { WHOLE } from '../likeness';
import { addLivePosts } from '../liveEdits';
import { matchPosts } from '../matchPosts';

let clock = 1000;
const apply = (plan, changes) =>
  withEntries(plan, stamp(plan, changes, { now: clock++, writer: 'me' }));
const start = apply(emptyPlan, [put('profile', profileRecord('me'))]);

/** Smooth, so that two letters differ by more than a slip of the cut explains. */
function sampleOf(letter) {
  const random = seeded(letter.toLowerCase().charCodeAt(0));
  const bands = Array.from({ length: 8 }, () => random() * 255);
  const dots = Uint8Array.from({ length: 24 * 32 * 4 }, (_, at) => bands[(at / 384) | 0]);
  return { dots, clear: WHOLE };
}

/** A stretch that starts with ^ is the profile's top. */
function changesFor(plan, ...texts) {
  const stretches = texts.map((text) => ({
    isTop: text.startsWith('^'),
    showsEveryPin: text.startsWith('^'),
    tiles: [...text.replace('^', '')].map((letter) => ({
      letter: letter.toLowerCase(),
      sample: sampleOf(letter),
      shown: { from: 0, to: 1 },
      badge: letter < 'a' ? 'pin' : undefined,
    })),
  }));
  const known = gridOf(plan, 'me').map((post) => ({
    post,
    sample: sampleOf(post.caption),
    isCut: post.status === 'posted',
  }));
  const matches = matchPosts(stretches, known);
  const live = stretches.map((stretch, at) => ({
    ...stretch,
    tiles: stretch.tiles.map(({ letter, badge }, index) => ({
      badge,
      post: matches[at][index]?.post ?? postRecord(`p${clock++}`, 'me', { caption: letter }),
    })),
  }));
  return addLivePosts(plan, 'me', live, clock++);
}

const importing = (plan, ...texts) => apply(plan, changesFor(plan, ...texts));
const lettersOf = (plan) =>
  feedOf(plan, 'me')
    .tiles.map(({ caption, pinnedAt }) => (pinnedAt ? caption.toUpperCase() : caption))
    .join('');

test.each([
  ['new posts go on top', '^abcdef', ['^xyabcd'], 'xyabcdef'],
  ['older posts go underneath', '^abcdef', ['defghi'], 'abcdefghi'],
  ['a shot that meets nothing goes last', '^abc', ['^abc', 'ghi'], 'abcghi'],
  ['new shots that meet nothing stay together', '^abc', ['^uvw', 'xyz'], 'uvwxyzabc'],
  ['a gap is filled', '^abcghi', ['bcdefg'], 'abcdefghi'],
  ['new posts go under the pins', '^ABcdef', ['^ABxcde'], 'ABxcdef'],
  ['an old post is pinned', '^abcdef', ['^Eabc'], 'Eabcdf'],
  ['a post that lost its pin returns to its turn', '^Eabcdf', ['cdef'], 'abcdef'],
  ['pins change order', '^ABcd', ['^BAcd'], 'BAcd'],
  ['no more than three pins remain', '^ABCdef', ['XYde'], 'XYAbcdef'],
  ['a picture is posted again', '^xayz', ['^axay'], 'axayz'],
  ['an older post has the same picture', '^abc', ['pqar'], 'abcpqar'],
])('%s', (_, before, shots, after) => {
  expect(lettersOf(importing(importing(start, before), ...shots))).toBe(after);
});

test('the same shots again change nothing', () => {
  const plan = importing(start, '^ABcdcef');
  expect(changesFor(plan, '^ABcdcef')).toEqual([]);
});

test('a planned post that is live becomes posted in its place, and keeps its words', () => {
  const planned = postRecord('mine', 'me', { caption: 'm', firstComment: 'hello', isAside: true });
  const plan = importing(apply(importing(start, '^abc'), [put('post', planned)]), '^xmyabc');
  expect(lettersOf(plan)).toBe('xmyabc');
  expect(plan.post.get('mine')).toMatchObject({ status: 'posted', firstComment: 'hello' });
});
