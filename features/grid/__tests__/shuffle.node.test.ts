import { idsOf } from '@/lib/plan/blocks';
import { layOutFeed } from '@/lib/plan/feed';
import { bannerRecords, postRecord } from '@/testing/plans';

import { shuffleFeed } from '../layouts/shuffle';

const posts = (ids, fields) => [...ids].map((id) => postRecord(id, 'demo', fields));

beforeEach(() => {
  let state = 1;
  jest
    .spyOn(Math, 'random')
    .mockImplementation(() => (state = (state * 16807) % 2147483647) / 2147483647);
});
afterEach(() => jest.restoreAllMocks());

test('a shuffle is always new, spares locks, and starts a banner on a row', () => {
  const feed = layOutFeed([
    ...posts('p', { pinnedAt: 1 }),
    ...posts('a'),
    ...posts('L', { isLocked: true }),
    ...bannerRecords('X', 'demo'),
    ...posts('bcd'),
  ]);
  const starts = new Set();
  let shown = idsOf(feed.planned.flat());
  for (let turn = 0; turn < 200; turn++) {
    const ids = shuffleFeed(feed, shown);
    expect(ids).not.toEqual(shown);
    expect([...ids].sort()).toEqual([...shown].sort());
    expect(ids.join('')).toMatch(/^.L.*X0X1X2/);
    starts.add(1 + ids.indexOf('X0'));
    shown = ids;
  }
  expect(starts).toEqual(new Set([3, 6]));
});

test('two posts change places each time, and one free post has no other order', () => {
  const pair = layOutFeed(posts('ab'));
  for (let turn = 0; turn < 20; turn++) expect(shuffleFeed(pair, ['a', 'b'])).toEqual(['b', 'a']);
  const locked = layOutFeed([...posts('a'), ...posts('L', { isLocked: true })]);
  expect(shuffleFeed(locked, ['a', 'L'])).toBeUndefined();
});
