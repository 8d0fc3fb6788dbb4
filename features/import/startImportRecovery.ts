import { showError, tell } from '@/components/dialogs';
import { picker } from '@/lib/device/picker';

import { addPicked, pickingFor } from './addPhotos';

async function recover() {
  const destination = pickingFor.get();
  if (destination) void pickingFor.set(null);
  const picked = await picker.recover();
  if (destination) return addPicked(picked, destination);
  if (picked.length === 0) return;
  // These were for an editor, and don't belong on the grid.
  for (const photo of picked) photo.discard?.();
  await tell('Choose your photos again', 'Android closed Feed Planner while the picker was open.');
}

/** Finishes a pick that Android interrupted by closing the app behind its picker. */
export function startImportRecovery() {
  recover().catch((error: unknown) => showError(error, 'The photos couldn’t be opened'));
  return () => undefined;
}
