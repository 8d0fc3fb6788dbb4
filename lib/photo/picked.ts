import type { Bytes } from '@/lib/device/fileStore';
import type { PickedPhoto } from '@/lib/device/pickedPhoto';

export type { PickedPhoto };

export const pickedFromBytes = (name: string, bytes: Bytes): PickedPhoto => ({
  name,
  open: async () => ({ size: bytes.length, bytes: async () => bytes }),
});
