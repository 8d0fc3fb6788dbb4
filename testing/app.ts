import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';

// Its stand-in registers a clean-up, which can't be done from inside a test.
import 'expo-file-system';

/** Launches the whole app on the given stored `[key, text]` records. */
export async function launchApp(records = [], initialUrl = '/') {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(records);
  renderRouter('app', { initialUrl });
  await waitFor(() => expect(screen.queryAllByRole('button').length).toBeGreaterThan(0), {
    timeout: 20_000,
  });
}
