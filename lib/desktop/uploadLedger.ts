// The queue is whatever a pairing shares and has not been sent. This is the stored part of that.
import { z } from 'zod';

import type { Media } from '@/lib/canvas/composition';
import { localRecord } from '@/lib/storage/localRecord';

export const MAX_TRIES = 8;

/** A job is one of these two, or the upload of a slide. */
export const MANIFEST_JOB = 'manifest';
export const REVOKE_JOB = 'revoke';

// Enough of the hash to tell slides apart, and short enough to store thousands in one record.
export const jobOf = ({ sha256 }: Pick<Media, 'sha256'>) => sha256.slice(0, 12);

const ledgerSchema = z.object({
  uploaded: z.array(z.string()),
  setbacks: z.record(z.string(), z.object({ tries: z.int(), reason: z.string() })),
});
export type Ledger = z.infer<typeof ledgerSchema>;

const EMPTY: Ledger = { uploaded: [], setbacks: {} };

const ledgers = localRecord('local:uploads', z.record(z.string(), ledgerSchema), {});

export const ledgerOf = (pairingId: string) => ledgers.get()[pairingId] ?? EMPTY;

export const useLedger = (pairingId: string) => ledgers.useValue((all) => all[pairingId] ?? EMPTY);

export const updateLedger = (pairingId: string, fields: Partial<Ledger>) =>
  void ledgers.set({ ...ledgers.get(), [pairingId]: { ...ledgerOf(pairingId), ...fields } });

export function keepLedgers(pairingIds: string[]) {
  const all = Object.entries(ledgers.get());
  const kept = all.filter(([id]) => pairingIds.includes(id));
  if (kept.length < all.length) void ledgers.set(Object.fromEntries(kept));
}

export function noteSetback(
  pairingId: string,
  jobs: string[],
  setback: Ledger['setbacks'][string],
) {
  const noted = Object.fromEntries(jobs.map((job) => [job, setback]));
  updateLedger(pairingId, { setbacks: { ...ledgerOf(pairingId).setbacks, ...noted } });
}

export function clearSetback(pairingId: string, job: string) {
  const { [job]: setback, ...setbacks } = ledgerOf(pairingId).setbacks;
  if (setback) updateLedger(pairingId, { setbacks });
}

export const hasFailed = ({ setbacks }: Ledger, job: string) =>
  (setbacks[job]?.tries ?? 0) >= MAX_TRIES;

/** Where each of the shared `slides` stands. */
export function tally(ledger: Ledger, slides: Media[]) {
  const uploaded = new Set(ledger.uploaded);
  const unsent = slides.filter((slide) => !uploaded.has(jobOf(slide)));
  const done = slides.length - unsent.length;
  return {
    done,
    queued: unsent.filter((slide) => !hasFailed(ledger, jobOf(slide))),
    failed: unsent.filter((slide) => hasFailed(ledger, jobOf(slide))),
    /** On the server, and no longer shared. */
    toRemove: uploaded.size - done,
  };
}
