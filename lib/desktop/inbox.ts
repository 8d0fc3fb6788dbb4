// Photos from a desktop become posts exactly once: a post takes its item's id, and the item is
// acknowledged only after that post is stored.
import pLimit from 'p-limit';
import { create } from 'zustand';

import { BackendError } from '@/lib/backend/backend';
import { photoPart } from '@/lib/canvas/composition';
import { importPhoto, pickedFromBytes } from '@/lib/photo/importPhoto';
import { keyOf } from '@/lib/plan/kinds';
import { entryAt } from '@/lib/plan/plan';
import { addPosts } from '@/lib/plan/postEdits';
import { gridOf } from '@/lib/plan/queries';
import { newPost } from '@/lib/storage/newPost';
import { afterDrag, commitWithoutUndo, currentPlan } from '@/lib/storage/planStore';
import { flushRecords } from '@/lib/storage/recordStore';
import type { InboxItem, Outcome } from '@/protocol/desktop';

import { activePairings, callForDesktop } from './pairings';

/** Items that were not added. They stay on the server until the person adds or discards them. */
export const useStuckItems = create<{ item: InboxItem; error: unknown }[]>(() => []);

const stuckBesides = (id: string) => useStuckItems.getState().filter(({ item }) => item.id !== id);
const release = (id: string) => useStuckItems.setState(stuckBesides(id), true);
const isStuck = (id: string) => useStuckItems.getState().some(({ item }) => item.id === id);

const inTurn = pLimit(1);

const acknowledge = (id: string, outcome: Outcome) =>
  callForDesktop(({ backend, token }) => backend.acknowledgeInboxItem(token, id, outcome));

const wasAdded = ({ id }: InboxItem) =>
  entryAt(currentPlan(), keyOf({ kind: 'post', id })) !== undefined;

/** No other profile stands in for a deleted one: other desktops may be watching it. */
function requireProfile(id: string) {
  const profile = currentPlan().profile.get(id);
  if (!profile) throw new Error('The profile that it was meant for was deleted.');
  return profile;
}

/** The photos of one drop keep their order, however many rounds they take to arrive. */
function postAbove(item: InboxItem, profileId: string): string | undefined {
  const above = gridOf(currentPlan(), profileId).find(({ id }) => id === item.after);
  if (above?.status === 'planned') return above.id;
  const skipped = useStuckItems.getState().find((other) => other.item.id === item.after);
  return skipped && postAbove(skipped.item, profileId);
}

async function addPost(item: InboxItem, profileId: string) {
  requireProfile(profileId);
  const bytes = await callForDesktop(({ backend, token }) =>
    backend.downloadInboxItem(token, item),
  );
  await afterDrag();
  const media = await importPhoto(pickedFromBytes(item.name, bytes));
  await afterDrag();
  const { handle } = requireProfile(profileId);
  const post = newPost({ id: item.id, profileId, parts: [photoPart(media)] });
  void commitWithoutUndo((plan) => addPosts(plan, [post], postAbove(item, profileId)));
  return handle;
}

/** Hears of each new photo: the handle that it went to, or nothing if it is stuck. */
type ArrivalListener = (handle: string | undefined) => void;

async function take(item: InboxItem, profileId: string, onArrival: ArrivalListener) {
  try {
    if (!wasAdded(item)) onArrival(await addPost(item, profileId));
  } catch (error) {
    // The next round tries a failed download again.
    if (error instanceof BackendError) throw error;
    useStuckItems.setState([...stuckBesides(item.id), { item, error }], true);
    return onArrival(undefined);
  }
  release(item.id);
  if (wasAdded(item) && (await flushRecords())) await acknowledge(item.id, 'added');
}

export const addStuckItem = (item: InboxItem, profileId: string, onArrival: ArrivalListener) =>
  inTurn(async () => {
    if (isStuck(item.id)) await take(item, profileId, onArrival);
  });

export const discardItem = (id: string) =>
  inTurn(async () => {
    await acknowledge(id, 'discarded');
    release(id);
  });

export const collectInbox = (onArrival: ArrivalListener) =>
  inTurn(async () => {
    const items = await callForDesktop(({ backend, token }) => backend.listInbox(token));
    for (const { item } of useStuckItems.getState()) {
      if (!items.some(({ id }) => id === item.id)) release(item.id);
    }
    for (const item of items) {
      // The server still lists the photos of a desktop whose revoke has yet to reach it.
      const isPaired = activePairings().some(({ id }) => id === item.pairingId);
      if (isPaired && !isStuck(item.id)) await take(item, item.profileId, onArrival);
    }
  });
