// ZIP files, read and written one entry at a time.
import type { FileEntry } from '@zip.js/zip.js';

import type { IncomingDocument, OutgoingDocument } from '@/lib/device/documentTypes';
import type { Bytes } from '@/lib/device/fileStore';

import { inBlocks } from './inBlocks';
import { MAX_FILE_BYTES, MAX_FILES, requireWithinLimits } from './layout';
import { loadZipLibrary } from './zipLibrary';

export const NOT_A_BACKUP = 'This file isn’t a Feed Planner backup.';

/** Stored, Deflate and Deflate64. */
const METHODS = [0, 8, 9];

async function readerOf(size: number, readUint8Array: IncomingDocument['read']) {
  const { Reader } = await loadZipLibrary();
  return Object.assign(new Reader(undefined), { size, readUint8Array });
}

export async function writeZip(document: OutgoingDocument, signal: AbortSignal) {
  const { ZipWriter } = await loadZipLibrary();
  // Pictures don't compress.
  const options = { level: 0, useWebWorkers: false, signal };
  const zip = new ZipWriter(new WritableStream({ write: document.append }), options);
  const total = { files: 0, bytes: 0 };
  return {
    async add(name: string, bytes: Bytes) {
      total.files++;
      total.bytes += bytes.length;
      requireWithinLimits({ ...total, fileBytes: bytes.length });
      await zip.add(
        name,
        await readerOf(bytes.length, async (at, length) => bytes.subarray(at, at + length)),
      );
    },
    async finish() {
      await zip.close();
      if (signal.aborted) throw new Error('Cancelled.');
    },
  };
}

export interface ZippedFile {
  /** Unpacked. Reading stops there, whatever the data says. */
  size: number;
  /** Files are quickest to read in this order. */
  offset: number;
  /** Null if it is damaged. A phone is slow at the checksum, so skip it if there is a better one. */
  read(options?: { checkCrc32: boolean }): Promise<Bytes | null>;
}

async function whyUnreadable(document: IncomingDocument) {
  const isZip = String.fromCharCode(...(await document.read(0, 2))) === 'PK';
  return isZip ? 'This file is cut off or damaged. Copy or download it again.' : NOT_A_BACKUP;
}

async function entriesOf(document: IncomingDocument, signal: AbortSignal) {
  const { ZipReader } = await loadZipLibrary();
  const read = inBlocks(document);
  const reader = await readerOf(document.size, (offset, length) =>
    read(offset, Math.min(length, MAX_FILE_BYTES)),
  );
  // No name is ever used as a path, so none can do harm.
  const zip = new ZipReader(reader, { useWebWorkers: false, filenameValidation: 'tolerant' });
  const entries: FileEntry[] = [];
  let files = 0;
  const onprogress = (_done: number, total: number) => void (files = total);
  try {
    for await (const entry of zip.getEntriesGenerator({ onprogress, signal })) {
      if (files > MAX_FILES) break;
      if (!entry.directory) entries.push(entry);
    }
  } catch (cause) {
    throw new Error(await whyUnreadable(document), { cause });
  }
  requireWithinLimits({ files });
  return entries;
}

/** The files of a ZIP by name. */
export async function readZip(document: IncomingDocument, signal: AbortSignal) {
  const { Uint8ArrayWriter } = await loadZipLibrary();
  const zipped = (entry: FileEntry): ZippedFile => ({
    size: entry.uncompressedSize,
    offset: entry.offset,
    async read(options = { checkCrc32: true }) {
      if (entry.encrypted) throw new Error('This ZIP has a password. Zip it again without one.');
      if (!METHODS.includes(entry.compressionMethod)) {
        throw new Error('This ZIP has an unusual compression. Zip it again in the standard way.');
      }
      return entry.getData(new Uint8ArrayWriter(), { ...options, signal }).catch(() => null);
    },
  });
  const entries = await entriesOf(document, signal);
  // Some Windows tools part folders with a backslash.
  return new Map(entries.map((entry) => [entry.filename.replaceAll('\\', '/'), zipped(entry)]));
}
