import type { SkParagraph } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { Fallback } from './faces';

// A phone falls back to its system fonts for emoji and other scripts, so no more are bundled.
export const emojiFaces: number[] = [];
export const fallbacks: Fallback[] = [];
export const undrawableIn = (_paragraph: SkParagraph): string[] => [];

/** Reads a font that ships inside the app. */
export async function readFace(face: number) {
  const { localUri, uri } = await Asset.fromModule(face).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
