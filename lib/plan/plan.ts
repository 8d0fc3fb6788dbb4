import { keptStamps } from './fieldStamps';
import { PostTable } from './postTable';
import {
  type Entry,
  isTombstone,
  keyOf,
  type Kind,
  type Post,
  type RecordOf,
  stampOf,
} from './records';

type Tables = {
  readonly [K in Kind]: K extends 'post' ? PostTable : ReadonlyMap<string, RecordOf<K>>;
};

/** Every record, in tables that are replaced rather than changed. */
export type Plan = Tables & {
  /** Tombstones by record key. */
  readonly deleted: ReadonlyMap<string, Entry>;
  readonly highestStamp: number;
};

/** What an edit does to one record, before it is stamped. `null` deletes it. */
export type Change = {
  [K in Kind]: { kind: K; id: string; value: Omit<RecordOf<K>, 'updatedAt'> | null };
}[Kind];

export const emptyPlan: Plan = {
  profile: new Map(),
  post: new PostTable(),
  order: new Map(),
  look: new Map(),
  deleted: new Map(),
  highestStamp: 0,
};

export const put = <K extends Kind>(
  kind: K,
  value: Omit<RecordOf<K>, 'updatedAt'> & { id: string },
) => ({ kind, id: value.id, value }) as unknown as Change;

export const remove = (kind: Kind, id: string): Change => ({ kind, id, value: null });

/** The changes that would take `changes` back, once they are made to `plan`. */
export const inverseOf = (plan: Plan, changes: Change[]) =>
  changes.map(({ kind, id }) => ({ kind, id, value: plan[kind].get(id) ?? null }) as Change);

/** Stamps later than anything seen, so that a wrong clock can't beat a later edit. */
export function stamp(plan: Plan, changes: Change[], now: number): Entry[] {
  const time = Math.max(now, plan.highestStamp + 1);
  return changes.map(({ kind, id, value }) => {
    if (!value) return { kind, id, value: { deletedAt: time } };
    const { repairs: _, keptSince: __, ...fields } = value as Post;
    const before = kind === 'post' && plan.post.get(id);
    const kept = before && { keptSince: keptStamps(before, fields) };
    return { kind, id, value: { ...fields, updatedAt: time, ...kept } } as Entry;
  });
}

/** Tables that no entry touches keep their identity, so their readers don't render again. */
export function withEntries(plan: Plan, entries: Entry[]): Plan {
  type Name = Exclude<Kind, 'post'> | 'deleted';
  const copies: Partial<Record<Name, Map<string, unknown>>> = {};
  const table = (name: Name) => (copies[name] ??= new Map<string, unknown>(plan[name]));
  const posts = new Map<string, Post | null>();
  let { highestStamp } = plan;
  for (const entry of entries) {
    const { kind, id, value } = entry;
    const key = keyOf(entry);
    if (kind === 'post') posts.set(id, isTombstone(value) ? null : value);
    else if (isTombstone(value)) table(kind).delete(id);
    else table(kind).set(id, value);

    if (isTombstone(value)) table('deleted').set(key, entry);
    else if ((copies.deleted ?? plan.deleted).has(key)) table('deleted').delete(key);
    highestStamp = Math.max(highestStamp, stampOf(entry));
  }
  const post = posts.size > 0 ? plan.post.with(posts) : plan.post;
  return { ...plan, ...copies, post, highestStamp } as Plan;
}
