// Skia can't reach a browser's fonts, so the app serves its own for what the bundled ones lack.
/// <reference types="expo/types/metro-require" />
import scriptRanges from '@fontsource/google-sans/unicode.json';
import japaneseRanges from '@fontsource-variable/noto-sans-jp/unicode.json';
import simplifiedRanges from '@fontsource-variable/noto-sans-sc/unicode.json';
import traditionalRanges from '@fontsource-variable/noto-sans-tc/unicode.json';
import { once } from 'es-toolkit';

import { FACES, type Fallback } from '../faces';

const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const ANYTHING = /./u;

export const emojiFaces: [number] = [
  require('@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf'),
];

const whole =
  (characters: RegExp, regular: number, bold = regular): Fallback =>
  ({ missing, isBold }) =>
    characters.test(missing.join('')) ? [isBold ? bold : regular] : [];

/** A font that comes as many small files, each with its characters as CSS lists them: "U+0E01-0E5B". */
function inSubsets(ranges: Record<string, string>, files: ReturnType<typeof require.context>) {
  const subsets = once(() =>
    Object.entries(ranges).map(([key, list]) => ({
      name: key.replace(/[[\]]/g, ''),
      characters: new RegExp(`[${list.replace(/(?:U\+)?(\w+),?/g, '\\u{$1}')}]`, 'u'),
    })),
  );
  const facesFor: Fallback = ({ missing, isBold }) =>
    subsets()
      .filter(({ characters }) => characters.test(missing.join('')))
      .map(({ name }) => new RegExp(`-${name}-(wght|${isBold ? 700 : 400})-`))
      .flatMap((wanted) => files.keys().filter((file) => wanted.test(file)))
      .map((file) => files<number>(file));
  const has = (character: string) => subsets().some(({ characters }) => characters.test(character));
  return { facesFor, has };
}

const scripts = inSubsets(
  scriptRanges,
  require.context(
    '../../../node_modules/@fontsource/google-sans/files',
    false,
    /sans-(?!latin|greek|cyrillic|vietnamese|hebrew|symbols|canadian)\w+-[47]00-normal\.woff2$/,
  ),
);
const japanese = inSubsets(
  japaneseRanges,
  require.context(
    '../../../node_modules/@fontsource-variable/noto-sans-jp/files',
    false,
    /\d-wght/,
  ),
);
const simplified = inSubsets(
  simplifiedRanges,
  require.context(
    '../../../node_modules/@fontsource-variable/noto-sans-sc/files',
    false,
    /\d-wght/,
  ),
);
const traditional = inSubsets(
  traditionalRanges,
  require.context(
    '../../../node_modules/@fontsource-variable/noto-sans-tc/files',
    false,
    /\d-wght/,
  ),
);

/** The three draw many of the same characters differently, so a text keeps to one if it can. */
const likeliestHan: Fallback = (need) => {
  const han = need.missing.filter((character) => /\p{Script=Han}/u.test(character));
  const font = KANA.test(need.text)
    ? japanese
    : [simplified, traditional, japanese].find(({ has }) => han.every(has));
  return font?.facesFor(need) ?? [];
};

export const fallbacks: Fallback[] = [
  whole(
    /\p{Script_Extensions=Arabic}/u,
    require('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
    require('@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf'),
  ),
  whole(
    /\p{Script=Hebrew}/u,
    require('@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf'),
    require('@expo-google-fonts/noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold.ttf'),
  ),
  scripts.facesFor,
  likeliestHan,
  simplified.facesFor,
  traditional.facesFor,
  japanese.facesFor,
  // Serif has the rarer letters, such as small capitals.
  whole(
    /[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{M}\p{P}\p{Sc}]/u,
    FACES.serif.regular,
    FACES.serif.bold,
  ),
  whole(
    ANYTHING,
    require('@fontsource/noto-sans-math/files/noto-sans-math-latin-400-normal.woff2'),
  ),
  whole(
    ANYTHING,
    require('@fontsource/noto-sans-symbols-2/files/noto-sans-symbols-2-symbols-400-normal.woff2'),
  ),
  whole(
    ANYTHING,
    require('@fontsource-variable/noto-sans-symbols/files/noto-sans-symbols-symbols-wght-normal.woff2'),
  ),
  whole(/\p{Emoji}/u, ...emojiFaces),
];
