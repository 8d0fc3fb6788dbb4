import type { PhotoLibrary } from './pictureFile';

// Chrome silently drops every download past the tenth in one second.
const DOWNLOAD_GAP_MS = 120;
// Nothing tells when a download has read its address.
const ADDRESS_LIFE_MS = 60_000;

export const photoLibrary: PhotoLibrary = {
  requestAdding: async () => true,
  async add({ name, bytes }) {
    const type = name.endsWith('.png') ? 'image/png' : 'image/jpeg';
    const href = URL.createObjectURL(new Blob([bytes], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_GAP_MS));
  },
};
