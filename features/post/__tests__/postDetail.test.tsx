import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { library } from 'expo-media-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { photoPart } from '@/lib/canvas/composition';
import { gridOf } from '@/lib/plan/queries';
import { saveMedia } from '@/lib/media/mediaFiles';
import { currentPlan } from '@/lib/storage/planStore';
import { undo } from '@/lib/storage/undo';
import { launchApp } from '@/testing/app';
import { flatPicture, pixelsOf } from '@/testing/pictures';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';

import { deleteWithUndo, writeNote } from '../postActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

// A screen's first opening compiles it, which is slow on a busy machine.

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const grid = () => gridOf(currentPlan(), 'demo');
const post = (id) => currentPlan().post.get(id);

/** Opens post `a`, which holds the pictures, between a planned post and a posted one. */
async function openPost(fields = {}, pictures = [['red', 300, 400]]) {
  const jpegs = await Promise.all(
    pictures.map((it) =>
      flatPicture(...it)
        .jpeg()
        .toBuffer(),
    ),
  );
  const media = pictures.map(([, width, height], at) => mediaOf(jpegs[at], { width, height }));
  for (const [at, jpeg] of jpegs.entries()) await saveMedia(new Uint8Array(jpeg), media[at]);
  const posts = [
    postRecord('top', 'demo'),
    postRecord('a', 'demo', { parts: media.map(photoPart), ...fields }),
    postRecord('old', 'demo', { status: 'posted' }),
  ];
  await launchApp(storedPlan([profileRecord('demo')], posts), '/post?id=a');
}

beforeEach(() => {
  library.reset();
  setStringAsync.mockClear();
});

test('a caption is saved as typed, never cut, and undone a visit at a time', async () => {
  await openPost();
  const long = `  Hello\n\n${'🌊'.repeat(2200)} `;
  for (const text of ['  H', long]) fireEvent.changeText(screen.getByTestId('caption-input'), text);
  expect(post('a').caption).toBe(long);
  expect(screen.getByText(/10 characters too long/)).toBeOnTheScreen();
  press('Copy caption');
  await screen.findByText('Caption copied');
  expect(setStringAsync).toHaveBeenCalledWith(long);
  fireEvent(screen.getByTestId('caption-input'), 'blur');
  fireEvent.changeText(screen.getByTestId('caption-input'), 'A typo');
  act(() => void undo());
  expect(post('a').caption).toBe(long);
  act(() => void undo());
  expect(post('a').caption).toBe('');
});

test('next and previous follow the grid, and a return to a post is a new undo step', async () => {
  await openPost();
  const note = (text) => fireEvent.changeText(screen.getByTestId('note-input'), text);
  note('Friday');
  press('Next post');
  expect(screen.getByRole('heading', { name: 'Posted' })).toBeOnTheScreen();
  expect(screen.getByTestId('next-post')).toBeDisabled();
  press('Previous post');
  note('Fridayy');
  await act(async () => void undo());
  expect(post('a').scheduledNote).toBe('Friday');
  await act(async () => press('Previous post'));
  expect(screen.getByTestId('previous-post')).toBeDisabled();
});

test('while the keyboard is up, Done takes the place of next and previous', async () => {
  await openPost();
  const keyboard = (change) =>
    act(() =>
      DeviceEventEmitter.emit(`keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`, {
        endCoordinates: { screenY: 500, height: 300 },
      }),
    );
  keyboard('Show');
  expect(screen.queryByTestId('next-post')).toBeNull();
  expect(screen.getByText('Done')).toBeOnTheScreen();
  keyboard('Hide');
  expect(screen.getByTestId('next-post')).toBeOnTheScreen();
});

test('slides swipe, and are saved last first, 1080 px wide within Instagram’s range', async () => {
  await openPost({}, [
    ['red', 300, 200],
    ['blue', 100, 400],
    ['lime', 900, 100],
  ]);
  fireEvent(screen.getByTestId('slide-pager'), 'pageSelected', { nativeEvent: { position: 2 } });
  expect(screen.getByTestId('slide-position')).toHaveTextContent('3/3');

  fireEvent.press(screen.getByTestId('save-slides'));
  await screen.findByText('3 slides saved to Photos');
  expect(library.added.map(({ name }) => name.slice(-7))).toEqual([
    '-03.png',
    '-02.png',
    '-01.png',
  ]);
  const saved = await act(() => Promise.all(library.added.map(({ buffer }) => pixelsOf(buffer))));
  expect(saved.map(({ width, height }) => [width, height])).toEqual([
    [1080, 566],
    [1080, 1440],
    [1080, 720],
  ]);
});

test('a missing slide is reported and can be re-linked, and none of the others is saved', async () => {
  const jpeg = await flatPicture('red', 300, 400).jpeg().toBuffer();
  await openPost({ parts: [mediaOf('lost'), mediaOf(jpeg)].map(photoPart) });
  fireEvent.press(screen.getByTestId('save-slides'));
  await screen.findByText(/missing/);
  expect(library.added).toEqual([]);
  press('OK');

  // A screen reader never looks inside an accessible view.
  const relink = await screen.findByRole('button', { name: 'Re-link photo' });
  expect(screen.getByRole('adjustable', { name: 'Slides' })).not.toContainElement(relink);
});

test('a duplicate of a posted post is a planned copy on top', async () => {
  await openPost({ caption: 'Again', status: 'posted' });
  press('Duplicate');
  await screen.findByTestId('add-photos');
  expect(grid()).toHaveLength(4);
  expect(grid()[0]).toMatchObject({ status: 'planned', caption: 'Again', parts: post('a').parts });
});

test('Delete offers Undo, but not once that would undo something else', async () => {
  await openPost();
  press('Delete');
  await screen.findByText('Post deleted');
  expect(post('a')).toBeUndefined();
  fireEvent.press(screen.getByText('Undo'));
  expect(grid().map(({ id }) => id)).toEqual(['top', 'a', 'old']);

  await act(() => deleteWithUndo(['a', 'old']));
  expect(screen.getByText('2 posts deleted')).toBeOnTheScreen();
  await act(() => writeNote('top', 'Friday'));
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a link to a post that is gone shows the way back', async () => {
  await launchApp(storedPlan([profileRecord('demo')], []), '/post?id=gone');
  press('Back to the grid');
  expect(await screen.findByTestId('add-photos')).toBeOnTheScreen();
});
