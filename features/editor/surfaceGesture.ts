// What fingers do to a picture. They run on the JavaScript thread, where the painter draws.
import { Gesture } from 'react-native-gesture-handler';

import { panBy, photoBoxes, type Point, type Rect, sizeOf, zoomAt } from '@/lib/picture/geometry';
import type { Composition, PlacedPhoto } from '@/lib/plan/composition';

import type { Draft } from './draft';
import { editPhotoAt, recentred } from './photoEdits';

const HOLD_MS = 350;
/** How far a finger may stray, in points, and still be resting. */
const SLOP = 6;

/** Something other than a photo that follows the finger. Lengths are export pixels. */
export interface Drag {
  move: (dx: number, dy: number) => void;
  end: () => void;
}

export interface Grips {
  /** What lies over the photo at a point, if anything: it is dragged in the photo's place. */
  grab?: (point: Point) => Drag | undefined;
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

// One picture is touched at a time. Kept here, since a render in mid-touch builds the gesture anew.
let touch: { run: string; origin: Point; drag?: Drag; isMoving?: boolean } | undefined;
let touchCount = 0;

export function surfaceGesture<Picture extends Composition>(
  picture: Draft<Picture>,
  width: number,
  { grab, hold, onMoved }: Grips,
) {
  const scale = () => sizeOf(picture.get()).width / width;
  const inPicture = ({ x, y }: Point) => ({ x: x * scale(), y: y * scale() });

  function editAt(point: Point, edit: (photo: PlacedPhoto, box: Rect) => PlacedPhoto) {
    const index = boxIndexAt(picture.get(), point);
    const box = photoBoxes(picture.get())[index];
    if (box) picture.preview(editPhotoAt(index, (photo) => edit(photo, box)));
  }

  function settleAt(point: Point, run?: string) {
    picture.settle(run);
    onMoved?.(boxIndexAt(picture.get(), point));
  }

  const pan = Gesture.Pan()
    .withTestId('pan')
    .runOnJS(true)
    .minDistance(SLOP)
    .averageTouches(true)
    .onBegin((event) => (touch = { run: `touch${touchCount++}`, origin: inPicture(event) }))
    .onStart(() => {
      if (!touch || touch.isMoving) return;
      touch.drag ??= grab?.(touch.origin);
      touch.isMoving = true;
    })
    .onChange(({ changeX, changeY }) => {
      const { x, y } = inPicture({ x: changeX, y: changeY });
      if (touch?.drag) touch.drag.move(x, y);
      else if (touch) editAt(touch.origin, (photo, box) => panBy(photo, box, x, y));
    })
    .onFinalize(() => {
      if (touch?.drag) touch.drag.end();
      else if (touch?.isMoving) settleAt(touch.origin, touch.run);
      if (touch) touch.drag = undefined;
    });

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => {
      if (!touch) return;
      // Two fingers mean the cell between them, which may be too small to hold either.
      if (!touch.isMoving) touch.origin = inPicture({ x: focalX, y: focalY });
      touch.isMoving = true;
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      if (!touch || touch.drag) return;
      const focal = inPicture({ x: focalX, y: focalY });
      editAt(touch.origin, (photo, box) => zoomAt(photo, box, scaleChange, focal));
    })
    .onEnd(() => touch && !touch.drag && settleAt(touch.origin, touch.run));

  const longPress = Gesture.LongPress()
    .withTestId('hold')
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .maxDistance(SLOP)
    .enabled(hold !== undefined)
    .onStart(() => {
      if (touch && !touch.isMoving) touch.drag = grab?.(touch.origin) ?? hold?.(touch.origin);
    });

  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(300)
    .maxDistance(3 * SLOP)
    .onStart((event) => {
      if (grab?.(inPicture(event))) return;
      editAt(inPicture(event), recentred);
      settleAt(inPicture(event));
    });

  return {
    gesture: Gesture.Simultaneous(pan, pinch, longPress, doubleTap),
    wheel: {
      zoom: (factor: number, at: Point) =>
        editAt(inPicture(at), (photo, box) => zoomAt(photo, box, factor, inPicture(at))),
      rest: (at: Point) => settleAt(inPicture(at)),
    },
  };
}

export type Wheel = ReturnType<typeof surfaceGesture>['wheel'];
