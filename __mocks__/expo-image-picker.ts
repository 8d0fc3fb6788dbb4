// The system picker. A test says what the person picks next with `willPick`.
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const UNREAD = Platform.OS === 'ios' ? 'ERR_FAILED_TO_READ_IMAGE' : 'ERR_FAILED_TO_WRITE_FILE';

/** Like the real picker, hands over copies in the cache folder. Takes `{ name, buffer }` files. */
export function resultOf(files) {
  const assets = files.map(({ name, buffer }) => {
    // One photo that can't be fetched from the cloud fails the whole choice.
    if (!buffer) throw Object.assign(new Error('Failed to read'), { code: UNREAD });
    const copy = new File(Paths.cache, `picked-${randomUUID()}${path.extname(name)}`);
    copy.write(buffer);
    return { uri: copy.uri, fileName: name, fileSize: buffer.length, type: 'image' };
  });
  return { canceled: false, assets };
}

export const launchImageLibraryAsync = jest.fn(async () => ({ canceled: true, assets: null }));
export const getPendingResultAsync = jest.fn(async () => null);

/** The taps' order is kept only when asked for. Here the library's own order is by name. */
export const willPick = (tapped) =>
  launchImageLibraryAsync.mockImplementationOnce(
    async ({ allowsMultipleSelection, selectionLimit, orderedSelection }) => {
      const files = tapped.slice(0, allowsMultipleSelection ? selectionLimit || undefined : 1);
      if (!orderedSelection) files.sort((a, b) => a.name.localeCompare(b.name));
      return resultOf(files);
    },
  );
