// The line under the picture: the one thing that is most worth knowing about it.
import { range } from 'es-toolkit';

import { countOf } from '@/components/wording';
import { IMPORT_LONG_EDGE, SLICE_COUNT } from '@/constants/limits';
import type { Composition, Layer } from '@/lib/canvas/composition';
import { recentred } from '@/lib/canvas/crop';
import { inCell } from '@/lib/canvas/edits';
import { areaOf, overlapOf, rectOf } from '@/lib/canvas/geometry';
import { textLayersOf } from '@/lib/canvas/layers';
import { familyOf } from '@/lib/canvas/layouts';
import {
  type Cell,
  cellsOf,
  extentOf,
  placesFreely,
  sizeOf,
  waitingLayersOf,
} from '@/lib/canvas/placement';
import { boundsOf, poseOfText } from '@/lib/canvas/pose';
import { cropFacts, isShrunkCopy, slicedPhotoOf } from '@/lib/canvas/sharpness';
import { isBlank } from '@/lib/canvas/text';

import type { Editing } from './editing';
import { slideFaultOf } from './saving/checks';

export interface Note {
  words: string;
  isWarning?: boolean;
  testID?: string;
}

const isWideEnough = (composition: Composition) => !slicedPhotoOf(composition)?.isNarrow;

/** Each remedy is tried before it is offered. */
export function narrowWarning(composition: Composition) {
  const sliced = slicedPhotoOf(composition);
  if (!sliced?.isNarrow) return undefined;
  const { columns, widthNeeded, width, cell, photo } = sliced;
  const isBanner = familyOf(composition) === 'banner';
  const [key, least] = isBanner ? (['rows', 1] as const) : (['columns', SLICE_COUNT.min] as const);
  const fewer = range(least, extentOf(composition)[key]).findLast((count) =>
    isWideEnough({ ...composition, [key]: count }),
  );
  const remedies = [
    isShrunkCopy(photo) &&
      `This is a ${IMPORT_LONG_EDGE} px copy: replace it with the full-size photo.`,
    isWideEnough(inCell(cell, recentred)(composition)) && 'Zoom out.',
    fewer && `Try ${isBanner ? `${fewer * columns} tiles` : `${fewer} slides`}.`,
  ];
  const remedy = remedies.find(Boolean) ?? 'Use a larger photo.';
  return `Too narrow: ${columns} ${isBanner ? 'tiles across' : 'slides'} need ${widthNeeded} px, and this crop has ${width} px. ${remedy}`;
}

/** Of the selected photo, or else of a layout's cells. */
export function softWarning(composition: Composition, selected?: Layer) {
  const cells = cellsOf(composition);
  const isMeant = ({ layer }: Cell) => (selected ? layer === selected : !placesFreely(composition));
  const soft = cells.find(
    (cell) => isMeant(cell) && cell.photo && cropFacts(cell.photo, cell.opening).isSoft,
  );
  if (!soft?.photo) return undefined;
  const subject = familyOf(composition) === 'grid' ? `Cell ${cells.indexOf(soft) + 1} is a` : 'A';
  const cause = isShrunkCopy(soft.photo)
    ? `the app’s ${IMPORT_LONG_EDGE} px copy`
    : 'its own pixels';
  return `${subject} little soft: enlarged past ${cause}.`;
}

function textWarning({ composition, part, blockOf, family }: Editing) {
  const canvas = rectOf(sizeOf(composition));
  const runsOff = textLayersOf(composition).some((layer) => {
    const bounds = boundsOf(poseOfText(layer, blockOf(part.key, layer.id)));
    const shown = areaOf(overlapOf(bounds, canvas));
    return shown > 0 && shown < areaOf(bounds) * 0.99;
  });
  return runsOff && family !== 'free'
    ? 'Some text runs off the picture. Move or shrink it.'
    : undefined;
}

function waitingNote(composition: Composition) {
  const waiting = waitingLayersOf(composition);
  const counts = (['photo', 'text', 'shape'] as const).flatMap((kind) => {
    const { length } = waiting.filter((layer) => layer.kind === kind);
    return length > 0 ? countOf(length, `more ${kind}`) : [];
  });
  const where = placesFreely(composition)
    ? 'off the slides, in Layers'
    : 'kept for a layout with room';
  return counts.length > 0 ? `${counts.join(' and ')} ${where}.` : undefined;
}

const MOVING_HINT = 'Drag it. Its corner scales and turns it.';

function hintFor({ family, cells, cell, layer, selection }: Editing, isScrolling: boolean) {
  if (layer?.isLocked) return 'This layer is locked.';
  if (layer?.kind === 'text' && isBlank(layer.text)) return 'Type on the picture.';
  if (layer?.kind === 'text' && selection.tool === 'text' && !selection.isTyping)
    return 'Tap the text to type. Drag to move it.';
  if (layer && layer.kind !== 'photo') return MOVING_HINT;
  if (family === 'free') {
    if (cells.length === 0 && !layer) return undefined;
    if (cell && selection.tool === 'photo') return 'Drag or pinch the photo inside its box.';
    return layer ? MOVING_HINT : 'Tap a layer to move it.';
  }
  if (family === 'words') return undefined;
  if (cells.every(({ photo }) => !photo))
    return cells.length > 1 ? 'Tap a cell, or fill them all.' : 'Tap + to choose a photo.';
  const how =
    isScrolling && !layer && selection.tool !== 'photo'
      ? 'Tap the photo to move it'
      : 'Drag or pinch the photo';
  if (!cell?.photo || family === 'grid') return 'Drag or pinch a photo. Hold it to swap.';
  const { croppedPercent } = cropFacts(cell.photo, cell.box);
  return `${croppedPercent > 0 ? `${croppedPercent}% cropped` : 'Nothing cropped'} · ${how}`;
}

export function noteFor(editing: Editing, isScrolling: boolean): Note | undefined {
  const { composition, post, selection } = editing;
  if (selection.isSwapping) return { words: 'Tap the photo to swap it with.' };
  const fault = slideFaultOf(post.value);
  if (fault) return { words: fault.words, isWarning: true };
  const narrow = narrowWarning(composition);
  if (narrow) return { words: narrow, isWarning: true, testID: 'narrow-warning' };
  const warning = textWarning(editing);
  if (warning) return { words: warning, isWarning: true };
  const words =
    waitingNote(composition) ??
    softWarning(composition, editing.layer) ??
    hintFor(editing, isScrolling);
  return words ? { words } : undefined;
}
