import { z } from 'zod';

import { ask } from '@/components/dialogs';
import { pickPhotos } from '@/features/photos/pickPhotos';
import type { PickedPhoto } from '@/lib/photo/picked';
import type { PostStatus } from '@/lib/plan/records';
import { activeProfile } from '@/lib/storage/activeProfile';
import { localRecord } from '@/lib/storage/localRecord';

import { type Destination, importPosts } from './importPosts';

/** Where the photos being picked will go. Android may close the app while its picker is open. */
export const pickingFor = localRecord<Destination | null>(
  'local:picking',
  z.object({ profileId: z.string(), status: z.enum(['planned', 'posted']) }),
  null,
);

async function inGridOrder(photos: PickedPhoto[]) {
  const order = await ask({
    title: 'In which order?',
    message: 'Your latest post belongs at the top. If you picked the oldest first, reverse them.',
    choices: [
      { label: 'Picked order', value: 'picked' },
      { label: 'Reversed', value: 'reversed', kind: 'secondary' },
      { label: 'Cancel', value: undefined, kind: 'quiet' },
    ],
  });
  if (order) return order === 'picked' ? photos : [...photos].reverse();
  for (const photo of photos) photo.discard?.();
  return [];
}

export async function addPicked(picked: PickedPhoto[], destination: Destination) {
  const needsOrder = destination.status === 'posted' && picked.length > 1;
  const photos = needsOrder ? await inGridOrder(picked) : picked;
  if (photos.length > 0) await importPosts(photos, destination);
}

async function addPhotos(status: PostStatus) {
  const destination = { profileId: activeProfile().id, status };
  void pickingFor.set(destination);
  const picked = await pickPhotos().finally(() => void pickingFor.set(null));
  await addPicked(picked, destination);
}

export const addPlannedPhotos = () => addPhotos('planned');
export const addPostedPhotos = () => addPhotos('posted');
