// The open plan, its history, and the only ways to change it.
import { create } from 'zustand';

import { UNDO_STEPS } from '@/constants/limits';
import { type Change, emptyPlan, inverseOf, type Plan, stamp, withEntries } from '@/lib/plan/plan';
import { recoveredProfile } from '@/lib/plan/profileEdits';
import { postCountOf } from '@/lib/plan/queries';
import {
  type Entry,
  isPlanKey,
  isTombstone,
  keyOf,
  parseEntry,
  skimEntry,
  splitKey,
} from '@/lib/plan/records';

import { readLocalRecords } from './localRecord';
import { loadRecords, readRecord, recordTexts, saveRecords, useStorageHealth } from './recordStore';

interface Step {
  /** What the person did, as in "Undo <label>". */
  label: string;
  /** The changes that take it back. */
  changes: Change[];
  run?: string;
}

export const usePlanStore = create(() => ({
  plan: emptyPlan,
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

/** Checking every post would take longer than the rest of a load, so `checkPosts` does it later. */
export async function loadPlan() {
  await loadRecords();
  readLocalRecords();
  const entries = [...recordTexts().keys()]
    .filter(isPlanKey)
    .flatMap((key) => readRecord(key, (json) => skimEntry(key, json)) ?? []);
  usePlanStore.setState({ plan: withEntries(emptyPlan, entries), past: [], future: [] });

  // The posts of a damaged profile need a home. Any copy in the cloud beats its stamp.
  for (const { kind, id } of useStorageHealth.getState().setAside.map(splitKey)) {
    if (kind !== 'profile' || postCountOf(currentPlan(), id) === 0) continue;
    void mergeEntries([{ kind, id, value: recoveredProfile(currentPlan(), id, 0) }]);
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

function store(entries: Entry[], history: { past?: Step[]; future?: Step[] }) {
  const saved = saveRecords(entries.map((entry) => [keyOf(entry), JSON.stringify(entry.value)]));
  usePlanStore.setState({ plan: withEntries(currentPlan(), entries), ...history });
  return saved;
}

const stamped = (changes: Change[]) => stamp(currentPlan(), changes, Date.now());

/**
 * Makes an edit, as one undo step and one write, and resolves to whether it is stored. Consecutive
 * edits of the same `run`, such as the keystrokes of a caption, share a step.
 */
export function commit(label: string, edit: (plan: Plan) => Change[], run?: string) {
  const { plan, past } = usePlanStore.getState();
  const changes = edit(plan);
  if (changes.length === 0) return saveRecords([]);
  const continued = run !== undefined && past.at(-1)?.run === run ? past.at(-1) : undefined;
  const oldest = new Map(
    [...inverseOf(plan, changes), ...(continued?.changes ?? [])].map((change) => [
      keyOf(change),
      change,
    ]),
  );
  const step = { label, run, changes: [...oldest.values()] };
  return store(stamped(changes), {
    past: [...(continued ? past.slice(0, -1) : past), step].slice(-UNDO_STEPS),
    future: [],
  });
}

/** Profiles count as one record, since undoing a rename could repeat another's handle. */
const subjectOf = (record: Change | Entry) => (record.kind === 'profile' ? '' : keyOf(record));

/** Stores entries as they are. Steps that would overwrite them can no longer be taken. */
export function mergeEntries(entries: Entry[]) {
  const { plan, past, future } = usePlanStore.getState();
  const subjects = new Set(entries.map(subjectOf));
  // Any step might put a post back into a profile that is gone.
  const losesProfile = entries.some(
    ({ kind, id, value }) => kind === 'profile' && isTombstone(value) && plan.profile.has(id),
  );
  const isBlocked = ({ changes }: Step) =>
    losesProfile || changes.some((change) => subjects.has(subjectOf(change)));
  const after = (steps: Step[]) => steps.slice(steps.findLastIndex(isBlocked) + 1);
  return store(entries, { past: after(past), future: after(future) });
}

/** Makes an edit that is not the person's to undo. */
export const commitWithoutUndo = (edit: (plan: Plan) => Change[]) =>
  mergeEntries(stamped(edit(currentPlan())));

function travel(from: 'past' | 'future', to: 'past' | 'future') {
  const state = usePlanStore.getState();
  const step = state[from].at(-1);
  if (!step) return undefined;
  void store(stamped(step.changes), {
    [from]: state[from].slice(0, -1),
    [to]: [...state[to], { label: step.label, changes: inverseOf(state.plan, step.changes) }],
  });
  return step.label;
}

/** Each returns the label of the step that it took, if there was one. */
export const undo = () => travel('past', 'future');
export const redo = () => travel('future', 'past');
