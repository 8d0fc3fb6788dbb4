// What the Grid's controls do to the open profile, and what they say about it.
import { router } from 'expo-router';

import { notify } from '@/components/Toast';
import { countOf } from '@/components/wording';
import { commitWithUndo } from '@/features/undo/commitWithUndo';
import { idsOf } from '@/lib/plan/blocks';
import { feedOf } from '@/lib/plan/feed';
import { arrangePosts, moveBy, swapPosts } from '@/lib/plan/orderEdits';
import { moveToProfile, setStatus } from '@/lib/plan/postEdits';
import type { PostStatus, Profile } from '@/lib/plan/records';
import { activeProfile } from '@/lib/storage/activeProfile';
import { commit, currentPlan } from '@/lib/storage/planStore';
import { redo, undo } from '@/lib/storage/undo';

import { revealTile } from './tiles/reveal';
import { whyStopped } from './whyStopped';

export const TO_TOP = -Infinity;

/** The ways to move tiles without dragging. */
export const MOVES = {
  top: { spoken: 'Move to the top', steps: TO_TOP },
  up: { label: 'Up', spoken: 'Move up', icon: 'arrow-up', steps: -1 },
  down: { label: 'Down', spoken: 'Move down', icon: 'arrow-down', steps: 1 },
} as const;

export const openPost = (id: string) => router.navigate({ pathname: '/post', params: { id } });

const activeFeed = () => feedOf(currentPlan(), activeProfile().id);

export function movePosts(ids: string[], steps: number) {
  const [id = ''] = ids;
  const before = activeFeed();
  void commit('move', (plan) => moveBy(plan, activeProfile().id, ids, steps));
  if (activeFeed() === before) return notify(whyStopped(before, id, steps));
  revealTile(id);
  notify(`Moved to position ${idsOf(activeFeed().tiles).indexOf(id) + 1}`);
}

export const swap = (ids: string[]) =>
  commit('swap', (plan) => swapPosts(plan, activeProfile().id, ids));

export const keepLayout = (ids: string[]) =>
  commit('layout', (plan) => arrangePosts(plan, activeProfile().id, ids));

export const markPosts = (ids: string[], status: PostStatus) =>
  commitWithUndo(`mark ${status}`, `${countOf(ids.length, 'post')} marked ${status}`, (plan) =>
    setStatus(plan, activeProfile().id, ids, status, Date.now()),
  );

export const sendToProfile = (ids: string[], { id, handle }: Profile) =>
  commitWithUndo(
    `move to @${handle}`,
    `${countOf(ids.length, 'post')} moved to @${handle}`,
    (plan) => moveToProfile(plan, ids, id),
  );

export function undoAndSay() {
  const label = undo();
  if (label) notify(`Undone: ${label}`, { label: 'Redo', onPress: redoAndSay });
}

export function redoAndSay() {
  const label = redo();
  if (label) notify(`Redone: ${label}`);
}
