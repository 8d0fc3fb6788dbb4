// A window onto a scene as a small file, for a tile whose picture is only being tried.
import type { SkCanvas } from '@shopify/react-native-skia';

import { inWholePixels, type Rect, type Size } from '@/lib/canvas/geometry';
import type { Mark, Scene } from '@/lib/canvas/scene';
import { Skia } from '@/lib/device/skia';
import { layeringSurface } from '@/lib/device/skiaLayering';
import { withImage } from '@/lib/device/skiaObjects';
import { buildImage } from '@/lib/device/skiaSurface';
import { drawOn } from '@/lib/device/skiaThread';
import { encodeImage } from '@/lib/photo/pictureEncoder';

import { adjustedPatch } from './adjustedPatch';
import { paintColor, paintPhoto, paintWords } from './paint';
import { regionShown } from './reach';
import { layOutText } from './text';
import { tilePatch } from './tilePatch';

export interface TileView {
  scene: Scene;
  window: Rect;
}

/** A JPEG. */
export function paintTile({ scene, window: exact }: TileView, size: Size) {
  const window = inWholePixels(exact);
  const zoom = size.width / window.width;

  async function paintMark(canvas: SkCanvas, mark: Mark) {
    const draw = (paint: (on: SkCanvas) => void) =>
      drawOn(canvas, (on) => {
        on.scale(zoom, size.height / window.height);
        on.translate(-window.x, -window.y);
        paint(on);
      });
    if (mark.kind === 'text') {
      const paragraph = await layOutText(mark);
      return draw((on) => paintWords(on, mark, paragraph)).finally(() => paragraph.dispose());
    }
    if (mark.kind !== 'photo') return draw((on) => paintColor(on, mark));
    const region = regionShown(mark, window);
    if (!region) return;
    const patch = await adjustedPatch(await tilePatch(mark, region, zoom), mark);
    await draw((on) => paintPhoto(on, mark, patch, zoom)).finally(() => patch.image.dispose());
  }

  async function paintScene(canvas: SkCanvas) {
    await drawOn(canvas, (on) => on.clear(Skia.Color(scene.background)));
    for (const mark of scene.marks) await paintMark(canvas, mark);
  }

  return withImage(buildImage(size, paintScene, layeringSurface), (image) =>
    encodeImage(image, 'jpg'),
  );
}
