// The app's backend, if it has one, and the identity that it knows this install by.
import { z } from 'zod';

import { backendAddress } from '@/lib/device/backendAddress';
import { newId } from '@/lib/device/crypto';
import { isOnline } from '@/lib/device/network';
import { readSecret, writeSecret } from '@/lib/device/secrets';

import { type Backend, BackendError } from './backend';
import { createHttpBackend } from './httpBackend';
import { singleFlight } from './singleFlight';

const IDENTITY_KEY = 'identity';
const identitySchema = z.object({ installId: z.uuid(), token: z.string() });

export type Session = z.infer<typeof identitySchema> & { backend: Backend };

const backend = backendAddress ? createHttpBackend(backendAddress) : undefined;

export const hasBackend = backend !== undefined;

/** Undefined until this install first registers. */
export async function storedIdentity() {
  const text = await readSecret(IDENTITY_KEY);
  return text ? identitySchema.parse(JSON.parse(text)) : undefined;
}

const identify = singleFlight(async (server: Backend, signal?: AbortSignal) => {
  const known = await storedIdentity();
  if (known) return known;
  // A new id for each attempt: the server refuses one whose token was lost on the way back.
  const installId = newId();
  const identity = { installId, token: await server.register(installId, signal) };
  await writeSecret(IDENTITY_KEY, JSON.stringify(identity));
  return identity;
});

/** Why our own server refused. A proxy's refusal, like any other failure, gives nothing. */
export const refusalCodeOf = (error: unknown) =>
  error instanceof BackendError ? error.code : undefined;

/** The only way to the backend. It registers this install first, if that is still to be done. */
export async function callBackend<Result>(
  call: (session: Session) => Promise<Result>,
  signal?: AbortSignal,
) {
  if (!backend) throw new Error('This build of Feed Planner has no server.');
  if (!isOnline()) throw new BackendError('offline', 'You’re offline. Connect and try again.');
  const identity = await identify(backend, signal);
  try {
    return await call({ backend, ...identity });
  } catch (error) {
    const isUnknown = refusalCodeOf(error) === 'unauthorised';
    if (isUnknown && (await storedIdentity())?.token === identity.token) {
      await writeSecret(IDENTITY_KEY, '');
    }
    throw error;
  }
}
