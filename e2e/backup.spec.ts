import { unzipSync } from 'fflate';
import sharp from 'sharp';

import { cameraJpeg } from '../testing/photoFiles';
import { asFile, patternPicture } from '../testing/pictures';
import { addFirstProfile, downloadsFrom, pickWith, tileOrder, tiles } from './support/actions';
import { phone } from './support/browser';
import { button, openEditor, saveEditor } from './support/editors';
import { openWithPosts, storedFileHashes, storedFiles, storedPosts } from './support/storage';
import { expect, test } from './support/test';

const photo = (width, height) => asFile(`${width}.jpg`, patternPicture(width, height));
const taken = async (width, height) => ({
  name: 'taken.jpg',
  mimeType: 'image/jpeg',
  buffer: await cameraJpeg(1, width, height),
});

const GPS_TAG = Buffer.from([0x25, 0x88]);
const hasLocation = async (bytes) => !!(await sharp(bytes).metadata()).exif?.includes(GPS_TAG);

/** What to do in each editor before saving. The frozen format 2 backup holds the other types. */
const EDITORS = {
  async slicer(page) {
    await pickWith(page.getByTestId('choose-photo'), await taken(2600, 1080));
    await page.getByTestId('slide-count').fill('3');
  },
  async banner(page) {
    await pickWith(page.getByTestId('choose-photo'), await photo(2400, 1000));
    await page.getByTestId('banner-rows-1').tap();
  },
  'reel-cover': async (page) => pickWith(page.getByTestId('choose-photo'), await photo(540, 960)),
  'text-post': (page) => page.getByTestId('text-input').fill('Back soon'),
};

async function makePosts(page) {
  await addFirstProfile(page);
  await pickWith(page.getByTestId('add-photos'), await taken(600, 800));
  await expect(tiles(page)).toHaveCount(1);
  for (const [name, fill] of Object.entries(EDITORS)) {
    await openEditor(page, name);
    await fill(page);
    await saveEditor(page);
  }
  for (const [index, id] of (await tileOrder(page)).slice(-3).entries()) {
    await page.getByTestId(`tile-${id}`).tap();
    await page.getByTestId('caption-input').fill(`Été ${index} 🌊\n#film`);
    if (index === 1) await page.getByTestId('toggle-posted').tap();
    await button(page, 'Back').tap();
  }
}

/** The Grid's order, the records, and every picture that they name, byte for byte. */
async function planSeen(page) {
  const posts = await storedPosts(page);
  await expect(tiles(page)).toHaveCount(posts.length);
  const named = JSON.stringify(posts);
  // A launch's upkeep may be holding a spare copy of an original.
  const hashes = Object.entries(await storedFileHashes(page));
  const files = hashes.filter(([name]) =>
    named.includes(/^(?:media|originals)\/(\w+)(?:\.jpg|\.png)?$/.exec(name)?.[1]),
  );
  return { order: await tileOrder(page), posts, files };
}

async function restore(page, file) {
  await pickWith(page.getByTestId('backup-restore'), { ...file, mimeType: 'application/zip' });
  await page.getByTestId('restore-confirm').tap();
}

test('a backup restores whole in a fresh browser', async ({ page, browser, baseURL }) => {
  test.slow();
  await makePosts(page);
  const before = await planSeen(page);
  await page.getByTestId('tab-settings').tap();
  const [backup] = await downloadsFrom(page.getByTestId('backup-save'), 1);

  const pictures = Object.entries(unzipSync(backup.buffer)).filter(([name]) => !/json$/.test(name));
  expect(pictures.map(([name]) => name)).toContainEqual(expect.stringMatching(/^originals\//));
  for (const [name, bytes] of pictures) {
    expect(await hasLocation(bytes), name).toBe(false);
  }
  expect(await hasLocation(await cameraJpeg(1))).toBe(true);

  const fresh = await browser.newPage({ ...phone, baseURL });
  await fresh.goto('/');
  await restore(fresh, backup);
  await expect(fresh.getByText(`Restored ${before.posts.length} posts.`)).toBeVisible();
  await fresh.reload();
  expect(await planSeen(fresh)).toEqual(before);

  // A panorama is cut from its original again, without asking for it.
  const panorama = before.posts.find(({ parts }) => parts[0].composition.layout === 'slice');
  await fresh.getByTestId(`tile-${panorama.id}`).tap();
  await expect(fresh.getByTestId('caption-input')).toHaveValue(panorama.caption);
  await fresh.getByTestId('edit-post').tap();
  await fresh.getByTestId('slide-count').fill('2');
  await saveEditor(fresh);

  await fresh.getByTestId('tab-settings').tap();
  await restore(fresh, backup);
  await expect(fresh.getByText('You already have everything in this backup.')).toBeVisible();
  await fresh.close();
});

test('a deleted post returns to its place after a restart, or frees its space', async ({
  page,
}) => {
  await openWithPosts(page, { planned: 4 });
  for (const id of ['p1', 'p2']) {
    await page.getByTestId(`tile-${id}`).tap();
    await page.getByTestId('delete-post').tap();
    await expect(page.getByTestId(`tile-${id}`)).toBeHidden();
  }
  await expect.poll(async () => (await storedPosts(page)).length).toBe(2);
  await page.goto('/settings');
  await page.getByTestId('recently-deleted').tap();
  const filesOf = async () =>
    Object.keys(await storedFiles(page)).filter((name) => /^media/.test(name));
  const act = (id, name) => page.getByTestId(`kept-${id}`).getByRole('button', { name }).tap();

  await act('p2', /^Delete now/);
  await button(page, 'Delete for good').tap();
  await expect.poll(filesOf).toHaveLength(3);
  await act('p1', /^Restore/);
  await button(page, 'Show').tap();
  await expect.poll(() => tileOrder(page)).toEqual(['p0', 'p1', 'p3']);
});
