import type { TextStyle } from '@/lib/canvas/composition';

/** The bundled font files. Bold is each family's own file, never a thickened regular. */
export const FACES: Record<TextStyle['font'], Record<'regular' | 'bold', number>> = {
  sans: {
    regular: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
    bold: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
  },
  serif: {
    regular: require('@expo-google-fonts/noto-serif/400Regular/NotoSerif_400Regular.ttf'),
    bold: require('@expo-google-fonts/noto-serif/700Bold/NotoSerif_700Bold.ttf'),
  },
  mono: {
    regular: require('@expo-google-fonts/noto-sans-mono/400Regular/NotoSansMono_400Regular.ttf'),
    bold: require('@expo-google-fonts/noto-sans-mono/700Bold/NotoSansMono_700Bold.ttf'),
  },
  display: {
    regular: require('@expo-google-fonts/playfair-display/400Regular/PlayfairDisplay_400Regular.ttf'),
    bold: require('@expo-google-fonts/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf'),
  },
  hand: {
    regular: require('@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf'),
    bold: require('@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf'),
  },
};

/** The chosen face, then Sans for what the others lack, such as Korean. */
export function bundledFaces(text: string, { font, bold }: TextStyle) {
  const weight = bold ? 'bold' : 'regular';
  const needsSans = font !== 'sans' && /\P{ASCII}/u.test(text);
  return [FACES[font][weight], ...(needsSans ? [FACES.sans[weight]] : [])];
}

/** Gives the font files that may hold the characters of a text that no face has drawn so far. */
export type Fallback = (need: { text: string; missing: string[]; isBold: boolean }) => number[];
