// expo-iap's own JavaScript runs as it is, over a stand-in for its Swift and Kotlin modules.
jest.mock('expo-iap/build/ExpoIapModule', () => {
  const { nativeStore } = require('../testing/nativeStore');
  return {
    __esModule: true,
    default: nativeStore,
    getNativeModule: () => nativeStore,
    NATIVE_ERROR_CODES: {},
  };
});

module.exports = jest.requireActual('expo-iap');
