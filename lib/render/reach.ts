// Which pixels a mark can touch, so that nothing is prepared or drawn for a window that it misses.
import { range } from 'es-toolkit';

import { overlapOf, type Point, type Rect } from '@/lib/canvas/geometry';
import type { ColorMark, Mark, PhotoMark } from '@/lib/canvas/scene';
import { regionUnder } from '@/lib/photo/photoSource';

/** A blur fades to nothing within this many sigmas. */
const BLUR_REACH = 3;
/** Pixels around a turned photo's visible part that the filter reads. */
const FILTER_REACH = 3;

export const isTurned = ({ turn }: Mark) => (turn?.degrees ?? 0) % 360 !== 0;
export const isUpright = (mark: PhotoMark) => !isTurned(mark) && !mark.straighten;
export const hasArea = ({ width, height }: Rect) => width > 0 && height > 0;

export const middleOf = ({ x, y, width, height }: Rect): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});

export const grownBy = ({ x, y, width, height }: Rect, margin: number): Rect => ({
  x: x - margin,
  y: y - margin,
  width: width + 2 * margin,
  height: height + 2 * margin,
});

const cornersOf = ({ x, y, width, height }: Rect): Point[] => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];

function turned(points: Point[], turn: Mark['turn'], direction: 1 | -1) {
  if (!turn || turn.degrees % 360 === 0) return points;
  const { degrees, about } = turn;
  const radians = (direction * degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return points.map(({ x, y }) => ({
    x: about.x + (x - about.x) * cos - (y - about.y) * sin,
    y: about.y + (x - about.x) * sin + (y - about.y) * cos,
  }));
}

function wholePixelsAround(points: Point[]): Rect {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.floor(Math.min(...xs)), Math.floor(Math.min(...ys))];
  return { x, y, width: Math.ceil(Math.max(...xs)) - x, height: Math.ceil(Math.max(...ys)) - y };
}

/** The part of a polygon where `depthOf` is positive. */
const trimmed = (polygon: Point[], depthOf: (point: Point) => number) =>
  polygon.flatMap((to, index) => {
    const from = polygon.at(index - 1) ?? to;
    const [before, after] = [depthOf(from), depthOf(to)];
    const share = before / (before - after);
    const crossing = { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
    return [...(before > 0 === after > 0 ? [] : [crossing]), ...(after > 0 ? [to] : [])];
  });

/** The corners of what a window shows of a mark's box, before the mark is turned. */
function shownOf(mark: Mark, box: Rect, window: Rect): Point[] {
  if (!isTurned(mark)) return [overlapOf(box, window)].filter(hasArea).flatMap(cornersOf);
  const sides: ((point: Point) => number)[] = [
    ({ x }) => x - box.x,
    ({ y }) => y - box.y,
    ({ x }) => box.x + box.width - x,
    ({ y }) => box.y + box.height - y,
  ];
  // An antialiased edge tints the pixel beside it.
  return sides.reduce(trimmed, turned(cornersOf(grownBy(window, 1)), mark.turn, -1));
}

/** All that a mark draws on, before it is turned. */
export const boxOf = (mark: PhotoMark | ColorMark) =>
  mark.kind === 'photo' ? mark.clip : grownBy(mark.rect, (mark.blur ?? 0) * BLUR_REACH);

export const showsIn = (window: Rect, mark: Mark, box: Rect) =>
  shownOf(mark, box, window).length > 0;

/** The pixels of the scene that a mark's box lies on, once it is turned. */
export const reachOf = (mark: Mark, box: Rect) =>
  wholePixelsAround(turned(cornersOf(box), mark.turn, 1));

/** The part of the unturned photo, at its drawn size, that a window needs. Null if it needs none. */
export function regionShown(mark: PhotoMark, window: Rect): Rect | null {
  const shown = shownOf(mark, mark.clip, window);
  if (shown.length === 0) return null;
  const straightening = { degrees: mark.straighten ?? 0, about: middleOf(mark.clip) };
  const under = wholePixelsAround(turned(shown, straightening, -1));
  const area = overlapOf(grownBy(under, isUpright(mark) ? 0 : FILTER_REACH), mark.rect);
  return hasArea(area) ? regionUnder(area, mark) : null;
}

/** Cuts an area into squares from its top left corner. */
export const piecesOf = (area: Rect, edge: number): Rect[] =>
  range(area.y, area.y + area.height, edge).flatMap((y) =>
    range(area.x, area.x + area.width, edge).map((x) =>
      overlapOf({ x, y, width: edge, height: edge }, area),
    ),
  );
