// The queue is whatever a pairing shares and has not been sent. This is the stored part of that.
import { difference, pick, union } from 'es-toolkit';
import { z } from 'zod';

import type { Media } from '@/lib/canvas/composition';
import type { Plan } from '@/lib/plan/plan';
import { localRecord } from '@/lib/storage/localRecord';
import { shortHash } from '@/protocol/desktop';

import type { DesktopPairing } from './pairings';
import { sharedProfiles, sharedSlides } from './sharedView';

export const MAX_TRIES = 8;

/** A job is one of these, or the upload of a slide. */
export const MANIFEST_JOB = 'manifest';
export const UNSHARE_JOB = 'unshare';
export const REVOKE_JOB = 'revoke';

export const jobOf = ({ sha256 }: Media) => shortHash(sha256);

const progressSchema = z.object({
  uploaded: z.array(z.string()),
  /** Slides that were sent without an answer, so the server may hold them too. */
  unconfirmed: z.array(z.string()).default([]),
  /** The profiles whose handles the server may hold. */
  profileIds: z.array(z.string()).default([]),
  setbacks: z.record(z.string(), z.object({ tries: z.int(), reason: z.string() })),
});
export type Progress = z.infer<typeof progressSchema>;

const EMPTY: Progress = { uploaded: [], unconfirmed: [], profileIds: [], setbacks: {} };

const stored = localRecord('local:uploads', z.record(z.string(), progressSchema), {});

export const progressOf = (pairingId: string) => stored.get()[pairingId] ?? EMPTY;

export const useProgress = (pairingId: string) => stored.useValue((all) => all[pairingId] ?? EMPTY);

export function updateProgress(pairingId: string, edit: (now: Progress) => Partial<Progress>) {
  const now = progressOf(pairingId);
  void stored.set({ ...stored.get(), [pairingId]: { ...now, ...edit(now) } });
}

export function keepProgressOf(pairingIds: string[]) {
  const isTidy = Object.keys(stored.get()).every((id) => pairingIds.includes(id));
  if (!isTidy) void stored.set(pick(stored.get(), pairingIds));
}

export function noteSetback(
  pairingId: string,
  jobs: string[],
  setback: Progress['setbacks'][string],
) {
  const noted = Object.fromEntries(jobs.map((job) => [job, setback]));
  updateProgress(pairingId, ({ setbacks }) => ({ setbacks: { ...setbacks, ...noted } }));
}

export function clearSetback(pairingId: string, job: string) {
  const { [job]: setback, ...setbacks } = progressOf(pairingId).setbacks;
  if (setback) updateProgress(pairingId, () => ({ setbacks }));
}

export const hasFailed = ({ setbacks }: Progress, job: string) =>
  (setbacks[job]?.tries ?? 0) >= MAX_TRIES;

/** Where each shared slide stands, and what the server may hold that is no longer shared. */
export function tally(plan: Plan, pairing: DesktopPairing, progress = progressOf(pairing.id)) {
  const slides = sharedSlides(plan, pairing);
  const uploaded = new Set(progress.uploaded);
  const unsent = slides.filter((slide) => !uploaded.has(jobOf(slide)));
  const profileIds = sharedProfiles(plan, pairing).map(({ id }) => id);
  return {
    done: slides.length - unsent.length,
    queued: unsent.filter((slide) => !hasFailed(progress, jobOf(slide))),
    failed: unsent.filter((slide) => hasFailed(progress, jobOf(slide))),
    slidesToRemove: difference(union(progress.uploaded, progress.unconfirmed), slides.map(jobOf)),
    profilesToRemove: difference(progress.profileIds, profileIds),
  };
}
export type Tally = ReturnType<typeof tally>;
