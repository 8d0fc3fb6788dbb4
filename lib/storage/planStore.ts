// The open plan, and the only ways to change it.
import { create } from 'zustand';

import { UNDO_STEPS } from '@/constants/limits';
import { newId } from '@/lib/device/crypto';
import { joinSteps, type Step, stepOf } from '@/lib/plan/history';
import { type Entry, keyOf, splitKey } from '@/lib/plan/kinds';
import { type Change, emptyPlan, type Plan, withEntries } from '@/lib/plan/plan';
import { standInProfile } from '@/lib/plan/profileEdits';
import { postCountOf } from '@/lib/plan/queries';
import { stamp } from '@/lib/plan/stamp';

import { readLocalRecords } from './localRecord';
import { readPlan } from './readPlan';
import { loadRecords, readRecord, saveRecords, useStorageHealth } from './recordStore';
import { parseEntry, writeOf } from './storedEntries';
import { upgradeWrites } from './upgrade';

export const usePlanStore = create(() => ({
  plan: emptyPlan,
  /** The undo and redo steps of every profile. */
  past: [] as Step[],
  future: [] as Step[],
  /** While true, sync waits before merging. */
  isDragging: false,
}));

export const currentPlan = () => usePlanStore.getState().plan;

export const usePlan = <Selected>(select: (plan: Plan) => Selected) =>
  usePlanStore((state) => select(state.plan));

/** Resolves once no tile is being dragged. */
export const afterDrag = () =>
  new Promise<void>((resolve) => {
    if (!usePlanStore.getState().isDragging) return resolve();
    const stop = usePlanStore.subscribe(({ isDragging }) => {
      if (isDragging) return;
      stop();
      resolve();
    });
  });

/** Names this launch in the records that it edits. */
let writer = '';

/** Checking every post would take longer than the rest of a load, so `checkPosts` does it later. */
export async function loadPlan() {
  writer = newId().slice(0, 8);
  await loadRecords((texts) => upgradeWrites(texts, writer));
  readLocalRecords();
  usePlanStore.setState({ plan: readPlan(), past: [], future: [] });

  for (const { kind, id } of useStorageHealth.getState().setAside.map(splitKey)) {
    if (kind !== 'profile' || postCountOf(currentPlan(), id) === 0) continue;
    void storeEntries([{ kind, id, value: standInProfile(currentPlan(), id) }]);
  }
}

/** Sets aside those of the posts that are damaged. */
export function checkPosts(ids: string[]) {
  const plan = currentPlan();
  const damaged = ids.filter((id) => {
    const key = keyOf({ kind: 'post', id });
    return !readRecord(key, (json) => parseEntry(key, json));
  });
  if (damaged.length === 0) return;
  const post = plan.post.with(new Map(damaged.map((id) => [id, null])));
  usePlanStore.setState({ plan: { ...plan, post } });
}

type History = { past?: Step[]; future?: Step[] };

/** Stores entries as they are, in one write, and resolves to whether they are stored. */
export function storeEntries(entries: Entry[], historyFor?: (after: Plan) => History) {
  if (entries.length === 0) return saveRecords([]);
  // First, since it reads any unread posts from the texts that the write replaces.
  const plan = withEntries(currentPlan(), entries);
  const saved = saveRecords(entries.map(writeOf));
  usePlanStore.setState({ plan, ...historyFor?.(plan) });
  return saved;
}

export const stamped = (changes: Change[]) =>
  stamp(currentPlan(), changes, { now: Date.now(), writer });

/**
 * Makes an edit, as one undo step and one write, and resolves to whether it is stored. Consecutive
 * edits of the same `run` share a step. An edit that changes nothing makes none.
 */
export function commit(label: string, edit: (plan: Plan) => Change[], run?: string) {
  const { plan, past, future } = usePlanStore.getState();
  const changes = edit(plan);
  return storeEntries(stamped(changes), (after) => {
    const step = { ...stepOf(label, changes, plan, after), run };
    const isOwn = ({ profileId }: Step) => profileId === step.profileId;
    const own = past.filter(isOwn);
    const continued = run !== undefined && own.at(-1)?.run === run ? own.at(-1) : undefined;
    const spent = continued ?? own.at(-UNDO_STEPS);
    return {
      past: [
        ...past.filter((each) => each !== spent),
        continued ? joinSteps(continued, step) : step,
      ],
      future: future.filter((each) => !isOwn(each)),
    };
  });
}

/** Makes an edit that is not the person's to undo. */
export const commitWithoutUndo = (edit: (plan: Plan) => Change[]) =>
  storeEntries(stamped(edit(currentPlan())));
