import { attempt, chunk } from 'es-toolkit';

import type { OutgoingDocument } from '@/lib/device/documentTypes';
import { files } from '@/lib/device/files';
import { readMedia } from '@/lib/media/mediaFiles';
import { FORMAT, keyOf } from '@/lib/plan/kinds';
import { type Plan, travellingEntries } from '@/lib/plan/plan';
import { hashesIn } from '@/lib/plan/queries';
import { isLive, type Live, type Version } from '@/lib/plan/versions';
import { withoutPrivateData } from '@/protocol/photoFile';

import {
  type BackupRecord,
  distinctMediaOf,
  encoded,
  inRounds,
  type Job,
  type Manifest,
  MANIFEST,
  mediaName,
  originalName,
  recordsName,
  requireStorable,
  requireWithinLimits,
} from './layout';
import { writeZip } from './zip';

/** Keeps each pause of the screen short, on saving and on reading. */
const RECORDS_A_FILE = 200;

/** It goes by `profileId` rather than by kind, so that a newer release's records come too. */
function recordsOf(plan: Plan, profileId?: string) {
  const isWanted = (record: Live) => !profileId || (record.profileId ?? record.id) === profileId;
  return travellingEntries(plan).flatMap((entry): BackupRecord[] => {
    const version: Version = entry.value;
    return isLive(version) && isWanted(version) ? [[keyOf(entry), version]] : [];
  });
}

/** An original whose location can't be taken out stays behind. */
async function readBareOriginal(hash: string) {
  const bytes = await files.read('originals', hash);
  return bytes && attempt(() => withoutPrivateData(bytes))[1];
}

async function picturesOf(records: BackupRecord[]) {
  const named = hashesIn(records);
  const originals = (await files.list('originals')).filter((hash) => named.has(hash));
  return inRounds(
    distinctMediaOf(records).map((one) => ({
      name: mediaName(one),
      read: () => readMedia(one),
    })),
    originals.map((hash) => ({ name: originalName(hash), read: () => readBareOriginal(hash) })),
  );
}

const readRound = (round: Awaited<ReturnType<typeof picturesOf>>[number]) =>
  Promise.all(round.map(async ({ name, read }) => ({ name, bytes: await read() })));

/** Writes a plan, or one of its profiles. Resolves to how many pictures it had to leave out. */
export async function writeBackup(
  document: OutgoingDocument,
  { plan, profileId }: { plan: Plan; profileId?: string },
  { signal, onProgress }: Job,
) {
  requireWithinLimits({ profiles: profileId ? 1 : plan.profile.size });
  const records = recordsOf(plan, profileId);
  const batches = chunk(records, RECORDS_A_FILE);
  const zip = await writeZip(document, signal);

  const savedAt = new Date().toISOString();
  const manifest: Manifest = { format: FORMAT, savedAt, recordFiles: batches.length };
  await zip.add(MANIFEST, encoded(manifest));

  let recordBytes = 0;
  for (const [index, batch] of batches.entries()) {
    requireStorable(batch);
    const bytes = encoded(Object.fromEntries(batch));
    recordBytes += bytes.length;
    requireWithinLimits({ recordBytes });
    await zip.add(recordsName(index), bytes);
  }

  const rounds = await picturesOf(records);
  let leftOut = 0;
  let ahead: ReturnType<typeof readRound> | undefined;
  for (const [index, round] of rounds.entries()) {
    const pictures = await (ahead ?? readRound(round));
    // Small files are read while the last are written. An original, alone in its round, waits.
    const next = rounds[index + 1] ?? [];
    ahead = next.length > 1 ? readRound(next) : undefined;
    // A failure is reported when that round's turn comes.
    void Promise.allSettled([ahead]);
    for (const { name, bytes } of pictures) {
      if (bytes) await zip.add(name, bytes);
      else leftOut++;
    }
    onProgress((index + 1) / rounds.length);
  }
  await zip.finish();
  return { leftOut };
}
