import sharp from 'sharp';

import { asFile, flatPicture, pixelsOf } from '../testing/pictures';
import { addFirstProfile, pickWith, tiles } from './support/actions';
import {
  button,
  countRenders,
  exportFirstPost,
  openEditor,
  openTool,
  saveEditor,
} from './support/editors';
import { storedFiles, storedRecords } from './support/storage';
import { expect, test } from './support/test';
import { centreOf, drag, pinch, touchScreen } from './support/touch';

const COLORS = [
  [200, 30, 30],
  [30, 160, 60],
  [30, 60, 200],
  [230, 190, 40],
];
const WHITE = [255, 255, 255];

const flatPhotos = () =>
  Promise.all(COLORS.map(([r, g, b], index) => asFile(`${index}.png`, flatPicture({ r, g, b }))));

/** Shapes over a gradient: no two crops, turns or mirrorings of it look alike. */
const drawnPhoto = (hue, width = 1200, height = 900) =>
  asFile(
    `${hue}.jpg`,
    sharp(
      Buffer.from(`<svg width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none">
        <linearGradient id="g" x2="1" y2="0.4"><stop stop-color="hsl(${hue},80%,25%)"/><stop offset="1" stop-color="hsl(${hue + 90},80%,75%)"/></linearGradient>
        <rect width="100" height="100" fill="url(#g)"/><circle cx="42" cy="30" r="12" fill="#fe8"/>
        <path d="M0 100 55 50 100 100z" fill="#123"/></svg>`),
    ),
  );

async function fillCells(page, files) {
  await pickWith(page.getByTestId('fill-cells'), files);
  await expect(button(page, `Cell ${files.length}`)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function addText(page, text) {
  await openTool(page, 'text');
  await page.getByTestId('add-text').tap();
  await page.getByTestId('text-input').fill(text);
}

const storedDraft = async (page) =>
  (await storedRecords(page))['draft:editors']?.[0]?.draft.parts[0].composition;
const choice = (page, name) => page.getByRole('radio', { name, exact: true });

test('check 5: 2×2 grid post', async ({ page }) => {
  const events = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/events')) events.push(request.postDataJSON().name);
  });
  await addFirstProfile(page);
  await openEditor(page, 'grid-post');
  await page.getByTestId('layout-2h').tap();
  await page.getByTestId('layout-4').tap();
  await fillCells(page, await flatPhotos());
  await openTool(page, 'border');
  await page.getByTestId('corner-radius').fill('0');
  await page.getByTestId('border-color').fill('#123');
  await page.getByTestId('border-width').fill('41');
  await page.getByTestId('editor-save').tap();
  await expect(page.getByText('Border: Enter a whole number from 0 to 40.')).toBeVisible();
  await button(page, 'OK').tap();
  await expect(page.getByTestId('border-width')).toBeFocused();
  await page.getByTestId('border-width').fill('25');
  await page.getByTestId('border-color').fill('FFF');
  await page.getByTestId('border-width').fill(' １０px');
  await saveEditor(page);

  const { width, height, data } = await pixelsOf((await exportFirstPost(page)).slides[0]);
  expect([width, height]).toEqual([1080, 1350]);
  const cellAlong = (at, size) => (at % (size + 10) < 10 ? NaN : Math.floor(at / (size + 10)));
  let wrong = 0;
  for (let at = 0; at < width * height; at++) {
    const cell = COLORS[cellAlong(at % width, 525) + 2 * cellAlong(Math.floor(at / width), 660)];
    // Photos are stored as JPEG; the gutters are exact.
    const isOff = (value, channel) => Math.abs(data[at * 3 + channel] - value) > (cell ? 3 : 0);
    if ((cell ?? WHITE).some(isOff)) wrong++;
  }
  expect(wrong).toBe(0);
  await expect
    .poll(() => events.filter((name) => name !== 'app_open').sort())
    .toEqual(['grid_post_created(4)', 'post_created(gridPost)']);
});

test('check 6: Bold text', async ({ page }) => {
  async function savedInk() {
    await saveEditor(page);
    const { id, slides } = await exportFirstPost(page);
    const { data, width } = await pixelsOf(slides[0]);
    let [amount, left, right] = [0, width, 0];
    for (let at = 0; at < data.length / 3; at++) {
      if (data[at * 3] > 127) continue;
      [amount, left, right] = [amount + 1, Math.min(left, at % width), Math.max(right, at % width)];
    }
    return { id, amount, width: right - left };
  }
  await addFirstProfile(page);
  await openEditor(page, 'frame');
  await pickWith(page.getByTestId('choose-photo'), [await asFile('a.png', flatPicture('#fff'))]);
  await addText(page, ' \u200b');
  await page.getByTestId('editor-save').tap();
  await expect(page.getByRole('dialog').getByText(/Text can’t be empty/)).toBeVisible();
  await button(page, 'OK').tap();
  await page.getByTestId('text-input').fill('Harbour at first light');
  await choice(page, 'Serif').tap();
  await page.getByTestId('text-bold').tap();
  await page.getByTestId('text-size').fill('80');
  // The colour is left to the app, which must not leave it white.
  const bold = await savedInk();

  await page.getByTestId('edit-post').tap();
  await button(page, 'Text on the picture: Harbour at first l…').tap();
  await expect(page.getByTestId('text-bold')).toBeChecked();
  await page.getByTestId('text-bold').tap();
  const regular = await savedInk();

  expect(regular.id).toBe(bold.id);
  expect(bold.amount / regular.amount).toBeGreaterThan(1.3);
  // Faked bold thickens the regular letters where they stand; the bold file's letters are wider.
  expect(bold.width / regular.width).toBeGreaterThan(1.04);
});

test('gestures render nothing per frame, the preview is the saved file, and it saves again unchanged', async ({
  page,
}) => {
  const rendersDuring = await countRenders(page);
  await addFirstProfile(page);
  await openEditor(page, 'grid-post');
  await fillCells(page, await Promise.all([0, 80, 160, 240].map((hue) => drawnPhoto(hue))));
  const cells = async () => (await storedDraft(page)).layers.slice(0, 4).map(({ photo }) => photo);
  const [first, second, third, fourth] = await Promise.all(
    [0, 1, 2, 3].map((cell) => centreOf(page.getByTestId(`cell-${cell}`))),
  );
  const before = await cells();

  const touch = await touchScreen(page);
  /** Fifteen frames of a drag, once it is under way. */
  async function rendersWhileDragging(from, to) {
    await touch.slide(from, { x: (2 * from.x + to.x) / 3, y: (2 * from.y + to.y) / 3 }, 3);
    const renders = await rendersDuring(() => touch.moveTo(to, 15));
    await touch.up();
    return renders;
  }
  expect(await rendersDuring(() => page.getByTestId('cell-0').tap())).toBeGreaterThan(0);
  expect(await rendersWhileDragging(first, { x: first.x + 200, y: first.y })).toBeLessThan(4);
  await expect.poll(async () => (await cells())[0].crop.x).toBe(0);

  await openTool(page, 'border');
  const thumb = await centreOf(page.getByRole('slider', { name: 'Border slider' }));
  expect(await rendersWhileDragging(thumb, { x: thumb.x + 120, y: thumb.y })).toBeLessThan(4);
  await expect(page.getByTestId('border-width')).toHaveValue('40');
  await button(page, 'Undo').tap();
  await expect(page.getByTestId('border-width')).toHaveValue('10');
  await button(page, 'Redo').tap();

  await pinch(page, second, 40, 120);
  await expect.poll(async () => (await cells())[1].crop.zoom).toBeCloseTo(3, 1);
  await expect(
    page.getByText('Cell 2 is a little soft: enlarged past its own pixels.'),
  ).toBeVisible();
  await page.mouse.dblclick(second.x, second.y);
  await expect.poll(async () => (await cells())[1]).toMatchObject(before[1]);
  await page.mouse.wheel(0, -120);
  await expect.poll(async () => (await cells())[1].crop.zoom).toBeGreaterThan(1.1);

  await touch.down(third);
  await expect(page.getByTestId('stage-held')).toBeAttached();
  await touch.moveTo(fourth);
  await touch.up();
  await expect.poll(async () => (await cells()).slice(2, 4)).toEqual([before[3], before[2]]);
  await openTool(page, 'photo');
  for (const name of ['Rotate', 'Flip']) await button(page, name).tap();
  await choice(page, 'Fit').tap();
  await openTool(page, 'border');
  await page.getByTestId('corner-radius').fill('30');
  await page.getByTestId('background-color').fill('#c9785b');

  await addText(page, 'Été 여름');
  const words = await centreOf(page.getByRole('button', { name: /^Text on the picture/ }));
  await pinch(page, words, 40, 80);
  await expect(page.getByTestId('text-size')).toHaveValue('112');
  await drag(page, words, { x: words.x + 3, y: third.y });
  await expect.poll(async () => (await storedDraft(page)).layers[4].y).toBeGreaterThan(950);
  expect((await storedDraft(page)).layers[4].x).toBeCloseTo(540);

  await openTool(page, 'layout');
  await page.getByRole('switch', { name: 'Profile tile guide' }).tap();
  await button(page, 'Undo').tap();
  await button(page, 'Redo').tap();
  const canvas = page.getByTestId('picture-canvas');
  await expect(canvas).toHaveAttribute('aria-busy', 'false');
  const onScreen = await page.getByTestId('picture').screenshot();
  await saveEditor(page);
  const { id, slides } = await exportFirstPost(page);
  const small = async (picture) =>
    (await pixelsOf(await sharp(picture).resize(64, 80, { fit: 'fill' }).toBuffer())).data;
  const [preview, saved] = await Promise.all([onScreen, slides[0]].map(small));
  const gaps = [...preview].map((value, at) => Math.abs(value - saved[at]));
  expect(gaps.reduce((sum, gap) => sum + gap) / gaps.length).toBeLessThan(4);
  expect(Math.max(...gaps)).toBeLessThan(70);

  await page.goto(`/grid-post?post=${id}`);
  await saveEditor(page);
  const again = await exportFirstPost(page);
  expect(again.id).toBe(id);
  expect((await pixelsOf(again.slides[0])).data.equals((await pixelsOf(slides[0])).data)).toBe(
    true,
  );
});

test('a draft outlives a restart, every way out asks, and discarding it frees its photos', async ({
  page,
}) => {
  await addFirstProfile(page);
  await openEditor(page, 'grid-post');
  await fillCells(page, (await flatPhotos()).slice(0, 2));
  await openTool(page, 'border');
  await page.getByTestId('border-width').fill('33');
  await expect.poll(async () => (await storedDraft(page)).gutters?.borderPx).toBe(33);

  await page.goto('/create');
  await page.getByRole('button', { name: /Grid post draft/ }).tap();
  await openTool(page, 'border');
  await expect(page.getByTestId('border-width')).toHaveValue('33');
  await expect(button(page, 'Cell 2')).toBeVisible();

  // Dropping with a mouse also clicks the cell that was just emptied, which must not take over.
  await page.getByTestId('cell-1').hover();
  await page.mouse.down();
  await expect(page.getByTestId('stage-held')).toBeAttached();
  const empty = await centreOf(page.getByTestId('cell-2'));
  await page.mouse.move(empty.x, empty.y, { steps: 4 });
  let pickers = 0;
  page.on('filechooser', () => pickers++);
  await page.mouse.up();
  await expect(button(page, 'Cell 2, empty')).toBeVisible();

  for (const leave of [() => button(page, 'Back').tap(), () => page.goBack()]) {
    await leave();
    await button(page, 'Keep editing').tap();
    await expect(page).toHaveURL(/grid-post/);
  }
  await page.getByTestId('editor-save').tap();
  await expect(page.getByText('Save with 2 empty cells?')).toBeVisible();
  await button(page, 'Cancel').tap();

  await page.goBack();
  await button(page, 'Discard changes').tap();
  await expect(page).toHaveURL(/create/);
  await expect(page.getByRole('button', { name: /Grid post draft/ })).toBeHidden();
  await expect.poll(() => storedFiles(page)).toEqual({});
  expect(pickers).toBe(0);
});

test('several photos take one frame, and its look is a tap away in a grid post', async ({
  page,
}) => {
  await addFirstProfile(page);
  await openEditor(page, 'frame');
  await pickWith(page.getByTestId('choose-photo'), (await flatPhotos()).slice(0, 2));
  await choice(page, 'Dark').tap();
  await page.getByTestId('ratio-1:1').tap();
  await choice(page, 'One carousel').tap();
  await openTool(page, 'looks');
  await button(page, 'Keep this look').tap();
  await page.getByLabel('Name of the look').fill('Night');
  await button(page, 'Save look').tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  // As when the keyboard opens.
  await openTool(page, 'frame');
  await page.getByTestId('background-color').tap();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(page.getByTestId('background-color')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('guide')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 390, height: 844 });

  await saveEditor(page);
  await expect(tiles(page)).toHaveCount(1);
  const { slides } = await exportFirstPost(page, 2);
  for (const [index, slide] of slides.entries()) {
    const { width, height, at } = await pixelsOf(slide);
    expect([width, height, at(540, 79)]).toEqual([1080, 1080, [20, 20, 20]]);
    expect(at(540, 80)).toEqual(COLORS[index].map((value) => expect.closeTo(value, -1)));
  }

  await button(page, 'Back').tap();
  await openEditor(page, 'grid-post');
  await openTool(page, 'looks');
  await button(page, 'Apply Night').tap();
  await openTool(page, 'border');
  await expect(page.getByTestId('border-color')).toHaveValue('#141414');
});
