// Turns a person's changes into entries that can be stored and merged.
import { isEqual } from 'es-toolkit';

import type { Entry } from './kinds';
import type { Change, Plan } from './plan';
import { keepDeparted, lastCopyOf } from './recentlyDeleted';
import { WORK_FIELDS } from './records';
import { fieldsOf, type Lineage, type Live } from './versions';

/** Forgetting a writer can only make a merge keep a version that it needn't. */
const WRITERS_REMEMBERED = 24;

export interface Author {
  now: number;
  writer: string;
}

const asStored = (value: object) => JSON.parse(JSON.stringify(value)) as Live;

function extended(lineage: Lineage | undefined, field: string, edit: Lineage) {
  if (!WORK_FIELDS.some((work) => work === field)) return edit;
  const latestFirst = Object.entries({ ...lineage, ...edit }).sort(([, a], [, b]) => b - a);
  return Object.fromEntries(latestFirst.slice(0, WRITERS_REMEMBERED));
}

/** Claims only the fields that differ. Undefined if none does. */
function edited(before: Live, wanted: Live, time: number, writer: string) {
  const changed = fieldsOf(before, wanted).filter((key) => !isEqual(before[key], wanted[key]));
  if (changed.length === 0) return undefined;
  const edits = { ...before.edits };
  const after: Live = { ...before, edits };
  for (const field of changed) {
    if (field in wanted) after[field] = wanted[field];
    else delete after[field];
    edits[field] = extended(edits[field], field, { [writer]: time });
    // Trying a layout moves every post, and shouldn't bring back one that was deleted elsewhere.
    if (field !== 'place') after.updatedAt = time;
  }
  return after;
}

/** Later than anything seen, so that a wrong clock can't beat an edit that follows its own. */
export const nextStamp = (plan: Plan, now: number) =>
  Math.max(now, Math.floor(plan.highestStamp) + 1);

export function stamp(plan: Plan, changes: Change[], { now, writer }: Author): Entry[] {
  const time = nextStamp(plan, now);
  function versionAfter({ kind, id, value: wanted }: Change) {
    const before = plan[kind].get(id);
    if (!wanted) return before && { deletedAt: time };
    if (before) return edited(before, asStored(wanted), time, writer);
    // A post that returns changed, such as into another profile, claims those changes.
    const old = kind === 'post' ? lastCopyOf(plan, id)?.post : undefined;
    const returned = old && edited(old, asStored(wanted), time, writer);
    return { ...(returned ?? asStored(wanted)), updatedAt: time };
  }
  const entries = changes.flatMap((change) => {
    const value = versionAfter(change);
    return value ? [{ ...change, value } as Entry] : [];
  });
  // Deleting a profile is confirmed, and for good.
  const isForGood = changes.some(({ kind, value }) => kind === 'profile' && !value);
  return isForGood ? entries : [...entries, ...keepDeparted(plan, entries, now)];
}
