// What a finger's place means during a drag. These run on the UI thread.
import { GRID_COLUMNS } from '@/constants/instagram';

import { cornerOf, type Point, slotAt, type SlotSize, type Span, within } from '../tiles/slots';

/** What stays the same from a lift to its drop. */
export interface DragFrame {
  size: SlotSize;
  /** The slots of the lifted tile's section. */
  span: Span;
  /** The slot of the first lifted tile, how many there are, and which of them the finger holds. */
  from: number;
  count: number;
  held: number;
  /** The other banners of the section, with the lifted tiles taken out. Nothing drops inside one. */
  banners: Span[];
  /** The top left corner of where a drop sets the tiles aside, if it can. */
  tray?: Point;
  /** The height of whatever the list shows above its tiles. */
  top: number;
  /** Where the finger holds the tile, from its corner. */
  grip: Point;
  /** Where the finger came down, and the height of the list's window. */
  startY: number;
  windowHeight: number;
}

const EDGE = 72;
const EDGE_SPEED = 900;
/** A tile lifted near an edge scrolls nothing until it is moved this far towards it. */
const INTENT = 12;

export const OVER_TRAY = -1;

/** The slot under the middle of the held tile. */
export function slotUnder({ size, top, grip }: DragFrame, finger: Point, scroll: number) {
  'worklet';
  const middle = {
    x: finger.x - grip.x + size.width / 2,
    y: finger.y - grip.y + size.height / 2 + scroll - top,
  };
  return slotAt(middle, size);
}

/** Where the first lifted tile would land, inside its section. A banner prefers to start a row. */
export function hoveredSlot(frame: DragFrame, finger: Point, scroll: number) {
  'worklet';
  const { span, from, count, held, banners, tray } = frame;
  if (tray && finger.x >= tray.x && finger.y >= tray.y) return OVER_TRAY;
  let slot = slotUnder(frame, finger, scroll) - held;
  if (count > 1 && slot !== from) slot = Math.round(slot / GRID_COLUMNS) * GRID_COLUMNS;
  slot = within(slot, span.first, span.last + 1 - count);
  for (const { first, last } of banners) {
    if (slot > first && slot <= last) return slot - first <= last - slot ? first : last + 1;
  }
  return slot;
}

/** The list's offset after `seconds`. Deeper into an edge is faster; the section's end stops it. */
export function edgeScroll(frame: DragFrame, fingerY: number, scroll: number, seconds: number) {
  'worklet';
  const { size, span, top, startY, windowHeight } = frame;
  const intoTop = fingerY < startY - INTENT ? EDGE - fingerY : 0;
  const intoBottom = fingerY > startY + INTENT ? fingerY - (windowHeight - EDGE) : 0;
  const depth = Math.min(Math.max(intoTop, intoBottom) / EDGE, 1.6);
  if (depth <= 0) return scroll;
  const step = Math.ceil(EDGE_SPEED * depth * depth * seconds);
  if (intoTop > intoBottom) {
    const highest = span.first === 0 ? 0 : top + cornerOf(span.first, size).y;
    return Math.min(scroll, Math.max(highest, scroll - step));
  }
  const lowest = top + cornerOf(span.last, size).y + size.height - windowHeight;
  return Math.max(scroll, Math.min(lowest, scroll + step));
}
