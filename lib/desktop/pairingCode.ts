import { z } from 'zod';

import { singleFlight } from '@/lib/backend/singleFlight';
import { reportUsage } from '@/lib/backend/usageEvents';
import { localRecord } from '@/lib/storage/localRecord';

import { callForDesktop, pairings, reconcilePairings } from './pairings';
import { noteSentManifest, useSentManifests } from './sentManifests';

/** The latest code, until a desktop is seen to have used it. */
export const pairingCode = localRecord(
  'local:pairing-code',
  z.object({ code: z.string(), expiresAt: z.number() }).nullable(),
  null,
);

export const refreshPairings = singleFlight(async () => {
  const [known, sent] = [pairings.get(), useSentManifests.getState()];
  const listed = await callForDesktop(({ backend, token }) => backend.listPairings(token));
  for (const { id, manifestTag } of listed) {
    // The server emptied it while the phone was away, or an abandoned call arrived late.
    const isLatest = sent[id] === useSentManifests.getState()[id];
    if (isLatest && sent[id] && sent[id].tag !== manifestTag) noteSentManifest(id, undefined);
  }
  // Without a code of ours, a pairing is an old one that outlived a reinstall.
  if (reconcilePairings(listed, known).length === 0 || !pairingCode.get()) return;
  void pairingCode.set(null);
  reportUsage('desktop_paired');
});

/** Asks for a code, unless the last one is unused and still good. */
export const ensurePairingCode = singleFlight(async () => {
  await refreshPairings();
  const askedAt = Date.now();
  if (askedAt < (pairingCode.get()?.expiresAt ?? 0)) return;
  const { code, expiresInSeconds } = await callForDesktop(({ backend, token }) =>
    backend.createPairingCode(token),
  );
  void pairingCode.set({ code, expiresAt: askedAt + expiresInSeconds * 1000 });
});
