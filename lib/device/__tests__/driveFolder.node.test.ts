import { updatePost } from '@/lib/plan/postEdits';
import { startDrive } from '@/testing/driveStandIn';
import { memoryPhone, syncInTurn } from '@/testing/syncPhones';

import { createDriveFolder } from '../drive/driveFolder';

let drive, fetchToken, folder, stop;

beforeEach(async () => {
  drive = await startDrive({ pageSize: 3 });
  fetchToken = jest.fn(async () => drive.token);
  ({ folder, stop } = createDriveFolder({ baseUrl: drive.url, fetchToken, firstRetryMs: 10 }));
});
afterEach(() => drive.stop());

const plant = (name, text, area = 'media') =>
  drive.add({ name, appProperties: { area } }, Buffer.from(text));
const textAt = async (name) => Buffer.from(await folder.read('media', name)).toString();

test('lists every page of one area', async () => {
  const names = Array.from({ length: 10 }, (_, index) => `picture-${index}`);
  for (const name of names) plant(name, 'bytes');
  plant('plan', '{}', 'plans');
  expect(await folder.list('media')).toEqual(names);
  expect(drive.calls).toHaveLength(4);
});

test('carries any bytes both ways, past the 5 MB of a simple upload', async () => {
  const bytes = Uint8Array.from({ length: 6e6 }, (_, index) => index % 251);
  await folder.write('media', 'large.png', bytes);
  expect(Buffer.compare(await folder.read('media', 'large.png'), bytes)).toBe(0);
  expect(await folder.read('media', 'other.png')).toBeNull();
});

test('takes files that share a name as one, reads the whole copy and removes them all', async () => {
  for (const text of ['', 'who', 'whole', 'wh']) plant('twice', text);
  plant('empty', '');
  expect(await folder.list('media')).toEqual(['twice']);
  expect(await textAt('twice')).toBe('whole');
  await folder.remove('media', 'twice');
  expect(drive.files.map(({ name }) => name)).toEqual(['empty']);
});

test('finds another copy when the listed one has been removed', async () => {
  plant('picture', 'first');
  await folder.list('media');
  drive.files.forEach(drive.remove);
  plant('picture', 'again');
  expect(await folder.read('media', 'picture')).toBeNull();
  expect(await textAt('picture')).toBe('again');
});

test('waits longer after each rate limit', async () => {
  drive.refusals = [
    [429, 'rateLimitExceeded'],
    [403, 'userRateLimitExceeded'],
    [403, 'rateLimitExceeded'],
    [503, 'backendError'],
  ];
  expect(await folder.list('plans')).toEqual([]);
  const pauses = drive.calls.slice(1).map(({ at }, index) => at - drive.calls[index].at);
  expect(pauses).toHaveLength(4);
  pauses.forEach((pause, index) => expect(pause).toBeGreaterThan(10 * 2 ** index - 2));
});

test.each([
  [400, 'badRequest'],
  [403, 'forbidden'],
  [404, 'notFound'],
  [410, 'gone'],
  [500, 'internalError'],
])('starts an upload afresh when its second piece gets %i', async (...refusal) => {
  const text = 'bytes'.repeat(60_000);
  drive.refusals = [null, null, refusal];
  await folder.write('media', 'picture', Buffer.from(text));
  expect(drive.calls.map(({ status }) => status)).toEqual([200, 308, refusal[0], 200, 308, 200]);
  expect(drive.files).toHaveLength(1);
  expect(await textAt('picture')).toBe(text);
});

test('carries on from what Drive has kept of a piece, unless that is nothing', async () => {
  const text = 'bytes'.repeat(300_000);
  drive.mostKept = 256 * 1024;
  await folder.write('media', 'picture', Buffer.from(text));
  expect(await textAt('picture')).toBe(text);
  drive.mostKept = 0;
  await expect(folder.write('media', 'other', Buffer.from(text))).rejects.toThrow(/stopped taking/);
});

describe('on a line that takes five minutes over a picture', () => {
  const text = 'bytes'.repeat(600_000);
  const transfers = [
    [
      'an upload',
      () =>
        folder.write('media', 'new', Buffer.from(text)).then(() => String(drive.files[1].bytes)),
    ],
    ['a download', () => textAt('old')],
  ];
  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(global, 'fetch').mockImplementation(drive.fetch);
    drive.speed = 10_000;
    plant('old', text);
  });
  afterEach(() => jest.useRealTimers().restoreAllMocks());

  test.each(transfers)('%s finishes', async (_, transfer) => {
    const outcome = transfer().catch(String);
    await jest.advanceTimersByTimeAsync(400_000);
    expect(await outcome).toBe(text);
  });

  test.each(transfers)('%s is given up two minutes after the line hangs', async (_, transfer) => {
    const outcome = transfer().catch(String);
    await jest.advanceTimersByTimeAsync(200_000);
    drive.speed = 0;
    await jest.advanceTimersByTimeAsync(121_000);
    expect(await outcome).toMatch(/can’t be reached/);
  });
});

test.each([
  [429, 'rateLimitExceeded', /busy/, 6],
  [403, 'storageQuotaExceeded', /Drive is full/, 1],
  [403, 'insufficientPermissions', /connect it again/, 1],
  [403, 'domainPolicy', /administrator/, 1],
  [403, 'dailyLimitExceeded', /limit for today/, 1],
  [401, 'authError', /connect it again/, 2],
])('gives up on a lasting %i %s, and says why', async (status, reason, words, calls) => {
  drive.refusals = Array(9).fill([status, reason]);
  await expect(folder.write('plans', 'plan', Buffer.from('{}'))).rejects.toThrow(words);
  expect(drive.calls).toHaveLength(calls);
});

test('renews an expired token once for all the calls in flight', async () => {
  await folder.list('plans');
  drive.token = 'second';
  await Promise.all(['a', 'b', 'c'].map((name) => folder.write('media', name, Buffer.from(name))));
  expect(fetchToken.mock.calls).toEqual([[undefined], ['first']]);
  expect(drive.files).toHaveLength(3);
});

test('asks again for a token that could not be had', async () => {
  fetchToken.mockRejectedValueOnce(new Error('NetworkError'));
  await expect(folder.list('plans')).rejects.toThrow('NetworkError');
  expect(await folder.list('plans')).toEqual([]);
});

test('says when Drive is out of reach, and sends nothing once disconnected', async () => {
  drive.stop();
  await expect(folder.list('plans')).rejects.toThrow(/can’t be reached/);
  stop();
  await expect(folder.list('plans')).rejects.toThrow(/disconnected/);
});

test('two phones sync through it, past a rate limit and an expired token', async () => {
  const [first, second] = ['first', 'second'].map((name) => memoryPhone(name, folder));
  first.addProfile('demo');
  first.addPosts('demo', ['a', 'b', 'c', 'd', 'e']);
  drive.refusals = [null, null, [429, 'rateLimitExceeded']];
  await syncInTurn(first, second);
  drive.token = 'second';
  second.edit((plan) => updatePost(plan, 'c', { caption: 'Ünïcode 🌅' }));
  await syncInTurn(second, first);

  expect(first.plan.post.get('c').caption).toBe('Ünïcode 🌅');
  expect(second.grids()).toEqual([['demo', ['a', 'b', 'c', 'd', 'e']]]);
  expect(second.pictures).toEqual(first.pictures);
});
