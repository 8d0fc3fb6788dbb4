// A preview's frame, and what a finger changes in it without anything being drawn anew.
import type { NonUniformRRect, SkCanvas } from '@shopify/react-native-skia';

import type { Point, Rect } from '@/lib/canvas/geometry';
import type { Mark } from '@/lib/canvas/scene';
import { ClipOp, Skia } from '@/lib/device/skia';

/** What follows a finger may come into view from anywhere. */
export const EVERYWHERE = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };

export interface Motion {
  /** How far along the picture the middle of the view has been scrolled. */
  middle: number;
  /** Takes the passes that follow it from one point to another, scaled and turned about it. */
  shift: { from: Point; to: Point; scale: number; degrees: number } | null;
}

export interface Frame<Drawing> {
  ground: Float32Array;
  window: Rect;
  /** The screen's pixels for each of the picture's. */
  zoom: Point;
  passes: {
    drawing: Drawing;
    at: Point;
    clip?: { shape: NonUniformRRect; turn: Mark['turn'] };
    follows?: boolean;
  }[];
}

/** Without bounds, a picture would count as lying right of x = 0, and vanish once that is out of view. */
export function recordPicture(draw: (canvas: SkCanvas) => void) {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(EVERYWHERE));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** On a phone this runs on the UI thread, over pictures that were recorded beforehand. */
export function playFrame<Drawing>(
  canvas: SkCanvas,
  { ground, window, zoom, passes }: Frame<Drawing>,
  motion: Motion | undefined,
  draw: (drawing: Drawing) => void,
) {
  'worklet';
  canvas.drawColor(ground);
  const saved = canvas.save();
  canvas.scale(zoom.x, zoom.y);
  canvas.translate(motion ? window.width / 2 - motion.middle : -window.x, -window.y);
  for (const { drawing, at, clip, follows } of passes) {
    const shift = follows && motion?.shift;
    canvas.save();
    canvas.translate(at.x, at.y);
    if (clip) {
      const { degrees, about } = clip.turn ?? { degrees: 0, about: at };
      canvas.rotate(degrees, about.x, about.y);
      canvas.clipRRect(clip.shape, ClipOp.Intersect, !!follows);
      canvas.rotate(-degrees, about.x, about.y);
    }
    if (shift) {
      canvas.translate(shift.to.x - at.x, shift.to.y - at.y);
      canvas.rotate(shift.degrees, 0, 0);
      canvas.scale(shift.scale, shift.scale);
      canvas.translate(at.x - shift.from.x, at.y - shift.from.y);
    }
    draw(drawing);
    canvas.restore();
  }
  canvas.restoreToCount(saved);
}
