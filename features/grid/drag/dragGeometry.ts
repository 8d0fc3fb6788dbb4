// What a finger's place means during a drag. These run on the UI thread.
import { cornerOf, type Point, slotAt, type SlotSize, type Span, within } from '../tiles/slots';

/** What stays the same from a lift to its drop. */
export interface DragFrame {
  size: SlotSize;
  /** The slots of the lifted tile's section. */
  span: Span;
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

/** The slot under the middle of the lifted tile. */
export function slotUnder({ size, top, grip }: DragFrame, finger: Point, scroll: number) {
  'worklet';
  const middle = {
    x: finger.x - grip.x + size.width / 2,
    y: finger.y - grip.y + size.height / 2 + scroll - top,
  };
  return slotAt(middle, size);
}

/** That slot, kept inside the tile's section. */
export function hoveredSlot(frame: DragFrame, finger: Point, scroll: number) {
  'worklet';
  return within(slotUnder(frame, finger, scroll), frame.span.first, frame.span.last);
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
