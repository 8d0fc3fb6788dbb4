// The value that the editor edits, with its undo steps.
import { createStore } from 'zustand';

import { UNDO_STEPS } from '@/constants/limits';
import type { Edit } from '@/lib/canvas/composition';
import { isSame } from '@/lib/plan/isSame';

interface Steps<Value> {
  value: Value;
  past: Value[];
  future: Value[];
  run?: string;
}

/** `untouched` is the value that nobody has changed. `first` may be a draft of changes to it. */
export function createHistory<Value>(untouched: Value, first = untouched) {
  const steps = createStore<Steps<Value>>(() => ({ value: first, past: [], future: [] }));
  /** What the picture shows, which is ahead of `steps` while a slider is held. */
  const shown = createStore(() => ({ value: first }));
  const get = () => steps.getState().value;

  function set(next: Partial<Steps<Value>> & { value: Value }) {
    shown.setState({ value: next.value });
    steps.setState(next);
  }

  function travel(from: 'past' | 'future', to: 'past' | 'future') {
    const state = steps.getState();
    const value = state[from].at(-1);
    if (value === undefined) return;
    set({ value, run: undefined, [from]: state[from].slice(0, -1), [to]: [...state[to], get()] });
  }

  return {
    steps,
    shown,
    get,
    /** Redraws the picture with an edit, but renders and stores nothing. */
    preview: (edit: Edit<Value>) => shown.setState({ value: edit(get()) }),
    /** Makes an undo step. Consecutive changes of the same `run` share one. */
    change(edit: Edit<Value>, run?: string) {
      const { value: before, past, run: lastRun } = steps.getState();
      const value = edit(before);
      if (isSame(value, before)) return shown.setState({ value: before });
      const continues = run !== undefined && run === lastRun;
      // A run that ends where it began, as a refused number does, leaves no step.
      if (continues && isSame(value, past.at(-1)))
        return set({ value, past: past.slice(0, -1), run: undefined });
      set({
        value,
        past: continues ? past : [...past, before].slice(-UNDO_STEPS),
        future: [],
        run,
      });
    },
    /** Completes the last step with what follows from it, which is no change of the person's. */
    amend(edit: Edit<Value>) {
      const value = edit(get());
      if (get() === untouched) untouched = value;
      set({ value });
    },
    untouched: () => untouched,
    startAt: (value: Value) => set({ value, past: [], future: [], run: undefined }),
    undo: () => travel('past', 'future'),
    redo: () => travel('future', 'past'),
  };
}

export type History<Value> = ReturnType<typeof createHistory<Value>>;
