import { ask, askToConfirm } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { notify } from '@/components/Toast';
import { countOf } from '@/components/wording';
import { returnToGrid } from '@/features/navigation/returnToGrid';
import type { Job } from '@/lib/backup/layout';
import { mergedEntries } from '@/lib/backup/mergedEntries';
import { type Backup, readBackup } from '@/lib/backup/readBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { documents } from '@/lib/device/documents';
import type { IncomingDocument } from '@/lib/device/documentTypes';
import { profileNamed, profilesOf } from '@/lib/plan/queries';
import { activeProfile, switchProfile } from '@/lib/storage/activeProfile';
import { currentPlan } from '@/lib/storage/planStore';

import { describeBackup } from './describeBackup';

/** It tries the merge too, so that a backup with no room here is refused before any copying. */
async function inspect(document: IncomingDocument, job: Job) {
  const backup = await readBackup(document, job);
  mergedEntries(currentPlan(), backup, Date.now());
  return backup;
}

const confirm = (backup: Backup) =>
  ask({
    title: 'Restore this backup?',
    message: describeBackup(backup),
    choices: [
      { label: 'Restore', value: true, testID: 'restore-confirm' },
      { label: 'Cancel', value: false, kind: 'quiet' },
    ],
  });

const goesOnWithout = (damaged: number) =>
  askToConfirm({
    title: 'This backup is damaged',
    message: `${countOf(damaged, 'picture')} in it can’t be read. If you restore the rest, a post that lacks one offers Re-link photo.`,
    action: 'Restore the rest',
  });

function switchToRestored(backup: Backup) {
  const plan = currentPlan();
  const restored = profilesOf(backup.plan).flatMap(
    ({ id, handle }) => plan.profile.get(id) ?? profileNamed(plan, handle) ?? [],
  );
  if (restored[0] && !restored.includes(activeProfile())) void switchProfile(restored[0].id);
}

async function restore(backup: Backup, job: Job) {
  // The first screen gives way to the Grid by itself.
  const isFirstScreen = currentPlan().profile.size === 0;
  const outcome = await restoreBackup(backup, { ...job, goesOnWithout });
  if (!outcome) return notify('Cancelled. Nothing was restored.');
  if (!outcome.hasNews) return notify('You already have everything in this backup.');
  switchToRestored(backup);
  if (!isFirstScreen) returnToGrid();
  if (!outcome.isStored) return notify('The backup is open, but not saved yet.');
  const { addedPosts } = outcome;
  notify(addedPosts > 0 ? `Restored ${countOf(addedPosts, 'post')}.` : 'Backup restored.');
}

export async function restoreFromFile() {
  const picked = await documents.pick();
  if (!picked) return;
  const opening = picked.open();
  const backup = await runJob('Reading the backup', async (job) => inspect(await opening, job));
  if (backup && (await confirm(backup))) await runJob('Restoring', (job) => restore(backup, job));
  // The job has said why, if it didn't open.
  const [opened] = await Promise.allSettled([opening]);
  if (opened.status === 'fulfilled') opened.value.close();
}
