import { askToConfirm } from '@/components/dialogs';
import { countOf } from '@/components/wording';
import { newId } from '@/lib/device/crypto';
import {
  addProfile,
  deleteProfile,
  type ProfileFields,
  renameProfile,
} from '@/lib/plan/profileEdits';
import { postCountOf } from '@/lib/plan/queries';
import type { Profile } from '@/lib/plan/records';
import { switchProfile } from '@/lib/storage/activeProfile';
import { erase } from '@/lib/storage/cleanUp';
import { commit, commitWithoutUndo, currentPlan } from '@/lib/storage/planStore';

export function createProfile(fields: ProfileFields) {
  const id = newId();
  void commitWithoutUndo((plan) => addProfile(plan, id, fields, Date.now()));
  return switchProfile(id);
}

export const saveProfile = (id: string, fields: ProfileFields) =>
  commit('rename profile', (plan) => renameProfile(plan, id, fields));

export const confirmDeletion = ({ id, handle }: Profile) =>
  askToConfirm({
    title: `Delete @${handle}?`,
    message: `This removes the profile and its ${countOf(postCountOf(currentPlan(), id), 'post')} from Feed Planner, and can’t be undone. Your photo library isn’t touched.`,
    action: 'Delete profile',
    danger: true,
  });

export const deleteProfileForGood = (id: string) => erase((plan) => deleteProfile(plan, id));
