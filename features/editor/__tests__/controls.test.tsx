import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { DeviceEventEmitter, Keyboard, Platform, TextInput } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { launchApp } from '@/testing/app';
import { mediaOf } from '@/testing/plans';

import { isEndOfDrag } from '../surfaceGesture';
import { choose, drafts, left, open, planOf, posts, press, type } from './editorSteps';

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
