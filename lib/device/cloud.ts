// iCloud. These calls touch only the phone's copy of the container; iOS moves the files in its time.
import { File } from 'expo-file-system';
import { CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';

import type { Area, Cloud, CloudFolder } from './cloudTypes';
import { withTemporaryFile } from './temporaryFile';

// Always passed: without a scope, downloadFile copies nothing and reports success.
const SCOPE = CloudStorageScope.AppData;
const ANY_BYTES = { mimeType: 'application/octet-stream' };

// Plans lie in the root, since two phones that each make a folder can end up with two.
const DIRECTORIES: Record<Area, string> = { plans: '/', media: '/media/' };

/** A file that is not on this phone yet is listed as `.NAME.icloud`. */
const STAND_IN = /^\.(.+)\.icloud$/;
const pathsOf = (area: Area, name: string) =>
  [DIRECTORIES[area] + name, `${DIRECTORIES[area]}.${name}.icloud`] as const;

/** The library copies bytes only between files, which it takes as decoded paths. */
const pathOf = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

const folder: CloudFolder = {
  async list(area) {
    if (!(await CloudStorage.exists(DIRECTORIES[area], SCOPE))) return [];
    const names = await CloudStorage.readdir(DIRECTORIES[area], SCOPE);
    return [...new Set(names.map((name) => name.replace(STAND_IN, '$1')))];
  },
  read: (area, name) =>
    withTemporaryFile(name, new Uint8Array(), async (uri) => {
      const file = new File(uri);
      // A download refuses to replace a file.
      file.delete();
      const paths = pathsOf(area, name);
      try {
        await CloudStorage.downloadFile(paths[0], pathOf(uri), SCOPE);
      } catch {
        // At most one of the two names exists, and iOS refuses the other.
        await Promise.allSettled(paths.map((path) => CloudStorage.triggerSync(path, SCOPE)));
        return null;
      }
      return file.bytes();
    }),
  write: (area, name, bytes) =>
    withTemporaryFile(name, bytes, (uri) =>
      CloudStorage.uploadFile(DIRECTORIES[area] + name, pathOf(uri), ANY_BYTES, SCOPE),
    ),
  async remove(area, name) {
    for (const path of pathsOf(area, name)) {
      if (await CloudStorage.exists(path, SCOPE)) await CloudStorage.unlink(path, SCOPE);
    }
  },
};

export const cloud: Cloud | null = {
  name: 'iCloud',
  open: async () => ((await CloudStorage.isCloudAvailable()) ? folder : null),
};
