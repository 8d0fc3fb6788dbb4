// Rewrites what format 1 stored. It is one batch, so a crash leaves the old plan or the new.
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { Write } from '@/lib/device/keyValueStore';
import { DRAFTS_KEY } from '@/lib/plan/draft';
import { type OldDraft, type OldPost, upgradeDrafts } from '@/lib/plan/format1/drafts';
import { isOrderKey, placedByOrder, upgradeVersion } from '@/lib/plan/format1/versions';
import { isPlanKey, keyOf } from '@/lib/plan/kinds';
import { isLive, isVersion, type Version } from '@/lib/plan/versions';

const CLOUD_FILE_NOTE = 'local:sync:plan-1-';
/** A rank was twice a stamp, and a little more. */
const noteSchema = z.object({ ranks: z.record(z.string(), z.number()) });

export function upgradeWrites(texts: ReadonlyMap<string, string>, writer: string): Write[] {
  const keys = [...texts.keys()];
  const read = (key: string) => attempt((): unknown => JSON.parse(texts.get(key) ?? ''))[1];

  const notes = keys.filter((key) => key.startsWith(CLOUD_FILE_NOTE));
  const sharedUntil = new Map<string, number>();
  for (const note of notes) {
    for (const [key, rank] of Object.entries(noteSchema.safeParse(read(note)).data?.ranks ?? {})) {
      sharedUntil.set(key, Math.max(sharedUntil.get(key) ?? 0, Math.floor(rank / 2)));
    }
  }

  // A damaged record is left as it is, for the load to set aside.
  const records = new Map<string, Version>();
  for (const key of keys.filter((each) => isPlanKey(each) && !isOrderKey(each))) {
    const old = read(key);
    const unshared = { after: sharedUntil.get(key) ?? 0, writer };
    const [, upgraded] = attempt(() => isVersion(old) && upgradeVersion(key, old, unshared));
    if (upgraded) records.set(key, upgraded);
  }

  function findPost(id: string) {
    const version = records.get(keyOf({ kind: 'post', id }));
    return version && isLive(version) ? version : undefined;
  }
  const orders = keys.filter(isOrderKey);
  for (const post of orders.flatMap((key) => placedByOrder(read(key), findPost))) {
    records.set(keyOf({ kind: 'post', id: post.id }), post);
  }

  function findOldPost(id: string) {
    return findPost(id) && (read(keyOf({ kind: 'post', id })) as OldPost);
  }
  const [, drafts] = attempt(() => upgradeDrafts(read(DRAFTS_KEY) as OldDraft[], findOldPost));

  return [
    ...(drafts ? [[DRAFTS_KEY, JSON.stringify(drafts)] satisfies Write] : []),
    ...[...records].map(([key, value]): Write => [key, JSON.stringify(value)]),
    ...[...orders, ...notes].map((key): Write => [key, null]),
  ];
}
