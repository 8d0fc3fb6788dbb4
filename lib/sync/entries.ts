import type { Plan } from '@/lib/plan/plan';
import {
  type Entry,
  isTombstone,
  type Kind,
  type Post,
  recordSchemas,
  stampOf,
} from '@/lib/plan/records';

const KINDS = Object.keys(recordSchemas) as Kind[];

/** Orders the versions of a record: the later wins, and at the same time an edit beats a deletion. */
export const rankOf = (entry: Entry | undefined) =>
  entry ? stampOf(entry) * 2 + (isTombstone(entry.value) ? 0 : 1) : -1;

export function entryAt(plan: Plan, key: string) {
  const kind = key.slice(0, key.indexOf(':')) as Kind;
  const value = plan[kind].get(key.slice(kind.length + 1));
  return value ? ({ kind, id: value.id, value } as Entry) : plan.deleted.get(key);
}

/** Records are replaced rather than changed, so identity tells which ones differ. */
export function entriesChanged(before: Plan, after: Plan) {
  const changed: Entry[] = [];
  for (const kind of KINDS.filter((kind) => before[kind] !== after[kind])) {
    after[kind].forEach((value, id) => {
      if (before[kind].get(id) !== value) changed.push({ kind, id, value } as Entry);
    });
  }
  if (before.deleted !== after.deleted) {
    after.deleted.forEach((entry, key) => {
      if (before.deleted.get(key) !== entry) changed.push(entry);
    });
  }
  return changed;
}

export const postsIn = (entries: Entry[]): Post[] =>
  entries.flatMap(({ kind, value }) => (kind === 'post' && !isTombstone(value) ? [value] : []));
