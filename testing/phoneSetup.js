// React captures a stack for each element, and Jest would make it 100 frames deep.
Error.stackTraceLimit = 6;

// Stand-ins that the libraries ship. Our own are in __mocks__/.
require('react-native-gesture-handler/jestSetup');
require('@shopify/react-native-skia/jestSetup');

jest.mock('react-native-worklets', () => ({
  ...require('react-native-worklets/src/mock'),
  ...require('./workletRuntime'),
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () => {
  const storage = require('@react-native-async-storage/async-storage/jest/async-storage-mock');
  const read = storage.multiGet.getMockImplementation();
  // Android stores a value of any length, and then can't read one past 2 MB.
  storage.multiGet.mockImplementation(async (...args) => {
    const pairs = await read(...args);
    const isAndroid = require('react-native').Platform.OS === 'android';
    if (isAndroid && pairs.some(([, text]) => text?.length > 2 ** 21))
      throw new Error('Row too big to fit into CursorWindow');
    return pairs;
  });
  return storage;
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(390, 700),
    measureFirstChildLayout: box(390, 700),
    measureItemLayout: box(130, 173),
  };
});

// Reanimated follows a scroll view by its native tag, which React Native's stand-in lacks.
jest.mock('react-native/Libraries/Components/ScrollView/ScrollView', () => {
  const standIn = jest.requireActual('@react-native/jest-preset/jest/mocks/ScrollView');
  standIn.default.prototype.getScrollableNode = () => 1;
  return standIn;
});
