import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { askToConfirm } from '@/components/dialogs';
import { notify, hideToast } from '@/components/Toast';
import { launchApp } from '@/testing/app';
import { postRecord, profileRecord, storedPlan } from '@/testing/plans';

jest.mock('@/features/privacy/AboutScreen', () => ({
  AboutScreen() {
    throw new Error('A broken screen.');
  },
}));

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
  act(() => notify({ cannot: 'be drawn' }));
  expect(await screen.findByText('This screen stopped working')).toBeOnTheScreen();

  hideToast();
  fireEvent.press(screen.getByText('Go back'));
  expect(await screen.findByTestId('tile-a')).toBeOnTheScreen();
});

test('a dialog hides the screens from TalkBack, and the back button cancels it', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const hiddenLayers = () =>
    screen
      .UNSAFE_queryAllByProps({ importantForAccessibility: 'no-hide-descendants' })
      .filter((view) => view.findAllByProps({ testID: 'add-photos' }).length > 0);
  await launchApp(plan);
  expect(hiddenLayers()).toEqual([]);

  let answer;
  act(() => void (answer = askToConfirm({ title: 'Sure?', action: 'Yes' })));
  expect(hiddenLayers()).not.toEqual([]);

  const [, pressBack] = listen.mock.lastCall;
  act(() => void expect(pressBack()).toBe(true));
  expect(await answer).toBe(false);
  expect(hiddenLayers()).toEqual([]);
});

test('a toast follows the action that changes the screen, and no later change', async () => {
  await launchApp(plan);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  act(() => notify('Post deleted'));
  fireEvent.press(screen.getByTestId('tab-settings'));
  expect(screen.getByText('Restore purchase')).toBeOnTheScreen();
  expect(screen.getByText('Post deleted')).toBeOnTheScreen();

  clock.mockReturnValue(Date.now() + 1500);
  fireEvent.press(screen.getByTestId('tab-grid'));
  expect(screen.queryByText('Post deleted')).toBeNull();
});
