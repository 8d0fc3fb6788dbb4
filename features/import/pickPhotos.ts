import { router } from 'expo-router';
import { create } from 'zustand';

import { picker } from '@/lib/device/picker';
import type { PickedPhoto } from '@/lib/photo/picked';

interface PhotoRequest {
  limit?: number;
  answer: (photos: PickedPhoto[]) => void;
}

/** What the photo access screen has been opened for. */
export const usePhotoRequest = create<PhotoRequest | null>(() => null);

/** Resolves to the files in the order picked, or to none if the person backs out. */
export async function pickPhotos(limit?: number): Promise<PickedPhoto[]> {
  if ((await picker.requestAccess()) === 'all') return picker.pick(limit);
  // A second tap, while the screen is opening.
  if (usePhotoRequest.getState()) return [];
  return new Promise((resolve) => {
    function answer(photos: PickedPhoto[]) {
      if (usePhotoRequest.getState()?.answer === answer) usePhotoRequest.setState(null, true);
      resolve(photos);
    }
    usePhotoRequest.setState({ limit, answer }, true);
    router.push('/photo-access');
  });
}
