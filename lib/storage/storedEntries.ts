// How an entry of the plan is written under its key, and read back.
import type { Write } from '@/lib/device/keyValueStore';
import { type Entry, entryOf, keyOf, kindNamed, splitKey, travels } from '@/lib/plan/kinds';
import type { Post } from '@/lib/plan/records';
import { isTombstone, isVersion, latestStampOf } from '@/lib/plan/versions';

/** A carried record is wrapped, to tell it from one that was damaged here. */
export function writeOf(entry: Entry): Write {
  const { kind, value } = entry;
  const key = keyOf(entry);
  if (isTombstone(value) && !travels(key)) return [key, null];
  return [key, JSON.stringify(kind === 'carried' ? { carried: value } : value)];
}

/** Throws if the record is damaged. */
export function parseEntry(key: string, json: unknown): Entry {
  const { carried } = Object(json) as { carried?: unknown };
  if (isVersion(carried)) return entryOf(key, carried);
  const entry = isVersion(json) && entryOf(key, json);
  if (!entry || (entry.kind === 'carried' && kindNamed(splitKey(key).kind))) {
    throw new Error(`"${key}" is damaged.`);
  }
  return entry;
}

const PROFILE_FIELD = '"profileId":"';

/** The profile of a live post, where its text leaves no doubt without being parsed. */
export function profileIdIn(key: string, text: string) {
  const mayBeUnshown = text.startsWith('{"carried":') || text.includes('"deletedAt":');
  if (!key.startsWith('post:') || mayBeUnshown) return undefined;
  // Inside a string, such as a caption, the quotes would be escaped.
  const field = text.indexOf(PROFILE_FIELD);
  const start = field + PROFILE_FIELD.length;
  if (field < 0 || text.includes(PROFILE_FIELD, start)) return undefined;
  const id = text.slice(start, text.indexOf('"', start));
  return id.includes('\\') ? undefined : id;
}

/** As `parseEntry`, but of a post it checks only what a plan needs in order to hold it. */
export function skimEntry(key: string, json: unknown): Entry {
  const { kind, id } = splitKey(key);
  const post = Object(json) as Post;
  const isPost =
    kind === 'post' &&
    post.id === id &&
    typeof post.profileId === 'string' &&
    Number.isFinite(latestStampOf(post));
  return isPost ? { kind, id, value: post } : parseEntry(key, json);
}
