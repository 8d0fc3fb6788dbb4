// The export: each window of a sheet at full quality, one surface at a time.
import type { SkCanvas } from '@shopify/react-native-skia';

import type { Bytes } from '@/lib/device/fileStore';
import { openPhoto } from '@/lib/device/photoPixels';
import { encodeImage } from '@/lib/device/pictureEncoder';
import { Skia } from '@/lib/device/skia';
import type { Media } from '@/lib/plan/composition';

import { overlapOf, rectOf, type Rect } from './geometry';
import { paintColor, paintImage, paintPhoto } from './paint';
import { drawnSize, regionUnder, type PhotoSource } from './photoSource';
import { rgbaOf } from './rgba';
import type { PhotoItem, Sheet } from './scene';
import { blurredCopy } from './smallCopy';
import { layOutText, paintText } from './text';

/** Photos that decode while an earlier one is being drawn. */
const LOOK_AHEAD = 2;

export type Output = Media['format'] | 'rgba';

export interface SheetListener {
  /** Called between steps with the share that is done. Answering false stops the work. */
  carryOn(fraction: number): boolean | Promise<boolean>;
  take(bytes: Bytes, window: Rect): Promise<void>;
}

async function openItem(item: PhotoItem): Promise<PhotoSource> {
  const drawn = drawnSize(item);
  if (!item.isBlurred) return openPhoto(item.file, drawn);
  return {
    piece: async () => ({ image: await blurredCopy(item.file), covers: rectOf(drawn) }),
    close() {},
  };
}

/** Decodes each photo once, shortly before its turn, and lets it go after its last window. */
function photoQueue(photos: PhotoItem[]) {
  const open = new Map<PhotoItem, Promise<PhotoSource>>();
  async function close(item: PhotoItem) {
    const source = open.get(item);
    open.delete(item);
    await Promise.allSettled([source?.then((opened) => opened.close())]);
  }
  function sourceOf(item: PhotoItem) {
    const source = open.get(item) ?? openItem(item);
    open.set(item, source);
    return source;
  }
  function next(item: PhotoItem) {
    const index = photos.indexOf(item);
    // A failure is reported when that photo's turn comes.
    void Promise.allSettled(photos.slice(index, index + 1 + LOOK_AHEAD).map(sourceOf));
    return sourceOf(item);
  }
  return { next, close, closeAll: () => Promise.all(photos.map(close)) };
}

export async function paintSheet({ scene, windows }: Sheet, output: Output, to: SheetListener) {
  const photos = scene.items.filter((item) => item.kind === 'photo');
  const queue = photoQueue(photos);
  let isWanted = true;

  async function paintPhotoIn(canvas: SkCanvas, item: PhotoItem, window: Rect) {
    const visible = overlapOf(item.clip, window);
    if (visible.width === 0 || visible.height === 0) return;
    const piece = await (await queue.next(item)).piece(regionUnder(visible, item));
    paintPhoto(canvas, item, piece, item.isBlurred);
    piece.image.dispose();
  }

  async function paintWindow(canvas: SkCanvas, window: Rect, index: number) {
    canvas.clear(Skia.Color(scene.background));
    canvas.translate(-window.x, -window.y);
    for (const item of scene.items) {
      if (item.kind === 'photo') {
        await paintPhotoIn(canvas, item, window);
        if (index === windows.length - 1) await queue.close(item);
        const share = (photos.indexOf(item) + 1) / (photos.length + 1);
        isWanted = await to.carryOn((index + share) / windows.length);
        if (!isWanted) return;
      } else if (item.kind === 'text') {
        const paragraph = await layOutText(item);
        paintText(canvas, item, paragraph);
        paragraph.dispose();
      } else {
        paintColor(canvas, item);
      }
    }
  }

  try {
    for (const [index, window] of windows.entries()) {
      const image = await paintImage(window, (canvas) => paintWindow(canvas, window, index));
      try {
        if (!isWanted) return;
        await to.take(output === 'rgba' ? rgbaOf(image) : await encodeImage(image, output), window);
      } finally {
        image.dispose();
      }
    }
  } finally {
    await queue.closeAll();
  }
}
