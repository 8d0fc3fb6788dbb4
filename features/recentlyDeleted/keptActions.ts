import { askToConfirm } from '@/components/dialogs';
import { notify } from '@/components/Toast';
import { countOf } from '@/components/wording';
import { revealTile } from '@/features/grid/tiles/reveal';
import { returnToGrid } from '@/features/navigation/returnToGrid';
import { WORK_NAMES } from '@/features/post/OtherVersion';
import { forgetKept, restoreKept } from '@/lib/plan/recentlyDeleted';
import type { Kept } from '@/lib/plan/records';
import { activeProfile, switchProfile } from '@/lib/storage/activeProfile';
import { eraseToMakeRoom } from '@/lib/storage/cleanUp';
import { commit, currentPlan } from '@/lib/storage/planStore';

export const nounOf = ({ field }: Kept) => (field ? WORK_NAMES[field] : 'post');

/** The list stays in view, since people restore several at a time. */
function sayWhere(postId: string) {
  const post = currentPlan().post.get(postId);
  if (!post) return;
  void switchProfile(post.profileId);
  notify(`Back in its place in @${activeProfile().handle}.`, {
    label: 'Show',
    onPress() {
      returnToGrid();
      revealTile(postId);
    },
  });
}

export function restorePost({ id, post, profile }: Kept) {
  const fallback = profile ?? activeProfile();
  const saved = commit('restore post', (plan) => restoreKept(plan, id, fallback.id));
  sayWhere(post.id);
  return saved;
}

async function deleteForGood(title: string, isChosen: (kept: Kept) => boolean) {
  const isAgreed = await askToConfirm({
    title,
    message: 'This can’t be undone. Your photo library isn’t touched.',
    action: 'Delete for good',
    danger: true,
  });
  if (isAgreed) await eraseToMakeRoom((plan) => forgetKept(plan, isChosen));
}

export const deleteKept = (kept: Kept) =>
  deleteForGood(`Delete this ${nounOf(kept)} now?`, ({ id }) => id === kept.id);

/** What sync adds while the question is open stays. */
export function deleteAllKept() {
  const { kept } = currentPlan();
  return deleteForGood(`Delete ${countOf(kept.size, 'item')} now?`, ({ id }) => kept.has(id));
}
