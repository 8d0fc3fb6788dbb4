// What the stage draws: the parts, with seams over them, and what a finger holds.
import { partition } from 'es-toolkit';

import { centreOf, ORIGIN, type Rect, rectAround } from '@/lib/canvas/geometry';
import { cellsOf, windowsOf } from '@/lib/canvas/placement';
import { type Mark, type Pass, passOf, type PhotoMark } from '@/lib/canvas/scene';
import { sceneOf } from '@/lib/canvas/sceneOf';

import type { Draggable } from './dragging';
import type { StagedPart } from './stagedParts';

const CROPPED_AWAY_OPACITY = 0.3;
const CARRIED_OPACITY = 0.85;

/** White edged with black, whatever the theme, so that it shows on any photo. `point` is one's size. */
export function seamPass(parts: StagedPart[], point: number): Pass {
  const slides = parts.flatMap(({ composition, x }) =>
    windowsOf(composition).map((slide) => ({ ...slide, x: slide.x + x })),
  );
  const lines = slides.flatMap(({ x, y, width, height }): Rect[] => [
    ...(x > 0 ? [{ x, y, width: 0, height }] : []),
    ...(y > 0 ? [{ x, y, width, height: 0 }] : []),
  ]);
  const drawn = (thickness: number, color: string) =>
    lines.map((line): Mark => {
      const size = { width: line.width || thickness, height: line.height || thickness };
      return { kind: 'fill', rect: rectAround(centreOf(line), size), color };
    });
  return {
    at: ORIGIN,
    marks: [...drawn(2 * point, 'rgba(0, 0, 0, 0.25)'), ...drawn(point, '#ffffff')],
  };
}

/** All of a photo, wherever its box would cut it. */
function uncut({ turn, straighten = 0, ...mark }: PhotoMark): PhotoMark {
  const degrees = (turn?.degrees ?? 0) + straighten;
  return {
    ...mark,
    clip: mark.rect,
    mask: undefined,
    radius: 0,
    turn: { degrees, about: turn?.about ?? centreOf(mark.clip) },
  };
}

function heldPasses(pass: Pass, part: StagedPart, { kind, layerId }: Draggable): Pass[] {
  const { marks, at } = pass;
  const isHeld = (mark: Mark) =>
    mark.layerId === layerId && (kind === 'move' || mark.kind === 'photo');
  const [held, rest] = partition(marks, isHeld);
  const [first] = held;
  if (!first) return [pass];
  const place = marks.indexOf(first);
  const around = (between: Pass[]) => [
    { ...pass, marks: rest.slice(0, place) },
    ...between,
    { ...pass, marks: rest.slice(place) },
  ];
  if (kind === 'carry')
    return [...around([]), { at, marks: [{ ...first, opacity: CARRIED_OPACITY }], follows: true }];
  const cell = cellsOf(part.composition).find(({ layer }) => layer.id === layerId);
  if (kind === 'move' || first.kind !== 'photo' || !cell)
    return around([{ ...pass, marks: held, follows: true }]);
  const { mask, radius, turn } = first;
  return around([
    { at, marks: [{ ...uncut(first), opacity: CROPPED_AWAY_OPACITY }], follows: true },
    { at, marks: [uncut(first)], follows: true, clip: { rect: cell.opening, mask, radius, turn } },
  ]);
}

export const partPasses = (parts: StagedPart[], dragged?: Draggable) =>
  parts.flatMap((part) => {
    const pass = passOf(sceneOf(part.composition), { x: part.x, y: 0 });
    return dragged?.key === part.key ? heldPasses(pass, part, dragged) : pass;
  });
