import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { Reply } from './fetchUnlessStalled';

const RECONNECT = 'Google Drive refused the app. Disconnect it, then connect it again.';

/** The reasons that asking again can't cure. */
const LASTING = new Map([
  ['storageQuotaExceeded', 'Your Google Drive is full.'],
  ['insufficientPermissions', RECONNECT],
  [
    'domainPolicy',
    'This Google account’s administrator doesn’t let apps use Drive. Ask them, or connect another account.',
  ],
  [
    'dailyLimitExceeded',
    'Feed Planner has reached Google Drive’s limit for today. Sync carries on tomorrow.',
  ],
]);

const errorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

export const jsonOf = ({ bytes }: Reply): unknown => JSON.parse(new TextDecoder().decode(bytes));

export class Refusal extends Error {
  readonly status: number;
  readonly isTemporary: boolean;

  /** Any 4xx ends an upload's session, and Drive's guide asks for a new one. */
  constructor(reply: Reply, isFromSession: boolean) {
    const { status } = reply;
    // A proxy, or a session that has expired, answers in plain text.
    const [, body] = attempt(() => errorSchema.parse(jsonOf(reply)));
    const reason = body?.error.errors[0]?.reason ?? '';
    const lasting = status === 401 ? RECONNECT : LASTING.get(reason);
    const isBusy = status === 429 || status >= 500 || /rateLimitExceeded/i.test(reason);
    super(
      lasting ?? (isBusy ? 'Google Drive is busy.' : `Google Drive answered with error ${status}.`),
    );
    this.status = status;
    this.isTemporary = !lasting && (isBusy || isFromSession);
  }
}

/** For `catch`: a file that another phone has removed is no failure. */
export function nullIfMissing(error: unknown) {
  if (error instanceof Refusal && error.status === 404) return null;
  throw error;
}
