// What a pairing needs next for the server to hold exactly what it shares.
import type { Session } from '@/lib/backend/connection';
import { slideFile } from '@/lib/render/render';
import type { Media } from '@/lib/canvas/composition';
import { afterDrag, currentPlan } from '@/lib/storage/planStore';
import { type Manifest, slidesIn } from '@/protocol/desktop';

import { type DesktopPairing, markRevoked } from './pairings';
import { manifestOf, sharedSlides } from './sharedView';
import {
  hasFailed,
  jobOf,
  ledgerOf,
  MANIFEST_JOB,
  REVOKE_JOB,
  tally,
  updateLedger,
} from './uploadLedger';

export interface Job {
  pairingId: string;
  name: string;
  run: (session: Session, signal: AbortSignal) => Promise<void>;
}

export class UnreadableSlideError extends Error {}

/** By pairing, the manifest that the server is known to hold. */
export const sentManifests = new Map<string, string>();

const revokeJob = (pairingId: string): Job => ({
  pairingId,
  name: REVOKE_JOB,
  async run({ backend, token }, signal) {
    await backend.revokePairing(token, pairingId, signal);
    markRevoked(pairingId);
  },
});

const manifestJob = (pairingId: string, manifest: Manifest): Job => ({
  pairingId,
  name: MANIFEST_JOB,
  async run({ backend, token }, signal) {
    // A call that fails may still have arrived.
    sentManifests.delete(pairingId);
    const missing = new Set(await backend.putManifest(token, pairingId, manifest, signal));
    sentManifests.set(pairingId, JSON.stringify(manifest));
    const held = slidesIn(manifest).filter((sha256) => !missing.has(sha256));
    updateLedger(pairingId, { uploaded: held.map((sha256) => jobOf({ sha256 })) });
  },
});

const slideJob = (pairingId: string, slide: Media): Job => ({
  pairingId,
  name: jobOf(slide),
  async run({ backend, token }, signal) {
    await afterDrag();
    const { bytes } = await slideFile(slide, 'jpg').catch((cause: unknown) => {
      throw new UnreadableSlideError('A picture is missing or can’t be read.', { cause });
    });
    await backend.uploadSlide(token, { pairingId, sha256: slide.sha256 }, bytes, signal);
    updateLedger(pairingId, { uploaded: [...ledgerOf(pairingId).uploaded, jobOf(slide)] });
  },
});

export const queuedSlides = (pairing: DesktopPairing) =>
  tally(ledgerOf(pairing.id), sharedSlides(currentPlan(), pairing)).queued;

export function nextJob(pairing: DesktopPairing): Job | undefined {
  const { id, state } = pairing;
  if (state !== 'active') return state === 'revoking' ? revokeJob(id) : undefined;
  if (hasFailed(ledgerOf(id), MANIFEST_JOB)) return undefined;
  const manifest = manifestOf(currentPlan(), pairing);
  if (sentManifests.get(id) !== JSON.stringify(manifest)) return manifestJob(id, manifest);
  const [slide] = queuedSlides(pairing);
  return slide && slideJob(id, slide);
}

export function isWanted({ name }: Job, pairing: DesktopPairing | undefined) {
  if (name === REVOKE_JOB) return true;
  if (pairing?.state !== 'active') return false;
  return name === MANIFEST_JOB || queuedSlides(pairing).some((slide) => jobOf(slide) === name);
}
