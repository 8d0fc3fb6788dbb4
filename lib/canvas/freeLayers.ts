// New layers, and layers that are brought back into view.
import type { Layer, Photo, PhotoLayer, ShapeLayer } from './composition';
import { turnedSize } from './crop';
import { centreOf, inWholePixels, type Rect, rectAround, type Size } from './geometry';
import { photoLayer } from './layers';

/** How much of a slide a new photo may take. */
const PHOTO_SHARE = 0.7;
/** A layer lies this far from the one that it was copied from, or added with. */
const STEP = 48;
const STEPS = 5;
const SHAPE_SIZES = {
  rectangle: { width: 540, height: 400 },
  ellipse: { width: 440, height: 440 },
  line: { width: 600, height: 6 },
};

function fittedIn(slide: Rect, { width, height }: Size) {
  const scale = PHOTO_SHARE * Math.min(slide.width / width, slide.height / height);
  return inWholePixels(
    rectAround(centreOf(slide), { width: width * scale, height: height * scale }),
  );
}

/** The same layer, a little down and to the right. */
export function nudged<Kind extends Layer>(layer: Kind, steps = 1): Kind {
  const by = STEP * (steps % STEPS);
  if (layer.kind === 'text') return { ...layer, x: layer.x + by, y: layer.y + by };
  const { box } = layer;
  return { ...layer, box: box && { ...box, x: box.x + by, y: box.y + by } };
}

/** Whole and plain, in the middle of the slide. */
export const freePhoto = (photo: Photo, slide: Rect): PhotoLayer => ({
  ...photoLayer(photo),
  box: fittedIn(slide, turnedSize(photo)),
});

export const newShape = (shape: ShapeLayer['shape'], slide: Rect, color: string): ShapeLayer => ({
  id: 'shape',
  kind: 'shape',
  shape,
  color,
  box: rectAround(centreOf(slide), SHAPE_SIZES[shape]),
});

export function broughtTo<Kind extends Layer>(layer: Kind, slide: Rect): Kind {
  if (layer.kind === 'text') return { ...layer, ...centreOf(slide), anchor: 0.5 };
  if (layer.box) return { ...layer, box: rectAround(centreOf(slide), layer.box) };
  const photo = layer.kind === 'photo' && layer.photo;
  return photo ? { ...layer, box: fittedIn(slide, turnedSize(photo)) } : layer;
}
