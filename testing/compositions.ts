import fc from 'fast-check';

import { blankComposition, PRESET_NAMES, SLIDER_NAMES, UNCROPPED } from '@/lib/canvas/composition';

import { mediaOf } from './plans';

export const SEEDED = { seed: 1080, numRuns: 300 };

export const sized = (width, height) => mediaOf(`${width}x${height}`, { width, height });

export const cropped = (media, crop = {}, original = undefined) => ({
  media,
  original,
  crop: { ...UNCROPPED, ...crop },
});

export const textAt = (text, fields = {}) => ({
  ...{ id: text, kind: 'text', text, x: 540, y: 540, anchor: 0.5 },
  ...{ font: 'sans', bold: false, sizePt: 60, color: '#000000', align: 'center' },
  ...fields,
});

/** A photo that is null leaves its cell empty. */
export const canvasOf = (layout, photos, { texts = [], ...fields } = {}) => ({
  ...blankComposition(layout),
  layers: [
    ...photos.map((photo, at) => ({ id: `${at}`, kind: 'photo', photo: photo ?? undefined })),
    ...texts,
  ],
  ...fields,
});

export const frameOf = (photo, frame = {}, fields = {}) =>
  canvasOf('single', [photo], {
    ratio: '1:1',
    frame: { paddingPx: 100, footPx: 0, radiusPx: 0, fit: 'fit', ...frame },
    ...fields,
  });

export const anyRatio = fc.constantFrom('1:1', '4:5', '3:4');
export const anyShare = fc.oneof(
  fc.constantFrom(0, 0.5, 1),
  fc.double({ min: 0, max: 1, noNaN: true }),
);
export const anyZoom = fc.oneof(fc.constant(1), fc.double({ min: 1, max: 8, noNaN: true }));
const anyLength = fc.oneof(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 300, max: 30_000 }));
export const anyMedia = fc.tuple(anyLength, anyLength).map((size) => sized(...size));

export const anyPhoto = fc.record({
  media: anyMedia,
  crop: fc.record({
    x: anyShare,
    y: anyShare,
    zoom: anyZoom,
    fit: fc.constant('fill'),
    quarterTurns: fc.integer({ min: 0, max: 3 }),
    flipped: fc.boolean(),
  }),
});

export const anyAdjustments = fc.record(
  {
    ...Object.fromEntries(SLIDER_NAMES.map((name) => [name, fc.integer({ min: -100, max: 100 })])),
    fade: fc.nat(100),
    preset: fc.record({ name: fc.constantFrom(...PRESET_NAMES), strength: fc.nat(100) }),
  },
  { requiredKeys: [] },
);
