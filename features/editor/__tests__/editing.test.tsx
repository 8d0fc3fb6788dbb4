import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, willPick } from 'expo-image-picker';
import { router } from 'expo-router';
import { BackHandler, DeviceEventEmitter, Keyboard, Platform, TextInput } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useDialogs } from '@/components/dialogs';
import { gridFrom } from '@/features/collage/gridEdits';
import { reportUsage } from '@/lib/backend/usageEvents';
import { files } from '@/lib/device/files';
import { photoPart, photosOf } from '@/lib/plan/composition';
import { deletePosts, updatePost } from '@/lib/plan/postEdits';
import { deleteProfile } from '@/lib/plan/profileEdits';
import { gridOf, typeOf } from '@/lib/plan/queries';
import { commit, commitForGood, currentPlan } from '@/lib/storage/planStore';
import { launchApp } from '@/testing/app';
import { asFile, flatPicture } from '@/testing/pictures';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';

import { isEndOfDrag } from '../surfaceGesture';
import { withNewLayer } from '../text/textLayers';

jest.mock('@/lib/backend/usageEvents');
// The painter has tests of its own. Here a slide only has to be a file.
jest.mock('@/lib/picture/render', () => ({
  ...jest.requireActual('@/lib/picture/render'),
  async renderPart(composition) {
    const { saveMedia } = require('@/lib/storage/mediaStore');
    const bytes = new TextEncoder().encode(JSON.stringify(composition));
    const slide = await saveMedia(bytes, { format: 'png', width: 1080, height: 1350 });
    return { composition, slides: [slide] };
  },
}));

const parts = (count) => Array.from({ length: count }, (_, at) => photoPart(mediaOf(`photo${at}`)));
const planOf = (count) =>
  storedPlan(
    [profileRecord('demo'), profileRecord('other', { sortIndex: 1 })],
    [
      postRecord('first', 'demo'),
      postRecord('mine', 'demo', { parts: parts(count), caption: 'Porto', status: 'posted' }),
      postRecord('last', 'demo', { status: 'posted' }),
    ],
  );

const posts = () => gridOf(currentPlan(), 'demo');
const events = () => reportUsage.mock.calls.flat().filter((name) => name !== 'app_open');
const drafts = async () => JSON.parse((await AsyncStorage.getItem('draft:editors')) ?? '[]');
const press = async (id) => fireEvent.press(await screen.findByTestId(id));
const choose = async (words) => fireEvent.press(await screen.findByText(words));
const type = (id, text) => fireEvent.changeText(screen.getByTestId(id), text);
const left = () => waitFor(() => expect(screen).toHavePathname('/'));

async function open(href) {
  act(() => router.push(href));
  await screen.findByTestId('editor-save');
}

async function pick(id, ...colors) {
  willPick(await Promise.all(colors.map((color) => asFile('a.jpg', flatPicture(color, 60, 80)))));
  await press(id);
  await waitFor(async () => expect(await drafts()).not.toEqual([]), { timeout: 20_000 });
}

async function restart() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await launchApp(stored);
}

beforeEach(() => {
  reportUsage.mockClear();
  useDialogs.setState({ waiting: [] });
});

test('changing type asks before dropping photos, and keeps caption, status and place', async () => {
  await launchApp(planOf(11));
  const before = posts();
  await open('/grid-post?post=mine');
  await press('editor-save');
  await screen.findByText('Drop 2 photos?');
  await choose('Cancel');
  expect(posts()).toEqual(before);

  await press('editor-save');
  await choose('Drop and save');
  await left();
  expect(posts().map(({ id }) => id)).toEqual(['first', 'mine', 'last']);
  expect(posts()[1]).toMatchObject({ caption: 'Porto', status: 'posted' });
  expect(typeOf(posts()[1])).toBe('gridPost');
  expect(photosOf(posts()[1].parts[0].composition)).toHaveLength(9);
  expect(events()).toEqual([]);
});

test('changing type asks before dropping text, but not about text that was deleted by hand', async () => {
  await launchApp(planOf(1));
  const grid = withNewLayer(gridFrom(parts(2)), 'title');
  grid.textLayers[0].text = 'Porto';
  const titled = [{ composition: grid, slides: [mediaOf('drawn')] }];
  await act(() => commit('edit', (plan) => updatePost(plan, 'mine', { parts: titled })));
  for (const [route, question] of [
    ['/crop', 'Drop 1 photo and 1 text?'],
    ['/carousel', 'Drop 1 text?'],
  ]) {
    await open(`${route}?post=mine`);
    await press('editor-save');
    await screen.findByText(question);
    await choose('Cancel');
    act(() => router.back());
    await left();
  }

  await open('/frame?post=mine');
  await choose('Separate posts');
  fireEvent.press(screen.getByRole('tab', { name: 'Text' }));
  fireEvent.press(screen.getByLabelText('Delete text'));
  await press('editor-save');
  await left();
  expect(posts().map((post) => `${post.status} ${typeOf(post)}`)).toEqual([
    'planned single',
    'posted framed',
    'posted framed',
    'posted single',
  ]);
});

test.each([
  ['notes what it began from', (draft) => draft],
  ['is from the first release', ({ basis, ...draft }) => draft],
])('a draft that %s asks before it replaces a newer picture', async (_, asStored) => {
  await launchApp(planOf(2));
  await open('/grid-post?post=mine');
  type('border-width', '7');
  await waitFor(async () => expect(await drafts()).toHaveLength(1));
  await act(() => commit('edit', (plan) => updatePost(plan, 'mine', { parts: parts(3) })));
  await AsyncStorage.setItem('draft:editors', JSON.stringify((await drafts()).map(asStored)));

  await restart();
  await open('/grid-post?post=mine');
  type('border-width', '8');
  act(() => router.back());
  await choose('Keep draft');
  await left();
  await open('/grid-post?post=mine');
  await press('editor-save');
  await choose('Replace and save');
  await left();
  expect(posts()[1].parts[0].composition.borderPx).toBe(8);
});

test('the keyboard takes the place of the tabs and tools, and a button puts it away', async () => {
  await launchApp(planOf(1));
  await open('/frame?post=mine');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 400, height: 260 } }));
  expect(screen.queryByRole('tab', { name: 'Text' })).toBeNull();
  fireEvent.press(screen.getByLabelText('Hide keyboard'));
  expect(dismiss).toHaveBeenCalled();
});

test('a post’s draft and a new post’s draft both outlive the app, apart', async () => {
  await launchApp(planOf(4));
  await open('/grid-post');
  type('border-width', '7');
  act(() => router.back());
  await choose('Keep draft');
  await left();
  await open('/grid-post?post=mine');
  expect(screen.getByTestId('border-width')).toHaveDisplayValue('10');
  type('border-width', '22');
  await waitFor(async () => expect(await drafts()).toHaveLength(2));

  await restart();
  await open('/grid-post?post=mine');
  await press('editor-save');
  await left();
  expect(posts()[1].parts[0].composition.borderPx).toBe(22);
  await open('/grid-post');
  expect(screen.getByTestId('border-width')).toHaveDisplayValue('7');
  expect(await drafts()).toHaveLength(1);
});

test('a second copy of an editor does not leave the first to overwrite its draft', async () => {
  await launchApp(planOf(1));
  await open('/grid-post');
  await open('/grid-post');
  type('border-width', '7');
  act(() => router.back());
  await choose('Keep draft');
  await waitFor(() => expect(screen.getByTestId('border-width')).toHaveDisplayValue('7'));
});

test('framing several photos makes a post and an event for each, however often Save is tapped', async () => {
  await launchApp(planOf(1));
  await open('/frame');
  await pick('choose-photo', 'red', 'blue');
  const save = screen.getByTestId('editor-save');
  fireEvent.press(save);
  fireEvent.press(save);
  await left();
  expect(posts().map(typeOf)).toEqual(['framed', 'framed', 'single', 'single', 'single']);
  expect(events()).toEqual(['post_created(framed)', 'post_created(framed)']);
  expect(await drafts()).toEqual([]);
});

test('the phone’s own way back asks, and discarding frees only the draft’s photos', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp(planOf(1));
  const kept = `${mediaOf('photo0').sha256}.jpg`;
  await files.write('media', kept, Uint8Array.of(1));
  await open('/grid-post?post=mine');
  await pick('fill-cells', 'green');
  expect(await files.list('media')).toHaveLength(2);

  if (Platform.OS === 'android') act(() => void listen.mock.calls[0][1]());
  else {
    const [guarded] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    act(() => guarded.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
  }
  await choose('Discard changes');
  await left();
  await waitFor(async () => expect(await files.list('media')).toEqual([kept]));
});

test('work on a post that is deleted meanwhile is saved as a new post', async () => {
  await launchApp(planOf(2));
  await open('/grid-post?post=mine');
  await act(() => commit('delete', () => deletePosts(['mine'])));
  await press('editor-save');
  await left();
  expect(posts().map(typeOf)).toEqual(['gridPost', 'single', 'single']);
});

test('deleting a profile takes its drafts and their photos', async () => {
  await launchApp(planOf(1).filter(([key]) => !key.startsWith('post:')));
  await open('/frame');
  await pick('choose-photo', 'pink');
  await restart();
  expect(await files.list('media')).toHaveLength(1);
  await act(() => commitForGood((plan) => deleteProfile(plan, 'demo')));
  await waitFor(async () => expect(await files.list('media')).toEqual([]));
  expect(await drafts()).toEqual([]);
});

test('cells are pinched, swapped, cleared and refilled, and the slider is one undo step', async () => {
  await launchApp(planOf(2));
  await open('/grid-post?post=mine');
  fireEvent(screen.getByTestId('stage'), 'layout', {
    nativeEvent: { layout: { width: 270, height: 400 } },
  });
  const send = (gesture, name, ...xs) =>
    act(async () => {
      const allTouches = xs.map((x) => ({ x, y: 100 }));
      getByGestureTestId(gesture).handlers[name]({ allTouches, numberOfTouches: 0 });
    });
  const grid = async () => (await drafts())[0].value;

  await send('pan', 'onTouchesDown', 50, 70);
  await send('pan', 'onTouchesMove', 40, 80);
  expect(await drafts()).toEqual([]);
  await send('pan', 'onTouchesUp');
  expect((await grid()).cells[0].cropScale).toBe(2);

  await send('pan', 'onTouchesDown', 60);
  await send('hold', 'onStart');
  await send('pan', 'onTouchesMove', 200);
  await send('pan', 'onFinalize');
  expect((await grid()).cells[1]).toMatchObject({ media: mediaOf('photo0'), cropScale: 2 });

  fireEvent.press(screen.getByLabelText('Clear cell'));
  await waitFor(() => expect(isEndOfDrag()).toBe(false));
  fireEvent.press(screen.getByLabelText('Cell 2, empty'));
  await waitFor(() => expect(launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(1));

  const slider = () => screen.getByLabelText('Border slider');
  const tell = (name, value) => fireEvent(slider(), name, { nativeEvent: { value } });
  const field = screen.UNSAFE_getAllByType(TextInput)[0].instance;
  const propsNow = () => [slider().props, screen.getByTestId('border-width').props];
  const before = propsNow();
  tell('onRNCSliderSlidingStart', 10);
  for (const value of [15, 20, 25]) {
    tell(Platform.OS === 'ios' ? 'onRNCSliderValueChange' : 'onChange', value);
  }
  expect(field.setNativeProps).toHaveBeenLastCalledWith({ text: '25' });
  // A render would have made new props.
  propsNow().forEach((props, at) => expect(props).toBe(before[at]));
  tell('onRNCSliderSlidingComplete', 25);
  await waitFor(async () => expect((await grid()).borderPx).toBe(25));
  fireEvent.press(screen.getByLabelText('Undo'));
  expect(screen.getByTestId('border-width')).toHaveDisplayValue('10');
});

test('texts are duplicated, reordered and deleted, and a typed colour comes back as recent', async () => {
  await launchApp(planOf(1));
  await open('/frame?post=mine');
  fireEvent.press(screen.getByRole('tab', { name: 'Text' }));
  await press('add-text');
  type('text-input', 'One');
  type('text-color', '#A1B');
  for (const words of ['Two', 'Three']) {
    fireEvent.press(screen.getByLabelText('Duplicate text'));
    type('text-input', words);
  }
  expect(screen.getByLabelText('Recent #aa11bb')).toBeChecked();
  fireEvent.press(screen.getByLabelText('Send backward'));
  fireEvent.press(screen.getByLabelText('Send backward'));
  await choose('One');
  fireEvent.press(screen.getByLabelText('Delete text'));
  await press('editor-save');
  await left();
  expect(posts()[1].parts[0].composition.textLayers).toMatchObject([
    { text: 'Three', color: '#aa11bb' },
    { text: 'Two', color: '#aa11bb' },
  ]);
});
