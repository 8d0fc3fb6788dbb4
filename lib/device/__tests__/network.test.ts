import NetInfo, { setConnected } from '@react-native-community/netinfo';

import { isOnline, onOnlineChange } from '../network';

jest.useFakeTimers();

async function addressesAskedAfterReconnecting() {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  setConnected(false);
  setConnected(true);
  await jest.advanceTimersByTimeAsync(120_000);
  const addresses = fetch.mock.calls.map(([address]) => address);
  fetch.mockRestore();
  return addresses;
}

test('the connection is followed, and each change is told once', async () => {
  await jest.advanceTimersByTimeAsync(0);
  expect(isOnline()).toBe(true);
  const changes = [];
  const stop = onOnlineChange((value) => changes.push(value));
  for (const isConnected of [false, false, true]) setConnected(isConnected);
  stop();
  setConnected(false);
  expect(changes).toEqual([false, true]);
  expect(isOnline()).toBe(false);
});

test('NetInfo pings nobody, as it would with its defaults', async () => {
  expect(await addressesAskedAfterReconnecting()).toEqual([]);

  NetInfo.configure({});
  expect(await addressesAskedAfterReconnecting()).toContain(
    'https://clients3.google.com/generate_204',
  );
});
