// The native side of expo-iap, with the payloads of ExpoIapModule.swift and ExpoIapModule.kt.
import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

const isApple = Platform.OS === 'ios';
const events = new EventEmitter();

export const storePurchase = (fields = {}) => ({
  id: 'transaction-1',
  transactionId: 'transaction-1',
  productId: 'feedplanner.pro',
  purchaseToken: 'token-1',
  purchaseState: 'purchased',
  transactionDate: 1_700_000_000_000,
  quantity: 1,
  isAutoRenewing: false,
  ...(isApple ? { store: 'apple' } : { store: 'google', isAcknowledgedAndroid: false }),
  ...fields,
});

/** Both modules reject with the error as JSON inside the message. */
export const storeRejection = (code, message = code) =>
  Object.assign(
    new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code, message, platform: Platform.OS })}`),
    { code },
  );

export const emitPurchase = (purchase) => events.emit('purchase-updated', purchase);
export const emitStoreError = (code, message = code) =>
  events.emit('purchase-error', { code, message });

const defaults = {
  initConnection: async () => true,
  fetchProducts: async () => [
    { id: 'feedplanner.pro', platform: Platform.OS, displayPrice: '9,99 €' },
  ],
  getAvailableItems: async () => [],
  requestPurchase: async () => (isApple ? null : []),
  syncIOS: async () => true,
  finishTransaction: async () => true,
  acknowledgePurchaseAndroid: async () => ({ responseCode: 0 }),
  consumePurchaseAndroid: async () => ({ responseCode: 0 }),
};

export const nativeStore = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};

export function resetNativeStore() {
  for (const [name, answer] of Object.entries(defaults)) nativeStore[name] = jest.fn(answer);
}
resetNativeStore();
