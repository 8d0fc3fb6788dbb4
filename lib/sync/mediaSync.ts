// Pictures travel under their hashes. Picked originals and thumbnails stay on the phone.
import { z } from 'zod';

import type { Media } from '@/lib/canvas/composition';
import type { CloudFolder } from '@/lib/device/cloudTypes';
import type { Entry } from '@/lib/plan/kinds';
import { travellingEntries } from '@/lib/plan/plan';
import { coverOf, hashesIn, hashOfFile, mediaOf } from '@/lib/plan/queries';
import { isTombstone } from '@/lib/plan/versions';

import type { Phone } from './phone';
import { transferEach } from './transferEach';

/** Downloads come in rounds, so that an edit needn't wait for a whole library. */
const DOWNLOADS_A_ROUND = 40;
const UNUSED_KEPT_MS = 14 * 24 * 60 * 60 * 1000;
/** Keeps the note far below Android's 2 MB for one value. */
const UNUSED_NOTED = 5000;
const MEDIA_NAME = /^[0-9a-f]{64}\.\w+$/;

const unusedSchema = z.object({ since: z.number(), names: z.array(z.string()) });

export function createMediaSync({ media: local, notes, now, plan, sha256Of }: Phone) {
  let inCloud = new Set<string>();
  const wanted = new Map<string, Media>();
  /** Tried without success, and tried again once nothing else is wanted. */
  const late = new Map<string, Media>();

  const byName = (media: Media[]) => [...new Map(media.map((one) => [local.nameOf(one), one]))];

  /** The covers of the newest posts come first, since the grid shows those. */
  function usedBy(entries: Entry[]) {
    const newest = entries
      .flatMap(({ kind, value }) => (kind === 'post' && !isTombstone(value) ? value : []))
      .sort((a, b) => b.createdAt - a.createdAt);
    return byName([...newest.map(coverOf), ...mediaOf(entries)]);
  }

  const upload = (folder: CloudFolder, used: [string, Media][]) =>
    transferEach(
      used.filter(([name]) => !inCloud.has(name)),
      async ([name, media]) => {
        const bytes = await local.read(media);
        if (!bytes) return;
        await folder.write('media', name, bytes);
        inCloud.add(name);
      },
    );

  return {
    async relist(folder: CloudFolder) {
      inCloud = new Set((await folder.list('media')).filter((name) => MEDIA_NAME.test(name)));
      wanted.clear();
      late.clear();
    },

    uploadFor: (folder: CloudFolder, records: unknown) => upload(folder, byName(mediaOf(records))),

    /** Wants the pictures of records from the cloud, listed or not: they may be on their way. */
    async expect(entries: Entry[]) {
      for (const [name, media] of usedBy(entries)) {
        if (!(await local.has(media))) wanted.set(name, media);
      }
    },

    /** Wants what this phone has lost, and returns what the cloud has lost. */
    async findMissing() {
      const here = new Set(await local.names());
      const used = usedBy(travellingEntries(plan()));
      for (const [name, media] of [...used, ...byName(mediaOf([...plan().kept.values()]))]) {
        if (!here.has(name) && inCloud.has(name)) wanted.set(name, media);
      }
      return used.filter(([name]) => here.has(name) && !inCloud.has(name));
    },

    upload,

    /** Removes pictures that no post has used for two weeks. Call it only with the whole plan. */
    async removeUnused(folder: CloudFolder) {
      const used = hashesIn(travellingEntries(plan()));
      const unused = new Set([...inCloud].filter((name) => !used.has(hashOfFile(name))));
      const noted = notes.read('unused', unusedSchema.parse);
      const still = noted?.names.filter((name) => unused.has(name)) ?? [];
      if (noted && still.length > 0 && now() - noted.since < UNUSED_KEPT_MS) {
        return notes.write('unused', { since: Math.min(noted.since, now()), names: still });
      }
      await transferEach(still, async (name) => {
        inCloud.delete(name);
        unused.delete(name);
        await folder.remove('media', name);
      });
      notes.write('unused', { since: now(), names: [...unused].slice(0, UNUSED_NOTED) });
    },

    async downloadSome(folder: CloudFolder) {
      if (wanted.size === 0) late.forEach((media, name) => wanted.set(name, media));
      await transferEach([...wanted].slice(0, DOWNLOADS_A_ROUND), async ([name, media]) => {
        // Set aside first, so that a file which always fails can't hold up the others.
        wanted.delete(name);
        late.set(name, media);
        if (await local.has(media)) return void late.delete(name);
        const bytes = await folder.read('media', name);
        if (!bytes || (await sha256Of(bytes)) !== media.sha256) return;
        await local.save(bytes, media);
        inCloud.add(name);
        late.delete(name);
      });
      return {
        picturesDue: new Set([...wanted.keys(), ...late.keys()]).size,
        hasMore: wanted.size > 0,
      };
    },
  };
}
