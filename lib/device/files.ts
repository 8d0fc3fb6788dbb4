import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { newId } from './crypto';
import { bytesIn } from './fileBytes';
import type { FileStore, Folder } from './fileStore';
import { giveWay } from './giveWay';

// Thumbnails can be made again, so the system may clear them and backups skip them.
const directoryOf = (folder: Folder) =>
  new Directory(folder === 'thumbnails' ? Paths.cache : Paths.document, folder);

function existing(folder: Folder, name: string) {
  const file = new File(directoryOf(folder), name);
  return file.exists ? file : null;
}

export const files: FileStore = {
  async write(folder, name, bytes) {
    const directory = directoryOf(folder);
    directory.create({ idempotent: true });
    const partialName = `${newId()}.partial`;
    try {
      const partial = new File(directory, partialName);
      partial.write(bytes);
      await partial.move(new File(directory, name), { overwrite: true });
    } finally {
      existing(folder, partialName)?.delete();
    }
  },
  async read(folder, name) {
    const file = existing(folder, name);
    return file && bytesIn(file);
  },
  has: async (folder, name) => existing(folder, name) !== null,
  uri: async (folder, name) => existing(folder, name)?.uri ?? null,
  async list(folder) {
    const directory = directoryOf(folder);
    // Directory.list() would block the screen while it makes a native object for every file.
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  },
  async sizes(folder) {
    const directory = directoryOf(folder);
    const sizes = new Map<string, number>();
    for (const name of await files.list(folder)) {
      sizes.set(name, new File(directory, name).size);
      await giveWay();
    }
    return sizes;
  },
  async remove(folder, names) {
    for (const name of names) existing(folder, name)?.delete();
  },
};
