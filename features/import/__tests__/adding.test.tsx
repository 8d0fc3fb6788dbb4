import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  resultOf,
  willPick,
} from 'expo-image-picker';

import { useDialogs } from '@/components/dialogs';
import { choosePhotos } from '@/features/photos/choosePhotos';
import { reportUsage } from '@/lib/backend/usageEvents';
import { files } from '@/lib/device/files';
import { photoCodec } from '@/lib/photo/photoCodec';
import { switchProfile } from '@/lib/storage/activeProfile';
import { flushRecords } from '@/lib/storage/recordStore';
import { undo } from '@/lib/storage/undo';
import { launchApp } from '@/testing/app';
import { importEnds, numberedPhotos, numbersOnGrid } from '@/testing/importing';
import { badFiles } from '@/testing/photoFiles';
import { postRecord, profileRecord, storedPlan } from '@/testing/plans';

jest.mock('@/lib/backend/usageEvents');

// A phone has one lane. With more, as in a browser, photos can also finish out of order.
jest.mock('@/lib/photo/photoCodec', () => ({
  photoCodec: { ...jest.requireActual('@/lib/photo/photoCodec').photoCodec, lanes: 2 },
}));

const OLD = 900;
const plan = storedPlan(
  [profileRecord('demo'), profileRecord('other', { sortIndex: 1 })],
  [postRecord('old', 'demo')],
);
const { convert } = photoCodec;

/** Holds each photo in the codec until `finish` is called with its number. */
function holdPhotos() {
  const gates = {};
  const gate = (number) => {
    gates[number] ??= {};
    gates[number].opened ??= new Promise((open) => (gates[number].open = open));
    return gates[number];
  };
  photoCodec.convert = (file) => gate(file.width).opened.then(() => convert(file));
  return (...numbers) => numbers.forEach((number) => gate(number).open());
}

async function pick(photos, testID = 'add-photos') {
  await launchApp(plan);
  willPick(photos);
  if (testID !== 'add-photos') fireEvent.press(screen.getByTestId('grid-menu'));
  fireEvent.press(screen.getByTestId(testID));
}

const gridBecomes = (numbers) => waitFor(() => expect(numbersOnGrid('demo')).toEqual(numbers));

afterEach(() => {
  photoCodec.convert = convert;
  reportUsage.mockClear();
  act(() => useDialogs.setState({ waiting: [] }));
});

test('photos appear as they are ready, first picked first, and are one undo step', async () => {
  const finish = holdPhotos();
  await pick(await numberedPhotos(1, 2, 3));
  expect(await screen.findByText('Adding 1 of 3')).toBeOnTheScreen();
  finish(3, 1);
  await gridBecomes([1, OLD]);

  await act(() => switchProfile('other'));
  finish(2);
  await importEnds();
  expect([numbersOnGrid('demo'), numbersOnGrid('other')]).toEqual([[1, 2, 3, OLD], []]);
  expect(reportUsage.mock.calls.flat()).toEqual([
    'app_open',
    ...Array(3).fill('post_created(single)'),
  ]);
  expect(new Directory(Paths.cache).list().map(({ name }) => name)).toEqual(['thumbnails']);

  await act(() => switchProfile('demo'));
  act(() => void undo());
  expect(numbersOnGrid('demo')).toEqual([OLD]);
});

test('files that can’t be read are named, and the rest arrive', async () => {
  const photos = await numberedPhotos(1, 2, 3, 4, 5, 6, 7);
  await pick([...(await badFiles()), ...photos]);
  expect(await screen.findByText('4 files couldn’t be added')).toBeOnTheScreen();
  expect(screen.getByText(/“empty.jpg” is empty.\s+“half.jpg” is cut off./)).toBeOnTheScreen();
  expect(numbersOnGrid('demo')).toEqual([1, 2, 3, 4, 5, 6, 7, OLD]);
});

test.each([
  ['Cancel', () => fireEvent.press(screen.getByTestId('import-cancel')), [1, OLD]],
  ['Undo', () => act(() => void undo()), [OLD]],
])(
  '%s during an import calls off the rest, and leaves none of its files',
  async (_, stop, left) => {
    const finish = holdPhotos();
    await pick(await numberedPhotos(1, 2, 3, 4));
    finish(1, 3);
    await waitFor(async () => expect(await files.list('media')).toHaveLength(2));
    await gridBecomes([1, OLD]);
    stop();
    expect(screen.queryByTestId('import-progress')).toBeNull();

    finish(2, 4);
    await waitFor(async () => expect(await files.list('media')).toHaveLength(1));
    expect(numbersOnGrid('demo')).toEqual(left);
    expect(useDialogs.getState().waiting).toEqual([]);
  },
);

test('an import says how far it got when it is cancelled, or at the launch after it was cut off', async () => {
  const finish = holdPhotos();
  await pick(await numberedPhotos(1, 2, 3, 4));
  finish(1, 2);
  await gridBecomes([1, 2, OLD]);
  await act(flushRecords);
  const whenClosed = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  fireEvent.press(screen.getByTestId('import-cancel'));
  expect(screen.getByText('2 of 4 photos added')).toBeOnTheScreen();
  await act(flushRecords);
  expect(await AsyncStorage.getItem('local:importing')).toBeNull();
  finish(3, 4);

  await launchApp(whenClosed);
  expect(await screen.findByText(/closed before it finished.*“3.jpg”/)).toBeOnTheScreen();
  expect(screen.getByText('2 of 4 photos added')).toBeOnTheScreen();
  expect(numbersOnGrid('demo')).toEqual([1, 2, OLD]);
  fireEvent.press(screen.getByText('OK'));
  await waitFor(async () => expect(await AsyncStorage.getItem('local:importing')).toBeNull());
});

test('a full disk ends the import, and is not blamed on the photos', async () => {
  const photos = await numberedPhotos(1, 2, 3);
  const write = jest.spyOn(files, 'write').mockRejectedValue(new Error('No space left on device'));
  await pick(photos);
  expect(await screen.findByText('3 files couldn’t be added')).toBeOnTheScreen();
  expect(screen.getByText(/^The storage is full/)).toBeOnTheScreen();
  await importEnds();
  write.mockRestore();
  expect(numbersOnGrid('demo')).toEqual([OLD]);
});

test.each([
  ['Picked order', [1, 2, 3]],
  ['Reversed', [3, 2, 1]],
])('posted photos go below the plan, unreported: %s', async (choice, order) => {
  await pick(await numberedPhotos(1, 2, 3), 'add-posted');
  fireEvent.press(await screen.findByText(choice));
  await gridBecomes([OLD, ...order]);
  expect(reportUsage).not.toHaveBeenCalledWith('post_created(single)');
});

test('the picker hands over originals in the order tapped, up to a limit, or says why not', async () => {
  await pick(await numberedPhotos(3, 1, 2));
  await gridBecomes([3, 1, 2, OLD]);
  await importEnds();
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(expect.objectContaining({ quality: 1 }));

  for (const limit of [1, 2]) {
    willPick(await act(() => numberedPhotos(6, 4, 5)));
    const chosen = await act(() => choosePhotos(limit));
    expect(chosen.map(({ width }) => width)).toEqual([6, 4].slice(0, limit));
    expect(screen.queryByText(/left out/)).toBeNull();
  }

  willPick([{ name: 'only in the cloud.heic' }]);
  fireEvent.press(screen.getByTestId('add-photos'));
  expect(await screen.findByText(/couldn’t hand over.*connection/)).toBeOnTheScreen();
});

test('photos picked while Android had closed the app reach the profile they were for', async () => {
  getPendingResultAsync.mockResolvedValueOnce(resultOf(await numberedPhotos(1, 2)));
  await launchApp([...plan, ['local:picking', '{"profileId":"other","status":"planned"}']]);
  await waitFor(() => expect(numbersOnGrid('other')).toEqual([1, 2]));

  getPendingResultAsync.mockResolvedValueOnce(resultOf(await act(() => numberedPhotos(3))));
  await launchApp(plan);
  expect(await screen.findByText('Choose your photos again')).toBeOnTheScreen();
  expect(numbersOnGrid('demo')).toEqual([OLD]);
});
