import { useState } from 'react';

import { SLIDE_WIDTH } from '@/constants/instagram';
import { slidesIn } from '@/lib/plan/draft';

import type { Editing } from '../editing';

const STEPS = [1, 2, Infinity];

export type Zoom = ReturnType<typeof useZoom>;

/** How many slides the stage shows at once: one, two, or all. A banner is always seen whole. */
export function useZoom({ post, family, selection, part, layer, blockOf }: Editing) {
  const [step, setStep] = useState(1);
  const count = slidesIn(post.value.parts);
  const hasChoice = count > 1 && family !== 'banner';
  // All of a text stays in view while it is typed, wherever in it the caret is.
  const typed = selection.isTyping && layer ? blockOf(part.key, layer.id).width : 0;
  const wanted = Math.max(step, Math.ceil(typed / SLIDE_WIDTH));
  const slidesInView = hasChoice ? Math.min(wanted, count) : count;
  const isWhole = slidesInView === count;
  return {
    slidesInView,
    hasChoice,
    isWhole,
    next: () => setStep(isWhole ? 1 : (STEPS.find((each) => each > step) ?? 1)),
  };
}
