// Drive's v3 API, as far as the app uses it, written from Google's reference.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { mapKeys } from 'es-toolkit';

const PIECE_UNIT = 256 * 1024;

export function createDrive({ pageSize = 1000 } = {}) {
  const sessions = new Map();
  let lastId = 0;

  // Indexed, as Drive is, so that a benchmark times the app and not a scan of every file.
  const areas = { plans: new Map(), media: new Map() };

  const named = new Map();
  const isKept = ({ id, appProperties }) => areas[appProperties.area].has(id);

  function search(q) {
    const name = /^name = '([^']+)'$/.exec(q)?.[1];
    const area = /^appProperties has \{ key='area' and value='(\w+)' \}$/.exec(q)?.[1];
    if (name) return named.get(name)?.filter(isKept) ?? [];
    return area && [...areas[area].values()];
  }

  const refusal = (code, reason) => [code, { error: { code, errors: [{ reason }] } }];

  function takePiece(session, headers, body) {
    const [from, to, total] = headers['content-range'].match(/\d+/g).map(Number);
    const isOddSize = to + 1 < total && body.length % PIECE_UNIT > 0;
    if (from !== session.bytes.length || to + 1 !== from + body.length || isOddSize)
      return refusal(400, 'badContent');
    session.bytes = Buffer.concat([session.bytes, body.subarray(0, drive.mostKept)]);
    const kept = session.bytes.length;
    if (kept === total) return [200, { id: drive.add(session.metadata, session.bytes) }];
    return [308, Buffer.alloc(0), kept > 0 ? { range: `bytes=0-${kept - 1}` } : {}];
  }

  function route({ method, headers }, { pathname, searchParams: query }, body) {
    if (headers.authorization !== `Bearer ${drive.token}`) return refusal(401, 'authError');
    const refused = drive.refusals.shift();
    if (refused?.[0] < 500) sessions.delete(query.get('upload_id'));
    if (refused) return refusal(...refused);

    if (method === 'GET' && pathname === '/drive/v3/files') {
      const found = search(query.get('q'));
      if (!found || query.get('spaces') !== 'appDataFolder') return refusal(400, 'invalid');
      const from = Number(query.get('pageToken'));
      const to = from + Math.min(pageSize, Number(query.get('pageSize') ?? 100));
      const files = found
        .slice(from, to)
        .map(({ id, name, bytes }) => ({ id, name, size: String(bytes.length) }));
      return [200, { files, nextPageToken: to < found.length ? String(to) : undefined }];
    }
    if (pathname === '/upload/drive/v3/files' && query.get('uploadType') === 'resumable') {
      if (method === 'POST') {
        const metadata = JSON.parse(body);
        if (metadata.parents?.[0] !== 'appDataFolder')
          return refusal(403, 'insufficientPermissions');
        if (drive.isFull) return refusal(403, 'storageQuotaExceeded');
        sessions.set(String(++lastId), { metadata, bytes: Buffer.alloc(0) });
        const location = `${drive.url}${pathname}?uploadType=resumable&upload_id=${lastId}`;
        return [200, Buffer.alloc(0), { location }];
      }
      const session = sessions.get(query.get('upload_id'));
      if (method === 'PUT' && session) return takePiece(session, headers, body);
    }
    const id = pathname.replace('/drive/v3/files/', '');
    const file = areas.plans.get(id) ?? areas.media.get(id);
    if (!file) return refusal(404, 'notFound');
    if (method === 'GET') return [200, query.get('alt') === 'media' ? file.bytes : { id: file.id }];
    drive.remove(file);
    return [204, Buffer.alloc(0)];
  }

  function answer(request, body) {
    const [status, content, headers] = route(request, new URL(request.url, drive.url), body);
    const bytes = Buffer.isBuffer(content) ? content : Buffer.from(JSON.stringify(content));
    drive.calls.push({ status, at: performance.now(), bytes: body.length + bytes.length });
    return { status, headers, bytes };
  }

  /** Hands bytes over at the line's speed. */
  function carry(bytes, signal) {
    let at = 0;
    async function read() {
      if (at >= bytes.length) return { done: true };
      if (drive.speed < Infinity) await new Promise((resolve) => setTimeout(resolve, 1000));
      if (signal.aborted) throw new Error('The operation was aborted.');
      return drive.speed > 0 ? { value: bytes.subarray(at, (at += drive.speed)) } : read();
    }
    return { read };
  }

  const drive = {
    url: 'https://www.googleapis.com',
    token: 'first',
    isFull: false,
    /** How much of each piece of an upload it keeps. */
    mostKept: Infinity,
    /** For `fetch`, in bytes a second. At 0 the line hangs. */
    speed: Infinity,
    get files() {
      return [...areas.plans.values(), ...areas.media.values()];
    },
    calls: [],
    /** `[status, reason]` for each of the next calls; `null` lets one through. */
    refusals: [],
    add(metadata, bytes) {
      const id = `file-${++lastId}`;
      const file = { ...metadata, id, bytes };
      areas[file.appProperties.area].set(id, file);
      named.set(file.name, [...(named.get(file.name) ?? []), file]);
      return id;
    },
    remove: ({ id, appProperties }) => areas[appProperties.area].delete(id),
    answer,
    /** Drive without a socket. Like Expo's fetch, it streams a reply and is silent while it sends. */
    async fetch(url, { method = 'GET', headers, body = '', signal }) {
      const sending = carry(Buffer.from(body), signal);
      while (!(await sending.read()).done);
      const request = { url, method, headers: mapKeys(headers, (_, name) => name.toLowerCase()) };
      const reply = answer(request, Buffer.from(body));
      return {
        status: reply.status,
        headers: { get: (name) => reply.headers?.[name.toLowerCase()] ?? null },
        body: { getReader: () => carry(reply.bytes, signal) },
      };
    },
  };
  return drive;
}

/** The same Drive on a loopback port. */
export async function startDrive(options) {
  const drive = createDrive(options);
  const server = createServer(async (request, response) => {
    const { status, headers, bytes } = drive.answer(request, await buffer(request));
    response.writeHead(status, headers).end(bytes);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(drive, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  });
}
