// Expo's browser picker fails a whole selection for one odd file, and loads every file up front.
import { chooseFiles } from './browserFiles';
import type { PickedPhoto, Picker } from './pickedPhoto';

const pickedFrom = (file: File): PickedPhoto => ({
  name: file.name,
  open: async () => ({
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  }),
});

export const picker: Picker = {
  requestAccess: async () => 'all',
  currentAccess: async () => 'all',
  pick: async (limit) =>
    (await chooseFiles({ accept: 'image/*,.heic,.heif', multiple: limit !== 1 })).map(pickedFrom),
  recover: async () => [],
};
