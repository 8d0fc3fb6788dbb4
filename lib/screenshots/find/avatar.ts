// The profile picture is the circle above the grid that has words beside it. Highlights are circles
// too, but beside one there is another, or nothing.
import { maxBy, range } from 'es-toolkit';

import type { Point, Rect } from '@/lib/canvas/geometry';

import type { Grid } from './grid';
import { inkAt, type Page, spansWhere } from './pixels';

type Circle = Point & { radius: number };

const FAINT_INK = 7;
/** In shares of a column's pitch. */
const DIAMETER = { inApp: 0.45, onWebsite: 0.25, most: 1 };
/** The owner's "+" and note hide some of the outline. */
const LEAST_OUTLINE = 0.62;
/** The circle that is clear of both, in shares of the radius. */
const UNDER_NOTE = { down: 0.19, radius: 0.62 };
const DIRECTIONS = range(32).map((step) => {
  // Scattered, so that a wrong circle is given up early.
  const angle = (step * 13 * Math.PI) / 16;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});

/** Whether ink gives way to the page where a circle's edge lies in one direction. */
function isEdge(page: Page, { x, y, radius }: Circle, way: Point) {
  const ink = (out: number) => inkAt(page, x + way.x * (radius + out), y + way.y * (radius + out));
  const outside = ink(2.5);
  return outside < 4 * FAINT_INK && Math.max(ink(-2), ink(-1), ink(0)) > FAINT_INK + 2 * outside;
}

/** The share of a circle's edge that shows, or 0 if that is under `least`. */
function outlineOf(page: Page, circle: Circle, least = LEAST_OUTLINE) {
  let share = 1;
  for (const way of DIRECTIONS) {
    if (!isEdge(page, circle, way)) share -= 1 / DIRECTIONS.length;
    if (share < least) return 0;
  }
  return share;
}

/** The owner sees a note over the top of the picture: it breaks the edge, and has words above it. */
function hasNote(page: Page, circle: Circle) {
  const { x, y, radius } = circle;
  const upwards = DIRECTIONS.filter((way) => way.y < -0.9);
  const hasWords = range(y - radius * 1.3, y - radius - 2).some((line) =>
    range(x - radius / 2, x + radius / 2).some((at) => inkAt(page, at, line) > 60),
  );
  return hasWords && upwards.filter((way) => isEdge(page, circle, way)).length < upwards.length / 2;
}

/** Each line is tried as the middle of a circle that starts at the line's first ink. */
function circlesAbove({ page, columns: { start, pitch, count } }: Grid, floor: number) {
  const least = pitch * (start < 2 ? DIAMETER.inApp : DIAMETER.onWebsite);
  const across = { from: Math.max(0, start), to: start + pitch * (count / 2 + 0.2) };
  const lines = range(0, Math.max(0, floor - least), 2);
  return lines.flatMap((y) =>
    [FAINT_INK, 4 * FAINT_INK].flatMap((faintest) => {
      const { levels, inkOfLevel, width } = page;
      const inked = spansWhere(across, (x) => inkOfLevel[levels[y * width + x]!]! > faintest, 3);
      const left = inked[0]?.from ?? 0;
      return inked
        .filter(({ to }) => to - left > least && to - left < pitch * DIAMETER.most)
        .map(({ to }) => ({ x: (left + to) / 2, y, radius: (to - left) / 2 }))
        .map((circle) => ({ ...circle, outline: outlineOf(page, circle) }))
        .filter(({ outline, radius }) => outline > 0 && y >= radius);
    }),
  );
}

function hasWordsBeside(page: Page, circle: Circle) {
  const { x, y, radius } = circle;
  const beside = range(Math.round(x + radius * 1.3), Math.round(x + radius * 4.5));
  const heights = range(-8, 9).map((step) => y + (radius * step) / 10);
  return (
    beside.some((at) => heights.some((height) => inkAt(page, at, height) > 100)) &&
    !beside.some((at) => outlineOf(page, { ...circle, x: at }, 0.55))
  );
}

/** The square around the profile picture, inside its story ring if it has one. */
export function findAvatar(grid: Grid): Rect | undefined {
  const { page, tabBar, cells } = grid;
  const circles = circlesAbove(grid, tabBar?.bottom ?? cells[0]!.rect.y);
  const outer = maxBy(circles, ({ radius, outline }) => radius * (outline + 2));
  if (!outer || !hasWordsBeside(page, outer)) return undefined;
  const insideRing = range(Math.round(outer.radius * 0.8), Math.round(outer.radius * 0.94));
  const radius =
    insideRing.find((each) => outlineOf(page, { ...outer, radius: each })) ?? outer.radius;
  const kept = hasNote(page, outer) ? UNDER_NOTE : { down: 0, radius: 1 };
  const half = radius * kept.radius;
  const top = outer.y + radius * kept.down - half;
  return { x: outer.x - half, y: top, width: 2 * half, height: 2 * half };
}
