// What this phone knows of the cloud: the plan files that it has read or written, and their versions.
// The plan has taken in all of those, so a file is needed only for a version that is still current.
import { z } from 'zod';

import { entryAt, type Plan } from '@/lib/plan/plan';
import { isStandIn } from '@/lib/plan/profileEdits';
import { tagOf, type Version } from '@/lib/plan/versions';

import type { Phone } from './phone';
import { type FileContents, generationOf, isPlanFile } from './planFile';

/** iCloud takes a file at once and uploads it later, so nothing is removed for a new file's sake. */
const SETTLES_MS = 24 * 60 * 60 * 1000;
const SMALL_FILE_RECORDS = 50;
const SMALL_FILES_KEPT = 8;

const noteSchema = z.object({
  seenAt: z.number(),
  tags: z.record(z.string(), z.string()),
  /** The file also holds something that this release can make nothing of, so it stays. */
  hasMore: z.boolean(),
});
type Note = z.infer<typeof noteSchema>;

export function openCloudIndex({ notes, now }: Phone) {
  const files = new Map<string, Note>();
  for (const name of notes.names().filter(isPlanFile)) {
    const note = notes.read(name, noteSchema.parse);
    if (note) files.set(name, note);
  }

  const keysIn = (name: string) => Object.keys(files.get(name)?.tags ?? {});

  function forget(names: string[]) {
    for (const name of names) {
      files.delete(name);
      notes.write(name, null);
    }
  }

  /** Of files with a record's current version, every phone relies on the one with the last name. */
  function holdersAmong(names: string[], plan: Plan) {
    const holders = new Map<string, string>();
    for (const name of [...names].sort()) {
      for (const [key, tag] of Object.entries(files.get(name)?.tags ?? {})) {
        const entry = entryAt(plan, key);
        if (entry && tagOf(entry.value) === tag) holders.set(key, name);
      }
    }
    return holders;
  }

  return {
    names: () => [...files.keys()],
    has: (name: string) => files.has(name),
    forget,
    isUnderstood: () => ![...files.values()].some(({ hasMore }) => hasMore),
    nextGeneration: () =>
      [...files.keys()].reduce((last, name) => Math.max(last, generationOf(name)), 0) + 1,

    holds(key: string, version: Version) {
      const tag = tagOf(version);
      for (const { tags } of files.values()) if (tags[key] === tag) return true;
      return false;
    },

    /** The records that the cloud would lack without these files. */
    keysHeldBy(names: string[], plan: Plan) {
      if (names.length === 0) return [];
      const holders = [...holdersAmong([...files.keys()], plan)];
      return holders.filter(([, name]) => names.includes(name)).map(([key]) => key);
    },

    add(name: string, { records, hasMore }: FileContents) {
      const tags = Object.fromEntries(records.map(([key, version]) => [key, tagOf(version)]));
      const note = { seenAt: now(), tags, hasMore };
      files.set(name, note);
      notes.write(name, note);
    },

    /** Has files read again if they hold what the plan has lost, such as a record set aside. */
    forgetAheadOf(plan: Plan) {
      function isLost(key: string) {
        const entry = entryAt(plan, key);
        return !entry || isStandIn(entry.value);
      }
      forget([...files.keys()].filter((name) => keysIn(name).some(isLost)));
    },

    /** Judges the settled files against each other alone. */
    review(plan: Plan) {
      const settled = [...files]
        .filter(([, { seenAt, hasMore }]) => !hasMore && Math.abs(now() - seenAt) > SETTLES_MS)
        .map(([name]) => name);
      const holders = holdersAmong(settled, plan);
      const isReplacedIn = (name: string) => (key: string) => (holders.get(key) ?? name) !== name;
      const spent = settled.filter((name) => keysIn(name).every(isReplacedIn(name)));
      const needed = settled.filter((name) => !spent.includes(name));
      const small = needed.filter((name) => keysIn(name).length < SMALL_FILE_RECORDS);
      return {
        spent,
        isSettled: (key: string) => holders.has(key),
        /** Writing what these still hold into a new file leaves them spent. */
        untidy: [
          ...needed.filter((name) => keysIn(name).some(isReplacedIn(name))),
          ...(small.length > SMALL_FILES_KEPT ? small : []),
        ],
      };
    },
  };
}

export type CloudIndex = ReturnType<typeof openCloudIndex>;
