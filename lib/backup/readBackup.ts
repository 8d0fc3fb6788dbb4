// Finds out what a file holds, or why it can't be restored. It changes nothing.
import { attempt, range, sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { IncomingDocument } from '@/lib/device/documentTypes';
import { canArrive, type Entry, entryOf, FORMAT } from '@/lib/plan/kinds';
import { emptyPlan, withEntries } from '@/lib/plan/plan';
import { hashesIn } from '@/lib/plan/queries';

import {
  type BackupRecord,
  distinctMediaOf,
  type Job,
  MANIFEST,
  manifestSchema,
  mediaName,
  originalName,
  recordsName,
  requireStorable,
  requireWithinLimits,
} from './layout';
import { NOT_A_BACKUP, readZip, type ZippedFile } from './zip';

const DAMAGED = 'This backup is damaged: some of its posts are missing or can’t be read.';

/** In the year 2527. Past it a stamp has too few digits for a later edit to beat it. */
const LAST_STAMP = 2 ** 44;

const objectSchema = z.record(z.string(), z.unknown());

async function readObject(file: ZippedFile | undefined) {
  requireWithinLimits({ recordBytes: file?.size });
  const text = new TextDecoder().decode((await file?.read()) ?? undefined);
  const [, json] = attempt(() => objectSchema.parse(JSON.parse(text)));
  if (!json) throw new Error(DAMAGED);
  return json;
}

/** A backup that was unzipped and zipped again lies in some folder, among other files. */
function locateBackup(zipped: Map<string, ZippedFile>) {
  const [manifest, another] = [...zipped.keys()].filter((name) =>
    `/${name}`.endsWith(`/${MANIFEST}`),
  );
  if (!manifest) throw new Error(NOT_A_BACKUP);
  if (another) throw new Error('This ZIP holds several backups. Zip each one on its own.');
  const folder = manifest.slice(0, -MANIFEST.length);
  return (name: string) => zipped.get(folder + name);
}

async function readManifest(file: ZippedFile | undefined) {
  const json = await readObject(file);
  if (Number(json.format) > FORMAT) {
    throw new Error('This backup is from a newer Feed Planner. Update the app to restore it.');
  }
  const { data } = manifestSchema.safeParse(json);
  if (data?.format !== FORMAT) throw new Error(NOT_A_BACKUP);
  return data;
}

export async function readBackup(document: IncomingDocument, { signal, onProgress }: Job) {
  const fileAt = locateBackup(await readZip(document, signal));
  const { savedAt, recordFiles } = await readManifest(fileAt(MANIFEST));

  const batches = range(recordFiles).map(recordsName).map(fileAt);
  requireWithinLimits({ recordBytes: sumBy(batches, (file) => file?.size ?? 0) });
  const records = new Map<string, BackupRecord[1]>();
  const entries: Entry[] = [];
  for (const [index, file] of batches.entries()) {
    const batch = Object.entries(await readObject(file)).filter(canArrive);
    requireStorable(batch);
    for (const [key, version] of batch) {
      records.set(key, version);
      entries.push(entryOf(key, version));
    }
    onProgress((index + 1) / batches.length);
  }
  const plan = withEntries(emptyPlan, entries);
  if (plan.profile.size === 0 || plan.highestStamp > LAST_STAMP) throw new Error(DAMAGED);
  requireWithinLimits({ profiles: plan.profile.size });

  // The records say which files are wanted, and what each is stored as.
  const wanted = distinctMediaOf([...records]);
  const media = wanted.flatMap((one) => {
    const file = fileAt(mediaName(one));
    return file ? { media: one, file } : [];
  });
  const originals = [...hashesIn([...records])].flatMap((hash) => {
    const file = fileAt(originalName(hash));
    return file ? { hash, file } : [];
  });
  let bytes = 0;
  for (const { file } of [...media, ...originals]) {
    bytes += file.size;
    requireWithinLimits({ bytes, fileBytes: file.size });
  }
  const missing = wanted.length - media.length;
  return { savedAt, plan, records: [...records], media, originals, missing, bytes };
}

export type Backup = Awaited<ReturnType<typeof readBackup>>;
