// An undo step. It takes back only what still stands, so it never overwrites work that came later.
import { isEqual } from 'es-toolkit';

import { keyOf, type Kind } from './kinds';
import { type Change, isCarried, type Plan, put, remove } from './plan';
import { profileNamed } from './queries';
import { fieldsOf, type Live } from './versions';

/** A record as it was and as it became. It is absent on the side where it didn't exist. */
interface Transition {
  kind: Kind;
  id: string;
  from?: Live;
  to?: Live;
}

export interface Step {
  /** What the person did, as in "Undo <label>". */
  label: string;
  profileId: string;
  transitions: Transition[];
  /** Consecutive edits of one run, such as the keystrokes of a caption, share a step. */
  run?: string;
}

export function stepOf(label: string, changes: Change[], before: Plan, after: Plan): Step {
  const transitions = changes.map(({ kind, id }): Transition => ({
    kind,
    id,
    from: before[kind].get(id),
    to: after[kind].get(id),
  }));
  const subject = transitions.map(({ from, to }) => from ?? to).find(Boolean);
  return { label, transitions, profileId: String(subject?.profileId ?? subject?.id) };
}

export function joinSteps(earlier: Step, later: Step): Step {
  const joined = new Map(earlier.transitions.map((each) => [keyOf(each), each]));
  for (const each of later.transitions) {
    joined.set(keyOf(each), { ...(joined.get(keyOf(each)) ?? each), to: each.to });
  }
  return { ...later, transitions: [...joined.values()] };
}

export const reversed = (step: Step): Step => ({
  ...step,
  run: undefined,
  transitions: step.transitions.map((each) => ({ ...each, from: each.to, to: each.from })),
});

function fits(plan: Plan, { id, profileId, handle }: Live) {
  if (typeof profileId === 'string') return plan.profile.has(profileId);
  return typeof handle !== 'string' || (profileNamed(plan, handle)?.id ?? id) === id;
}

function takeBack(plan: Plan, { kind, id, from, to }: Transition, profileId: string): Change[] {
  if (isCarried(plan, kind, id)) return [];
  const now: Live | undefined = plan[kind].get(id);
  const write = (value: Live) => (fits(plan, value) ? [put(kind, value)] : []);
  // The kept copy has whatever another phone added since.
  if (!to) return now || !from ? [] : write(plan.kept.get(kind === 'post' ? id : '')?.post ?? from);

  const hasLeft = now?.profileId !== to.profileId && now?.profileId !== profileId;
  if (!now || hasLeft) return [];
  // A profile goes only when the person confirms it.
  if (!from) return kind === 'profile' ? [] : [remove(kind, id)];
  const standing = fieldsOf(from, to).filter(
    (field) => !isEqual(from[field], to[field]) && isEqual(now[field], to[field]),
  );
  if (standing.length === 0) return [];
  return write({ ...now, ...Object.fromEntries(standing.map((field) => [field, from[field]])) });
}

/** The changes that take a step back. There are none once later work has overtaken all of it. */
export const changesToUndo = (plan: Plan, { transitions, profileId }: Step) =>
  transitions.flatMap((transition) => takeBack(plan, transition, profileId));
