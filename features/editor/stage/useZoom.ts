import { useState } from 'react';

import { slidesIn } from '@/lib/plan/draft';

import type { Editing } from '../editing';

const STEPS = [1, 2, Infinity];

export type Zoom = ReturnType<typeof useZoom>;

/** How many slides the stage shows at once: one, two, or all. A banner is always seen whole. */
export function useZoom({ post, family }: Editing) {
  const [step, setStep] = useState(1);
  const count = slidesIn(post.value.parts);
  const hasChoice = count > 1 && family !== 'banner';
  const slidesInView = hasChoice ? Math.min(step, count) : count;
  const isWhole = slidesInView === count;
  return {
    slidesInView,
    hasChoice,
    isWhole,
    next: () => setStep(isWhole ? 1 : (STEPS.find((each) => each > step) ?? 1)),
  };
}
