// Turning compositions into files. Skia loads only when one of these is called.
import type { Bytes } from '@/lib/device/fileStore';
import { painter } from './painter';
import {
  photoPart,
  type Composition,
  type Media,
  type Part,
  type TextLayer,
} from '@/lib/canvas/composition';
import { releaseMedia } from '@/lib/storage/cleanUp';
import { saveMedia } from '@/lib/media/mediaFiles';

import type { Rect, Size } from '@/lib/canvas/geometry';
import type { Output, SpreadListener } from './paintSpread';
import { bytesOf } from '@/lib/photo/photoSource';
import { wholeSpread, type Scene, type Spread } from '@/lib/canvas/scene';
import { sceneOf, spreadsOf, textMark } from '@/lib/canvas/sceneOf';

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
  if (job.signal?.aborted) throw new Error('Saving was cancelled.');
}

/** Paints and stores a composition's slides. Cancelling or failing leaves no file behind. */
export async function renderPart(
  composition: Composition,
  { signal, onProgress }: Job = {},
): Promise<Part> {
  const spreads = spreadsOf(composition);
  const total = spreads.flatMap(({ windows }) => windows).length;
  const slides: Media[] = [];
  async function store(bytes: Bytes, { width, height }: Size) {
    slides.push(await saveMedia(bytes, { format: 'png', width, height }));
  }
  try {
    for (const spread of spreads) {
      const before = slides.length;
      const report = (fraction: number) =>
        onProgress?.((before + fraction * spread.windows.length) / total);
      await paint(spread, 'png', { signal, onProgress: report }, store);
    }
    onProgress?.(1);
  } catch (error) {
    await releaseMedia(slides);
    throw error;
  }
  return { composition, slides: slides as Part['slides'] };
}

/** A scene as a file, or as raw pixels. */
export async function renderScene(scene: Scene, output: Output, job: Job = {}): Promise<Bytes> {
  let picture = new Uint8Array();
  await paint(wholeSpread(scene), output, job, async (bytes) => {
    picture = bytes;
  });
  return picture;
}

/** A slide as it is posted: 1080 px wide in its own shape, cropped only if Instagram would refuse it. */
export async function slideFile(media: Media, format: Media['format'] = 'png') {
  const scene = sceneOf(photoPart(media).composition);
  const isReady =
    media.format === format && media.width === scene.width && media.height === scene.height;
  return { format, bytes: await (isReady ? bytesOf(media) : renderScene(scene, format)) };
}

/** The block that a text layer takes up in a picture of this size. */
export const measureText = (layer: TextLayer, picture: Size): Promise<Rect> =>
  painter.measureBlock(textMark(layer, picture));
