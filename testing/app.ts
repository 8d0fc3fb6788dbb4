import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';

// Its stand-in registers a clean-up, which can't be done from inside a test.
import 'expo-file-system';

// The router's test library swaps in a Reanimated that keeps no values and runs no frames.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

/** Launches the whole app on the given stored `[key, text]` records. */
export async function launchApp(records = [], initialUrl = '/', { fakeTimers = false } = {}) {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(records);
  renderRouter('app', { initialUrl });
  // The router's test library fakes the timers, and then nothing waits for real files.
  if (!fakeTimers) jest.useRealTimers();
  await waitFor(() => expect(screen.queryAllByRole('button').length).toBeGreaterThan(0));
}
