// Runs the pairings' jobs: every removal at once, and then the uploads one at a time. A pairing
// whose job fails waits, and then tries it again.
import { refusalCodeOf } from '@/lib/backend/connection';
import { isOnline, onOnlineChange } from '@/lib/device/network';

import {
  isLasting,
  isOutOfRoom,
  isWanted,
  type Job,
  nextRemoval,
  nextUpload,
  queuedSlides,
} from './jobs';
import { callForDesktop, pairings } from './pairings';
import { noteSentManifest, useSentManifests } from './sentManifests';
import {
  clearSetback,
  hasFailed,
  jobOf,
  keepProgressOf,
  MANIFEST_JOB,
  MAX_TRIES,
  noteSetback,
  progressOf,
  updateProgress,
} from './uploadProgress';

const LONGEST_WAIT_SECONDS = 300;

// Both by pairing.
const backOffs = new Map<string, { job: Job; timer: ReturnType<typeof setTimeout> }>();
const running = new Map<string, { job: Job; controller: AbortController }>();
let isStarted = false;

const pairingOf = (job: Job) => pairings.get().find(({ id }) => id === job.pairingId);

function endBackOff(pairingId: string) {
  clearTimeout(backOffs.get(pairingId)?.timer);
  backOffs.delete(pairingId);
}

function backOff(job: Job, tries: number) {
  const resume = () => {
    endBackOff(job.pairingId);
    runUploads();
  };
  const timer = setTimeout(resume, Math.min(2 ** tries, LONGEST_WAIT_SECONDS) * 1000);
  backOffs.set(job.pairingId, { job, timer });
}

function countFailure(job: Job, error: unknown) {
  const { pairingId, name } = job;
  const pairing = pairingOf(job);
  if (!pairing || pairing.state === 'revoked') return;
  const reason = error instanceof Error ? error.message : String(error);
  if (refusalCodeOf(error) === 'not_shared') noteSentManifest(pairingId, undefined);

  const earlier = progressOf(pairingId).setbacks[name]?.tries ?? 0;
  const tries = isLasting(error) ? MAX_TRIES : earlier + 1;
  // With no room left, the slides behind this one would all be refused too.
  const alike = isOutOfRoom(error) && name !== MANIFEST_JOB ? queuedSlides(pairing).map(jobOf) : [];
  noteSetback(pairingId, [name, ...alike], { tries, reason });
  if (tries < MAX_TRIES || job.removes) backOff(job, tries);
}

async function attempt(job: Job) {
  const { pairingId, name } = job;
  const controller = new AbortController();
  const { signal } = controller;
  endBackOff(pairingId);
  running.set(pairingId, { job, controller });
  try {
    await callForDesktop((session) => job.run(session, signal), { pairingId, signal });
    if (!signal.aborted) clearSetback(pairingId, name);
  } catch (error) {
    if (!signal.aborted) countFailure(job, error);
  }
  // An aborted job has already lost its place.
  if (!signal.aborted) running.delete(pairingId);
  runUploads();
}

/** A removal waits only after a failure of its own. */
const dueRemovals = () =>
  pairings
    .get()
    .flatMap((pairing) => nextRemoval(pairing) ?? [])
    .filter(({ pairingId, removes }) => backOffs.get(pairingId)?.job.removes !== removes);

/** Does whatever is due. Safe to call at any time. */
export function runUploads() {
  const mayRun = isStarted && isOnline();
  const removals = mayRun ? dueRemovals() : [];
  for (const [pairingId, { job, controller }] of running) {
    const isInTheWay = removals.length > 0 && !job.removes;
    if (mayRun && !isInTheWay && isWanted(job, pairingOf(job))) continue;
    running.delete(pairingId);
    controller.abort();
  }
  if (!mayRun) return;
  const live = pairings.get().filter(({ state }) => state !== 'revoked');
  keepProgressOf(live.map(({ id }) => id));
  for (const job of removals) if (!running.has(job.pairingId)) void attempt(job);
  if (running.size > 0) return;
  const jobs = live.flatMap((pairing) =>
    backOffs.has(pairing.id) ? [] : (nextUpload(pairing) ?? []),
  );
  const job = jobs.find(({ name }) => name === MANIFEST_JOB) ?? jobs[0];
  if (job) void attempt(job);
}

/** For the moment of an edit: what it removed goes now, and the rest can wait for more edits. */
export function runRemovals() {
  const isStale = [...running.values()].some(({ job }) => !isWanted(job, pairingOf(job)));
  if (isStale || dueRemovals().length > 0) runUploads();
}

/** Ends the waits. A failed manifest starts afresh, since it holds up every slide. */
export function resumeUploads() {
  for (const { id } of pairings.get()) {
    endBackOff(id);
    if (hasFailed(progressOf(id), MANIFEST_JOB)) clearSetback(id, MANIFEST_JOB);
  }
  runUploads();
}

export function retryUploads(pairingId: string) {
  updateProgress(pairingId, () => ({ setbacks: {} }));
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
    useSentManifests.setState({}, true);
    runUploads();
  };
}
