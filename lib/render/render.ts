// Turning compositions into files. Skia loads only when one of these is called.
import { sum, uniq } from 'es-toolkit';
import pLimit from 'p-limit';

import { type Composition, type Media, type Part, photoOf, WHITE } from '@/lib/canvas/composition';
import { photoMark } from '@/lib/canvas/crop';
import { type Rect, rectOf, type Size } from '@/lib/canvas/geometry';
import { slideCountOf } from '@/lib/canvas/placement';
import { type Scene, type Spread, wholeSpread } from '@/lib/canvas/scene';
import { originalsNeededBy, spreadOf } from '@/lib/canvas/sceneOf';
import { postedSize } from '@/lib/canvas/slideSize';
import type { Bytes } from '@/lib/device/fileStore';
import { saveMedia } from '@/lib/media/mediaFiles';
import { originalUri } from '@/lib/media/originals';
import { photoCodec } from '@/lib/photo/photoCodec';
import { bytesOf } from '@/lib/photo/photoSource';
import { releaseMedia } from '@/lib/storage/cleanUp';

import { painter } from './painter';
import type { Output, SpreadListener } from './paintSpread';

/** While one picture is painted, the next is decoded and the last is encoded and stored. */
const PICTURES_AT_ONCE = 3;
const CANCELLED = 'Saving was cancelled.';

interface Job {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Throws if the job is cancelled. */
async function paint(spread: Spread, output: Output, job: Job, take: SpreadListener['take']) {
  await painter.paintSpread(spread, output, {
    carryOn(fraction) {
      job.onProgress?.(fraction);
      return !job.signal?.aborted;
    },
    take,
  });
  if (job.signal?.aborted) throw new Error(CANCELLED);
}

/**
 * Paints and stores a composition's slides. Cancelling or failing leaves no file behind. It fails on
 * a missing original, unless that is among those to do `without`.
 */
export async function renderPart(
  composition: Composition,
  job: Job = {},
  without?: readonly string[],
): Promise<Part> {
  const slides: Media[] = [];
  async function store(bytes: Bytes, { width, height }: Size) {
    slides.push(await saveMedia(bytes, { format: 'png', width, height }));
  }
  try {
    await paint(spreadOf(composition, without), 'png', job, store);
    job.onProgress?.(1);
  } catch (error) {
    await releaseMedia(slides);
    throw error;
  }
  return { composition, slides: slides as Part['slides'] };
}

/** As `renderPart`, for several at once and under one progress. */
export async function renderParts(
  compositions: Composition[],
  job: Job,
  without?: readonly string[],
) {
  const counts = compositions.map(slideCountOf);
  const done = counts.map(() => 0);
  const failure = new AbortController();
  const signal = AbortSignal.any([failure.signal, ...(job.signal ? [job.signal] : [])]);
  const errors: unknown[] = [];
  const parts = await pLimit(PICTURES_AT_ONCE).map(compositions, async (composition, index) => {
    function onProgress(fraction: number) {
      done[index] = fraction * slideCountOf(composition);
      job.onProgress?.(sum(done) / sum(counts));
    }
    try {
      if (signal.aborted) throw new Error(CANCELLED);
      return [await renderPart(composition, { signal, onProgress }, without)];
    } catch (error) {
      errors.push(error);
      failure.abort();
      return [];
    }
  });
  if (errors.length === 0) return parts.flat();
  // The others have stopped by now, so none writes a file afterwards.
  await releaseMedia(parts.flat().map(({ slides }) => slides));
  throw errors[0];
}

/** The hashes of the originals that drawing these would read, and that aren't on this phone. */
export async function absentOriginals(compositions: Composition[]) {
  const needed = compositions.flatMap(originalsNeededBy);
  const uris = await Promise.all(needed.map(originalUri));
  return uniq(needed.filter((_, index) => !uris[index]).map(({ sha256 }) => sha256));
}

async function paintOne(spread: Spread, output: Output, job: Job = {}) {
  let picture: Bytes = new Uint8Array();
  await paint(spread, output, job, async (bytes) => {
    picture = bytes;
  });
  return picture;
}

/** A scene as a file, or as raw pixels. */
export const renderScene = (scene: Scene, output: Output, job?: Job) =>
  paintOne(wholeSpread(scene), output, job);

/** The RGBA pixels of one window onto a scene. */
export const pixelsIn = (scene: Scene, window: Rect) =>
  paintOne({ scene, windows: [window] }, 'rgba');

/** The address of the thumbnail that one slide would have once it is saved, without loss. */
export async function savedTileOf(composition: Composition, slide: number, job?: Job) {
  const { scene, windows } = spreadOf(composition);
  const window = windows[slide] ?? rectOf(scene);
  const rgba = await paintOne({ scene, windows: [window] }, 'rgba', job);
  return photoCodec.losslessThumbnail({ ...window, rgba });
}

/** A slide as it is posted: 1080 px wide in its own shape, cropped only if Instagram would refuse it. */
export async function slideFile(media: Media, format: Media['format'] = 'png') {
  const size = postedSize(media);
  const isReady =
    media.format === format && media.width === size.width && media.height === size.height;
  const marks = [photoMark(photoOf({ media }), rectOf(size))];
  const scene = { ...size, background: WHITE, marks };
  return { format, bytes: await (isReady ? bytesOf(media) : renderScene(scene, format)) };
}
