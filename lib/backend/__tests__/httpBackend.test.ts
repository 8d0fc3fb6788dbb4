// A slow, absent or strange network, on a fake clock. The contract suite has the real server.
import { randomUUID } from 'node:crypto';

import { createFakeBackend } from '@/testing/fakeBackend';

import { createHttpBackend } from '../httpBackend';

const realFetch = global.fetch;
const backend = createHttpBackend('https://planner.test/');
const answerWith = (answer) => (global.fetch = jest.fn(answer));
const answer = (status, json) => async () => ({ ok: status < 300, status, json });
const after = (milliseconds, value) =>
  new Promise((resolve) => setTimeout(resolve, milliseconds, value));

/** How a call has ended after this long. */
async function outcomeOf(call, milliseconds) {
  let outcome = 'pending';
  call.then(
    (value) => (outcome = value),
    (error) => (outcome = error),
  );
  await jest.advanceTimersByTimeAsync(milliseconds);
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  global.fetch = realFetch;
});

test('a call carries its token and no cookies, and leaves no timer behind', async () => {
  const fetch = answerWith(answer(204));
  await backend.deleteEvents('secret');
  expect(fetch.mock.calls).toMatchObject([
    [
      'https://planner.test/events',
      { method: 'DELETE', headers: { Authorization: 'Bearer secret' }, credentials: 'omit' },
    ],
  ]);
  expect(jest.getTimerCount()).toBe(0);
});

test('a call is dropped at 15 s, even if only its body is slow', async () => {
  const fetch = answerWith(answer(200, () => after(60_000)));
  const call = backend.listInbox('token');
  expect(await outcomeOf(call, 14_999)).toBe('pending');
  expect(await outcomeOf(call, 1)).toMatchObject({ kind: 'timeout' });
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('aborting a call aborts its request', async () => {
  const fetch = answerWith(() => after(60_000));
  const controller = new AbortController();
  const call = backend.listInbox('token', controller.signal);
  controller.abort();
  await expect(call).rejects.toMatchObject({ kind: 'aborted' });
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('a download may take long while it moves, but never arrives short', async () => {
  const download = (size, gap) => {
    const chunks = [[1], [2, 3], [4]].map((bytes) => ({ value: Uint8Array.from(bytes) }));
    const read = () => after(gap, chunks.shift() ?? { done: true });
    answerWith(async () => ({ ok: true, body: { getReader: () => ({ read }) } }));
    return outcomeOf(backend.downloadInboxItem('token', { id: 'a', size }), 70_000);
  };
  expect([...(await download(4, 14_000))]).toEqual([1, 2, 3, 4]);
  expect(await download(4, 16_000)).toMatchObject({ kind: 'timeout' });
  expect(await download(5, 1)).toMatchObject({ kind: 'offline' });
});

test('no network, a Wi-Fi sign-in page and a proxy’s error are never success', async () => {
  const notJson = () => Promise.reject(new SyntaxError('<html>'));
  answerWith(() => Promise.reject(new TypeError('Network request failed')));
  await expect(backend.listInbox('token')).rejects.toMatchObject({ kind: 'offline' });
  answerWith(answer(200, notJson));
  await expect(backend.listInbox('token')).rejects.toMatchObject({ kind: 'offline' });
  await expect(backend.revokePairing('token', 'a')).rejects.toMatchObject({ kind: 'offline' });
  answerWith(answer(502, notJson));
  await expect(backend.listInbox('token')).rejects.toMatchObject({ kind: 'refused', status: 502 });
});

test('the fake can be slow, offline or refusing, for all calls or some', async () => {
  const fake = createFakeBackend();
  const token = await fake.register(randomUUID());

  fake.delay(3000);
  const slow = fake.listInbox(token);
  expect(await outcomeOf(slow, 2999)).toBe('pending');
  expect(await outcomeOf(slow, 1)).toEqual([]);
  fake.delay(20_000);
  expect(await outcomeOf(fake.listInbox(token), 15_000)).toMatchObject({ kind: 'timeout' });
  fake.goOffline();
  await expect(fake.listInbox(token)).rejects.toMatchObject({ kind: 'offline' });
  fake.succeed();
  fake.refuse(403, 'listInbox');
  await expect(fake.listInbox(token)).rejects.toMatchObject({ status: 403, code: 'forbidden' });
  await expect(fake.listPairings(token)).resolves.toEqual([]);
});
