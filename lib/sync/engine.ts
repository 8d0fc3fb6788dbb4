// One round of sync: read the new plan files, write what the cloud lacks, then fetch pictures.
import { z } from 'zod';

import type { CloudFolder } from '@/lib/device/cloudTypes';
import { emptyPlan } from '@/lib/plan/plan';
import { recoveredProfile } from '@/lib/plan/profileEdits';
import { keyOf, stampOf } from '@/lib/plan/records';

import { entriesChanged, entryAt, postsIn, rankOf } from './entries';
import { openCloudIndex } from './cloudIndex';
import { createMediaSync } from './mediaSync';
import type { Phone } from './phone';
import { isNewerFormat, isPlanFile, nameFile, packFiles } from './planFile';
import { pull } from './pull';
import { repairsOf } from './repairs';
import { transferEach } from './transferEach';

/** How often a round goes over the whole plan and every picture. The first after launch does. */
const SURVEY_EVERY_MS = 60 * 60 * 1000;

export type Outcome =
  | { state: 'otherAccount' | 'newerFormat' }
  | {
      state: 'synced';
      /** Records that arrived in this round. */
      received: number;
      /** Plan files that are listed, but have not arrived. */
      late: number;
      damaged: number;
      picturesDue: number;
      /** Another round has work to do at once. */
      hasMore: boolean;
    };

/** Run one round at a time. */
export function createSyncEngine(phone: Phone) {
  const index = openCloudIndex(phone);
  const media = createMediaSync(phone);
  let published = emptyPlan;
  let surveyedAt: number | undefined;

  /** iCloud doesn't say whose it is, so an account is known by a file that stays in it. */
  async function isOwnAccount(folder: CloudFolder, listing: string[]) {
    const known = phone.notes.read('account', z.string().parse);
    if (known) return listing.includes(known);
    const found = listing.find((name) => /^account-[\w-]+$/.test(name));
    const marker = found ?? `account-${phone.newId()}`;
    if (!found) await folder.write('plans', marker, new TextEncoder().encode(marker));
    phone.notes.write('account', marker);
    return true;
  }

  /** Writes the records that are newer here, and again those held by the `replaced` files. */
  async function publish(folder: CloudFolder, replaced: string[]) {
    const plan = phone.plan();
    const newer = entriesChanged(published, plan)
      .filter((entry) => rankOf(entry) > (index.holderOf(keyOf(entry))?.rank ?? -1))
      .map(keyOf);
    const keys = new Set([...newer, ...replaced.flatMap(index.keysHeldBy)]);
    const generation = index.nextGeneration();
    for (const { entries, bytes } of packFiles(
      [...keys].flatMap((key) => entryAt(plan, key) ?? []),
    )) {
      await media.uploadFor(folder, postsIn(entries));
      const name = await nameFile(phone, generation, bytes);
      await folder.write('plans', name, bytes);
      index.add(name, entries);
    }
    published = plan;
  }

  /** Clears out old versions, with what was deleted, and gathers small files into large ones. */
  async function tidy(folder: CloudFolder) {
    const { spent, untidy, isSettled } = index.review();
    await phone.merge((plan) =>
      repairsOf(plan, (gone) =>
        isSettled(gone) ? recoveredProfile(plan, gone.id, stampOf(gone)) : undefined,
      ),
    );
    await publish(folder, untidy);
    await transferEach(spent, (name) => folder.remove('plans', name));
    index.forget(spent);
    await media.removeUnused(folder);
  }

  async function sync(folder: CloudFolder): Promise<Outcome> {
    const listing = await folder.list('plans');
    if (listing.some(isNewerFormat)) return { state: 'newerFormat' };
    if (!(await isOwnAccount(folder, listing))) return { state: 'otherAccount' };

    const isSurvey = Math.abs(phone.now() - (surveyedAt ?? Infinity)) > SURVEY_EVERY_MS;
    if (isSurvey) {
      await media.relist(folder);
      index.forgetAheadOf(phone.plan());
      published = emptyPlan;
    }
    const listed = new Set(listing.filter(isPlanFile));
    const unread = [...listed].filter((name) => !index.has(name));
    const { merged, late, damaged } = await pull(phone, index, folder, unread);
    await media.expect(postsIn(merged));

    const unsent = isSurvey ? await media.findMissing() : [];

    try {
      // What a vanished file held is put back, unless a file on its way may have replaced it.
      const vanished = late > 0 ? [] : index.names().filter((name) => !listed.has(name));
      await publish(folder, vanished);
      index.forget(vanished);
      await media.upload(folder, unsent);
      if (isSurvey && late + damaged === 0) await tidy(folder);
    } catch (error) {
      // A cloud that is too full to write to still has a new phone's pictures.
      while ((await media.downloadSome(folder)).hasMore);
      throw error;
    }
    if (isSurvey) surveyedAt = phone.now();
    return {
      state: 'synced',
      received: merged.length,
      late,
      damaged,
      ...(await media.downloadSome(folder)),
    };
  }

  return {
    sync,
    /** Lets the next round merge with whichever account is signed in. */
    adoptAccount() {
      phone.notes.write('account', null);
      phone.notes.write('unused', null);
      surveyedAt = undefined;
    },
  };
}
