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
import type { Output } from './paintSheet';
import { bytesOf } from './photoSource';
import { sceneOf, sheetsOf, textItem, wholeSheet, type Scene } from './scene';

interface Job {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Lets the screen update and Cancel be heard, where painting shares their thread. */
const breathe = () => new Promise((resolve) => setTimeout(resolve));

/** Paints and stores a composition's slides. Cancelling or failing leaves no file behind. */
export async function renderPart(
  composition: Composition,
  { signal, onProgress }: Job = {},
): Promise<Part> {
  const sheets = sheetsOf(composition);
  const total = sheets.flatMap(({ windows }) => windows).length;
  const slides: Media[] = [];
  try {
    for (const sheet of sheets) {
      const before = slides.length;
      await painter.paintSheet(sheet, 'png', {
        async carryOn(fraction) {
          onProgress?.((before + fraction * sheet.windows.length) / total);
          await breathe();
          return !signal?.aborted;
        },
        async take(bytes, { width, height }) {
          slides.push(await saveMedia(bytes, { format: 'png', width, height }));
          onProgress?.(slides.length / total);
        },
      });
      if (signal?.aborted) throw new Error('Saving was cancelled.');
    }
  } catch (error) {
    await releaseMedia(slides);
    throw error;
  }
  return { composition, slides: slides as Part['slides'] };
}

/** A scene as a file, or as raw pixels. */
export async function renderScene(scene: Scene, output: Output): Promise<Bytes> {
  let picture = new Uint8Array();
  await painter.paintSheet(wholeSheet(scene), output, {
    carryOn: () => breathe().then(() => true),
    async take(bytes) {
      picture = bytes;
    },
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
