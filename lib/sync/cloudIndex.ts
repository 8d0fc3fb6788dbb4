// What this phone knows of the cloud: the plan files that it has read or written, and their versions.
import { z } from 'zod';

import type { Plan } from '@/lib/plan/plan';
import { type Entry, keyOf } from '@/lib/plan/records';

import { entryAt, rankOf } from './entries';
import type { Phone } from './phone';
import { generationOf, isPlanFile } from './planFile';

/** iCloud takes a file at once and uploads it later, so nothing is removed for a new file's sake. */
const SETTLES_MS = 24 * 60 * 60 * 1000;
const SMALL_FILE_RECORDS = 50;
const SMALL_FILES_KEPT = 8;

const noteSchema = z.object({ seenAt: z.number(), ranks: z.record(z.string(), z.number()) });
type Note = z.infer<typeof noteSchema>;

/** A version of a record, and a file that has it. The greatest version "holds" the record. */
export interface Version {
  rank: number;
  file: string;
}

/** Every phone orders versions alike, so none removes the file that another relies on. */
export const beats = (version: Version, other: Version | undefined) =>
  !other || version.rank > other.rank || (version.rank === other.rank && version.file > other.file);

function holdersAmong(files: Iterable<[string, Note]>, holders = new Map<string, Version>()) {
  for (const [file, { ranks }] of files) {
    for (const [key, rank] of Object.entries(ranks)) {
      if (beats({ rank, file }, holders.get(key))) holders.set(key, { rank, file });
    }
  }
  return holders;
}

export function openCloudIndex({ notes, now }: Phone) {
  const files = new Map<string, Note>();
  for (const name of notes.names().filter(isPlanFile)) {
    const note = notes.read(name, noteSchema.parse);
    if (note) files.set(name, note);
  }
  let holders = holdersAmong(files);

  const keysIn = (file: string) => Object.keys(files.get(file)?.ranks ?? {});
  const keysHeldBy = (file: string) =>
    keysIn(file).filter((key) => holders.get(key)?.file === file);

  function forget(names: string[]) {
    const heldAny = names.some((name) => keysHeldBy(name).length > 0);
    for (const name of names) {
      files.delete(name);
      notes.write(name, null);
    }
    if (heldAny) holders = holdersAmong(files);
  }

  return {
    names: () => [...files.keys()],
    has: (name: string) => files.has(name),
    holderOf: (key: string) => holders.get(key),
    keysHeldBy,
    forget,
    nextGeneration: () =>
      [...files.keys()].reduce((last, name) => Math.max(last, generationOf(name)), 0) + 1,

    add(name: string, entries: Entry[]) {
      const ranks = Object.fromEntries(entries.map((entry) => [keyOf(entry), rankOf(entry)]));
      const note = { seenAt: now(), ranks };
      files.set(name, note);
      notes.write(name, note);
      holdersAmong([[name, note]], holders);
    },

    /** Has files read again if they hold what the plan has lost, such as a record set aside. */
    forgetAheadOf(plan: Plan) {
      const ahead = [...holders].filter(([key, { rank }]) => rank > rankOf(entryAt(plan, key)));
      forget([...new Set(ahead.map(([, { file }]) => file))]);
    },

    /** Judges the settled files against each other alone. */
    review() {
      const settled = [...files].filter(([, { seenAt }]) => Math.abs(now() - seenAt) > SETTLES_MS);
      const settledHolders = holdersAmong(settled);
      const names = settled.map(([name]) => name);
      const isCurrent = (file: string) => (key: string) => settledHolders.get(key)?.file === file;
      const small = names.filter(
        (name) => keysIn(name).length < SMALL_FILE_RECORDS && keysHeldBy(name).length > 0,
      );
      return {
        spent: names.filter((name) => !keysIn(name).some(isCurrent(name))),
        /** Writing what these still hold into a new file leaves them spent. */
        untidy: [
          ...names.filter((name) => !keysIn(name).every(isCurrent(name))),
          ...(small.length > SMALL_FILES_KEPT ? small : []),
        ],
        isSettled: (entry: Entry) => settledHolders.get(keyOf(entry))?.rank === rankOf(entry),
      };
    },
  };
}

export type CloudIndex = ReturnType<typeof openCloudIndex>;
