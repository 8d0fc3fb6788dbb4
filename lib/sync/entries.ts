import type { Plan } from '@/lib/plan/plan';
import { type Entry, isTombstone, type Kind, type Post, splitKey } from '@/lib/plan/records';

/** A power of two, so that a rank stays exact. */
const REPAIRS_RANKED = 256;

/**
 * Orders the versions of a record. The later wins, and at the same time an edit beats a deletion.
 * A repair beats the version that it mends, and nothing that a person does after that version.
 */
export function rankOf(entry: Entry | undefined) {
  if (!entry) return -1;
  const { value } = entry;
  if (isTombstone(value)) return value.deletedAt * 2;
  const repairs = Math.min(value.repairs ?? 0, REPAIRS_RANKED - 1);
  return value.updatedAt * 2 + 1 + repairs / REPAIRS_RANKED;
}

export function entryAt(plan: Plan, key: string) {
  const { kind, id } = splitKey(key);
  const value = plan[kind].get(id);
  return value ? ({ kind, id, value } as Entry) : plan.deleted.get(key);
}

type Table<Value> = ReadonlyMap<string, Value>;

/** Records and tables are replaced rather than changed, so identity tells which ones differ. */
function changedIn<Value>(before: Table<Value>, after: Table<Value>) {
  const changed: Value[] = [];
  if (before === after) return changed;
  after.forEach((value, id) => {
    if (before.get(id) !== value) changed.push(value);
  });
  return changed;
}

export function entriesChanged(before: Plan, after: Plan): Entry[] {
  const entries = (kind: Kind, earlier: Table<{ id: string }>, later: Table<{ id: string }>) =>
    changedIn(earlier, later).map((value) => ({ kind, id: value.id, value }) as Entry);
  return [
    ...(['profile', 'order', 'look'] as const).flatMap((kind) =>
      entries(kind, before[kind], after[kind]),
    ),
    ...[...after.post.groups].flatMap(([id, posts]) => entries('post', before.post.of(id), posts)),
    ...changedIn(before.deleted, after.deleted),
  ];
}

export const postsIn = (entries: Entry[]): Post[] =>
  entries.flatMap(({ kind, value }) => (kind === 'post' && !isTombstone(value) ? [value] : []));
