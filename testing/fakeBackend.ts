import { BackendError, unreachable } from '@/lib/backend/backend';
import { withTimeLimit } from '@/lib/backend/timeLimit';
import { REFUSAL_STATUS } from '@/protocol/refusals';

import { createFakeServer } from './fakeServer';

/**
 * The `Backend` interface in memory, on `Date.now` and `setTimeout`, so a fake clock drives it.
 * `succeed`, `delay`, `goOffline` and `refuse` set how the following calls go: all of them, or just
 * the ones named, as in `refuse(403, 'uploadSlide')`.
 */
export function createFakeBackend() {
  const { phone, desktop, events } = createFakeServer();
  const calls = [];
  const conditions = new Map();

  const setCondition = (condition, names) => {
    for (const name of names.length > 0 ? names : Object.keys(phone)) {
      conditions.set(name, condition);
    }
  };

  const pause = (milliseconds, signal) =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, milliseconds);
      signal.addEventListener('abort', () => clearTimeout(timer));
    });

  const method =
    (name) =>
    (...args) =>
      withTimeLimit(args[phone[name].length], async (signal) => {
        calls.push({ name, args: args.slice(0, phone[name].length), at: Date.now() });
        await conditions.get(name)?.(signal);
        if (!signal.aborted) return phone[name](...args);
      });

  return {
    ...Object.fromEntries(Object.keys(phone).map((name) => [name, method(name)])),

    /** Every call made, whatever came of it: `{ name, args, at }`. */
    calls,
    /** The events that the server holds. */
    events,
    /** A paired computer's side: `pair`, `view`, `slide`, `upload` and `signOut`. */
    desktop,

    succeed: (...names) => setCondition(undefined, names),
    delay: (milliseconds, ...names) => setCondition((signal) => pause(milliseconds, signal), names),
    goOffline: (...names) => setCondition(() => Promise.reject(unreachable()), names),
    /** Takes an HTTP status or a `RefusalCode`. */
    refuse(reason, ...names) {
      const [code, status = reason] =
        Object.entries(REFUSAL_STATUS).find((entry) => entry.includes(reason)) ?? [];
      const error = new BackendError('refused', `Refused (${reason}).`, status, code);
      setCondition(() => Promise.reject(error), names);
    },
  };
}
