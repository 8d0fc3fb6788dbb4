import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { withSystemScreen } from './appActivity';
import type { PickedPhoto, Picker } from './pickedPhoto';

const ANDROID_13 = 33;

function pickedFrom({ uri, fileName }: ImagePickerAsset): PickedPhoto {
  const file = new File(uri);
  return {
    name: fileName ?? file.name,
    open: async () => file,
    discard: () => file.exists && file.delete(),
  };
}

export const picker: Picker = {
  async requestAccess() {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_13) return 'all';
    const { granted, accessPrivileges } = await withSystemScreen(() =>
      requestPermissionsAsync(false, []),
    );
    if (!granted) return 'denied';
    return accessPrivileges === 'limited' ? 'limited' : 'all';
  },
  async pick(limit) {
    const { assets } = await withSystemScreen(() =>
      launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: limit !== 1,
        selectionLimit: limit ?? 0,
        orderedSelection: true,
        // Anything less makes the picker recompress the photo.
        quality: 1,
      }),
    );
    return assets?.map(pickedFrom) ?? [];
  },
  async recover() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(result.message);
    return result?.assets?.map(pickedFrom) ?? [];
  },
};
