import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Row, type RowProps } from '@/components/Row';
import { countOf } from '@/components/wording';
import type { DesktopPairing } from '@/lib/desktop/pairings';
import { sharedSlides } from '@/lib/desktop/sharedView';
import {
  hasFailed,
  jobOf,
  type Ledger,
  MANIFEST_JOB,
  MAX_TRIES,
  tally,
  useLedger,
} from '@/lib/desktop/uploadLedger';
import { retryUploads } from '@/lib/desktop/uploadQueue';
import type { Media } from '@/lib/canvas/composition';
import { usePlan } from '@/lib/storage/planStore';

import { useIsOnline } from './useIsOnline';

type Line = RowProps & { fraction?: number };

function describe(ledger: Ledger, slides: Media[], isOnline: boolean): Line[] {
  const { done, queued, failed, toRemove } = tally(ledger, slides);
  const rows: Line[] = [];
  const setbackOf = ([slide]: Media[]) => slide && ledger.setbacks[jobOf(slide)];

  if (hasFailed(ledger, MANIFEST_JOB)) {
    const detail = ledger.setbacks[MANIFEST_JOB]?.reason;
    return [{ danger: true, label: 'Sending your changes failed', detail }];
  }
  const setback = ledger.setbacks[MANIFEST_JOB] ?? setbackOf(queued);
  const retrying = setback && `${setback.reason} Try ${setback.tries + 1} of ${MAX_TRIES} follows.`;
  const detail = isOnline ? retrying : 'Waiting for a connection';
  if (queued.length > 0) {
    const label = `${countOf(queued.length, 'upload')} queued`;
    rows.push({ icon: 'cloud-upload-outline', label, detail, fraction: done / slides.length });
  }
  if (toRemove > 0) {
    const label = `Deletion pending for ${countOf(toRemove, 'picture')}`;
    rows.push({ icon: 'time-outline', label, detail });
  }
  if (failed.length > 0) {
    const label = `${countOf(failed.length, 'upload')} failed`;
    rows.push({ danger: true, label, detail: setbackOf(failed)?.reason });
  }
  if (rows.length > 0) return rows;
  if (done === 0) return [{ icon: 'eye-off-outline', label: 'No pictures are shared' }];
  return [{ icon: 'checkmark-circle-outline', label: `${countOf(done, 'upload')} done` }];
}

export function UploadStatus({ pairing }: { pairing: DesktopPairing }) {
  const plan = usePlan((whole) => whole);
  const rows = describe(useLedger(pairing.id), sharedSlides(plan, pairing), useIsOnline());
  return (
    <View testID="upload-status">
      {rows.map(({ fraction, ...row }) => (
        <View key={row.icon ?? 'failed'}>
          <Row icon="alert-circle-outline" {...row}>
            {row.danger && (
              <Button compact label="Retry" onPress={() => retryUploads(pairing.id)} />
            )}
          </Row>
          {fraction !== undefined && <ProgressBar label="Uploads" fraction={fraction} />}
        </View>
      ))}
    </View>
  );
}
