// The server as a process of its own: its options, its errors, and its death.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { jpegOf, newPairing, newPhone, sharedProfile } from '@/testing/backendSteps';
import { newUploadKey } from '@/testing/httpDesktop';
import { clientsOf, DATABASES, newDatabase, serveFrom } from '@/testing/servers';

import { readSettings } from '../settings';

const children = [];
afterEach(() => children.splice(0).forEach((child) => child.kill('SIGKILL')));

function launch(args, env) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts', ...args], {
    env: { ...process.env, ...env },
  });
  children.push(child);
  return { child, exited: once(child, 'exit') };
}

async function run(args, env) {
  const { child, exited } = launch(args, env);
  return Promise.all([text(child.stdout), text(child.stderr), exited.then(([code]) => code)]);
}

async function start(env) {
  const launched = launch(['--port', '0'], env);
  const [greeting] = await once(createInterface(launched.child.stdout), 'line');
  return { ...launched, ...clientsOf(/http:\S+/.exec(greeting)[0]) };
}

/** Resolves once the server has begun on the request and half of its body is on the way. */
async function beginUpload({ url }, token, key, bytes) {
  const upload = request(`${url}/desktop/uploads/${key}?profileId=p&name=${key}`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Length': bytes.length,
      Expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  const half = bytes.length >> 1;
  upload.write(bytes.subarray(0, half));
  return { answer: once(upload, 'response'), finish: () => upload.end(bytes.subarray(half)) };
}

test('the defaults are loopback and SQLite, and a flag wins over its variable', () => {
  expect(readSettings([], { PORT: '', LISTEN_HOST: ' ', REPORT_SECRET: '' })).toEqual({
    port: 8080,
    host: '127.0.0.1',
    dataDir: 'data',
    trustedProxies: 0,
    quotaMegabytes: 1024,
    totalQuotaMegabytes: 10_240,
  });
  expect(readSettings(['-p', '0', '--data=here'], { PORT: '9', DATA_DIR: 'there' })).toMatchObject({
    port: 0,
    dataDir: 'here',
  });
});

test.each([
  [['--port', 'http'], {}, 'The port must be'],
  [['--port', '70000'], {}, 'The port must be'],
  [['--prot', '1'], {}, "Unknown option '--prot'"],
  [[], { DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must'],
  [[], { REPORT_SECRET: 'short' }, 'REPORT_SECRET must'],
  [[], { TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must'],
])('%j %j is refused by name', (args, env, message) => {
  expect(() => readSettings(args, env)).toThrow(message);
});

test('--help lists the options, and a taken port or a bad folder is explained', async () => {
  const database = await newDatabase('SQLite');
  const server = await serveFrom(database.env);
  const { port } = new URL(server.url);
  const [help, taken] = await Promise.all([run(['--help']), run(['-p', port], database.env)]);
  await server.stop();
  await database.drop();

  expect(help).toEqual([expect.stringMatching(/--port.*--host.*--data/s), '', 0]);
  expect(taken).toEqual(['', expect.stringContaining(`Port ${port} is in use`), 1]);
  await expect(serveFrom({ DATA_DIR: __filename })).rejects.toThrow(
    `Can’t open the database in ${__filename}`,
  );
});

describe.each(DATABASES)('on %s', (kind) => {
  let database;
  beforeAll(async () => (database = await newDatabase(kind)));
  afterAll(() => database.drop());

  test('a kill loses nothing acknowledged and doubles nothing; a stop finishes its uploads', async () => {
    const killed = await start(database.env);
    const phone = await newPhone(killed);
    const { desktopToken } = await newPairing(killed, phone, sharedProfile('p'));
    const bytes = await jpegOf('red');
    const [stored, cutOff, last] = [newUploadKey(), newUploadKey(), newUploadKey()];
    const add = ({ desktop }, key) =>
      desktop.upload(desktopToken, { key, profileId: 'p', name: key, bytes });
    const inboxOn = async ({ backend }) =>
      (await backend.listInbox(phone.token)).map(({ name }) => name);

    await add(killed, stored);
    const broken = await beginUpload(killed, desktopToken, cutOff, bytes);
    let acknowledged = 0;
    const keepSending = async () => {
      for (;;) {
        await phone.send('app_open');
        if (++acknowledged === 50) killed.child.kill('SIGKILL');
      }
    };
    await Promise.allSettled([broken.answer, ...Array.from({ length: 10 }, keepSending)]);
    await killed.exited;

    const restarted = await start(database.env);
    expect(await inboxOn(restarted)).toEqual([stored]);
    await add(restarted, stored);
    await add(restarted, cutOff);
    const underWay = await beginUpload(restarted, desktopToken, last, bytes);
    restarted.child.kill('SIGTERM');
    underWay.finish();
    expect((await underWay.answer)[0].statusCode).toBe(204);
    expect(await restarted.exited).toEqual([0, null]);

    const after = await serveFrom(database.env);
    const inbox = await inboxOn(after);
    const events = await after.db.selectFrom('events').selectAll().execute();
    await after.stop();
    expect(inbox).toEqual([stored, cutOff, last]);
    expect(acknowledged).toBeGreaterThanOrEqual(50);
    expect(events.length).toBeGreaterThanOrEqual(acknowledged);
  });
});
