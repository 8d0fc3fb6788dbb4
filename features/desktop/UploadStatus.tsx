import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import type { DesktopPairing } from '@/lib/desktop/pairings';
import { isSent, useSentManifests } from '@/lib/desktop/sentManifests';
import { manifestOf } from '@/lib/desktop/sharedView';
import { tally, useProgress } from '@/lib/desktop/uploadProgress';
import { retryUploads } from '@/lib/desktop/uploadQueue';
import { usePlan } from '@/lib/storage/planStore';

import { statusLines } from './statusLines';
import { useIsOnline } from './useIsOnline';

export function UploadStatus({ pairing }: { pairing: DesktopPairing }) {
  const plan = usePlan((whole) => whole);
  const progress = useProgress(pairing.id);
  const rows = statusLines(progress, tally(plan, pairing, progress), {
    isOnline: useIsOnline(),
    isManifestSent: isSent(useSentManifests(), pairing.id, manifestOf(plan, pairing)),
  });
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
