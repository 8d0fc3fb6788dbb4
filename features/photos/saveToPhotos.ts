import { askToConfirm } from '@/components/dialogs';
import { photoLibrary } from '@/lib/device/photoLibrary';
import type { PictureFile } from '@/lib/device/pictureFile';
import { openSettings } from '@/lib/device/systemSettings';

interface Job {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

async function explainRefusal() {
  const wantsSettings = await askToConfirm({
    title: 'Allow adding to Photos',
    message: 'Feed Planner needs permission to add pictures to your library. Nothing was saved.',
    action: 'Open settings',
  });
  if (wantsSettings) await openSettings();
}

/**
 * Takes files in reading order and adds them last first, so that a newest-first picker lists the
 * first one first. Resolves to whether all were saved.
 */
export async function saveToPhotos(files: PictureFile[], { signal, onProgress }: Job = {}) {
  if (!(await photoLibrary.requestAdding())) {
    void explainRefusal();
    return false;
  }
  for (const [index, file] of [...files].reverse().entries()) {
    if (signal?.aborted) return false;
    await photoLibrary.add(file);
    onProgress?.((index + 1) / files.length);
  }
  return true;
}
