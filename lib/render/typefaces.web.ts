import type { SkParagraph } from '@shopify/react-native-skia';
import type { Paragraph } from 'canvaskit-wasm';

export { emojiFaces, fallbacks } from './browser/fallbacks';

/** The characters of a laid-out paragraph that no font here has, and that would draw as boxes. */
export const undrawableIn = (paragraph: SkParagraph) =>
  (paragraph as SkParagraph & { ref: Paragraph }).ref
    .unresolvedCodepoints()
    .map((point) => String.fromCodePoint(point))
    .filter((character) => !/[\s\p{Default_Ignorable_Code_Point}]/u.test(character));
