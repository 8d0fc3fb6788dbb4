// The phone's photo library. Tests set and read `library`.
import path from 'node:path';

import { File, Paths } from 'expo-file-system';

const listeners = new Set<() => void>();

export const library = {
  /** 'all', 'limited' or 'none'. */
  access: 'all',
  mayAdd: true,
  /** `{ name, buffer }` files that the app may see, newest first. */
  allowed: [],
  /** What the app has added, oldest first. */
  added: [],
  allow(files) {
    library.allowed = files;
    listeners.forEach((listener) => listener());
  },
  reset: () => Object.assign(library, { access: 'all', mayAdd: true, allowed: [], added: [] }),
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
export const presentPermissionsPicker = jest.fn(async () => undefined);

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
    if (!library.mayAdd) throw new Error('Failed to grant permissions');
    if (!path.extname(file.name)) throw new Error(`File '${file.name}' has no extension`);
    library.added.push({ name: file.name, buffer: Buffer.from(await file.bytes()) });
    return new Asset(`ph://${file.name}`);
  });
}
