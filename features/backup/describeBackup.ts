import dayjs from 'dayjs';
import { compact } from 'es-toolkit';

import { countOf, formatBytes } from '@/components/wording';
import type { Backup } from '@/lib/backup/readBackup';
import { postCountOf, profilesOf } from '@/lib/plan/queries';

/** What a file holds, and what restoring it does. */
export function describeBackup({ savedAt, plan, media, originals, missing, bytes }: Backup) {
  const profiles = profilesOf(plan).map(
    ({ id, handle }) => `@${handle}: ${countOf(postCountOf(plan, id), 'post')}`,
  );
  const unreadable = [...plan.unshown.values()].filter(({ kind }) => kind === 'carried').length;
  const facts = compact([
    `${countOf(media.length + originals.length, 'picture')}, ${formatBytes(bytes)}`,
    `Saved ${dayjs(savedAt).format('D MMM YYYY [at] HH:mm')}`,
    missing > 0 && `It lacks ${countOf(missing, 'picture')}.`,
    unreadable > 0 && `Only a newer Feed Planner can show ${countOf(unreadable, 'more item')}.`,
  ]);
  return [
    profiles.join('\n'),
    facts.join('\n'),
    'It is added to your plan. Nothing here is deleted, and newer edits stay.',
  ].join('\n\n');
}
