import { delay } from 'es-toolkit';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { withSystemScreen } from './appActivity';
import type { PhotoLibrary } from './pictureFile';
import { withTemporaryFile } from './temporaryFile';

const ANDROID_11 = 30;
/** Files are dated by a coarser clock, which can be this far behind. */
const FILE_CLOCK_LAG_MS = 50;
/** All that Photos says on a full iPhone. */
const NOT_ENOUGH_SPACE = /PHPhotosErrorDomain\D+3305/;

let lastAddedAt = 0;

/** Android dates a picture to the whole second, and a picker lists those that tie in any order. */
async function awaitUnusedSecond(signal?: AbortSignal) {
  const unusedFrom = (Math.floor(lastAddedAt / 1000) + 1) * 1000 + FILE_CLOCK_LAG_MS;
  const now = Date.now();
  if (now >= lastAddedAt && now < unusedFrom) await delay(unusedFrom - now, { signal });
}

export const photoLibrary: PhotoLibrary = {
  async requestAdding() {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return true;
    return (await withSystemScreen(() => requestPermissionsAsync(true, []))).granted;
  },
  async add({ name, bytes }, signal) {
    if (Platform.OS === 'android') await awaitUnusedSecond(signal);
    await withTemporaryFile(name, bytes, (uri) => Asset.create(uri)).catch((cause: unknown) => {
      if (!NOT_ENOUGH_SPACE.test(String(cause))) throw cause;
      throw new Error('There isn’t enough space in Photos.', { cause });
    });
    lastAddedAt = Date.now();
  },
};
