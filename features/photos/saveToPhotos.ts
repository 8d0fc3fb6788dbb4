import { askToConfirm, describeError, tell } from '@/components/dialogs';
import { notify } from '@/components/Toast';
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

/** Without a reason, the person cancelled. */
function explainStop(added: number, total: number, reason?: string) {
  if (added === 0)
    return reason ? void tell('Nothing was saved', reason) : notify('Nothing was saved');
  const [saved, them] =
    added === 1
      ? [`slide ${total} is`, 'it']
      : [`slides ${total - added + 1} to ${total} are`, 'them'];
  const advice = `Only ${saved} saved. Delete ${them} before you save again, to avoid doubles.`;
  void tell(`${added} of ${total} slides saved`, reason ? `${reason}\n\n${advice}` : advice);
}

/**
 * Takes files in reading order and adds them last first, so that a newest-first picker lists the
 * first one first. Resolves to whether all were saved, and says how far it got if not.
 */
export async function saveToPhotos(files: PictureFile[], { signal, onProgress }: Job = {}) {
  if (!signal?.aborted && !(await photoLibrary.requestAdding())) {
    void explainRefusal();
    return false;
  }
  let added = 0;
  try {
    for (const file of [...files].reverse()) {
      if (signal?.aborted) throw new Error('Saving was cancelled.');
      await photoLibrary.add(file, signal);
      added++;
      onProgress?.(added / files.length);
    }
    return true;
  } catch (error) {
    explainStop(added, files.length, signal?.aborted ? undefined : describeError(error));
    return false;
  }
}
