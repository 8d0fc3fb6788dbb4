import type { EditorKind } from '@/features/editor/openEditor';
import { requireText } from '@/features/editor/text/textLayers';
import { requireRoom } from '@/lib/plan/postEdits';

import { type Batch, batchFrom, batchSchema } from './frameEdits';

export const frameKind: EditorKind<Batch> = {
  route: '/frame',
  schema: batchSchema,
  open: ({ parts, ratio }) => batchFrom(parts, ratio),
  compose({ frames, isCarousel }) {
    if (frames.length === 0) throw new Error('Choose a photo first.');
    requireText(frames.flatMap((frame) => frame.textLayers));
    if (!isCarousel) return frames.map((frame) => [frame]);
    requireRoom(frames.length);
    return [frames];
  },
};
