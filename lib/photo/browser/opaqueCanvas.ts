import type { Media } from '@/lib/canvas/composition';
import type { Size } from '@/lib/canvas/geometry';

/** An sRGB canvas in main memory, with no transparency. */
export function opaqueCanvas({ width, height }: Size) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('There isn’t enough memory to draw this picture.');
  return context;
}

export function canvasOf(pixels: ImageData) {
  const context = opaqueCanvas(pixels);
  context.putImageData(pixels, 0, 0);
  return context.canvas;
}

export const blobOf = (canvas: OffscreenCanvas, format: Media['format'], quality = 100) =>
  canvas.convertToBlob({
    type: format === 'png' ? 'image/png' : 'image/jpeg',
    quality: quality / 100,
  });
