import { GoogleSignin, google } from '@react-native-google-signin/google-signin';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { useDialogs } from '@/components/dialogs';
import { cloud } from '@/lib/device/cloud';
import { createDrive } from '@/testing/driveStandIn';
import { profileRecord, storedPlan } from '@/testing/plans';
import { loadStored } from '@/testing/storedPlan';

import { startSync } from '../startSync';
import { SyncSection } from '../SyncSection';

const { getTokens, clearCachedAccessToken } = NativeModules.RNGoogleSignin;
let stop;

async function connect(choice) {
  google.choice = choice;
  await act(async () => fireEvent.press(screen.getByText('Connect Google Drive')));
}

beforeEach(async () => {
  jest.clearAllMocks();
  global.fetch = jest.fn(createDrive().fetch);
  await GoogleSignin.signOut();
  await loadStored(storedPlan([profileRecord('demo')], []));
  render(<SyncSection />);
  await act(async () => void (stop = startSync()));
  await screen.findByText('Not signed in to Google Drive');
});
afterEach(() => stop());

test('Google hears nothing until an account is connected, nor if that is cancelled', async () => {
  await connect(null);
  expect(screen.getByText('Connect Google Drive')).toBeOnTheScreen();
  expect([fetch.mock.calls, getTokens.mock.calls, useDialogs.getState().waiting]).toEqual([
    [],
    [],
    [],
  ]);
});

test('connecting asks for the app’s folder only, and syncs with a renewed token', async () => {
  getTokens.mockResolvedValueOnce({ accessToken: 'expired' });
  await connect({ email: 'me@example.com' });
  expect(await screen.findByText('Synced with Google Drive')).toBeOnTheScreen();

  expect(google.askedScopes).toEqual(['https://www.googleapis.com/auth/drive.appdata']);
  expect(clearCachedAccessToken.mock.calls).toEqual([['expired']]);
  const [address, { headers, body }] = fetch.mock.calls.at(-1);
  expect(new URL(address).origin).toBe('https://www.googleapis.com');
  expect(headers.Authorization).toBe('Bearer first');
  expect(Buffer.from(body).toString()).toContain('"handle":"demo"');
});

test('signing in without allowing the folder says so, and stays disconnected', async () => {
  await connect({ email: 'me@example.com', scopes: ['email'] });
  await waitFor(() => expect(useDialogs.getState().waiting[0].message).toMatch(/allow it/));
  expect([google.user, fetch.mock.calls]).toEqual([null, []]);
});

test('declining Google’s consent screen, after access was revoked, disconnects', async () => {
  const declined = new Error('Failed authentication recovery attempt, probably user-rejected.');
  getTokens.mockRejectedValueOnce(declined);
  await connect({ email: 'me@example.com' });
  await act(async () => fireEvent.press(await screen.findByText('Sync now')));
  expect(await screen.findByText('Connect Google Drive')).toBeOnTheScreen();
  expect([getTokens.mock.calls.length, fetch.mock.calls]).toEqual([1, []]);
});

test('disconnecting stops a sync that is under way', async () => {
  await connect({ email: 'me@example.com' });
  const folder = await cloud.open();
  fireEvent.press(await screen.findByText('Disconnect Google Drive'));
  expect(await screen.findByText('Connect Google Drive')).toBeOnTheScreen();
  await expect(folder.list('plans')).rejects.toThrow(/disconnected/);
});
