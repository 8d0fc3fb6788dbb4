// The phone's photo library. Tests set and read `library`.
import path from 'node:path';

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const isApple = Platform.OS === 'ios';
const datesAdded = new WeakMap();
const listeners = new Set<() => void>();

export const library = {
  /** 'all', 'limited' or 'none'. */
  access: 'all',
  mayAdd: true,
  /** `{ name, buffer }` files that the app may see, newest first. */
  allowed: [],
  /** What the app has added, oldest first. */
  added: [],
  /** How many more pictures fit. */
  room: Infinity,
  /** Their names as a picker lists them. Pictures of one date come the wrong way round. */
  newestFirst: () =>
    [...library.added]
      .sort((a, b) => datesAdded.get(b) - datesAdded.get(a))
      .map(({ name }) => name),
  allow(files) {
    library.allowed = files;
    listeners.forEach((listener) => listener());
  },
  reset: () =>
    Object.assign(library, { access: 'all', mayAdd: true, allowed: [], added: [], room: Infinity }),
};

export async function getPermissionsAsync(writeOnly = false) {
  const granted = writeOnly ? library.mayAdd : library.access !== 'none';
  const accessPrivileges = writeOnly ? (granted ? 'all' : 'none') : library.access;
  return {
    granted,
    status: granted ? 'granted' : 'denied',
    canAskAgain: granted,
    accessPrivileges,
  };
}

export const requestPermissionsAsync = jest.fn(getPermissionsAsync);
export const presentPermissionsPicker = jest.fn(async () => {
  if (!isApple && Platform.Version < 34)
    throw new Error('presentPermissionsPicker is only available on Android 14+');
});

export function addListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const AssetField = { CREATION_TIME: 'creationTime', MEDIA_TYPE: 'mediaType' };
export const MediaType = { IMAGE: 'image' };

export class Query {
  eq = () => this;
  orderBy = () => this;
  exeForMetadata = async () =>
    library.allowed.map(({ name }) => ({ id: `ph://${name}`, filename: name }));
}

export class Asset {
  id: string;

  constructor(id) {
    this.id = id;
  }
  async getUri() {
    const { name, buffer } = library.allowed.find((file) => `ph://${file.name}` === this.id);
    const file = new File(Paths.cache, `library-${name}`);
    file.write(buffer);
    return file.uri;
  }
  static create = jest.fn(async (uri) => {
    const file = new File(uri);
    const needsPermission = isApple || !(Platform.Version >= 30);
    if (needsPermission && !library.mayAdd) throw new Error('Failed to grant permissions');
    if (!path.extname(file.name)) throw new Error(`File '${file.name}' has no extension`);
    if (library.room-- <= 0) {
      throw new Error(
        isApple
          ? 'The operation couldn’t be completed. (PHPhotosErrorDomain error 3305.)'
          : 'java.io.IOException: write failed: ENOSPC (No space left on device)',
      );
    }
    const picture = { name: file.name, buffer: Buffer.from(await file.bytes()) };
    library.added.push(picture);
    // MediaStore keeps whole seconds. Photos keeps the order of adding.
    datesAdded.set(picture, isApple ? library.added.length : Math.floor(Date.now() / 1000));
    return new Asset(`ph://${file.name}`);
  });
}
