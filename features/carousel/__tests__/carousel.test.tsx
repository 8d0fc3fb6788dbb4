import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, willPick } from 'expo-image-picker';
import { router } from 'expo-router';
import fc from 'fast-check';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { cropKind } from '@/features/crop/cropKind';
import { requireSlideRoom } from '@/features/editor/pieces';
import { editorOf } from '@/features/post/editors';
import { splitWithUndo } from '@/features/post/postActions';
import { centred, photoPart } from '@/lib/canvas/composition';
import { deletePosts, updatePost } from '@/lib/plan/postEdits';
import { gridOf, slidesOf } from '@/lib/plan/queries';
import { commit, currentPlan } from '@/lib/storage/planStore';
import { undo } from '@/lib/storage/undo';
import { launchApp } from '@/testing/app';
import { asFile, flatPicture } from '@/testing/pictures';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';
import { loadStored, visiblePlan } from '@/testing/storedPlan';

import { boardOf, cornerOf, slotAt } from '../board';
import { addParts, carouselOf, catchUp, compositionOf, cropItem, moveItem } from '../carouselDraft';
import { carouselKind } from '../carouselKind';

const slide = (seed) => mediaOf(seed, { format: 'png', width: 1080, height: 1350 });
const drawn = (seed, composition = {}, slides = [slide(seed)]) => ({
  composition: { ...photoPart(mediaOf(seed)).composition, ratio: '4:5', ...composition },
  slides,
});
const panorama = (sliceCount) =>
  drawn(
    'wide',
    { layout: 'slice', sliceCount, wholePhotoSlide: 'none', original: mediaOf('original') },
    Array.from({ length: sliceCount }, (_, index) => slide(`slice ${index}`)),
  );
const collage = {
  composition: {
    layout: '2h',
    ratio: '4:5',
    cells: [null, ...['x', 'y'].map((seed) => centred(mediaOf(seed)))],
  },
  slides: [slide('collage')],
};
const planOf = (...posts) =>
  storedPlan(
    [profileRecord('demo')],
    posts.map(({ id, ...fields }) => postRecord(id, 'demo', fields)),
  );
const grid = () => gridOf(currentPlan(), 'demo');
// A screen's first opening compiles it, which is slow on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('only what changed is drawn again, and all of it in the one ratio', () => {
  const parts = [drawn('a'), panorama(3), collage];
  const carousel = carouselOf(parts);
  expect(carouselKind.compose(carousel)).toEqual([parts]);
  expect(carouselKind.compose({ ...carousel, ratio: '1:1' })).toEqual([
    parts.map(({ composition }) => ({ ...composition, ratio: '1:1' })),
  ]);

  const [item] = carousel.items;
  const untouched = compositionOf(item, '4:5');
  const moved = { ...untouched, photo: { ...untouched.photo, cropY: 0 } };
  const cropped = cropItem(carousel, item.key, moved);
  expect(carouselKind.compose(cropped)).toEqual([[moved, ...parts.slice(1)]]);
  expect(cropItem(cropped, item.key, untouched)).toEqual(carousel);
});

test.each([
  [3000, 2000, '1:1'],
  [1600, 2000, '4:5'],
  [2000, 3000, '3:4'],
])('a first photo of %i by %i starts the carousel at %s', (width, height, ratio) => {
  const carousel = addParts(carouselOf([]), [photoPart(mediaOf('a', { width, height }))]);
  expect(addParts(carousel, [drawn('b')]).ratio).toBe(ratio);
});

test('a photo that is already in the carousel’s shape is not drawn again', () => {
  const parts = [4000, 3000].map((height) => photoPart(mediaOf('a', { width: 3000, height })));
  expect(carouselKind.compose(carouselOf(parts))).toEqual([
    [parts[0], { ...parts[1].composition, ratio: '3:4' }],
  ]);
});

test('a plain photo gives way to the ratio that a panorama was cut in', () => {
  const landscape = photoPart(mediaOf('a', { width: 3000, height: 2000 }));
  expect(carouselOf([landscape, panorama(2)]).ratio).toBe('4:5');
});

test('a panorama’s slices move as a group, and count towards the limit', () => {
  const carousel = carouselOf([drawn('a'), drawn('b'), panorama(18)]);
  const [parts] = carouselKind.compose(moveItem(carousel, carousel.items[2].key, 1));
  expect(slidesOf({ parts })).toEqual([slide('a'), ...panorama(18).slides, slide('b')]);
  expect(() => carouselKind.compose(addParts(carousel, [drawn('c')]))).toThrow(/up to 20 slides/);
});

test('every cell is a thumb wide, inside the board, and found again by a drop', () => {
  const boards = [fc.integer({ min: 280, max: 430 }), fc.integer({ min: 1, max: 21 })];
  const property = fc.property(...boards, (width, count) => {
    const board = boardOf(width, count);
    expect(board.cell.width).toBeGreaterThanOrEqual(44);
    for (let slot = 0; slot < count; slot++) {
      const { x, y } = cornerOf(board, slot);
      expect(x + board.cell.width).toBeLessThanOrEqual(width);
      expect(slotAt(board, { x: x + 15, y: y - 15 }, count)).toBe(slot);
    }
    expect(slotAt(board, { x: 999, y: 999 }, count)).toBe(count - 1);
  });
  fc.assert(property, { seed: 4, numRuns: 50 });
});

test('each type reopens in its own editor, and changes type with its photos', () => {
  const frame = drawn('f', { layout: 'frame' });
  expect(
    [[drawn('a')], [panorama(2)], [collage], [frame], [frame, frame]].map((parts) =>
      editorOf({ parts }),
    ),
  ).toEqual(['/crop', '/slicer', '/grid-post', '/frame', '/carousel']);

  const photos = ['x', 'y'].map((seed) => photoPart(mediaOf(seed)));
  expect(carouselKind.open({ parts: [collage] }).items.map(({ part }) => part)).toEqual(photos);
  const cells = [{ ...centred(mediaOf('x')), quarterTurns: 1, cropScale: 2 }];
  const sideways = { ...collage, composition: { ...collage.composition, cells } };
  expect(carouselKind.compose(carouselKind.open({ parts: [sideways] }))).toMatchObject([
    [{ photo: { quarterTurns: 1, cropScale: 1 } }],
  ]);
  expect(cropKind.compose(cropKind.open({ parts: [collage] }), [collage])).toEqual([[photos[0]]]);
});

test('combining keeps every caption and note, in the highest place, as one undo step', async () => {
  await launchApp(
    planOf(
      { id: 'top' },
      { id: 'a', parts: [drawn('a')], caption: 'First', scheduledNote: 'Monday' },
      { id: 'between' },
      { id: 'b', parts: [panorama(2)], caption: 'First' },
      { id: 'c', parts: [drawn('c')], caption: 'Last', scheduledNote: 'Noon', status: 'posted' },
    ),
    '/carousel?combine=c,a,gone,b',
  );
  const before = visiblePlan();
  const cell = boardOf(350, 4).cell.width;
  await act(async () =>
    fireGestureHandler(getByGestureTestId('slide-drag-2'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX: -2 * cell, translationY: 0 },
      { state: State.END },
    ]),
  );
  await screen.findByLabelText('Slide 3–4, Sliced panorama');
  press('Move slide later');
  fireEvent.press(screen.getByTestId('editor-save'));
  await screen.findByTestId('add-photos');

  expect(grid().map(({ id }) => id)).toEqual(['top', 'a', 'between']);
  expect(grid()[1]).toMatchObject({
    status: 'planned',
    caption: 'First\n\nLast',
    scheduledNote: 'Monday · Noon',
  });
  expect(slidesOf(grid()[1])).toEqual([slide('a'), slide('c'), ...panorama(2).slides]);
  act(() => void undo());
  expect(visiblePlan()).toEqual(before);
});

test('a Combine draft follows later edits to its posts, and so does Save', async () => {
  const posts = ['a', 'b', 'c'].map((id) => ({ id, parts: [drawn(id)] }));
  await launchApp(planOf(...posts));
  const edit = (id, parts) => act(() => commit('edit', (plan) => updatePost(plan, id, { parts })));
  act(() => router.push('/carousel?combine=a,b,c'));
  fireEvent.press(await screen.findByRole('button', { name: 'Move slide later' }));
  press('Back');
  fireEvent.press(await screen.findByText('Keep draft'));
  await waitFor(() => expect(screen).toHavePathname('/'));

  await edit('a', [drawn('a', {}, [slide('a, cropped')])]);
  await act(() => commit('delete', () => deletePosts(['c'])));
  act(() => router.push('/carousel?combine=a,b,c'));
  expect(await screen.findAllByTestId(/^carousel-slide-/)).toHaveLength(2);
  await edit('b', [drawn('b'), drawn('d')]);
  fireEvent.press(screen.getByTestId('editor-save'));
  await screen.findByText('The slides have changed');
  await act(async () => press('OK'));
  fireEvent.press(screen.getByTestId('editor-save'));
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(grid().map(slidesOf)).toEqual([['b', 'a, cropped', 'd'].map(slide)]);
});

test('a slide that was changed both in the draft and in its post is kept both ways', () => {
  const before = carouselOf([drawn('a'), drawn('b')]);
  const [item] = before.items;
  const mine = cropItem(before, item.key, { ...item.part.composition, bgColor: '#000000' });
  const theirs = drawn('a', { layout: 'frame' }, [slide('framed')]);
  const { items } = catchUp(mine, before, carouselOf([theirs, drawn('b')]));
  expect(items).toMatchObject([mine.items[0], { part: theirs }, mine.items[1]]);
});

test('a new ratio asks for a panorama’s missing original, and declining loses nothing', async () => {
  const parts = [drawn('a'), panorama(2)];
  await launchApp(planOf({ id: 'a', parts }), '/carousel?post=a');
  fireEvent.press(screen.getByTestId('ratio-1:1'));
  fireEvent.press(screen.getByTestId('editor-save'));
  await screen.findByText('Choose the photo again');
  await act(async () => press('Cancel'));
  expect(screen.getByLabelText('Slide 2–3, Sliced panorama')).toBeChecked();
  expect(screen.getByTestId('ratio-1:1')).toBeChecked();

  fireEvent.press(screen.getByTestId('ratio-4:5'));
  fireEvent.press(screen.getByTestId('editor-save'));
  await screen.findByTestId('add-photos');
  expect(slidesOf(grid()[0])).toEqual(slidesOf({ parts }));
});

test('a panorama or a batch of frames can’t take a carousel past 20 slides', async () => {
  await launchApp(planOf({ id: 'a', parts: [drawn('a'), panorama(18)] }), '/carousel?post=a');
  const refused = async (words) => {
    await screen.findByText(words);
    await act(async () => press('OK'));
  };
  press('Add slides');
  press('Sliced panorama');
  await refused(/up to 20 slides. This one has room for 1 slide/);

  press('Frame or text');
  willPick([await asFile('a.jpg', flatPicture('red', 60, 80))]);
  fireEvent.press(await screen.findByTestId('frame-more'));
  await screen.findByLabelText('Photo 2');
  expect(launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(1);
  fireEvent.press(screen.getByTestId('frame-more'));
  await refused(/up to 20 slides. This one has room for 2 slides/);

  const wide = { ...panorama(2).composition, wholePhotoSlide: 'last' };
  expect(() => requireSlideRoom([wide], 3)).not.toThrow();
  expect(() => requireSlideRoom([wide], 2)).toThrow(/up to 20 slides.*Make 1 fewer/);
});

test('a 21st slide is refused with the limit, by adding or by combining', async () => {
  const plan = planOf({ id: 'a', parts: [drawn('a'), panorama(19)] }, { id: 'b' });
  await launchApp(plan, '/carousel?post=a');
  press('Add slides');
  expect(screen.getByText(/holds up to 20 slides/)).toBeOnTheScreen();
  press('OK');
  press('Remove slide');
  press('Add slides');
  expect(screen.getByText('Photos')).toBeOnTheScreen();
  screen.unmount();

  await launchApp(plan, '/carousel?combine=a,b');
  expect(screen.getByText(/up to 20 slides. These posts have 21/)).toBeOnTheScreen();
});

test('splitting leaves the pieces in the carousel’s place, as one undo step', async () => {
  await loadStored(
    planOf(
      { id: 'top' },
      { id: 'a', parts: [drawn('a'), panorama(2), drawn('b')], caption: 'Trip', status: 'posted' },
      { id: 'old', status: 'posted' },
    ),
  );
  const before = visiblePlan();
  const summary = () =>
    grid()
      .map((post) => [post.status, post.caption, slidesOf(post)])
      .slice(1, -1);
  await splitWithUndo(grid()[1]);
  expect(summary()).toEqual([
    ['posted', 'Trip', [slide('a')]],
    ['posted', '', panorama(2).slides],
    ['posted', '', [slide('b')]],
  ]);
  await splitWithUndo(grid()[2]);
  expect(summary().map(([, , slides]) => slides)).toEqual(
    ['a', 'slice 0', 'slice 1', 'b'].map((seed) => [slide(seed)]),
  );
  undo();
  undo();
  expect(visiblePlan()).toEqual(before);
});
