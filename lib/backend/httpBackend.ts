import type { z } from 'zod';

import {
  inboxSchema,
  missingSlidesSchema,
  pairingCodeSchema,
  pairingListSchema,
  remoteKeyOf,
  shortHash,
  slidesIn,
} from '@/protocol/desktop';
import { deviceSchema } from '@/protocol/device';
import { deniesAccess, OWN_CHALLENGE, refusalSchema } from '@/protocol/refusals';

import { type Backend, BackendError, unreachable } from './backend';
import { createPieceSender } from './inPieces';
import { withTimeLimit } from './timeLimit';
import type { Bytes } from '../device/fileStore';

interface Call<Result> {
  token?: string;
  json?: object;
  bytes?: Bytes;
  headers?: Record<string, string>;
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

/** Only our server's refusal has a code, and only a code ends a pairing or the phone's identity. */
async function refusalOf(response: Response) {
  const { status, headers } = response;
  if (deniesAccess(status) && headers.get('WWW-Authenticate') !== OWN_CHALLENGE) {
    return new BackendError(
      'refused',
      'This network blocks the server, or wants a sign-in.',
      status,
    );
  }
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
            ...call.headers,
          },
          body: call.json ? JSON.stringify(call.json) : call.bytes,
          credentials: 'omit',
          signal,
        });
        if (!response.ok) throw await refusalOf(response);
        return await call.read(response, extend);
      } catch (error) {
        throw error instanceof BackendError ? error : unreachable();
      }
    });

  const inPieces = createPieceSender();
  const put = <Result>(path: string, body: Bytes, call: Call<Result>) =>
    inPieces(
      body,
      (query, bytes) => send('PUT', path + query, { ...call, bytes, read: noContent }),
      (query, bytes) => send('PUT', path + query, { ...call, bytes }),
    );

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

    async putManifest(token, pairingId, { tag, ...manifest }, signal) {
      const json = new TextEncoder().encode(JSON.stringify(manifest));
      const answer = await put(`/pairings/${pairingId}/manifest`, json, {
        token,
        headers: {
          'Content-Type': 'application/json',
          Prefer: 'return=minimal',
          ...(tag && { 'Manifest-Tag': tag }),
        },
        signal,
        read: parsed(missingSlidesSchema),
      });
      const missing = new Set(answer.missing.map(shortHash));
      return slidesIn(manifest).filter((sha256) => missing.has(shortHash(sha256)));
    },

    uploadSlide: (token, slide, jpeg, signal) =>
      put(`/media/${remoteKeyOf(slide)}`, jpeg, {
        token,
        headers: { 'Content-Type': 'image/jpeg' },
        signal,
        read: noContent,
      }),

    listInbox: (token, signal) =>
      send('GET', '/inbox', { token, signal, read: parsed(inboxSchema) }).then(
        ({ items }) => items,
      ),

    downloadInboxItem: (token, { id, size }, signal) =>
      send('GET', `/inbox/${id}`, { token, signal, read: bytesOf(size) }),

    acknowledgeInboxItem: (token, itemId, outcome, signal) =>
      send('DELETE', `/inbox/${itemId}${outcome === 'discarded' ? '?outcome=discarded' : ''}`, {
        token,
        signal,
        read: noContent,
      }),
  };
}
