import { handleSchema } from '../handle';

test.each([
  ' @demo.feed\n',
  '\u202ademo.feed\u200b',
  '＠ｄｅｍｏ．ｆｅｅｄ',
  '“@demo.feed”',
  'instagram.com/demo.feed',
  'HTTP://WWW.Instagram.com/@demo.feed#top',
  'https://www.instagram.com/demo.feed/profilecard/?igsh=MXh4eA==',
  'https://www.instagram.com/demo.feed/reels/',
  'https://www.instagram.com/demo.feed/p/C1a2b3/',
  'https://m.instagram.com/demo.feed/',
  'https://instagr.am/_u/demo.feed',
  'https://www.instagram.com/stories/demo.feed/3141592653/',
  'https://www.instagram.com/accounts/login/?next=%2Fdemo.feed%2F&source=nav',
  'https://www.instagram.com/accounts/login/?next=https%3A%2F%2Fwww.instagram.com%2Fdemo.feed%2F',
  'instagram://user?username=demo.feed',
  'https://ig.me/m/demo.feed',
  'https://www.threads.com/@demo.feed',
  'Ask @someone, or see <instagram.com/demo.feed>.',
  'Follow me at instagram.com/demo.feed.',
  'Demo (@demo.feed) • Instagram photos and videos',
  'I’m on Instagram as @demo.feed. https://www.instagram.com/invites/contact/?i=1',
])('%j is the handle demo.feed', (pasted) => {
  expect(handleSchema.parse(pasted)).toBe('demo.feed');
});

test.each(['p', 'instagram.com', 'Demo.', '_'])('the typed handle %j stays as it is', (typed) => {
  expect(handleSchema.parse(typed)).toBe(typed);
});

test.each(['p.and.q', 'reels_by_me', 'explorer'])('a link to %j is a profile’s', (handle) => {
  expect(handleSchema.parse(`instagram.com/${handle}/`)).toBe(handle);
});

test.each([
  ['@', /Enter the handle/],
  ['a'.repeat(31), /at most 30/],
  ['two words', /only letters/],
  ['@one @two', /only letters/],
  ['me@example.com', /only letters/],
  ['café', /only letters/],
  ['instagram.com/café', /names no profile/],
  ['https://www.instagram.com/', /names no profile/],
  ['https://www.instagram.com/p/C1a2b3/', /names no profile/],
  ['https://www.instagram.com/reel/C1a2b3/?igsh=abc', /names no profile/],
  ['https://www.instagram.com/stories/highlights/1789/', /names no profile/],
  ['https://notinstagram.com/demo.feed', /names no profile/],
])('%j is refused with the reason', (pasted, reason) => {
  expect(handleSchema.safeParse(pasted).error.issues[0].message).toMatch(reason);
});
