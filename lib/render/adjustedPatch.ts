import type { PhotoMark } from '@/lib/canvas/scene';
import { gradeOf } from '@/lib/photo/grading/grade';
import type { Patch } from '@/lib/photo/photoSource';

import { gradedImage } from './gradedImage';

/** Uses up the patch. Each pixel's colour depends on that pixel alone, so patches still join. */
export async function adjustedPatch(patch: Patch, { adjust }: PhotoMark): Promise<Patch> {
  if (!adjust) return patch;
  try {
    return { ...patch, image: await gradedImage(patch.image, gradeOf(adjust)) };
  } finally {
    patch.image.dispose();
  }
}
