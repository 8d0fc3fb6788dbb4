import type { DesktopUpload, DesktopView } from '@/protocol/desktop';
import { OWN_CHALLENGE } from '@/protocol/refusals';

const TOKEN_KEY = 'feed-planner-desktop-token';
const STALL_LIMIT_MS = 60_000;

export class CallError extends Error {
  constructor(
    /** 0 if no answer came. */
    readonly status: number,
    message = `The server answered with error ${status}.`,
    /** Our server's own 401. A proxy's says nothing about the pairing. */
    readonly endsPairing = false,
  ) {
    super(message);
  }
}

export const isPaired = () => localStorage.getItem(TOKEN_KEY) !== null;
export const forgetPairing = () => localStorage.removeItem(TOKEN_KEY);

async function refusalIn(request: XMLHttpRequest) {
  const { status, response } = request;
  // A proxy in front of the server answers in its own words.
  const body = await new Response(response).json().catch(() => undefined);
  const isOurs = request.getResponseHeader('WWW-Authenticate') === OWN_CHALLENGE;
  return new CallError(status, body?.message, isOurs && status === 401);
}

interface Call {
  body?: Blob;
  /** The ETag of the answer that the page has already. */
  known?: string | null;
  onProgress?: (share: number) => void;
}

/** Not `fetch`, which tells nothing of an upload's progress. */
const call = (method: string, path: string, { body, known, onProgress }: Call = {}) =>
  new Promise<XMLHttpRequest>((resolve, reject) => {
    const request = new XMLHttpRequest();
    let stall: number | undefined;
    const keepWaiting = () => {
      clearTimeout(stall);
      stall = window.setTimeout(() => request.abort(), STALL_LIMIT_MS);
    };
    request.open(method, `/desktop/${path}`);
    request.responseType = 'blob';
    request.setRequestHeader('Authorization', `Bearer ${localStorage.getItem(TOKEN_KEY)}`);
    if (known) request.setRequestHeader('If-None-Match', known);
    request.onprogress = keepWaiting;
    request.upload.onprogress = ({ loaded, total }) => {
      keepWaiting();
      onProgress?.(loaded / (total || 1));
    };
    request.onloadend = async () => {
      clearTimeout(stall);
      // A hotel's sign-in page answers 200 too.
      const isPage = request.getResponseHeader('Content-Type')?.startsWith('text/html');
      if (request.status >= 400) reject(await refusalIn(request));
      else if (request.status > 0 && !isPage) resolve(request);
      else reject(new CallError(0, 'The server can’t be reached.'));
    };
    keepWaiting();
    request.send(body);
  });

const jsonOf = <Value>({ response }: XMLHttpRequest): Promise<Value> =>
  new Response(response).json();

export async function pair(code: string, deviceLabel: string) {
  const body = new Blob([JSON.stringify({ code, deviceLabel })], { type: 'application/json' });
  const { token } = await jsonOf<{ token: string }>(await call('POST', 'session', { body }));
  localStorage.setItem(TOKEN_KEY, token);
}

/** Kept here and not in the browser's cache, where it would outlast a revocation. */
let latest: { view: DesktopView; tag: string | null } | undefined;

/** Gives the same object for as long as nothing changes. */
export async function fetchView() {
  const answer = await call('GET', 'session', { known: latest?.tag });
  if (!latest || answer.status !== 304) {
    latest = { view: await jsonOf<DesktopView>(answer), tag: answer.getResponseHeader('ETag') };
  }
  return latest.view;
}

export const disconnect = () => call('DELETE', 'session').then(forgetPairing);

export const fetchSlide = async (sha256: string): Promise<Blob> =>
  (await call('GET', `slides/${sha256}`)).response;

/** Gives the id of its item in the inbox. */
export async function sendPhoto(
  { key, profileId, name, after }: DesktopUpload,
  body: Blob,
  onProgress: Call['onProgress'],
) {
  const query = new URLSearchParams({ profileId, name, ...(after && { after }) });
  const answer = await call('PUT', `uploads/${key}?${query}`, { body, onProgress });
  const id = answer.getResponseHeader('Item-Id');
  if (!id) throw new CallError(0, 'The server didn’t confirm this photo.');
  return id;
}
