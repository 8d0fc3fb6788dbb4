// A quick sketch of a tile whose picture isn't saved, from photos that are shrunk before they are coloured.
import type { SkCanvas } from '@shopify/react-native-skia';

import { inWholePixels, type Rect, rectOf, type Size } from '@/lib/canvas/geometry';
import type { Mark, PhotoMark, Scene } from '@/lib/canvas/scene';
import { Skia } from '@/lib/device/skia';
import { layeringSurface } from '@/lib/device/skiaLayering';
import { withImage } from '@/lib/device/skiaObjects';
import { buildImage } from '@/lib/device/skiaSurface';
import { drawOn } from '@/lib/device/skiaThread';
import { SKETCH_SIZE } from '@/lib/photo/codec';
import { addressOf } from '@/lib/photo/pictureEncoder';

import { adjustedPatch } from './adjustedPatch';
import { isCurved } from './outline';
import { paintColor, paintPhoto, paintWords } from './paint';
import { isUpright, regionShown } from './reach';
import { layOutText } from './text';
import { scaled, thumbnailPatch, tilePatch } from './tilePatch';

export interface TileView {
  scene: Scene;
  window: Rect;
}

/** Skia copies whole, unscaled pixels hundreds of times faster than it filters any others. */
function inTilePixels(mark: PhotoMark, window: Rect, size: Size): PhotoMark {
  const place = (rect: Rect) =>
    scaled({ ...rect, x: rect.x - window.x, y: rect.y - window.y }, window, size);
  const { rect, clip, radius, turn } = mark;
  return {
    ...mark,
    rect: inWholePixels(place(rect)),
    clip: inWholePixels(place(clip)),
    radius: radius && (radius * size.width) / window.width,
    turn: turn && { ...turn, about: place({ ...clip, ...turn.about }) },
  };
}

async function paintSmallPhoto(canvas: SkCanvas, mark: PhotoMark, size: Size) {
  const region = regionShown(mark, rectOf(size));
  if (!region) return;
  const patch = await adjustedPatch(await tilePatch(mark, region), mark);
  await drawOn(canvas, (on) => paintPhoto(on, mark, patch, 1)).finally(() => patch.image.dispose());
}

/** A tile that is nothing but its photo's thumbnail, as most are, needs no drawing. */
async function asThumbnail({ scene: { marks }, window }: TileView, size: Size) {
  const [only] = marks;
  if (marks.length !== 1 || only?.kind !== 'photo') return null;
  const mark = inTilePixels(only, window, size);
  const { flipped, quarterTurns, opacity = 1 } = mark;
  const isPlain = isUpright(mark) && !isCurved(mark) && !flipped && !quarterTurns && opacity === 1;
  const region = regionShown(mark, rectOf(size));
  const fills =
    size.width === SKETCH_SIZE.width &&
    region?.width === size.width &&
    region.height === size.height;
  const patch = isPlain && fills && (await thumbnailPatch(mark, region));
  return patch ? (await adjustedPatch(patch, mark)).image : null;
}

/** Resolves to an address that an image view can show. */
export function paintTile({ scene, window }: TileView, size: Size) {
  async function paintMark(canvas: SkCanvas, mark: Mark) {
    if (mark.kind === 'photo')
      return paintSmallPhoto(canvas, inTilePixels(mark, window, size), size);
    const draw = (paint: (on: SkCanvas) => void) =>
      drawOn(canvas, (on) => {
        on.scale(size.width / window.width, size.height / window.height);
        on.translate(-window.x, -window.y);
        paint(on);
      });
    if (mark.kind !== 'text') return draw((on) => paintColor(on, mark));
    const paragraph = await layOutText(mark);
    await draw((on) => paintWords(on, mark, paragraph)).finally(() => paragraph.dispose());
  }

  async function paintScene(canvas: SkCanvas) {
    await drawOn(canvas, (on) => on.clear(Skia.Color(scene.background)));
    for (const mark of scene.marks) await paintMark(canvas, mark);
  }

  const painting = asThumbnail({ scene, window }, size).then(
    (thumbnail) => thumbnail ?? buildImage(size, paintScene, layeringSurface),
  );
  return withImage(painting, (tile) => addressOf(tile, 'jpg'));
}
