// What a design is. It offers groups of photos, and `flow` picks those that sit well on the seams.
import type { Random } from './random';
import type { Background, Layer, Photo, PhotoLayer } from '../../composition';
import type { Point, Rect, Size } from '../../geometry';

/** What was seen in a photo. */
export interface Sight {
  /** The middle of its busiest part, in fractions of the photo as it is turned. */
  focus: Point;
  color: string;
}

export interface Subject extends Sight {
  id: string;
  photo: Photo;
  /** Width over height, kept within what a box can sensibly follow. */
  shape: number;
}

export type Dress = Pick<PhotoLayer, 'angle' | 'mask' | 'radius' | 'border' | 'shadow'>;

/** A photo in a box. */
export interface Print extends Dress {
  subject: Subject;
  box: Rect;
}

/** The next few photos, back to front, laid out from x = 0. */
export interface Group {
  /** Two of a kind in a row are dull. */
  kind: string;
  prints: Print[];
  /** How much less the design likes it. 1 is about as bad as cropping a quarter of a photo. */
  cost?: number;
}

export interface Brief {
  subjects: Subject[];
  /** Of a slide. */
  height: number;
  random: Random;
  title: string;
}

/** Where everything came to lie. */
export interface Strip extends Size {
  groups: Group[];
  prints: Print[];
}

export interface Design {
  label: string;
  /** Room before the first photo and between groups, each with the best first. */
  leads: number[];
  gaps: number[];
  /** Room after the last photo, if it is not the best lead. */
  tail?: number;
  /** Set if photos fit together with this between them, and so end exactly at the last margin. */
  gutter?: number;
  /** Above 1 it takes more slides than most designs do. */
  pace?: number;
  /** The order means something, so Shuffle leaves it. */
  keepsOrder?: boolean;
  order?: (subjects: Subject[], height: number) => Subject[];
  /** Ways to begin, if the first slide is not like the rest. */
  covers?: (next: Next, brief: Brief) => Group[];
  /** Ways to go on, with `placed` photos behind. */
  groups: (next: Next, brief: Brief, placed: number) => Group[];
  background: (brief: Brief) => Background;
  behind?: (strip: Strip, brief: Brief) => Layer[];
  inFront?: (strip: Strip, brief: Brief) => Layer[];
}

/** The photos that are still to be placed. */
export type Next = [Subject, ...Subject[]];
