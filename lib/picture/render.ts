// Turning compositions into files. Skia loads only when one of these is called.
import type { Bytes } from '@/lib/device/fileStore';
import { painter } from '@/lib/device/painter';
import {
  photoPart,
  type Composition,
  type Media,
  type Part,
  type TextLayer,
} from '@/lib/plan/composition';
import { releaseMedia } from '@/lib/storage/cleanUp';
import { saveMedia } from '@/lib/storage/mediaStore';

import type { Rect, Size } from './geometry';
import type { Output, SheetListener } from './paintSheet';
import { bytesOf } from './photoSource';
import { sceneOf, sheetsOf, textItem, wholeSheet, type Scene, type Sheet } from './scene';

interface Job {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Throws if the job is cancelled. */
async function paint(sheet: Sheet, output: Output, job: Job, take: SheetListener['take']) {
  await painter.paintSheet(sheet, output, {
    async carryOn(fraction) {
      job.onProgress?.(fraction);
      // Lets the screen update and Cancel be heard, where painting shares their thread.
      await new Promise((resolve) => setTimeout(resolve));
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
  const sheets = sheetsOf(composition);
  const total = sheets.flatMap(({ windows }) => windows).length;
  const slides: Media[] = [];
  async function store(bytes: Bytes, { width, height }: Size) {
    slides.push(await saveMedia(bytes, { format: 'png', width, height }));
  }
  try {
    for (const sheet of sheets) {
      const before = slides.length;
      const report = (fraction: number) =>
        onProgress?.((before + fraction * sheet.windows.length) / total);
      await paint(sheet, 'png', { signal, onProgress: report }, store);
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
  await paint(wholeSheet(scene), output, job, async (bytes) => {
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
  painter.measureBlock(textItem(layer, picture));
