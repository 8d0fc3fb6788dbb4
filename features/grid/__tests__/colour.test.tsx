import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { photoPart } from '@/lib/canvas/composition';
import { files } from '@/lib/device/files';
import { saveMedia } from '@/lib/media/mediaFiles';
import { cutIntoTiles } from '@/lib/plan/bannerEdits';
import { deletePosts, updatePost } from '@/lib/plan/postEdits';
import { leadPhotoOf } from '@/lib/plan/recolouring';
import { painter } from '@/lib/render/painter';
import { commitWithoutUndo, currentPlan, usePlanStore } from '@/lib/storage/planStore';
import { undo } from '@/lib/storage/undo';
import { launchApp } from '@/testing/app';
import { canvasOf, cropped, sized } from '@/testing/compositions';
import { sceneryOf } from '@/testing/painting';
import { postRecord, profileRecord, storedPlan } from '@/testing/plans';

import { choose, press, select, tile } from './gridSteps';

const tap = (id) => act(async () => fireEvent.press(screen.getByTestId(id)));
const post = (id) => currentPlan().post.get(id);
const adjustOf = (id) => leadPhotoOf(post(id)).adjust;
const steps = () => usePlanStore.getState().past.length;

async function photo(gains = [1, 1, 1], width = 300) {
  const scenery = sceneryOf(['#8fb4dd', '#b9b6b0', '#8c4a38', '#3b5a30'], width, 400);
  const bytes = await scenery.linear(gains, [0, 0, 0]).jpeg().toBuffer();
  return saveMedia(new Uint8Array(bytes), { format: 'jpg', width, height: 400 });
}

const launch = (partsById, others = []) =>
  launchApp([
    ...storedPlan(
      [profileRecord('demo')],
      Object.entries(partsById).map(([id, part]) => postRecord(id, 'demo', { parts: [part] })),
    ),
    ...others,
  ]);

/** Painting is tested where it is written. Here each slide is a few bytes that name what it shows. */
let duringPainting;
beforeEach(() => {
  duringPainting = undefined;
  jest.spyOn(painter, 'paintTile').mockReturnValue(new Promise(() => undefined));
  jest.spyOn(painter, 'paintSpread').mockImplementation(async ({ scene, windows }, _, to) => {
    await duringPainting?.();
    for (const window of windows) {
      await to.take(new Uint8Array(Buffer.from(JSON.stringify([scene, window]))), window);
    }
  });
});
afterEach(() => jest.restoreAllMocks());

async function keep() {
  await waitFor(() => expect(screen.getByTestId('adjust-keep')).toBeEnabled());
  await tap('adjust-keep');
  await waitFor(() => expect(screen.queryByTestId('job-cancel')).not.toBeOnTheScreen());
}

async function tryOn(ids, ...taps) {
  await select(ids);
  await choose('Adjust colour');
  for (const id of taps) await tap(id);
}

test('a preset changes nothing until Keep, which is one step, and Reset gives the files back', async () => {
  const [a, b] = [photoPart(await photo()), photoPart(await photo([1, 0.9, 1]))];
  await launch({ a, b, c: a });
  await tryOn('ab', 'preset-honey');
  await waitFor(() => expect(screen.getByTestId('adjust-keep')).toBeEnabled());
  expect(post('a').parts).toEqual([a]);

  await keep();
  const honey = { preset: { name: 'honey', strength: 100 } };
  expect(['a', 'b', 'c'].map(adjustOf)).toEqual([honey, honey, undefined]);
  expect(post('a').parts[0].slides[0]).toMatchObject({ format: 'png', width: 1080 });
  expect(steps()).toBe(1);

  await tryOn('c', 'colour-copy', 'tile-a');
  await keep();
  expect(post('c').parts).toEqual(post('a').parts);

  await tryOn('a', 'colour-reset');
  await keep();
  expect(post('a').parts).toEqual([a]);
  await act(async () => [undo(), undo(), undo()]);
  expect(['a', 'b', 'c'].map((id) => post(id).parts)).toEqual([[a], [b], [a]]);
});

test('Match gives each tile its own sliders, and leaves the model as it is', async () => {
  const [a, b, c] = await Promise.all([photo(), photo([1.1, 1, 0.88]), photo([0.75, 0.75, 0.75])]);
  await launch({ a: photoPart(a), b: photoPart(b), c: photoPart(c) });
  await select('abc');
  await tap('grid-menu');
  await tap('match-colour');
  await act(async () => fireEvent.press(tile('a')));
  await keep();
  expect(post('a').parts).toEqual([photoPart(a)]);
  expect(adjustOf('b').warmth).toBeLessThan(-30);
  expect(adjustOf('c').exposure).toBeGreaterThan(35);
});

test('a look gives its frame and its colour', async () => {
  const frame = { paddingPx: 80, footPx: 0, radiusPx: 0, fit: 'fit' };
  const style = {
    ratio: '1:1',
    background: { color: '#000000' },
    frame,
    texts: [],
    adjust: { fade: 30 },
  };
  const look = { id: 'l', profileId: 'demo', name: 'Night', style, createdAt: 1, updatedAt: 1 };
  await launch({ a: photoPart(await photo()) }, [['look:l', JSON.stringify(look)]]);
  await tryOn('a', 'colour-looks');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Night' })));
  await keep();
  expect(post('a').parts[0]).toMatchObject({ composition: { frame }, slides: [{ height: 1080 }] });
  expect(adjustOf('a')).toEqual({ fade: 30 });
});

test('slices that were split change together, from one canvas', async () => {
  const composition = canvasOf('slice', [cropped(await photo(undefined, 900))], { columns: 2 });
  const [a, b] = cutIntoTiles({ composition, slides: [sized(1, 1), sized(2, 2)] }, 'wide');
  await launch({ a, b });
  await tryOn('b', 'preset-ink');
  await keep();
  const [first, second] = ['a', 'b'].map((id) => post(id).parts[0]);
  expect(painter.paintSpread).toHaveBeenCalledTimes(1);
  expect([first.cutFrom.index, second.cutFrom.index]).toEqual([0, 1]);
  expect(first.cutFrom.composition).toEqual(second.cutFrom.composition);
  expect(adjustOf('a').preset.name).toBe('ink');
  expect(first.slides).not.toEqual(a.slides);
});

test('what can’t be drawn again here is skipped, and named', async () => {
  const plain = photoPart(await photo());
  const elsewhere = { sha256: 'e'.repeat(64), width: 9000, height: 4000 };
  const skipped = {
    b: { ...plain, screenshot: {} },
    c: {
      ...plain,
      composition: canvasOf('slice', [cropped(plain.slides[0], {}, elsewhere)], { columns: 2 }),
    },
    d: { ...plain, composition: { layout: 'spiral', ratio: '4:5' } },
    e: photoPart(sized(900, 1200)),
  };
  await launch({ a: plain, ...skipped });
  await tryOn('abcde', 'preset-coast');
  await screen.findByText(
    'Skipped post 2: from a screenshot. Skipped post 3: original not on this phone. ' +
      'Skipped post 4: made by a newer version. Skipped post 5: photo not on this phone.',
  );
  await keep();
  expect(screen.getByText('1 post changed, 4 skipped')).toBeOnTheScreen();
  for (const [id, part] of Object.entries(skipped)) expect(post(id).parts).toEqual([part]);
});

test('a post that is edited or deleted during Keep stays so, and its slides are not left behind', async () => {
  const [a, b, c] = (await Promise.all([1, 0.9, 0.8].map((gain) => photo([gain, 1, 1])))).map(
    photoPart,
  );
  await launch({ a, b, c });
  await tryOn('abc', 'preset-dusk');
  duringPainting = () => {
    duringPainting = undefined;
    return commitWithoutUndo((plan) => [
      ...updatePost(plan, 'a', { caption: 'Words' }),
      ...updatePost(plan, 'b', { parts: [a] }),
      ...deletePosts(['c']),
    ]);
  };
  await keep();
  await screen.findByText('Skipped post 2: edited meanwhile.');
  await press('OK');
  expect([post('a').caption, adjustOf('a').preset.name]).toEqual(['Words', 'dusk']);
  expect([post('b').parts, post('c')]).toEqual([[a], undefined]);
  expect((await files.list('media')).filter((name) => name.endsWith('.png'))).toHaveLength(1);
});

test('cancelling Keep changes nothing, and the trial is still there', async () => {
  const a = photoPart(await photo());
  await launch({ a });
  await tryOn('a', 'preset-moss');
  let carryOn;
  duringPainting = () => new Promise((resolve) => (carryOn = resolve));
  await waitFor(() => expect(screen.getByTestId('adjust-keep')).toBeEnabled());
  await tap('adjust-keep');
  await waitFor(() => expect(carryOn).toBeDefined());
  await tap('job-cancel');
  duringPainting = undefined;
  await act(async () => carryOn());
  expect([post('a').parts, steps()]).toEqual([[a], 0]);

  await keep();
  const [{ sha256 }] = post('a').parts[0].slides;
  expect(await files.list('media')).toContain(`${sha256}.png`);
});
