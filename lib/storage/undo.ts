// Undo and redo. Each profile has its own steps, and only those of the one in view are taken.
import { create } from 'zustand';

import { changesToUndo, reversed, type Step } from '@/lib/plan/history';
import { gridOf } from '@/lib/plan/queries';

import { activeProfile, useActiveProfile } from './activeProfile';
import { currentPlan, stamped, storeEntries, usePlanStore } from './planStore';

type Direction = 'past' | 'future';
type State = ReturnType<typeof usePlanStore.getState>;

/** The post that shows what the last undo or redo did. */
export const useLastUndone = create<{ postId?: string }>(() => ({}));

const nextStep = (state: State, from: Direction, profileId: string | undefined) =>
  state[from].findLast(
    (step) => step.profileId === profileId && changesToUndo(state.plan, step).length > 0,
  );

/** The label of the step that Undo (`past`) or Redo (`future`) would take. */
export function useNextStep(from: Direction) {
  const profileId = useActiveProfile()?.id;
  return usePlanStore((state) => nextStep(state, from, profileId)?.label);
}

function travel(from: Direction, to: Direction) {
  const state = usePlanStore.getState();
  const step = state.plan.profile.size > 0 && nextStep(state, from, activeProfile().id);
  if (!step) return undefined;
  const changes = changesToUndo(state.plan, step);
  const isSpent = (each: Step, index: number) =>
    each.profileId === step.profileId && index >= state[from].indexOf(step);
  void storeEntries(stamped(changes), () => ({
    [from]: state[from].filter((each, index) => !isSpent(each, index)),
    [to]: [...state[to], reversed(step)],
  }));

  const ids = new Set(changes.map(({ id }) => id));
  const grid = gridOf(currentPlan(), step.profileId);
  const gap = gridOf(state.plan, step.profileId).findIndex(({ id }) => ids.has(id));
  const shown = grid.find(({ id }) => ids.has(id)) ?? grid[Math.min(gap, grid.length - 1)];
  useLastUndone.setState({ postId: shown?.id }, true);
  return step.label;
}

/** Each returns the label of the step that it took, if there was one. */
export const undo = () => travel('past', 'future');
export const redo = () => travel('future', 'past');

/** Drops the steps that could bring back any of these records, and returns them. */
export function forgetSteps(ids: ReadonlySet<string>) {
  const { past, future } = usePlanStore.getState();
  const goes = ({ profileId, transitions }: Step) =>
    ids.has(profileId) || transitions.some(({ id }) => ids.has(id));
  const stays = (step: Step) => !goes(step);
  usePlanStore.setState({ past: past.filter(stays), future: future.filter(stays) });
  return [...past, ...future].filter(goes);
}
