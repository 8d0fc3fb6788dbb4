// The one painter: how each mark of a scene is drawn, for the preview and the export alike.
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { ClipOp, FilterMode, MipmapMode, Skia } from '@/lib/device/skia';

import type { Rect, Size } from '@/lib/canvas/geometry';
import { drawnSize, type Patch } from '@/lib/photo/photoSource';
import type { Mark, PhotoMark } from '@/lib/canvas/scene';

/** Below this scale a cubic filter skips pixels, and above it mipmaps blur needlessly. */
const MIPMAPS_BELOW = 0.7;
const CATMULL_ROM = [0, 0.5] as const;

const skRect = ({ x, y, width, height }: Rect) => Skia.XYWHRect(x, y, width, height);
const rounded = (rect: Rect, radius: number) => Skia.RRectXY(skRect(rect), radius, radius);

function clipTo(canvas: SkCanvas, rect: Rect, radius = 0) {
  if (radius > 0) canvas.clipRRect(rounded(rect, radius), ClipOp.Intersect, true);
  else canvas.clipRect(skRect(rect), ClipOp.Intersect, false);
}

export function paintColor(canvas: SkCanvas, mark: Extract<Mark, { kind: 'fill' | 'corners' }>) {
  const { kind, rect, color, radius = 0 } = mark;
  if (kind === 'corners' && radius === 0) return;
  canvas.save();
  clipTo(canvas, rect, kind === 'fill' ? radius : 0);
  if (kind === 'corners') canvas.clipRRect(rounded(rect, radius), ClipOp.Difference, true);
  canvas.drawColor(Skia.Color(color));
  canvas.restore();
}

/** `isPrepared` says that the image is already about the right size, so a plain filter will do. */
export function paintPhoto(canvas: SkCanvas, mark: PhotoMark, patch: Patch, isPrepared = false) {
  const { rect } = mark;
  const { image, covers } = patch;
  const drawn = drawnSize(mark);
  const scaleX = covers.width / image.width();
  const scaleY = covers.height / image.height();

  canvas.save();
  clipTo(canvas, mark.clip, mark.radius);
  canvas.translate(rect.x + rect.width / 2, rect.y + rect.height / 2);
  if (mark.flipped) canvas.scale(-1, 1);
  canvas.rotate(mark.quarterTurns * 90, 0, 0);
  canvas.translate(covers.x - drawn.width / 2, covers.y - drawn.height / 2);
  canvas.scale(scaleX, scaleY);
  if (isPrepared || (scaleX === 1 && scaleY === 1)) {
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
  } else if (scaleX < MIPMAPS_BELOW) {
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  } else {
    canvas.drawImageCubic(image, 0, 0, ...CATMULL_ROM);
  }
  canvas.restore();
}

/** Draws in main memory, which has no texture limit. The caller disposes of the image. */
export async function paintImage(
  { width, height }: Size,
  draw: (canvas: SkCanvas) => Promise<void> | void,
): Promise<SkImage> {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('There isn’t enough memory to draw this picture.');
  try {
    await draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
