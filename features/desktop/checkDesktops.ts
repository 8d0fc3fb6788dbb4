import { router } from 'expo-router';
import { create } from 'zustand';

import { describeError } from '@/components/dialogs';
import { notify } from '@/components/Toast';
import { countOf } from '@/components/wording';
import { singleFlight } from '@/lib/backend/singleFlight';
import { collectInbox } from '@/lib/desktop/inbox';
import { refreshPairings } from '@/lib/desktop/pairingCode';
import { activePairings } from '@/lib/desktop/pairings';
import { runUploads } from '@/lib/desktop/uploadQueue';

/** Why the latest check failed. The next one follows by itself. */
export const useCheckProblem = create<string | null>(() => null);

const takeDelivery = singleFlight(async () => {
  const counts = new Map<string | undefined, number>();
  await collectInbox((handle) => {
    const count = (counts.get(handle) ?? 0) + 1;
    counts.set(handle, count);
    const photos = `${countOf(count, 'photo')} from your desktop`;
    if (handle === undefined) {
      const onPress = () => router.navigate('/desktop-dashboard');
      return notify(`${photos} not added`, { label: 'See why', onPress });
    }
    notify(`${photos} added to ${handle}`);
    runUploads();
  });
});

/** Learns which desktops are paired, sends what changed and collects their photos. */
export async function checkDesktops() {
  runUploads();
  try {
    await refreshPairings();
    runUploads();
    if (activePairings().length > 0) await takeDelivery();
    useCheckProblem.setState(null, true);
  } catch (error) {
    useCheckProblem.setState(describeError(error), true);
  }
}
