import type { RowProps } from '@/components/Row';
import { countOf } from '@/components/wording';
import {
  hasFailed,
  jobOf,
  MANIFEST_JOB,
  MAX_TRIES,
  type Progress,
  type Tally,
  UNSHARE_JOB,
} from '@/lib/desktop/uploadProgress';

type Line = RowProps & { fraction?: number };

interface Circumstances {
  isOnline: boolean;
  isManifestSent: boolean;
}

/** It says "done" only while the server is known to hold exactly what is shared. */
export function statusLines(
  progress: Progress,
  { done, queued, failed, slidesToRemove, profilesToRemove }: Tally,
  { isOnline, isManifestSent }: Circumstances,
): Line[] {
  const { setbacks } = progress;
  const setbackOf = ([slide]: Tally['queued']) => slide && setbacks[jobOf(slide)];
  const whenOnline = (detail?: string) => (isOnline ? detail : 'Waiting for a connection');
  const lines: Line[] = [];

  if (slidesToRemove.length + profilesToRemove.length > 0) {
    const what =
      slidesToRemove.length > 0
        ? countOf(slidesToRemove.length, 'picture')
        : countOf(profilesToRemove.length, 'profile');
    const reason = setbacks[UNSHARE_JOB]?.reason;
    const detail = whenOnline(reason && `${reason} The app keeps trying.`);
    lines.push({ icon: 'time-outline', label: `Deletion pending for ${what}`, detail });
  }
  if (hasFailed(progress, MANIFEST_JOB)) {
    const detail = setbacks[MANIFEST_JOB]?.reason;
    return [...lines, { danger: true, label: 'Sending your changes failed', detail }];
  }
  const setback = setbacks[MANIFEST_JOB] ?? setbackOf(queued);
  const sending: Omit<Line, 'label'> = {
    icon: 'cloud-upload-outline',
    detail: whenOnline(
      setback && `${setback.reason} Try ${setback.tries + 1} of ${MAX_TRIES} follows.`,
    ),
  };
  if (queued.length > 0) {
    const fraction = done / (done + queued.length + failed.length);
    lines.push({ ...sending, label: `${countOf(queued.length, 'upload')} queued`, fraction });
  }
  if (failed.length > 0) {
    const label = `${countOf(failed.length, 'upload')} failed`;
    lines.push({ danger: true, label, detail: setbackOf(failed)?.reason });
  }
  if (lines.length > 0) return lines;
  if (!isManifestSent) return [{ ...sending, label: 'Update queued' }];
  if (done === 0) return [{ icon: 'eye-off-outline', label: 'No pictures are shared' }];
  return [{ icon: 'checkmark-circle-outline', label: `${countOf(done, 'upload')} done` }];
}
