import fc from 'fast-check';
import sharp from 'sharp';

import { aliasingOf, differenceOf, resampled, zonePlate } from '@/testing/painting';
import { patternPicture, pixelsOf } from '@/testing/pictures';

import { tapsFor } from '../lanczos';

async function resampler(picture) {
  const { data, info } = await picture.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return (drawn, region = { x: 0, y: 0, ...drawn }) => {
    const across = tapsFor(info.width, drawn.width, region.x, region.width);
    const down = tapsFor(info.height, drawn.height, region.y, region.height);
    return resampled(cut(data, info.width, spanOf(across, down)), across, down);
  };
}

const spanOf = (across, down) => ({
  x: across.from,
  y: down.from,
  width: across.span,
  height: down.span,
});

function cut(rgba, rowLength, { x, y, width, height }) {
  const piece = new Uint8Array(width * height * 4);
  for (let row = 0; row < height; row++) {
    const start = ((y + row) * rowLength + x) * 4;
    piece.set(rgba.subarray(start, start + width * 4), row * width * 4);
  }
  return piece;
}

test('at any scale, a piece has exactly the pixels of the whole', async () => {
  const draw = await resampler(patternPicture(61, 37));
  const anySpan = fc
    .uniqueArray(fc.integer({ min: 0, max: 150 }), { minLength: 3, maxLength: 3 })
    .map((edges) => edges.sort((a, b) => a - b));
  fc.assert(
    fc.property(anySpan, anySpan, ([x, right, width], [y, bottom, height]) => {
      const region = { x, y, width: right - x, height: bottom - y };
      const whole = cut(draw({ width, height }), width, region);
      expect(differenceOf(draw({ width, height }, region), whole).largest).toBe(0);
    }),
    { seed: 3, numRuns: 60 },
  );
});

test('an unscaled photo is untouched', async () => {
  const draw = await resampler(patternPicture(61, 37));
  const source = await patternPicture(61, 37).ensureAlpha().raw().toBuffer();
  expect(differenceOf(draw({ width: 61, height: 37 }), source).largest).toBe(0);
});

test('pixels that lie blue first come out red first', () => {
  const taps = tapsFor(1, 1, 0, 1);
  expect([...resampled(Uint8Array.of(10, 20, 30, 0), taps, taps, 'bgr')]).toEqual([
    30, 20, 10, 255,
  ]);
});

test('at any size, a plane comes out as a channel of pixels does', async () => {
  const rgba = new Uint8Array(await patternPicture(61, 37).ensureAlpha().raw().toBuffer());
  const greenOf = (pixels) => pixels.filter((_, at) => at % 4 === 1);
  for (let height = 1; height < 40; height++) {
    const taps = [tapsFor(61, 41 - height, 0, 41 - height), tapsFor(37, height, 0, height)];
    expect(resampled(greenOf(rgba), ...taps, 'plane')).toEqual(greenOf(resampled(rgba, ...taps)));
  }
});

test('the hardest edges in one channel never spill into the others, at any scale', async () => {
  const random = fc.sample(fc.boolean(), { seed: 5, numRuns: 24 * 24 });
  const raw = { width: 24, height: 24, channels: 3 };
  const picture = Buffer.from(random.flatMap((isLit) => [90, isLit ? 255 : 0, 160]));
  const draw = await resampler(sharp(picture, { raw }));
  for (let edge = 1; edge < 100; edge++) {
    const others = draw({ width: edge, height: edge }).filter((_, at) => at % 2 === 0);
    expect(new Set(others)).toEqual(new Set([90, 160]));
  }
});

test.each([1 / 4, 1 / 2, 2 / 3])('a zone plate at %f has next to no moiré', async (scale) => {
  const size = { width: 600 * scale, height: 600 * scale };
  const rgba = (await resampler(zonePlate(600, 600)))(size);
  const file = await sharp(rgba, { raw: { ...size, channels: 4 } })
    .png()
    .toBuffer();
  expect(aliasingOf(await pixelsOf(file), scale)).toBeLessThan(8);
});
