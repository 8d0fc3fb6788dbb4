// Runs the pairings' jobs one at a time. A pairing whose job fails waits, and then tries it again.
import { BackendError } from '@/lib/backend/backend';
import { isOnline, onOnlineChange } from '@/lib/device/network';

import {
  isWanted,
  type Job,
  nextJob,
  queuedSlides,
  sentManifests,
  UnreadableSlideError,
} from './jobs';
import { callForDesktop, pairings } from './pairings';
import {
  clearSetback,
  hasFailed,
  jobOf,
  keepLedgers,
  ledgerOf,
  MANIFEST_JOB,
  MAX_TRIES,
  noteSetback,
  REVOKE_JOB,
  updateLedger,
} from './uploadLedger';

const LONGEST_WAIT_SECONDS = 300;
const LASTING_REFUSALS = ['invalid', 'too_large', 'over_quota', 'not_an_image'];

const backOffs = new Map<string, ReturnType<typeof setTimeout>>();
let isStarted = false;
let running: { job: Job; controller: AbortController } | undefined;

const pairingOf = (job: Job) => pairings.get().find(({ id }) => id === job.pairingId);

function endBackOff(pairingId: string) {
  clearTimeout(backOffs.get(pairingId));
  backOffs.delete(pairingId);
}

function backOff(pairingId: string, tries: number) {
  const resume = () => {
    endBackOff(pairingId);
    runUploads();
  };
  backOffs.set(pairingId, setTimeout(resume, Math.min(2 ** tries, LONGEST_WAIT_SECONDS) * 1000));
}

function countFailure(job: Job, error: unknown) {
  const { pairingId, name } = job;
  const pairing = pairingOf(job);
  if (!pairing || pairing.state === 'revoked') return;
  const code = (error instanceof BackendError && error.code) || '';
  const reason = error instanceof Error ? error.message : String(error);
  if (code === 'not_shared') sentManifests.delete(pairingId);

  const isLasting = error instanceof UnreadableSlideError || LASTING_REFUSALS.includes(code);
  const tries = isLasting ? MAX_TRIES : (ledgerOf(pairingId).setbacks[name]?.tries ?? 0) + 1;
  // With the quota spent, the slides behind this one would all be refused too.
  const alike = code === 'over_quota' ? queuedSlides(pairing).map(jobOf) : [];
  noteSetback(pairingId, [name, ...alike], { tries, reason });
  // A deletion is never given up.
  if (tries < MAX_TRIES || name === REVOKE_JOB) backOff(pairingId, tries);
}

async function attempt(job: Job, { signal }: AbortController) {
  try {
    await callForDesktop((session) => job.run(session, signal), { ...job, signal });
    clearSetback(job.pairingId, job.name);
  } catch (error) {
    if (!signal.aborted) countFailure(job, error);
  }
  running = undefined;
  runUploads();
}

/** Does whatever is due. Safe to call at any time. */
export function runUploads() {
  if (running) {
    if (!isStarted || !isOnline() || !isWanted(running.job, pairingOf(running.job))) {
      running.controller.abort();
    }
    return;
  }
  if (!isStarted || !isOnline()) return;
  const live = pairings.get().filter(({ state }) => state !== 'revoked');
  keepLedgers(live.map(({ id }) => id));
  const jobs = live.flatMap((pairing) =>
    backOffs.has(pairing.id) ? [] : (nextJob(pairing) ?? []),
  );
  // Taking pictures off the server comes before putting more on it.
  const job = jobs.find(({ name }) => name === REVOKE_JOB || name === MANIFEST_JOB) ?? jobs[0];
  if (!job) return;
  running = { job, controller: new AbortController() };
  void attempt(job, running.controller);
}

/** Ends the waits. A failed manifest starts afresh, since it may be what removes a picture. */
export function resumeUploads() {
  for (const { id } of pairings.get()) {
    endBackOff(id);
    if (hasFailed(ledgerOf(id), MANIFEST_JOB)) clearSetback(id, MANIFEST_JOB);
  }
  runUploads();
}

export function retryUploads(pairingId: string) {
  updateLedger(pairingId, { setbacks: {} });
  endBackOff(pairingId);
  runUploads();
}

export function startUploads() {
  isStarted = true;
  const stops = [pairings.subscribe(resumeUploads), onOnlineChange(resumeUploads)];
  resumeUploads();
  return () => {
    isStarted = false;
    stops.forEach((stop) => stop());
    [...backOffs.keys()].forEach(endBackOff);
    sentManifests.clear();
    runUploads();
  };
}
