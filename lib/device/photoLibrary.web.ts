import { download } from './browserFiles';
import type { PhotoLibrary } from './pictureFile';

// Chrome silently drops every download past the tenth in one second.
const DOWNLOAD_GAP_MS = 120;

export const photoLibrary: PhotoLibrary = {
  requestAdding: async () => true,
  async add({ name, bytes }) {
    const type = name.endsWith('.png') ? 'image/png' : 'image/jpeg';
    download(name, new Blob([bytes], { type }));
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_GAP_MS));
  },
};
