// Any layer as a turned rectangle, so that one gesture and one set of fields can move them all.
import { clamp } from 'es-toolkit';

import { TEXT_PT, TITLE_PT } from '@/constants/limits';

import type { Composition, Layer, TextLayer } from './composition';
import {
  boundsWhenTurned,
  centreOf,
  contains,
  type Point,
  type Rect,
  rectAround,
  type Size,
  turnedAbout,
} from './geometry';
import { familyOf } from './layouts';
import { placesFreely } from './placement';

/** Of a photo's or a shape's long edge. */
export const LAYER_PX = { min: 20, max: 24_000 };

/** `box` turns clockwise about its middle. */
export interface Pose {
  box: Rect;
  angle?: number;
}

export function covers({ box, angle = 0 }: Pose, point: Point) {
  'worklet';
  return contains(box, turnedAbout(centreOf(box), point, -angle));
}

export const boundsOf = ({ box, angle }: Pose) =>
  rectAround(centreOf(box), boundsWhenTurned(box, angle));

/** A banner is seen at a third of a slide's size, so it takes titles too. */
export const textSizesIn = (composition: Composition) =>
  placesFreely(composition) || familyOf(composition) === 'banner' ? TITLE_PT : TEXT_PT;

const alongLine = (from: Point, distance: number, angle?: number) =>
  turnedAbout(from, { x: from.x + distance, y: from.y }, angle);

/** `block` is the size that the painter measures for the text. */
export function poseOfText(layer: TextLayer, block: Size): Pose {
  const centre = alongLine(layer, (0.5 - layer.anchor) * block.width, layer.angle);
  return { box: rectAround(centre, block), angle: layer.angle };
}

export const ANCHORS = { left: 0, center: 0.5, right: 1 };

/** The same text in the same place, held by the edge that its lines are aligned to. */
export function anchoredByAlignment(layer: TextLayer, block: Size): TextLayer {
  const anchor = ANCHORS[layer.align];
  return {
    ...layer,
    anchor,
    ...alongLine(layer, (anchor - layer.anchor) * block.width, layer.angle),
  };
}

export interface Move {
  centre: Point;
  scale: number;
  angle: number;
}

/** Takes a layer from where it was, `from`, to a new middle, size and angle. */
export function moved<Kind extends Layer>(
  layer: Kind,
  from: Pose,
  { centre, scale, angle }: Move,
): Kind {
  const turned = { ...layer, angle: angle || undefined };
  if (layer.kind === 'text') {
    const sizePt = clamp(Math.round(layer.sizePt * scale), TITLE_PT.min, TITLE_PT.max);
    const reach = ((layer.anchor - 0.5) * from.box.width * sizePt) / layer.sizePt;
    return {
      ...turned,
      sizePt,
      wrap: layer.wrap && layer.wrap * scale,
      ...alongLine(centre, reach, angle),
    };
  }
  const { width, height } = layer.box ?? from.box;
  return { ...turned, box: rectAround(centre, { width: width * scale, height: height * scale }) };
}
