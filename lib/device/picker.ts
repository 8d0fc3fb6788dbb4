import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { withSystemScreen } from './appActivity';
import { opened } from './fileBytes';
import type { PhotoAccess, PickedPhoto, Picker } from './pickedPhoto';

const ANDROID_13 = 33;
/** Android reports a photo that it can't open as a failure to write the copy. */
const UNREAD = /^ERR_FAILED_TO_(READ_IMAGE|WRITE_FILE)/;

function pickedFrom({ uri, fileName }: ImagePickerAsset): PickedPhoto {
  const file = new File(uri);
  return {
    name: fileName ?? file.name,
    open: async () => opened(file),
    discard: () => file.exists && file.delete(),
  };
}

async function accessFrom(check: typeof getPermissionsAsync): Promise<PhotoAccess> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_13) return 'all';
  const { granted, accessPrivileges } = await check(false, []);
  if (!granted) return 'denied';
  return accessPrivileges === 'limited' ? 'limited' : 'all';
}

/** The picker fails the whole choice over one photo, in words meant for developers. */
function explainUnread(cause: unknown): never {
  if (!UNREAD.test(Object(cause).code) || String(cause).includes('ENOSPC')) throw cause;
  throw new Error(
    'The picker couldn’t hand over a photo, so none was added. If your photos are in the cloud, check your connection and try again.',
    { cause },
  );
}

export const picker: Picker = {
  requestAccess: () => withSystemScreen(() => accessFrom(requestPermissionsAsync)),
  currentAccess: () => accessFrom(getPermissionsAsync),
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
    ).catch(explainUnread);
    return assets?.map(pickedFrom) ?? [];
  },
  async recover() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(result.message);
    return result?.assets?.map(pickedFrom) ?? [];
  },
};
