import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { withSystemScreen } from './appActivity';
import type { PhotoLibrary } from './pictureFile';
import { withTemporaryFile } from './temporaryFile';

const ANDROID_11 = 30;

export const photoLibrary: PhotoLibrary = {
  async requestAdding() {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return true;
    return (await withSystemScreen(() => requestPermissionsAsync(true, []))).granted;
  },
  async add({ name, bytes }) {
    await withTemporaryFile(name, bytes, (uri) => Asset.create(uri));
  },
};
