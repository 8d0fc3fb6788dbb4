import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { region } from 'expo-localization';
import { screen as routed } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { AlarmType, EventType, notifications } from 'react-native-notify-kit';

import { addDays, dayAt, instantOf } from '@/lib/plan/days';
import { deletePosts } from '@/lib/plan/postEdits';
import { activeProfile } from '@/lib/storage/activeProfile';
import { commit } from '@/lib/storage/planStore';
import { undo } from '@/lib/storage/undo';
import { launchApp } from '@/testing/app';
import { postRecord, profileRecord, storedPlan } from '@/testing/plans';

const MONDAY = '2027-01-11';
const DAILY = { weekdays: [1, 2, 3, 4, 5, 6, 7], time: '18:00' };
const ON = ['local:reminders', 'true'];

/** Post `a0` is the next of profile `a`. */
function planWith(counts) {
  const profiles = Object.keys(counts).map((id) => profileRecord(id, { rhythm: DAILY }));
  const posts = Object.entries(counts).flatMap(([id, length]) =>
    Array.from({ length }, (_, at) => postRecord(`${id}${at}`, id, { caption: 'Secret' })),
  );
  return storedPlan(profiles, posts.reverse());
}

const waitingDays = () =>
  Object.fromEntries(
    [...notifications.waiting].map(([id, { trigger }]) => [id, dayAt(trigger.timestamp)]),
  );
const expectWaiting = (days) => waitFor(() => expect(waitingDays()).toEqual(days));
const toggle = () => act(async () => fireEvent.press(screen.getByTestId('reminders-toggle')));
const returnToApp = () =>
  act(async () => {
    for (const state of ['background', 'active']) {
      for (const [name, listener] of AppState.addEventListener.mock.calls) {
        if (name === 'change') listener(state);
      }
    }
  });
const tap = (notification) =>
  act(async () => {
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: EventType.PRESS,
      detail: { notification },
    });
  });

const realNow = Date.now;
function setClock(day, time) {
  const offset = instantOf(day, time) - realNow();
  Date.now = () => realNow() + offset;
}

async function launch(records, url, day = MONDAY) {
  setClock(day, '09:00');
  await launchApp(records, url);
  setClock(day, '09:00');
}

beforeEach(() => notifications.reset());
afterEach(() => void (Date.now = realNow));

test('permission is asked at the switch, and reminders then follow the plan until it is off', async () => {
  await launch(planWith({ a: 2 }), '/coming-up');
  expect(notifications.timesAsked).toBe(0);
  await toggle();
  await expectWaiting({ a0: MONDAY, a1: '2027-01-12' });
  const { notification, trigger } = notifications.waiting.get('a0');
  expect(trigger.timestamp).toBe(instantOf(MONDAY, '18:00'));
  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  expect(JSON.stringify(notification)).not.toContain('Secret');

  await act(() => commit('delete', () => deletePosts(['a0'])));
  await expectWaiting({ a1: MONDAY });
  await act(async () => void undo());
  await expectWaiting({ a0: MONDAY, a1: '2027-01-12' });

  // Past its time a post is still today's, and its reminder is spent.
  setClock('2027-01-12', '19:00');
  await returnToApp();
  await expectWaiting({ a1: '2027-01-13' });
  await toggle();
  await expectWaiting({});
  expect(notifications.timesAsked).toBe(1);
});

test('a refusal is explained, and reminders start once the settings allow them', async () => {
  notifications.willAllow = false;
  await launch(planWith({ a: 1 }), '/coming-up');
  await toggle();
  await act(async () => fireEvent.press(screen.getByText('Cancel')));
  expect(screen.getByTestId('reminders-toggle')).not.toBeChecked();

  await toggle();
  await act(async () => fireEvent.press(screen.getByText('Open settings')));
  await screen.findByText(/no reminder will come/);
  notifications.isAllowed = true;
  await returnToApp();
  await expectWaiting({ a0: MONDAY });
  expect(screen.queryByText(/no reminder will come/)).toBeNull();
});

test('only the soonest wait, across profiles, and a tap opens the post that is due', async () => {
  notifications.isAllowed = true;
  await launch([...planWith({ a: 50, b: 50 }), ON]);
  await returnToApp();
  await waitFor(() => expect(waitingDays().b29).toBe(addDays(MONDAY, 29)));
  expect(notifications.waiting.size).toBe(60);

  const [first, second] = ['b0', 'b1'].map((id) => notifications.waiting.get(id).notification);
  await tap(first);
  expect(routed).toHavePathnameWithParams('/post?id=b0');
  expect(activeProfile().id).toBe('b');

  // Monday is missed, so Tuesday's reminder is now about Monday's post.
  await tap(notifications.waiting.get('a5').notification);
  expect(routed).toHavePathnameWithParams('/post?id=a5');
  setClock('2027-01-12', '18:00');
  await tap(second);
  expect(routed).toHavePathnameWithParams('/post?id=b0');
});

if (Platform.OS === 'android') {
  test('a tap that launches the app opens its post', async () => {
    notifications.launchedBy = { id: 'a0', data: { at: String(instantOf(MONDAY, '18:00')) } };
    await launch(planWith({ a: 1 }));
    await waitFor(() => expect(routed).toHavePathnameWithParams('/post?id=a0'));
  });
}

test.each([
  ['en-US', 1, false, /Today · 6:00\sPM.*Next week.*Tomorrow.*Mon, Jan 18/],
  ['de-DE', 2, true, /Tomorrow · 18:00.*Next week.*Mo\., 18\. Jan\./],
])('dates and weeks follow a phone set to %s', async (languageTag, firstWeekday, is24, words) => {
  Object.assign(region, { languageTag, firstWeekday, uses24hourClock: is24 });
  await returnToApp();
  await launch(planWith({ a: 3 }), '/coming-up', '2027-01-16');
  await returnToApp();
  expect(screen.getByTestId('coming-up')).toHaveTextContent(words);
});
