import { type File, FileMode } from 'expo-file-system';

import type { Bytes } from './fileStore';

const PIECE_BYTES = 8e6;

/** Android's `bytes()` holds a file three times over, so a large one is read in pieces. */
export async function bytesIn(file: File): Promise<Bytes> {
  if (file.size <= PIECE_BYTES) return file.bytes();
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let at = 0; at < bytes.length; at += PIECE_BYTES)
      bytes.set(handle.readBytes(PIECE_BYTES), at);
    return bytes;
  } finally {
    handle.close();
  }
}

export const opened = (file: File) => ({ size: file.size, bytes: () => bytesIn(file) });
