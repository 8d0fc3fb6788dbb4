// Authorised calls to Google Drive, repeated as its error guide asks.
import { delay } from 'es-toolkit';

import { fetchUnlessStalled, type Reply } from './fetchUnlessStalled';
import { Refusal } from './refusal';

export interface DriveOptions {
  baseUrl: string;
  /** Takes the token that Drive has just refused, if there is one. */
  fetchToken(expired?: string): Promise<string>;
  firstRetryMs?: number;
}

const TRIES = 6;
const STALL_MS = 120_000;

export const DISCONNECTED = 'Google Drive was disconnected.';

export type Send = (
  path: string,
  init?: RequestInit & { headers?: Record<string, string> },
) => Promise<Reply>;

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
      const headers = { ...init?.headers, Authorization: `Bearer ${bearer}` };
      const reply = await fetchUnlessStalled(baseUrl + path, { ...init, headers }, STALL_MS).catch(
        (cause: unknown) => {
          throw new Error('Google Drive can’t be reached.', { cause });
        },
      );
      if (reply.status >= 400) throw new Refusal(reply, init?.method === 'PUT');
      return reply;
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
          await delay(firstRetryMs * (2 ** (tries - 1) + Math.random()));
        } else throw error;
      }
    }
  }

  return { attempt, stop: () => void (isStopped = true) };
}
