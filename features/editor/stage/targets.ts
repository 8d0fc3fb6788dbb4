// Everything on the stage that can be tapped or taken hold of.
import { TOUCH_TARGET } from '@/constants/theme';
import type { Composition, Layer } from '@/lib/canvas/composition';
import { MAX_ZOOM, photoMark, placePhoto } from '@/lib/canvas/crop';
import {
  centreOf,
  longEdgeOf,
  type Rect,
  rectAround,
  rectOf,
  turnedAbout,
} from '@/lib/canvas/geometry';
import { type Cell, cellsOf, placesFreely } from '@/lib/canvas/placement';
import { boundsOf, LAYER_PX, type Pose, poseOfText, textSizesIn } from '@/lib/canvas/pose';
import { TEXT_MARGIN } from '@/lib/canvas/sceneOf';
import { slideGuides } from '@/lib/canvas/snapping';

import type { Editing } from '../editing';
import type { Draggable, Guide, Handle } from './dragging';
import { along, type StagedPart } from './stagedParts';

export interface Target extends Handle {
  part: StagedPart;
  layer: Layer;
  pose: Pose;
  isSelected: boolean;
  /** Set for a layout's cell, as against a layer that the person places. */
  cellIndex?: number;
}

/** A rectangle that turns with its cell, as it lies on the stage. */
const poseIn = (part: StagedPart, { box, angle }: Cell, rect: Rect): Pose => ({
  box: along(rectAround(turnedAbout(centreOf(box), centreOf(rect), angle), rect), part.x),
  angle,
});

function croppable(part: StagedPart, cell: Cell): Draggable | undefined {
  const { photo, opening, layer } = cell;
  if (!photo) return undefined;
  const { zoom } = photo.crop;
  return {
    kind: 'crop',
    key: part.key,
    layerId: layer.id,
    pose: poseIn(part, cell, placePhoto(photo, opening)),
    within: poseIn(part, cell, opening),
    scales: { min: 1 / zoom, max: MAX_ZOOM / zoom },
  };
}

function scalesFor(composition: Composition, layer: Layer, { box }: Pose) {
  const [size, { min, max }] =
    layer.kind === 'text' ? [layer.sizePt, textSizesIn(composition)] : [longEdgeOf(box), LAYER_PX];
  return { min: Math.min(1, min / size), max: Math.max(1, max / size) };
}

/** Back to front. `scale` is points for each pixel of the export. */
export function targetsOf(
  part: StagedPart,
  { selection, blockOf, part: open, cell: current }: Editing,
  scale: number,
  canScroll: boolean,
) {
  const { composition, key } = part;
  const cells = cellsOf(composition);
  const isFree = placesFreely(composition);
  const least = TOUCH_TARGET / scale;

  function target(layer: Layer, pose: Pose): Target {
    const { box } = pose;
    const size = { width: Math.max(box.width, least), height: Math.max(box.height, least) };
    const isSelected = key === selection.key && layer.id === selection.layerId;
    return {
      part,
      layer,
      pose,
      isSelected,
      comesFirst: isSelected,
      area: { ...pose, box: rectAround(centreOf(box), size) },
    };
  }

  const laid = (isFree ? [] : cells).map((cell, cellIndex): Target => {
    const own = target(cell.layer, poseIn(part, cell, cell.box));
    const drag = croppable(part, cell);
    const shown = cell.photo && poseIn(part, cell, photoMark(cell.photo, cell.box).clip);
    const hold: Draggable | undefined =
      drag && shown && cells.length > 1
        ? { ...drag, kind: 'carry', pose: shown, scales: { min: 1, max: 1 } }
        : undefined;
    const isCropping =
      selection.tool === 'photo' && key === open.key && cell.layer === current?.layer;
    // A lone photo answers to the whole picture, frame included.
    const area = cells.length === 1 ? { box: along(rectOf(part), part.x) } : own.pose;
    return {
      ...own,
      area,
      cellIndex,
      drag,
      hold,
      comesFirst: (own.isSelected || isCropping) && canScroll,
    };
  });

  const placed = composition.layers.flatMap((layer) => {
    const cell = isFree ? cells.find((each) => each.layer === layer && each.photo) : undefined;
    const pose =
      layer.kind === 'text'
        ? poseOfText(layer, blockOf(key, layer.id))
        : layer.kind === 'shape'
          ? layer
          : cell;
    return pose
      ? { ...target(layer, { box: along(pose.box, part.x), angle: pose.angle }), cell }
      : [];
  });
  const movable = placed.map(({ cell, ...own }): Target => {
    const { layer, pose } = own;
    if (layer.isLocked) return { ...own, comesFirst: false };
    const within = { box: along(rectOf(part), part.x) };
    const scales = scalesFor(composition, layer, pose);
    const move: Draggable = { kind: 'move', key, layerId: layer.id, pose, within, scales };
    const isCropping = cell && own.isSelected && selection.tool === 'photo';
    return {
      ...own,
      drag: isCropping ? croppable(part, cell) : move,
      hold: isCropping ? undefined : move,
    };
  });
  return [...laid, ...movable];
}

/** One list for all of the targets, since a phone copies it to its UI thread at every render. */
export const guidesOf = (parts: StagedPart[], targets: Target[]): Guide[] => [
  ...parts.flatMap(({ key, x, composition }) =>
    slideGuides(composition, placesFreely(composition) ? 0 : TEXT_MARGIN).map((guide) => ({
      ...along(guide, x),
      key,
    })),
  ),
  ...targets
    .filter(({ cellIndex }) => cellIndex === undefined)
    .map(({ part, layer, pose }) => ({ ...boundsOf(pose), key: part.key, layerId: layer.id })),
];
