// Its drafts are read at launch, and it hears the browser's Back before the router does.
import '@/features/editor/drafts/storedDrafts';

import { startBackupCleanUp } from '@/features/backup/saveBackup';
import { startDesktop } from '@/features/desktop/startDesktop';
import { startImportRecovery } from '@/features/import/startImportRecovery';
import { startPostingRecovery } from '@/features/post/getReady';
import { startUsageEvents } from '@/features/privacy/startUsageEvents';
import { startPro } from '@/features/pro/startPro';
import { startReminders } from '@/features/reminders/startReminders';
import { startSync } from '@/features/sync/startSync';

/** Starts what runs behind the screens once the plan has loaded, and returns how to stop it. */
export function startServices() {
  const stops = [
    startUsageEvents,
    startPro,
    startSync,
    startDesktop,
    startReminders,
    startPostingRecovery,
    startImportRecovery,
    startBackupCleanUp,
  ].map((start) => start());
  return () => stops.forEach((stop) => stop());
}
