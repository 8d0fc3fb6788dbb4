import { omit } from 'es-toolkit';
import { z } from 'zod';

import { countOf } from '@/components/wording';
import { localRecord } from '@/lib/storage/localRecord';

const progressSchema = z.object({ added: z.int(), total: z.int(), nextName: z.string() });
type Progress = z.infer<typeof progressSchema>;

/** By run. Stored with each photo, so that it outlives an app that is closed halfway. */
export const unfinishedImports = localRecord<Record<string, Progress> | null>(
  'local:importing',
  z.record(z.string(), progressSchema),
  null,
);

export function noteProgress(run: string, progress: Progress) {
  void unfinishedImports.set({ ...unfinishedImports.get(), [run]: progress });
}

export function forgetProgress(run: string) {
  const noted = unfinishedImports.get();
  if (!noted?.[run]) return;
  void unfinishedImports.set(Object.keys(noted).length > 1 ? omit(noted, [run]) : null);
}

export const describeProgress = ({ added, total }: Omit<Progress, 'nextName'>) =>
  `${added} of ${countOf(total, 'photo')} added`;
