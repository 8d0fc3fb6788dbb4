// The value that an editor edits, with its undo history.
import { useMemo, useState, useSyncExternalStore } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { UNDO_STEPS } from '@/constants/limits';

export type Edit<Value> = (value: Value) => Value;

export interface Draft<Value> {
  /** The value right now, even in the middle of a gesture. */
  get: () => Value;
  subscribe: (listener: () => void) => () => void;
  /** One frame of a gesture: the picture redraws, but nothing renders or is stored. */
  preview: (edit: Edit<Value>) => void;
  /** Makes what was previewed an undo step. Consecutive steps of the same `run` merge. */
  settle: (run?: string) => void;
  change: (edit: Edit<Value>, run?: string) => void;
  getSettled: () => Value;
  onSettled: (listener: () => void) => () => void;
}

interface History<Value> {
  value: Value;
  past: Value[];
  future: Value[];
  run?: string;
}

export interface RootDraft<Value> extends Draft<Value> {
  history: StoreApi<History<Value>>;
  undo: () => void;
  redo: () => void;
}

export const isSame = (a: unknown, b: unknown) =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

export function createDraft<Value>(initial: Value): RootDraft<Value> {
  const live = createStore(() => ({ value: initial }));
  const history = createStore<History<Value>>(() => ({ value: initial, past: [], future: [] }));
  const get = () => live.getState().value;
  const preview = (edit: Edit<Value>) => live.setState({ value: edit(get()) });

  function settle(run?: string) {
    const { value, past, run: lastRun } = history.getState();
    if (isSame(get(), value)) return live.setState({ value });
    const continues = run !== undefined && run === lastRun;
    history.setState({
      value: get(),
      past: continues ? past : [...past, value].slice(-UNDO_STEPS),
      future: [],
      run,
    });
  }

  function travel(from: 'past' | 'future', to: 'past' | 'future') {
    settle();
    const state = history.getState();
    if (state[from].length === 0) return;
    const value = state[from].at(-1) as Value;
    live.setState({ value });
    history.setState({
      value,
      run: undefined,
      [from]: state[from].slice(0, -1),
      [to]: [...state[to], state.value],
    });
  }

  return {
    get,
    subscribe: live.subscribe,
    preview,
    settle,
    change(edit, run) {
      preview(edit);
      settle(run);
    },
    getSettled: () => history.getState().value,
    onSettled: history.subscribe,
    history,
    undo: () => travel('past', 'future'),
    redo: () => travel('future', 'past'),
  };
}

/** Calls `read` once for each value, so that the same value gives the same object. */
function cached<Outer, Inner>(get: () => Outer, read: (outer: Outer) => Inner) {
  let last: { outer: Outer; inner: Inner } | undefined;
  return () => {
    const outer = get();
    if (!last || last.outer !== outer) last = { outer, inner: read(outer) };
    return last.inner;
  };
}

/** A draft of one piece of another, which shares its history. */
export function focusOn<Outer, Inner>(
  draft: Draft<Outer>,
  read: (outer: Outer) => Inner,
  write: (outer: Outer, inner: Inner) => Outer,
): Draft<Inner> {
  const lift = (edit: Edit<Inner>) => (outer: Outer) => write(outer, edit(read(outer)));
  return {
    subscribe: draft.subscribe,
    settle: draft.settle,
    onSettled: draft.onSettled,
    get: cached(draft.get, read),
    getSettled: cached(draft.getSettled, read),
    preview: (edit) => draft.preview(lift(edit)),
    change: (edit, run) => draft.change(lift(edit), run),
  };
}

/** The value after the last finished change. A gesture in progress renders nothing. */
export const useSettled = <Value>({ getSettled, onSettled }: Draft<Value>) =>
  useSyncExternalStore(onSettled, getSettled);

/** A draft that is null until it has a photo, as the screen that needs one sees it. */
export function useFilled<Value>(draft: Draft<Value | null>, first: Value) {
  // Undo can take the photo away a moment before that screen goes.
  const [standIn] = useState(first);
  return useMemo(
    () =>
      focusOn(
        draft,
        (value) => value ?? standIn,
        (_, value) => value,
      ),
    [draft, standIn],
  );
}

/** The props that tie a field to one property. Typing in the field makes a single undo step. */
export function bind<Value, Key extends keyof Value>(draft: Draft<Value>, key: Key) {
  const set = (field: Value[Key]) => (value: Value) => ({ ...value, [key]: field });
  return {
    value: draft.getSettled()[key],
    onChange: (field: Value[Key], run?: string) => draft.change(set(field), run),
  };
}

/** As `bind`, for a slider, whose frames are only previewed. */
export const slides = <Value, Key extends keyof Value>(draft: Draft<Value>, key: Key) => ({
  ...bind(draft, key),
  onSlide: (field: Value[Key]) => draft.preview((value) => ({ ...value, [key]: field })),
});
