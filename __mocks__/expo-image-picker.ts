// The system picker. A test says what the person picks next with `willPick`.
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { File, Paths } from 'expo-file-system';

/** Like the real picker, hands over copies in the cache folder. Takes `{ name, buffer }` files. */
export function resultOf(files) {
  const assets = files.map(({ name, buffer }) => {
    const copy = new File(Paths.cache, `picked-${randomUUID()}${path.extname(name)}`);
    copy.write(buffer);
    return { uri: copy.uri, fileName: name, fileSize: buffer.length, type: 'image' };
  });
  return { canceled: false, assets };
}

export const launchImageLibraryAsync = jest.fn(async () => ({ canceled: true, assets: null }));
export const getPendingResultAsync = jest.fn(async () => null);

export const willPick = (files) =>
  launchImageLibraryAsync.mockImplementationOnce(async ({ selectionLimit }) =>
    resultOf(files.slice(0, selectionLimit || undefined)),
  );
