import { randomBytes } from 'node:crypto';

import { BackendError } from '@/lib/backend/backend';

export const newUploadKey = () => randomBytes(16).toString('hex');

/** The calls of the desktop page, in the shape of the fake's `desktop`. */
export function createHttpDesktop(baseUrl) {
  async function call(method, path, token, body) {
    const headers = { Authorization: `Bearer ${token}` };
    const response = await fetch(`${baseUrl}/desktop/${path}`, { method, headers, body });
    if (response.ok) return response;
    const { error, message } = await response.json();
    throw new BackendError('refused', message, response.status, error);
  }

  return {
    async pair(code, deviceLabel = 'Studio iMac') {
      const response = await call('POST', 'session', '', JSON.stringify({ code, deviceLabel }));
      return (await response.json()).token;
    },
    view: async (token) => (await call('GET', 'session', token)).json(),
    slide: async (token, sha256) =>
      new Uint8Array(await (await call('GET', `slides/${sha256}`, token)).arrayBuffer()),
    async upload(token, { key = newUploadKey(), bytes, ...query }) {
      const path = `uploads/${key}?${new URLSearchParams(query)}`;
      return (await call('PUT', path, token, bytes)).headers.get('Item-Id');
    },
    async signOut(token) {
      await call('DELETE', 'session', token);
    },
  };
}
