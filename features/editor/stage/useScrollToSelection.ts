import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { withTiming } from 'react-native-reanimated';

import { SLIDE_WIDTH } from '@/constants/instagram';
import { boundsOf, type Pose } from '@/lib/canvas/pose';

import type { Editing } from '../editing';
import { stagedPartsOf } from './stagedParts';
import type { Viewport } from './viewport';

/** Brings the selected layer, or else the selected part, into view when it is out of it. A text that is typed shows whole. */
export function useScrollToSelection(
  { middle, post, part, layer, selection }: Editing,
  view: Viewport,
  pose?: Pose,
) {
  const staged = stagedPartsOf(post.value).find(({ key }) => key === part.key);
  const { x = 0, width = 0 } = (pose ? boundsOf(pose) : staged) ?? {};
  const { least, most } = view;

  const reveal = useEffectEvent(() => {
    const now = clamp(middle.get(), least, most);
    const reach = pose ? least : 0;
    const isInView = selection.isTyping
      ? x >= now - reach && x + width <= now + reach
      : x <= now + reach && x + width >= now - reach;
    const aim = x + (pose ? width : SLIDE_WIDTH) / 2;
    if (!isInView) middle.set(withTiming(clamp(aim, least, most), { duration: 220 }));
    else if (now !== middle.get()) middle.set(now);
  });
  useEffect(() => reveal(), [part.key, layer?.id, x, width, least, most, selection.isTyping]);
}
