import { sumBy } from 'es-toolkit';
import { clear, createStore, delMany, getMany, set, values } from 'idb-keyval';

import { chooseFiles, download } from './browserFiles';
import { newId } from './crypto';
import type { Documents, IncomingDocument } from './documentTypes';
import type { Bytes } from './fileStore';

// A stored Blob lives on disk, and so does a Blob that is joined from stored ones.
const pieces = createStore('feed-planner-documents', 'documents');
const PIECE_BYTES = 8e6;

const opened = (file: File): IncomingDocument => ({
  size: file.size,
  read: async (offset, length) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  close: () => undefined,
});

export const documents: Documents = {
  async pick() {
    const [file] = await chooseFiles({ accept: '.zip,application/zip', multiple: false });
    return file && { open: async () => opened(file) };
  },
  async create(name) {
    const keys: string[] = [];
    let waiting: Bytes[] = [];
    let waitingBytes = 0;
    function storePiece() {
      const [key, piece] = [newId(), new Blob(waiting)];
      keys.push(key);
      [waiting, waitingBytes] = [[], 0];
      return set(key, piece, pieces);
    }
    return {
      async append(bytes) {
        waiting.push(bytes);
        waitingBytes += bytes.length;
        if (waitingBytes >= PIECE_BYTES) await storePiece();
      },
      async handOver() {
        const stored = await getMany<Blob>(keys, pieces);
        if (!stored.every(Boolean)) throw new Error('The browser cleared the file. Try again.');
        download(name, new Blob([...(stored as Blob[]), ...waiting], { type: 'application/zip' }));
      },
      discard: () => delMany(keys, pieces),
    };
  },
  clearCopies: () => clear(pieces),
  sizeOfCopies: async () => sumBy(await values<Blob>(pieces), ({ size }) => size),
};
