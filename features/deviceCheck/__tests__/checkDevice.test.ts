import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';

import { useDialogs } from '@/components/dialogs';
import { files } from '@/lib/device/files';
import { FOLDERS } from '@/lib/device/fileStore';
import { FACES } from '@/lib/render/faces';
import { signInToEmptyCloud } from '@/testing/phoneCloud';
import { manageColorLikeAPhone } from '@/testing/phoneColor';
import { loadStored } from '@/testing/storedPlan';

import { withDisplayP3, withOrientation } from '../cameraTags';
import { checkDevice } from '../checkDevice';
import { checkBold, checkDisplayP3, checkOrientation } from '../pictureChecks';
import { checkCloud, checkWrites } from '../storageChecks';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@/components/Toast', () => ({ notify() {} }));
jest.mock('../cameraTags', () => {
  const real = jest.requireActual('../cameraTags');
  return {
    withOrientation: jest.fn(real.withOrientation),
    withDisplayP3: jest.fn(real.withDisplayP3),
  };
});

beforeAll(manageColorLikeAPhone);
beforeEach(() => loadStored([]));

test('a sound phone passes, gives a timed report to copy, and keeps nothing of the run', async () => {
  const account = signInToEmptyCloud();
  const keys = await AsyncStorage.getAllKeys();
  const stop = useDialogs.subscribe(({ waiting }) => waiting[0]?.answer(0));
  await checkDevice().finally(stop);

  const [, ...lines] = setStringAsync.mock.lastCall[0].split('\n\n');
  expect(lines).toEqual(Array(6).fill(expect.stringMatching(/: passed in \d+ ms/)));
  expect((await Promise.all(FOLDERS.map(files.list))).flat()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual(keys);
  expect(await account.elsewhere.list('media')).toEqual([]);
});

test('a decoder that ignores a photo’s tags fails', async () => {
  for (const tag of [withOrientation, withDisplayP3]) tag.mockImplementation((jpeg) => jpeg);
  await expect(checkOrientation()).rejects.toThrow('Orientation 2 gave RGBY');
  await expect(checkDisplayP3()).rejects.toThrow(/became (199|20\d),/);
});

test('a bold that is only a thickened regular fails', async () => {
  jest.replaceProperty(FACES.serif, 'bold', FACES.serif.regular);
  await expect(checkBold()).rejects.toThrow(/^Bold serif/);
});

test('a full cloud fails', async () => {
  signInToEmptyCloud().setFull(true);
  await expect(checkCloud()).rejects.toThrow(/is full/);
});

test('a store that loses part of a batch fails', async () => {
  const storeAll = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementation((pairs) =>
    storeAll(pairs.filter(([, text]) => text !== 'new')),
  );
  await expect(checkWrites()).rejects.toThrow(/half written/);
  AsyncStorage.multiSet.mockImplementation(storeAll);
});
