// Drive's v3 API on a loopback port, as far as the app uses it, written from Google's reference.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

export async function startDrive({ pageSize = 1000 } = {}) {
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

  function answer({ method, headers }, { pathname, searchParams: query }, body) {
    if (headers.authorization !== `Bearer ${drive.token}`) return refusal(401, 'authError');
    const refused = drive.refusals.shift();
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
        sessions.set(String(++lastId), metadata);
        const location = `${drive.url}${pathname}?uploadType=resumable&upload_id=${lastId}`;
        return [200, Buffer.alloc(0), { location }];
      }
      const metadata = sessions.get(query.get('upload_id'));
      if (method === 'PUT' && metadata) return [200, { id: drive.add(metadata, body) }];
    }
    const id = pathname.replace('/drive/v3/files/', '');
    const file = areas.plans.get(id) ?? areas.media.get(id);
    if (!file) return refusal(404, 'notFound');
    if (method === 'GET') return [200, query.get('alt') === 'media' ? file.bytes : { id: file.id }];
    drive.remove(file);
    return [204, Buffer.alloc(0)];
  }

  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    const [status, content, headers] = answer(request, new URL(request.url, drive.url), body);
    const bytes = Buffer.isBuffer(content) ? content : Buffer.from(JSON.stringify(content));
    drive.calls.push({ status, at: performance.now(), bytes: body.length + bytes.length });
    response.writeHead(status, headers).end(bytes);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const drive = {
    url: `http://127.0.0.1:${server.address().port}`,
    token: 'first',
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
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
  return drive;
}
