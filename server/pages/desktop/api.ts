import type { DesktopUpload, DesktopView } from '@/protocol/desktop';

const TOKEN_KEY = 'feed-planner-desktop-token';
const STALL_LIMIT_MS = 60_000;

export class CallError extends Error {
  constructor(
    /** 0 if no answer came. */
    readonly status: number,
    message = `The server answered with error ${status}.`,
  ) {
    super(message);
  }
}

export const isPaired = () => localStorage.getItem(TOKEN_KEY) !== null;
export const forgetPairing = () => localStorage.removeItem(TOKEN_KEY);

async function refusalIn({ status, response }: XMLHttpRequest) {
  // A proxy in front of the server answers in its own words.
  const body = await new Response(response).json().catch(() => undefined);
  return new CallError(status, body?.message);
}

/** Not `fetch`, which tells nothing of an upload's progress. */
const call = (method: string, path: string, body?: Blob, onProgress?: (share: number) => void) =>
  new Promise<Blob>((resolve, reject) => {
    const request = new XMLHttpRequest();
    let stall: number | undefined;
    const keepWaiting = () => {
      clearTimeout(stall);
      stall = window.setTimeout(() => request.abort(), STALL_LIMIT_MS);
    };
    request.open(method, `/desktop/${path}`);
    request.responseType = 'blob';
    request.setRequestHeader('Authorization', `Bearer ${localStorage.getItem(TOKEN_KEY)}`);
    request.onprogress = keepWaiting;
    request.upload.onprogress = ({ loaded, total }) => {
      keepWaiting();
      onProgress?.(loaded / (total || 1));
    };
    request.onloadend = async () => {
      clearTimeout(stall);
      if (request.status === 0) reject(new CallError(0, 'The server can’t be reached.'));
      else if (request.status < 300) resolve(request.response);
      else reject(await refusalIn(request));
    };
    keepWaiting();
    request.send(body);
  });

const jsonOf = async <Value>(answer: Promise<Blob>): Promise<Value> =>
  JSON.parse(await (await answer).text());

export async function pair(code: string, deviceLabel: string) {
  const body = new Blob([JSON.stringify({ code, deviceLabel })], { type: 'application/json' });
  const { token } = await jsonOf<{ token: string }>(call('POST', 'session', body));
  localStorage.setItem(TOKEN_KEY, token);
}

export const fetchView = () => jsonOf<DesktopView>(call('GET', 'session'));

export const disconnect = () => call('DELETE', 'session').then(forgetPairing);

export const fetchSlide = (sha256: string) => call('GET', `slides/${sha256}`);

export const sendPhoto = (
  { key, profileId, name }: DesktopUpload,
  photo: Blob,
  onProgress: (share: number) => void,
) => call('PUT', `uploads/${key}?${new URLSearchParams({ profileId, name })}`, photo, onProgress);
