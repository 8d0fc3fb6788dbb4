// Photos as the system decodes them: off the main thread, upright, and still in their own colours.
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  type SaveFormat,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { longEdgeOf, type Rect, shrunkBy, type Size } from '@/lib/canvas/geometry';

import type { PhotoHeader } from './codec';
import type { Turn } from './orientation';

/** About 400 MB. A larger photo is decoded smaller, so that the system doesn't stop the app. */
const MAX_DECODED_PIXELS = 100e6;

const render = (context: ImageManipulatorContext) =>
  context.renderAsync().finally(() => context.release());

/** Shrinking while decoding takes the least time and memory, so it does as much as it can do well. */
function decodedEdgeFor(header: PhotoHeader, wanted: number) {
  const { width, height, type, animated } = header;
  // The manipulator takes no animation from expo-image.
  if (animated || type === 'gif') return Infinity;
  const affordable = Math.floor(
    longEdgeOf(header) * Math.sqrt(MAX_DECODED_PIXELS / (width * height)),
  );
  // Android's other decoders skip pixels, which turns fine patterns into moiré.
  const isFiltered = Platform.OS === 'ios' || type === 'jpg' || type === 'webp';
  return isFiltered ? Math.min(wanted, affordable) : affordable;
}

async function decodeAt(uri: string, longEdge: number) {
  const shrunk = await Image.loadAsync(uri, { maxWidth: longEdge, maxHeight: longEdge });
  try {
    return await render(ImageManipulator.manipulate(shrunk));
  } finally {
    shrunk.release();
    // expo-image files away a copy of what it loads, location and all.
    await Image.clearDiskCache();
  }
}

/** Android's scaling is bilinear, which uses every pixel only while a step at most halves. */
function shrinkInSteps(image: ImageRef, { width, height }: Size) {
  const context = ImageManipulator.manipulate(image);
  for (let times = 2 ** Math.ceil(Math.log2(image.width / width) - 1); times >= 1; times /= 2) {
    context.resize({ width: width * times, height: height * times });
  }
  return render(context).finally(() => image.release());
}

/** The header's size, turned the way the decoder turned the photo. */
function uprightSizeOf({ width, height }: Size, decoded: Size): Size {
  // A raw file's header describes only its embedded preview.
  if (longEdgeOf(decoded) >= Math.max(width, height)) {
    return { width: decoded.width, height: decoded.height };
  }
  const isTurned = (width - height) * (decoded.width - decoded.height) < 0;
  return isTurned ? { width: height, height: width } : { width, height };
}

/** A photo at no more than `longEdge`, and the size that it had. Release the image after use. */
export async function loadShrunk(uri: string, header: PhotoHeader, longEdge: number) {
  const decodedEdge = decodedEdgeFor(header, longEdge);
  const decoded = await (decodedEdge < longEdgeOf(header)
    ? decodeAt(uri, decodedEdge)
    : render(ImageManipulator.manipulate(uri)));
  const source = uprightSizeOf(header, decoded);
  // A decoder may round up.
  if (longEdgeOf(decoded) <= longEdge + 1) return { image: decoded, source };
  const size = shrunkBy(source, longEdge / longEdgeOf(source));
  return { image: await shrinkInSteps(decoded, size), source };
}

/** Releases the image that it is given. */
export function turnedImage(image: ImageRef, { degrees, isMirrored }: Turn) {
  const context = ImageManipulator.manipulate(image).rotate(degrees);
  if (isMirrored) context.flip('horizontal');
  return render(context).finally(() => image.release());
}

export const cropOf = (image: ImageRef, { x, y, width, height }: Rect) =>
  render(ImageManipulator.manipulate(image).crop({ originX: x, originY: y, width, height }));

/** Encodes the image at full quality, and releases it. */
export async function takeBytes(image: ImageRef, format: SaveFormat) {
  const { uri } = await image.saveAsync({ format, compress: 1 }).finally(() => image.release());
  const saved = new File(uri);
  return saved.bytes().finally(() => saved.delete());
}
