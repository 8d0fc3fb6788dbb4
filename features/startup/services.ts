import { startBackupCleanUp } from '@/features/backup/saveBackup';
import { startDesktop } from '@/features/desktop/startDesktop';
import { startDraftCleanUp } from '@/features/editor/storedDrafts';
import { startImportRecovery } from '@/features/import/startImportRecovery';
import { startUsageEvents } from '@/features/privacy/startUsageEvents';
import { startPro } from '@/features/pro/startPro';
import { startSync } from '@/features/sync/startSync';

/** Starts what runs behind the screens once the plan has loaded, and returns how to stop it. */
export function startServices() {
  const stops = [
    startUsageEvents,
    startPro,
    startSync,
    startDesktop,
    startImportRecovery,
    startDraftCleanUp,
    startBackupCleanUp,
  ].map((start) => start());
  return () => stops.forEach((stop) => stop());
}
