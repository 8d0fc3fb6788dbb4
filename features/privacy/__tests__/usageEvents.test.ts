import { callsTo, fake, passThrough } from '@/testing/connectedApp';

import { setConnected } from '@react-native-community/netinfo';
import { keychain } from 'expo-secure-store';

import { useDialogs } from '@/components/dialogs';
import { createProfile } from '@/features/profiles/profileActions';
import { deleteUsageData, reportUsage } from '@/lib/backend/usageEvents';
import { usageLog } from '@/lib/backend/usageLog';
import { usageSetting } from '@/lib/backend/usageSetting';
import { withSystemScreen } from '@/lib/device/appActivity';
import { loadPlan, storeEntries } from '@/lib/storage/planStore';
import { recordTexts } from '@/lib/storage/recordStore';
import { profileRecord, storedPlan } from '@/testing/plans';
import { loadStored } from '@/testing/storedPlan';

import { startUsageEvents } from '../startUsageEvents';

jest.useFakeTimers();

const plan = storedPlan([profileRecord('demo')], []);
const wait = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const received = () => fake.events.map(({ name }) => name);
const outcomes = () => usageLog.get().map(({ outcome }) => outcome);

let stop;
async function launch(records = plan) {
  await loadStored(records);
  stop = startUsageEvents();
  await wait();
}
afterEach(() => stop());

test('an event is its name, the install’s id and the time, and is logged as sent', async () => {
  await launch();
  const { installId, token } = JSON.parse(keychain.get('identity'));
  const event = { name: 'app_open', installId, timestamp: new Date().toISOString() };
  expect(fake.events).toEqual([event]);
  expect(usageLog.get()).toEqual([{ event, outcome: 'delivered' }]);
  expect([...recordTexts().values()].join()).not.toContain(token);
});

test('a name outside the list never leaves the phone', async () => {
  await launch();
  for (const name of ['my caption', 'post_created(demo.feed)', 'carousel_sliced(21)', {}]) {
    reportUsage(name);
  }
  await wait();
  expect(callsTo('sendEvent')).toHaveLength(1);
});

test('app_open is a launch or a return, and not a glance or the picker', async () => {
  await launch();
  passThrough('inactive', 'active');
  await withSystemScreen(async () => passThrough('background'));
  passThrough('active');
  await wait();
  expect(received()).toEqual(['app_open']);

  passThrough('inactive', 'background', 'active', 'active');
  await wait();
  expect(received()).toEqual(['app_open', 'app_open']);
});

test('nothing goes out before the person moves on from the first screen', async () => {
  await launch([]);
  passThrough('background', 'active');
  await wait(60_000);
  expect(fake.calls).toEqual([]);

  await createProfile({ handle: 'first' });
  await createProfile({ handle: 'second' });
  await wait();
  expect(received()).toEqual(['app_open']);
});

test.each([
  ['Send', ['app_open']],
  ['Don’t send', []],
])('a plan from the cloud skips the first screen, so it asks: %s', async (label, expected) => {
  await launch([]);
  await storeEntries([{ kind: 'profile', id: 'demo', value: profileRecord('demo') }]);
  await wait();
  expect(fake.calls).toEqual([]);

  const [question] = useDialogs.getState().waiting;
  question.answer(question.choices.findIndex((choice) => choice.label === label));
  await wait();
  expect(received()).toEqual(expected);
});

test('with the switch off there is no request at all, after a restart too', async () => {
  await launch([...plan, ['local:usage-events', 'false']]);
  reportUsage('post_created(single)');
  await deleteUsageData();
  await loadPlan();
  passThrough('background', 'active');
  await wait(60_000);
  expect(fake.calls).toEqual([]);
});

test.each(['register', 'sendEvent'])('turning the switch off aborts %s', async (call) => {
  fake.delay(5000, call);
  await launch();
  await usageSetting.set(false);
  await wait();
  await usageSetting.set(true);
  await wait(60_000);
  expect(fake.calls.at(-1).name).toBe(call);
  expect(received()).toEqual([]);
  expect(outcomes()).toEqual(call === 'sendEvent' ? ['stopped'] : []);
});

test('offline nothing is attempted, and a failed event is never sent again', async () => {
  setConnected(false);
  await launch();
  setConnected(true);
  await wait();
  expect(fake.calls).toEqual([]);

  for (const fail of [
    () => fake.goOffline('sendEvent'),
    () => fake.refuse(429, 'sendEvent'),
    () => fake.delay(20_000, 'sendEvent'),
    // A proxy that gave up waiting doesn't know what the server did.
    () => fake.refuse(504, 'sendEvent'),
  ]) {
    fail();
    reportUsage('pro_purchased');
    await wait(15_000);
  }
  fake.succeed();
  await loadPlan();
  await wait(3_600_000);
  expect(callsTo('sendEvent')).toHaveLength(4);
  expect(outcomes()).toEqual(['failed', 'failed', 'refused', 'failed']);
});

test('a burst registers once, and the log keeps the last 100', async () => {
  await loadStored(plan);
  for (let count = 0; count < 119; count++) reportUsage('post_created(single)');
  reportUsage('carousel_sliced(3)');
  await wait();
  expect(callsTo('register')).toHaveLength(1);
  expect(usageLog.get().map(({ event }) => event)).toEqual(fake.events.slice(20).reverse());
});

test('a server that has forgotten the install is given a new one', async () => {
  await launch();
  fake.refuse('unauthorised', 'sendEvent');
  reportUsage('pro_purchased');
  await wait();
  fake.succeed();
  reportUsage('desktop_paired');
  await wait();
  expect(received()).toEqual(['app_open', 'desktop_paired']);
  expect(fake.events[1].installId).not.toBe(fake.events[0].installId);
});

test('deleting takes an event still on its way, and keeps the log if it fails', async () => {
  await launch();
  fake.goOffline();
  await expect(deleteUsageData()).rejects.toThrow('can’t be reached');
  expect(outcomes()).toEqual(['delivered']);

  fake.succeed();
  fake.delay(3000, 'sendEvent');
  reportUsage('pro_purchased');
  await Promise.all([deleteUsageData(), wait(3000)]);
  expect(fake.events).toEqual([]);
  expect(usageLog.get()).toEqual([]);
});
