import { runInThisContext } from 'node:vm';

import fc from 'fast-check';

import { postRecord, profileRecord, storedPlan } from '@/testing/plans';

import { addDays, dayAt, instantOf, startOfWeek } from '../days';
import { feedOf } from '../feed';
import { entryOf } from '../kinds';
import { emptyPlan, withEntries } from '../plan';
import { setStatus } from '../postEdits';
import { checkPlaces, scheduleOf } from '../schedule';
import { fixDate, moveToDates } from '../scheduleEdits';
import { stamp } from '../stamp';

// Jest's `process.env` is a copy, and only the real one sets the time zone.
const { env } = runInThisContext('process');
const ownZone = env.TZ;
afterEach(() => (ownZone ? (env.TZ = ownZone) : delete env.TZ));

/** Posts are given in posting order, the next one first. */
const planOf = (rhythm, posts) =>
  withEntries(
    emptyPlan,
    storedPlan(
      [profileRecord('me', { rhythm })],
      posts.map((fields, index) => postRecord(`p${index}`, 'me', fields)).reverse(),
    )
      .slice(1)
      .map(([key, text]) => entryOf(key, JSON.parse(text))),
  );
const apply = (plan, changes) => withEntries(plan, stamp(plan, changes, { now: 2, writer: 'w' }));
const datesIn = (plan, today) =>
  scheduleOf(plan, 'me', today).map(({ post, day }) => [post.id, day]);
const misplacedIn = (plan, today) =>
  checkPlaces(plan, 'me', today).misplaced.map(({ post }) => post.id);
const queueOf = (plan) => feedOf(plan, 'me').queue.map(({ id }) => id);

const HOUR = 3_600_000;
/** Each with a clock change, some at midnight and one of 30 minutes, or far from UTC on an odd day. */
const CHANGES = [
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Europe/Berlin', '2027-10-31'],
  ['America/Santiago', '2027-09-05'],
  ['America/Havana', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Pacific/Chatham', '2027-04-04'],
  ['Pacific/Kiritimati', '2028-02-29'],
  ['Pacific/Pago_Pago', '2027-12-31'],
];

const situations = fc.record({
  change: fc.constantFrom(...CHANGES),
  hoursFromIt: fc.integer({ min: -240, max: 48 }),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  time: fc.constantFrom('00:00', '00:30', '01:30', '02:15', '18:00', '23:59'),
  posts: fc.array(
    fc.record({
      fixedIn: fc.option(fc.integer({ min: -3, max: 30 }), { freq: 2, nil: undefined }),
      pinnedAt: fc.option(fc.nat(9), { freq: 2, nil: undefined }),
    }),
    { maxLength: 14 },
  ),
});

function forAll(check) {
  const property = fc.property(situations, ({ change, hoursFromIt, posts, ...rhythm }) => {
    const [timeZone, changeDay] = change;
    env.TZ = timeZone;
    const now = Date.parse(changeDay) + hoursFromIt * HOUR;
    const today = dayAt(now);
    const fields = posts.map(({ fixedIn, pinnedAt }) => ({
      pinnedAt,
      fixedDate: fixedIn === undefined ? undefined : addDays(today, fixedIn),
    }));
    check({ plan: planOf(rhythm, fields), rhythm, timeZone, now, today });
  });
  fc.assert(property, { seed: 19, numRuns: 300 });
}

const clockIn = (timeZone) =>
  new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }).format;

test('posts take each free day of the rhythm in turn, and fixed ones keep theirs', () => {
  forAll(({ plan, rhythm, timeZone, now, today }) => {
    const { queue } = feedOf(plan, 'me');
    const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short' }).format;
    const weekday = new Intl.DateTimeFormat('en', { timeZone, weekday: 'short' }).format;
    const names = rhythm.weekdays.map((day) => 'MonTueWedThuFriSatSun'.substr(day * 3 - 3, 3));
    // The days as someone there would meet them, looking at a clock twice a day.
    const lived = Array.from({ length: 420 }, (_, index) => now + index * 12 * HOUR);
    const free = [...new Set(lived.filter((at) => names.includes(weekday(at))).map(clock))].filter(
      (day) => !queue.some(({ fixedDate }) => fixedDate === day),
    );
    expect(datesIn(plan, today)).toEqual(
      queue.map(({ id, fixedDate }) => [id, fixedDate ?? free.shift()]).filter(([, day]) => day),
    );
  });
});

test('a post is due when the clock on the wall shows its time, or just after it skips that', () => {
  forAll(({ plan, timeZone, today }) => {
    const clock = clockIn(timeZone);
    for (const { day, time } of scheduleOf(plan, 'me', today)) {
      const at = instantOf(day, time);
      const wanted = `${day} ${time}`;
      expect(dayAt(at)).toBe(day);
      expect(clock(at - HOUR) < wanted).toBe(true);
      const nearby = [-1, -0.5, 0, 0.5, 1].map((hours) => clock(at + hours * HOUR));
      if (nearby.includes(wanted)) expect(clock(at)).toBe(wanted);
      else expect(clock(at) > wanted).toBe(true);
    }
  });
});

test('moving the misplaced posts puts the grid in date order, and changes no date', () => {
  forAll(({ plan, today }) => {
    const days = datesIn(plan, today).map(([, day]) => day);
    const isInOrder = String(days) === String([...days].sort());
    expect(misplacedIn(plan, today).length === 0).toBe(isInOrder);

    const changes = moveToDates(plan, 'me', today);
    const moved = apply(plan, changes);
    expect(changes.map(({ id }) => id).sort()).toEqual(misplacedIn(plan, today).sort());
    expect(datesIn(moved, today).map(([, day]) => day)).toEqual([...days].sort());
    expect(datesIn(moved, today).sort()).toEqual(datesIn(plan, today).sort());
  });
});

test('posting on the day changes no other date', () => {
  forAll(({ plan, now, today }) => {
    const dates = datesIn(plan, today);
    const [id] = dates.find(([, day]) => day === today) ?? [];
    const posted = apply(plan, setStatus(plan, 'me', [id], 'posted', now));
    expect(datesIn(posted, today)).toEqual(dates.filter(([other]) => other !== id));
  });
});

const MONDAY = '2027-01-11';
const TWICE_A_WEEK = { weekdays: [1, 4], time: '18:00' };

test('a missed day moves the rest along, and a post that is set aside has no date', () => {
  const plan = planOf(TWICE_A_WEEK, [{}, { isAside: true }, {}]);
  expect(datesIn(plan, MONDAY).join(' ')).toBe('p0,2027-01-11 p2,2027-01-14');
  expect(datesIn(plan, '2027-01-12').join(' ')).toBe('p0,2027-01-14 p2,2027-01-18');
});

test('a fixed post that is far from its place doesn’t put another in the wrong', () => {
  const plan = planOf(TWICE_A_WEEK, [{ fixedDate: '2027-03-01' }, {}, { fixedDate: '2027-01-12' }]);
  expect(misplacedIn(plan, MONDAY)).toEqual(['p0']);
});

test('a banner takes one day, keeps it while it is posted, and moves whole', () => {
  const tile = (index) => ({
    parts: postRecord('', '').parts.map((part) => ({
      ...part,
      cutFrom: { id: 'b', index, composition: { layout: 'banner', ratio: '3:4' } },
    })),
  });
  const plan = planOf(TWICE_A_WEEK, [tile(2), tile(1), tile(0), {}]);
  expect(datesIn(plan, MONDAY).join(' ')).toBe('p0,2027-01-11 p3,2027-01-14');

  const begun = apply(plan, setStatus(plan, 'me', ['p0'], 'posted', instantOf(MONDAY, '18:00')));
  expect(datesIn(begun, MONDAY).join(' ')).toBe('p1,2027-01-11 p3,2027-01-14');

  const fixed = apply(plan, fixDate(plan, plan.post.get('p1'), '2027-02-01'));
  expect(queueOf(apply(fixed, moveToDates(fixed, 'me', MONDAY))).join(' ')).toBe('p3 p0 p1 p2');
});

test('a week starts on any day', () => {
  expect([1, 6, 7].map((first) => startOfWeek('2027-01-03', first))).toEqual([
    '2026-12-28',
    '2027-01-02',
    '2027-01-03',
  ]);
});
