// Authorised calls to Google Drive, repeated as its error guide asks.
import { z } from 'zod';

export interface DriveOptions {
  baseUrl: string;
  /** Takes the token that Drive has just refused, if there is one. */
  fetchToken(expired?: string): Promise<string>;
  firstRetryMs?: number;
}

const TRIES = 6;
const TIMEOUT_MS = 120_000;

export const DISCONNECTED = 'Google Drive was disconnected.';
const RECONNECT = 'Google Drive refused the app. Disconnect it, then connect it again.';
const errorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

class Refusal extends Error {
  readonly isTemporary: boolean;

  constructor(
    readonly status: number,
    reason: string,
  ) {
    super(`Google Drive answered with error ${status}.`);
    this.isTemporary = status === 429 || status >= 500 || /rateLimitExceeded/i.test(reason);
    if (this.isTemporary) this.message = 'Google Drive is busy.';
    else if (reason === 'storageQuotaExceeded') this.message = 'Your Google Drive is full.';
    else if (status === 401 || reason === 'insufficientPermissions') this.message = RECONNECT;
  }
}

/** For `catch`: a file that another phone has removed is no failure. */
export function nullIfMissing(error: unknown) {
  if (error instanceof Refusal && error.status === 404) return null;
  throw error;
}

type Send = (
  path: string,
  init?: RequestInit & { headers?: Record<string, string> },
) => Promise<Response>;

export function createDriveRequests({ baseUrl, fetchToken, firstRetryMs = 1000 }: DriveOptions) {
  // Shared by calls in flight: Google's sign-in fails a request for a token when another starts.
  let token: Promise<string> | undefined;
  let isStopped = false;

  const renewToken = (expired?: string) =>
    (token = fetchToken(expired).catch((error: unknown) => {
      token = undefined;
      throw error;
    }));

  const sendWith =
    (bearer: string): Send =>
    async (path, init) => {
      if (isStopped) throw new Error(DISCONNECTED);
      const response = await fetch(baseUrl + path, {
        ...init,
        headers: { ...init?.headers, Authorization: `Bearer ${bearer}` },
        signal: AbortSignal.timeout(TIMEOUT_MS),
      }).catch((cause: unknown) => {
        throw new Error('Google Drive can’t be reached.', { cause });
      });
      if (response.ok) return response;
      const body = errorSchema.safeParse(await response.json().catch(() => null));
      throw new Refusal(response.status, body.data?.error.errors[0]?.reason ?? '');
    };

  /** Runs `calls` again from its start after a refusal that may pass. */
  async function attempt<Result>(calls: (send: Send) => Promise<Result>) {
    let wasUnauthorised = false;
    for (let tries = 1; ; tries++) {
      const used = token ?? renewToken();
      const bearer = await used;
      try {
        return await calls(sendWith(bearer));
      } catch (error) {
        if (!(error instanceof Refusal) || tries >= TRIES) throw error;
        if (error.status === 401 && !wasUnauthorised) {
          wasUnauthorised = true;
          if (token === used) await renewToken(bearer);
        } else if (error.isTemporary) {
          const pause = firstRetryMs * (2 ** (tries - 1) + Math.random());
          await new Promise((resolve) => setTimeout(resolve, pause));
        } else throw error;
      }
    }
  }

  return { attempt, stop: () => void (isStopped = true) };
}
