// The open plan, its history, and the only ways to change it.
import { create } from 'zustand';

import { UNDO_STEPS } from '@/constants/limits';
import { type Change, emptyPlan, inverseOf, type Plan, stamp, withEntries } from '@/lib/plan/plan';
import { type Entry, isPlanKey, keyOf, parseEntry } from '@/lib/plan/records';

import { readLocalRecords } from './localRecord';
import { loadRecords, readRecord, recordTexts, saveRecords } from './recordStore';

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

export async function loadPlan() {
  await loadRecords();
  readLocalRecords();
  const entries = [...recordTexts().keys()]
    .filter(isPlanKey)
    .flatMap((key) => readRecord(key, (json) => parseEntry(key, json)) ?? []);
  usePlanStore.setState({ plan: withEntries(emptyPlan, entries), past: [], future: [] });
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

/** Stores entries as they are. Steps that would overwrite them can no longer be taken. */
export function mergeEntries(entries: Entry[]) {
  const keys = new Set(entries.map(keyOf));
  const after = (steps: Step[]) =>
    steps.slice(
      steps.findLastIndex(({ changes }) => changes.some((change) => keys.has(keyOf(change)))) + 1,
    );
  const { past, future } = usePlanStore.getState();
  return store(entries, { past: after(past), future: after(future) });
}

/** Makes an edit that is not the person's to undo. */
export const commitForGood = (edit: (plan: Plan) => Change[]) =>
  mergeEntries(stamped(edit(currentPlan())));

export const forgetHistory = () => usePlanStore.setState({ past: [], future: [] });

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
