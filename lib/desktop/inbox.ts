// Photos from a desktop become posts exactly once: a post takes its item's id, and the item is
// acknowledged only after that post is stored.
import { create } from 'zustand';

import { importPhoto, pickedFromBytes } from '@/lib/photo/importPhoto';
import { photoPart } from '@/lib/canvas/composition';
import { entryAt } from '@/lib/plan/plan';
import { addPosts } from '@/lib/plan/postEdits';
import { keyOf } from '@/lib/plan/kinds';
import { activeProfile } from '@/lib/storage/activeProfile';
import { newPost } from '@/lib/storage/newPost';
import { afterDrag, commitWithoutUndo, currentPlan } from '@/lib/storage/planStore';
import { flushRecords } from '@/lib/storage/recordStore';
import type { InboxItem } from '@/protocol/desktop';

import { activePairings, callForDesktop } from './pairings';

/** Items that would not import. They stay on the server until the person retries or discards them. */
export const useStuckItems = create<{ item: InboxItem; error: unknown }[]>(() => []);

export const releaseStuckItem = (id: string) =>
  useStuckItems.setState((stuck) => stuck.filter(({ item }) => item.id !== id), true);

const acknowledge = (id: string) =>
  callForDesktop(({ backend, token }) => backend.acknowledgeInboxItem(token, id));

export async function discardItem(id: string) {
  await acknowledge(id);
  releaseStuckItem(id);
}

const wasAdded = ({ id }: InboxItem) =>
  entryAt(currentPlan(), keyOf({ kind: 'post', id })) !== undefined;

/** Resolves to the profile that the post went to, or to nothing if the photo would not import. */
async function addPost(item: InboxItem) {
  const bytes = await callForDesktop(({ backend, token }) =>
    backend.downloadInboxItem(token, item),
  );
  try {
    await afterDrag();
    const media = await importPhoto(pickedFromBytes(item.name, bytes));
    await afterDrag();
    const profile = currentPlan().profile.get(item.profileId) ?? activeProfile();
    const post = newPost({ id: item.id, profileId: profile.id, parts: [photoPart(media)] });
    void commitWithoutUndo((plan) => addPosts(plan, [post]));
    return profile;
  } catch (error) {
    useStuckItems.setState((stuck) => [...stuck, { item, error }], true);
    return undefined;
  }
}

/** `onArrival` hears of each new photo: the handle that it went to, or nothing if it is stuck. */
export async function collectInbox(onArrival: (handle: string | undefined) => void) {
  const items = await callForDesktop(({ backend, token }) => backend.listInbox(token));
  for (const { item } of useStuckItems.getState()) {
    if (!items.some(({ id }) => id === item.id)) releaseStuckItem(item.id);
  }
  for (const item of items) {
    const isStuck = useStuckItems.getState().some((stuck) => stuck.item.id === item.id);
    // The server still lists the photos of a desktop whose revoke has yet to reach it.
    if (isStuck || !activePairings().some(({ id }) => id === item.pairingId)) continue;
    if (!wasAdded(item)) onArrival((await addPost(item))?.handle);
    if (wasAdded(item) && (await flushRecords())) await acknowledge(item.id);
  }
}
