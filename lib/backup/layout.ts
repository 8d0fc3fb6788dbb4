// What a backup's ZIP holds, under which names, and how much of it at most.
import { chunk, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { MAX_PHOTO_MEGABYTES, MAX_PROFILES } from '@/constants/limits';
import type { Media } from '@/lib/canvas/composition';
import { fileNameOf } from '@/lib/media/mediaFiles';
import { mediaOf } from '@/lib/plan/queries';
import type { Version } from '@/lib/plan/versions';

export type BackupRecord = [key: string, version: Version];

export interface Job {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export const MAX_FILES = 100_000;
export const MAX_FILE_BYTES = MAX_PHOTO_MEGABYTES * 1e6;
const MAX_GIGABYTES = 100;
const MAX_RECORD_MEGABYTES = 64;
/** Android would store a record of 2 MB, and then fail to load the plan. */
const MAX_MEGABYTES_A_RECORD = 1;

export const MANIFEST = 'feed-planner.json';
export const manifestSchema = z.object({
  format: z.int(),
  savedAt: z.iso.datetime(),
  recordFiles: z.int().min(1).max(MAX_FILES),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const recordsName = (index: number) => `records/${index + 1}.json`;
export const mediaName = (media: Media) => `media/${fileNameOf(media)}`;
export const originalName = (hash: string) => `originals/${hash}`;

export const encoded = (json: object) => new TextEncoder().encode(JSON.stringify(json));

export const distinctMediaOf = (records: BackupRecord[]) => uniqBy(mediaOf(records), fileNameOf);

/** Small files go several at a time, since each mostly waits for the disk. Originals can be vast. */
export const inRounds = <Step>(media: Step[], originals: Step[]) => [
  ...chunk(media, 8),
  ...chunk(originals, 1),
];

/** Saving keeps to the limits too, so that it never makes a backup that can't be restored. */
export function requireWithinLimits({
  profiles = 0,
  files = 0,
  bytes = 0,
  fileBytes = 0,
  recordBytes = 0,
  oneRecordBytes = 0,
}) {
  const excess =
    (profiles > MAX_PROFILES && `${MAX_PROFILES} profiles`) ||
    (files > MAX_FILES && `${MAX_FILES.toLocaleString('en')} files`) ||
    (bytes > MAX_GIGABYTES * 1e9 && `${MAX_GIGABYTES} GB`) ||
    (fileBytes > MAX_FILE_BYTES && `${MAX_PHOTO_MEGABYTES} MB in one file`) ||
    (recordBytes > MAX_RECORD_MEGABYTES * 1e6 && `${MAX_RECORD_MEGABYTES} MB of text`) ||
    (oneRecordBytes > MAX_MEGABYTES_A_RECORD * 1e6 &&
      `${MAX_MEGABYTES_A_RECORD} MB of text in one post`);
  if (excess) throw new Error(`This is too large for a backup, which holds at most ${excess}.`);
}

export function requireStorable(records: BackupRecord[]) {
  for (const record of records) requireWithinLimits({ oneRecordBytes: encoded(record).length });
}
