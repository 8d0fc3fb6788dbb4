import { act, screen } from '@testing-library/react-native';

import { photoPart } from '@/lib/canvas/composition';
import { photosOf, textLayersOf } from '@/lib/canvas/layers';
import { splitPost } from '@/lib/plan/carouselEdits';
import { deletePosts } from '@/lib/plan/postEdits';
import { slidesOf, typeOf } from '@/lib/plan/queries';
import { commit } from '@/lib/storage/planStore';
import { undo } from '@/lib/storage/undo';
import { launchApp } from '@/testing/app';
import { canvasOf, cropped, frameOf, sized, textAt } from '@/testing/compositions';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';

import {
  choose,
  drafted,
  drafts,
  events,
  keepDraft,
  left,
  open,
  parts,
  pick,
  posts,
  press,
  pressLabel,
  restart,
  save,
  saved,
  tool,
  type,
} from './editorSteps';

const launchWith = (...records) =>
  launchApp(
    storedPlan(
      [profileRecord('demo')],
      records.map(({ id, ...fields }) => postRecord(id, 'demo', fields)),
    ),
  );

const drawn = (composition) => ({
  composition,
  slides: Array.from({ length: composition.columns ?? 1 }, (_, at) =>
    mediaOf(`slide${at}`, { format: 'png', width: 1080, height: 1350 }),
  ),
});
const panorama = (columns, original?) =>
  drawn(
    canvasOf('slice', [cropped(sized(2160, 900), { x: 0.2, fit: 'fill' }, original)], {
      columns,
      rows: 1,
    }),
  );
const ids = () => posts().map(({ id }) => id);

test('Combine asks which status wins, spares a post whose slide was removed, and keeps its draft', async () => {
  await launchWith(
    { id: 'a', caption: 'One' },
    { id: 'b', caption: 'Two' },
    { id: 'c', caption: 'Three', status: 'posted' },
  );
  await open('/frame?post=a');
  await type('padding', '9');
  await keepDraft();

  await open('/carousel?combine=a,b,c');
  await press('carousel-slide-1');
  await pressLabel('Remove slide');
  await press('editor-save');
  await choose('Posted');
  await left();
  expect(posts()).toMatchObject([{ id: 'b' }, { caption: 'One\n\nThree', status: 'posted' }]);
  expect(slidesOf(posts()[1])).toEqual([mediaOf('a'), mediaOf('c')]);
  await restart();
  expect(await drafts()).toMatchObject([{ way: 'frame', postIds: ['a'] }]);
});

test('a Combine draft whose posts are gone is saved as a new post', async () => {
  await launchWith({ id: 'a' }, { id: 'b' });
  await open('/carousel?combine=a,b');
  await press('ratio-1:1');
  await keepDraft();
  await act(() => commit('delete', () => deletePosts(['a', 'b'])));
  await restart();
  await press('tab-create');
  await choose('Multi-photo carousel draft');
  await save();
  expect(posts().map(typeOf)).toEqual(['carousel']);
});

test('combining photos of different shapes says what is cropped, and can show them whole', async () => {
  await launchWith({ id: 'a' }, { id: 'b', media: sized(2000, 1000) });
  await open('/carousel?combine=a,b');
  expect(screen.getByText('Every slide is 3:4, which crops 1 picture.')).toBeVisible();
  await choose('Show whole');
  expect((await drafted()).flatMap(photosOf).map(({ crop }) => crop.fit)).toEqual([
    undefined,
    'fit',
  ]);
});

test('each framed photo has its own text, and a photo added to a posted frame is planned', async () => {
  await launchWith({ id: 'a', status: 'posted', parts: [drawn(frameOf(cropped(mediaOf('a'))))] });
  await open('/frame?post=a');
  await tool('text');
  await press('add-text');
  await type('text-input', 'First');
  await tool('slides');
  await press('carousel-add');
  await pick('add-slide-photos', 'red');
  await choose('Separate posts');
  await press('carousel-slide-0');
  await tool('text');
  await choose('First');
  await choose('Copy to every slide');
  await type('text-input', 'Only here');
  await save();
  const describe = (post) => [
    post.status,
    typeOf(post),
    textLayersOf(post.parts[0].composition)[0].text,
  ];
  expect(posts().map(describe)).toEqual([
    ['planned', 'framed', 'First'],
    ['posted', 'framed', 'Only here'],
  ]);
});

test('a refused Save goes to the slide at fault, and a panorama is never cut down to fit', async () => {
  await launchWith({ id: 'a', parts: [...parts(17), panorama(3)] });
  await open('/carousel?post=a');
  await press('carousel-slide-17');
  await type('slide-count', '6');
  expect(screen.getByText('A post holds up to 20 slides. Remove 3 to save.')).toBeVisible();
  await type('slide-count', '3');
  await tool('text');
  await press('add-text');
  await tool('slides');
  await press('carousel-slide-0');
  await press('editor-save');
  await choose('OK');
  expect(screen.getByTestId('tool-text')).toBeSelected();
  await type('text-input', 'Ridge');
  await save();
  expect(slidesOf(posts()[0])).toHaveLength(20);
  expect(textLayersOf(saved(0)[17])).toMatchObject([{ text: 'Ridge' }]);
});

test('a panorama keeps its original as a single photo, and asks for it when it is cut again', async () => {
  const original = { sha256: 'b'.repeat(64), width: 6000, height: 2500 };
  await launchWith({ id: 'a', parts: [panorama(3, original)] });
  await open('/crop?post=a');
  await press('editor-save');
  await choose('Use the 2160 px copy');
  await left();
  await open('/slicer?post=a');
  await press('editor-save');
  await choose('Cancel');
  expect(saved(0)).toMatchObject([
    { layout: 'single', columns: 3, layers: [{ photo: { original, crop: { x: 0.2 } } }] },
  ]);
});

test('slices that are split and combined again are one picture, with the same files', async () => {
  const before = panorama(3);
  await launchWith({ id: 'a', parts: [before] });
  let count = 0;
  await act(() => commit('split', (plan) => splitPost(plan, 'a', () => `s${count++}`, 5)));
  await open('/carousel?combine=s0,s1,s2');
  await save();
  expect(posts()[0].parts).toEqual([before]);
  expect(events()).toEqual(['post_created(carousel)', 'carousel_sliced(3)']);
});

test('a banner is saved as tiles, and edited as one from any of them, in one undo step', async () => {
  await launchWith({ id: 'a' });
  await open('/banner');
  await pick('choose-photo', 'teal');
  await save();
  const first = ids();
  await open(`/banner?post=${first[2]}`);
  await press('banner-rows-2');
  await save();
  expect(ids().slice(0, 3)).toEqual(first.slice(0, 3));
  expect(posts().map(({ parts: [{ cutFrom }] }) => cutFrom?.index)).toEqual([
    0,
    1,
    2,
    3,
    4,
    5,
    undefined,
  ]);
  expect(slidesOf(posts()[5])).toMatchObject([{ width: 1080, height: 1440 }]);
  act(() => void undo());
  expect(ids()).toEqual(first);
});

test('a post becomes a reel cover and comes back, and an uneven grid reports an even one', async () => {
  await launchWith({ id: 'a', parts: parts(3) });
  await open('/reel-cover?post=a');
  expect(screen.getByText('2 more photos kept for a layout with room.')).toBeVisible();
  await save();
  expect(slidesOf(posts()[0])).toMatchObject([{ width: 1080, height: 1920 }]);
  await open('/carousel?post=a');
  await save();
  expect(saved(0).map(({ ratio }) => ratio)).toEqual(['3:4', '3:4', '3:4']);

  await open('/grid-post');
  await press('layout-2-over-3');
  await pick('fill-cells', 'red');
  await press('editor-save');
  await choose('Save anyway');
  await left();
  expect(events()).toEqual(['post_created(gridPost)', 'grid_post_created(6)']);
});

test('a text post stays one in a carousel, and gets a place for a photo in a frame', async () => {
  await launchWith({ id: 'a', parts: [drawn(canvasOf('words', [], { texts: [textAt('Hi')] }))] });
  await open('/carousel?post=a');
  await save();
  expect(saved(0)).toMatchObject([{ layout: 'words' }]);
  await open('/frame?post=a');
  await pick('cell-0', 'red');
  expect((await drafted())[0].layers).toMatchObject([{ text: 'Hi' }, { photo: {} }]);
});

test('a picture from a newer release is shown, and not edited', async () => {
  const part = photoPart(mediaOf('a'));
  await launchWith({
    id: 'a',
    parts: [{ ...part, composition: { ...part.composition, layout: 'spiral' } }],
  });
  await act(async () => require('expo-router').router.push('/crop?post=a'));
  expect(
    await screen.findByText(/A newer version of Feed Planner made this picture/),
  ).toBeVisible();
  expect(screen.queryByTestId('editor-save')).toBeNull();
});
