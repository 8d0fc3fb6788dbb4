import type { z } from 'zod';

import {
  inboxSchema,
  missingSlidesSchema,
  pairingCodeSchema,
  pairingListSchema,
  remoteKeyOf,
} from '@/protocol/desktop';
import { deviceSchema } from '@/protocol/device';
import { refusalSchema } from '@/protocol/refusals';

import type { Bytes } from '../device/fileStore';
import { type Backend, BackendError, unreachable } from './backend';
import { withTimeLimit } from './timeLimit';

interface Call<Result> {
  token?: string;
  json?: object;
  jpeg?: Bytes;
  signal: AbortSignal | undefined;
  read: (response: Response, extend: () => void) => Promise<Result>;
}

/** A sign-in page of a hotel's Wi-Fi answers 200 too, and must not pass for success. */
async function noContent(response: Response) {
  if (response.status !== 204) throw unreachable();
}

const parsed =
  <Result>(schema: z.ZodType<Result>) =>
  async (response: Response) =>
    schema.parse(await response.json());

const bytesOf = (size: number) => async (response: Response, extend: () => void) => {
  if (!response.body) throw unreachable();
  const reader = response.body.getReader();
  const bytes = new Uint8Array(size);
  let length = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes.set(chunk.value, length);
    length += chunk.value.length;
    extend();
  }
  if (length !== size) throw unreachable();
  return bytes;
};

async function refusalOf(response: Response) {
  const { status } = response;
  // A proxy in front of the server answers in its own words.
  const { data } = refusalSchema.safeParse(await response.json().catch(() => null));
  const message = data?.message ?? `The server answered with error ${status}.`;
  return new BackendError('refused', message, status, data?.error);
}

export function createHttpBackend(baseUrl: string): Backend {
  const root = baseUrl.replace(/\/+$/, '');

  const send = <Result>(method: string, path: string, call: Call<Result>) =>
    withTimeLimit(call.signal, async (signal, extend) => {
      try {
        const response = await fetch(root + path, {
          method,
          headers: {
            ...(call.token && { Authorization: `Bearer ${call.token}` }),
            ...(call.json && { 'Content-Type': 'application/json' }),
            ...(call.jpeg && { 'Content-Type': 'image/jpeg' }),
          },
          body: call.json ? JSON.stringify(call.json) : call.jpeg,
          credentials: 'omit',
          signal,
        });
        if (!response.ok) throw await refusalOf(response);
        return await call.read(response, extend);
      } catch (error) {
        throw error instanceof BackendError ? error : unreachable();
      }
    });

  return {
    register: (installId, signal) =>
      send('POST', '/devices', { json: { installId }, signal, read: parsed(deviceSchema) }).then(
        ({ token }) => token,
      ),

    sendEvent: (token, json, signal) =>
      send('POST', '/events', { token, json, signal, read: noContent }),

    deleteEvents: (token, signal) => send('DELETE', '/events', { token, signal, read: noContent }),

    createPairingCode: (token, signal) =>
      send('POST', '/pairing-codes', { token, signal, read: parsed(pairingCodeSchema) }),

    listPairings: (token, signal) =>
      send('GET', '/pairings', { token, signal, read: parsed(pairingListSchema) }).then(
        ({ pairings }) => pairings,
      ),

    revokePairing: (token, pairingId, signal) =>
      send('DELETE', `/pairings/${pairingId}`, { token, signal, read: noContent }),

    putManifest: (token, pairingId, json, signal) =>
      send('PUT', `/pairings/${pairingId}/manifest`, {
        token,
        json,
        signal,
        read: parsed(missingSlidesSchema),
      }).then(({ missing }) => missing),

    uploadSlide: (token, slide, jpeg, signal) =>
      send('PUT', `/media/${remoteKeyOf(slide)}`, { token, jpeg, signal, read: noContent }),

    listInbox: (token, signal) =>
      send('GET', '/inbox', { token, signal, read: parsed(inboxSchema) }).then(
        ({ items }) => items,
      ),

    downloadInboxItem: (token, { id, size }, signal) =>
      send('GET', `/inbox/${id}`, { token, signal, read: bytesOf(size) }),

    acknowledgeInboxItem: (token, itemId, signal) =>
      send('DELETE', `/inbox/${itemId}`, { token, signal, read: noContent }),
  };
}
