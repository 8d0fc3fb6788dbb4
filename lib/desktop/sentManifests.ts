import { isEqual } from 'es-toolkit';
import { create } from 'zustand';

import type { Manifest } from '@/protocol/desktop';

interface SentManifest {
  manifest: Manifest;
  tag: string;
}

type SentManifests = Partial<Record<string, SentManifest>>;

/** By pairing, the manifest that the server is known to hold. Each launch sends them afresh. */
export const useSentManifests = create<SentManifests>(() => ({}));

export const noteSentManifest = (pairingId: string, sent: SentManifest | undefined) =>
  useSentManifests.setState({ [pairingId]: sent });

export const isSent = (sent: SentManifests, pairingId: string, manifest: Manifest) =>
  isEqual(sent[pairingId]?.manifest, manifest);
