// Uses the app as a person would, and writes the README's pictures of it.
import sharp from 'sharp';

import { asFile } from '../../testing/pictures';
import { addFirstProfile, pickWith, tileOrder, tiles } from '../support/actions';
import { button, openEditor, saveEditor } from '../support/editors';
import { chooseFromMenu, dragTile, menuRow, tile } from '../support/grid';
import { expect, test } from '../support/test';
import { landscape } from './scenery';

const STATUS_BAR = 24;
const SCREEN = { width: 780, height: 1688 + STATUS_BAR };
const GAP = 48;

const photos = (first, count) =>
  Promise.all(
    Array.from({ length: count }, (_, index) => asFile(`${index}.jpg`, landscape(first + index))),
  );

async function saveRow(name, screens) {
  const outline = (paint) =>
    Buffer.from(`<svg width="${SCREEN.width}" height="${SCREEN.height}">
      <rect x="2" y="2" width="${SCREEN.width - 4}" height="${SCREEN.height - 4}" rx="36" ${paint}/>
    </svg>`);
  const framed = await Promise.all(
    screens.map(async (screen, index) => ({
      left: index * (SCREEN.width + GAP),
      top: 0,
      input: await sharp(screen)
        .extend({ top: STATUS_BAR, extendWith: 'copy' })
        .composite([
          { input: outline(''), blend: 'dest-in' },
          { input: outline('fill="none" stroke="#b5b2aa" stroke-width="3"') },
        ])
        .toBuffer(),
    })),
  );
  const width = screens.length * (SCREEN.width + GAP) - GAP;
  const row = sharp({ create: { ...SCREEN, width, channels: 4, background: '#0000' } });
  await sharp(await row.composite(framed).png().toBuffer())
    .resize(2000)
    .webp({ quality: 88 })
    .toFile(`docs/screenshots/${name}.webp`);
}

test('the README’s screenshots', async ({ page }) => {
  async function screen() {
    await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
    await page.waitForTimeout(1500);
    return page.screenshot();
  }
  async function imported(count) {
    await expect(tiles(page)).toHaveCount(count, { timeout: 60_000 });
    await expect(page.getByTestId('import-progress')).toBeHidden();
  }

  const tap = (testId) => page.getByTestId(testId).tap();
  const wide = async (...shape) => [await asFile('wide.jpg', landscape(...shape))];

  await addFirstProfile(page, 'far.ridges');
  await pickWith(await menuRow(page, 'add-posted'), await photos(20, 6));
  await button(page, 'Picked order').tap();
  await imported(6);
  await pickWith(page.getByTestId('add-photos'), await photos(2, 3));
  await imported(9);

  await tap('tab-create');
  const create = await screen();

  await openEditor(page, 'banner');
  await pickWith(page.getByTestId('choose-photo'), await wide(6, 3240, 1440));
  await tap('banner-rows-1');
  await saveEditor(page);

  await openEditor(page, 'grid-post');
  await tap('layout-1-by-2');
  await pickWith(page.getByTestId('fill-cells'), await photos(9, 3));
  await button(page, 'Replace all').waitFor();
  const collage = await screen();
  await saveEditor(page);

  await tap('tab-create');
  await pickWith(page.getByTestId('create-seamless'), await photos(11, 7));
  await tap('design-prints');
  await tap('stage-zoom');
  const seamless = await screen();
  await saveEditor(page);

  await openEditor(page, 'slicer');
  await pickWith(page.getByTestId('choose-photo'), await wide(4, 4860, 2025));
  await page.getByTestId('slide-count').waitFor();
  await tap('stage-zoom');
  const slicer = await screen();
  await saveEditor(page);

  await chooseFromMenu(page, 'open-rhythm');
  for (const weekday of [1, 3, 5]) await tap(`weekday-${weekday}`);
  await tap('rhythm-save');

  await screen();
  const ids = await tileOrder(page);
  await dragTile(page, ids[0], ids[2]);
  await tile(page, ids[8]).tap();
  await page.getByTestId('caption-input').fill('First light on the pass.');
  await page.getByTestId('caption-input').blur();
  await button(page, 'Back').tap();
  const grid = await screen();

  await tile(page, ids[8]).tap();
  const post = await screen();
  await button(page, 'Back').tap();

  await chooseFromMenu(page, 'select-posts');
  await button(page, 'All planned').tap();
  await chooseFromMenu(page, 'adjust-colour');
  await tap('preset-film');
  const colour = await screen();
  await button(page, 'Cancel').tap();

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/');
  await tap('preview-toggle');
  await pickWith(button(page, 'Add a profile photo'), await photos(0, 1));
  await tap('edit-profile');
  await page.getByTestId('bio-input').fill('Hills, early and late.');
  await tap('profile-save');
  await page.getByTestId('bio-input').waitFor({ state: 'detached' });
  await tap('tab-grid');
  const preview = await screen();

  await saveRow('planning', [grid, colour, post, preview]);
  await saveRow('creating', [create, slicer, seamless, collage]);
});
