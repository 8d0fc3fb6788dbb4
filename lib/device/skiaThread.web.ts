import type { SkCanvas } from '@shopify/react-native-skia';

/** In a browser the whole painter is already in a worker. */
export async function drawOn(canvas: SkCanvas, draw: (canvas: SkCanvas) => void) {
  canvas.save();
  draw(canvas);
  canvas.restore();
}
