import { isOnline } from '@/lib/device/network';
import { currentPlan } from '@/lib/storage/planStore';
import { type EventName, eventNameSchema } from '@/protocol/events';

import { callBackend, hasBackend, refusalCodeOf, type Session, storedIdentity } from './connection';
import { logEvent, usageLog } from './usageLog';
import { usageSetting } from './usageSetting';

const inFlight = new Map<AbortController, Promise<unknown>>();

usageSetting.subscribe((isOn) => {
  if (!isOn) for (const sending of inFlight.keys()) sending.abort();
});

// A plan has a profile only once the settings have loaded and the first screen is behind.
const maySend = () =>
  hasBackend && currentPlan().profile.size > 0 && usageSetting.get() && isOnline();

async function send(name: EventName, timestamp: string, session: Session, signal: AbortSignal) {
  if (signal.aborted || !maySend()) return;
  const event = { name, installId: session.installId, timestamp };
  const settle = logEvent(event);
  try {
    await session.backend.sendEvent(session.token, event, signal);
    settle('delivered');
  } catch (error) {
    // After any other failure the server may have the event, and only its answer was lost.
    const code = refusalCodeOf(error);
    const failure = code && code !== 'server_error' ? 'refused' : 'failed';
    settle(signal.aborted ? 'stopped' : failure);
    throw error;
  }
}

/** Returns at once and never throws. An event that can't go now is dropped. */
export function reportUsage(name: EventName): void {
  if (!maySend() || !eventNameSchema.safeParse(name).success) return;
  const timestamp = new Date().toISOString();
  const sending = new AbortController();
  const { signal } = sending;
  const forget = () => inFlight.delete(sending);
  inFlight.set(
    sending,
    callBackend((session) => send(name, timestamp, session, signal), signal).then(forget, forget),
  );
}

/** Erases this install's events on the server, and then the log. */
export async function deleteUsageData() {
  // An event still on its way would arrive after the deletion.
  await Promise.all(inFlight.values());
  if (hasBackend && (await storedIdentity())) {
    await callBackend(({ backend, token }) => backend.deleteEvents(token));
  }
  await usageLog.set([]);
}
