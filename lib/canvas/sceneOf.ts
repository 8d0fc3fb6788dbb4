// What a composition looks like: the one scene that the preview and the export both draw.
import { range } from 'es-toolkit';

import type { Composition, Layer, Photo, ShapeLayer, TextLayer } from './composition';
import { photoMark, refitted } from './crop';
import { centreOf, longEdgeOf, type Point, rectOf, type Size } from './geometry';
import { layoutOf } from './layouts';
import {
  type Cell,
  cellsOf,
  framedArea,
  placesFreely,
  sizeOf,
  slideCountOf,
  windowsOf,
} from './placement';
import type { Mark, Outline, PhotoMark, Scene, Spread, TextMark } from './scene';

/** Text wraps at the canvas's width less this much on each side. */
export const TEXT_MARGIN = 54;
const SHADOW = { blur: 16, drop: 12, darkest: 0.6 };

/** Lets the export draw a photo from another file than its small copy. */
type Refine = (mark: PhotoMark, photo: Photo) => PhotoMark;

const poseOf = ({ id, angle, opacity }: Layer, about: Point) => ({
  layerId: id,
  turn: angle ? { degrees: angle, about } : undefined,
  opacity,
});

export function textMark(layer: TextLayer, canvas: Size): TextMark {
  const { text, font, bold, sizePt, color, align, x, y } = layer;
  return {
    ...{ kind: 'text', text, font, bold, sizePt, color, align },
    ...poseOf(layer, { x, y }),
    maxWidth: layer.wrap ?? canvas.width - 2 * TEXT_MARGIN,
    at: { x, y },
    anchor: { x: layer.anchor, y: 0.5 },
  };
}

function shapeMarks(layer: ShapeLayer): Mark[] {
  const { box, color, radius, shape, dash } = layer;
  const mask = shape === 'ellipse' ? shape : undefined;
  const look = { color, radius, mask, ...poseOf(layer, centreOf(box)) };
  const pieces = dash
    ? range(0, box.width, 2 * dash).map((x) => ({ ...box, x: box.x + x, width: dash }))
    : [box];
  return pieces.map((rect) => ({ kind: 'fill', rect, ...look }));
}

/** A freely placed photo, with its shadow and its border. */
function dressedMarks({ layer, box, opening, photo }: Cell, refine: Refine): Mark[] {
  if (!photo) return [];
  const { border, shadow, radius = 0, opacity = 1 } = layer;
  const outline: Outline = { radius, mask: layer.mask === 'circle' ? 'ellipse' : layer.mask };
  const look = { ...outline, ...poseOf(layer, centreOf(box)) };
  const mark = refine(photoMark(photo, opening), photo);
  const edge = border ? box : mark.clip;
  const marks: Mark[] = [];
  if (shadow) {
    const rect = { ...edge, y: edge.y + SHADOW.drop };
    const strength = { opacity: opacity * shadow * SHADOW.darkest, blur: SHADOW.blur };
    marks.push({ ...look, ...strength, kind: 'fill', rect, color: '#000000' });
  }
  if (border) {
    // A whole sheet behind a translucent photo would show through it.
    const stroke = opacity < 1 && !border.foot ? border.width : undefined;
    marks.push({ ...look, kind: 'fill', rect: box, color: border.color, stroke });
  }
  return [...marks, { ...mark, ...look, radius: Math.max(0, radius - (border?.width ?? 0)) }];
}

function backgroundMarks(composition: Composition, cells: Cell[], refine: Refine): Mark[] {
  const { color, gradient, photo, isBlurred } = composition.background;
  const rect = rectOf(sizeOf(composition));
  const first = cells.find((cell) => cell.photo)?.photo;
  const blurred = isBlurred && (photo ?? (first && refitted(first, 'fill')));
  if (blurred) return [{ ...photoMark(blurred, rect), isBlurred }];
  if (photo) return [refine(photoMark(photo, rect), photo)];
  return gradient ? [{ kind: 'fill', rect, color, gradient }] : [];
}

function laidMarks(composition: Composition, cells: Cell[], refine: Refine): Mark[] {
  const filled = cells.map(({ layer, box, photo }) => ({
    box,
    photo: photo ? [{ ...refine(photoMark(photo, box), photo), layerId: layer.id }] : [],
  }));
  const radius = composition.frame?.radiusPx;
  return (
    layoutOf(composition).marks?.(composition, framedArea(composition), filled) ??
    filled.flatMap(({ photo }) => photo).map((mark) => ({ ...mark, radius }))
  );
}

export function sceneOf(composition: Composition, refine: Refine = (mark) => mark): Scene {
  const size = sizeOf(composition);
  const cells = cellsOf(composition);
  const [laid, free] = placesFreely(composition) ? [[], cells] : [cells, []];
  function marksOf(layer: Layer) {
    if (layer.kind === 'text') return textMark(layer, size);
    if (layer.kind === 'shape') return shapeMarks(layer);
    return free.flatMap((cell) => (cell.layer === layer ? dressedMarks(cell, refine) : []));
  }
  const marks = [
    ...backgroundMarks(composition, cells, refine),
    ...laidMarks(composition, laid, refine),
    ...composition.layers.flatMap(marksOf),
  ];
  return { ...size, background: composition.background.color, marks };
}

/**
 * What Save paints. A photo is cut from its original if it is sliced, or if its copy has no pixels
 * to spare. Originals in `absent`, by hash, are done without.
 */
export function spreadOf(composition: Composition, absent: readonly string[] = []): Spread {
  const isSliced = !placesFreely(composition) && slideCountOf(composition) > 1;
  const scene = sceneOf(composition, (mark, { media, original }) => {
    const isNeeded = isSliced || longEdgeOf(mark.rect) >= longEdgeOf(media);
    return isNeeded && original && !absent.includes(original.sha256)
      ? { ...mark, file: original }
      : mark;
  });
  return { scene, windows: windowsOf(composition) };
}

/** The originals that Save would read. */
export const originalsNeededBy = (composition: Composition) =>
  spreadOf(composition).scene.marks.flatMap((mark) =>
    mark.kind === 'photo' && !('format' in mark.file) ? mark.file : [],
  );
