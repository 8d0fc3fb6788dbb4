// Format 1 stamped whole records, and kept each grid's order in a record of its own.
import { z } from 'zod';

import { kindNamed, splitKey } from '../kinds';
import { descendingKey } from '../placeKeys';
import { fieldsOf, isTombstone, LEAST_LATER, type Live, type Version } from '../versions';

/** Stands for every phone that wrote format 1 to the cloud. */
const SHARED = 'v1';

/** The fields that an edit could remove. Their absence has a stamp too. */
const REMOVABLE: Record<string, object> = {
  post: { scheduledNote: undefined },
  profile: { displayName: undefined },
};

const stampsSchema = z.object({
  keptSince: z.record(z.string(), z.number()).default({}),
  repairs: z.number().default(0),
});

/** Edits after the last that the cloud had are this phone's own: no other phone has seen them. */
interface Unshared {
  after: number;
  writer: string;
}

/** Throws if the record is damaged. */
export function upgradeVersion(key: string, version: Version, unshared?: Unshared): Version {
  if (isTombstone(version)) return version;
  const { kind } = splitKey(key);
  const { keptSince: _, repairs: __, ...old } = version;
  const { keptSince, repairs } = stampsSchema.parse(version);
  const record = kindNamed(kind)?.upgrade?.(old as never) ?? old;

  function lineageOf(field: string) {
    const stamp = keptSince[field] ?? old.updatedAt;
    // Folding two profiles moved their posts without stamping them.
    const at = stamp + (field === 'profileId' ? repairs * LEAST_LATER : 0);
    return unshared && stamp > unshared.after
      ? { [SHARED]: unshared.after, [unshared.writer]: at }
      : { [SHARED]: at };
  }
  const edits = fieldsOf(record, REMOVABLE[kind])
    .filter((field) => field !== 'createdAt' && field !== 'place')
    .map((field) => [field, lineageOf(field)]);
  return { ...record, edits: Object.fromEntries(edits) } as Live;
}

export const isOrderKey = (key: string) => splitKey(key).kind === 'order';

const orderSchema = z.object({ id: z.string(), postIds: z.array(z.string()), updatedAt: z.int() });

/** Versions of the posts that an order lists, each in the place that it gives them. */
export function placedByOrder(order: unknown, findPost: (id: string) => Live | undefined) {
  const { data } = orderSchema.safeParse(order);
  return (data?.postIds ?? []).flatMap((id, index, { length }): Live[] => {
    const post = findPost(id);
    if (!data || post?.profileId !== data.id) return [];
    // Counted from the bottom, so that posts added on top shift nothing. The stamp is far in the
    // past, since any new post rewrote the order: a real drag on an upgraded phone beats it.
    const place = descendingKey('d', length - index);
    const edits = { ...post.edits, place: { [SHARED]: data.updatedAt * LEAST_LATER } };
    return [{ ...post, place, edits }];
  });
}
