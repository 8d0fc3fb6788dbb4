// What a pairing needs next for the server to hold exactly what it shares.
import { difference, intersection, union, without } from 'es-toolkit';

import { refusalCodeOf, type Session } from '@/lib/backend/connection';
import type { Media } from '@/lib/canvas/composition';
import { newId } from '@/lib/device/crypto';
import { slideFile } from '@/lib/render/render';
import { afterDrag, currentPlan } from '@/lib/storage/planStore';
import { type Manifest, NOTHING_SHARED, shortHash, slidesIn } from '@/protocol/desktop';

import { type DesktopPairing, markRevoked } from './pairings';
import { isSent, noteSentManifest, useSentManifests } from './sentManifests';
import { manifestOf } from './sharedView';
import {
  clearSetback,
  hasFailed,
  jobOf,
  MANIFEST_JOB,
  progressOf,
  REVOKE_JOB,
  tally,
  UNSHARE_JOB,
  updateProgress,
} from './uploadProgress';

export interface Job {
  pairingId: string;
  name: string;
  /** Names what it takes off the server. Such a job goes first, and is never given up. */
  removes?: string;
  run: (session: Session, signal: AbortSignal) => Promise<void>;
}

class UnreadableSlideError extends Error {}

export const isOutOfRoom = (error: unknown) =>
  ['over_quota', 'server_full'].includes(refusalCodeOf(error) ?? '');

/** Whether the same job would only fail again. */
export const isLasting = (error: unknown) =>
  error instanceof UnreadableSlideError ||
  isOutOfRoom(error) ||
  ['invalid', 'too_large', 'not_an_image'].includes(refusalCodeOf(error) ?? '');

const revokeJob = (pairingId: string): Job => ({
  pairingId,
  name: REVOKE_JOB,
  removes: pairingId,
  async run({ backend, token }, signal) {
    await backend.revokePairing(token, pairingId, signal);
    markRevoked(pairingId);
  },
});

const manifestJob = (pairingId: string, manifest: Manifest): Job => ({
  pairingId,
  name: MANIFEST_JOB,
  async run({ backend, token }, signal) {
    const tag = newId();
    const profileIds = manifest.profiles.map(({ id }) => id);
    // A call that fails may still have arrived.
    noteSentManifest(pairingId, undefined);
    updateProgress(pairingId, (now) => ({ profileIds: union(now.profileIds, profileIds) }));
    const missing = await backend.putManifest(token, pairingId, { ...manifest, tag }, signal);
    updateProgress(pairingId, ({ unconfirmed }) => ({
      uploaded: difference(slidesIn(manifest), missing).map(shortHash),
      unconfirmed: intersection(unconfirmed, missing.map(shortHash)),
      profileIds,
    }));
    noteSentManifest(pairingId, { manifest, tag });
    for (const job of [MANIFEST_JOB, UNSHARE_JOB]) clearSetback(pairingId, job);
  },
});

const unshareJob = (pairingId: string, manifest: Manifest, removes: string): Job => ({
  pairingId,
  name: UNSHARE_JOB,
  removes,
  async run(session, signal) {
    try {
      await manifestJob(pairingId, manifest).run(session, signal);
    } catch (error) {
      if (!isLasting(error)) throw error;
      // The server won't take what is left, but it always takes nothing.
      await manifestJob(pairingId, NOTHING_SHARED).run(session, signal);
    }
  },
});

const slideJob = (pairingId: string, slide: Media, name = jobOf(slide)): Job => ({
  pairingId,
  name,
  async run({ backend, token }, signal) {
    await afterDrag();
    const { bytes } = await slideFile(slide, 'jpg').catch((cause: unknown) => {
      throw new UnreadableSlideError('A picture is missing or can’t be read.', { cause });
    });
    if (signal.aborted) return;
    updateProgress(pairingId, ({ unconfirmed }) => ({ unconfirmed: union(unconfirmed, [name]) }));
    await backend.uploadSlide(token, { pairingId, sha256: slide.sha256 }, bytes, signal);
    updateProgress(pairingId, ({ uploaded, unconfirmed }) => ({
      uploaded: [...uploaded, name],
      unconfirmed: without(unconfirmed, name),
    }));
  },
});

export const queuedSlides = (pairing: DesktopPairing) => tally(currentPlan(), pairing).queued;

export function nextRemoval(pairing: DesktopPairing): Job | undefined {
  const { id, state } = pairing;
  if (state !== 'active') return state === 'revoking' ? revokeJob(id) : undefined;
  const { slidesToRemove, profilesToRemove } = tally(currentPlan(), pairing);
  const removes = [...slidesToRemove, ...profilesToRemove].join();
  return removes ? unshareJob(id, manifestOf(currentPlan(), pairing), removes) : undefined;
}

export function nextUpload(pairing: DesktopPairing): Job | undefined {
  const { id, state } = pairing;
  if (state !== 'active' || hasFailed(progressOf(id), MANIFEST_JOB)) return undefined;
  const manifest = manifestOf(currentPlan(), pairing);
  if (!isSent(useSentManifests.getState(), id, manifest)) return manifestJob(id, manifest);
  const [slide] = queuedSlides(pairing);
  return slide && slideJob(id, slide);
}

export function isWanted({ name, removes }: Job, pairing: DesktopPairing | undefined) {
  if (name === REVOKE_JOB) return true;
  if (pairing?.state !== 'active') return false;
  // An unshare gives way to one that removes more.
  if (name === UNSHARE_JOB) return (nextRemoval(pairing)?.removes ?? removes) === removes;
  return name === MANIFEST_JOB || queuedSlides(pairing).some((slide) => jobOf(slide) === name);
}
