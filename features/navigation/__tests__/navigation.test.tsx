import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { askToConfirm, tell, useDialogs } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { hideToast, notify } from '@/components/Toast';
import { launchApp } from '@/testing/app';
import { postRecord, profileRecord, storedPlan } from '@/testing/plans';

jest.mock('@/features/privacy/AboutScreen', () => ({
  AboutScreen() {
    throw new Error('A broken screen.');
  },
}));

jest.mock('@/features/privacy/LicencesScreen', () => {
  const { Button } = require('@/components/Button');
  const { Screen } = require('@/components/Screen');
  const { Overlay } = require('@/components/Overlay');
  return {
    LicencesScreen() {
      const [isOpen, setOpen] = require('react').useState(false);
      return (
        <Screen>
          <Button label="Open" onPress={() => setOpen(true)} />
          {isOpen && (
            <Overlay label="Preview">
              <Screen>
                <Button label="Close" onPress={() => setOpen(false)} />
              </Screen>
            </Overlay>
          )}
        </Screen>
      );
    },
  };
});

const plan = storedPlan([profileRecord('demo')], [postRecord('a', 'demo')]);

afterEach(() => jest.restoreAllMocks());

test('a crash in one screen names its cause and leads back', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await launchApp(plan, '/settings');
  fireEvent.press(screen.getByText('About and privacy'));
  expect(await screen.findByText(/A broken screen/)).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Go back'));
  expect(await screen.findByText('Restore purchase')).toBeOnTheScreen();
});

test('a crash above the screens leads back to the plan', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await launchApp(plan);
  act(() => void tell('Broken', { cannot: 'be drawn' }));
  expect(await screen.findByText('This screen stopped working')).toBeOnTheScreen();

  useDialogs.setState({ waiting: [] });
  fireEvent.press(screen.getByText('Go back'));
  expect(await screen.findByTestId('tile-a')).toBeOnTheScreen();
});

test('screen readers reach what is in front and nothing else, and back closes a dialog', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  // Queries skip whatever is hidden from a screen reader.
  const reachable = () =>
    ['Open', 'A toast', 'Close', 'Working', 'Sure?'].filter((text) => screen.queryByText(text));
  await launchApp(plan, '/licences');
  act(() => notify('A toast', { label: 'Undo', onPress() {} }));
  expect(reachable()).toEqual(['Open', 'A toast']);
  fireEvent.press(screen.getByText('Open'));
  // The toast moves to the page in front.
  expect(reachable()).toEqual(['A toast', 'Close']);
  act(hideToast);

  let answer, finishJob;
  act(() => void (answer = askToConfirm({ title: 'Sure?', action: 'Yes' })));
  const [, pressBack] = listen.mock.lastCall;
  await act(async () => void runJob('Working', () => new Promise((end) => (finishJob = end))));
  expect(reachable()).toEqual(['Sure?']);

  act(() => void expect(pressBack()).toBe(true));
  expect([await answer, reachable()]).toEqual([false, ['Working']]);
  await act(async () => finishJob());
  expect(reachable()).toEqual(['Close']);
  const [focused, event] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([focused.props['aria-label'], event]).toEqual(['Preview', 'focus']);
  fireEvent.press(screen.getByText('Close'));
  expect(reachable()).toEqual(['Open']);
});

test('a toast follows the action that changes the screen, and no later change', async () => {
  await launchApp(plan);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  act(() => notify('Post deleted'));
  fireEvent.press(screen.getByTestId('tab-settings'));
  expect(await screen.findByText(/^Buy Pro for/)).toBeOnTheScreen();
  expect(screen.getByText('Post deleted')).toBeOnTheScreen();

  clock.mockReturnValue(Date.now() + 1500);
  fireEvent.press(screen.getByTestId('tab-grid'));
  expect(screen.queryByText('Post deleted')).toBeNull();
});

test('a second tap that beats the shield is dropped, unlike a later one or a screen reader’s', async () => {
  await launchApp(plan, '/post?id=a');
  jest.useFakeTimers();
  const toggle = screen.getByTestId('toggle-posted');
  const press = (nativeEvent) => act(async () => fireEvent.press(toggle, { nativeEvent }));

  await press({ pageX: 100, pageY: 700, timestamp: 1000 });
  expect(screen.getByTestId('tap-shield')).toHaveStyle({ left: 76, top: 676, width: 48 });
  for (const [nativeEvent, offered] of [
    [{ pageX: 110, pageY: 690, timestamp: 1399 }, /Mark planned/],
    [{}, /Mark posted/],
    [{ pageX: 100, pageY: 700, timestamp: 1400 }, /Mark planned/],
    [{ pageX: 144, pageY: 700, timestamp: 1410 }, /Mark posted/],
  ]) {
    await press(nativeEvent);
    expect(toggle).toHaveTextContent(offered);
  }
  await act(() => jest.advanceTimersByTimeAsync(400));
  expect(!!screen.queryByTestId('tap-shield')).toBe(false);
  jest.useRealTimers();
});
