import { ask, askToConfirm } from '@/components/dialogs';
import { countOf } from '@/components/wording';
import { removeDraftsOf } from '@/features/editor/drafts/storedDrafts';
import { choosePhotos } from '@/features/photos/choosePhotos';
import { newId } from '@/lib/device/crypto';
import {
  addProfile,
  deleteProfile,
  type ProfileFields,
  updateProfile,
} from '@/lib/plan/profileEdits';
import { postCountOf } from '@/lib/plan/queries';
import type { Profile } from '@/lib/plan/records';
import { switchProfile } from '@/lib/storage/activeProfile';
import { erase, releaseMedia } from '@/lib/storage/cleanUp';
import { commit, commitWithoutUndo, currentPlan } from '@/lib/storage/planStore';

export function createProfile(fields: ProfileFields) {
  const id = newId();
  void commitWithoutUndo((plan) => addProfile(plan, id, fields, Date.now()));
  return switchProfile(id);
}

export const saveProfile = (id: string, fields: ProfileFields) =>
  commit('edit profile', (plan) => updateProfile(plan, id, fields));

/** Opens the picker, after offering to remove the photo if there is one. */
export async function changeAvatar({ id, avatar: current }: Profile) {
  const choice = current
    ? await ask({
        title: 'Profile photo',
        choices: [
          { label: 'Choose another', value: 'choose' },
          { label: 'Remove', value: 'remove', kind: 'danger' },
          { label: 'Cancel', value: undefined, kind: 'quiet' },
        ],
      })
    : 'choose';
  const [avatar] = choice === 'choose' ? await choosePhotos(1) : [];
  if (!avatar && choice !== 'remove') return;
  await commit('profile photo', (plan) => updateProfile(plan, id, { avatar }));
}

export const confirmDeletion = ({ id, handle }: Profile) =>
  askToConfirm({
    title: `Delete @${handle}?`,
    message: `This removes the profile and its ${countOf(postCountOf(currentPlan(), id), 'post')} from Feed Planner, and can’t be undone. Your photo library isn’t touched.`,
    action: 'Delete profile',
    danger: true,
  });

export async function deleteProfileForGood(id: string) {
  const drafts = removeDraftsOf(id);
  await erase((plan) => deleteProfile(plan, id));
  await releaseMedia(drafts);
}
