// Skia shades a curved or slanted edge a little differently when the canvas cuts it, which would
// show at a seam. So such a mark is drawn on sheets of its own, the same for every window.
import type { SkCanvas } from '@shopify/react-native-skia';
import { isEqual } from 'es-toolkit';

import { SLIDE_WIDTH, TALLEST_POST } from '@/constants/instagram';
import { overlapOf, type Rect, rectOf } from '@/lib/canvas/geometry';
import type { Mark, Scene } from '@/lib/canvas/scene';
import { layeringSurface } from '@/lib/device/skiaLayering';
import { buildImage, paintImage } from '@/lib/device/skiaSurface';
import { drawOn } from '@/lib/device/skiaThread';

import { isCurved } from './outline';
import { hasArea, isTurned, isUpright, piecesOf, reachOf, showsIn } from './reach';

/** No sheet is much larger than a slide, however far its mark runs. */
const SHEET_EDGE = SLIDE_WIDTH / TALLEST_POST;

type Draw = (canvas: SkCanvas) => void;

/** A window onto a scene, and the canvas that it is drawn on. */
export interface Page {
  canvas: SkCanvas;
  scene: Scene;
  window: Rect;
}

function hasSoftEdges(mark: Mark) {
  if (mark.kind === 'text' || isTurned(mark) || isCurved(mark)) return true;
  return mark.kind === 'photo' ? !isUpright(mark) : Boolean(mark.blur);
}

function needsSheets(mark: Mark, scene: Scene, window: Rect) {
  const isLoneSlide = scene.width <= SLIDE_WIDTH && isEqual(window, rectOf(scene));
  return !isLoneSlide && hasSoftEdges(mark);
}

/** The caller disposes of the image. */
export function paintPage(scene: Scene, window: Rect, fill: (page: Page) => Promise<void>) {
  const isLayered = scene.marks.some((mark) => needsSheets(mark, scene, window));
  return buildImage(
    window,
    (canvas) => fill({ canvas, scene, window }),
    isLayered ? layeringSurface : undefined,
  );
}

const seenThrough = (area: Rect, draw: Draw) => (canvas: SkCanvas) => {
  canvas.translate(-area.x, -area.y);
  draw(canvas);
};

/** Puts on the page what it shows of a mark. `draw` works in the scene's own pixels. */
export async function placeMark(
  { canvas, scene, window }: Page,
  mark: Mark,
  box: Rect,
  draw: Draw,
) {
  if (!showsIn(window, mark, box)) return;
  if (!needsSheets(mark, scene, window)) return drawOn(canvas, seenThrough(window, draw));

  for (const area of piecesOf(overlapOf(reachOf(mark, box), rectOf(scene)), SHEET_EDGE)) {
    const shared = overlapOf(area, window);
    if (!hasArea(shared) || !showsIn(shared, mark, box)) continue;
    const sheet = await paintImage(area, seenThrough(area, draw), layeringSurface);
    const lay = seenThrough(window, (page) => page.drawImage(sheet, area.x, area.y));
    await drawOn(canvas, lay).finally(() => sheet.dispose());
  }
}
