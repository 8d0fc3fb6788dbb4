// What fingers and a wheel do to a picture. Apart from the recognisers in TouchArea, whose
// callbacks the worklet compiler copies along with every variable that they use.
import { panBy, photoBoxes, type Point, type Rect, sizeOf, zoomAt } from '@/lib/canvas/geometry';
import type { Composition, PlacedPhoto } from '@/lib/canvas/composition';

import type { Draft } from './draft';
import { editPhotoAt, recentred } from './photoEdits';

/** How far a finger may stray, in points, and still be resting. */
export const SLOP = 6;

/** Something other than a photo that follows the finger. Lengths are export pixels. */
export interface Drag {
  /** `growth` is how much a pinch has spread since the last move. */
  move: (dx: number, dy: number, growth: number) => void;
  end: () => void;
}

export interface Grips {
  /** How far below the top of the touched view the picture starts, in points. */
  top?: number;
  /** What lies over the photo at a point, if anything: it is dragged in the photo's place. */
  grab?: (point: Point, isPinch?: boolean) => Drag | undefined;
  /** What a long press at a point lifts, if anything. */
  hold?: (point: Point) => Drag | undefined;
  /** A photo has been moved or zoomed. */
  onMoved?: (boxIndex: number) => void;
}

export const contains = ({ x, y, width, height }: Rect, point: Point) =>
  point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;

/** A lone photo answers to the whole picture, padding included. -1 in a gutter. */
export function boxIndexAt(composition: Composition, point: Point) {
  const boxes = photoBoxes(composition);
  return boxes.length === 1 ? 0 : boxes.findIndex((box) => contains(box, point));
}

interface Touch {
  origin: Point;
  /** Where the fingers' middle last was, and how far they were from it. */
  centre: Point;
  spread: number;
  fingers: number;
  isMoving?: boolean;
  drag?: Drag;
}

// One picture is touched at a time. Kept here, since a render in mid-touch builds the gesture anew.
let touch: Touch | undefined;
/** A timer and not the clock, which runs on while a slow render holds the events back. */
let justMoved: ReturnType<typeof setTimeout> | undefined;

/** Letting go of a mouse drag or a pinch also presses whatever it began on. That is no tap. */
export const isEndOfDrag = () => touch?.isMoving || justMoved !== undefined;

function poseOf(points: Point[]) {
  const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;
  const centre = { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) };
  const spread = mean(points.map(({ x, y }) => Math.hypot(x - centre.x, y - centre.y)));
  return { centre, spread, fingers: points.length };
}

export function surfaceGesture<Picture extends Composition>(
  picture: Draft<Picture>,
  width: number,
  { top = 0, grab, hold, onMoved }: Grips,
) {
  const scale = () => sizeOf(picture.get()).width / width;
  const inPicture = ({ x, y }: Point) => ({ x: x * scale(), y: (y - top) * scale() });

  function editAt(point: Point, edit: (photo: PlacedPhoto, box: Rect) => PlacedPhoto) {
    const index = boxIndexAt(picture.get(), point);
    const box = photoBoxes(picture.get())[index];
    if (box) picture.preview(editPhotoAt(index, (photo) => edit(photo, box)));
  }

  function settleAt(point: Point) {
    picture.settle();
    onMoved?.(boxIndexAt(picture.get(), point));
  }

  function land(points: Point[]) {
    const pose = poseOf(points);
    // Two fingers mean the cell between them, which may be too small to hold either.
    const isUnderWay = points.length > 1 && (touch?.isMoving || touch?.drag);
    touch = touch && isUnderWay ? { ...touch, ...pose } : { ...pose, origin: pose.centre };
  }

  function move(points: Point[]) {
    if (!touch || points.length === 0) return;
    const pose = poseOf(points);
    if (pose.fingers !== touch.fingers) return void Object.assign(touch, pose);
    const dx = pose.centre.x - touch.centre.x;
    const dy = pose.centre.y - touch.centre.y;
    if (!touch.isMoving) {
      if (pose.fingers === 1 && Math.hypot(dx, dy) < SLOP * scale()) return;
      touch.drag ??= grab?.(touch.origin, pose.fingers > 1);
    }
    const factor = pose.spread && touch.spread ? pose.spread / touch.spread : 1;
    Object.assign(touch, pose, { isMoving: true });
    if (touch.drag) return touch.drag.move(dx, dy, factor);
    editAt(touch.origin, (photo, box) =>
      zoomAt(panBy(photo, box, dx, dy), box, factor, pose.centre),
    );
  }

  function lift() {
    const ended = touch;
    touch = undefined;
    if (ended?.isMoving) justMoved ??= setTimeout(() => (justMoved = undefined), 100);
    if (ended?.drag) ended.drag.end();
    else if (ended?.isMoving) settleAt(ended.origin);
  }

  return {
    land: (points: Point[]) => land(points.map(inPicture)),
    move: (points: Point[]) => move(points.map(inPicture)),
    lift,
    hold() {
      if (touch?.fingers !== 1 || touch.isMoving) return;
      touch.drag = grab?.(touch.origin) ?? hold?.(touch.origin);
    },
    doubleTap(at: Point) {
      if (grab?.(inPicture(at))) return;
      editAt(inPicture(at), recentred);
      settleAt(inPicture(at));
    },
    wheel: {
      zoom: (factor: number, at: Point) =>
        editAt(inPicture(at), (photo, box) => zoomAt(photo, box, factor, inPicture(at))),
      rest: (at: Point) => settleAt(inPicture(at)),
    },
  };
}

export type Wheel = ReturnType<typeof surfaceGesture>['wheel'];
