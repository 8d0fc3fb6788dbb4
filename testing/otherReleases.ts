// What phones on an older and on a newer release put in the cloud.
import { createHash } from 'node:crypto';

import { isPlanKey } from '@/lib/plan/kinds';
import { emptyPlan, withEntries } from '@/lib/plan/plan';
import { parseEntry } from '@/lib/storage/storedEntries';
import { upgradeWrites } from '@/lib/storage/upgrade';

import { mediaOf } from './plans';
import { memoryPhone, pictureNameOf } from './syncPhones';

export function writePlanFile(cloud, format, records) {
  const bytes = new TextEncoder().encode(JSON.stringify(records));
  const generation = String(cloud.files.plans.size).padStart(10, '0');
  const name = `plan-${format}-${generation}-${createHash('sha256').update(bytes).digest('hex')}.json`;
  cloud.files.plans.set(name, bytes);
  return name;
}

/** A phone on format 1 with profile `old`. As that release does, it pauses at a newer file. */
export function formatOnePhone(cloud, clock) {
  const stored = {};
  const pictures = new Map();
  let unsent = {};
  let latest = 0;

  function write(key, fields) {
    const before = stored[key];
    const kept = ['profileId', 'status', 'caption', 'scheduledNote', 'parts']
      .filter((field) => before?.parts && !(field in fields))
      .map((field) => [field, before.keptSince?.[field] ?? before.updatedAt]);
    latest = Math.max(clock.now, latest + 1);
    const stamps = { updatedAt: latest, ...(kept[0] && { keptSince: Object.fromEntries(kept) }) };
    unsent[key] = stored[key] = { id: key.split(':')[1], ...before, ...fields, ...stamps };
  }
  const order = () => stored['order:old']?.postIds ?? [];
  write('profile:old', { handle: 'old', sortIndex: 0, createdAt: clock.now });

  return {
    order,
    captionOf: (id) => stored[`post:${id}`].caption,
    type: (id, caption) => write(`post:${id}`, { caption }),
    arrange: (postIds) => write('order:old', { postIds }),
    addPost(id) {
      const media = mediaOf(id);
      const crop = { cropX: 0.5, cropY: 0.5, cropScale: 1, quarterTurns: 0, flipped: false };
      const photo = { media, fit: 'fill', ...crop };
      const composition = { layout: 'photo', ratio: 'original', photo, bgColor: '#ffffff' };
      const parts = [{ composition, slides: [media] }];
      pictures.set(pictureNameOf(id), new TextEncoder().encode(id));
      write(`post:${id}`, {
        profileId: 'old',
        status: 'planned',
        caption: '',
        parts,
        createdAt: clock.now,
      });
      write('order:old', { postIds: [id, ...order()] });
    },
    sync() {
      if ([...cloud.files.plans.keys()].some((name) => name.startsWith('plan-2-'))) return;
      pictures.forEach((bytes, name) => cloud.files.media.set(name, bytes));
      const ranks = Object.entries(unsent).map(([key, { updatedAt }]) => [key, updatedAt * 2 + 1]);
      stored[`local:sync:${writePlanFile(cloud, 1, unsent)}`] = {
        ranks: Object.fromEntries(ranks),
      };
      unsent = {};
    },
    /** The same phone, on this release. */
    upgraded() {
      const texts = Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]);
      const entries = upgradeWrites(new Map(texts), 'upgrade')
        .filter(([key, text]) => text && isPlanKey(key))
        .map(([key, text]) => parseEntry(key, JSON.parse(text)));
      const backupOf = { plan: withEntries(emptyPlan, entries), pictures };
      return memoryPhone('upgraded', cloud, { clock, backupOf });
    },
  };
}
