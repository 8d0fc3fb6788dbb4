import type { SkTypeface, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { readFace } from '@/lib/device/fontFile';
import { Skia } from '@/lib/device/skia';

import type { TextRun } from './textRuns';
import { fallbacks } from './typefaces';

interface Family {
  face: number;
  name: string;
  typeface: SkTypeface;
}

const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/gu;

let provider: SkTypefaceFontProvider | undefined;
export const fonts = () => (provider ??= Skia.TypefaceFontProvider.Make());
const families = new Map<number, Promise<Family>>();

async function register(face: number): Promise<Family> {
  const data = Skia.Data.fromBytes(await readFace(face));
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
  data.dispose();
  if (!typeface) throw new Error('A font could not be read.');
  const name = `face-${face}`;
  fonts().registerFont(typeface, name);
  return { face, name, typeface };
}

/** Loads a font file once, as a family of its own. A failed load is tried again next time. */
function familyOf(face: number) {
  const family = families.get(face) ?? register(face);
  families.set(face, family);
  return family.catch((error: unknown) => {
    families.delete(face);
    throw error;
  });
}

/** Loads a run's own faces, then one fallback after another while some character has no glyph. */
export async function familiesFor({ text, faces }: TextRun, isBold: boolean) {
  const loaded = await Promise.all(faces.map(familyOf));
  let missing = [...new Set(text.match(VISIBLE))];
  for (const facesFor of fallbacks) {
    missing = missing.filter(
      (character) => !loaded.some(({ typeface }) => typeface.getGlyphIDs(character)[0]),
    );
    if (missing.length === 0) break;
    loaded.push(...(await Promise.all(facesFor({ text, missing, isBold }).map(familyOf))));
  }
  return loaded;
}
