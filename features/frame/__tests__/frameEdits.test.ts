import { gridFrom } from '@/features/collage/gridEdits';
import { withLayer, withNewLayer, withoutLayer } from '@/features/editor/text/textLayers';
import { photoPart } from '@/lib/canvas/composition';
import { styleOf, withLook } from '@/lib/plan/look';
import { mediaOf } from '@/testing/plans';

import { batchFrom, isOnEvery, withFrame, withPhotos, withTextShared } from '../frameEdits';
import { PRESETS, withPreset } from '../presets';

const three = withPhotos(
  batchFrom([]),
  ['a', 'b', 'c'].map((seed) => mediaOf(seed)),
);
const edit = (batch, index, change) => withFrame(batch, index, change(batch.frames[index]));
const texts = ({ frames }) =>
  frames.map((frame) => frame.textLayers.map(({ text }) => text).join());
const preset = (name) => PRESETS.find((other) => other.name === name);

test('settings go to every frame, and a crop stays with its photo', () => {
  const framed = edit(three, 1, (frame) => withPreset(frame, preset('Instant print')));
  const panned = edit(framed, 1, (frame) => ({ ...frame, photo: { ...frame.photo, cropY: 0 } }));
  expect(panned.frames.map(({ footPx, photo }) => [footPx, photo.fit, photo.cropY])).toEqual([
    [220, 'fill', 0.5],
    [220, 'fill', 0],
    [220, 'fill', 0.5],
  ]);
});

test('text is on every photo until it is kept to one', () => {
  const retype = (text) => (frame) => withLayer(frame, { ...frame.textLayers[0], text });
  const signed = edit(
    edit(three, 0, (frame) => withNewLayer(frame, 'id')),
    2,
    retype('© Ana'),
  );
  expect(texts(signed)).toEqual(['© Ana', '© Ana', '© Ana']);

  const [layer] = signed.frames[1].textLayers;
  const own = edit(withTextShared(signed, 1, layer, false), 1, retype('Porto'));
  expect(texts(own)).toEqual(['', 'Porto', '']);
  expect(isOnEvery(own, layer)).toBe(false);
  expect(texts(edit(signed, 1, (frame) => withoutLayer(frame, 'id')))).toEqual(['', '', '']);
});

test('a preset keeps plain text readable, and leaves a chosen colour alone', () => {
  const captioned = withNewLayer(withPreset(three.frames[0], preset('Instant print')), 'a');
  const colorsWith = (frame) =>
    ['Dark', 'Thin white', 'Instant print'].map(
      (name) => withPreset(frame, preset(name)).textLayers[0].color,
    );
  expect(colorsWith(captioned)).toEqual(['#ffffff', '#ffffff', '#2b2b2b']);
  const clay = withLayer(captioned, { ...captioned.textLayers[0], color: '#c9785b' });
  expect(colorsWith(clay)).toEqual(Array(3).fill('#c9785b'));
});

test('frames that differ reopen as they were, and a plain photo among them takes the first’s frame', () => {
  const [dark, mat] = ['Dark', 'Gallery mat'].map((name) =>
    withPreset(three.frames[0], preset(name)),
  );
  const parts = [dark, mat].map((composition) => ({ composition, slides: [mediaOf('slide')] }));
  const { frames, isCarousel } = batchFrom([...parts, photoPart(mediaOf('z'))]);
  expect(frames).toEqual([dark, mat, { ...dark, photo: { ...dark.photo, media: mediaOf('z') } }]);
  expect(isCarousel).toBe(true);
});

test('a frame’s look suits a grid post, and restyles text without moving it', () => {
  const source = withNewLayer(withPreset(three.frames[0], preset('Dark')), 'a', {
    font: 'mono',
    bold: true,
  });
  const grid = withNewLayer(gridFrom([]), 'b');
  expect(withLook(grid, styleOf(source))).toMatchObject({
    borderPx: 40,
    borderColor: '#141414',
    radiusPx: 12,
    textLayers: [{ id: 'b', font: 'mono', bold: true, y: grid.textLayers[0].y }],
  });
  expect(withLook(grid, styleOf(three.frames[0])).textLayers).toEqual(grid.textLayers);
});

test('a kept frame comes back whole on another photo', () => {
  const [first, second] = three.frames;
  const kept = styleOf(withPreset(first, preset('Instant print')));
  expect(withLook(second, kept)).toEqual(withPreset(second, preset('Instant print')));
});
