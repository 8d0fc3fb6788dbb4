import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { withSystemScreen } from './appActivity';
import { newId } from './crypto';
import type { Documents, IncomingDocument } from './documentTypes';
import { giveWay } from './giveWay';

const copies = () => new Directory(Paths.cache, 'documents');

function newFolder() {
  const folder = new Directory(copies(), newId());
  folder.create({ intermediates: true });
  return folder;
}

function remove(folder: Directory) {
  if (folder.exists) folder.delete();
}

async function open(picked: File): Promise<IncomingDocument> {
  const folder = newFolder();
  const file = new File(folder, 'picked');
  try {
    // iOS has made a copy already. Android lends a descriptor that can be collected mid-read.
    await (Platform.OS === 'ios' ? picked.move(file) : picked.copy(file));
  } catch (error) {
    remove(folder);
    throw error;
  }
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(offset, length) {
      await giveWay();
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      remove(folder);
    },
  };
}

export const documents: Documents = {
  async pick() {
    // Any type, since messengers and drives label a ZIP in many ways.
    const { result } = await withSystemScreen(() => File.pickFileAsync({ mimeTypes: ['*/*'] }));
    return result ? { open: () => open(result) } : undefined;
  },
  async create(name) {
    const folder = newFolder();
    const file = new File(folder, name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return {
      async append(bytes) {
        handle.writeBytes(bytes);
        await giveWay();
      },
      handOver() {
        handle.close();
        return withSystemScreen(() => shareAsync(file.uri, { mimeType: 'application/zip' }));
      },
      async discard() {
        handle.close();
        remove(folder);
      },
    };
  },
  clearCopies: async () => remove(copies()),
  sizeOfCopies: async () => (copies().exists && copies().size) || 0,
};
