// iCloud. The library touches only the phone's copy of the container, and the index knows the rest.
import { union } from 'es-toolkit';
import { File } from 'expo-file-system';
import { CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';

import type { Area, Cloud, CloudFolder } from './cloudTypes';
import { iCloudIndex } from './iCloudIndex';
import { withTemporaryFile } from './temporaryFile';

// Always passed: without a scope, downloadFile copies nothing and reports success.
const SCOPE = CloudStorageScope.AppData;
const ANY_BYTES = { mimeType: 'application/octet-stream' };

// Plans lie in the root, since two phones that each make a folder can end up with two.
const DIRECTORIES: Record<Area, string> = { plans: '/', media: '/media/' };

/** A file that is not on this phone may be listed as `.NAME.icloud`. */
const STAND_IN = /^\.(.+)\.icloud$/;
const pathsOf = (area: Area, name: string) =>
  [DIRECTORIES[area] + name, `${DIRECTORIES[area]}.${name}.icloud`] as const;

/** The library copies bytes only between files, which it takes as decoded paths. */
const pathOf = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

async function namesOnPhone(directory: string) {
  if (!(await CloudStorage.exists(directory, SCOPE))) return [];
  return (await CloudStorage.readdir(directory, SCOPE)).map((name) => name.replace(STAND_IN, '$1'));
}

/** Written here, and not seen in the index yet. */
const unindexed: Record<Area, Set<string>> = { plans: new Set(), media: new Set() };

async function countUnindexed(area: Area) {
  if (unindexed[area].size === 0) return 0;
  for (const name of await iCloudIndex.list(DIRECTORIES[area])) unindexed[area].delete(name);
  return unindexed[area].size;
}

const folder: CloudFolder = {
  list: async (area) =>
    union(await iCloudIndex.list(DIRECTORIES[area]), await namesOnPhone(DIRECTORIES[area])),
  read: (area, name) =>
    withTemporaryFile(name, new Uint8Array(), async (uri) => {
      const file = new File(uri);
      // A download refuses to replace a file.
      file.delete();
      const path = DIRECTORIES[area] + name;
      try {
        await CloudStorage.downloadFile(path, pathOf(uri), SCOPE);
      } catch {
        // iOS refuses to fetch a file that is gone, or that it hasn't heard of yet.
        await Promise.allSettled([iCloudIndex.download(path)]);
        return null;
      }
      return file.bytes();
    }),
  async write(area, name, bytes) {
    await withTemporaryFile(name, bytes, (uri) =>
      CloudStorage.uploadFile(DIRECTORIES[area] + name, pathOf(uri), ANY_BYTES, SCOPE),
    );
    unindexed[area].add(name);
  },
  async remove(area, name) {
    for (const path of pathsOf(area, name)) {
      if (await CloudStorage.exists(path, SCOPE)) await CloudStorage.unlink(path, SCOPE);
    }
    unindexed[area].delete(name);
  },
  async countUnsent() {
    const unknown = (await countUnindexed('plans')) + (await countUnindexed('media'));
    const { waiting, isFull } = await iCloudIndex.uploads();
    if (isFull) throw new Error('Your iCloud is full.');
    return unknown + waiting;
  },
};

export const cloud: Cloud | null = {
  name: 'iCloud',
  open: async () => ((await CloudStorage.isCloudAvailable()) ? folder : null),
  onArrival: iCloudIndex.onArrival,
};
