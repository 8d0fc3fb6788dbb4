import { router } from 'expo-router';

import { picker } from '@/lib/device/picker';
import type { PickedPhoto } from '@/lib/photo/picked';

interface PhotoRequest {
  limit?: number;
  answer: (photos: PickedPhoto[]) => void;
}

let waiting: PhotoRequest | null = null;

/** What the photo access screen has been opened for. */
export const photoRequest = () => waiting;

/** Resolves to the files in the order picked, or to none if the person backs out. */
export async function pickPhotos(limit?: number): Promise<PickedPhoto[]> {
  if ((await picker.requestAccess()) === 'all') return picker.pick(limit);
  // A second tap, while the screen is opening.
  if (waiting) return [];
  return new Promise((resolve) => {
    function answer(photos: PickedPhoto[]) {
      if (waiting?.answer === answer) waiting = null;
      resolve(photos);
    }
    waiting = { limit, answer };
    router.push('/photo-access');
  });
}
