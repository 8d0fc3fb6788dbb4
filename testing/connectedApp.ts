// Gives the app a backend: the fake, new for every test. Import this before the app's modules.
import { setConnected } from '@react-native-community/netinfo';
import { keychain } from 'expo-secure-store';
import { AppState } from 'react-native';

import { createFakeBackend } from './fakeBackend';

export const fake = {};

const mockBackend = fake;
jest.mock('@/lib/device/backendAddress', () => ({ backendAddress: 'https://backend.test' }));
jest.mock('@/lib/backend/httpBackend', () => ({ createHttpBackend: () => mockBackend }));

export const callsTo = (name) => fake.calls.filter((call) => call.name === name);

const stateListeners = new Set();
AppState.addEventListener = (_, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
};

beforeEach(() => {
  AppState.currentState = 'active';
  Object.assign(fake, createFakeBackend());
  keychain.clear();
  setConnected(true);
});

/** Moves the app through states such as `background` and `active`. */
export function passThrough(...states) {
  for (const state of states) {
    AppState.currentState = state;
    for (const listener of [...stateListeners]) listener(state);
  }
}

/** Pairs a desktop as the dashboard does, and gives its token and its pairing's id. */
export async function pairDesktop() {
  const { ensurePairingCode, pairingCode, refreshPairings } = require('@/lib/desktop/pairingCode');
  await ensurePairingCode();
  const token = await fake.desktop.pair(pairingCode.get().code);
  await refreshPairings();
  return { token, id: require('@/lib/desktop/pairings').pairings.get().at(-1).id };
}
