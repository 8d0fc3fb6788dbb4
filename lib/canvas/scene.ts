// A scene is a plain list of marks to draw, back to front. It is all that the painter knows.
import type { Adjustments, Media, Original, TextStyle } from './composition';
import { ORIGIN, type Point, type Rect, rectOf, type Size } from './geometry';

export type PhotoFile = Media | Original;

interface Pose {
  /** Clockwise, applied to the whole mark. */
  turn?: { degrees: number; about: Point };
  opacity?: number;
  /** The layer that it draws. The painter has no use for it. */
  layerId?: string;
}

/** The shape that is cut from a mark's rectangle. */
export interface Outline {
  /** An arch's top is a half circle, flattened if the rectangle is too low for one. */
  mask?: 'rectangle' | 'ellipse' | 'arch';
  /** Of a rectangle's corners. */
  radius?: number;
}

export interface PhotoMark extends Pose, Outline {
  kind: 'photo';
  /** Whatever is transparent in it lands on white. */
  file: PhotoFile;
  /** Where the whole photo lands, in whole pixels. */
  rect: Rect;
  /** The part of `rect` that shows. */
  clip: Rect;
  quarterTurns: number;
  flipped: boolean;
  /** Degrees clockwise by which the photo turns about the middle of `clip`, which stays put. */
  straighten?: number;
  isBlurred?: boolean;
  /** Left out if it would change nothing. */
  adjust?: Adjustments;
}

export interface TextMark extends Pose, TextStyle {
  kind: 'text';
  text: string;
  maxWidth: number;
  at: Point;
  /** The point of the text's block that sits `at`: 0, 0 is its top left and 1, 1 its bottom right. */
  anchor: Point;
}

export interface ColorMark extends Pose, Outline {
  /** `corners` paints what the outline takes off the rectangle, and `fill` what it leaves. */
  kind: 'fill' | 'corners';
  rect: Rect;
  color: string;
  /** `color` blends into this one from edge to edge. */
  gradient?: { to: string; direction: 'down' | 'across' };
  /** Softens the outline by this sigma, as for a shadow. */
  blur?: number;
  /** Paints only a band this wide, just inside the outline. */
  stroke?: number;
}

export type Mark = PhotoMark | TextMark | ColorMark;

export interface Scene extends Size {
  background: string;
  marks: Mark[];
}

/** A scene and the windows onto it that become slides. */
export interface Spread {
  scene: Scene;
  windows: Rect[];
}

export const wholeSpread = (scene: Scene): Spread => ({ scene, windows: [rectOf(scene)] });

/** Some marks of a preview, which may show several scenes and draw over them. */
export interface Pass {
  marks: Mark[];
  at: Point;
  clip?: Outline & Pick<Pose, 'turn'> & { rect: Rect };
  /** The marks follow a finger, while `clip` stays. */
  follows?: boolean;
}

export function passOf(scene: Scene, at = ORIGIN): Pass {
  const rect = rectOf(scene);
  return {
    marks: [{ kind: 'fill', rect, color: scene.background }, ...scene.marks],
    at,
    clip: { rect },
  };
}
