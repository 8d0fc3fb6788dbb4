// Expo's browser picker fails a whole selection for one odd file, and loads every file up front.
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
  pick: (limit) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*,.heic,.heif',
        multiple: limit !== 1,
        hidden: true,
      });
      function finish() {
        input.remove();
        resolve(Array.from(input.files ?? [], pickedFrom));
      }
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      document.body.append(input);
      input.click();
    }),
  recover: async () => [],
};
