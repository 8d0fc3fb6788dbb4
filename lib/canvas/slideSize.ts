import { clamp } from 'es-toolkit';

import { SLIDE_HEIGHTS, SLIDE_WIDTH, TALLEST_POST, WIDEST_POST } from '@/constants/instagram';

import type { Media, Ratio } from './composition';
import type { Size } from './geometry';

/** The ratios that any post can take. */
export const POST_RATIOS = ['4:5', '1:1', '3:4'] as const;

export const slideSize = (ratio: Ratio): Size => ({
  width: SLIDE_WIDTH,
  height: SLIDE_HEIGHTS[ratio === 'original' ? '4:5' : ratio],
});

/** A photo's own shape at the export's width, kept within what Instagram accepts. */
export function ownShape({ width, height }: Size): Size {
  const shortest = Math.ceil(SLIDE_WIDTH / WIDEST_POST);
  return {
    width: SLIDE_WIDTH,
    height: clamp(Math.round((SLIDE_WIDTH * height) / width), shortest, SLIDE_WIDTH / TALLEST_POST),
  };
}

/** The size that a slide is saved at. One that the painter drew, always a PNG, has it already. */
export const postedSize = ({ format, width, height }: Media): Size =>
  format === 'png' && width === SLIDE_WIDTH ? { width, height } : ownShape({ width, height });
