import fc from 'fast-check';

import { centred, photoPart } from '../composition';
import { mediaOf } from '@/testing/plans';

import {
  GRID_SHAPES,
  panBy,
  photoBoxes,
  placePhoto,
  sizeOf,
  tileWindow,
  zoomAt,
} from '../geometry';
import { sceneOf, spreadsOf } from '../sceneOf';
import { bestCount, cropFacts, newSlice, ownOriginal, withPanorama, withinRoom } from '../slicing';
import { anyPhoto, anyRatio, gridOf, SEEDED } from './arbitraries';

const sized = (width, height) => mediaOf(`${width}x${height}`, { width, height });
const panorama = (width, height) => ({
  media: sized(2160, Math.round((2160 * height) / width)),
  original: ownOriginal(sized(width, height)),
});
const sliced = (width, height, fields) => ({
  ...newSlice(panorama(width, height), '4:5'),
  ...fields,
});

test('any layout, border and radius: cells stay inside, gutters are exact, no crop shows a gap', () => {
  const anyGrid = fc.record({
    layout: fc.constantFrom(...Object.keys(GRID_SHAPES)),
    ratio: anyRatio,
    borderPx: fc.integer({ min: 0, max: 40 }),
    radiusPx: fc.integer({ min: 0, max: 30 }),
    cells: fc.array(anyPhoto, { minLength: 9, maxLength: 9 }),
  });
  fc.assert(
    fc.property(anyGrid, (fields) => {
      const grid = gridOf(fields.layout, fields.cells, fields);
      const { columns, rows } = GRID_SHAPES[grid.layout];
      const size = sizeOf(grid);
      const cells = photoBoxes(grid);
      const border = grid.borderPx;
      expect(cells).toHaveLength(columns * rows);
      cells.forEach((cell, index) => {
        const right = (index + 1) % columns ? cells[index + 1].x : size.width;
        const below = cells[index + columns]?.y ?? size.height;
        expect([right - cell.x - cell.width, below - cell.y - cell.height]).toEqual([
          border,
          border,
        ]);
        expect(Math.abs(cell.width - (1080 - (columns + 1) * border) / columns)).toBeLessThan(1);
        expect(Math.abs(cell.height - (size.height - (rows + 1) * border) / rows)).toBeLessThan(1);
        expect(Object.values(cell).every(Number.isInteger)).toBe(true);
        if (index % columns === 0) expect(cell.x).toBe(border);
        if (index < columns) expect(cell.y).toBe(border);
      });
      const photos = sceneOf(grid).marks.filter(({ kind }) => kind === 'photo');
      expect(photos.map(({ clip }) => clip)).toEqual(cells);
    }),
    SEEDED,
  );
});

test('any source, count, ratio and crop: the slices tile the crop with no gap and no overlap', () => {
  fc.assert(
    fc.property(anyPhoto, anyRatio, fc.integer({ min: 2, max: 20 }), (photo, ratio, sliceCount) => {
      const original = { ...ownOriginal(photo.media), sha256: 'b'.repeat(64) };
      const slice = { ...newSlice({ media: photo.media, original }, ratio), photo, sliceCount };
      const [{ scene, windows }, ...others] = spreadsOf(slice);
      const height = { '1:1': 1080, '4:5': 1350, '3:4': 1440 }[ratio];
      const [mark, ...morePhotos] = scene.marks.filter(({ kind }) => kind === 'photo');

      expect([others, morePhotos, mark.file]).toEqual([[], [], original]);
      expect(windows).toEqual(
        Array.from({ length: sliceCount }, (_, i) => ({ x: i * 1080, y: 0, width: 1080, height })),
      );
      expect(mark.clip).toEqual({ x: 0, y: 0, width: sliceCount * 1080, height });
      const exact = placePhoto(photo, mark.clip);
      expect(Math.abs(mark.rect.width - exact.width)).toBeLessThanOrEqual(1);
      expect(Math.abs(mark.rect.height - exact.height)).toBeLessThanOrEqual(1);
    }),
    SEEDED,
  );
});

test('a pan follows the finger until an edge, and a zoom keeps the point under it', () => {
  const box = { x: 100, y: 50, width: 400, height: 400 };
  const photo = centred(sized(2000, 1000));
  expect(placePhoto(panBy(photo, box, 30, 30), box)).toMatchObject({ x: -70, y: 50 });
  expect(placePhoto(panBy(photo, box, 9999, 0), box).x).toBe(100);

  const zoomed = placePhoto(zoomAt(photo, box, 2, { x: 200, y: 150 }), box);
  expect(zoomed).toEqual({ x: -400, y: -50, width: 1600, height: 800 });
  expect(zoomAt(photo, box, 0.1, box).cropScale).toBe(1);
  expect(zoomAt(photo, box, 1000, box).cropScale).toBe(8);
});

test('a photo keeps its shape unless Instagram would refuse it, and its tile is the middle 3:4', () => {
  const heightOf = (width, height) => sizeOf(photoPart(sized(width, height)).composition).height;
  expect([heightOf(2160, 1440), heightOf(2160, 300), heightOf(900, 2160)]).toEqual([
    720, 566, 1440,
  ]);
  expect(tileWindow({ width: 1080, height: 1350 })).toMatchObject({ width: 1012.5, height: 1350 });
});

test('no count crops less than the one that the slicer opens on', () => {
  fc.assert(
    fc.property(anyPhoto, anyRatio, ({ media }, ratio) => {
      const slice = newSlice({ media, original: ownOriginal(media) }, ratio);
      const cropped = (sliceCount) => cropFacts({ ...slice, sliceCount }).croppedShare;
      const least = Math.min(...Array.from({ length: 19 }, (_, index) => cropped(index + 2)));
      expect(cropped(slice.sliceCount)).toBeCloseTo(least, 9);
    }),
    SEEDED,
  );
  expect(bestCount({ width: 3240, height: 1350 }, '4:5')).toBe(3);
});

test('the narrow-source rule counts the cropped width, in the original’s pixels', () => {
  const isNarrow = (...source) => cropFacts(sliced(...source)).isNarrow;
  expect(isNarrow(2160, 675, { sliceCount: 4 })).toBe(false);
  expect(isNarrow(2159, 675, { sliceCount: 4 })).toBe(true);
  expect(isNarrow(9000, 600, { sliceCount: 4 })).toBe(true);
  expect(isNarrow(16_000, 3700, { sliceCount: 20 })).toBe(false);
  const zoomed = sliced(3240, 1350);
  zoomed.photo.cropScale = 2.5;
  expect(cropFacts(zoomed)).toMatchObject({ width: 1296, widthNeeded: 1620, isNarrow: true });
});

test('the whole-photo slide counts in the 20, and a photo found again keeps its crop', () => {
  const long = sliced(30_000, 1000, { wholePhotoSlide: 'last' });
  expect([20, 5, 2].map((room) => withinRoom(long, room))).toMatchObject([
    { sliceCount: 19, wholePhotoSlide: 'last' },
    { sliceCount: 4, wholePhotoSlide: 'last' },
    { sliceCount: 2, wholePhotoSlide: 'none' },
  ]);

  const slice = sliced(6000, 1500, { sliceCount: 3, wholePhotoSlide: 'first' });
  slice.photo.cropX = 0.1;
  const kept = { sliceCount: 3, photo: { cropX: 0.1 }, original: { width: 8000 } };
  expect(withPanorama(slice, panorama(8000, 2000))).toMatchObject(kept);
  const fresh = { sliceCount: 19, photo: { cropX: 0.5 }, wholePhotoSlide: 'first' };
  expect(withPanorama(slice, panorama(30_000, 1000))).toMatchObject(fresh);
});
