import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { willPick } from 'expo-image-picker';
import { router } from 'expo-router';

import { useDialogs } from '@/components/dialogs';
import { reportUsage } from '@/lib/backend/usageEvents';
import { photoPart } from '@/lib/canvas/composition';
import { gridOf } from '@/lib/plan/queries';
import { currentPlan } from '@/lib/storage/planStore';
import { launchApp } from '@/testing/app';
import { asFile, flatPicture } from '@/testing/pictures';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';

jest.mock('@/lib/backend/usageEvents');
// The painter has tests of its own. Here a slide only has to be a file.
jest.mock('@/lib/render/painter', () => ({
  painter: {
    warmUp() {},
    keepDecoded() {},
    measureBlock: async ({ text, sizePt }) => ({
      width: (text.length * sizePt) / 2,
      height: sizePt,
    }),
    async paintSpread({ scene, windows }, output, { take }) {
      for (const window of windows) {
        const file = new TextEncoder().encode(JSON.stringify([scene, window]));
        await take(output === 'rgba' ? Uint8Array.of(0, 0, 0, 255) : file, window);
      }
    },
  },
}));
jest.mock('@/features/media/PictureCanvas', () => ({
  PictureCanvas: () => null,
}));
jest.mock('@/features/media/PaintedTile', () => ({ PaintedTile: () => null }));
jest.mock('@/lib/photo/tone', () => ({
  ...jest.requireActual('@/lib/photo/tone'),
  paletteOf: () => new Promise(() => {}),
}));
jest.mock('../useFace');

export const parts = (count) =>
  Array.from({ length: count }, (_, at) => photoPart(mediaOf(`photo${at}`)));
export const planOf = (count) =>
  storedPlan(
    [profileRecord('demo'), profileRecord('other', { sortIndex: 1 })],
    [
      postRecord('first', 'demo'),
      postRecord('mine', 'demo', { parts: parts(count), caption: 'Porto', status: 'posted' }),
      postRecord('last', 'demo', { status: 'posted' }),
    ],
  );

export const posts = () => gridOf(currentPlan(), 'demo');
export const events = () => reportUsage.mock.calls.flat().filter((name) => name !== 'app_open');
export const drafts = async () => JSON.parse((await AsyncStorage.getItem('draft:editors')) ?? '[]');
const tap = (control) => act(async () => fireEvent.press(control));
export const press = async (id) => tap(await screen.findByTestId(id));
export const pressLabel = async (name) => tap(await screen.findByLabelText(name));
export const choose = async (words) => tap(await screen.findByText(words));
export const tool = (name) => press(`tool-${name}`);
export const drafted = async () =>
  (await drafts())[0].draft.parts.map(({ composition }) => composition);
export const saved = (index) => posts()[index].parts.map(({ composition }) => composition);
export const type = (id, text) =>
  act(async () => fireEvent.changeText(screen.getByTestId(id), text));
export const left = () => waitFor(() => expect(screen).toHavePathname('/'));

/** The stage is measured so that a point is four pixels of a 4:5 slide, which starts at 8, 31.25. */
export async function open(href) {
  await act(async () => router.push(href));
  await screen.findByTestId('editor-save');
  await layOutStage();
}

export async function layOutStage() {
  const stage = screen.queryByTestId('stage');
  const layout = { width: 286, height: 400 };
  if (stage) await act(async () => fireEvent(stage, 'layout', { nativeEvent: { layout } }));
}

export async function save() {
  await press('editor-save');
  await left();
}

export async function keepDraft() {
  await act(async () => router.back());
  await choose('Keep draft');
  await left();
}

export async function pick(id, ...colors) {
  const before = await drafts();
  const photos = colors.map((color) => asFile('a.jpg', flatPicture(color, 60, 80)));
  willPick(await act(() => Promise.all(photos)));
  await press(id);
  await waitFor(async () => expect(await drafts()).not.toEqual(before));
  await layOutStage();
}

export async function restart() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await launchApp(stored);
}

beforeEach(() => {
  reportUsage.mockClear();
  useDialogs.setState({ waiting: [] });
});
