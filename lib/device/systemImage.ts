// Photos as the system decodes them: off the main thread, upright, and still in their own colours.
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, type SaveFormat } from 'expo-image-manipulator';

import type { Rect } from '@/lib/picture/geometry';

/** With `longEdge` it shrinks as it decodes, which suits only still photos. Release it after use. */
export async function loadUpright(uri: string, longEdge?: number): Promise<ImageRef> {
  const shrunk = longEdge
    ? await Image.loadAsync(uri, { maxWidth: longEdge, maxHeight: longEdge })
    : null;
  const context = ImageManipulator.manipulate(shrunk ?? uri);
  try {
    return await context.renderAsync();
  } finally {
    context.release();
    shrunk?.release();
    // expo-image files away a copy of what it loads, location and all.
    if (shrunk) await Image.clearDiskCache();
  }
}

export async function cropOf(image: ImageRef, { x, y, width, height }: Rect): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(image);
  return context
    .crop({ originX: x, originY: y, width, height })
    .renderAsync()
    .finally(() => context.release());
}

/** Encodes the image at full quality, and releases it. */
export async function takeBytes(image: ImageRef, format: SaveFormat) {
  const { uri } = await image.saveAsync({ format, compress: 1 }).finally(() => image.release());
  const saved = new File(uri);
  return saved.bytes().finally(() => saved.delete());
}
