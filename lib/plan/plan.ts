import {
  type Entry,
  keyOf,
  type Kind,
  KIND_NAMES,
  kindNamed,
  KINDS,
  type RecordOf,
  splitKey,
  travels,
} from './kinds';
import { PostTable } from './postTable';
import type { Post } from './records';
import { isTombstone, latestStampOf } from './versions';

type Table<Value> = ReadonlyMap<string, Value>;

/** Every record, in tables that are replaced rather than changed. */
export type Plan = { readonly [K in Kind]: K extends 'post' ? PostTable : Table<RecordOf<K>> } & {
  /** Deletions and carried records, by key. */
  readonly unshown: Table<Entry>;
  readonly highestStamp: number;
};

/** What an edit does to one record, before it is stamped. `null` deletes it. */
export type Change = {
  [K in Kind]: { kind: K; id: string; value: Omit<RecordOf<K>, 'updatedAt'> | null };
}[Kind];

export const emptyPlan = {
  ...Object.fromEntries([...KIND_NAMES, 'unshown'].map((name) => [name, new Map()])),
  post: new PostTable(),
  highestStamp: 0,
} as Plan;

export const put = <K extends Kind>(
  kind: K,
  value: Omit<RecordOf<K>, 'updatedAt'> & { id: string },
) => ({ kind, id: value.id, value }) as unknown as Change;

export const remove = (kind: Kind, id: string): Change => ({ kind, id, value: null });

/** Tables that no entry touches keep their identity, so their readers don't render again. */
export function withEntries(plan: Plan, entries: Entry[]): Plan {
  type Name = Exclude<Kind, 'post'> | 'unshown';
  const copies: Partial<Record<Name, Map<string, unknown>>> = {};
  const posts = new Map<string, Post | null>();
  function set(name: Name, id: string, value: unknown) {
    if (!value && !(copies[name] ?? plan[name]).has(id)) return;
    const table = (copies[name] ??= new Map<string, unknown>(plan[name]));
    if (value) table.set(id, value);
    else table.delete(id);
  }

  let { highestStamp } = plan;
  for (const entry of entries) {
    const key = keyOf(entry);
    const { kind, id } = entry.kind === 'carried' ? splitKey(key) : entry;
    const shown = entry.kind === 'carried' || isTombstone(entry.value) ? null : entry.value;
    if (kind === 'post') posts.set(id, shown as Post | null);
    else if (kindNamed(kind)) set(kind as Name, id, shown);
    set('unshown', key, !shown && travels(key) && entry);
    highestStamp = Math.max(highestStamp, latestStampOf(entry.value));
  }
  const post = posts.size > 0 ? plan.post.with(posts) : plan.post;
  return { ...plan, ...copies, post, highestStamp } as Plan;
}

/** What the plan knows under a key, be it a record, its deletion, or something carried. */
export function entryAt(plan: Plan, key: string) {
  const { kind, id } = splitKey(key);
  const value = kindNamed(kind) && plan[kind as Kind].get(id);
  return value ? ({ kind, id, value } as Entry) : plan.unshown.get(key);
}

/** Whether a record has become one that only a newer release can read. Nothing may write over it. */
export const isCarried = (plan: Plan, kind: Kind, id: string) =>
  plan.unshown.get(keyOf({ kind, id }))?.kind === 'carried';

/** Records and tables are replaced rather than changed, so identity tells which ones differ. */
function changedIn<Value>(before: Table<Value>, after: Table<Value>) {
  const changed: Value[] = [];
  if (before === after) return changed;
  after.forEach((value, id) => {
    if (before.get(id) !== value) changed.push(value);
  });
  return changed;
}

/** The entries that travel, and that differ from an earlier plan's. By default, all of them. */
export function travellingEntries(plan: Plan, since = emptyPlan): Entry[] {
  const entries = (kind: Kind, earlier: Table<{ id: string }>, later: Table<{ id: string }>) =>
    changedIn(earlier, later).map((value) => ({ kind, id: value.id, value }) as Entry);
  return [
    ...changedIn(since.unshown, plan.unshown),
    ...KIND_NAMES.filter((kind) => KINDS[kind].travels).flatMap((kind) =>
      kind === 'post'
        ? [...plan.post.groups].flatMap(([id, posts]) => entries(kind, since.post.of(id), posts))
        : entries(kind, since[kind], plan[kind]),
    ),
  ];
}

/** The records that belong to a profile, and go where it goes. */
export const belongingsOf = (plan: Plan, profileId: string) =>
  KIND_NAMES.flatMap((kind) =>
    [...(kind === 'post' ? plan.post.of(profileId) : plan[kind]).values()]
      .filter((value) => 'profileId' in value && value.profileId === profileId)
      .map((value) => ({ kind, id: value.id, value })),
  );
