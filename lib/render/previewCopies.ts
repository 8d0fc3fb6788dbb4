// The small copies that a preview draws: one for each file in the scene, whether in view or not.
import type { SkImage } from '@shopify/react-native-skia';
import { sumBy } from 'es-toolkit';

import { longEdgeOf } from '@/lib/canvas/geometry';
import type { PhotoMark } from '@/lib/canvas/scene';
import { drawnSize } from '@/lib/photo/photoSource';

import { frameCache, type Wish } from './frameCache';
import { blurredCopy, smallCopy } from './smallCopy';

/** Copies are made larger than needed, so that a pinch seldom asks for a new one. */
const ROOM_TO_ZOOM = 1.4;
/** A copy this many times too wide is swapped for a smaller one. */
const WASTEFUL = 3;
/** What a scene's copies aim for together: 128 MB. */
const MOST_PIXELS = 32e6;
/** Some phones' GPUs take nothing longer. */
const LONGEST_TEXTURE = 8192;
const LOADS_IN_VIEW = 4;

const keyOf = ({ file, isBlurred }: PhotoMark) => `${file.sha256}${isBlurred ? ' blurred' : ''}`;

function scaleOf(mark: PhotoMark, zoom: number) {
  const roomy = (drawnSize(mark).width * zoom * ROOM_TO_ZOOM) / mark.file.width;
  return mark.isBlurred ? 0 : Math.min(1, roomy, LONGEST_TEXTURE / longEdgeOf(mark.file));
}

function wishFor(mark: PhotoMark, scale: number, zoom: number): Wish<SkImage> {
  const { file } = mark;
  if (mark.isBlurred) return { key: keyOf(mark), load: () => blurredCopy(file) };
  const width = Math.ceil(file.width * scale);
  // A photo that is needed whole has no room to zoom, and nothing smaller will do.
  const least = scale < 1 ? width / ROOM_TO_ZOOM : Math.min(width, drawnSize(mark).width * zoom);
  return {
    key: keyOf(mark),
    load: () => smallCopy(file, scale),
    willDo: (held) => held.width() >= least && held.width() <= width * WASTEFUL,
  };
}

/** A file that is drawn at several sizes gets one copy, for the largest. */
function wishesFor(marks: PhotoMark[], zoom: number) {
  const bySize = [...marks].sort((a, b) => scaleOf(a, zoom) - scaleOf(b, zoom));
  const largest = [...new Map(bySize.map((mark) => [keyOf(mark), mark])).values()];
  const pixels = sumBy(
    largest,
    (mark) => mark.file.width * mark.file.height * scaleOf(mark, zoom) ** 2,
  );
  const thrift = Math.min(1, Math.sqrt(MOST_PIXELS / pixels));
  return largest.map((mark) => wishFor(mark, scaleOf(mark, zoom) * thrift, zoom));
}

export function previewCopies(onLoad: () => void) {
  const cache = frameCache<SkImage>(onLoad);
  return {
    /** Loads those in view, and then the rest one by one. True once those in view are settled. */
    prepare(marks: PhotoMark[], inView: PhotoMark[], zoom: number) {
      const wishes = wishesFor(marks, zoom);
      const keysInView = new Set(inView.map(keyOf));
      const urgent = wishes.filter(({ key }) => keysInView.has(key));
      cache.keepOnly(wishes);
      const isSettled = cache.load(urgent, LOADS_IN_VIEW);
      if (isSettled) cache.load(wishes, 1);
      return isSettled;
    },
    get: (mark: PhotoMark) => cache.get(keyOf(mark)),
    forgetFailures: cache.forgetFailures,
    dropAll: () => cache.keepOnly([]),
  };
}
