import { sql } from 'kysely';

import { newPhone } from '@/testing/backendSteps';
import { DATABASES, everythingIn, moveClock, serverForSuite } from '@/testing/servers';

import { DAY_MS, daysAgo } from '../days';
import { figuresOf } from '../report/figures';

const SECRET = 'a-long-report-secret';
const asOwner = (password = SECRET) => ({
  headers: { Authorization: `Basic ${btoa(`owner:${password}`)}` },
});

describe.each(DATABASES)('taking events on %s', (kind) => {
  const server = serverForSuite(kind);

  test('each refusal says what is wrong', async () => {
    const phone = await newPhone(server);
    const post = async (body, init) => {
      const response = await server.request('POST', '/events', {
        token: phone.token,
        body,
        ...init,
      });
      return `${response.status} ${(await response.json()).message}`;
    };
    const changed = (change) => JSON.stringify({ ...phone.event('app_open'), ...change });
    const huge = changed({ name: 'x'.repeat(2000) });

    expect(await post(changed({ name: 'ad_shown' }))).toBe('400 name: This is not a known event.');
    expect(await post(changed({ handle: 'demo' }))).toBe('400 Unrecognized key: "handle"');
    expect(await post('{')).toBe('400 The body is not JSON.');
    expect(await post(huge)).toBe('413 This is larger than the limit of 1 KB.');
    expect(await post(new Blob([huge]).stream(), { duplex: 'half' })).toMatch(/^413/);
  });

  test('the rate limit has room for six 100-photo imports, and is each install’s own', async () => {
    const [busy, other] = [await newPhone(server), await newPhone(server)];
    const sender = async () => {
      for (let count = 0; count < 30; count++) await busy.send('post_created(single)');
    };
    await Promise.all(Array.from({ length: 20 }, sender));
    await expect(busy.send('app_open')).rejects.toMatchObject({
      status: 429,
      message: expect.stringContaining('600 in 1 min'),
    });
    await other.send('app_open');
    await server.backend.deleteEvents(busy.token);
    expect((await figuresOf(server.db, 7)).postTypes[0]).toEqual({ label: 'single', value: 0 });
  });

  test('an event that can’t be written is not acknowledged, and the next one is', async () => {
    const phone = await newPhone(server);
    jest.spyOn(console, 'error').mockImplementation();
    await sql`alter table milestones rename to away`.execute(server.db);
    await expect(phone.send('pro_purchased')).rejects.toMatchObject({ status: 500 });
    await sql`alter table away rename to milestones`.execute(server.db);
    await phone.send('app_open');

    expect(await everythingIn(server.db)).not.toContain('pro_purchased');
  });

  test('the report is off without a secret', async () => {
    for (const route of ['/report', '/report/daily.csv']) {
      expect((await server.request('GET', route, asOwner(''))).status).toBe(404);
    }
  });
});

describe.each(DATABASES)('the report on %s', (kind) => {
  const server = serverForSuite(kind, { REPORT_SECRET: SECRET });
  const read = async (route) => (await server.request('GET', route, asOwner())).text();
  let phones;

  beforeAll(async () => {
    const histories = [
      ['app_open', 'app_open'],
      ['app_open', 'post_created(gridPost)', 'grid_post_created(2h)'],
      ['post_created(carousel)', 'carousel_sliced(3)', 'pro_purchased', 'desktop_paired'],
      ['app_open', 'pro_purchased'],
    ];
    phones = await Promise.all(histories.map(() => newPhone(server)));
    moveClock(-2 * DAY_MS);
    await phones[0].send('app_open');
    moveClock(2 * DAY_MS);
    await Promise.all(histories.flatMap((names, index) => names.map(phones[index].send)));
  });

  test('every page of it needs the secret', async () => {
    for (const route of ['/report', '/report/daily.csv', '/report/funnel.csv']) {
      for (const init of [{}, asOwner('wrong'), { token: phones[0].token }]) {
        const response = await server.request('GET', route, init);
        expect(response.status).toBe(401);
        expect(response.headers.get('WWW-Authenticate')).toMatch(/^Basic/);
      }
    }
  });

  test('it counts installs, types, slides, layouts and the path to pairing', async () => {
    const figures = await figuresOf(server.db, 3);
    const counted = (list) =>
      list
        .filter(({ value }) => value)
        .map(Object.values)
        .join(' ');
    expect(figures.activeInstalls.map(({ value }) => value)).toEqual([1, 0, 4]);
    expect(counted(figures.postTypes)).toBe('carousel,1 gridPost,1');
    expect(counted(figures.slideCounts)).toBe('3,1');
    expect(counted(figures.layouts)).toBe('2h,1');
    expect([figures.opens, (await figuresOf(server.db, 2)).opens]).toEqual([5, 4]);

    expect(figures.funnel[2].value).toBe(figures.purchases);
    expect(await read('/report/funnel.csv')).toBe(
      'step,installs\nOpened the app,4\nMade a post,2\nBought Pro,2\nPaired a desktop,1\n',
    );
    expect(await read('/report/daily.csv')).toContain(
      `day,name,total\n${daysAgo(2)},active_installs,1\n${daysAgo(2)},app_open,1\n`,
    );
    const page = await read('/report');
    expect(page).toContain(`title="${daysAgo(0)}: 4"`);
    expect(page + (await read('/report/daily.csv'))).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}/);

    moveClock(7 * DAY_MS);
    const later = await figuresOf(server.db, 7);
    expect([later.purchases, counted(later.funnel)]).toEqual([0, '']);
  });

  test('deleted usage data leaves the report as it was before', async () => {
    const before = await read('/report/daily.csv');
    const phone = await newPhone(server);
    await Promise.all(['app_open', 'post_created(framed)'].map(phone.send));
    expect(await read('/report/daily.csv')).not.toBe(before);
    await server.backend.deleteEvents(phone.token);
    expect(await read('/report/daily.csv')).toBe(before);
    expect(await read('/report/funnel.csv')).toContain('Opened the app,4');
  });

  test('raw events go after 90 days, and daily totals stay', async () => {
    const totals = await read('/report/daily.csv');
    const mentions = async () =>
      (await everythingIn(server.db)).split(phones[0].installId).length - 1;
    const rawEvents = async () =>
      (await server.db.selectFrom('events').selectAll().execute()).length;
    moveClock(89 * DAY_MS);
    await server.sweep();
    expect(await rawEvents()).toBe(11);
    moveClock(DAY_MS);
    await server.sweep();
    expect(await rawEvents()).toBe(0);
    // Its registration.
    expect(await mentions()).toBe(1);
    expect(await read('/report/daily.csv')).toBe(totals);
  });

  test('guessing the secret is limited', async () => {
    for (let count = 0; count < 20; count++) await server.request('GET', '/report', asOwner('no'));
    expect((await server.request('GET', '/report', asOwner('no'))).status).toBe(429);
  });
});
