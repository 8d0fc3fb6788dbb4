import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { SLICE_COUNT } from '@/constants/limits';
import { LAYOUTS } from '@/lib/canvas/layouts';

import { EVENT_ARGUMENTS, EVENT_KINDS, usageEventSchema } from '../events';

const event = { name: 'app_open', installId: randomUUID(), timestamp: new Date().toISOString() };
const isValid = (change) => usageEventSchema.safeParse({ ...event, ...change }).success;

test('there are six events, with an argument for each slide count and the six even layouts', () => {
  expect(EVENT_KINDS.join(' ')).toBe(
    'app_open post_created carousel_sliced grid_post_created pro_purchased desktop_paired',
  );
  expect(EVENT_ARGUMENTS.grid_post_created.map((name) => LAYOUTS.get(name)?.family)).toEqual(
    Array(6).fill('grid'),
  );
  for (let count = 0; count <= 25; count++) {
    const canBeSliced = count >= SLICE_COUNT.min && count <= SLICE_COUNT.max;
    expect(isValid({ name: `carousel_sliced(${count})` })).toBe(canBeSliced);
  }
});

test('no text fits in any field, or beside them', () => {
  expect(isValid({})).toBe(true);
  const carriers = (text) => [
    { caption: text },
    { name: `post_created(${text})` },
    { timestamp: event.timestamp.replace('Z', `${text}Z`) },
    ...Object.entries(event).map(([field, value]) => ({ [field]: value + text })),
  ];
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), (text) => !carriers(text).some(isValid)),
    { seed: 1 },
  );
});
