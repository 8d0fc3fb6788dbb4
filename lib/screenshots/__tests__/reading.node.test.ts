import { range } from 'es-toolkit';
import sharp from 'sharp';

import { BIO_HEIGHT, drawnPhoto, drawShot, SCREENS } from '@/testing/profileShots';
import { readingPixels, scrolledFeed } from '@/testing/scrolledFeeds';

import { paintOut } from '../cutting';
import { isWhole } from '../find/cells';
import { joinShots } from '../joinShots';
import { readShot } from '../readShot';

const PHONE = { ...SCREENS.iphone, scale: 2 };
const postsOf = (count, options, badge) =>
  Promise.all(
    range(count).map(async (seed) => ({ photo: await drawnPhoto(seed, options), badge })),
  );

/** Reads a drawn shot, and names each tile by the post that was drawn there. */
function read({ pixels, tiles }, screen) {
  const shot = readShot(pixels);
  if (typeof shot === 'string') return shot;
  const scale = pixels.width / screen.width;
  const postAt = ({ x, y }) =>
    tiles.find((drawn) => Math.hypot(drawn.x * scale - x, drawn.y * scale - y) < 4)?.index;
  return { ...shot, tiles: shot.tiles.map((tile) => ({ ...tile, post: postAt(tile.rect) })) };
}

async function shoot(posts, screen, scroll) {
  const drawn = await drawShot(posts, screen, scroll);
  const pixels = await readingPixels(drawn.picture);
  return { ...drawn, pixels, shot: read({ ...drawn, pixels }, screen) };
}

const wholePosts = ({ tiles }) => tiles.filter(isWhole).map(({ post }) => post);

test.each([0, 2, 3, 5])('shuffled, overlapping shots give the exact feed %i', async (seed) => {
  const { posts, shots, screen } = await scrolledFeed(seed);
  const readings = shots.map((shot) => read(shot, screen));
  const [stretch, ...others] = joinShots(readings);

  expect(others).toEqual([]);
  expect(stretch.isTop).toBe(true);
  expect(wholePosts(stretch)).toEqual(range(posts.length));
  expect(stretch.tiles.map(({ badge }) => badge)).toEqual(
    posts.map(({ badge }) => (badge === 'olderReel' ? 'reel' : badge)),
  );
  expect(readings[shots.findIndex(({ scroll }) => scroll === 0)].avatar).toBeDefined();
});

test.each([
  ['white frames on a white page', { frame: 20 }, false],
  ['dark photos on a dark page', { darkest: 0, lightest: 50 }, true],
])('tiles are found without gutters: %s', async (_, options, isDark) => {
  const { shot, whole } = await shoot(await postsOf(18, options), { ...PHONE, isDark }, 420);
  expect(wholePosts(shot)).toEqual(whole);
});

test('a row is left out if the tabs hide a few pixels of it, or a bar floats over it', async () => {
  const screen = { ...PHONE, foot: 'floating' };
  const { shot } = await shoot(await postsOf(15), screen, BIO_HEIGHT + 4);
  expect(wholePosts(shot)).toEqual(range(3, 9));
});

test('a picture that is cropped to its tiles is read', async () => {
  const { picture } = await drawShot(await postsOf(6), PHONE, BIO_HEIGHT);
  const rows = picture.extract({ left: 0, top: 296, width: 786, height: 697 });
  expect(readShot(await readingPixels(rows)).tiles.filter(isWhole)).toHaveLength(6);
});

test('shots that share nothing stay apart, with the top first', async () => {
  const posts = await postsOf(30);
  const [low, top] = await Promise.all([1300, 0].map((scroll) => shoot(posts, PHONE, scroll)));
  expect(joinShots([low.shot, top.shot]).map(wholePosts)).toEqual([top.whole, low.whole]);
});

test('other tabs and ordinary pictures are refused', async () => {
  const posts = await postsOf(12);
  const reels = { ...SCREENS.website, aspect: 9 / 16, tab: 1 };
  expect((await shoot(posts, { ...PHONE, aspect: 9 / 16, tab: 1 }, 400)).shot).toBe('otherTab');
  expect((await shoot(posts, reels, 500)).shot).toBe('otherTab');
  expect((await shoot(posts, { ...PHONE, tab: 3 }, 0)).shot).toBe('otherTab');
  for (const picture of [sharp(posts[0].photo), sharp(posts[1].photo).resize(3, 2)]) {
    expect(readShot(await readingPixels(picture))).toBe('noGrid');
  }
});

test.each(['pin', 'carousel', 'reel', 'olderReel'])('a %s badge is painted out', async (badge) => {
  const dim = { darkest: 40, lightest: 140 };
  const { shot, pixels, tiles } = await shoot(await postsOf(3, dim, badge), PHONE, 0);
  for (const { corner } of shot.tiles) paintOut(pixels, corner.box);

  const grid = pixels.rgba.subarray(Math.ceil(shot.tiles[0].rect.y + 2) * pixels.width * 4);
  const { x, width } = shot.tiles[1].rect;
  const greens = range(60).flatMap((y) =>
    range(Math.ceil(x + 3), Math.floor(x + width - 3)).map(
      (at) => grid[(y * pixels.width + at) * 4 + 1],
    ),
  );
  expect(Math.max(...greens)).toBeLessThan(160);
  expect(read({ pixels, tiles }, PHONE).tiles.filter(({ corner }) => corner)).toEqual([]);
});
