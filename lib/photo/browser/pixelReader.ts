import { rectOf, type Size } from '@/lib/canvas/geometry';

import { type Rows, rowsOf } from '../lanes';

const FOUR_BYTES_A_PIXEL = /^(RGB|BGR)[AX]$/;

/**
 * Reads an opaque canvas from its top left; each reading may overwrite the last. A VideoFrame copies
 * the pixels as they lie, in a fraction of the time that getImageData takes to reorder them.
 */
export function pixelReader(context: OffscreenCanvasRenderingContext2D) {
  const { canvas } = context;
  const kept = new ArrayBuffer(canvas.width * canvas.height * 4);

  async function copyAsTheyLie(size: Size) {
    const frame = new VideoFrame(canvas, { timestamp: 0 });
    try {
      const format = frame.format ?? '';
      if (!FOUR_BYTES_A_PIXEL.test(format)) return undefined;
      const [plane] = await frame.copyTo(kept, { rect: rectOf(size) });
      return plane && rowsOf(kept, plane.stride / 4, format[0] === 'B' ? 'bgr' : 'rgb');
    } finally {
      frame.close();
    }
  }

  function copyInOrder({ width, height }: Size) {
    const { buffer } = context.getImageData(0, 0, width, height).data;
    return rowsOf(buffer, width, 'rgb');
  }

  // Not every browser has frames, or makes them from a canvas.
  return async (size: Size): Promise<Rows> =>
    (await copyAsTheyLie(size).catch(() => undefined)) ?? copyInOrder(size);
}
