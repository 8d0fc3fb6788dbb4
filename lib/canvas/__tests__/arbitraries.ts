import fc from 'fast-check';

export const SEEDED = { seed: 1080, numRuns: 300 };

export const anyRatio = fc.constantFrom('1:1', '4:5', '3:4');
const anyShare = fc.oneof(fc.constantFrom(0, 0.5, 1), fc.double({ min: 0, max: 1, noNaN: true }));
const anyLength = fc.oneof(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 300, max: 30_000 }));

export const anyPhoto = fc.record({
  media: fc.record({
    sha256: fc.constant('a'.repeat(64)),
    format: fc.constant('jpg'),
    width: anyLength,
    height: anyLength,
  }),
  cropX: anyShare,
  cropY: anyShare,
  cropScale: fc.oneof(fc.constant(1), fc.double({ min: 1, max: 8, noNaN: true })),
  fit: fc.constant('fill'),
  quarterTurns: fc.integer({ min: 0, max: 3 }),
  flipped: fc.boolean(),
});

export const gridOf = (layout, cells, style = {}) => ({
  layout,
  ratio: '4:5',
  cells,
  borderPx: 10,
  borderColor: '#ffffff',
  radiusPx: 0,
  bgColor: '#000000',
  textLayers: [],
  ...style,
});
