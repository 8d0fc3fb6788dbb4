// Our own presets, in the units of the sliders. Each is mild enough to suit a whole feed.
import type { PresetName, Sliders } from '@/lib/canvas/composition';

export type Rgb = readonly [red: number, green: number, blue: number];

export interface Recipe extends Sliders {
  /** More of the Shadows and Highlights sliders for each channel, which tones them. */
  toning?: { shadows: Rgb; highlights: Rgb };
}

export const PRESETS: Record<PresetName, Recipe> = {
  clear: { exposure: 5, contrast: 28, highlights: -18, shadows: 18, saturation: 16 },
  linen: {
    ...{ exposure: 16, contrast: -8, highlights: -14, shadows: 22 },
    ...{ warmth: 7, tint: 4, saturation: -18, fade: 12 },
  },
  honey: {
    ...{ exposure: 3, contrast: 16, warmth: 22, tint: 5, saturation: 2, fade: 10 },
    toning: { shadows: [7, 0, -6], highlights: [4, 2, -8] },
  },
  coast: {
    ...{ exposure: 8, contrast: 12, shadows: 10, warmth: -14, saturation: -6 },
    toning: { shadows: [-12, 3, 9], highlights: [0, 2, 2] },
  },
  film: {
    ...{ contrast: 34, highlights: -22, warmth: 7, saturation: -14, fade: 46 },
    toning: { shadows: [-9, 4, 3], highlights: [8, 1, -7] },
  },
  moss: {
    ...{ exposure: -10, contrast: 26, highlights: -30, tint: -6, saturation: -30, fade: 22 },
    toning: { shadows: [-6, 3, -2], highlights: [6, 2, -6] },
  },
  dusk: {
    ...{ exposure: -4, contrast: 14, highlights: -12, tint: 10, saturation: -10, fade: 26 },
    toning: { shadows: [-2, -2, 14], highlights: [14, 0, -4] },
  },
  ink: { contrast: 48, shadows: 8, saturation: -100, fade: 10 },
};
