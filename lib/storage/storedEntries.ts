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
// Neither can occur inside a string, such as a caption, whose quotes are escaped.
const PROFILE_OR_DELETION = /"profileId":"[^"]*|"deletedAt":/g;

/** The profile of a live post, where its text leaves no doubt without being parsed. */
export function profileIdIn(key: string, text: string) {
  if (!key.startsWith('post:') || text.startsWith('{"carried":')) return undefined;
  const found = text.match(PROFILE_OR_DELETION);
  if (found?.length !== 1 || !found[0].startsWith(PROFILE_FIELD)) return undefined;
  return found[0].includes('\\') ? undefined : found[0].slice(PROFILE_FIELD.length);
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
