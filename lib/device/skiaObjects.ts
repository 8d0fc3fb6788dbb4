import type { SkImage } from '@shopify/react-native-skia';

interface SkiaObject {
  dispose(): void;
}

export type Keep = <Made extends SkiaObject>(made: Made | null) => Made;

export const NO_MEMORY =
  'There isn’t enough memory for this picture. Close other apps and try again.';

/** Skia answers null when it can’t get the memory for something. */
export function present<Made>(made: Made | null) {
  if (!made) throw new Error(NO_MEMORY);
  return made;
}

/** Disposes of everything passed to `keep` once the work ends, however it ends. */
export function withDisposal<Result>(work: (keep: Keep) => Result) {
  const kept: SkiaObject[] = [];
  try {
    return work((made) => {
      kept.unshift(present(made));
      return present(made);
    });
  } finally {
    for (const made of kept) made.dispose();
  }
}

/** Lends an image that is being made to some work, and disposes of it once that has settled. */
export async function withImage<Result>(
  making: Promise<SkImage>,
  work: (image: SkImage) => Result | Promise<Result>,
) {
  const image = await making;
  try {
    return await work(image);
  } finally {
    image.dispose();
  }
}
