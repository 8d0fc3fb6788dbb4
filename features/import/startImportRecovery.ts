import { showError, tell } from '@/components/dialogs';
import { picker } from '@/lib/device/picker';

import { addPicked, pickingFor } from './addPhotos';
import { useImports } from './importPosts';
import { describeProgress, forgetProgress, unfinishedImports } from './unfinishedImports';

function reportInterrupted() {
  for (const [run, progress] of Object.entries(unfinishedImports.get() ?? {})) {
    // Services start again after a crashed screen, which stops no import.
    if (useImports.getState()[run]) continue;
    void tell(
      describeProgress(progress),
      `Feed Planner was closed before it finished. To carry on, pick again from “${progress.nextName}”.`,
    ).then(() => forgetProgress(run));
  }
}

/** Finishes a pick that Android interrupted by closing the app behind its picker. */
async function recoverPick() {
  const destination = pickingFor.get();
  if (destination) void pickingFor.set(null);
  const picked = await picker.recover();
  if (destination) return addPicked(picked, destination);
  if (picked.length === 0) return;
  // These were for an editor, and don't belong on the grid.
  for (const photo of picked) photo.discard?.();
  await tell('Choose your photos again', 'Android closed Feed Planner while the picker was open.');
}

export function startImportRecovery() {
  reportInterrupted();
  recoverPick().catch((error: unknown) => showError(error, 'The photos couldn’t be opened'));
  return () => undefined;
}
