// Photos as the system decodes them: off the main thread, upright, and still in their own colours.
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

type Size = { width: number; height: number };

/** Release it after use. */
export type SystemImage = ImageRef;

const render = (context: ImageManipulatorContext) =>
  context.renderAsync().finally(() => context.release());

export const decodeWhole = (uri: string) => render(ImageManipulator.manipulate(uri));

/** Not for an animation, which the manipulator doesn't take from expo-image. */
export async function decodeAt(uri: string, longEdge: number) {
  const shrunk = await Image.loadAsync(uri, { maxWidth: longEdge, maxHeight: longEdge });
  try {
    return await render(ImageManipulator.manipulate(shrunk));
  } finally {
    shrunk.release();
    // expo-image files away a copy of what it loads, location and all.
    await Image.clearDiskCache();
  }
}

/** Scales the image to each size in turn, and releases it. */
export function resizedImage(image: SystemImage, steps: Size[]) {
  const context = ImageManipulator.manipulate(image);
  for (const size of steps) context.resize(size);
  return render(context).finally(() => image.release());
}

/** Turns the image clockwise and then mirrors it, and releases it. */
export function turnedImage(image: SystemImage, turn: { degrees: number; isMirrored: boolean }) {
  const context = ImageManipulator.manipulate(image).rotate(turn.degrees);
  if (turn.isMirrored) context.flip('horizontal');
  return render(context).finally(() => image.release());
}

export const cropOf = (image: SystemImage, { x, y, ...size }: Size & { x: number; y: number }) =>
  render(ImageManipulator.manipulate(image).crop({ originX: x, originY: y, ...size }));

/** Encodes the image at full quality, and releases it. */
export async function takeBytes(image: SystemImage, format: keyof typeof SaveFormat) {
  const saving = image.saveAsync({ format: SaveFormat[format], compress: 1 });
  const saved = new File((await saving.finally(() => image.release())).uri);
  return saved.bytes().finally(() => saved.delete());
}
