import dayjs from 'dayjs';

import { tell } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { notify } from '@/components/Toast';
import { countOf } from '@/components/wording';
import { writeBackup } from '@/lib/backup/writeBackup';
import { documents } from '@/lib/device/documents';
import { postCountOf } from '@/lib/plan/queries';
import type { Profile } from '@/lib/plan/records';
import { currentPlan } from '@/lib/storage/planStore';

const fileNameFor = (subject = 'backup') =>
  `feed-planner-${subject.replace(/[^\w.]/g, '_')}-${dayjs().format('YYYY-MM-DD')}.zip`;

/** Of one profile, or else of everything. */
export async function saveBackup(profile?: Profile) {
  const plan = currentPlan();
  const made = await runJob('Making a backup', async (job) => {
    job.signal.addEventListener('abort', () => notify('Cancelled. No backup was saved.'));
    await documents.clearCopies();
    const document = await documents.create(fileNameFor(profile?.handle));
    try {
      return { document, ...(await writeBackup(document, { plan, profileId: profile?.id }, job)) };
    } catch (error) {
      await document.discard();
      throw error;
    }
  });
  if (!made) return;
  const posts = profile ? postCountOf(plan, profile.id) : plan.post.size;
  notify(`Your backup of ${countOf(posts, 'post')} is ready.`);
  await made.document.handOver();
  if (made.leftOut === 0) return;
  await tell(
    `The backup lacks ${countOf(made.leftOut, 'picture')}`,
    'A picture that is missing or unreadable on this device can’t be backed up. Everything else is in it.',
  );
}

/** The last backup's copy, and any that a crash left. They only take up room, so a failure is quiet. */
export function startBackupCleanUp() {
  void documents.clearCopies().catch(() => undefined);
  return () => undefined;
}
