// How two versions of a record become one. It needs no schema, so it serves records of any release.
import { isEqual, maxBy, sumBy, union } from 'es-toolkit';
import { z } from 'zod';

/**
 * The edits that led to a field's value: each writer's last stamp. A writer is one launch of the
 * app, so that two phones restored from one backup never pass for each other.
 */
const lineageSchema = z.record(z.string(), z.number());
export type Lineage = z.infer<typeof lineageSchema>;

export const liveSchema = z.object({
  id: z.string(),
  /** A deletion has to be later than this to win. */
  updatedAt: z.number(),
  /** By field. One that is not listed has never been edited. */
  edits: z.record(z.string(), lineageSchema).optional(),
});
export type Live = z.infer<typeof liveSchema> & Record<string, unknown>;

/** `heir` is the profile that took this one in. */
const tombstoneSchema = z.object({ deletedAt: z.number(), heir: z.string().optional() });
export type Tombstone = z.infer<typeof tombstoneSchema>;

export type Version = Live | Tombstone;

const versionSchema = z.union([tombstoneSchema, liveSchema]);
export const isVersion = (json: unknown): json is Version => versionSchema.safeParse(json).success;

export const isTombstone = (value: object): value is Tombstone => 'deletedAt' in value;
export const isLive = (value: Version): value is Live => !isTombstone(value);

export const fieldsOf = (a: object, b: object = {}) =>
  union(Object.keys(a), Object.keys(b)).filter((key) => !Object.hasOwn(liveSchema.shape, key));

const latestOf = (lineage?: Lineage) => (lineage ? Math.max(...Object.values(lineage)) : 0);

export const stampOfField = ({ edits }: Live, field: string) => latestOf(edits?.[field]);

export function latestStampOf(version: Version) {
  if (isTombstone(version)) return version.deletedAt;
  // Only a move leaves `updatedAt` behind.
  return Math.max(version.updatedAt, stampOfField(version, 'place'));
}

/** What the app changes by itself beats the value that it replaces, and no edit made after that. */
export const LEAST_LATER = 1 / 256;
const THE_APP = 'app';

export const withRepair = <Record extends Live>(record: Record, field: string, value: unknown) => ({
  ...record,
  [field]: value,
  edits: {
    ...record.edits,
    [field]: { ...record.edits?.[field], [THE_APP]: stampOfField(record, field) + LEAST_LATER },
  },
});

function laterOf(a: Live, b: Live, field: string) {
  const lead = stampOfField(a, field) - stampOfField(b, field);
  if (lead !== 0) return lead > 0 ? a : b;
  const [first, second] = [a, b].map((each) => [field in each, each[field], each.edits?.[field]]);
  if (isEqual(first, second)) return a;
  // Any choice will do if every phone makes it. The new stamp tells the result from both.
  const chosen = JSON.stringify(first) > JSON.stringify(second) ? a : b;
  return withRepair(chosen, field, chosen[field]);
}

/** Each field from the version that changed it last. */
export function joinFields(a: Live, b: Live): Live {
  const joined: Live = { id: a.id, updatedAt: Math.max(a.updatedAt, b.updatedAt) };
  for (const field of fieldsOf({ ...a, ...a.edits }, { ...b, ...b.edits })) {
    const { [field]: value, edits } = laterOf(a, b, field);
    if (value !== undefined) joined[field] = value;
    if (edits?.[field]) joined.edits = { ...joined.edits, [field]: edits[field] };
  }
  return joined;
}

/** `live` is all that the versions hold. `winner` is that, or a deletion if one is later. */
export function joinVersions(versions: Version[]) {
  const [first, ...others] = versions.filter(isLive);
  const live = first && others.reduce(joinFields, first);
  const tombstones = versions.filter(isTombstone).sort((a, b) => (tagOf(a) < tagOf(b) ? 1 : -1));
  const tombstone = maxBy(tombstones, ({ deletedAt }) => deletedAt);
  const isDeleted = tombstone && tombstone.deletedAt > (live?.updatedAt ?? -Infinity);
  return { live, winner: (isDeleted ? tombstone : live) as Version };
}

/** Whether whoever wrote a field of `later` had seen that of `earlier`. */
export function follows(later: Live, earlier: Live, field: string) {
  const covers = (a: Live, b: Live) =>
    Object.entries(b.edits?.[field] ?? {}).every(
      ([writer, stamp]) => writer === THE_APP || (a.edits?.[field]?.[writer] ?? -Infinity) >= stamp,
    );
  return covers(later, earlier) && !covers(earlier, later);
}

/** Names the run of edits that wrote a field: one writer's, since it last took in another's. */
export function runOf({ edits }: Live, field: string) {
  const [last, before] = Object.entries(edits?.[field] ?? {}).sort(([, a], [, b]) => b - a);
  return [last?.[0], before?.[1]].join('/');
}

/** Short, and different for any two versions of which one has taken in the other. */
export function tagOf(version: Version) {
  if (isTombstone(version)) return `${version.deletedAt} gone ${version.heir ?? ''}`;
  const lineages = Object.values(version.edits ?? {});
  const lag = sumBy(lineages, (lineage) => version.updatedAt - latestOf(lineage));
  return `${version.updatedAt} ${lineages.length} ${lag}`;
}
