// Some value in the draft, as a control sees it.
import type { Edit } from '@/lib/canvas/composition';

export interface Editable<Value> {
  value: Value;
  preview: (edit: Edit<Value>) => void;
  change: (edit: Edit<Value>, run?: string) => void;
}

/** `lift` turns an edit of the value into an edit of the whole. */
export const editableIn = <Whole, Value>(
  whole: Editable<Whole>,
  value: Value,
  lift: (edit: Edit<Value>) => Edit<Whole>,
): Editable<Value> => ({
  value,
  preview: (edit) => whole.preview(lift(edit)),
  change: (edit, run) => whole.change(lift(edit), run),
});

/** The props that tie a control to a value, and to the edit that sets it. */
export const control = <Whole, Value>(
  whole: Editable<Whole>,
  value: Value,
  set: (value: Value) => Edit<Whole>,
) => ({
  value,
  onSlide: (next: Value) => whole.preview(set(next)),
  onChange: (next: Value, run?: string) => whole.change(set(next), run),
});

/** One field of an object, as a value of its own. It is `first` until it has been set. */
export const inside = <Whole, Key extends keyof Whole>(
  whole: Editable<Whole>,
  key: Key,
  first: NonNullable<Whole[Key]>,
) =>
  editableIn(whole, whole.value[key] ?? first, (edit) => (all) => ({
    ...all,
    [key]: edit(all[key] ?? first),
  }));

export const field = <Whole, Key extends keyof Whole>(whole: Editable<Whole>, key: Key) =>
  control(whole, whole.value[key], (value) => (before) => ({ ...before, [key]: value }));

/** A length, for a slider. */
export const pixels = <Key extends string, Whole extends Partial<Record<Key, number>>>(
  whole: Editable<Whole>,
  key: Key,
  range: { min: number; max: number },
) => ({
  ...control(whole, Math.round(whole.value[key] ?? 0), (px) => (all) => ({ ...all, [key]: px })),
  unit: 'px',
  range,
});

/** A fraction, for a slider in per cent. */
export const percent = <Whole>(
  whole: Editable<Whole>,
  fraction: number,
  set: (fraction: number) => Edit<Whole>,
) => ({
  ...control(whole, Math.round(fraction * 100), (value) => set(value / 100)),
  unit: '%',
  range: { min: 0, max: 100 },
});
