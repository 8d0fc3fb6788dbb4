// The real adapter and expo-iap's own JavaScript, over the payloads of its native modules.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useDialogs } from '@/components/dialogs';
import { reportUsage } from '@/lib/backend/usageEvents';
import { loadPlan } from '@/lib/storage/planStore';
import {
  emitPurchase,
  emitStoreError,
  nativeStore as store,
  resetNativeStore,
  storePurchase,
  storeRejection,
} from '@/testing/nativeStore';
import { loadStored } from '@/testing/storedPlan';

import { entitlement, isPro } from '../entitlement';
import { ProSection } from '../ProSection';
import { startPro } from '../startPro';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/lib/backend/usageEvents', () => ({ reportUsage: jest.fn() }));

const isApple = Platform.OS === 'ios';
const DAY = 24 * 60 * 60 * 1000;
let stop;

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const status = () => screen.getByTestId('pro-status').props.children;
const messages = () =>
  useDialogs.getState().waiting.map(({ title, message }) => `${title}: ${message}`);
const finishes = () =>
  (isApple ? store.finishTransaction : store.acknowledgePurchaseAndroid).mock.calls;

async function press(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await pass();
}

async function relaunch() {
  stop?.();
  await act(async () => {
    await loadPlan();
    stop = startPro();
  });
  await pass();
}

const willSell = (purchase) =>
  store.requestPurchase.mockImplementation(async () => {
    emitPurchase(purchase);
    return isApple ? purchase : [purchase];
  });

/** Apple rejects the request and sends the event. Google sends the event after an empty answer. */
const willRefuse = (code, message) =>
  store.requestPurchase.mockImplementation(async () => {
    if (!isApple) return (setTimeout(emitStoreError, 0, code, message), []);
    emitStoreError(code, message);
    throw storeRejection(code, message);
  });

const willDefer = () =>
  isApple ? willRefuse('deferred-payment') : willSell(storePurchase({ purchaseState: 'pending' }));

beforeEach(async () => {
  jest.useFakeTimers();
  resetNativeStore();
  reportUsage.mockClear();
  useDialogs.setState({ waiting: [] });
  await loadStored([]);
  render(<ProSection />);
  await relaunch();
});

test('buys once at the store’s price, finishes without consuming, and stays Pro', async () => {
  expect(screen.getByText('Buy Pro for 9,99 €')).toBeOnTheScreen();
  willSell(storePurchase());
  fireEvent.press(screen.getByTestId('buy-pro'));
  await press('buy-pro');

  expect(store.requestPurchase).toHaveBeenCalledTimes(1);
  expect(store.requestPurchase.mock.calls[0][0]).toMatchObject(
    isApple ? { request: { apple: { sku: 'feedplanner.pro' } } } : { skus: ['feedplanner.pro'] },
  );
  expect(finishes()[0]).toEqual(isApple ? [storePurchase(), false] : ['token-1']);
  expect(store.consumePurchaseAndroid).not.toHaveBeenCalled();
  await relaunch();
  expect([status(), screen.queryByTestId('buy-pro')]).toEqual(['Pro active', null]);
  expect(entitlement.get()).toEqual({
    pro: true,
    transactionId: 'transaction-1',
    purchasedAt: 1.7e12,
  });
  expect(reportUsage.mock.calls).toEqual([['pro_purchased']]);
});

test('cancelling changes nothing and says nothing', async () => {
  willRefuse('user-cancelled');
  await press('buy-pro');
  expect([status(), messages(), reportUsage.mock.calls]).toEqual(['Free', [], []]);
  expect(screen.getByTestId('buy-pro')).toBeEnabled();
});

test.each([
  ['network-error', 'Network error', /Check your connection/],
  ['billing-unavailable', 'Billing unavailable', /signed in to its store/],
  ['item-unavailable', 'Item unavailable', /doesn’t offer Pro/],
  ['purchase-error', 'The card was declined.', /: The card was declined\.$/],
])('a failure with %s says why, once', async (code, message, words) => {
  willRefuse(code, message);
  await press('buy-pro');
  expect([status(), messages()]).toEqual(['Free', [expect.stringMatching(words)]]);
});

test('a phone whose store won’t connect shows no price, and says why it can’t buy', async () => {
  store.initConnection.mockRejectedValue(
    Object.assign(new Error('Failed to initialize billing connection'), {
      code: 'init-connection',
    }),
  );
  render(<ProSection />);
  await press('buy-pro');
  expect(screen.getByText('Buy Pro')).toBeOnTheScreen();
  expect([status(), messages()]).toEqual([
    'Free',
    [expect.stringMatching(/signed in to its store/)],
  ]);
});

test('a product that the store doesn’t know is never requested', async () => {
  store.fetchProducts.mockResolvedValue([]);
  await press('buy-pro');
  expect(messages()).toEqual([expect.stringMatching(/doesn’t offer Pro/)]);
  expect(store.requestPurchase).not.toHaveBeenCalled();
});

test('a request that is never explained frees the button, and a late event still counts', async () => {
  await press('buy-pro');
  expect(screen.getByTestId('buy-pro')).toBeDisabled();
  await pass(2000);
  expect(screen.getByTestId('buy-pro')).toBeEnabled();
  await act(async () => emitPurchase(storePurchase({ id: 'late' })));
  expect([status(), reportUsage.mock.calls]).toEqual(['Pro active', [['pro_purchased']]]);
});

test.each([
  ['an event', () => act(async () => emitPurchase(storePurchase({ id: 'approved' })))],
  [
    'the next launch',
    () => (store.getAvailableItems.mockResolvedValue([storePurchase()]), relaunch()),
  ],
])('a pending purchase stays unfinished, and settles with %s', async (_, settle) => {
  willDefer();
  await press('buy-pro');
  await relaunch();
  expect([status(), finishes(), messages()]).toEqual(['Pending', [], []]);
  expect(
    screen.getByText(isApple ? /is approved/ : /within three days of paying/),
  ).toBeOnTheScreen();
  await settle();
  expect([status(), reportUsage.mock.calls]).toEqual(['Pro active', [['pro_purchased']]]);
  expect(finishes()).toHaveLength(1);
});

test('a pending purchase that the store has dropped lapses after a day', async () => {
  willDefer();
  await press('buy-pro');
  await pass(DAY + 1);
  await relaunch();
  expect(status()).toBe('Free');
});

test.each([
  ['Restore', () => press('restore-purchase')],
  ['Buy Pro', () => press('buy-pro')],
  ['a launch', relaunch],
])('after a reinstall, %s finds the purchase and reports none', async (_, find) => {
  store.getAvailableItems.mockResolvedValue([storePurchase()]);
  await find();
  expect([status(), reportUsage.mock.calls]).toEqual(['Pro active', []]);
  expect(store.requestPurchase).not.toHaveBeenCalled();
});

test('"already owned" is a restore', async () => {
  store.getAvailableItems.mockResolvedValueOnce([]).mockResolvedValue([storePurchase()]);
  willRefuse('already-owned');
  await press('buy-pro');
  expect([status(), messages(), reportUsage.mock.calls]).toEqual(['Pro active', [], []]);
});

test('another product, or a refunded one, unlocks nothing', async () => {
  store.getAvailableItems.mockResolvedValue([
    storePurchase({ productId: 'other' }),
    storePurchase(isApple ? { revocationDateIOS: 1 } : { purchaseState: 'unknown' }),
  ]);
  await press('restore-purchase');
  expect([status(), messages()]).toEqual(['Free', [expect.stringMatching(/^No purchase found/)]]);
});

test('neither an offline restore nor an empty one takes Pro away', async () => {
  await act(() => loadStored([['local:entitlement', '{"pro":true}']]));
  await relaunch();
  await press('restore-purchase');
  const code = isApple ? 'ERR_UNEXPECTED' : 'service-error';
  const offline = Object.assign(new Error('Calling the function has failed'), { code });
  (isApple ? store.syncIOS : store.getAvailableItems).mockRejectedValue(offline);
  await press('restore-purchase');
  expect(messages().at(-1)).toMatch(/^Nothing was restored.*connection/);
  expect(isPro()).toBe(true);
});

test('a purchase that couldn’t be finished unlocks Pro, and is finished at the next launch', async () => {
  willSell(storePurchase({ id: 'unfinished' }));
  store.finishTransaction.mockRejectedValue(new Error('Offline'));
  store.acknowledgePurchaseAndroid.mockRejectedValue(new Error('Offline'));
  await press('buy-pro');
  expect([status(), messages()]).toEqual(['Pro active', []]);
  resetNativeStore();
  store.getAvailableItems.mockResolvedValue([storePurchase({ id: 'unfinished' })]);
  await relaunch();
  expect(finishes()).toHaveLength(1);
});
