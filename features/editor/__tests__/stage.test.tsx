import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform, TextInput } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { MAX_LAYERS } from '@/constants/limits';
import { centreOf } from '@/lib/canvas/geometry';
import { photosOf, textLayersOf } from '@/lib/canvas/layers';
import { launchApp } from '@/testing/app';
import { canvasOf, cropped, textAt } from '@/testing/compositions';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';

import { stageGesture } from '../stage/stageGesture';
import {
  choose,
  drafted,
  drafts,
  open,
  planOf,
  press,
  pressLabel,
  save,
  saved,
  tool,
  type,
} from './editorSteps';

/** Takes points of the first slide, in pixels of the export. */
const send = (gesture, name, ...points) =>
  act(async () => {
    const allTouches = points.map(([x, y]) => ({ x: 8 + x / 4, y: 31.25 + y / 4 }));
    getByGestureTestId(gesture).handlers[name]({ allTouches, numberOfTouches: 0 });
  });

async function drag(from, to) {
  await send('pan', 'onTouchesDown', ...from);
  await send('pan', 'onTouchesMove', ...to);
  await send('pan', 'onFinalize');
}

async function openSeamless(...layers) {
  const composition = canvasOf('free', [], { columns: 3, layers });
  const slides = [0, 1, 2].map((at) => mediaOf(`${at}`));
  await launchApp(
    storedPlan(
      [profileRecord('demo')],
      [postRecord('a', 'demo', { parts: [{ composition, slides }] })],
    ),
  );
  await open('/seamless?post=a');
}
const print = (id, box) => ({ id, kind: 'photo', photo: cropped(mediaOf(id)), box });
const BOX = { x: 100, y: 100, width: 300, height: 400 };

test('the keyboard takes the place of the tools, and a button puts it away', async () => {
  await launchApp(planOf(1));
  await open('/frame?post=mine');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 400, height: 260 } }));
  expect(screen.queryByTestId('tool-text')).toBeNull();
  await pressLabel('Hide keyboard');
  expect(dismiss).toHaveBeenCalled();
});

test('cells are pinched, swapped and parted anew, and a slider is one undo step', async () => {
  await launchApp(planOf(2));
  await open('/grid-post?post=mine');
  await press('layout-1-over-1');
  await drag(
    [
      [500, 300],
      [580, 300],
    ],
    [
      [460, 300],
      [620, 300],
    ],
  );
  expect(photosOf((await drafted())[0])[0].crop.zoom).toBe(2);

  await send('pan', 'onTouchesDown', [300, 300]);
  await send('hold', 'onStart');
  await send('pan', 'onTouchesMove', [300, 1200]);
  await send('pan', 'onFinalize');
  expect(photosOf((await drafted())[0])[1]).toMatchObject({
    media: mediaOf('photo0'),
    crop: { zoom: 2 },
  });

  await drag([[540, 835]], [[540, 436]]);
  expect((await drafted())[0].dividers['1-over-1'][0]).toBeCloseTo(0.62 - 399 / 1420);

  await tool('border');
  const slider = () => screen.getByLabelText('Border slider');
  const tell = (name, value) => fireEvent(slider(), name, { nativeEvent: { value } });
  const field = screen.UNSAFE_getAllByType(TextInput)[0].instance;
  const before = slider().props;
  tell('onRNCSliderSlidingStart', 10);
  for (const value of [15, 20, 25])
    tell(Platform.OS === 'ios' ? 'onRNCSliderValueChange' : 'onChange', value);
  expect(field.setNativeProps).toHaveBeenLastCalledWith({ text: '25' });
  // A render would have made new props.
  expect(slider().props).toBe(before);
  await act(async () => tell('onRNCSliderSlidingComplete', 25));
  await waitFor(async () => expect((await drafted())[0].gutters.borderPx).toBe(25));
  await pressLabel('Undo');
  expect(screen.getByTestId('border-width')).toHaveDisplayValue('10');
});

test('a swipe moves no layer until one is selected, which then snaps to a seam and a right angle', async () => {
  await openSeamless(print('a', BOX));
  await press('target-a');
  await drag([[250, 300]], [[1070, 500]]);
  expect(centreOf((await drafted())[0].layers[0].box)).toEqual({ x: 1080, y: 500 });

  await drag(
    [
      [900, 500],
      [1000, 500],
    ],
    [
      [953, 400],
      [947, 600],
    ],
  );
  expect((await drafted())[0].layers[0]).toMatchObject({
    angle: 90,
    box: { width: expect.closeTo(600, 0) },
  });

  await pressLabel('Undo');
  await pressLabel('Undo');
  await choose('Lock');
  await drag([[250, 300]], [[500, 300]]);
  expect((await drafted())[0].layers[0].box).toEqual(BOX);
});

test('a layer that is not selected stays put under a swipe', async () => {
  await openSeamless(print('a', BOX));
  await drag([[350, 300]], [[50, 320]]);
  expect(await drafts()).toEqual([]);
});

test('fields place a layer, a typed width is not spoilt on its way, and layers have a limit', async () => {
  const others = Array.from({ length: MAX_LAYERS - 1 }, (_, at) => ({
    ...textAt('a', { id: `t${at}`, x: 9000 }),
  }));
  await openSeamless(...others, print('a', BOX));
  await press('target-a');
  for (const text of ['6', '60', '600']) await type('layer-width', text);
  await type('layer-x', '2160');
  await type('layer-angle', '−7°');
  expect((await drafted())[0].layers.at(-1)).toMatchObject({
    angle: -7,
    box: { x: 1860, y: -100, width: 600, height: 800 },
  });
  await choose('Duplicate');
  expect(
    await screen.findByText(`A picture holds up to ${MAX_LAYERS} photos, texts and shapes.`),
  ).toBeVisible();
});

test('a corner scales and turns a layer, Undo shows what it changed, and a tap beside lets go', async () => {
  await openSeamless(print('a', BOX));
  await press('target-a');
  await drag([[400, 500]], [[-150, 600]]);
  expect((await drafted())[0].layers[0]).toMatchObject({
    angle: 90,
    box: { x: expect.closeTo(-50), width: expect.closeTo(600) },
  });
  // A press that comes straight after a drag is no tap.
  await waitFor(() => {
    fireEvent.press(screen.getByTestId('stage-ground', { includeHiddenElements: true }));
    expect(screen.getByTestId('tool-layers')).toBeSelected();
  });
  await pressLabel('Undo');
  expect(screen.getByTestId('layer-width')).toHaveDisplayValue('300');
});

test('a drag between two keystrokes is kept', async () => {
  await openSeamless(print('a', BOX));
  await press('target-a');
  await type('layer-width', '30');
  await drag([[240, 290]], [[640, 890]]);
  await type('layer-width', '300');
  expect(centreOf((await drafted())[0].layers[0].box)).toEqual({ x: 650, y: 900 });
});

test('what changes nothing makes no step: a trembling hold, a refused number, a photo with no play', async () => {
  await openSeamless(print('a', { ...BOX, x: 10.5 }));
  await send('pan', 'onTouchesDown', [200, 300]);
  await send('hold', 'onStart');
  await send('pan', 'onTouchesMove', [203, 302]);
  await send('pan', 'onFinalize');
  for (const text of ['36', '361']) await type('layer-angle', text);
  expect(screen.getByLabelText('Undo')).toBeDisabled();
  await press('editor-save');
  expect(await screen.findByText(/^Angle: Enter a whole number/)).toBeVisible();
  await choose('OK');

  screen.unmount();
  await launchApp(planOf(1));
  await open('/crop?post=mine');
  await drag([[500, 500]], [[700, 500]]);
  await act(async () => getByGestureTestId('double-tap').handlers.onStart({ x: 140, y: 200 }));
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('a second finger that only rests on a scroll does not deaden later taps', async () => {
  await openSeamless(print('a', BOX));
  await send('pan', 'onTouchesDown', [900, 900]);
  await send('pan', 'onTouchesMove', [860, 900]);
  await send('pan', 'onTouchesDown', [860, 900], [500, 900]);
  await send('pan', 'onFinalize');
  await waitFor(async () => {
    await press('target-a');
    expect(screen.getByTestId('layer-x')).toBeVisible();
  });
});

test('a shape and a gradient can be taken away in another layout, and no empty cell is counted in Seamless', async () => {
  const shape = { id: 's', kind: 'shape', shape: 'ellipse', color: '#000000', box: BOX };
  await openSeamless(print('a', BOX), shape);
  await tool('background');
  await choose('Gradient');
  await tool('layout');
  await choose('Grid post');
  await press('target-s');
  await press('layer-delete');
  await tool('background');
  await choose('Colour');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Seamless' })));
  await save();
  expect(saved(0)[0]).toMatchObject({ layout: 'free', layers: [{ id: 'a' }, { kind: 'photo' }] });
  expect(saved(0)[0].background).toEqual({ color: '#ffffff' });
});

test('left-aligned text keeps its left edge, and a typed colour comes back as recent', async () => {
  await launchApp(planOf(1));
  await open('/frame?post=mine');
  await tool('text');
  await press('add-text');
  await type('text-input', 'Four');
  await choose('Left');
  await type('text-input', 'Four and many more');
  await type('text-color', '#A1B');
  await choose('Duplicate');
  await type('text-input', 'Two');
  expect(screen.getByLabelText('Recent #aa11bb')).toBeChecked();
  await pressLabel('Send backward');
  await save();
  expect(textLayersOf(saved(1)[0])).toMatchObject([
    { text: 'Two', color: '#aa11bb' },
    { text: 'Four and many more', x: 540 - 56, anchor: 0 },
  ]);
});

test('a whole drag runs on the UI thread, with nothing but worklets', async () => {
  const shared = (value) => ({
    value,
    get() {
      'worklet';
      return globalThis.values?.[value.name] ?? value.first;
    },
    set(next) {
      'worklet';
      globalThis.values = { ...globalThis.values, [value.name]: next };
    },
  });
  const values = Object.fromEntries(
    Object.entries({ touch: null, middle: 540, shift: null, lines: {} }).map(([name, first]) => [
      name,
      shared({ name, first }),
    ]),
  );
  const pose = { box: BOX };
  const dragged = {
    kind: 'move',
    layerId: 'a',
    pose,
    within: { box: { ...BOX, width: 3000 } },
    scales: { min: 0.1, max: 9 },
  };
  const view = { scale: 1, width: 1080, height: 1350, top: 0, least: 540, most: 2700 };
  const [pan] = stageGesture(
    { handles: [{ area: pose, comesFirst: true, drag: dragged }], guides: [BOX] },
    view,
    values,
    {},
  ).toGestureArray();
  const { onTouchesDown, onTouchesMove } = pan.handlers;
  const { shift } = values;
  const moved = await runOnRuntimeAsync(createWorkletRuntime(), () => {
    'worklet';
    onTouchesDown({ allTouches: [{ x: 200, y: 200 }] });
    onTouchesMove({ allTouches: [{ x: 900, y: 202 }] });
    return shift.get();
  });
  expect(moved).toEqual({ from: { x: 250, y: 300 }, to: { x: 950, y: 300 }, scale: 1, degrees: 0 });
});
