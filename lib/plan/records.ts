// The records of a plan, as they are stored and synced. Times are milliseconds since 1970.
import { z } from 'zod';

import { partSchema } from '@/lib/canvas/composition';
import { lookSchema } from './look';

const version = {
  /** When a person last changed the record. */
  updatedAt: z.int(),
  /** How often sync has rewritten it since. */
  repairs: z.int().positive().optional(),
};

const profileSchema = z.object({
  id: z.string(),
  handle: z.string().min(1),
  displayName: z.string().optional(),
  sortIndex: z.int(),
  createdAt: z.int(),
  ...version,
});
export type Profile = z.infer<typeof profileSchema>;

export const postFieldSchema = z.enum(['profileId', 'status', 'caption', 'scheduledNote', 'parts']);

const postSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  status: z.enum(['planned', 'posted']),
  caption: z.string(),
  scheduledNote: z.string().optional(),
  parts: z.tuple([partSchema], partSchema),
  createdAt: z.int(),
  ...version,
  /** When these fields last changed. The others changed at `updatedAt`. */
  keptSince: z.partialRecord(postFieldSchema, z.int()).optional(),
});
export type Post = z.infer<typeof postSchema>;
export type PostStatus = Post['status'];

/** Apart from the posts, so that a drag can't overwrite a caption. Its id is the profile's. */
const orderSchema = z.object({ id: z.string(), postIds: z.array(z.string()), ...version });

const recordSchemas = {
  profile: profileSchema,
  post: postSchema,
  order: orderSchema,
  look: lookSchema.extend(version),
};
export type Kind = keyof typeof recordSchemas;
export type RecordOf<K extends Kind> = z.infer<(typeof recordSchemas)[K]>;

const tombstoneSchema = z.strictObject({ deletedAt: z.int() });
type Tombstone = z.infer<typeof tombstoneSchema>;

/** One record, or the content-free mark of its deletion. */
export type Entry = { [K in Kind]: { kind: K; id: string; value: RecordOf<K> | Tombstone } }[Kind];

export const keyOf = ({ kind, id }: { kind: Kind; id: string }) => `${kind}:${id}`;

export const isTombstone = (value: object): value is Tombstone => 'deletedAt' in value;

export const stampOf = ({ value }: Entry) =>
  isTombstone(value) ? value.deletedAt : value.updatedAt;

export function splitKey(key: string) {
  const colon = key.indexOf(':');
  return { kind: key.slice(0, colon) as Kind, id: key.slice(colon + 1) };
}

export const isPlanKey = (key: string) => Object.hasOwn(recordSchemas, splitKey(key).kind);

/** Throws if the key names no record, or the value is not that record. */
export function parseEntry(key: string, json: unknown): Entry {
  if (!isPlanKey(key)) throw new Error(`"${key}" is not a record of a plan.`);
  const { kind, id } = splitKey(key);
  const value = (isTombstone(Object(json)) ? tombstoneSchema : recordSchemas[kind]).parse(json);
  if (!isTombstone(value) && value.id !== id) throw new Error(`"${key}" holds another record.`);
  return { kind, id, value } as Entry;
}

/** As `parseEntry`, but of a post it checks only what a plan needs in order to hold it. */
export function skimEntry(key: string, json: unknown): Entry {
  const { kind, id } = splitKey(key);
  const post = Object(json) as Post;
  const isPost = kind === 'post' && post.id === id && Number.isInteger(post.updatedAt);
  return isPost ? { kind, id, value: post } : parseEntry(key, json);
}
