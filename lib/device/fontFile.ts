import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads a font that ships inside the app. */
export async function readFace(face: number) {
  const { localUri, uri } = await Asset.fromModule(face).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
