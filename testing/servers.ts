import { randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import pg from 'pg';

import { createHttpBackend } from '@/lib/backend/httpBackend';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/startServer';

import { createHttpDesktop } from './httpDesktop';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

/** .ci/run provides a PostgreSQL. */
export const DATABASES = TEST_DATABASE_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement);
  await client.end();
}

/** An empty database, and the environment that points a server at it. */
export async function newDatabase(kind) {
  const env = { DATA_DIR: mkdtempSync(path.join(os.tmpdir(), 'feed-planner-')), DATABASE_URL: '' };
  const name = `test_${randomBytes(8).toString('hex')}`;
  if (kind === 'PostgreSQL') {
    await administer(`create database ${name}`);
    env.DATABASE_URL = new URL(name, TEST_DATABASE_URL).href;
  }
  return {
    env,
    async drop() {
      rmSync(env.DATA_DIR, { recursive: true, force: true });
      if (env.DATABASE_URL) await administer(`drop database ${name} with (force)`);
    },
  };
}

export const clientsOf = (url) => ({
  url,
  backend: createHttpBackend(url),
  desktop: createHttpDesktop(url),
  request: (method, route, { token, headers, ...init } = {}) =>
    fetch(url + route, {
      method,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
      ...init,
    }),
});

/** The real server in this process, so that a test can move its clock and read its tables. */
export async function serveFrom(env) {
  const server = await startServer(readSettings(['--port', '0'], env), env.DATA_DIR);
  return { ...server, ...clientsOf(server.url), env };
}

/** Gives the enclosing `describe` a server of its own. Built files go in its `env.DATA_DIR`. */
export function serverForSuite(kind, env = {}) {
  const server = {};
  let database;
  beforeAll(async () => {
    database = await newDatabase(kind);
    Object.assign(server, await serveFrom({ ...database.env, ...env }));
  });
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });
  afterEach(() => jest.restoreAllMocks());
  return server;
}

export function moveClock(milliseconds) {
  const now = Date.now() + milliseconds;
  jest.spyOn(Date, 'now').mockReturnValue(now);
}

/** All that the database holds, as text to search. */
export async function everythingIn(db) {
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(
    tables.map(({ name }) => db.selectFrom(name).selectAll().execute()),
  );
  return JSON.stringify(rows);
}

/** All of a folder's files, end to end. */
export const bytesIn = (folder) =>
  Buffer.concat(readdirSync(folder).map((name) => readFileSync(path.join(folder, name))));
