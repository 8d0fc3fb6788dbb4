import { useMemo } from 'react';

import { SLIDE_HEIGHTS, SLIDE_WIDTH } from '@/constants/instagram';
import { PictureCanvas } from '@/features/editor/PictureCanvas';
import { MediaImage } from '@/features/media/MediaImage';
import type { Ratio } from '@/lib/canvas/composition';

import { compositionOf, type Item } from './carouselDraft';

interface Props {
  item: Item;
  ratio: Ratio;
  side: number;
}

/** The middle square of an item's first slide. Only one that has been cropped needs painting. */
export function SlideThumbnail({ item, ratio, side }: Props) {
  const source = useMemo(() => {
    const composition = compositionOf(item, ratio);
    return { get: () => composition, subscribe: () => () => undefined };
  }, [item, ratio]);
  if (!item.cropped) {
    const size = { width: side, height: side };
    return <MediaImage media={item.part.slides[0]} size="thumbnail" style={size} />;
  }
  const y = (SLIDE_HEIGHTS[ratio] - SLIDE_WIDTH) / 2;
  const window = { x: 0, y, width: SLIDE_WIDTH, height: SLIDE_WIDTH };
  return <PictureCanvas source={source} width={side} window={window} />;
}
