// One round of sync: read the new plan files, write what the cloud lacks, then fetch pictures.
import { groupBy } from 'es-toolkit';
import { z } from 'zod';

import type { CloudFolder } from '@/lib/device/cloudTypes';
import { type Entry, FORMAT, keyOf } from '@/lib/plan/kinds';
import { emptyPlan, entryAt, type Plan, travellingEntries } from '@/lib/plan/plan';
import { keepDeparted } from '@/lib/plan/recentlyDeleted';
import { inUseUntil, settleStrays } from '@/lib/plan/repairs';
import { isTombstone } from '@/lib/plan/versions';

import { openCloudIndex } from './cloudIndex';
import { createMediaSync } from './mediaSync';
import type { Phone } from './phone';
import { formatOf, isPlanFile, nameFile, packFiles } from './planFile';
import { pull } from './pull';
import { transferEach } from './transferEach';

/** How often a round goes over the whole plan and every picture. The first after launch does. */
const SURVEY_EVERY_MS = 60 * 60 * 1000;

export type Outcome =
  | { state: 'otherAccount' | 'newerFormat' }
  | {
      state: 'synced';
      /** Records that this round changed here. */
      received: number;
      /** Plan files that are listed, but have not arrived. */
      late: number;
      damaged: number;
      picturesDue: number;
      /** Another round has work to do at once. */
      hasMore: boolean;
    };

/** The profiles of edited posts travel with them, so that an earlier deletion takes neither. */
function profilesInUse(plan: Plan, entries: Entry[]) {
  const posts = entries.flatMap(({ kind, value }) =>
    kind === 'post' && !isTombstone(value) ? value : [],
  );
  return Object.entries(groupBy(posts, (post) => post.profileId)).flatMap(([id, own]): Entry[] => {
    const profile = plan.profile.get(id);
    const value = profile && inUseUntil(profile, own);
    return value && value !== profile ? [{ kind: 'profile', id, value }] : [];
  });
}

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

  const unsent = (plan: Plan) =>
    travellingEntries(plan, published).filter((entry) => !index.holds(keyOf(entry), entry.value));

  /** Writes the records that are newer here, and again those held by the `replaced` files. */
  async function publish(folder: CloudFolder, replaced: string[]) {
    const edited = unsent(phone.plan());
    if (edited.length > 0) await phone.merge((current) => profilesInUse(current, edited));
    const plan = phone.plan();
    const keys = new Set([...unsent(plan).map(keyOf), ...index.keysHeldBy(replaced, plan)]);
    const entries = [...keys].flatMap((key) => entryAt(plan, key) ?? []);
    const generation = index.nextGeneration();
    for (const { records, bytes } of packFiles(entries)) {
      await media.uploadFor(folder, records);
      const name = await nameFile(phone, generation, bytes);
      await folder.write('plans', name, bytes);
      index.add(name, { records, hasMore: false });
    }
    published = plan;
  }

  /** Clears out old versions, with what was deleted, and gathers small files into large ones. */
  async function tidy(folder: CloudFolder) {
    const { spent, untidy, isSettled } = index.review(phone.plan());
    if (settleStrays(phone.plan(), isSettled).length > 0) {
      await phone.merge((plan) => {
        const strays = settleStrays(plan, isSettled);
        return [...strays, ...keepDeparted(plan, strays, phone.now())];
      });
    }
    await publish(folder, untidy);
    await transferEach(spent, (name) => folder.remove('plans', name));
    index.forget(spent);
    if (index.isUnderstood()) await media.removeUnused(folder);
  }

  /** Format 1 kept an order apart from its posts, so those files are always read together. */
  function toRead(listed: string[]) {
    const isOld = (name: string) => formatOf(name) < FORMAT;
    const hasOldNews = listed.some((name) => isOld(name) && !index.has(name));
    return listed.filter((name) => !index.has(name) || (hasOldNews && isOld(name)));
  }

  async function sync(folder: CloudFolder): Promise<Outcome> {
    const listing = await folder.list('plans');
    if (listing.some((name) => formatOf(name) > FORMAT)) return { state: 'newerFormat' };
    if (!(await isOwnAccount(folder, listing))) return { state: 'otherAccount' };

    const isSurvey = Math.abs(phone.now() - (surveyedAt ?? Infinity)) > SURVEY_EVERY_MS;
    if (isSurvey) {
      await media.relist(folder);
      index.forgetAheadOf(phone.plan());
      published = emptyPlan;
    }
    const listed = new Set(listing.filter(isPlanFile));
    const { merged, late, damaged } = await pull(phone, index, folder, toRead([...listed]));
    await media.expect(merged);

    const lostInCloud = isSurvey ? await media.findMissing() : [];

    try {
      // What a vanished file held is put back, unless a file on its way may have replaced it.
      const vanished = late > 0 ? [] : index.names().filter((name) => !listed.has(name));
      await publish(folder, vanished);
      index.forget(vanished);
      await media.upload(folder, lostInCloud);
      if (isSurvey && late + damaged === 0) await tidy(folder);
    } catch (error) {
      // A cloud that is too full to write to still has a new phone's pictures.
      while ((await media.downloadSome(folder)).hasMore);
      throw error;
    }
    if (isSurvey) surveyedAt = phone.now();
    const received = merged.length;
    return { state: 'synced', received, late, damaged, ...(await media.downloadSome(folder)) };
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
