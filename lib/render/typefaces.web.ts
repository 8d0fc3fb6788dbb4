import type { SkParagraph } from '@shopify/react-native-skia';
import type { Paragraph } from 'canvaskit-wasm';

// Skia can't reach a browser's fonts, so the app serves these when some text needs them.
const SCRIPTS = [
  {
    letters: /\p{Script=Arabic}/u,
    regular: require('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
    bold: require('@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf'),
  },
  {
    letters: /\p{Script=Hebrew}/u,
    regular: require('@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf'),
    bold: require('@expo-google-fonts/noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold.ttf'),
  },
];

export const emojiFaces: number[] = [
  require('@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf'),
];

export const scriptFaces = (text: string, isBold: boolean): number[] =>
  SCRIPTS.filter(({ letters }) => letters.test(text)).map((script) =>
    isBold ? script.bold : script.regular,
  );

/** The characters of a laid-out paragraph that no font here has, and that would draw as boxes. */
export const undrawableIn = (paragraph: SkParagraph) =>
  (paragraph as SkParagraph & { ref: Paragraph }).ref
    .unresolvedCodepoints()
    .map((point) => String.fromCodePoint(point))
    .filter((character) => !/[\s\p{Default_Ignorable_Code_Point}]/u.test(character));

/** In the web build, a required font is its address on the app's own server. */
export async function readFace(face: number) {
  const response = await fetch(String(face)).catch(() => undefined);
  if (!response?.ok) throw new Error('A font didn’t load. Check your connection and try again.');
  return new Uint8Array(await response.arrayBuffer());
}
