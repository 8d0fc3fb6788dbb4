// What letting go does to the draft.
import type { Composition } from '@/lib/canvas/composition';
import { zoomedAbout } from '@/lib/canvas/crop';
import { inCell } from '@/lib/canvas/edits';
import { centreOf, contains, type Point, turnedAbout } from '@/lib/canvas/geometry';
import { inLayer, withPhotosSwapped } from '@/lib/canvas/layers';
import { cellsOf } from '@/lib/canvas/placement';
import { type Move, moved } from '@/lib/canvas/pose';
import { type Draft, inPart } from '@/lib/plan/draft';

import { dividedAt } from './dividers';
import { type Draggable, isAtStart } from './dragging';
import { along, type StagedPart, stagedPartsOf } from './stagedParts';

/** The cell that a carried photo is let go over. */
export const cellAt = (part: StagedPart, finger: Point) =>
  cellsOf(part.composition).find(({ box }) => contains(box, along(finger, -part.x)));

function afterDrop(part: StagedPart, dragged: Draggable, move: Move, finger: Point): Composition {
  const { composition } = part;
  const { kind, layerId, index = 0, pose, within } = dragged;
  if (kind === 'divide') return dividedAt(part, index, move.centre);
  if (kind === 'carry')
    return withPhotosSwapped(composition, layerId, cellAt(part, finger)?.layer.id ?? layerId);
  const layer = composition.layers.find(({ id }) => id === layerId);
  const cell = cellsOf(composition).find((each) => each.layer === layer);
  if (kind === 'crop' && cell) {
    const [from, to] = [centreOf(within.box), centreOf(cell.opening)];
    const { x, y } = turnedAbout(from, move.centre, -move.angle);
    const centre = { x: to.x + x - from.x, y: to.y + y - from.y };
    return inCell(cell, (photo) => zoomedAbout(photo, cell.opening, move.scale, centre))(
      composition,
    );
  }
  const there = { ...move, centre: along(move.centre, -part.x) };
  return layer && kind === 'move'
    ? inLayer(layer, (own) => moved(own, pose, there))(composition)
    : composition;
}

/** Undo may have taken away what was held. */
export const dropped = (dragged: Draggable, move: Move, finger: Point) => (draft: Draft) => {
  const part = stagedPartsOf(draft).find(({ key }) => key === dragged.key);
  if (!part || isAtStart(dragged, move)) return draft;
  return inPart(part.key, () => afterDrop(part, dragged, move, finger))(draft);
};
