import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, willPick } from 'expo-image-picker';
import {
  Asset,
  library,
  presentPermissionsPicker,
  requestPermissionsAsync,
} from 'expo-media-library';
import { AppState, Platform } from 'react-native';

import { openSettings } from '@/lib/device/systemSettings';
import { launchApp } from '@/testing/app';
import { numberedPhotos, numbersOnGrid } from '@/testing/importing';
import { profileRecord, storedPlan } from '@/testing/plans';

import { saveToPhotos } from '../saveToPhotos';

jest.mock('@/lib/device/systemSettings', () => ({ openSettings: jest.fn() }));

const slides = ['01', '02', '03'].map((number) => ({
  name: `slide-${number}.png`,
  bytes: Uint8Array.of(Number(number)),
}));

const version = jest.spyOn(Platform, 'Version', 'get');

beforeEach(async () => {
  library.reset();
  jest.clearAllMocks();
  version.mockReturnValue(Platform.OS === 'ios' ? '18.0' : 29);
  await launchApp(storedPlan([profileRecord('demo')], []));
});

test('check 12: Photo permission denied', async () => {
  library.access = 'none';
  fireEvent.press(screen.getByTestId('add-photos'));
  expect(await screen.findByText('Allow access to your photos')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('allowing access in Settings carries on where the person left off', async () => {
  library.access = 'none';
  fireEvent.press(screen.getByTestId('add-photos'));
  fireEvent.press(await screen.findByLabelText('Back'));
  fireEvent.press(await screen.findByTestId('add-photos'));
  await screen.findByText('Open settings');

  library.access = 'all';
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  act(() => ['background', 'active'].forEach((state) => onChange(state)));
  await screen.findByText('All set');
  willPick(await act(() => numberedPhotos(1, 2)));
  fireEvent.press(screen.getByText('Choose photos'));
  await waitFor(() => expect(numbersOnGrid('demo')).toEqual([1, 2]));
});

// Android has limited access only where the app needs no access at all.
if (Platform.OS === 'ios') {
  test('limited access lists just the allowed photos, and follows "Allow more"', async () => {
    const photos = await act(() => numberedPhotos(1, 2, 3));
    library.access = 'limited';
    fireEvent.press(screen.getByTestId('add-photos'));
    await screen.findByText('No photos allowed yet');
    presentPermissionsPicker.mockImplementationOnce(async () => library.allow(photos));
    fireEvent.press(screen.getByText('Allow more'));

    expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
    for (const name of ['3.jpg', '2.jpg', '1.jpg', '2.jpg']) {
      fireEvent.press(screen.getByRole('checkbox', { name }));
    }
    fireEvent.press(screen.getByText('Add 2 photos'));
    await waitFor(() => expect(numbersOnGrid('demo')).toEqual([3, 1]));
    expect(screen).toHavePathname('/');
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });
}

test('pictures are saved with add-only access, one at a time, and a picker lists them in order', async () => {
  const create = Asset.create.getMockImplementation();
  Asset.create.mockImplementationOnce(async (uri) => {
    await Promise.resolve();
    expect(Asset.create).toHaveBeenCalledTimes(1);
    return create(uri);
  });
  expect(await act(() => saveToPhotos(slides))).toBe(true);
  expect(requestPermissionsAsync.mock.calls).toEqual([[true, []]]);
  expect(library.added).toEqual(
    [2, 1, 0].map((at) => ({ name: slides[at].name, buffer: Buffer.of(at + 1) })),
  );
  expect(library.newestFirst()).toEqual(slides.map(({ name }) => name));
});

test('a save that fails or is cancelled halfway says how far it got', async () => {
  async function save(job) {
    jest.useFakeTimers();
    const saving = saveToPhotos(slides, job);
    await act(() => jest.advanceTimersByTimeAsync(3100));
    jest.useRealTimers();
    expect(await saving).toBe(false);
  }
  function acknowledge(...texts) {
    for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
    fireEvent.press(screen.getByText('OK'));
  }

  library.room = 2;
  await save();
  acknowledge('2 of 3 slides saved', /^The storage is full[^]*Only slides 2 to 3 are saved/);
  expect(library.newestFirst()).toEqual(['slide-02.png', 'slide-03.png']);
  await save();
  acknowledge('Nothing was saved', /^The storage is full/);

  library.reset();
  const cancelling = new AbortController();
  const job = { signal: cancelling.signal, onProgress: () => cancelling.abort() };
  await save(job);
  acknowledge('1 of 3 slides saved', /^Only slide 3 is saved/);
  await act(() => saveToPhotos(slides, job));
  expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
  expect(library.newestFirst()).toEqual(['slide-03.png']);
});

test('a refusal to add is explained, with a way to Settings', async () => {
  library.mayAdd = false;
  expect(await act(() => saveToPhotos(slides))).toBe(false);
  fireEvent.press(await screen.findByText('Open settings'));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(library.added).toEqual([]);
});

if (Platform.OS === 'android') {
  test('Android 13 picks and saves without any permission', async () => {
    version.mockReturnValue(33);
    library.access = 'none';
    willPick(await act(() => numberedPhotos(1)));
    fireEvent.press(screen.getByTestId('add-photos'));
    await waitFor(() => expect(numbersOnGrid('demo')).toEqual([1]));
    expect(await act(() => saveToPhotos(slides.slice(2)))).toBe(true);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });
}
