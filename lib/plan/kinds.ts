// The table of record kinds, which loading, sync and backups all read.
import type { z } from 'zod';

import { upgradeLook, upgradePost } from './format1/records';
import {
  keptSchema,
  lookSchema,
  postSchema,
  profileSchema,
  snippetSchema,
  templateSchema,
} from './records';
import { isTombstone, isVersion, type Tombstone, type Version } from './versions';

/** Of the stored plan, the cloud's files and backups. */
export const FORMAT = 2;

interface KindOfRecord {
  schema: z.ZodType;
  /** Whether it goes to the cloud and into backups. */
  travels: boolean;
  /** Turns its fields from format 1 into today's. */
  upgrade?: (fields: never) => object;
}

export const KINDS = {
  profile: { schema: profileSchema, travels: true },
  post: { schema: postSchema, travels: true, upgrade: upgradePost },
  look: { schema: lookSchema, travels: true, upgrade: upgradeLook },
  snippet: { schema: snippetSchema, travels: true },
  template: { schema: templateSchema, travels: true },
  kept: { schema: keptSchema, travels: false },
} satisfies Record<string, KindOfRecord>;

export type Kind = keyof typeof KINDS;
export type RecordOf<K extends Kind> = z.infer<(typeof KINDS)[K]['schema']>;

export const KIND_NAMES = Object.keys(KINDS) as Kind[];

export const kindNamed = (name: string): KindOfRecord | undefined =>
  Object.hasOwn(KINDS, name) ? KINDS[name as Kind] : undefined;

/** A record that only a newer release can read. It is stored and synced as it is, under its key. */
export type Carried = { kind: 'carried'; id: string; value: Version };

/** One record, or the content-free mark of its deletion. */
export type Entry =
  { [K in Kind]: { kind: K; id: string; value: RecordOf<K> | Tombstone } }[Kind] | Carried;

export const keyOf = ({ kind, id }: Pick<Entry, 'kind' | 'id'>) =>
  kind === 'carried' ? id : `${kind}:${id}`;

export function splitKey(key: string) {
  const colon = key.indexOf(':');
  return { kind: key.slice(0, colon), id: key.slice(colon + 1) };
}

export const travels = (key: string) => kindNamed(splitKey(key).kind)?.travels ?? true;

export function entryOf(key: string, value: Version): Entry {
  const { kind, id } = splitKey(key);
  const schema = kindNamed(kind)?.schema;
  const isKnown =
    schema && (isTombstone(value) || (value.id === id && schema.safeParse(value).success));
  return isKnown ? ({ kind, id, value } as Entry) : { kind: 'carried', id: key, value };
}

/** Stored keys that start like this are not the plan's. */
const OUTSIDE_THE_PLAN = /^(local:|draft:|aside:|[^:]*$)/;

export const isPlanKey = (key: string) => !OUTSIDE_THE_PLAN.test(key);

/** Whether a record from a cloud file or a backup can be merged. */
export const canArrive = (record: [string, unknown]): record is [string, Version] =>
  isPlanKey(record[0]) && travels(record[0]) && isVersion(record[1]);
