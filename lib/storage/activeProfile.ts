import { z } from 'zod';

import type { Plan } from '@/lib/plan/plan';
import { profilesOf } from '@/lib/plan/queries';

import { localRecord } from './localRecord';
import { currentPlan, usePlan } from './planStore';

const lastUsed = localRecord('local:profile', z.string(), '');

const resolve = (plan: Plan, id: string) => plan.profile.get(id) ?? profilesOf(plan)[0];

export const switchProfile = lastUsed.set;
export const onProfileSwitch = lastUsed.subscribe;

/** Undefined only while the plan has no profile. */
export function useActiveProfile() {
  const id = lastUsed.useValue();
  return usePlan((plan) => resolve(plan, id));
}

export function activeProfile() {
  const profile = resolve(currentPlan(), lastUsed.get());
  if (!profile) throw new Error('Add a profile first.');
  return profile;
}
