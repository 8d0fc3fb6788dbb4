// A browser runs a plain loop many times faster than Skia's WebAssembly runs a shader.
import { gradePixels } from '@/lib/photo/grading/grade';
import { imageOf, pixelsOf } from '@/lib/photo/rgba';

import type { gradedImage as onPhone } from './gradedImage';

export const gradedImage: typeof onPhone = async (image, grade) => {
  const pixels = pixelsOf(image);
  gradePixels(pixels.rgba, grade);
  return imageOf(pixels);
};
