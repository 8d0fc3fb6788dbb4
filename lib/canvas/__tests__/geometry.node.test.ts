import fc from 'fast-check';

import { anyPhoto, anyRatio, canvasOf, cropped, SEEDED, sized } from '@/testing/compositions';

import { photoPart } from '../composition';
import { panBy, placePhoto, zoomedAbout } from '../crop';
import { areaOf, tileWindow } from '../geometry';
import { cellsOf, sizeOf, slideCountOf } from '../placement';
import { sceneOf, spreadOf } from '../sceneOf';
import { slicedPhotoOf } from '../sharpness';

const GRID_SHAPES = { '2h': [2, 1], '2v': [1, 2], 3: [3, 1], 4: [2, 2], 6: [3, 2], 9: [3, 3] };

const originalOf = ({ width, height }) => ({ sha256: 'b'.repeat(64), width, height });
const sliced = (width, height, columns, crop) =>
  canvasOf(
    'slice',
    [
      cropped(
        sized(2160, Math.round((2160 * height) / width)),
        crop,
        originalOf({ width, height }),
      ),
    ],
    { columns },
  );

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
      const { layout, ratio, borderPx: border, radiusPx } = fields;
      const gutters = { borderPx: border, radiusPx, borderColor: '#ffffff' };
      const grid = canvasOf(layout, fields.cells, { ratio, gutters });
      const [columns, rows] = GRID_SHAPES[layout];
      const size = sizeOf(grid);
      const cells = cellsOf(grid).map(({ box }) => box);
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
      const original = originalOf(photo.media);
      const slice = canvasOf('slice', [{ ...photo, original }], { ratio, columns: sliceCount });
      const { scene, windows } = spreadOf(slice);
      const height = { '1:1': 1080, '4:5': 1350, '3:4': 1440 }[ratio];
      const [mark, ...morePhotos] = scene.marks.filter(({ kind }) => kind === 'photo');

      expect([morePhotos, mark.file]).toEqual([[], original]);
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

test('a pan follows the finger until an edge, and a zoom keeps within its limits', () => {
  const box = { x: 100, y: 50, width: 400, height: 400 };
  const photo = cropped(sized(2000, 1000));
  expect(placePhoto(panBy(photo, box, 30, 30), box)).toMatchObject({ x: -70, y: 50 });
  expect(placePhoto(panBy(photo, box, 9999, 0), box).x).toBe(100);

  const zoomed = placePhoto(zoomedAbout(photo, box, 2, { x: 400, y: 350 }), box);
  expect(zoomed).toEqual({ x: -400, y: -50, width: 1600, height: 800 });
  expect([0.1, 1000].map((growth) => zoomedAbout(photo, box, growth, box).crop.zoom)).toEqual([
    1, 8,
  ]);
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
      const slice = canvasOf('slice', [cropped(media)], { ratio });
      function kept(columns) {
        const [{ photo, box }] = cellsOf({ ...slice, columns });
        return areaOf(box) / areaOf(placePhoto(photo, box));
      }
      const most = Math.max(...Array.from({ length: 19 }, (_, index) => kept(index + 2)));
      expect(kept(undefined)).toBeCloseTo(most, 9);
    }),
    SEEDED,
  );
  expect(slideCountOf(sliced(3240, 1350))).toBe(3);
});

test('the narrow-source rule counts the cropped width, in the original’s pixels', () => {
  const isNarrow = (...source) => slicedPhotoOf(sliced(...source)).isNarrow;
  expect(isNarrow(2160, 675, 4)).toBe(false);
  expect(isNarrow(2159, 675, 4)).toBe(true);
  expect(isNarrow(9000, 600, 4)).toBe(true);
  expect(isNarrow(16_000, 3700, 20)).toBe(false);
  const zoomed = slicedPhotoOf(sliced(3240, 1350, 3, { zoom: 2.5 }));
  expect(zoomed).toMatchObject({ width: 1296, widthNeeded: 1620, isNarrow: true });
  // Fit shows all of a tall photo, across less than one slide: it is the photo that is measured.
  expect(slicedPhotoOf(sliced(3000, 4000, 2, { fit: 'fit' }))).toMatchObject({
    width: 3000,
    isNarrow: false,
  });
});
