// The top of the profile in points, for the screen and the saved picture alike.
import { create } from 'zustand';

import { countOf } from '@/components/wording';
import type { Profile } from '@/lib/plan/records';

export const HEADER = {
  margin: 16,
  avatar: 80,
  gap: 20,
  lineGap: 4,
  bioGap: 12,
  handleSize: 18,
  textSize: 15,
};
/** The painter's, so that both break and space their lines alike. */
export const LINE_HEIGHT = 1.25;

export const detailsOf = ({ displayName }: Profile, postCount: number) =>
  [displayName, countOf(postCount, 'post')].filter(Boolean).join('\n');

/** What only the screen can measure: how the words wrapped at its width and size of text. */
export interface HeaderMeasures {
  width: number;
  fontScale: number;
  handleHeight: number;
  detailsHeight: number;
  bioHeight: number;
}

export const useHeaderMeasures = create<HeaderMeasures>(() => ({
  width: 390,
  fontScale: 1,
  handleHeight: 0,
  detailsHeight: 0,
  bioHeight: 0,
}));
