// Uses the app as a person would, and writes the README's pictures of it.
import sharp from 'sharp';

import { asFile } from '../../testing/pictures';
import { addFirstProfile, pickWith, tileOrder, tiles } from '../support/actions';
import { button, openEditor, saveEditor } from '../support/editors';
import { expect, test } from '../support/test';
import { centreOf, touchScreen } from '../support/touch';
import { landscape } from './scenery';
import { chooseFromMenu, menuRow } from '../support/grid';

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

  await addFirstProfile(page, 'demo.feed');
  await pickWith(await menuRow(page, 'add-posted'), await photos(20, 6));
  await button(page, 'Picked order').tap();
  await imported(6);
  await pickWith(page.getByTestId('add-photos'), await photos(0, 5));
  await imported(11);

  await page.getByTestId('tab-create').tap();
  const create = await screen();

  await openEditor(page, 'slicer');
  await pickWith(page.getByTestId('choose-photo'), [
    await asFile('wide.jpg', landscape(0, 4860, 2025)),
  ]);
  await page.getByTestId('slide-count').waitFor();
  const slicer = await screen();
  await saveEditor(page);

  await openEditor(page, 'grid-post');
  await page.getByTestId('layout-4').tap();
  await pickWith(page.getByTestId('fill-cells'), await photos(9, 4));
  await button(page, 'Replace photos').waitFor();
  const collage = await screen();
  await saveEditor(page);

  await openEditor(page, 'frame');
  await pickWith(page.getByTestId('choose-photo'), await photos(16, 1));
  await page.getByText('Instant print').tap();
  const frame = await screen();
  await saveEditor(page);

  await screen();
  const [first, , , fourth] = await tileOrder(page);
  const touch = await touchScreen(page);
  await touch.down(await centreOf(page.getByTestId(`tile-${fourth}`)));
  await page.getByTestId('lifted-tile').waitFor();
  await touch.moveTo({ x: 225, y: 325 });
  const dragging = await screen();
  await touch.up();

  await chooseFromMenu(page, 'try-layout');
  await page.getByRole('radio', { name: 'Checkerboard' }).tap();
  const layout = await screen();
  await button(page, 'Keep').tap();

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await page.getByTestId('preview-toggle').tap();
  const preview = await screen();

  await page.getByTestId(`tile-${first}`).tap();
  await page.getByTestId('caption-ideas').tap();
  await page.getByTestId('keywords-input').fill('mountain, first light');
  await page.getByTestId('generate-ideas').tap();
  const ideas = await screen();

  await saveRow('planning', [dragging, slicer, layout, preview]);
  await saveRow('creating', [create, collage, frame, ideas]);
});
