import { Directory, File, Paths } from 'expo-file-system';

import { newId } from './crypto';
import type { Bytes } from './fileStore';

/** Lends bytes to a native module that takes only files. */
export async function withTemporaryFile<Result>(
  name: string,
  bytes: Bytes,
  work: (uri: string) => Promise<Result>,
) {
  const directory = new Directory(Paths.cache, newId());
  directory.create();
  try {
    const file = new File(directory, name);
    file.write(bytes);
    return await work(file.uri);
  } finally {
    directory.delete();
  }
}
