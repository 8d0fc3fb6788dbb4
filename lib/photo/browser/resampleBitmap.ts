// The browser's own scaling is bilinear, which softens detail and turns fine patterns into moiré.
import type { Point, Rect, Size } from '@/lib/canvas/geometry';

import { resample, spanFor, tapsFor } from '../lanczos';
import { rowsOf } from '../lanes';
import { opaqueCanvas } from './opaqueCanvas';
import { pixelReader } from './pixelReader';

/** A photo is read in squares of about this many pixels a side, which stay in the CPU's cache. */
const TILE_EDGE = 512;

/** Halving is quick, and harmless while it leaves twice the pixels that are needed. */
export async function halveTowards(bitmap: ImageBitmap, drawn: Size, letGo = () => bitmap.close()) {
  const halvings = Math.floor(Math.log2(bitmap.width / drawn.width / 2));
  if (halvings < 1) return bitmap;
  return createImageBitmap(bitmap, {
    resizeWidth: Math.max(1, bitmap.width >> halvings),
    resizeHeight: Math.max(1, bitmap.height >> halvings),
    resizeQuality: 'high',
  }).finally(letGo);
}

/** Splits `count` drawn pixels from `offset` into runs that each read one tile's edge. */
export function runsOf(sourceLength: number, drawnLength: number, offset: number, count: number) {
  const most = Math.ceil(TILE_EDGE * Math.min(1, drawnLength / sourceLength));
  return Array.from({ length: Math.ceil(count / most) }, (_, index) => {
    const start = index * most;
    const length = Math.min(most, count - start);
    return { start, ...tapsFor(sourceLength, drawnLength, offset + start, length) };
  });
}

function drawOnWhite(
  on: OffscreenCanvasRenderingContext2D,
  bitmap: ImageBitmap,
  x: number,
  y: number,
) {
  on.fillStyle = 'white';
  on.fillRect(0, 0, on.canvas.width, on.canvas.height);
  on.drawImage(bitmap, x, y);
}

/** Some of a photo's pixels: `bitmap` starts `at` a point of a photo whose size is `whole`. */
export interface Cutting {
  bitmap: ImageBitmap;
  at: Point;
  whole: Size;
}

export const uncut = (bitmap: ImageBitmap): Cutting => ({
  bitmap,
  at: { x: 0, y: 0 },
  whole: bitmap,
});

/** Just the pixels that a region needs, to send to another worker. */
export function cuttingFor(photo: ImageBitmap, drawn: Size, region: Rect): Cutting {
  const whole = { width: photo.width, height: photo.height };
  const across = spanFor(whole.width, drawn.width, region.x, region.width);
  const down = spanFor(whole.height, drawn.height, region.y, region.height);
  // Chrome's createImageBitmap crops the wrong part of a photo that is stored on its side.
  const context = opaqueCanvas({ width: across.span, height: down.span });
  drawOnWhite(context, photo, -across.from, -down.from);
  const bitmap = context.canvas.transferToImageBitmap();
  return { bitmap, at: { x: across.from, y: down.from }, whole };
}

/** A region of the photo, as drawn on white at a size. */
export async function resampleRegion({ bitmap, at, whole }: Cutting, drawn: Size, region: Rect) {
  const columns = runsOf(whole.width, drawn.width, region.x, region.width);
  const rows = runsOf(whole.height, drawn.height, region.y, region.height);
  const longest = (runs: typeof rows) => Math.max(...runs.map(({ span }) => span));
  const tile = opaqueCanvas({ width: longest(columns), height: longest(rows) });
  const read = pixelReader(tile);

  const result = new ImageData(region.width, region.height);
  for (const down of rows) {
    for (const across of columns) {
      drawOnWhite(tile, bitmap, at.x - across.from, at.y - down.from);
      const source = await read({ width: across.span, height: down.span });
      const start = down.start * region.width + across.start;
      resample(source, across, down, rowsOf(result.data.buffer, region.width, 'rgb', start));
    }
  }
  return result;
}
