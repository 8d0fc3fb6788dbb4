import { newId } from '@/lib/device/crypto';
import { addProfile, type ProfileFields } from '@/lib/plan/profileEdits';
import { switchProfile } from '@/lib/storage/activeProfile';
import { commitForGood } from '@/lib/storage/planStore';

export function createProfile(fields: ProfileFields) {
  const id = newId();
  void commitForGood((plan) => addProfile(plan, id, fields, Date.now()));
  return switchProfile(id);
}
