import type { SkParagraph } from '@shopify/react-native-skia';

import type { Fallback } from './faces';

// A phone falls back to its system fonts for emoji and other scripts, so no more are bundled.
export const emojiFaces: number[] = [];
export const fallbacks: Fallback[] = [];
export const undrawableIn = (_paragraph: SkParagraph): string[] => [];
