import { asFile, flatPicture, patternPicture } from '../testing/pictures';
import { differenceOf, joined } from '../testing/painting';
import { addFirstProfile, pickWith } from './support/actions';
import { button, countRenders, exportFirstPost, openTool, saveEditor } from './support/editors';
import { expect, test } from './support/test';
import { centreOf, drag, touchScreen } from './support/touch';

async function place(page, fields) {
  for (const [name, value] of Object.entries(fields))
    await page.getByTestId(`layer-${name}`).fill(`${value}`);
}

test('layers cross the seams where they are put, sharp from their originals, and reopen there', async ({
  page,
}) => {
  const rendersDuring = await countRenders(page);
  await addFirstProfile(page);
  await page.getByTestId('tab-create').tap();
  await pickWith(page.getByTestId('create-seamless'), []);
  await page.getByTestId('template-blank').tap();
  await openTool(page, 'slides');
  await page.getByTestId('slide-count').fill('3');

  await openTool(page, 'layers');
  await pickWith(
    page.getByTestId('add-layer-photos'),
    await asFile('wide.png', patternPicture(2400, 600)),
  );
  await place(page, { width: 2400, x: 1620, y: 400 });
  await openTool(page, 'layers');
  await pickWith(
    page.getByTestId('add-layer-photos'),
    await asFile('red.png', flatPicture('#f00', 400, 200)),
  );
  await expect(page.getByTestId('layer-width')).toHaveValue('756');
  await place(page, { width: 400, x: 1300, y: 1000, angle: 90 });

  const red = button(page, 'Photo 2 on the picture');
  await expect(red).toBeInViewport({ ratio: 1 });
  await page.getByTestId('stage-zoom').tap();
  const from = await centreOf(red);
  const seam = (await page.getByTestId('picture').boundingBox()).x + 187;
  const touch = await touchScreen(page);
  await touch.down(from);
  await touch.moveTo({ x: from.x - 10, y: from.y }, 3);
  await expect(page.getByTestId('stage-held')).toBeAttached();
  expect(await rendersDuring(() => touch.moveTo({ x: seam + 3, y: from.y }, 15))).toBeLessThan(2);
  await expect(page.getByTestId('snap-x')).toHaveCSS('opacity', '1');
  await touch.up();
  await expect(page.getByTestId('layer-x')).toHaveValue('1080');

  // The other photo is not selected, so a swipe over it only scrolls.
  const { y } = await centreOf(button(page, 'Photo 1 on the picture'));
  await drag(page, { x: 300, y }, { x: 120, y });
  await expect.poll(async () => (await centreOf(red)).x).toBeLessThan(20);
  await saveEditor(page);

  const strip = await joined((await exportFirstPost(page, 3)).slides);
  const row = (y) => strip.data.subarray((y * 3240 + 420) * 3, (y * 3240 + 2820) * 3);
  const shown = Buffer.concat(Array.from({ length: 600 }, (_, at) => row(100 + at)));
  expect(differenceOf(shown, await patternPicture(2400, 600).raw().toBuffer()).largest).toBe(0);
  const greens = [
    [985, 810],
    [1175, 1190],
    [970, 1000],
    [1080, 790],
  ].map((point) => strip.at(...point)[1]);
  expect(greens).toEqual([0, 0, 255, 255]);

  await page.getByTestId('edit-post').tap();
  await openTool(page, 'layers');
  await button(page, 'Photo 2').tap();
  await openTool(page, 'place');
  await expect(page.getByTestId('layer-angle')).toHaveValue('90');
});
