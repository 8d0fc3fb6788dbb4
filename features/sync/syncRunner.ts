// Runs rounds of sync one at a time, and keeps what Settings says of them.
import { z } from 'zod';
import { create } from 'zustand';

import { describeError } from '@/components/dialogs';
import { cloud } from '@/lib/device/cloud';
import type { CloudFolder } from '@/lib/device/cloudTypes';
import { isOnline } from '@/lib/device/network';
import { localRecord } from '@/lib/storage/localRecord';
import { afterUpkeep } from '@/lib/storage/upkeep';
import { createSyncEngine, type Outcome } from '@/lib/sync/engine';
import { thisPhone } from '@/lib/sync/thisPhone';

const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 300_000;

export type SyncStatus =
  | (Outcome & { unsent: number })
  | { state: 'starting' | 'signedOut' | 'offline' }
  | { state: 'failed'; reason: string };

export const useSync = create(() => ({
  status: { state: 'starting' } as SyncStatus,
  isRunning: false,
}));

const timeSchema = z.number().nullable();
export const lastSyncAt = localRecord('local:lastSyncAt', timeSchema, null);
export const lastSentAt = localRecord('local:lastSentAt', timeSchema, null);
export const lastReceivedAt = localRecord('local:lastReceivedAt', timeSchema, null);

interface Session {
  engine?: ReturnType<typeof createSyncEngine>;
  isWanted: boolean;
  retries: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

let session: Session | undefined;

const notingWrites = (folder: CloudFolder): CloudFolder => ({
  ...folder,
  async write(...file) {
    await folder.write(...file);
    void lastSentAt.set(Date.now());
  },
});

async function runRound(current: Session): Promise<SyncStatus> {
  try {
    const folder = await cloud?.open();
    if (!folder) return { state: 'signedOut' };
    if (!isOnline()) return { state: 'offline' };
    await afterUpkeep();
    current.engine ??= createSyncEngine(thisPhone);
    const outcome = await current.engine.sync(notingWrites(folder));
    if (outcome.state !== 'synced') return { ...outcome, unsent: 0 };
    if (outcome.received > 0) void lastReceivedAt.set(Date.now());
    // A cloud that is too full to take files still has pictures to give.
    const unsent = outcome.hasMore ? 0 : await folder.countUnsent?.();
    return { ...outcome, unsent: unsent ?? 0 };
  } catch (error) {
    return { state: 'failed', reason: describeError(error) };
  }
}

/** A listing can be wrongly empty for a while, so another account is looked at again too. */
const mayImprove = (status: SyncStatus) =>
  status.state === 'synced'
    ? status.late + status.damaged + status.picturesDue + status.unsent > 0
    : status.state === 'failed' || status.state === 'otherAccount';

async function run(current: Session) {
  useSync.setState({ isRunning: true });
  while (current.isWanted) {
    current.isWanted = false;
    clearTimeout(current.retryTimer);
    const status = await runRound(current);
    if (session !== current) return;
    useSync.setState({ status });
    if (status.state === 'synced') {
      if (status.late + status.unsent === 0) void lastSyncAt.set(Date.now());
      current.isWanted ||= status.hasMore;
    }
  }
  useSync.setState({ isRunning: false });
  if (!mayImprove(useSync.getState().status)) return;
  const pause = Math.min(FIRST_RETRY_MS * 2 ** current.retries++, LAST_RETRY_MS);
  current.retryTimer = setTimeout(want, pause, current);
}

function want(current: Session) {
  current.isWanted = true;
  if (!useSync.getState().isRunning) void run(current);
}

/** Starts a round, or asks for one more after the round under way. */
export function syncNow() {
  if (!session) return;
  session.retries = 0;
  want(session);
}

export function syncWithThisAccount() {
  session?.engine?.adoptAccount();
  syncNow();
}

export function openSession() {
  const opened: Session = { isWanted: false, retries: 0 };
  session = opened;
  useSync.setState(useSync.getInitialState());
  return () => {
    clearTimeout(opened.retryTimer);
    session = undefined;
  };
}
